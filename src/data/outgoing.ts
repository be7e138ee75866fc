import type {Locale} from '../i18n/locale';
import type {OutgoingFile} from '../services';
import {buildFileName} from '../utils/fileName';
import type {ProgressMonitor} from '../utils/progress';
import {getLocalDate, type Timestamp} from '../utils/timestamp';
import {joinPresent} from '../utils/text';
import {createTempDir, removeOnFailure, removeTempPath} from './tempFiles';
import {jobTable} from './tables';
import type {Repository} from './repository';

// A receiver may read a shared file late. So it stays until the next launch, or
// until its owner is deleted: the job that it is about, or any job for ALL_JOBS.

export const ALL_JOBS = 'all';

const MIME_TYPES = {pdf: 'application/pdf', zip: 'application/zip', jpg: 'image/jpeg'} as const;
type Extension = keyof typeof MIME_TYPES;

export interface JobFileLabel {
  jobId: string;
  /** The customer's language, not the app's. */
  locale: Locale;
  /** What the file is, such as the type of report. */
  kind: string;
  at: Timestamp;
  extension: Extension;
}

/** Names a file for the job's customer and calls `writeFile` with its path. */
export const createOutgoingJobFile = async (
  repository: Repository,
  {jobId, locale, kind, at, extension}: JobFileLabel,
  writeFile: (path: string) => Promise<void>,
): Promise<OutgoingFile> => {
  const {projectNumber, title} = await jobTable.get(repository.db, jobId);
  const fileName = buildFileName(
    [kind, projectNumber ?? title, locale.format.day(getLocalDate(at))],
    extension,
  );
  const path = `${await createTempDir(repository, `outgoing/${jobId}`)}/${fileName}`;
  await removeOnFailure(repository, path, writeFile(path));
  return {
    path,
    mimeType: MIME_TYPES[extension],
    subject: joinPresent([kind, projectNumber, title], ' – '),
  };
};

export const outgoingCopy = (
  repository: Repository,
  storedPath: string,
  label: JobFileLabel,
): Promise<OutgoingFile> =>
  createOutgoingJobFile(repository, label, path =>
    repository.services.files.copy(repository.resolvePath(storedPath), path),
  );

/** Zips `sources` into a file whose owner is ALL_JOBS. */
export const createOutgoingZip = async (
  repository: Repository,
  sources: readonly string[],
  subject: string,
): Promise<OutgoingFile> => {
  const directory = await createTempDir(repository, `outgoing/${ALL_JOBS}`);
  const path = `${directory}/${buildFileName([subject], 'zip')}`;
  await removeOnFailure(repository, path, repository.services.archive.zip(sources, path));
  return {path, mimeType: MIME_TYPES.zip, subject};
};

/** Returns `file`, or removes it and returns null if `monitor` is cancelled. */
export const discardIfCancelled = async (
  repository: Repository,
  file: OutgoingFile,
  monitor: ProgressMonitor,
): Promise<OutgoingFile | null> => {
  if (!monitor.isCancelled()) {
    return file;
  }
  await removeTempPath(repository, file.path);
  return null;
};

export const removeOutgoingFiles = (repository: Repository, owner?: string): Promise<void> =>
  removeTempPath(
    repository,
    joinPresent([repository.services.files.tempDir, 'outgoing', owner], '/'),
  );
