import type {Locale} from '../../i18n/locale';
import type {OutgoingFile} from '../../services';
import type {Photo} from '../../types/photo';
import {NO_OP_MONITOR, type ProgressMonitor} from '../../utils/progress';
import {transliterateText} from '../../utils/search';
import {copyArchiveSources} from '../archiveSources';
import {DomainError} from '../domainError';
import {withTempDir} from '../tempFiles';
import {createOutgoingJobFile, discardIfCancelled, outgoingCopy} from '../outgoing';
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

// ASCII only: unzip programs decode other names differently, and `sha256sum -c` needs exact names.
const buildEntryName = ({number, category, originalPath}: Photo, {t}: Locale): string => {
  const label = transliterateText(t(`categories.${category}`)).replace(/\W+/g, '-');
  return `${String(number).padStart(3, '0')}-${label}.${extensionOf(originalPath)}`;
};

/** Zips the originals of `photos` with their checksums from save time. Null if cancelled. */
export const zipOriginals = (
  repository: Repository,
  jobId: string,
  photos: readonly Photo[],
  locale: Locale,
  monitor: ProgressMonitor = NO_OP_MONITOR,
): Promise<OriginalsZip | null> =>
  withTempDir(repository, async directory => {
    const {files, archive} = repository.services;
    const sources = photos.map(photo => ({
      photo,
      path: photo.originalPath,
      entryName: buildEntryName(photo, locale),
    }));
    const copied = await copyArchiveSources(repository, sources, directory, monitor);
    if (copied === null) {
      return null;
    }
    if (copied.length === 0) {
      throw new DomainError('noOriginals');
    }
    const checksumLines = copied.map(({photo, entryName}) => `${photo.sha256}  ${entryName}\n`);
    await files.appendText(`${directory}/SHA256SUMS`, checksumLines.join(''));

    const zipFile = await createOutgoingJobFile(
      repository,
      {jobId, locale, kind: locale.t('report.originals'), at: repository.now(), extension: 'zip'},
      path => archive.zip([directory], path),
    );
    const file = await discardIfCancelled(repository, zipFile, monitor);
    const missingSources = sources.filter(source => !copied.includes(source));
    return file && {file, missing: missingSources.map(({photo}) => photo.number)};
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
