import type {z} from 'zod';
import type {SqlRow, SqlValue} from '../services';
import {splitIntoChunks} from '../utils/collections';
import {placeholders, type Sql} from './database';
import {DomainError} from './domainError';

/** Reads and writes one kind of record. Columns have the names of the schema's fields. */
export interface Table<T> {
  /** `clause` is everything after the table's name. */
  select(sql: Sql, clause: string, params?: readonly SqlValue[]): Promise<T[]>;
  /** In the order of creation. */
  ofJob(sql: Sql, jobId: string): Promise<T[]>;
  find(sql: Sql, id: string): Promise<T | null>;
  /** Refuses when the record has been deleted. */
  get(sql: Sql, id: string): Promise<T>;
  /** Throws `DomainError('gone')` if no row has this `id`. */
  requireRow(sql: Sql, id: string): Promise<void>;
  insert(sql: Sql, record: T): Promise<void>;
  /** Like the other `Many` methods, it uses as few statements as the parameter limit allows. */
  insertMany(sql: Sql, records: readonly T[]): Promise<void>;
  /** Skips undefined `fields`, and does nothing if no row has this `id`. */
  update(sql: Sql, id: string, fields: Partial<T>): Promise<void>;
  updateMany(sql: Sql, ids: readonly string[], fields: Partial<T>): Promise<void>;
  remove(sql: Sql, id: string): Promise<void>;
  removeMany(sql: Sql, ids: readonly string[]): Promise<void>;
}

/** The limit for one statement in the SQLite versions that Android ships. */
const MAX_PARAMETER_COUNT = 999;

const toColumn = (value: unknown): SqlValue => {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
};

/** Turns rows into records, which pass the schema on their way off the disk. */
export const rowReader = <S extends z.ZodObject>(schema: S): ((row: SqlRow) => z.output<S>) => {
  const fieldsOfType = (type: string): string[] =>
    Object.keys(schema.shape).filter(field => schema.shape[field].def.type === type);
  const booleans = fieldsOfType('boolean');
  const lists = fieldsOfType('array');

  return row => {
    const record: Record<string, unknown> = {...row};
    booleans.forEach(field => (record[field] = row[field] === 1));
    lists.forEach(field => (record[field] = JSON.parse(String(row[field]))));
    return schema.parse(record);
  };
};

export const defineTable = <S extends z.ZodObject>(name: string, schema: S): Table<z.output<S>> => {
  const readRow = rowReader(schema);
  const columns = Object.keys(schema.shape);
  const rowsPerInsert = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  // Writes pass the schema too, so that nothing is stored that could not be read back.
  const changeSchema = schema.partial();

  const table: Table<z.output<S>> = {
    select: async (sql, clause, params) =>
      (await sql.execute(`SELECT * FROM ${name} ${clause}`, params)).map(readRow),
    ofJob: (sql, jobId) => table.select(sql, 'WHERE jobId = ? ORDER BY rowid', [jobId]),
    find: async (sql, id) => (await table.select(sql, 'WHERE id = ?', [id]))[0] ?? null,
    get: async (sql, id) => {
      const record = await table.find(sql, id);
      if (!record) {
        throw new DomainError('gone');
      }
      return record;
    },
    requireRow: async (sql, id) => {
      await table.get(sql, id);
    },
    insert: (sql, record) => table.insertMany(sql, [record]),
    insertMany: async (sql, records) => {
      for (const batch of splitIntoChunks(records, rowsPerInsert)) {
        const rows = batch.map(record => schema.parse(record));
        const values = placeholders(rows, `(${placeholders(columns)})`);
        await sql.execute(
          `INSERT INTO ${name} (${columns.join(', ')}) VALUES ${values}`,
          rows.flatMap(row => columns.map(column => toColumn(row[column]))),
        );
      }
    },
    update: (sql, id, fields) => table.updateMany(sql, [id], fields),
    updateMany: async (sql, ids, fields) => {
      const changes = Object.entries(changeSchema.parse(fields)).filter(
        ([, value]) => value !== undefined,
      );
      if (changes.length === 0) {
        return;
      }
      const assignments = changes.map(([column]) => `${column} = ?`).join(', ');
      const values = changes.map(([, value]) => toColumn(value));
      for (const batch of splitIntoChunks(ids, MAX_PARAMETER_COUNT - values.length)) {
        await sql.execute(
          `UPDATE ${name} SET ${assignments} WHERE id IN (${placeholders(batch)})`,
          [...values, ...batch],
        );
      }
    },
    remove: (sql, id) => table.removeMany(sql, [id]),
    removeMany: async (sql, ids) => {
      for (const batch of splitIntoChunks(ids, MAX_PARAMETER_COUNT)) {
        await sql.execute(`DELETE FROM ${name} WHERE id IN (${placeholders(batch)})`, batch);
      }
    },
  };
  return table;
};
