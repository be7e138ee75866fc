import type {FC} from 'react';
import {TriangleAlert} from '../../components/icons';
import {EmptyView, LoadingSkeleton, Button} from '../../components/ui';
import type {QueryState} from '../../data/cache';
import {useLocale} from '../../hooks/useLocale';

interface Props {
  query: Omit<QueryState<unknown>, 'data'>;
}

/** Stands in for content that is still loading, or has failed to. */
const QueryFallback: FC<Props> = ({query}) => {
  const {t} = useLocale();
  return query.failed ? (
    <EmptyView
      icon={TriangleAlert}
      tone="red"
      title={t('common.loadFailed')}
      text={t('common.nothingLost')}>
      <Button variant="primary" large label={t('common.retry')} onPress={query.retry} />
    </EmptyView>
  ) : (
    <LoadingSkeleton label={t('common.oneMoment')} />
  );
};

export default QueryFallback;
