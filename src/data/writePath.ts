import {v4 as uuid} from 'uuid';
import type {FileService} from '../services';
import type {FileDirectory} from '../types/fields';
import {splitIntoChunks} from '../utils/collections';
import {createQueue, type Queue} from '../utils/queue';
import {placeholders, type Database, type Sql} from './database';

/** A finished temporary file, and the place in the data folder that it is to take. */
export interface NewFile {
  from: string;
  path: string;
}

/** The jobs that a change touches. Every change also counts as one to the lists. */
export type ChangeScope = readonly string[] | 'everything';

export interface WritePath {
  /**
   * The one way in which records and files change. A kill at any point leaves
   * the old state or the new one.
   */
  commit<T>(
    scope: ChangeScope,
    change: (sql: Sql) => Promise<T>,
    newFiles?: readonly NewFile[],
  ): Promise<T>;
  /** Runs a task during which no commit happens. The task itself must not commit. */
  runExclusive: Queue;
  /** Removes the files that are listed for it. Boot calls this to finish what a kill interrupted. */
  purge(): Promise<void>;
  onChange(listener: (scope: ChangeScope) => void): void;
}

const BATCH = 400;

export const generateFilePath = (folder: FileDirectory, extension: string): string =>
  `${folder}/${uuid()}.${extension}`;

export const extensionOf = (path: string): string => path.slice(path.lastIndexOf('.') + 1);

/** Adds paths to a table that is a list of files. */
export const listPaths = async (
  sql: Sql,
  table: string,
  paths: readonly string[],
): Promise<void> => {
  for (const batch of splitIntoChunks(paths, BATCH)) {
    await sql.execute(`INSERT INTO ${table} (path) VALUES ${placeholders(batch, '(?)')}`, batch);
  }
};

const unlistDiscards = async (sql: Sql, paths: readonly string[]): Promise<void> => {
  for (const batch of splitIntoChunks(paths, BATCH)) {
    await sql.execute(`DELETE FROM discards WHERE path IN (${placeholders(batch)})`, batch);
  }
};

export const createWritePath = (db: Database, files: FileService): WritePath => {
  const enqueue = createQueue();
  const listeners: ((scope: ChangeScope) => void)[] = [];

  // Only listed files are ever removed. A sweep for files without a row would
  // erase every photo after Android has thrown away a corrupt database.
  const removeListed = async (): Promise<void> => {
    const paths = (await db.execute('SELECT path FROM discards')).map(row => String(row.path));
    for (const path of paths) {
      await files.remove(`${files.dataDir}/${path}`);
    }
    await unlistDiscards(db, paths);
  };
  // What cannot be removed now stays listed for the next time.
  const purge = (): Promise<void> => removeListed().catch(() => undefined);

  return {
    commit: (scope, change, newFiles = []) =>
      enqueue(async () => {
        const paths = newFiles.map(file => file.path);
        try {
          await listPaths(db, 'discards', paths);
          for (const {from, path} of newFiles) {
            await files.move(from, `${files.dataDir}/${path}`);
          }
          return await db.transaction(async sql => {
            await unlistDiscards(sql, paths);
            return change(sql);
          });
        } finally {
          await purge();
        }
      }).then(result => {
        listeners.forEach(listener => listener(scope));
        return result;
      }),
    runExclusive: enqueue,
    purge: () => enqueue(purge),
    onChange: listener => {
      listeners.push(listener);
    },
  };
};
