import type {DataServices} from '../services';
import {FILE_DIRECTORIES} from '../types/fields';
import {createQueue, type Queue} from '../utils/queue';
import {toTimestamp, type Timestamp} from '../utils/timestamp';
import {openDatabase, type Database} from './database';
import {migrate, SCHEMA_STEPS} from './schema/migrate';
import {createWritePath, listPaths, type WritePath} from './writePath';

/** The records and their files, opened. Every function of the data layer starts from it. */
export interface Repository extends WritePath {
  services: DataServices;
  db: Database;
  /** Whatever decodes a picture waits here, so that only one is in memory. */
  imageQueue: Queue;
  /** The shutter waits for the tasks in this queue, so background work yields to them. */
  captureQueue: Queue;
  now(): Timestamp;
  /** The absolute path of a stored file. */
  resolvePath(path: string): string;
}

export const openRepository = async (services: DataServices): Promise<Repository> => {
  const {files, system} = services;
  const resolvePath = (path: string): string => `${files.dataDir}/${path}`;

  await files.prepare();
  const db = await openDatabase(services.sql);
  await migrate(db, SCHEMA_STEPS, async sql => {
    // Files that are older than the database have lost their records.
    for (const folder of FILE_DIRECTORIES) {
      const names = await files.list(resolvePath(folder));
      await listPaths(
        sql,
        'rescuedFiles',
        names.map(name => `${folder}/${name}`),
      );
    }
  });
  await Promise.all(FILE_DIRECTORIES.map(folder => files.makeDir(resolvePath(folder))));
  const writePath = createWritePath(db, files);
  await writePath.purge();

  return {
    ...writePath,
    services,
    db,
    imageQueue: createQueue(),
    captureQueue: createQueue(),
    resolvePath,
    now: () => {
      const time = system.now();
      return toTimestamp(time, system.utcOffset(time));
    },
  };
};
