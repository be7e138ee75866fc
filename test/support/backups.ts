import {renameSync} from 'node:fs';
import {exportBackup} from '../../src/data/backup/exporting';
import {restoreBackup} from '../../src/data/backup/restoring';
import {stageBackup} from '../../src/data/backup/staging';
import {applyPendingSettings} from '../../src/data/settings/pending';
import {createScratchDirectory} from './device';
import {ENGLISH} from './records';

/** Exports a backup, moves it off the device and returns its path. */
export const exportToFile = async device => {
  const file = await exportBackup(device.repository, device.getSettings(), ENGLISH);
  const path = `${createScratchDirectory()}/backup.zip`;
  renameSync(file.path, path);
  return path;
};

export const importBackup = async ({repository, saveSettings}, path) => {
  await restoreBackup(repository, await stageBackup(repository, path));
  await applyPendingSettings(repository, saveSettings);
};
