import {resolve} from 'node:path';
import {z} from 'zod';
import {describeError, isDiskFull} from '../../src/data/describeError.ts';
import {DomainError} from '../../src/data/domainError.ts';
import {openRepository, type Repository} from '../../src/data/repository.ts';
import {withTempDir} from '../../src/data/tempFiles.ts';
import {getLocale, type Locale} from '../../src/i18n/locale.ts';
import {openStore, type OpenStore} from '../../src/redux/store.ts';
import {localToTimestamp, type Timestamp} from '../../src/utils/timestamp.ts';
import type {NodeServices} from '../node/index.ts';

/** The app's data layer and store, launched without screens. */
export interface HeadlessApp extends OpenStore {
  repository: Repository;
}

export interface Refusal {
  /** The file's path or the record's name. */
  item: string;
  /** In the app language. */
  message: string;
}

export interface LoadContext extends HeadlessApp {
  /** Relative file paths start here. */
  baseDirectory: string;
  refused: Refusal[];
}

/** Like any launch, it reopens the database and empties the temporary directory. */
export const launchHeadlessApp = async (services: NodeServices): Promise<HeadlessApp> => {
  const repository = await openRepository(services);
  return {repository, ...(await openStore(repository, services.keyValue, services.state.locales))};
};

export const getAppLocale = ({store}: HeadlessApp): Locale =>
  getLocale(store.getState().settings.appLanguage);

/** Runs `save`. If a form schema or a domain rule rejects, records that and returns null. */
export const trySaveItem = async <T>(
  context: LoadContext,
  item: string,
  save: () => Promise<T>,
): Promise<T | null> => {
  try {
    return await save();
  } catch (error) {
    if (error instanceof z.ZodError) {
      const messages = new Set(error.issues.map(issue => issue.message));
      context.refused.push({item, message: [...messages].join(' ')});
    } else if (error instanceof DomainError) {
      context.refused.push({item, message: describeError(error, getAppLocale(context).t)});
    } else {
      throw error;
    }
    return null;
  }
};

/** The app moves or removes the file that it imports, so `importCopy` gets a temporary copy. */
export const withFileCopy = <T>(
  {repository, baseDirectory}: Pick<LoadContext, 'repository' | 'baseDirectory'>,
  file: string,
  importCopy: (path: string) => Promise<T>,
): Promise<T> =>
  withTempDir(repository, async directory => {
    const path = `${directory}/picked`;
    await repository.services.files.copy(resolve(baseDirectory, file), path).catch(error => {
      throw isDiskFull(error) ? error : new DomainError('emptyFile');
    });
    return importCopy(path);
  });

const ISO_TIME = /^(.{10}T\d\d:\d\d)(:\d\d)?(?:\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

export const parseTimestamp = ({repository}: HeadlessApp, text: string): Timestamp => {
  const [, minute, seconds = ':00', offset] = ISO_TIME.exec(text) ?? [];
  const localTime = z.iso.datetime({local: true}).parse(`${minute}${seconds}`);
  return offset
    ? localTime + offset.replace('Z', '+00:00')
    : localToTimestamp(localTime, repository.services.system.utcOffset);
};

/** The repository with its clock fixed at `time`, or unchanged if there is no `time`. */
export const getRepositoryAt = (app: HeadlessApp, time?: string | null): Repository =>
  time ? {...app.repository, now: () => parseTimestamp(app, time)} : app.repository;
