import {existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import type {KeyValueService} from '../../src/services/index.ts';
import type {Disk} from './disk.ts';
import {wrapErrors} from './errors.ts';

/** One file per key. Synchronous calls keep concurrent writes in call order. */
export const createKeyValue = (disk: Disk): KeyValueService => {
  const getPath = (key: string): string =>
    `${disk.keyValueDirectory}/${encodeURIComponent(key)}.txt`;

  return {
    getItem: wrapErrors(key =>
      existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null,
    ),
    setItem: wrapErrors((key, value) => {
      disk.assertWritable();
      mkdirSync(disk.keyValueDirectory, {recursive: true});
      // The rename is atomic, so a killed process leaves the old value or the new one.
      const partialPath = `${getPath(key)}.partial`;
      writeFileSync(partialPath, value);
      renameSync(partialPath, getPath(key));
    }),
    removeItem: wrapErrors(key => rmSync(getPath(key), {force: true})),
  };
};
