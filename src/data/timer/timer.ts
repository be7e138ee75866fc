import {v4 as uuid} from 'uuid';
import type {Job, JobStatus} from '../../types/job';
import type {Timestamp} from '../../utils/timestamp';
import {getEffectiveEnd} from '../../utils/workTime';
import type {Sql} from '../database';
import {jobTable, timeEntryTable} from '../tables';
import type {Repository} from '../repository';

const OPEN_ENTRY = 'WHERE jobId = ? AND endedAt IS NULL';

const closeOpenEntry = async (sql: Sql, jobId: string, now: Timestamp): Promise<boolean> => {
  const [open] = await timeEntryTable.select(sql, OPEN_ENTRY, [jobId]);
  if (open) {
    await timeEntryTable.update(sql, open.id, {endedAt: getEffectiveEnd(open, now)});
  }
  return open !== undefined;
};

const setStatus = (sql: Sql, jobId: string, status: JobStatus, now: Timestamp): Promise<void> =>
  jobTable.update(sql, jobId, {
    status,
    completedAt: status === 'completed' ? now : null,
    updatedAt: now,
  });

/** Start and Resume. The jobs in `jobIdsToPause` stop at the same instant. */
export const startTimer = (
  repository: Repository,
  jobId: string,
  jobIdsToPause: readonly string[] = [],
): Promise<void> =>
  repository.commit([jobId, ...jobIdsToPause], async sql => {
    await jobTable.requireRow(sql, jobId);
    const now = repository.now();
    for (const otherId of jobIdsToPause) {
      await closeOpenEntry(sql, otherId, now);
    }
    if ((await timeEntryTable.select(sql, OPEN_ENTRY, [jobId])).length === 0) {
      await timeEntryTable.insert(sql, {
        id: uuid(),
        jobId,
        startedAt: now,
        endedAt: null,
        edited: false,
      });
      await setStatus(sql, jobId, 'inProgress', now);
    }
  });

/** True if the timer was running. */
export const pauseTimer = (repository: Repository, jobId: string): Promise<boolean> =>
  repository.commit([jobId], sql => closeOpenEntry(sql, jobId, repository.now()));

/** Finish and Mark complete. */
export const completeJob = (repository: Repository, jobId: string): Promise<void> =>
  repository.commit([jobId], async sql => {
    const now = repository.now();
    await closeOpenEntry(sql, jobId, now);
    await setStatus(sql, jobId, 'completed', now);
  });

export const reopenJob = (repository: Repository, jobId: string): Promise<void> =>
  repository.commit([jobId], sql => setStatus(sql, jobId, 'inProgress', repository.now()));

export const listOtherRunningJobs = (repository: Repository, jobId: string): Promise<Job[]> =>
  jobTable.select(
    repository.db,
    'WHERE id <> ? AND id IN (SELECT jobId FROM timeEntries WHERE endedAt IS NULL)',
    [jobId],
  );
