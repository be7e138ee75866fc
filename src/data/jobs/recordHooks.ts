import {createQueryHook} from '../cache';
import {readJobRecords} from './records';

export const useJobRecords = createQueryHook('jobRecords', readJobRecords, jobId => jobId);
