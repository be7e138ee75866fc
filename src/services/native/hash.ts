import type {FileService, HashService} from '../storage';
import {guard} from './failures';
import {existingSize} from './files';

type CreateHash = (algorithm: 'sha256') => {
  update(data: string, encoding: 'base64' | 'utf8'): unknown;
  digest(encoding: 'hex'): string;
};

// Each chunk is hashed on the JS thread, and the screen gets its turn between two.
export const CHUNK_BYTES = 1024 * 1024;

export const createHasher = (
  createHash: CreateHash,
  files: Pick<FileService, 'size' | 'readBase64'>,
): HashService => ({
  ofFile: path =>
    guard(async () => {
      const size = await existingSize(files, path);
      const hash = createHash('sha256');
      for (let position = 0; position < size; position += CHUNK_BYTES) {
        const length = Math.min(CHUNK_BYTES, size - position);
        hash.update(await files.readBase64(path, {position, length}), 'base64');
      }
      return hash.digest('hex');
    }),
  ofText: text =>
    guard(async () => {
      const hash = createHash('sha256');
      hash.update(text, 'utf8');
      return hash.digest('hex');
    }),
});
