import {useJobCount} from '../data/jobs/hooks';
import {canCreateJob} from '../data/jobs/writes';
import {FREE_JOB_LIMIT} from '../types/job';
import {useSetting} from './runtime';
import {useLocale} from './useLocale';

interface JobQuota {
  canCreate: boolean;
  /** "2 of 3 free jobs". Null for Pro, and until the job count has loaded. */
  usageText: string | null;
}

export const useJobQuota = (): JobQuota => {
  const {t} = useLocale();
  const isPro = useSetting('isPro');
  const jobCount = useJobCount().data;
  return {
    canCreate: canCreateJob(jobCount ?? 0, isPro),
    usageText:
      isPro || jobCount === undefined
        ? null
        : t('jobs.freeUsage', {used: jobCount, limit: FREE_JOB_LIMIT}),
  };
};
