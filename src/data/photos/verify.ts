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

type VerifiablePhoto = Pick<Photo, 'id' | 'originalPath' | 'sha256'>;

// Each photo takes two of a statement's 999 parameters.
const BATCH_SIZE = 400;

/** Hashes the originals of `photos` and records the results, also partial ones if cancelled. */
export const verifyPhotos = async (
  repository: Repository,
  jobId: string,
  photos: readonly VerifiablePhoto[],
  monitor: ProgressMonitor = NO_OP_MONITOR,
): Promise<VerificationResult> => {
  const results: Record<Integrity, VerifiablePhoto[]> = {intact: [], altered: [], missing: []};
  const checkedAt = repository.now();
  await forEachWithProgress(photos, monitor, async photo => {
    const actual = await checksumOf(repository, repository.resolvePath(photo.originalPath));
    results[integrityOf(photo, actual)].push(photo);
  });

  const listIds = (group: VerifiablePhoto[]): string[] => group.map(photo => photo.id);
  await repository.commit([jobId], async sql => {
    for (const [integrity, group] of Object.entries(results)) {
      for (const batch of splitIntoChunks(group, BATCH_SIZE)) {
        // A restore keeps ids and renames files, so a result applies only to the hashed path.
        await sql.execute(
          `UPDATE photos SET integrity = ?, checkedAt = ?
           WHERE id IN (${placeholders(batch)}) AND originalPath IN (${placeholders(batch)})`,
          [integrity, checkedAt, ...listIds(batch), ...batch.map(photo => photo.originalPath)],
        );
      }
    }
  });
  return {
    intact: listIds(results.intact),
    altered: listIds(results.altered),
    missing: listIds(results.missing),
  };
};
