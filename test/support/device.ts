import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createNodeServices} from '../../dev/node';
import {finishCopies} from '../../src/data/photos/copies';
import {openRepository} from '../../src/data/repository';
import {openStore} from '../../src/redux/store';
import {ServiceError} from '../../src/services';

export const START_TIME = '2027-01-05T08:00:00+01:00';

const cleanups = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

/** Creates a directory that is removed after the current test. */
export const createScratchDirectory = () => {
  const directory = mkdtempSync(join(tmpdir(), 'chalkline-test-'));
  cleanups.push(() => rmSync(directory, {recursive: true, force: true}));
  return directory;
};

/** Android binds typed parameters only for INSERT, UPDATE and DELETE, and text for the rest. */
const bindLikeAndroid = sql => ({
  ...sql,
  execute: (statement, params = []) =>
    sql.execute(
      statement,
      /^\s*(INSERT|UPDATE|DELETE)\s/.test(statement)
        ? params
        : params.map(param => String(param ?? '')),
    ),
});

/** Writes a PDF header only. Tests that read a PDF's content print with Chromium instead. */
const createPlaceholderPdf = disk => ({
  print: async () => {
    disk.assertWritable();
    const path = disk.generateTempPath('pdf');
    await writeFile(path, '%PDF-1.4\n');
    return path;
  },
});

/**
 * A phone in Berlin with real SQLite and files. Its clock changes only through `setTime` and
 * `advanceMinutes`. `template` is another device whose storage is copied.
 */
export const createDevice = async (template?) => {
  const directory = createScratchDirectory();
  if (template) {
    cpSync(template.directory, directory, {recursive: true});
  }
  const {state, disk, close, sql, keyValue, files, hash, archive, images, graphics, system} =
    await createNodeServices(directory, {state: {timeZone: 'Europe/Berlin'}});
  cleanups.push(close);
  let epochMs = template?.services.system.now() ?? Date.parse(START_TIME);

  const device = {
    directory,
    state,
    disk,
    close,
    services: {
      keyValue,
      files,
      hash,
      archive,
      images,
      graphics,
      sql: bindLikeAndroid(sql),
      pdf: createPlaceholderPdf(disk),
      system: {...system, now: () => epochMs},
    },
    setTime: timestamp => {
      epochMs = Date.parse(timestamp);
    },
    advanceMinutes: minutes => {
      epochMs += minutes * 60_000;
    },
    getSettings: () => device.store.getState().settings,
    /** Runs the app's launch sequence and sets `repository`, `store` and `saveSettings`. */
    boot: async (services = device.services) => {
      const repository = await openRepository(services);
      const {store, saveSettings} = await openStore(repository, services.keyValue, ['en-GB']);
      Object.assign(device, {repository, store, saveSettings});
      await device.flushStore();
      await finishCopies(repository);
      return device;
    },
    /** Waits for the writes that redux-persist schedules on a timer. */
    flushStore: () => Promise.allSettled([device.saveSettings({})]),
  };
  return device;
};

export const bootDevice = async (template?) => (await createDevice(template)).boot();

/** Runs `callback` once, before the next call to `service[methodName]` proceeds. */
export const runBeforeNextCall = (service, methodName, callback) => {
  const method = service[methodName];
  service[methodName] = async (...args) => {
    service[methodName] = method;
    await callback();
    return method(...args);
  };
};

/** A `ProgressMonitor` that is cancelled once it has received `reportCount` reports. */
export const createMonitor = (reportCount = Infinity) => {
  const reports = [];
  return {
    reports,
    report: (done, total) => reports.push([done, total]),
    isCancelled: () => reports.length >= reportCount,
    cancel: () => {
      reportCount = 0;
    },
  };
};

/** Replaces `archive.zip` or `files.copy`, which on a phone leave a partial target on failure. */
export const failAfterPartialWrite = async (_source, targetPath) => {
  await writeFile(targetPath, 'partial');
  throw new ServiceError('diskFull');
};
