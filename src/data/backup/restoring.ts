import type {JobRecords} from '../../types/jobRecords';
import type {FileDirectory} from '../../types/fields';
import {getEffectiveEnd} from '../../utils/workTime';
import type {Sql} from '../database';
import {linkDefectPhotos} from '../defects/writes';
import {insertJob} from '../jobs/writes';
import {removeOutgoingFiles} from '../outgoing';
import {putLogo} from '../settings/logo';
import {leavePendingSettings} from '../settings/pending';
import type {Table} from '../table';
import * as tables from '../tables';
import type {Repository} from '../repository';
import {extensionOf, generateFilePath} from '../writePath';
import {mapPaths} from './format';
import {removeStagedBackup, readJobEntry, type StagedBackup} from './staging';

const insertRecords = async (sql: Sql, records: JobRecords): Promise<void> => {
  const insertAll = async <T>(table: Table<T>, rows: readonly T[]): Promise<void> => {
    for (const row of rows) {
      await table.insert(sql, row);
    }
  };
  await insertJob(sql, records.job);
  await insertAll(tables.timeEntryTable, records.timeEntries);
  await insertAll(tables.photoTable, records.photos);
  await insertAll(tables.defectTable, records.defects);
  await insertAll(tables.readingTable, records.readings);
  await insertAll(tables.materialTable, records.materials);
  await insertAll(tables.signatureTable, records.signatures);
  await insertAll(tables.reportTable, records.reports);
  for (const defect of records.defects) {
    await linkDefectPhotos(sql, defect.id, defect.photoIds);
  }
};

const freshTwin = (path: string): string =>
  generateFilePath(path.slice(0, path.indexOf('/')) as FileDirectory, extensionOf(path));

/** "Replace all", in one commit. The backup's settings are left pending. */
export const restoreBackup = async (
  repository: Repository,
  staged: StagedBackup,
): Promise<void> => {
  const {root, manifest} = staged;
  // A backup of this very phone names files that are still in use, so each gets a new name.
  const renamed = new Map(staged.paths.map(path => [path, freshTwin(path)]));
  const rename = (path: string): string => renamed.get(path) ?? freshTwin(path);

  const replaceAll = async (sql: Sql): Promise<void> => {
    await sql.execute('DELETE FROM jobs');
    for (const {id} of manifest.jobs) {
      const records = mapPaths(await readJobEntry(repository, root, id), rename);
      const timeEntries = records.timeEntries.map(entry => ({
        ...entry,
        endedAt: getEffectiveEnd(entry, manifest.exportedAt),
      }));
      await insertRecords(sql, {...records, timeEntries});
    }
    await putLogo(sql, manifest.logo && {...manifest.logo, path: rename(manifest.logo.path)});
    await leavePendingSettings(sql, manifest.settings);
  };

  try {
    const files = Array.from(renamed, ([old, path]) => ({from: root + old, path}));
    await repository.commit('everything', replaceAll, files);
    await removeOutgoingFiles(repository);
  } finally {
    await removeStagedBackup(repository, staged);
  }
};
