import {ServiceError} from '../errors';

/** Runs a library call and turns whatever it throws into a `ServiceError`. */
export type Guard = <T>(task: () => Promise<T>) => Promise<T>;

// Android names errno 28, SQLite its own code, and iOS Cocoa error 640 or POSIX error 28.
const DISK_FULL =
  /ENOSPC|No space left|SQLITE_FULL|disk is full|NSCocoaErrorDomain(:| Code=)640\b|NSPOSIXErrorDomain(:| Code=)28\b/;

/** Libraries reject with errors, plain objects or strings, and some name the cause only in `code`. */
export const failureOf = (error: unknown): {code?: unknown; message?: unknown} =>
  typeof error === 'object' && error !== null ? error : {message: error};

const toServiceError = (error: unknown): ServiceError => {
  if (error instanceof ServiceError) {
    return error;
  }
  const {code, message} = failureOf(error);
  const text = [code, message].filter(Boolean).join(': ');
  return new ServiceError(DISK_FULL.test(text) ? 'diskFull' : 'failed', text);
};

export const guard: Guard = async task => {
  try {
    return await task();
  } catch (error) {
    throw toServiceError(error);
  }
};

/**
 * For calls that write. Many hide a full disk behind another text ("no such file",
 * "unable to zip", "Could not open database"), so the disk itself is asked.
 */
export const createWriteGuard =
  (freeBytes: () => Promise<number>): Guard =>
  task =>
    guard(task).catch(async (error: ServiceError) => {
      const isFull = error.code === 'failed' && (await freeBytes().catch(() => null)) === 0;
      throw isFull ? new ServiceError('diskFull', error.message) : error;
    });
