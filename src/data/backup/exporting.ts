import type {Locale} from '../../i18n/locale';
import type {OutgoingFile} from '../../services';
import {FILE_DIRECTORIES} from '../../types/fields';
import {portableSettingsSchema, type PortableSettings} from '../../types/settings';
import {sum} from '../../utils/collections';
import {NO_OP_MONITOR, type ProgressMonitor} from '../../utils/progress';
import {getLocalDate} from '../../utils/timestamp';
import {copyArchiveSources} from '../archiveSources';
import {readJobRecords} from '../jobs/records';
import {integrityOf} from '../photos/verify';
import {ALL_JOBS, createOutgoingZip, discardIfCancelled, removeOutgoingFiles} from '../outgoing';
import {removeOnFailure, withTempDir} from '../tempFiles';
import {readLogo} from '../settings/logo';
import {requireSpace} from '../space';
import type {Repository} from '../repository';
import {checkEntries} from './entries';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  jobEntry,
  MANIFEST,
  MANIFEST_CHECKSUM,
  listFilePaths,
  type Checksums,
  type JobEntry,
  type Manifest,
} from './format';

const COUNT_FILES = `SELECT
  (SELECT COUNT(*) + COUNT(basePath) + COUNT(reportPath) + COUNT(thumbPath) + COUNT(workingPath) FROM photos)
  + (SELECT COUNT(*) FROM signatures) + (SELECT COUNT(*) FROM reports) + (SELECT COUNT(*) FROM logo) AS n`;

/** The size in bytes of each referenced file that exists, by its path. */
type FileSizes = Map<string, number>;

/** Writes the manifest and one JSON file per job into `directory`. Null if cancelled. */
const writeRecordFiles = async (
  repository: Repository,
  directory: string,
  settings: PortableSettings,
  monitor: ProgressMonitor,
): Promise<FileSizes | null> => {
  const {files, hash, system} = repository.services;
  const exportedAt = repository.now();
  const fileCount = Number((await repository.db.execute(COUNT_FILES))[0]?.n);
  const fileSizes: FileSizes = new Map();
  let hashedCount = 0;

  const hashFiles = async (paths: readonly string[]): Promise<Checksums> => {
    const checksums: Checksums = {};
    for (const path of paths) {
      if (monitor.isCancelled()) {
        break;
      }
      const size = await files.size(repository.resolvePath(path));
      checksums[path] = size === null ? null : await hash.ofFile(repository.resolvePath(path));
      if (size !== null) {
        fileSizes.set(path, size);
      }
      monitor.report(++hashedCount, fileCount);
    }
    return checksums;
  };
  const writeJson = async (name: string, value: Manifest | JobEntry): Promise<string> => {
    await files.appendText(`${directory}/${name}`, JSON.stringify(value));
    return hash.ofFile(`${directory}/${name}`);
  };

  await files.makeDir(`${directory}/jobs`);
  const jobs: Manifest['jobs'] = [];
  for (const row of await repository.db.execute('SELECT id FROM jobs ORDER BY rowid')) {
    const id = String(row.id);
    const records = await readJobRecords(repository, id);
    const checksums = await hashFiles(listFilePaths(records));
    if (monitor.isCancelled()) {
      return null;
    }
    // The originals were just hashed, so the backup records their current integrity.
    const photos = records.photos.map(photo => {
      const integrity = integrityOf(photo, checksums[photo.originalPath] ?? null);
      return integrity === photo.integrity ? photo : {...photo, integrity, checkedAt: exportedAt};
    });
    jobs.push({id, sha256: await writeJson(jobEntry(id), {...records, photos, files: checksums})});
  }

  const logo = await readLogo(repository);
  const checksum = await writeJson(MANIFEST, {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    appVersion: system.appVersion,
    exportedAt,
    // Parsing drops every other setting, Pro and the lock among them.
    settings: portableSettingsSchema.parse(settings),
    logo,
    files: await hashFiles(logo ? [logo.path] : []),
    jobs,
  });
  await files.appendText(`${directory}/${MANIFEST_CHECKSUM}`, `${checksum}  ${MANIFEST}\n`);
  return monitor.isCancelled() ? null : fileSizes;
};

const hasUnreferencedFiles = async (
  repository: Repository,
  fileSizes: FileSizes,
): Promise<boolean> => {
  for (const directory of FILE_DIRECTORIES) {
    const names = await repository.services.files.list(repository.resolvePath(directory));
    if (names.some(name => !fileSizes.has(`${directory}/${name}`))) {
      return true;
    }
  }
  return false;
};

/**
 * Returns the directories to zip, or null if cancelled. The data directory is zipped in place
 * unless it contains rescued or discarded files. In that case the referenced files are copied
 * into `directory`, which doubles the required space.
 */
const prepareZipSources = async (
  repository: Repository,
  directory: string,
  fileSizes: FileSizes,
  monitor: ProgressMonitor,
): Promise<string[] | null> => {
  const {files} = repository.services;
  if (!(await hasUnreferencedFiles(repository, fileSizes))) {
    await requireSpace(repository, sum([...fileSizes.values()]));
    return [directory, files.dataDir];
  }
  for (const name of FILE_DIRECTORIES) {
    await files.makeDir(`${directory}/${name}`);
  }
  const sources = Array.from(fileSizes.keys(), path => ({path, entryName: path}));
  const copied = await copyArchiveSources(repository, sources, directory, monitor);
  return copied === null ? null : [directory];
};

/** Creates one zip with all records and their files. Null if cancelled. */
export const exportBackup = (
  repository: Repository,
  settings: PortableSettings,
  {t}: Locale,
  monitor: ProgressMonitor = NO_OP_MONITOR,
): Promise<OutgoingFile | null> =>
  repository.runExclusive(() =>
    withTempDir(repository, async directory => {
      const {archive} = repository.services;
      await removeOutgoingFiles(repository, ALL_JOBS);
      const fileSizes = await writeRecordFiles(repository, directory, settings, monitor);
      const sources =
        fileSizes && (await prepareZipSources(repository, directory, fileSizes, monitor));
      if (sources === null) {
        return null;
      }
      const subject = `${t('backup.fileName')} ${getLocalDate(repository.now())}`;
      const file = await createOutgoingZip(repository, sources, subject);
      // An archive that the import would reject must fail while the data still exists.
      await removeOnFailure(repository, file.path, archive.list(file.path).then(checkEntries));
      return discardIfCancelled(repository, file, monitor);
    }),
  );
