import type {Database, Sql} from '../database';
import {DomainError} from '../domainError';
import {version1} from './version1';

/** Step n brings the database to version n. A released step is never edited: add the next. */
export const SCHEMA_STEPS: readonly (readonly string[])[] = [version1];

/**
 * Each step commits together with its version, so a kill leaves a whole version.
 * `onCreated` runs inside the first step's transaction.
 */
export const migrate = async (
  db: Database,
  steps: typeof SCHEMA_STEPS,
  onCreated: (sql: Sql) => Promise<void>,
): Promise<void> => {
  const version = Number((await db.execute('PRAGMA user_version'))[0]?.user_version);
  if (version > steps.length) {
    throw new DomainError('newerDatabase');
  }
  for (const [index, statements] of steps.entries()) {
    if (index < version) {
      continue;
    }
    await db.transaction(async sql => {
      for (const statement of statements) {
        await sql.execute(statement);
      }
      if (index === 0) {
        await onCreated(sql);
      }
      await sql.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
};
