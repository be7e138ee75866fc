import {v4 as uuid} from 'uuid';
import {encodeDrawing, loadBackground} from '../../drawing/render';
import type {ScaledImage} from '../../services';
import type {Shape} from '../../types/markup';
import type {Photo} from '../../types/photo';
import {isPresent} from '../../utils/collections';
import {isDiskFull} from '../describeError';
import {DomainError} from '../domainError';
import {requireSpace} from '../space';
import {removeOnFailure, removeTempPath} from '../tempFiles';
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

/** Temporary files, and the fields that make a photo refer to them. */
interface RenderedCopies {
  fields: Partial<Photo>;
  files: NewFile[];
}

const toNewCopy = (from: string): NewFile => ({from, path: generateFilePath('copies', 'jpg')});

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

const renderSmallCopies = async (
  repository: Repository,
  sourcePath: string,
): Promise<[report: NewFile, thumb: NewFile]> => {
  const {images} = repository.services;
  const report = await scaleForReport(repository, sourcePath, REPORT_COPY.quality);
  const thumb = await removeOnFailure(
    repository,
    report.path,
    images.scale(sourcePath, THUMB_COPY),
  );
  return [toNewCopy(report.path), toNewCopy(thumb.path)];
};

const renderWorkingCopy = async (
  repository: Repository,
  basePath: string,
  markup: readonly Shape[],
): Promise<NewFile> => {
  const {graphics, files} = repository.services;
  const background = await loadBackground(graphics, basePath);
  try {
    const base64 = encodeDrawing(background, markup, 'jpeg');
    const path = `${files.tempDir}/${uuid()}.jpg`;
    await removeOnFailure(repository, path, files.writeBase64(path, base64));
    return toNewCopy(path);
  } finally {
    background.image?.dispose();
  }
};

/**
 * Renders the report copy and the thumbnail from the absolute `basePath`, and a working copy
 * unless `markup` is empty.
 */
export const renderCopies = async (
  repository: Repository,
  basePath: string,
  markup: Shape[],
): Promise<RenderedCopies> => {
  const working = markup.length > 0 ? await renderWorkingCopy(repository, basePath, markup) : null;
  const [report, thumb] = working
    ? await removeOnFailure(repository, working.from, renderSmallCopies(repository, working.from))
    : await renderSmallCopies(repository, basePath);
  return {
    fields: {
      markup,
      workingPath: working?.path ?? null,
      reportPath: report.path,
      thumbPath: thumb.path,
    },
    files: [working, report, thumb].filter(isPresent),
  };
};

/** Reads `photo` again, because it can be moved, deleted or restored while its copies render. */
export const commitCopies = async (
  repository: Repository,
  photo: Photo,
  {fields, files}: RenderedCopies,
): Promise<void> => {
  await repository.commit(
    (jobId: string) => [jobId],
    async sql => {
      const {jobId, originalPath} = await photoTable.get(sql, photo.id);
      if (originalPath !== photo.originalPath) {
        throw new DomainError('gone');
      }
      await photoTable.update(sql, photo.id, fields);
      return jobId;
    },
    files,
  );
};

/** For a `catch` on decoding a file from outside: anything but a full disk is the file's fault. */
export const blamePicture = (error: unknown): never => {
  throw isDiskFull(error) ? error : new DomainError('undecodable');
};

const waitForCaptures = (repository: Repository): Promise<void> =>
  repository.captureQueue(async () => undefined);

const createCopiesFromOriginal = async (repository: Repository, photo: Photo): Promise<void> => {
  const scaled = await repository.services.images
    .scale(repository.resolvePath(photo.originalPath), BASE_COPY)
    .catch(blamePicture);
  const base = toNewCopy(scaled.path);
  const {fields, files} = await removeOnFailure(
    repository,
    base.from,
    renderCopies(repository, base.from, photo.markup),
  );
  // A HEIC container can specify a rotation that only the decoder reads.
  const isRotated = (scaled.width - scaled.height) * (photo.width - photo.height) < 0;

  await waitForCaptures(repository);
  await commitCopies(repository, photo, {
    fields: {
      ...fields,
      basePath: base.path,
      ...(isRotated && {width: photo.height, height: photo.width}),
    },
    files: [base, ...files],
  });
};

/** Makes all copies of a stored photo, unless it has a `basePath`. */
export const makeCopies = (repository: Repository, photoId: string): Promise<void> =>
  repository.imageQueue(async () => {
    const photo = await photoTable.find(repository.db, photoId);
    if (!photo || photo.basePath) {
      return;
    }
    const setCopyTries = (copyTries: number): Promise<void> =>
      photoTable.update(repository.db, photoId, {copyTries});

    // A full disk can also fail the reset below, so it must not consume the last try.
    if (photo.copyTries > 0) {
      await requireSpace(repository, 0);
    }
    await setCopyTries(photo.copyTries + 1);
    try {
      await createCopiesFromOriginal(repository, photo);
    } catch (error) {
      if (isDiskFull(error)) {
        await setCopyTries(photo.copyTries);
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
