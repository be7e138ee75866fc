import {z} from 'zod';
import type {SqlValue} from '../../services';
import {jobSchema, type JobStatus, type TimeEntry} from '../../types/job';
import {groupBy} from '../../utils/collections';
import {parseSearchTerms} from '../../utils/search';
import type {LocalDate} from '../../utils/timestamp';
import {placeholders} from '../database';
import {rowReader} from '../table';
import {timeEntryTable} from '../tables';
import type {Repository} from '../repository';

export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export interface JobFilter {
  search: string;
  statuses: JobStatus[];
  customer: string | null;
  /** Jobs that were created or worked on in these days, as the days were on site. */
  days: DateRange | null;
}

const cardFields = jobSchema.pick({
  id: true,
  title: true,
  customerName: true,
  siteAddress: true,
  projectNumber: true,
  status: true,
  createdAt: true,
});
const cardSchema = cardFields.extend({photoCount: z.int(), openDefectCount: z.int()});
const readCard = rowReader(cardSchema);

export type JobSummary = z.infer<typeof cardSchema> & {timeEntries: TimeEntry[]};

export interface JobPage {
  /** Running jobs first, then the newest. */
  jobs: JobSummary[];
  matching: number;
  total: number;
}

type Condition = [clause: string, params: SqlValue[]];

// Further words could narrow nothing down, and SQLite takes only so many parameters.
const MAX_TERMS = 100;

const conditionsOf = ({search, statuses, customer, days}: JobFilter): Condition[] => {
  const conditions: Condition[] = parseSearchTerms(search)
    .slice(0, MAX_TERMS)
    .map(spellings => [spellings.map(() => 'instr(searchText, ?)').join(' OR '), spellings]);
  if (statuses.length > 0) {
    conditions.push([`status IN (${placeholders(statuses)})`, statuses]);
  }
  if (customer !== null) {
    conditions.push(['customerName = ?', [customer]]);
  }
  if (days) {
    conditions.push([
      `substr(createdAt, 1, 10) BETWEEN ? AND ? OR id IN (
         SELECT jobId FROM timeEntries
         WHERE (endedAt IS NULL OR substr(endedAt, 1, 10) >= ?) AND substr(startedAt, 1, 10) <= ?)`,
      [days.from, days.to, days.from, days.to],
    ]);
  }
  return conditions;
};

/** The first `limit` matching jobs. Only those leave the database, however many there are. */
export const listJobs = (
  repository: Repository,
  {filter, limit}: {filter: JobFilter; limit: number},
): Promise<JobPage> =>
  repository.db.snapshot(async sql => {
    const conditions = conditionsOf(filter);
    const where = conditions.map(([clause]) => `(${clause})`).join(' AND ') || '1';
    const params = conditions.flatMap(([, values]) => values);
    const order = 'id IN (SELECT jobId FROM timeEntries WHERE endedAt IS NULL) DESC, rowid DESC';
    const pageIds = `SELECT id FROM jobs WHERE ${where} ORDER BY ${order} LIMIT ${limit}`;

    const [counts] = await sql.execute(
      `SELECT COUNT(*) AS matching, (SELECT COUNT(*) FROM jobs) AS total FROM jobs WHERE ${where}`,
      params,
    );
    const rows = await sql.execute(
      `SELECT ${Object.keys(cardFields.shape).join(', ')},
         (SELECT COUNT(*) FROM photos WHERE jobId = jobs.id) AS photoCount,
         (SELECT COUNT(*) FROM defects WHERE jobId = jobs.id AND defects.status = 'open')
           AS openDefectCount
       FROM jobs WHERE id IN (${pageIds}) ORDER BY ${order}`,
      params,
    );
    const entries = groupBy(
      await timeEntryTable.select(sql, `WHERE jobId IN (${pageIds})`, params),
      entry => entry.jobId,
    );

    return {
      jobs: rows.map(readCard).map(job => ({...job, timeEntries: entries.get(job.id) ?? []})),
      matching: Number(counts?.matching),
      total: Number(counts?.total),
    };
  });
