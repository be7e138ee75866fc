import type {SqlRow, SqlService, SqlValue} from '../services';
import {createQueue} from '../utils/queue';

export interface Sql {
  execute(sql: string, params?: readonly SqlValue[]): Promise<SqlRow[]>;
}

export interface Database extends Sql {
  /** All or nothing, with no other statement in between. Inside, use only the `Sql` handed in. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Several reads that see one state. */
  snapshot<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
}

export const openDatabase = async (service: SqlService): Promise<Database> => {
  await service.open();
  // Off on every new connection, and without effect inside a transaction.
  await service.execute('PRAGMA foreign_keys = ON');
  // Overwrites deleted rows, which would otherwise stay readable in the file's free pages.
  await service.execute('PRAGMA secure_delete = ON');
  const enqueue = createQueue();

  return {
    execute: (sql, params) => enqueue(() => service.execute(sql, params)),
    snapshot: work => enqueue(() => work(service)),
    transaction: work =>
      enqueue(async () => {
        await service.execute('BEGIN');
        try {
          const result = await work(service);
          await service.execute('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and says so with another error.
          await service.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
};

/** `?, ?, ?`. Android's SQLite takes 999 parameters at most. */
export const placeholders = (values: readonly unknown[], each: string = '?'): string =>
  values.map(() => each).join(', ');

export const countRows = async (
  sql: Sql,
  from: string,
  params?: readonly SqlValue[],
): Promise<number> =>
  Number((await sql.execute(`SELECT COUNT(*) AS n FROM ${from}`, params))[0]?.n);
