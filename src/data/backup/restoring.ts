import type {JobRecords} from '../../types/jobRecords';
import type {FileDirectory} from '../../types/fields';
import type {Photo} from '../../types/photo';
import {getEffectiveEnd} from '../../utils/workTime';
import type {Sql} from '../database';
import {linkDefectPhotos} from '../defects/writes';
import {insertJob} from '../jobs/writes';
import {removeOutgoingFiles} from '../outgoing';
import {finishCopies} from '../photos/copies';
import {putLogo} from '../settings/logo';
import {leavePendingSettings} from '../settings/pending';
import * as tables from '../tables';
import type {Repository} from '../repository';
import {extensionOf, generateFilePath} from '../writePath';
import {mapPaths, type Checksums} from './format';
import {removeStagedBackup, readJobEntry, type StagedBackup} from './staging';

const NO_COPIES: Partial<Photo> = {
  basePath: null,
  workingPath: null,
  reportPath: null,
  thumbPath: null,
  copyTries: 0,
};

/** Sets `beforePhotoId` in a second pass, because it can refer to a later item of `photos`. */
const insertPhotos = async (sql: Sql, photos: readonly Photo[]): Promise<void> => {
  await tables.photoTable.insertMany(
    sql,
    photos.map(photo => ({...photo, beforePhotoId: null})),
  );
  for (const {id, beforePhotoId} of photos.filter(photo => photo.beforePhotoId !== null)) {
    await tables.photoTable.update(sql, id, {beforePhotoId});
  }
};

const insertRecords = async (sql: Sql, records: JobRecords): Promise<void> => {
  await insertJob(sql, records.job);
  await tables.timeEntryTable.insertMany(sql, records.timeEntries);
  await insertPhotos(sql, records.photos);
  await tables.defectTable.insertMany(sql, records.defects);
  await tables.readingTable.insertMany(sql, records.readings);
  await tables.materialTable.insertMany(sql, records.materials);
  await tables.signatureTable.insertMany(sql, records.signatures);
  await tables.reportTable.insertMany(sql, records.reports);
  for (const defect of records.defects) {
    await linkDefectPhotos(sql, defect.id, defect.photoIds);
  }
};

/** True if a copy was missing at export and the original allows regenerating it. */
const needsNewCopies = (photo: Photo, checksums: Checksums): boolean =>
  photo.integrity === 'intact' &&
  [photo.basePath, photo.workingPath, photo.reportPath, photo.thumbPath].some(
    path => path !== null && checksums[path] === null,
  );

const generateSiblingPath = (path: string): string =>
  generateFilePath(path.slice(0, path.indexOf('/')) as FileDirectory, extensionOf(path));

/** Replaces all records and files in one commit. Call `applyPendingSettings` afterwards. */
export const restoreBackup = async (
  repository: Repository,
  staged: StagedBackup,
): Promise<void> => {
  const {root, manifest} = staged;
  // A backup from this device has paths that are still in use, so every file is renamed.
  const newPaths = new Map(staged.paths.map(path => [path, generateSiblingPath(path)]));
  const getNewPath = (path: string): string => newPaths.get(path) ?? generateSiblingPath(path);

  const replaceRecords = async (sql: Sql): Promise<void> => {
    await sql.execute('DELETE FROM jobs');
    for (const {id} of manifest.jobs) {
      const {files: checksums, ...records} = await readJobEntry(repository, root, id);
      const timeEntries = records.timeEntries.map(entry => ({
        ...entry,
        endedAt: getEffectiveEnd(entry, manifest.exportedAt),
      }));
      await insertRecords(sql, mapPaths({...records, timeEntries}, getNewPath));
      for (const photo of records.photos) {
        if (needsNewCopies(photo, checksums)) {
          await tables.photoTable.update(sql, photo.id, NO_COPIES);
        }
      }
    }
    await putLogo(sql, manifest.logo && {...manifest.logo, path: getNewPath(manifest.logo.path)});
    await leavePendingSettings(sql, manifest.settings);
  };

  try {
    const files = Array.from(newPaths, ([stagedPath, path]) => ({from: root + stagedPath, path}));
    await repository.commit('everything', replaceRecords, files);
    await removeOutgoingFiles(repository);
  } finally {
    await removeStagedBackup(repository, staged);
  }
  await finishCopies(repository);
};
