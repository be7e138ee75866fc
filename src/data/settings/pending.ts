import {portableSettingsSchema, type PortableSettings} from '../../types/settings';
import type {Sql} from '../database';
import type {Repository} from '../repository';

/** Settings live outside SQLite, so a restore leaves them here within its own transaction. */
export const leavePendingSettings = async (sql: Sql, settings: PortableSettings): Promise<void> => {
  await sql.execute('DELETE FROM pendingSettings');
  await sql.execute('INSERT INTO pendingSettings (json) VALUES (?)', [JSON.stringify(settings)]);
};

/** Run after a restore and at each launch. The row stays until `save` has succeeded. */
export const applyPendingSettings = async (
  repository: Repository,
  save: (settings: PortableSettings) => Promise<void>,
): Promise<void> => {
  const [row] = await repository.db.execute('SELECT json FROM pendingSettings');
  if (row) {
    await save(portableSettingsSchema.parse(JSON.parse(String(row.json))));
    await repository.db.execute('DELETE FROM pendingSettings');
  }
};
