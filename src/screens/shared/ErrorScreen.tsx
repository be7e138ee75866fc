import type {FC} from 'react';
import {TriangleAlert} from '../../components/icons';
import {EmptyView, Button, Page, ScrollContainer} from '../../components/ui';
import {describeError} from '../../data/describeError';
import type {Locale} from '../../i18n/locale';

interface Props {
  /** Handed in, for this screen also shows when the settings could not be read. */
  locale: Locale;
  error?: unknown;
  onRetry(): void;
}

/** In place of the app when it could not start, or of a screen that crashed. */
const ErrorScreen: FC<Props> = ({locale: {t}, error, onRetry}) => (
  <Page>
    <ScrollContainer>
      <EmptyView
        icon={TriangleAlert}
        tone="red"
        title={describeError(error, t)}
        text={t('common.nothingLost')}>
        <Button variant="primary" large label={t('common.retry')} onPress={onRetry} />
      </EmptyView>
    </ScrollContainer>
  </Page>
);

export default ErrorScreen;
