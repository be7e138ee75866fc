import {rmSync} from 'node:fs';
import {basename} from 'node:path';
import {exportBackup} from '../../../src/data/backup/exporting';
import {listFilePaths} from '../../../src/data/backup/format';
import {deleteJob} from '../../../src/data/jobs/writes';
import {ServiceError} from '../../../src/services';
import {exportToFile} from '../../support/backups';
import {
  bootDevice,
  createMonitor,
  failAfterPartialWrite,
  runBeforeNextCall,
} from '../../support/device';
import {addJob, addPhoto, ENGLISH, readRecords} from '../../support/records';
import {listTempFiles} from '../../support/storedState';
import {readZip} from '../../support/zip';

let device, job;

const addJobWithPhoto = async () => {
  const newJob = await addJob(device);
  await addPhoto(device, newJob);
  return newJob;
};

beforeEach(async () => {
  device = await bootDevice();
  job = await addJobWithPhoto();
});

const runExport = (monitor?) =>
  exportBackup(device.repository, device.getSettings(), ENGLISH, monitor);
const exportEntryNames = async () => Object.keys(await readZip(await exportToFile(device))).sort();
const listExpectedNames = async onlyJob =>
  [
    'manifest.json',
    'manifest.sha256',
    `jobs/${onlyJob.id}.json`,
    ...listFilePaths(await readRecords(device, onlyJob)),
  ].sort();

test('the file name contains the local date', async () => {
  device.setTime('2027-01-06T00:30:00+01:00');
  expect(basename((await runExport()).path)).toBe('Chalkline backup 2027-01-06.zip');
});

test('the data directory is zipped without copying it', async () => {
  device.services.files.copy = failAfterPartialWrite;
  expect(await exportEntryNames()).toEqual(await listExpectedNames(job));
});

test('Pro, the purchase token and the lock are not exported', async () => {
  await device.saveSettings({isPro: true, purchaseToken: 'token-1', lockEnabled: true});
  const entries = await readZip(await exportToFile(device));
  expect(Object.values(entries).join()).not.toMatch(/isPro|token-1|lockEnabled/);
});

test('files rescued from a lost database are not exported', async () => {
  await device.close();
  rmSync(device.disk.databasePath);
  await device.boot();
  const newJob = await addJobWithPhoto();
  expect(await exportEntryNames()).toEqual(await listExpectedNames(newJob));
});

test('files of a deleted job that could not be removed are not exported', async () => {
  const deletedJob = await addJobWithPhoto();
  device.services.files.remove = () => Promise.reject(new ServiceError('failed'));
  await deleteJob(device.repository, deletedJob.id);
  expect(await exportEntryNames()).toEqual(await listExpectedNames(job));
});

test('a write during the export waits until the archive is complete', async () => {
  const expected = await listExpectedNames(job);
  let pendingWrite;
  runBeforeNextCall(device.services.hash, 'ofFile', () => {
    pendingWrite = device.repository.commit([job.id], sql => sql.execute('DELETE FROM photos'));
  });
  expect(await exportEntryNames()).toEqual(expected);
  await pendingWrite;
});

test('a new export replaces the previous archive', async () => {
  await runExport();
  await runExport();
  expect(listTempFiles(device)).toHaveLength(1);
});

test('progress counts every file', async () => {
  const monitor = createMonitor();
  await runExport(monitor);
  expect(monitor.reports.at(-1)).toEqual([4, 4]);
});

describe('no temporary file remains', () => {
  afterEach(() => expect(listTempFiles(device)).toEqual([]));

  test('when cancelled while hashing', async () => {
    expect(await runExport(createMonitor(1))).toBeNull();
  });

  test('when cancelled while zipping', async () => {
    const monitor = createMonitor();
    runBeforeNextCall(device.services.archive, 'zip', monitor.cancel);
    expect(await runExport(monitor)).toBeNull();
  });

  test('when free space is insufficient', async () => {
    device.services.files.freeBytes = async () => 10_000_000;
    await expect(runExport()).rejects.toMatchObject({code: 'noSpace', values: {megabytes: 41}});
  });

  test('when the disk fills while zipping', async () => {
    device.services.archive.zip = failAfterPartialWrite;
    await expect(runExport()).rejects.toMatchObject({code: 'diskFull'});
  });

  test('when the archive exceeds a limit of the import', async () => {
    const {archive} = device.services;
    const {list} = archive;
    archive.list = async path => (await list(path)).map(entry => ({...entry, size: 65_000_000}));
    await expect(runExport()).rejects.toMatchObject({code: 'backupOversized'});
  });
});
