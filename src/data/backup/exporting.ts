import type {Locale} from '../../i18n/locale';
import type {OutgoingFile} from '../../services';
import {portableSettingsSchema, type PortableSettings} from '../../types/settings';

import {NO_OP_MONITOR, type ProgressMonitor} from '../../utils/progress';
import {getLocalDate} from '../../utils/timestamp';
import {readJobRecords} from '../jobs/records';
import {integrityOf} from '../photos/verify';
import {ALL_JOBS, removeOutgoingFiles, outgoingZip} from '../outgoing';
import {withTempDir} from '../tempFiles';
import {readLogo} from '../settings/logo';
import {requireSpace} from '../space';
import type {Repository} from '../repository';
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

/** Writes the JSON files, one job in memory at a time. Gives the bytes to be zipped, or null if cancelled. */
const describeAll = async (
  repository: Repository,
  dir: string,
  settings: PortableSettings,
  monitor: ProgressMonitor,
): Promise<number | null> => {
  const {files, hash, system} = repository.services;
  const exportedAt = repository.now();
  const total = Number((await repository.db.execute(COUNT_FILES))[0]?.n);
  let done = 0;
  let bytes = 0;

  const checksumAll = async (paths: readonly string[]): Promise<Checksums> => {
    const checksums: Checksums = {};
    for (const path of paths) {
      if (monitor.isCancelled()) {
        break;
      }
      const size = await files.size(repository.resolvePath(path));
      checksums[path] = size === null ? null : await hash.ofFile(repository.resolvePath(path));
      bytes += size ?? 0;
      monitor.report(++done, total);
    }
    return checksums;
  };
  const writeJson = async (name: string, value: Manifest | JobEntry): Promise<string> => {
    await files.appendText(`${dir}/${name}`, JSON.stringify(value));
    return hash.ofFile(`${dir}/${name}`);
  };

  await files.makeDir(`${dir}/jobs`);
  const jobs: Manifest['jobs'] = [];
  for (const row of await repository.db.execute('SELECT id FROM jobs ORDER BY rowid')) {
    const id = String(row.id);
    const records = await readJobRecords(repository, id);
    const checksums = await checksumAll(listFilePaths(records));
    if (monitor.isCancelled()) {
      return null;
    }
    // The originals have just been hashed, so a change that nobody has seen yet travels along.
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
    files: await checksumAll(logo ? [logo.path] : []),
    jobs,
  });
  await files.appendText(`${dir}/${MANIFEST_CHECKSUM}`, `${checksum}  ${MANIFEST}\n`);
  return monitor.isCancelled() ? null : bytes;
};

/** One zip with all records and files. Null if cancelled. */
export const exportBackup = (
  repository: Repository,
  settings: PortableSettings,
  {t}: Locale,
  monitor: ProgressMonitor = NO_OP_MONITOR,
): Promise<OutgoingFile | null> =>
  repository.runExclusive(() =>
    withTempDir(repository, async dir => {
      await removeOutgoingFiles(repository, ALL_JOBS);
      const bytes = await describeAll(repository, dir, settings, monitor);
      if (bytes === null) {
        return null;
      }
      await requireSpace(repository, bytes);
      const subject = `${t('backup.fileName')} ${getLocalDate(repository.now())}`;
      // The data folder is zipped where it lies, which spares a second copy of every photo.
      const file = await outgoingZip(repository, [dir, repository.services.files.dataDir], subject);
      return monitor.isCancelled() ? null : file;
    }),
  );
