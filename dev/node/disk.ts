import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {resolve, sep} from 'node:path';
import {ServiceError} from '../../src/services/errors.ts';
import type {DeviceState} from '../deviceState.ts';

/** The layout of a device directory, and the checks that precede every write to it. */
export interface Disk {
  rootDirectory: string;
  dataDirectory: string;
  tempDirectory: string;
  keyValueDirectory: string;
  databasePath: string;
  isFull(): boolean;
  assertWritable(): void;
  /** Like `assertWritable`, and also throws if `path` exists. */
  assertCreatable(path: string): void;
  generateTempPath(extension: string): string;
}

export const createDisk = (deviceDirectory: string, state: DeviceState): Disk => {
  const rootDirectory = resolve(deviceDirectory).replaceAll(sep, '/');
  const tempDirectory = `${rootDirectory}/temp`;

  const assertWritable = (): void => {
    if (state.diskFull) {
      throw new ServiceError('diskFull', 'No space left on device');
    }
  };

  return {
    rootDirectory,
    dataDirectory: `${rootDirectory}/data`,
    tempDirectory,
    keyValueDirectory: `${rootDirectory}/key-value`,
    databasePath: `${rootDirectory}/chalkline.db`,
    isFull: () => state.diskFull,
    assertWritable,
    assertCreatable: path => {
      assertWritable();
      if (existsSync(path)) {
        throw new ServiceError('failed', `${path} exists already`);
      }
    },
    generateTempPath: extension => `${tempDirectory}/${randomUUID()}.${extension}`,
  };
};
