import {v4 as uuid} from 'uuid';
import {FREE_JOB_LIMIT, type Job} from '../../types/job';
import {buildSearchIndex} from '../../utils/search';
import {countRows, type Sql} from '../database';
import {ALL_JOBS, removeOutgoingFiles} from '../outgoing';
import {DomainError} from '../domainError';
import {jobTable} from '../tables';
import type {Repository} from '../repository';
import type {JobInput} from './input';

const indexJob = async (sql: Sql, job: Job): Promise<void> => {
  const index = buildSearchIndex([job.title, job.customerName, job.siteAddress, job.projectNumber]);
  await sql.execute('UPDATE jobs SET searchText = ? WHERE id = ?', [index, job.id]);
};

export const insertJob = async (sql: Sql, job: Job): Promise<void> => {
  await jobTable.insert(sql, job);
  await indexJob(sql, job);
};

export const canCreateJob = (jobCount: number, isPro: boolean): boolean =>
  isPro || jobCount < FREE_JOB_LIMIT;

export const createJob = (repository: Repository, input: JobInput, isPro: boolean): Promise<Job> =>
  repository.commit([], async sql => {
    // Counted inside the queue, so that two taps cannot both pass.
    if (!canCreateJob(await countRows(sql, 'jobs'), isPro)) {
      throw new DomainError('freeLimit', {limit: FREE_JOB_LIMIT});
    }
    const now = repository.now();
    const job: Job = {
      ...input,
      id: uuid(),
      workDone: null,
      status: 'open',
      lastPhotoNumber: 0,
      createdAt: now,
      updatedAt: now,
      completedAt: null,
    };
    await insertJob(sql, job);
    return job;
  });

export const editJob = (
  repository: Repository,
  jobId: string,
  fields: Partial<JobInput & Pick<Job, 'workDone'>>,
): Promise<void> =>
  repository.commit([jobId], async sql => {
    await jobTable.update(sql, jobId, {...fields, updatedAt: repository.now()});
    await indexJob(sql, await jobTable.get(sql, jobId));
  });

/** Its records follow by cascade, and their files through the write path. */
export const deleteJob = async (repository: Repository, jobId: string): Promise<void> => {
  await repository.commit([jobId], sql => jobTable.remove(sql, jobId));
  await removeOutgoingFiles(repository, jobId);
  await removeOutgoingFiles(repository, ALL_JOBS);
};
