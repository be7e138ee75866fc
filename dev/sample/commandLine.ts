import {mkdtemp, readFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {z} from 'zod';
import {describeError} from '../../src/data/describeError.ts';
import {DomainError} from '../../src/data/domainError.ts';
import {getLocale} from '../../src/i18n/locale.ts';
import {removePath} from '../node/files.ts';
import {createNodeServices} from '../node/index.ts';
import {launchHeadlessApp, type HeadlessApp} from './loadContext.ts';

/** npm runs scripts in the project root, and keeps the caller's directory in `INIT_CWD`. */
export const resolveArgumentPath = (path: string): string =>
  resolve(process.env.INIT_CWD ?? '.', path);

export const formatError = (error: unknown): string => {
  if (error instanceof z.ZodError) {
    return error.issues
      .map(({path, message}) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
      .join('\n');
  }
  return error instanceof DomainError
    ? describeError(error, getLocale('en').t)
    : (error as Error).message;
};

export const readJsonFile = async <T>(path: string, schema: z.ZodType<T>): Promise<T> => {
  try {
    const bytes = await readFile(path);
    // Windows PowerShell writes UTF-16. TextDecoder drops the byte order mark of either encoding.
    const encoding = bytes[0] === 0xff && bytes[1] === 0xfe ? 'utf-16le' : 'utf-8';
    return schema.parse(JSON.parse(new TextDecoder(encoding, {fatal: true}).decode(bytes)));
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${formatError(error)}`);
  }
};

/** Runs `task` in a new device directory, which is removed afterwards. */
export const withScratchApp = async <T>(task: (app: HeadlessApp) => Promise<T>): Promise<T> => {
  const deviceDirectory = await mkdtemp(join(tmpdir(), 'chalkline-device-'));
  const services = await createNodeServices(deviceDirectory);
  try {
    return await task(await launchHeadlessApp(services));
  } finally {
    await services.close();
    await removePath(deviceDirectory);
  }
};

/** A failure prints its message without a stack trace and sets exit code 1. */
export const runCommand = async (command: () => Promise<void>): Promise<void> => {
  try {
    await command();
  } catch (error) {
    console.error(formatError(error));
    process.exitCode = 1;
  }
};
