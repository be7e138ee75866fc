import type {JobRecords} from '../../types/jobRecords';
import {countRows, type Sql} from '../database';
import {readDefects} from '../defects/reads';
import {selectTiles, type PhotoTile} from '../photos/tiles';
import {
  jobTable,
  materialTable,
  photoTable,
  readingTable,
  reportTable,
  signatureTable,
  timeEntryTable,
} from '../tables';
import type {Repository} from '../repository';

/** The part of a job that a capture changes. It has only the newest photos. */
interface PhotoSummary extends Pick<JobRecords, 'job'> {
  photoCount: number;
  latestPhotos: PhotoTile[];
}

type NonPhotoRecords = Omit<JobRecords, 'job' | 'photos'>;

/** A job as its screens show it. Its size does not depend on the number of photos. */
export type JobOverview = PhotoSummary & NonPhotoRecords;

const LATEST_PHOTO_COUNT = 6;

const selectNonPhotoRecords = async (sql: Sql, jobId: string): Promise<NonPhotoRecords> => ({
  timeEntries: await timeEntryTable.ofJob(sql, jobId),
  defects: await readDefects(sql, jobId),
  readings: await readingTable.ofJob(sql, jobId),
  materials: await materialTable.ofJob(sql, jobId),
  signatures: await signatureTable.ofJob(sql, jobId),
  reports: await reportTable.ofJob(sql, jobId),
});

/** Reads SQLite and not the cache, as signing, reports and backups require. */
export const readJobRecords = (repository: Repository, jobId: string): Promise<JobRecords> =>
  repository.db.snapshot(async sql => ({
    job: await jobTable.get(sql, jobId),
    ...(await selectNonPhotoRecords(sql, jobId)),
    photos: await photoTable.select(sql, 'WHERE jobId = ? ORDER BY number', [jobId]),
  }));

export const readNonPhotoRecords = (
  repository: Repository,
  jobId: string,
): Promise<NonPhotoRecords> => repository.db.snapshot(sql => selectNonPhotoRecords(sql, jobId));

export const readPhotoSummary = (repository: Repository, jobId: string): Promise<PhotoSummary> =>
  repository.db.snapshot(async sql => ({
    job: await jobTable.get(sql, jobId),
    photoCount: await countRows(sql, 'photos WHERE jobId = ?', [jobId]),
    latestPhotos: await selectTiles(sql, jobId, LATEST_PHOTO_COUNT),
  }));
