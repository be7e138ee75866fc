import {existsSync, rmSync} from 'node:fs';
import sqlite, {type Database} from 'node-sqlite3-wasm';
import {ServiceError} from '../../src/services/errors.ts';
import type {SqlRow, SqlService} from '../../src/services/index.ts';
import type {Disk} from './disk.ts';
import {wrapErrors} from './errors.ts';

/** The limit of the SQLite versions that Android ships. */
const MAX_PARAMETER_COUNT = 999;
const READ_ONLY_MESSAGE = 'attempt to write a readonly database';
const CONNECTION_PRAGMAS = [
  // This build never replays a rollback journal, so a killed process would leave half a
  // transaction. It does recover a write-ahead log, which it supports only with an exclusive lock.
  'PRAGMA locking_mode = EXCLUSIVE',
  'PRAGMA synchronous = OFF',
  'PRAGMA journal_mode = WAL',
  // This build enables foreign keys by default, and a phone's SQLite does not.
  'PRAGMA foreign_keys = OFF',
];

export interface ClosableSqlService extends SqlService {
  close(): void;
}

export const createSql = (disk: Disk): ClosableSqlService => {
  let database: Database | null = null;

  const close = (): void => {
    database?.close();
    database = null;
  };

  return {
    close,
    open: wrapErrors(() => {
      close();
      if (!existsSync(disk.databasePath)) {
        disk.assertWritable();
      }
      // A killed process leaves the lock directory behind.
      rmSync(`${disk.databasePath}.lock`, {recursive: true, force: true});
      database = new sqlite.Database(disk.databasePath);
      database.exec(CONNECTION_PRAGMAS.join('; '));
    }),
    execute: wrapErrors((sql, params = []) => {
      if (!database) {
        throw new ServiceError('unavailable', 'The database is not open');
      }
      if (params.length > MAX_PARAMETER_COUNT) {
        throw new Error(`${params.length} SQL parameters exceed ${MAX_PARAMETER_COUNT}`);
      }
      // With `query_only`, SQLite itself decides which statements are writes.
      database.exec(`PRAGMA query_only = ${disk.isFull()}`);
      try {
        return database.all(sql, [...params]) as SqlRow[];
      } catch (error) {
        if ((error as Error).message === READ_ONLY_MESSAGE) {
          disk.assertWritable();
        }
        throw error;
      }
    }),
  };
};
