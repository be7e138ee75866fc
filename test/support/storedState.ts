import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join, relative} from 'node:path';

export const hashBytes = bytes => createHash('sha256').update(bytes).digest('hex');

/** The sorted relative paths of all files under `directory`. */
export const listFiles = directory =>
  Array.from(readdirSync(directory, {recursive: true, withFileTypes: true}))
    .filter(entry => entry.isFile())
    .map(entry => relative(directory, join(entry.parentPath, entry.name)))
    .sort();

export const listDataFiles = device => listFiles(device.disk.dataDirectory);
export const listTempFiles = device => listFiles(device.disk.tempDirectory);
export const readDataFile = (device, path) => readFileSync(device.repository.resolvePath(path));

const isPathColumn = column => /path$/i.test(column);

/**
 * Every row of every table, the settings, and the files that disagree with the rows. A path is
 * replaced by the SHA-256 of its file, so states compare equal when only file names differ.
 */
export const readStoredState = async device => {
  const {db} = device.repository;
  const existingFiles = new Set(listDataFiles(device));
  const referencedFiles = new Set();
  const resolveColumn = ([column, value]) => {
    if (!isPathColumn(column) || value === null) {
      return [column, value];
    }
    referencedFiles.add(value);
    return [column, existingFiles.has(value) ? hashBytes(readDataFile(device, value)) : 'missing'];
  };

  const tables = {};
  for (const {name} of await db.execute("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    const order = name === 'defectPhotos' ? 'defectId, photoId' : 'rowid';
    const rows = await db.execute(`SELECT * FROM ${name} ORDER BY ${order}`);
    tables[name] = rows.map(row => Object.fromEntries(Object.entries(row).map(resolveColumn)));
  }
  return {
    tables,
    settings: device.getSettings(),
    missingFiles: [...referencedFiles].filter(path => !existingFiles.has(path)),
    orphanFiles: [...existingFiles].filter(path => !referencedFiles.has(path)),
  };
};
