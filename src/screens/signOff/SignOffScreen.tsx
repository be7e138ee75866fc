import {useEffect, type FC} from 'react';
import {useToast} from '../../components/ui';
import {useJobRecords} from '../../data/jobs/hooks';
import {useLocale, useReportLocale} from '../../hooks/useLocale';
import type {ScreenProps} from '../routes';
import {LoadingScreen} from '../shared/withJob';
import SignOffFlow from './customer/SignOffFlow';

const SignOffScreen: FC<ScreenProps<'SignOff'>> = ({route}) => {
  const {t} = useLocale();
  const showToast = useToast();
  const query = useJobRecords(route.params.jobId);
  const reportLocale = useReportLocale(query.data?.job ?? {reportLanguage: null});

  // A toast that is still visible is in the app language.
  useEffect(() => showToast(null), [showToast]);

  return query.data ? (
    <SignOffFlow locale={reportLocale} records={query.data} exitLabel={t('signOff.backToJob')} />
  ) : (
    <LoadingScreen query={query} />
  );
};

export default SignOffScreen;
