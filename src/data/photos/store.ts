import {v4 as uuid} from 'uuid';
import type {Photo} from '../../types/photo';
import {DomainError} from '../domainError';
import {removeTempPath} from '../tempFiles';
import {photoTable} from '../tables';
import type {Repository} from '../repository';
import {generateFilePath} from '../writePath';
import {inspectImage} from './inspect';
import {reservePhotoNumbers, stillInJob} from './links';

export interface NewPhotoInput
  extends Pick<Photo, 'jobId' | 'category' | 'source'>,
    Partial<Pick<Photo, 'comment' | 'beforePhotoId'>> {
  /** Whether a position in the file's own metadata goes into the record. */
  withPosition?: boolean;
}

/**
 * Hashes the file at `tempPath` and stores it as an original. It is not decoded here, so running
 * out of memory cannot lose the photo.
 */
export const storeOriginal = async (
  repository: Repository,
  tempPath: string,
  {withPosition, ...input}: NewPhotoInput,
): Promise<Photo> => {
  const addedAt = repository.now();
  try {
    const metadata = await inspectImage(repository, tempPath);
    const sha256 = await repository.services.hash.ofFile(tempPath);
    const originalPath = generateFilePath('originals', metadata.extension);
    const position = withPosition ? metadata.position : null;
    const isImport = input.source === 'library';

    return await repository.commit(
      [input.jobId],
      async sql => {
        const [duplicate] = isImport
          ? await photoTable.select(sql, 'WHERE jobId = ? AND sha256 = ?', [input.jobId, sha256])
          : [];
        if (duplicate) {
          throw new DomainError('duplicatePhoto', {number: duplicate.number});
        }
        // The before photo can be deleted or moved while the camera is open.
        const linkedIds = input.beforePhotoId ? [input.beforePhotoId] : [];
        const [beforePhotoId = null] = await stillInJob(sql, input.jobId, linkedIds);
        const photo: Photo = {
          ...input,
          id: uuid(),
          number: await reservePhotoNumbers(sql, input.jobId, 1),
          comment: input.comment ?? null,
          beforePhotoId,
          latitude: position?.latitude ?? null,
          longitude: position?.longitude ?? null,
          takenAt: isImport ? metadata.takenAt : addedAt,
          addedAt,
          inReport: true,
          originalPath,
          sha256,
          width: metadata.width,
          height: metadata.height,
          originalHasPosition: metadata.holdsPosition,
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
      [{from: tempPath, path: originalPath}],
    );
  } catch (error) {
    await removeTempPath(repository, tempPath);
    throw error;
  }
};
