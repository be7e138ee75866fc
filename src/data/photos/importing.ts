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

/** One file at a time. A failure stops no other file, and cancelling keeps what is in. */
export const importPhotos = async (
  repository: Repository,
  picked: readonly PickedFile[],
  target: ImportTarget,
  monitor: ProgressMonitor = NO_OP_MONITOR,
): Promise<ImportResult> => {
  // On a full disk Android's picker hands over cut files, and a cut JPEG can still decode.
  await requireSpace(repository, 0);
  const outcome: ImportResult = {importedIds: [], skipped: []};
  await forEachWithProgress(picked, monitor, ({path, name}) =>
    importPhoto(repository, path, target).then(
      photo => outcome.importedIds.push(photo.id),
      error => outcome.skipped.push({name, error}),
    ),
  );
  return outcome;
};
