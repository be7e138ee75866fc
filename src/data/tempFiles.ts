import {v4 as uuid} from 'uuid';
import type {Repository} from './repository';

/** Temporary files go at the next launch anyway, so failing to remove one is no failure. */
export const removeTempPath = (repository: Repository, path: string): Promise<void> =>
  repository.services.files.remove(path).catch(() => undefined);

/** Awaits `operation`, and removes the temporary `path` if it rejects. */
export const removeOnFailure = <T>(
  repository: Repository,
  path: string,
  operation: Promise<T>,
): Promise<T> =>
  operation.catch(async (error: unknown) => {
    await removeTempPath(repository, path);
    throw error;
  });

export const createTempDir = async (
  repository: Repository,
  parent: string = 'work',
): Promise<string> => {
  const {files} = repository.services;
  const dir = `${files.tempDir}/${parent}/${uuid()}`;
  await files.makeDir(dir);
  return dir;
};

export const withTempDir = async <T>(
  repository: Repository,
  work: (dir: string) => Promise<T>,
): Promise<T> => {
  const dir = await createTempDir(repository);
  try {
    return await work(dir);
  } finally {
    await removeTempPath(repository, dir);
  }
};
