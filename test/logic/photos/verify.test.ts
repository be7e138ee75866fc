import {appendFileSync, rmSync} from 'node:fs';
import {verifyPhotos} from '../../../src/data/photos/verify';
import {ServiceError} from '../../../src/services';
import {exportToFile, importBackup} from '../../support/backups';
import {bootDevice, createMonitor, runBeforeNextCall} from '../../support/device';
import {addJob, capturePhoto, readPhoto, readRecords} from '../../support/records';

let device, repository, job, photo;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
  job = await addJob(device);
  photo = await capturePhoto(device, job);
});

test.each([
  ['intact', () => undefined],
  ['altered', path => appendFileSync(path, 'x')],
  ['missing', path => rmSync(path)],
])('the result "%s" is returned and recorded with its time', async (integrity, changeFile) => {
  changeFile(repository.resolvePath(photo.originalPath));
  device.advanceMinutes(5);
  expect((await verifyPhotos(repository, job.id, [photo]))[integrity]).toEqual([photo.id]);
  expect(await readPhoto(device, photo)).toEqual({
    ...photo,
    integrity,
    checkedAt: '2027-01-05T08:05:00+01:00',
  });
});

test('a read error rejects and records no result', async () => {
  runBeforeNextCall(device.services.hash, 'ofFile', () =>
    Promise.reject(new ServiceError('failed')),
  );
  await expect(verifyPhotos(repository, job.id, [photo])).rejects.toMatchObject({code: 'failed'});
  expect(await readPhoto(device, photo)).toEqual(photo);
});

test('cancelling records only the results so far', async () => {
  const photos = [photo, await capturePhoto(device, job)];
  photos.forEach(({originalPath}) => rmSync(repository.resolvePath(originalPath)));
  await verifyPhotos(repository, job.id, photos, createMonitor(1));
  expect((await readRecords(device, job)).photos).toMatchObject([
    {integrity: 'missing'},
    {integrity: 'intact'},
  ]);
});

test('a check that overlaps a restore does not mark the restored photo as missing', async () => {
  const backupPath = await exportToFile(device);
  runBeforeNextCall(device.services.files, 'size', () => importBackup(device, backupPath));
  await verifyPhotos(repository, job.id, [photo]);
  expect((await readPhoto(device, photo)).integrity).toBe('intact');
});

test('an unchanged result does not reload the job', async () => {
  const listener = jest.fn();
  repository.onChange(listener);
  await verifyPhotos(repository, job.id, [photo]);
  expect(listener.mock.calls).toEqual([['verificationTimes']]);
});

test('a changed result reloads the job', async () => {
  const listener = jest.fn();
  repository.onChange(listener);
  rmSync(repository.resolvePath(photo.originalPath));
  await verifyPhotos(repository, job.id, [photo]);
  expect(listener.mock.calls).toEqual([[[job.id]]]);
});
