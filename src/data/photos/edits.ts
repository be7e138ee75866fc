import type {Photo} from '../../types/photo';
import type {Sql} from '../database';
import {photoTable} from '../tables';
import type {Repository} from '../repository';
import {takePhotoNumber} from './links';

export type PhotoEdit = Partial<
  Pick<Photo, 'category' | 'comment' | 'inReport' | 'latitude' | 'longitude'>
>;

export const NO_POSITION: PhotoEdit = {latitude: null, longitude: null};

const clearLinks = async (sql: Sql, id: string): Promise<void> => {
  await sql.execute('DELETE FROM defectPhotos WHERE photoId = ?', [id]);
  await sql.execute('UPDATE readings SET photoId = NULL WHERE photoId = ?', [id]);
  await sql.execute('UPDATE photos SET beforePhotoId = NULL WHERE id = ? OR beforePhotoId = ?', [
    id,
    id,
  ]);
};

const forEachPhoto = (
  repository: Repository,
  jobId: string,
  ids: readonly string[],
  change: (sql: Sql, id: string) => Promise<unknown>,
): Promise<void> =>
  repository.commit([jobId], async sql => {
    for (const id of ids) {
      await change(sql, id);
    }
  });

export const editPhotos = (
  repository: Repository,
  jobId: string,
  ids: readonly string[],
  edit: PhotoEdit,
): Promise<void> =>
  forEachPhoto(repository, jobId, ids, (sql, id) => photoTable.update(sql, id, edit));

/** Linked defects and readings stay, unlinked. */
export const deletePhotos = (
  repository: Repository,
  jobId: string,
  ids: readonly string[],
): Promise<void> => forEachPhoto(repository, jobId, ids, photoTable.remove);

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
    for (const id of orderedIds) {
      await clearLinks(sql, id);
      const number = await takePhotoNumber(sql, targetJobId);
      await photoTable.update(sql, id, {jobId: targetJobId, number});
    }
  });
