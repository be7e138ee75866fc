import {readFileSync} from 'node:fs';
import {exportBackup} from '../../../src/data/backup/exporting';
import {countRows} from '../../../src/data/database';
import {describeError} from '../../../src/data/describeError';
import {deleteJob, editJob} from '../../../src/data/jobs/writes';
import {preparePhotoShare} from '../../../src/data/photos/exporting';
import {prepareReportShare} from '../../../src/data/reports/reports';
import {bootDevice} from '../../support/device';
import {addJob, addPopulatedJob, ENGLISH, readRecords} from '../../support/records';
import {listTempFiles, readStoredState} from '../../support/storedState';

let device, repository;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
});

const addFreeJob = () => addJob(device, {}, false);
const countJobs = () => countRows(repository.db, 'jobs');

describe('free limit', () => {
  beforeEach(async () => {
    await addFreeJob();
    await addFreeJob();
  });

  test('a fourth job is rejected', async () => {
    await addFreeJob();
    await expect(addFreeJob()).rejects.toMatchObject({code: 'freeLimit'});
  });

  test('a double tap on the third job creates it once', async () => {
    await Promise.allSettled([addFreeJob(), addFreeJob()]);
    expect(await countJobs()).toBe(3);
  });

  test('deleting a job frees a slot', async () => {
    await deleteJob(repository, (await addFreeJob()).id);
    await addFreeJob();
    expect(await countJobs()).toBe(3);
  });

  test('Pro has no limit', async () => {
    await addFreeJob();
    await addJob(device, {}, true);
    expect(await countJobs()).toBe(4);
  });
});

describe('on a full disk', () => {
  beforeEach(() => {
    device.state.diskFull = true;
  });

  test('the error message names the cause', async () => {
    const message = await addJob(device).catch(error => describeError(error, ENGLISH.t));
    expect(message).toBe(ENGLISH.t('serviceErrors.diskFull'));
  });

  test('a retry after freeing space creates one job', async () => {
    await expect(addJob(device)).rejects.toThrow();
    device.state.diskFull = false;
    await addJob(device);
    expect(await countJobs()).toBe(1);
  });
});

describe('editing a job', () => {
  test('keeps its child records', async () => {
    const records = await addPopulatedJob(device);
    await editJob(repository, records.job.id, {title: 'Renamed'});
    expect(await readRecords(device, records.job)).toEqual({
      ...records,
      job: {...records.job, title: 'Renamed', updatedAt: repository.now()},
    });
  });

  test('leaves an undefined field unchanged', async () => {
    const job = await addJob(device, {notes: 'Key safe 4711'});
    await editJob(repository, job.id, {notes: undefined});
    expect((await readRecords(device, job)).job.notes).toBe('Key safe 4711');
  });

  test('rejects when the job was deleted', async () => {
    const job = await addJob(device);
    await deleteJob(repository, job.id);
    await expect(editJob(repository, job.id, {title: 'Renamed'})).rejects.toMatchObject({
      code: 'gone',
    });
  });
});

describe('deleting a job', () => {
  test('removes its rows and files and no others', async () => {
    await addPopulatedJob(device);
    const expected = await readStoredState(device);
    await deleteJob(repository, (await addPopulatedJob(device)).job.id);
    expect(await readStoredState(device)).toEqual(expected);
  });

  test('removes the copies that were made for sharing', async () => {
    const {job, photos, reports} = await addPopulatedJob(device);
    await preparePhotoShare(repository, photos[0], ENGLISH);
    await prepareReportShare(repository, reports[0]);
    await exportBackup(repository, device.getSettings(), ENGLISH);
    expect(listTempFiles(device)).toHaveLength(3);
    await deleteJob(repository, job.id);
    expect(listTempFiles(device)).toEqual([]);
  });

  test('erases its text from the database file', async () => {
    const job = await addJob(device, {notes: 'Key safe 4711'});
    await addJob(device);
    await deleteJob(repository, job.id);
    await device.close();
    expect(readFileSync(device.disk.databasePath).includes('Key safe 4711')).toBe(false);
  });
});
