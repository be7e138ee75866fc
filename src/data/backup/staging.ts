import type {z} from 'zod';
import {sum} from '../../utils/collections';
import {NO_OP_MONITOR, type ProgressMonitor} from '../../utils/progress';
import {countRows} from '../database';
import {isDiskFull} from '../describeError';
import {checksumOf} from '../photos/verify';
import {DomainError} from '../domainError';
import {removeTempPath, createTempDir} from '../tempFiles';
import {requireSpace} from '../space';
import type {Repository} from '../repository';
import {checkEntries} from './entries';
import {
  BACKUP_VERSION,
  jobEntry,
  jobEntrySchema,
  MANIFEST,
  MANIFEST_CHECKSUM,
  manifestSchema,
  listFilePaths,
  versionSchema,
  type Checksums,
  type JobEntry,
  type Manifest,
} from './format';
import {isConsistent} from './references';

export interface RecordCounts {
  jobs: number;
  photos: number;
}

/** A backup that is unpacked and has passed every check. Live data is not touched yet. */
export interface StagedBackup {
  dir: string;
  /** The folder with the manifest, ending in a slash. */
  root: string;
  manifest: Manifest;
  /** The files that the records name and the backup holds. */
  paths: string[];
  backupCounts: RecordCounts;
  currentCounts: RecordCounts;
}

const blameZip = (error: unknown): never => {
  throw isDiskFull(error) ? error : new DomainError('backupUnreadable');
};

const parseJson = <T>(text: string, schema: z.ZodType<T>, refusal: DomainError): T => {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw refusal;
  }
};

const requireChecksum = async (
  repository: Repository,
  root: string,
  name: string,
  expected: string,
): Promise<void> => {
  const actual = await checksumOf(repository, root + name);
  if (actual !== expected) {
    throw new DomainError(actual === null ? 'backupFileMissing' : 'backupChecksum', {name});
  }
};

const readManifest = async (repository: Repository, root: string): Promise<Manifest> => {
  const {files} = repository.services;
  const text = await files.readText(root + MANIFEST).catch(blameZip);
  // The version comes first: a newer backup may differ in everything else.
  if (parseJson(text, versionSchema, new DomainError('notABackup')).version > BACKUP_VERSION) {
    throw new DomainError('backupNewer');
  }
  if ((await files.size(root + MANIFEST_CHECKSUM)) === null) {
    throw new DomainError('backupFileMissing', {name: MANIFEST_CHECKSUM});
  }
  const expected = (await files.readText(root + MANIFEST_CHECKSUM).catch(blameZip)).slice(0, 64);
  await requireChecksum(repository, root, MANIFEST, expected);
  return parseJson(text, manifestSchema, new DomainError('backupBadRecords', {name: MANIFEST}));
};

export const readJobEntry = async (
  repository: Repository,
  root: string,
  jobId: string,
): Promise<JobEntry> => {
  const name = jobEntry(jobId);
  const text = await repository.services.files.readText(root + name);
  return parseJson(text, jobEntrySchema, new DomainError('backupBadRecords', {name}));
};

const unpackAndCheck = async (
  repository: Repository,
  zip: string,
  dir: string,
  monitor: ProgressMonitor,
): Promise<StagedBackup | null> => {
  const {archive} = repository.services;
  const entries = await archive.list(zip).catch(blameZip);
  const root = `${dir}/${checkEntries(entries)}`;
  const fileCount = entries.filter(entry => !entry.isDirectory).length;
  await requireSpace(repository, sum(entries.map(entry => entry.size)));
  await archive.unzip(zip, dir).catch(blameZip);

  const manifest = await readManifest(repository, root);
  const paths: string[] = [];
  const checkFiles = async (named: readonly string[], checksums: Checksums): Promise<void> => {
    for (const path of named) {
      const expected = checksums[path];
      if (expected !== null && !monitor.isCancelled()) {
        await requireChecksum(repository, root, path, expected ?? '');
        monitor.report(paths.push(path), fileCount);
      }
    }
  };

  const logoPaths = manifest.logo ? [manifest.logo.path] : [];
  await checkFiles(logoPaths, manifest.files);
  const taken = new Set(logoPaths);
  let photos = 0;
  for (const {id, sha256} of manifest.jobs) {
    if (monitor.isCancelled()) {
      break;
    }
    await requireChecksum(repository, root, jobEntry(id), sha256);
    const entry = await readJobEntry(repository, root, id);
    if (!isConsistent(id, entry, taken)) {
      throw new DomainError('backupBrokenLink', {title: entry.job.title});
    }
    await checkFiles(listFilePaths(entry), entry.files);
    photos += entry.photos.length;
  }

  const currentCounts = {
    jobs: await countRows(repository.db, 'jobs'),
    photos: await countRows(repository.db, 'photos'),
  };
  const backupCounts = {jobs: manifest.jobs.length, photos};
  return monitor.isCancelled() ? null : {dir, root, manifest, paths, backupCounts, currentCounts};
};

/** Refuses a bad file with its cause. Null if cancelled. */
export const stageBackup = async (
  repository: Repository,
  zip: string,
  monitor: ProgressMonitor = NO_OP_MONITOR,
): Promise<StagedBackup | null> => {
  const dir = await createTempDir(repository);
  let staged = null;
  try {
    staged = await unpackAndCheck(repository, zip, dir, monitor);
    return staged;
  } finally {
    if (!staged) {
      await removeTempPath(repository, dir);
    }
  }
};

export const removeStagedBackup = (repository: Repository, staged: StagedBackup): Promise<void> =>
  removeTempPath(repository, staged.dir);
