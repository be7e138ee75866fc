import {useMemo} from 'react';
import {createQueryHook, PHOTO_SUMMARY_QUERY, sameJob, type QueryState} from '../cache';
import {countRows} from '../database';
import {listJobs} from './list';
import {readJobRecords, readNonPhotoRecords, readPhotoSummary, type JobOverview} from './records';
import {listSites, type Site} from './sites';

export const useJobPage = createQueryHook('jobPage', listJobs);
export const useJobCount = createQueryHook<void, number>('jobCount', repository =>
  countRows(repository.db, 'jobs'),
);
export const useSites = createQueryHook<void, Site[]>('sites', listSites);
export const useJobRecords = createQueryHook('jobRecords', readJobRecords, sameJob);

const usePhotoSummary = createQueryHook(PHOTO_SUMMARY_QUERY, readPhotoSummary, sameJob);
const useNonPhotoRecords = createQueryHook('nonPhotoRecords', readNonPhotoRecords, sameJob);

/** Combines two queries, so that the camera can reload the photo summary alone. */
export const useJobOverview = (jobId: string): QueryState<JobOverview> => {
  const summary = usePhotoSummary(jobId);
  const records = useNonPhotoRecords(jobId);
  const data = useMemo(
    () => summary.data && records.data && {...summary.data, ...records.data},
    [summary.data, records.data],
  );
  const retry = (): void => {
    summary.retry();
    records.retry();
  };
  return {data, failed: summary.failed || records.failed, retry};
};
