import {createQueryHook, sameJob} from '../cache';
import {countRows} from '../database';
import {listJobs} from './list';
import {readJobOverview, readJobRecords} from './records';
import {listSites, type Site} from './sites';

export const useJobPage = createQueryHook('jobPage', listJobs);
export const useJobCount = createQueryHook<void, number>('jobCount', repository =>
  countRows(repository.db, 'jobs'),
);
export const useSites = createQueryHook<void, Site[]>('sites', listSites);
export const useJobOverview = createQueryHook('jobOverview', readJobOverview, sameJob);
export const useJobRecords = createQueryHook('jobRecords', readJobRecords, sameJob);
