import type {PickedFile} from '../../services';
import type {Photo} from '../../types/photo';
import {forEachWithProgress, NO_OP_MONITOR, type ProgressMonitor} from '../../utils/progress';
import {DomainError} from '../domainError';
import {requireSpace} from '../space';
import {photoTable} from '../tables';
import type {Repository} from '../repository';
import {makeCopies} from './copies';
import {deletePhotos} from './edits';
import {storeOriginal, type NewPhotoInput} from './store';

export type ImportTarget = Omit<NewPhotoInput, 'source' | 'beforePhotoId'>;

export interface ImportResult {
  importedIds: string[];
  /** Duplicates and failures, each with its cause. */
  skipped: {name: string; error: unknown}[];
}

export const importPhoto = async (
  repository: Repository,
  path: string,
  target: ImportTarget,
): Promise<Photo> => {
  const photo = await storeOriginal(repository, path, {...target, source: 'library'});
  try {
    await makeCopies(repository, photo.id);
  } catch (error) {
    // A picture that cannot be decoded is taken back. After any other failure
    // the original is safely in, and its copies are made at the next launch.
    if (error instanceof DomainError) {
      await deletePhotos(repository, photo.jobId, [photo.id]);
      throw error;
    }
  }
  return photoTable.get(repository.db, photo.id);
};

/** Imports one file at a time. A failure affects no other file, and cancelling keeps those imported. */
export const importPhotos = async (
  repository: Repository,
  pickedFiles: readonly PickedFile[],
  target: ImportTarget,
  monitor: ProgressMonitor = NO_OP_MONITOR,
): Promise<ImportResult> => {
  // On a full disk Android's picker returns truncated files, and a truncated JPEG can still decode.
  await requireSpace(repository, 0);
  const result: ImportResult = {importedIds: [], skipped: []};
  // Each photo commits twice, and each commit would reload all photos of the job.
  const endDeferral = repository.deferChanges();
  await forEachWithProgress(pickedFiles, monitor, ({path, name}) =>
    importPhoto(repository, path, target).then(
      photo => result.importedIds.push(photo.id),
      error => result.skipped.push({name, error}),
    ),
  ).finally(endDeferral);
  return result;
};
