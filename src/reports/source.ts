import type {Locale} from '../i18n/locale';
import type {JobRecords} from '../types/jobRecords';
import type {Logo, ReportType} from '../types/report';
import type {Timestamp} from '../utils/timestamp';

/** All that a report is made from. It has one locale, the report's, and no way to the app's. */
export interface ReportSource {
  type: ReportType;
  locale: Locale;
  records: JobRecords;
  companyName: string | null;
  technicianName: string | null;
  logo: Logo | null;
  /** Of the content as it is now, to be held against each signature's. */
  contentHash: string;
  now: Timestamp;
}
