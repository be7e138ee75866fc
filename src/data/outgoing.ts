import type {Locale} from '../i18n/locale';
import type {OutgoingFile} from '../services';
import {buildFileName} from '../utils/fileName';
import {getLocalDate, type Timestamp} from '../utils/timestamp';
import {joinPresent} from '../utils/text';
import {removeTempPath, createTempDir} from './tempFiles';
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

/** The name, subject and still empty place of a file that goes to a customer. */
export const outgoingForJob = async (
  repository: Repository,
  {jobId, locale, kind, at, extension}: JobFileLabel,
): Promise<OutgoingFile> => {
  const {projectNumber, title} = await jobTable.get(repository.db, jobId);
  const name = buildFileName(
    [kind, projectNumber ?? title, locale.format.day(getLocalDate(at))],
    extension,
  );
  return {
    path: `${await createTempDir(repository, `outgoing/${jobId}`)}/${name}`,
    mimeType: MIME_TYPES[extension],
    subject: joinPresent([kind, projectNumber, title], ' – '),
  };
};

export const outgoingCopy = async (
  repository: Repository,
  stored: string,
  label: JobFileLabel,
): Promise<OutgoingFile> => {
  const file = await outgoingForJob(repository, label);
  await repository.services.files.copy(repository.resolvePath(stored), file.path);
  return file;
};

/** Zips files of more than one job. */
export const outgoingZip = async (
  repository: Repository,
  sources: readonly string[],
  subject: string,
): Promise<OutgoingFile> => {
  const path = `${await createTempDir(repository, `outgoing/${ALL_JOBS}`)}/${buildFileName(
    [subject],
    'zip',
  )}`;
  await repository.services.archive.zip(sources, path);
  return {path, mimeType: MIME_TYPES.zip, subject};
};

export const removeOutgoingFiles = (repository: Repository, owner?: string): Promise<void> =>
  removeTempPath(
    repository,
    joinPresent([repository.services.files.tempDir, 'outgoing', owner], '/'),
  );
