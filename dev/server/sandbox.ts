import {resolve, sep} from 'node:path';
import {ServiceError} from '../../src/services/errors.ts';
import type {Disk} from '../node/disk.ts';

/** Returns `path` normalised. Throws `denied` unless it is in the data or temporary directory. */
export const confinePath = (disk: Disk, path: string): string => {
  const absolutePath = resolve(path);
  const isInside = [disk.dataDirectory, disk.tempDirectory].some(directory =>
    (absolutePath + sep).startsWith(resolve(directory) + sep),
  );
  if (!isInside) {
    throw new ServiceError('denied', `${path} is outside the app's directories`);
  }
  return absolutePath;
};
