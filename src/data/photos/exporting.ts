import type {Locale} from '../../i18n/locale';
import type {OutgoingFile} from '../../services';
import type {Photo} from '../../types/photo';
import {sum} from '../../utils/collections';
import {forEachWithProgress, NO_OP_MONITOR, type ProgressMonitor} from '../../utils/progress';
import {transliterateText} from '../../utils/search';
import {DomainError} from '../domainError';
import {withTempDir} from '../tempFiles';
import {outgoingCopy, outgoingForJob} from '../outgoing';
import {requireSpace} from '../space';
import {photoTable} from '../tables';
import type {Repository} from '../repository';
import {extensionOf} from '../writePath';

export interface OriginalsZip {
  file: OutgoingFile;
  /** The numbers of photos whose original is gone. */
  missing: number[];
}

export const listReportPhotos = (repository: Repository, jobId: string): Promise<Photo[]> =>
  photoTable.select(repository.db, 'WHERE jobId = ? AND inReport = 1 ORDER BY number', [jobId]);

/** Its original would give away a position that the user has not switched on. */
export const hasHiddenPosition = (photo: Photo): boolean =>
  photo.originalHasPosition && photo.latitude === null;

// Without accents, because unzip programs disagree about them and `sha256sum -c` needs the exact name.
const entryName = ({number, category, originalPath}: Photo, {t}: Locale): string =>
  `${String(number).padStart(3, '0')}-${transliterateText(t(`categories.${category}`)).replace(
    / /g,
    '-',
  )}.${extensionOf(originalPath)}`;

/** The untouched originals, with the checksums recorded at save time. Null if cancelled. */
export const zipOriginals = (
  repository: Repository,
  jobId: string,
  photos: readonly Photo[],
  locale: Locale,
  monitor: ProgressMonitor = NO_OP_MONITOR,
): Promise<OriginalsZip | null> =>
  withTempDir(repository, async dir => {
    const {files, archive} = repository.services;
    const sizes = await Promise.all(
      photos.map(photo => files.size(repository.resolvePath(photo.originalPath))),
    );
    const present = photos.filter((_, index) => sizes[index] !== null);
    if (present.length === 0) {
      throw new DomainError('noOriginals');
    }
    // Once under their new names, and once in the zip.
    await requireSpace(repository, 2 * sum(sizes.map(size => size ?? 0)));

    const finished = await forEachWithProgress(present, monitor, photo =>
      files.copy(repository.resolvePath(photo.originalPath), `${dir}/${entryName(photo, locale)}`),
    );
    if (!finished) {
      return null;
    }
    const sums = present.map(photo => `${photo.sha256}  ${entryName(photo, locale)}\n`);
    await files.appendText(`${dir}/SHA256SUMS`, sums.join(''));

    const kind = locale.t('report.originals');
    const file = await outgoingForJob(repository, {
      jobId,
      locale,
      kind,
      at: repository.now(),
      extension: 'zip',
    });
    await archive.zip([dir], file.path);
    const missing = photos.filter((_, index) => sizes[index] === null).map(photo => photo.number);
    return monitor.isCancelled() ? null : {file, missing};
  });

/** The picture as the app shows it: with its markup, and without EXIF. */
export const preparePhotoShare = async (
  repository: Repository,
  photo: Photo,
  locale: Locale,
): Promise<OutgoingFile> => {
  const source = photo.workingPath ?? photo.basePath;
  if (source === null) {
    throw new DomainError('undecodable');
  }
  return outgoingCopy(repository, source, {
    jobId: photo.jobId,
    locale,
    kind: locale.t('report.photoNumber', {number: photo.number}),
    at: photo.takenAt ?? photo.addedAt,
    extension: 'jpg',
  });
};
