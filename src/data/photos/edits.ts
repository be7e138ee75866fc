import type {Photo} from '../../types/photo';
import type {Sql} from '../database';
import {photoTable} from '../tables';
import type {Repository} from '../repository';
import {takePhotoNumber} from './links';

export type PhotoEdit = Partial<
  Pick<Photo, 'category' | 'comment' | 'inReport' | 'latitude' | 'longitude'>
>;

export const NO_POSITION: PhotoEdit = {latitude: null, longitude: null};

const unpair = (sql: Sql, id: string): Promise<unknown> =>
  sql.execute('UPDATE photos SET beforePhotoId = NULL WHERE id = ? OR beforePhotoId = ?', [id, id]);

const forEachPhoto = (
  repository: Repository,
  jobIds: readonly string[],
  ids: readonly string[],
  change: (sql: Sql, id: string) => Promise<unknown>,
): Promise<void> =>
  repository.commit(jobIds, async sql => {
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
  forEachPhoto(repository, [jobId], ids, (sql, id) => photoTable.update(sql, id, edit));

/** Linked defects and readings stay, unlinked. */
export const deletePhotos = (
  repository: Repository,
  jobId: string,
  ids: readonly string[],
): Promise<void> => forEachPhoto(repository, [jobId], ids, photoTable.remove);

/** Each photo takes the other job's next number, and leaves its links behind. */
export const movePhotos = (
  repository: Repository,
  fromJobId: string,
  ids: readonly string[],
  jobId: string,
): Promise<void> =>
  forEachPhoto(repository, [fromJobId, jobId], ids, async (sql, id) => {
    await sql.execute('DELETE FROM defectPhotos WHERE photoId = ?', [id]);
    await sql.execute('UPDATE readings SET photoId = NULL WHERE photoId = ?', [id]);
    await unpair(sql, id);
    await photoTable.update(sql, id, {jobId, number: await takePhotoNumber(sql, jobId)});
  });
