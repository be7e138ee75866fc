import {existsSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {pathToFileURL} from 'node:url';
import type {FileService} from '../../src/services/index.ts';
import type {Disk} from './disk.ts';
import {wrapErrors} from './errors.ts';

/** Rejects if the range extends past the end of the file. */
export const readRange = async (
  path: string,
  {position, length}: {position: number; length: number},
): Promise<Buffer> => {
  const file = await fs.open(path);
  try {
    const {buffer, bytesRead} = await file.read(Buffer.alloc(length), 0, length, position);
    if (bytesRead < length) {
      throw new Error(`${length} bytes at position ${position} exceed the size of ${path}`);
    }
    return buffer;
  } finally {
    await file.close();
  }
};

export const removePath = (path: string): Promise<void> =>
  fs.rm(path, {recursive: true, force: true, maxRetries: 3});

export const createFiles = (disk: Disk): FileService => {
  const makeDir = async (path: string): Promise<void> => {
    if (!existsSync(path)) {
      disk.assertWritable();
    }
    await fs.mkdir(path, {recursive: true});
  };
  const listNames = async (path: string): Promise<string[]> =>
    existsSync(path) ? fs.readdir(path) : [];

  return {
    dataDir: disk.dataDirectory,
    tempDir: disk.tempDirectory,
    uri: path => pathToFileURL(path).href,
    prepare: wrapErrors(async () => {
      for (const name of await listNames(disk.tempDirectory)) {
        await removePath(`${disk.tempDirectory}/${name}`);
      }
      await makeDir(disk.dataDirectory);
      await makeDir(disk.tempDirectory);
    }),
    makeDir: wrapErrors(makeDir),
    size: wrapErrors(async path => (existsSync(path) ? (await fs.stat(path)).size : null)),
    list: wrapErrors(listNames),
    readBase64: wrapErrors(async (path, range) => {
      const bytes = range ? await readRange(path, range) : await fs.readFile(path);
      return bytes.toString('base64');
    }),
    readText: wrapErrors(path => fs.readFile(path, 'utf8')),
    writeBase64: wrapErrors((path, base64) => {
      disk.assertCreatable(path);
      return fs.writeFile(path, base64, 'base64');
    }),
    appendText: wrapErrors((path, text) => {
      disk.assertWritable();
      return fs.appendFile(path, text);
    }),
    move: wrapErrors((from, to) => {
      disk.assertCreatable(to);
      return fs.rename(from, to);
    }),
    copy: wrapErrors((from, to) => {
      disk.assertCreatable(to);
      return fs.copyFile(from, to);
    }),
    remove: wrapErrors(removePath),
    freeBytes: wrapErrors(async () => {
      const {bavail, bsize} = await fs.statfs(disk.rootDirectory);
      return disk.isFull() ? 0 : bavail * bsize;
    }),
  };
};
