import {appendFileSync, rmSync} from 'node:fs';
import {removeStagedBackup, stageBackup} from '../../../src/data/backup/staging';
import {countRows} from '../../../src/data/database';
import {deletePhotos} from '../../../src/data/photos/edits';
import {preparePhotoShare} from '../../../src/data/photos/exporting';
import {verifyPhotos} from '../../../src/data/photos/verify';
import {listOutdatedSignatureIds} from '../../../src/data/signatures/signing';
import {startTimer} from '../../../src/data/timer/timer';
import {exportToFile, importBackup} from '../../support/backups';
import {bootDevice, createMonitor} from '../../support/device';
import {
  addJob,
  addLogo,
  addPhoto,
  addPopulatedJob,
  capturePhoto,
  ENGLISH,
  readPhoto,
  readRecords,
} from '../../support/records';
import {listTempFiles, readDataFile, readStoredState} from '../../support/storedState';

let source, target, job, photos;

beforeEach(async () => {
  source = await bootDevice();
  target = await bootDevice();
  ({job, photos} = await addPopulatedJob(source));
});

const transferBackup = async () => importBackup(target, await exportToFile(source));
const removeSourceFile = path => rmSync(source.repository.resolvePath(path));

describe('staging', () => {
  test('counts the records in the backup and on the device', async () => {
    await addJob(target);
    await addJob(target);
    expect(await stageBackup(target.repository, await exportToFile(source))).toMatchObject({
      backupCounts: {jobs: 1, photos: 2},
      currentCounts: {jobs: 2, photos: 0},
    });
  });

  test('leaves no file when cancelled', async () => {
    expect(
      await stageBackup(target.repository, await exportToFile(source), createMonitor(1)),
    ).toBeNull();
    expect(listTempFiles(target)).toEqual([]);
  });

  test('leaves no file when the confirmation is declined', async () => {
    await removeStagedBackup(
      target.repository,
      await stageBackup(target.repository, await exportToFile(source)),
    );
    expect(listTempFiles(target)).toEqual([]);
  });
});

test('the previous jobs, files and logo are replaced', async () => {
  await addPopulatedJob(target);
  await addLogo(target);
  await transferBackup();
  expect(await readStoredState(target)).toEqual(await readStoredState(source));
});

test('shared copies of the replaced jobs are removed', async () => {
  await preparePhotoShare(target.repository, await addPhoto(target, await addJob(target)), ENGLISH);
  await transferBackup();
  expect(listTempFiles(target)).toEqual([]);
});

test('a device can restore its own backup', async () => {
  const expected = await readStoredState(source);
  await importBackup(source, await exportToFile(source));
  expect(await readStoredState(source)).toEqual(expected);
});

test('signatures stay valid', async () => {
  await transferBackup();
  expect(await listOutdatedSignatureIds(target.repository, job.id)).toEqual([]);
});

test('the number of a deleted photo stays reserved', async () => {
  await deletePhotos(source.repository, job.id, [photos[1].id]);
  await transferBackup();
  expect((await capturePhoto(target, job)).number).toBe(3);
});

test('a running entry ends at the time of export', async () => {
  await startTimer(source.repository, job.id);
  source.setTime('2027-01-05T11:00:00+01:00');
  target.setTime('2027-01-12T11:00:00+01:00');
  await transferBackup();
  expect((await readRecords(target, job)).timeEntries[1].endedAt).toBe('2027-01-05T11:00:00+01:00');
});

test('a free device restores five jobs from a Pro device and stays free', async () => {
  await source.saveSettings({isPro: true});
  await Promise.all(Array.from({length: 4}, () => addJob(source)));
  await transferBackup();
  expect(await countRows(target.repository.db, 'jobs')).toBe(5);
  await expect(addJob(target, {}, target.getSettings().isPro)).rejects.toMatchObject({
    code: 'freeLimit',
  });
});

test('the device keeps its own purchase and lock', async () => {
  const deviceSettings = {isPro: true, purchaseToken: 'token-1', lockEnabled: true};
  await target.saveSettings(deviceSettings);
  await transferBackup();
  expect(target.getSettings()).toMatchObject(deviceSettings);
});

describe('an altered and a missing original', () => {
  let restoredPhotos;

  beforeEach(async () => {
    appendFileSync(source.repository.resolvePath(photos[0].originalPath), 'x');
    removeSourceFile(photos[1].originalPath);
    await transferBackup();
    restoredPhotos = (await readRecords(target, job)).photos;
  });

  test('are restored with those results', () => {
    expect(restoredPhotos).toMatchObject([{integrity: 'altered'}, {integrity: 'missing'}]);
  });

  test('give the same results when verified again', async () => {
    expect(await verifyPhotos(target.repository, job.id, restoredPhotos)).toEqual({
      intact: [],
      altered: [photos[0].id],
      missing: [photos[1].id],
    });
  });
});

describe('copies of a photo', () => {
  test('are made when the backup was exported before they existed', async () => {
    const photo = await capturePhoto(source, job);
    await transferBackup();
    expect((await readPhoto(target, photo)).thumbPath).not.toBeNull();
  });

  test.each(['basePath', 'workingPath', 'reportPath', 'thumbPath'])(
    'are regenerated with their markup when the file at %s was missing',
    async field => {
      const expected = await readStoredState(source);
      removeSourceFile(photos[0][field]);
      await transferBackup();
      expect(await readStoredState(target)).toEqual(expected);
    },
  );

  test('are kept when they cannot be regenerated from the original', async () => {
    removeSourceFile(photos[0].originalPath);
    removeSourceFile(photos[0].thumbPath);
    await transferBackup();
    const {basePath} = await readPhoto(target, photos[0]);
    expect(readDataFile(target, basePath)).toEqual(readDataFile(source, photos[0].basePath));
  });
});
