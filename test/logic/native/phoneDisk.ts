import fs from 'node:fs';
import os from 'node:os';
import {createDisk, SYSTEM_RESERVE} from '../../../src/services/native/files';

const roots: string[] = [];
afterAll(() => roots.forEach(root => fs.rmSync(root, {recursive: true})));

/** The file adapter over a real folder that, like Android, overwrites without a word. */
export const phoneDisk = () => {
  const root = fs.mkdtempSync(`${os.tmpdir()}/chalkline-native-`);
  roots.push(root);
  const [cache, documents, tmp] = ['cache', 'documents', 'tmp'].map(name => `${root}/${name}`);
  [cache, documents, tmp].forEach(folder => fs.mkdirSync(folder));
  let freeSpace = SYSTEM_RESERVE + 5000;

  const library = {
    CachesDirectoryPath: cache,
    DocumentDirectoryPath: documents,
    TemporaryDirectoryPath: `${tmp}/`,
    appendFile: fs.promises.appendFile,
    copyFile: fs.promises.copyFile,
    exists: async path => fs.existsSync(path),
    getFSInfo: async () => ({freeSpace}),
    mkdir: jest.fn(path => fs.promises.mkdir(path, {recursive: true})),
    read: jest.fn(async (path, length, position, encoding) =>
      fs.readFileSync(path).toString(encoding, position, length ? position + length : undefined),
    ),
    moveFile: fs.promises.rename,
    readFile: fs.promises.readFile,
    readdir: fs.promises.readdir,
    stat: jest.fn(fs.promises.stat),
    unlink: jest.fn(path => fs.promises.rm(path, {recursive: true})),
    writeFile: jest.fn(fs.promises.writeFile),
  };
  const fill = () => {
    freeSpace = 128 * 1024 * 1024;
  };
  return {disk: createDisk(library), library, cache, tmp, fill};
};
