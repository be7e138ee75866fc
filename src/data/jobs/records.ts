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

/** A job as its screen shows it: with only the newest photos, however many it has. */
export interface JobOverview extends Omit<JobRecords, 'photos'> {
  photoCount: number;
  latestPhotos: PhotoTile[];
}

const LATEST_PHOTOS = 6;

const readAllButPhotos = async (sql: Sql, jobId: string): Promise<Omit<JobRecords, 'photos'>> => ({
  job: await jobTable.get(sql, jobId),
  timeEntries: await timeEntryTable.ofJob(sql, jobId),
  defects: await readDefects(sql, jobId),
  readings: await readingTable.ofJob(sql, jobId),
  materials: await materialTable.ofJob(sql, jobId),
  signatures: await signatureTable.ofJob(sql, jobId),
  reports: await reportTable.ofJob(sql, jobId),
});

/** Straight from SQLite: what signing, reports and backups work from. */
export const readJobRecords = (repository: Repository, jobId: string): Promise<JobRecords> =>
  repository.db.snapshot(async sql => ({
    ...(await readAllButPhotos(sql, jobId)),
    photos: await photoTable.select(sql, 'WHERE jobId = ? ORDER BY number', [jobId]),
  }));

export const readJobOverview = (repository: Repository, jobId: string): Promise<JobOverview> =>
  repository.db.snapshot(async sql => ({
    ...(await readAllButPhotos(sql, jobId)),
    photoCount: await countRows(sql, 'photos WHERE jobId = ?', [jobId]),
    latestPhotos: await selectTiles(sql, jobId, LATEST_PHOTOS),
  }));
