import {v4 as uuid} from 'uuid';
import type {FileService} from '../services';
import type {FileDirectory} from '../types/fields';
import {splitIntoChunks} from '../utils/collections';
import {createQueue, type Queue} from '../utils/queue';
import {createChangeNotifier, type ChangeScope, type ChangeSource} from './changeNotifier';
import {placeholders, type Database, type Sql} from './database';

/** A finished temporary file, and the place in the data folder that it is to take. */
export interface NewFile {
  from: string;
  path: string;
}

export interface WritePath extends ChangeSource {
  /**
   * Changes records and files atomically: a kill at any point leaves the old or the new state.
   * A function as `scope` receives the result of `change`. The sources of `newFiles` are moved
   * on success and removed on failure.
   */
  commit<T>(
    scope: ChangeScope | ((result: T) => ChangeScope),
    change: (sql: Sql) => Promise<T>,
    newFiles?: readonly NewFile[],
  ): Promise<T>;
  /** Runs a task during which no commit happens. The task itself must not commit. */
  runExclusive: Queue;
  /** Removes the files that are listed for it. Boot calls this to finish what a kill interrupted. */
  purge(): Promise<void>;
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
  const {notifyChange, onChange, deferChanges} = createChangeNotifier();

  const tryRemoveFile = (path: string): Promise<boolean> =>
    files.remove(path).then(
      () => true,
      () => false,
    );

  // Removes only the paths in `discards`. Removing all unreferenced files would erase every
  // photo after Android has deleted a corrupt database.
  const removeDiscardedFiles = async (): Promise<void> => {
    const removedPaths: string[] = [];
    for (const {path} of await db.execute('SELECT path FROM discards')) {
      if (await tryRemoveFile(`${files.dataDir}/${path}`)) {
        removedPaths.push(String(path));
      }
    }
    await unlistDiscards(db, removedPaths);
  };
  // After a failure the paths stay in `discards`, and the next purge retries them.
  const purgeFiles = (): Promise<void> => removeDiscardedFiles().catch(() => undefined);

  const applyChange = async <T>(
    change: (sql: Sql) => Promise<T>,
    newFiles: readonly NewFile[],
  ): Promise<T> => {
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
    } catch (error) {
      for (const {from} of newFiles) {
        await tryRemoveFile(from);
      }
      throw error;
    } finally {
      await purgeFiles();
    }
  };

  return {
    commit: async (scope, change, newFiles = []) => {
      const result = await enqueue(() => applyChange(change, newFiles));
      notifyChange(typeof scope === 'function' ? scope(result) : scope);
      return result;
    },
    runExclusive: enqueue,
    purge: () => enqueue(purgeFiles),
    onChange,
    deferChanges,
  };
};
