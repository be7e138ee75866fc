import type {Sql} from '../database';
import {jobTable} from '../tables';

/** A form's draft can name a photo that has since been deleted or moved. */
export const stillInJob = async (
  sql: Sql,
  jobId: string,
  photoIds: readonly string[],
): Promise<string[]> => {
  const kept: string[] = [];
  for (const id of photoIds) {
    const rows = await sql.execute('SELECT id FROM photos WHERE id = ? AND jobId = ?', [id, jobId]);
    kept.push(...rows.map(() => id));
  }
  return kept;
};

/** Returns the first of `photoCount` consecutive numbers that the job has never used. */
export const reservePhotoNumbers = async (
  sql: Sql,
  jobId: string,
  photoCount: number,
): Promise<number> => {
  const {lastPhotoNumber} = await jobTable.get(sql, jobId);
  await jobTable.update(sql, jobId, {lastPhotoNumber: lastPhotoNumber + photoCount});
  return lastPhotoNumber + 1;
};
