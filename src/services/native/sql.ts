import type {DatabaseParams} from 'react-native-sqlite-storage';
import {withTimeout} from '../../utils/timeout';
import {ServiceError} from '../errors';
import type {SqlRow, SqlService, SqlValue} from '../storage';
import type {Guard} from './failures';

type OnFailure = (error: unknown) => void;

/** Declared here because the library's typings give these callbacks a transaction that they never get. */
interface Connection {
  executeSql(
    sql: string,
    params: SqlValue[],
    onResult: (result: {rows: {raw(): SqlRow[]}}) => void,
    onFailure: OnFailure,
  ): void;
  close(onClosed: () => void, onFailure: OnFailure): void;
}

export type OpenDatabase = (
  params: DatabaseParams,
  onOpen: (connection: Connection) => void,
  onFailure: OnFailure,
) => unknown;

// A failed open never calls back on iOS.
const OPEN_TIMEOUT_MS = 15_000;

/** Uses the callback forms: in the library's promise mode a failed open resolves. */
export const createSql = (openDatabase: OpenDatabase, writing: Guard): SqlService => {
  let connection: Connection | null = null;

  const close = (): Promise<void> =>
    new Promise((resolve, reject) => {
      const closing = connection;
      connection = null;
      return closing ? closing.close(resolve, reject) : resolve();
    });

  // On iOS the default location is kept out of iCloud backups.
  const connect = (): Promise<Connection> =>
    new Promise((resolve, reject) =>
      openDatabase({name: 'chalkline.db', location: 'default'}, resolve, reject),
    );

  return {
    open: () =>
      writing(async () => {
        connection = await withTimeout(close().then(connect), OPEN_TIMEOUT_MS);
      }),
    execute: (sql, params = []) =>
      writing(
        () =>
          new Promise((resolve, reject) => {
            if (!connection) {
              throw new ServiceError('unavailable', 'The database is not open');
            }
            connection.executeSql(sql, [...params], result => resolve(result.rows.raw()), reject);
          }),
      ),
  };
};
