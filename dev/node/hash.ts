import {createHash} from 'node:crypto';
import {open} from 'node:fs/promises';
import type {HashService} from '../../src/services/index.ts';
import {wrapErrors} from './errors.ts';

/** The chunk size of the phone's adapter. */
const CHUNK_BYTES = 1024 * 1024;

const hashFile = async (path: string): Promise<string> => {
  const hash = createHash('sha256');
  const buffer = Buffer.allocUnsafe(CHUNK_BYTES);
  const file = await open(path);
  try {
    let bytesRead: number;
    do {
      ({bytesRead} = await file.read(buffer, 0, CHUNK_BYTES));
      hash.update(buffer.subarray(0, bytesRead));
    } while (bytesRead > 0);
    return hash.digest('hex');
  } finally {
    await file.close();
  }
};

export const createHashService = (): HashService => ({
  ofFile: wrapErrors(hashFile),
  ofText: async text => createHash('sha256').update(text).digest('hex'),
});
