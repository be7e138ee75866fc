import {createWriteStream} from 'node:fs';
import {mkdir, readdir, stat} from 'node:fs/promises';
import {basename, dirname, join, relative} from 'node:path';
import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {crc32} from 'node:zlib';
import yauzl, {type Entry, type ZipFile} from 'yauzl';
import yazl from 'yazl';
import type {ArchiveEntry, ArchiveService} from '../../src/services/index.ts';
import type {Disk} from './disk.ts';
import {wrapErrors} from './errors.ts';

interface SourceEntry {
  path: string;
  entryName: string;
  isDirectory: boolean;
}

const listSourceEntries = async (source: string): Promise<SourceEntry[]> => {
  if (!(await stat(source)).isDirectory()) {
    return [{path: source, entryName: basename(source), isDirectory: false}];
  }
  const children = await readdir(source, {recursive: true, withFileTypes: true});
  return children.map(child => {
    const path = join(child.parentPath, child.name);
    return {path, entryName: relative(source, path), isDirectory: child.isDirectory()};
  });
};

const writeZip = async (sources: readonly string[], target: string): Promise<void> => {
  const entries = (await Promise.all(sources.map(listSourceEntries))).flat();
  const zip = new yazl.ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', error => output.destroy(error));
  for (const {path, entryName, isDirectory} of entries) {
    if (isDirectory) {
      zip.addEmptyDirectory(entryName);
    } else {
      zip.addFile(path, entryName, {compress: false});
    }
  }
  zip.end();
  await pipeline(output, createWriteStream(target));
};

const listEntries = async (zipPath: string): Promise<ArchiveEntry[]> => {
  // With `decodeStrings`, yauzl would reject the unsafe names that the caller has to see.
  const zip = await yauzl.openPromise(zipPath, {decodeStrings: false});
  const entries: ArchiveEntry[] = [];
  for await (const entry of zip.eachEntry()) {
    const path = entry.fileNameRaw.toString('utf8');
    entries.push({
      path,
      size: entry.uncompressedSize,
      isDirectory: path.endsWith('/'),
      isEncrypted: entry.isEncrypted(),
    });
  }
  return entries;
};

const extractFile = async (zip: ZipFile, entry: Entry, target: string): Promise<void> => {
  await mkdir(dirname(target), {recursive: true});
  const input = await zip.openReadStreamPromise(entry);
  // yauzl validates names and sizes, but not the CRC.
  let actualCrc = 0;
  input.on('data', (chunk: Buffer) => {
    actualCrc = crc32(chunk, actualCrc);
  });
  await pipeline(input, createWriteStream(target, {flags: 'wx'}));
  if (actualCrc !== entry.crc32) {
    throw new Error(`${entry.fileName} has CRC ${actualCrc}, expected ${entry.crc32}`);
  }
};

const extractZip = async (zipPath: string, targetDirectory: string): Promise<void> => {
  if ((await readdir(targetDirectory)).length > 0) {
    throw new Error(`The target directory ${targetDirectory} is not empty`);
  }
  const zip = await yauzl.openPromise(zipPath);
  for await (const entry of zip.eachEntry()) {
    const target = join(targetDirectory, entry.fileName);
    if (entry.fileName.endsWith('/')) {
      await mkdir(target, {recursive: true});
    } else {
      await extractFile(zip, entry, target);
    }
  }
};

export const createArchive = (disk: Disk): ArchiveService => ({
  zip: wrapErrors((sources, target) => {
    disk.assertCreatable(target);
    return writeZip(sources, target);
  }),
  list: wrapErrors(listEntries),
  unzip: wrapErrors((zipPath, targetDirectory) => {
    disk.assertWritable();
    return extractZip(zipPath, targetDirectory);
  }),
});
