import {readFileSync, rmSync} from 'node:fs';
import {verifyPhotos} from '../../../src/data/photos/verify';
import {countRescued, deleteRescuedFiles, zipRescuedFiles} from '../../../src/data/rescue/rescue';
import {NO_OP_MONITOR} from '../../../src/utils/progress';
import {exportToFile, importBackup} from '../../support/backups';
import {bootDevice, createMonitor} from '../../support/device';
import {addJob, addPopulatedJob, capturePhoto, ENGLISH} from '../../support/records';
import {
  hashBytes,
  listDataFiles,
  listTempFiles,
  readDataFile,
  readStoredState,
} from '../../support/storedState';
import {readZip} from '../../support/zip';

let device, records;

beforeEach(async () => {
  device = await bootDevice();
  records = await addPopulatedJob(device);
});

test('every file is found after the app’s directory has moved', async () => {
  const expected = await readStoredState(device);
  const moved = await bootDevice(device);
  await device.close();
  rmSync(device.directory, {recursive: true});
  await verifyPhotos(moved.repository, records.job.id, records.photos);
  expect(await readStoredState(moved)).toEqual(expected);
});

test('nothing is lost when the system removes the temporary directory', async () => {
  const expected = await readStoredState(device);
  rmSync(device.disk.tempDirectory, {recursive: true});
  expect(await readStoredState(await device.boot())).toEqual(expected);
});

test('the app opens on a full disk', async () => {
  const expected = await readStoredState(device);
  device.state.diskFull = true;
  expect(await readStoredState(await device.boot())).toEqual(expected);
});

test('a database of a newer version is rejected and nothing is changed', async () => {
  const readDiskState = () => [
    hashBytes(readFileSync(device.disk.databasePath)),
    listDataFiles(device),
  ];
  await device.repository.db.execute('DELETE FROM reports');
  await device.repository.db.execute('PRAGMA user_version = 99');
  await device.close();
  const expected = readDiskState();
  await expect(device.boot()).rejects.toMatchObject({code: 'newerDatabase'});
  await device.close();
  expect(readDiskState()).toEqual(expected);
});

describe('after the database is lost and the app has launched twice', () => {
  let previousFiles;

  beforeEach(async () => {
    previousFiles = listDataFiles(device);
    await device.close();
    rmSync(device.disk.databasePath);
    await device.boot();
    await device.boot();
  });

  const exportHashes = async () => {
    const {path} = await zipRescuedFiles(device.repository, ENGLISH, NO_OP_MONITOR);
    return Object.values(await readZip(path))
      .map(hashBytes)
      .sort();
  };

  test('every file remains', () => {
    expect(listDataFiles(device)).toEqual(previousFiles);
  });

  test('the notice counts the originals and the PDF', async () => {
    expect(await countRescued(device.repository)).toBe(3);
  });

  test('the export contains the originals and the PDF', async () => {
    const pdfHash = hashBytes(readDataFile(device, records.reports[0].filePath));
    expect(await exportHashes()).toEqual(
      [...records.photos.map(photo => photo.sha256), pdfHash].sort(),
    );
  });

  test('the export skips a file that no longer exists', async () => {
    rmSync(device.repository.resolvePath(records.reports[0].filePath));
    expect(await exportHashes()).toEqual(records.photos.map(photo => photo.sha256).sort());
  });

  test('the export checks free space first', async () => {
    device.services.files.freeBytes = async () => 1000;
    await expect(exportHashes()).rejects.toMatchObject({code: 'noSpace'});
  });

  test('a cancelled export leaves no file', async () => {
    expect(await zipRescuedFiles(device.repository, ENGLISH, createMonitor(1))).toBeNull();
    expect(listTempFiles(device)).toEqual([]);
  });

  test('restoring a backup keeps the rescued files', async () => {
    await importBackup(device, await exportToFile(await bootDevice()));
    expect(listDataFiles(device)).toEqual(previousFiles);
  });

  test('deleting the rescued files keeps newer photos', async () => {
    const photo = await capturePhoto(device, await addJob(device));
    await deleteRescuedFiles(device.repository);
    expect(listDataFiles(device)).toEqual([photo.originalPath]);
  });
});
