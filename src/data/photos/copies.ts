import type {ScaledImage} from '../../services';
import type {Photo} from '../../types/photo';
import {isDiskFull} from '../describeError';
import {DomainError} from '../domainError';
import {removeTempPath} from '../tempFiles';
import {photoTable} from '../tables';
import type {Repository} from '../repository';
import {generateFilePath, type NewFile} from '../writePath';

export const BASE_COPY = {longEdge: 2048, format: 'jpeg', quality: 85} as const;
export const REPORT_COPY = {longEdge: 1024, format: 'jpeg', quality: 62} as const;
export const THUMB_COPY = {longEdge: 400, format: 'jpeg', quality: 75} as const;

/** 150 copies of this size, with their pages, make a PDF under 15 MB, which goes by mail. */
const REPORT_COPY_BYTES = 95_000;
const LOWEST_QUALITY = 8;

/** A picture that has killed the app this often is left alone, so that it cannot stop every launch. */
export const MAX_COPY_TRIES = 2;

export const asCopy = (from: string): NewFile => ({from, path: generateFilePath('copies', 'jpg')});

const scaleForReport = async (
  repository: Repository,
  source: string,
  quality: number,
): Promise<ScaledImage> => {
  const {images, files} = repository.services;
  const copy = await images.scale(source, {...REPORT_COPY, quality});
  const excess = ((await files.size(copy.path)) ?? 0) / REPORT_COPY_BYTES;
  if (excess <= 1 || quality === LOWEST_QUALITY) {
    return copy;
  }
  await removeTempPath(repository, copy.path);
  // JPEG size falls more slowly than its quality setting.
  const lower = Math.floor(quality / excess ** 1.5) - 2;
  return scaleForReport(repository, source, Math.max(LOWEST_QUALITY, lower));
};

export const makeSmallCopies = async (
  repository: Repository,
  source: string,
): Promise<[report: NewFile, thumb: NewFile]> => {
  const report = await scaleForReport(repository, source, REPORT_COPY.quality);
  const thumb = await repository.services.images.scale(source, THUMB_COPY);
  return [asCopy(report.path), asCopy(thumb.path)];
};

/** For a `catch` on decoding a file from outside: anything but a full disk is the file's fault. */
export const blamePicture = (error: unknown): never => {
  throw isDiskFull(error) ? error : new DomainError('undecodable');
};

const develop = async (repository: Repository, photo: Photo): Promise<void> => {
  const scaled = await repository.services.images
    .scale(repository.resolvePath(photo.originalPath), BASE_COPY)
    .catch(blamePicture);
  const base = asCopy(scaled.path);
  const [report, thumb] = await makeSmallCopies(repository, scaled.path);
  // HEIC can be turned by its container alone, which only the decoder sees.
  const turned = (scaled.width - scaled.height) * (photo.width - photo.height) < 0;

  await repository.commit(
    // The photo may have been moved to another job meanwhile.
    'everything',
    async sql => {
      await photoTable.get(sql, photo.id);
      await photoTable.update(sql, photo.id, {
        basePath: base.path,
        reportPath: report.path,
        thumbPath: thumb.path,
        ...(turned && {width: photo.height, height: photo.width}),
      });
    },
    [base, report, thumb],
  );
};

/** Makes a stored photo's base, report copy and thumbnail, unless it has them. */
export const makeCopies = (repository: Repository, photoId: string): Promise<void> =>
  repository.imageQueue(async () => {
    const photo = await photoTable.find(repository.db, photoId);
    if (!photo || photo.basePath) {
      return;
    }
    const countTries = (copyTries: number): Promise<void> =>
      photoTable.update(repository.db, photoId, {copyTries});

    await countTries(photo.copyTries + 1);
    try {
      await develop(repository, photo);
    } catch (error) {
      if (isDiskFull(error)) {
        await countTries(photo.copyTries);
      }
      throw error;
    }
  });

/** Finishes what a kill or a full disk interrupted. A photo that fails keeps its original. */
export const finishCopies = async (repository: Repository): Promise<void> => {
  const waiting = await photoTable.select(
    repository.db,
    `WHERE basePath IS NULL AND copyTries < ${MAX_COPY_TRIES}`,
  );
  for (const photo of waiting) {
    await makeCopies(repository, photo.id).catch(() => undefined);
  }
};
