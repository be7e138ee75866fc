import type {Integrity, Photo} from '../../types/photo';
import {splitIntoChunks} from '../../utils/collections';
import {forEachWithProgress, NO_OP_MONITOR, type ProgressMonitor} from '../../utils/progress';
import type {Timestamp} from '../../utils/timestamp';
import {countRows, placeholders, type Sql} from '../database';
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

const listIds = (photos: readonly VerifiablePhoto[]): string[] => photos.map(photo => photo.id);

/** Returns the number of photos whose `integrity` differed from their result. */
const saveResults = async (
  sql: Sql,
  results: Record<Integrity, VerifiablePhoto[]>,
  checkedAt: Timestamp,
): Promise<number> => {
  let changedCount = 0;
  for (const [integrity, group] of Object.entries(results)) {
    for (const batch of splitIntoChunks(group, BATCH_SIZE)) {
      // A restore keeps ids and renames files, so a result applies only to the hashed path.
      const condition = `id IN (${placeholders(batch)}) AND originalPath IN (${placeholders(
        batch,
      )})`;
      const params = [...listIds(batch), ...batch.map(photo => photo.originalPath)];
      changedCount += await countRows(sql, `photos WHERE integrity <> ? AND ${condition}`, [
        integrity,
        ...params,
      ]);
      await sql.execute(`UPDATE photos SET integrity = ?, checkedAt = ? WHERE ${condition}`, [
        integrity,
        checkedAt,
        ...params,
      ]);
    }
  }
  return changedCount;
};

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

  await repository.commit(
    (changedCount: number) => (changedCount > 0 ? [jobId] : 'verificationTimes'),
    sql => saveResults(sql, results, checkedAt),
  );
  return {
    intact: listIds(results.intact),
    altered: listIds(results.altered),
    missing: listIds(results.missing),
  };
};
