import {mkdir} from 'node:fs/promises';
import type {Browser} from 'playwright-core';
import type {DataServices, KeyValueService} from '../../src/services/index.ts';
import {createDefaultState, type DeviceState} from '../deviceState.ts';
import {createArchive} from './archive.ts';
import {createDisk, type Disk} from './disk.ts';
import {createFiles, removePath} from './files.ts';
import {createGraphics} from './graphics.ts';
import {createHashService} from './hash.ts';
import {createImages} from './images.ts';
import {createKeyValue} from './keyValue.ts';
import {createPdf} from './pdf.ts';
import {createSql} from './sql.ts';
import {createSystem} from './system.ts';

export interface NodeServices extends DataServices {
  keyValue: KeyValueService;
  /** Assign to its fields; the next service call sees the change. */
  readonly state: DeviceState;
  readonly disk: Disk;
  /** Removes the database, the files and the settings, as uninstalling the app does. */
  eraseData(): Promise<void>;
  /** Closes the database, and Chromium if these services launched it. The files stay. */
  close(): Promise<void>;
}

export interface NodeServicesOptions {
  /** Overrides fields of the default state. */
  state?: Partial<DeviceState>;
  /** A running Chromium to print with. The caller closes it. */
  browser?: Browser;
}

/** The data layer's services on a computer. Close them before reopening `deviceDirectory`. */
export const createNodeServices = async (
  deviceDirectory: string,
  options: NodeServicesOptions = {},
): Promise<NodeServices> => {
  const state = {...createDefaultState(), ...options.state};
  const disk = createDisk(deviceDirectory, state);
  const sql = createSql(disk);
  const pdf = createPdf(disk, options.browser);
  await mkdir(disk.tempDirectory, {recursive: true});

  return {
    state,
    disk,
    sql,
    pdf,
    keyValue: createKeyValue(disk),
    files: createFiles(disk),
    hash: createHashService(),
    archive: createArchive(disk),
    images: createImages(disk),
    graphics: await createGraphics(),
    system: createSystem(state),
    eraseData: async () => {
      sql.close();
      const {databasePath, dataDirectory, keyValueDirectory} = disk;
      const paths = [databasePath, `${databasePath}-wal`, dataDirectory, keyValueDirectory];
      await Promise.all(paths.map(removePath));
    },
    close: async () => {
      sql.close();
      await pdf.close();
    },
  };
};
