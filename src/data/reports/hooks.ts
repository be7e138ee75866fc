import {createQueryHook} from '../cache';
import {layOutReport} from './reports';

export const useReportLayout = createQueryHook('reportLayout', layOutReport, ({jobId}) => jobId);
