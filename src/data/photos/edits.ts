import type {Photo} from '../../types/photo';
import {splitIntoChunks} from '../../utils/collections';
import {placeholders, type Sql} from '../database';
import {photoTable} from '../tables';
import type {Repository} from '../repository';
import {reservePhotoNumbers} from './links';

export type PhotoEdit = Partial<
  Pick<Photo, 'category' | 'comment' | 'inReport' | 'latitude' | 'longitude'>
>;

export const NO_POSITION: PhotoEdit = {latitude: null, longitude: null};

// A statement of `clearLinks` takes up to two of its 999 parameters for each photo.
const BATCH_SIZE = 400;

const clearLinks = async (sql: Sql, ids: readonly string[]): Promise<void> => {
  for (const batch of splitIntoChunks(ids, BATCH_SIZE)) {
    const idList = placeholders(batch);
    await sql.execute(`DELETE FROM defectPhotos WHERE photoId IN (${idList})`, batch);
    await sql.execute(`UPDATE readings SET photoId = NULL WHERE photoId IN (${idList})`, batch);
    await sql.execute(
      `UPDATE photos SET beforePhotoId = NULL
       WHERE id IN (${idList}) OR beforePhotoId IN (${idList})`,
      [...batch, ...batch],
    );
  }
};

export const editPhotos = (
  repository: Repository,
  jobId: string,
  ids: readonly string[],
  edit: PhotoEdit,
): Promise<void> => repository.commit([jobId], sql => photoTable.updateMany(sql, ids, edit));

/** Linked defects and readings stay, unlinked. */
export const deletePhotos = (
  repository: Repository,
  jobId: string,
  ids: readonly string[],
): Promise<void> => repository.commit([jobId], sql => photoTable.removeMany(sql, ids));

/**
 * Gives the photos the next numbers of `targetJobId` in their existing order, and clears their
 * links. Ignores `ids` that are no longer in `sourceJobId`.
 */
export const movePhotos = (
  repository: Repository,
  sourceJobId: string,
  ids: readonly string[],
  targetJobId: string,
): Promise<void> =>
  repository.commit([sourceJobId, targetJobId], async sql => {
    const selectedIds = new Set(ids);
    const rows = await sql.execute('SELECT id FROM photos WHERE jobId = ? ORDER BY number', [
      sourceJobId,
    ]);
    const orderedIds = rows.map(row => String(row.id)).filter(id => selectedIds.has(id));
    await clearLinks(sql, orderedIds);
    const firstNumber = await reservePhotoNumbers(sql, targetJobId, orderedIds.length);
    for (const [index, id] of orderedIds.entries()) {
      await photoTable.update(sql, id, {jobId: targetJobId, number: firstNumber + index});
    }
  });
