import {v4 as uuid} from 'uuid';
import type {Photo} from '../../types/photo';
import {DomainError} from '../domainError';
import {removeTempPath} from '../tempFiles';
import {photoTable} from '../tables';
import type {Repository} from '../repository';
import {generateFilePath} from '../writePath';
import {inspectImage} from './inspect';
import {takePhotoNumber} from './links';

export interface NewPhotoInput
  extends Pick<Photo, 'jobId' | 'category' | 'source'>,
    Partial<Pick<Photo, 'comment' | 'beforePhotoId'>> {
  /** Whether a position in the file's own metadata goes into the record. */
  withPosition?: boolean;
}

/**
 * Hashes a temporary file and makes it a job's original. Nothing is decoded
 * here, so running out of memory cannot lose the shot.
 */
export const storeOriginal = async (
  repository: Repository,
  from: string,
  {withPosition, ...arrival}: NewPhotoInput,
): Promise<Photo> => {
  const addedAt = repository.now();
  try {
    const facts = await inspectImage(repository, from);
    const sha256 = await repository.services.hash.ofFile(from);
    const originalPath = generateFilePath('originals', facts.extension);
    const position = withPosition ? facts.position : null;
    const isImport = arrival.source === 'library';

    return await repository.commit(
      [arrival.jobId],
      async sql => {
        const [twin] = isImport
          ? await photoTable.select(sql, 'WHERE jobId = ? AND sha256 = ?', [arrival.jobId, sha256])
          : [];
        if (twin) {
          throw new DomainError('duplicatePhoto', {number: twin.number});
        }
        const photo: Photo = {
          ...arrival,
          id: uuid(),
          number: await takePhotoNumber(sql, arrival.jobId),
          comment: arrival.comment ?? null,
          beforePhotoId: arrival.beforePhotoId ?? null,
          latitude: position?.latitude ?? null,
          longitude: position?.longitude ?? null,
          takenAt: isImport ? facts.takenAt : addedAt,
          addedAt,
          inReport: true,
          originalPath,
          sha256,
          width: facts.width,
          height: facts.height,
          originalHasPosition: facts.holdsPosition,
          integrity: 'intact',
          checkedAt: addedAt,
          basePath: null,
          reportPath: null,
          thumbPath: null,
          copyTries: 0,
          workingPath: null,
          markup: [],
        };
        await photoTable.insert(sql, photo);
        return photo;
      },
      [{from, path: originalPath}],
    );
  } catch (error) {
    await removeTempPath(repository, from);
    throw error;
  }
};
