import type {Integrity, Photo} from '../../types/photo';
import {splitIntoChunks} from '../../utils/collections';
import {forEachWithProgress, NO_OP_MONITOR, type ProgressMonitor} from '../../utils/progress';
import {placeholders} from '../database';
import type {Repository} from '../repository';

/** The ids of the photos with each result. */
export type VerificationResult = Record<Integrity, string[]>;

/** `actual` is the file's present checksum, or null when there is no file. */
export const integrityOf = (photo: Pick<Photo, 'sha256'>, actual: string | null): Integrity => {
  if (actual === null) {
    return 'missing';
  }
  return actual === photo.sha256 ? 'intact' : 'altered';
};

/** Null only when the file does not exist. A read error rejects, for it proves nothing. */
export const checksumOf = async (repository: Repository, path: string): Promise<string | null> =>
  (await repository.services.files.size(path)) === null
    ? null
    : repository.services.hash.ofFile(path);

/** Hashes the originals again and records the results, those so far if it is cancelled. */
export const verifyPhotos = async (
  repository: Repository,
  jobId: string,
  photos: readonly Pick<Photo, 'id' | 'originalPath' | 'sha256'>[],
  monitor: ProgressMonitor = NO_OP_MONITOR,
): Promise<VerificationResult> => {
  const verdicts: VerificationResult = {intact: [], altered: [], missing: []};
  const checkedAt = repository.now();
  await forEachWithProgress(photos, monitor, async photo => {
    const actual = await checksumOf(repository, repository.resolvePath(photo.originalPath));
    verdicts[integrityOf(photo, actual)].push(photo.id);
  });
  await repository.commit([jobId], async sql => {
    for (const [integrity, ids] of Object.entries(verdicts)) {
      for (const batch of splitIntoChunks(ids, 400)) {
        await sql.execute(
          `UPDATE photos SET integrity = ?, checkedAt = ? WHERE id IN (${placeholders(batch)})`,
          [integrity, checkedAt, ...batch],
        );
      }
    }
  });
  return verdicts;
};
