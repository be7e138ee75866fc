import {setTimeout as delay} from 'node:timers/promises';
import sharp from 'sharp';
import {makeCopies} from '../../../src/data/photos/copies';
import {deletePhotos, movePhotos} from '../../../src/data/photos/edits';
import {getCapturePosition} from '../../../src/data/photos/position';
import {ServiceError} from '../../../src/services';
import {bootDevice, runBeforeNextCall, START_TIME} from '../../support/device';
import {createJpeg} from '../../support/images';
import {addJob, addPhoto, capturePhoto, readPhoto} from '../../support/records';
import {hashBytes, listDataFiles, listTempFiles, readDataFile} from '../../support/storedState';

let device, repository, job;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
  job = await addJob(device);
});

test('a captured photo is stored intact with its SHA-256', async () => {
  const bytes = await createJpeg();
  const photo = await capturePhoto(device, job, {bytes, category: 'defect'});
  await device.boot();
  expect(await readPhoto(device, photo)).toMatchObject({
    category: 'defect',
    sha256: hashBytes(bytes),
    integrity: 'intact',
    takenAt: START_TIME,
  });
  expect(readDataFile(device, photo.originalPath)).toEqual(bytes);
});

test('concurrent captures get distinct numbers', async () => {
  const photos = await Promise.all([1, 2, 3].map(() => capturePhoto(device, job)));
  expect(photos.map(photo => photo.number).sort()).toEqual([1, 2, 3]);
});

test('a capture does not wait for the image queue', async () => {
  repository.imageQueue(() => new Promise(() => undefined));
  expect(await capturePhoto(device, job)).toMatchObject({number: 1});
});

test('an after photo is stored unpaired when its before photo was deleted', async () => {
  const beforePhoto = await capturePhoto(device, job, {category: 'before'});
  await deletePhotos(repository, job.id, [beforePhoto.id]);
  const photo = await capturePhoto(device, job, {category: 'after', beforePhotoId: beforePhoto.id});
  expect(photo.beforePhotoId).toBeNull();
});

describe('copies', () => {
  /** Launches the app and resolves when it starts to decode. That call never settles. */
  const killWhileDecoding = () =>
    new Promise(resolve => {
      device.boot({...device.services, images: {scale: () => new Promise(() => resolve())}});
    });

  test('have long edges of 2048, 1024 and 400 pixels', async () => {
    const photo = await addPhoto(device, job, {
      bytes: await createJpeg({width: 4000, height: 100}),
    });
    const sizes = await Promise.all(
      [photo.basePath, photo.reportPath, photo.thumbPath].map(path =>
        sharp(readDataFile(device, path)).metadata(),
      ),
    );
    expect(sizes.map(size => size.width)).toEqual([2048, 1024, 400]);
  });

  test('are made for one photo at a time', async () => {
    const photos = [await capturePhoto(device, job), await capturePhoto(device, job)];
    const {images} = device.services;
    const {scale} = images;
    let activeCount = 0;
    let maxActiveCount = 0;
    images.scale = (...args) => {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      return scale(...args).finally(() => activeCount--);
    };
    await Promise.all(photos.map(photo => makeCopies(repository, photo.id)));
    expect(maxActiveCount).toBe(1);
  });

  test('are retried after one kill during decoding', async () => {
    const photo = await capturePhoto(device, job);
    await killWhileDecoding();
    await device.boot();
    expect((await readPhoto(device, photo)).thumbPath).not.toBeNull();
  });

  test('are not retried after two kills, and the original is kept', async () => {
    const photo = await capturePhoto(device, job);
    await killWhileDecoding();
    await killWhileDecoding();
    await device.boot();
    expect(listDataFiles(device)).toEqual([photo.originalPath]);
  });

  test('are retried however often decoding has filled the disk', async () => {
    const photo = await capturePhoto(device, job);
    const almostFullServices = {
      ...device.services,
      files: {...device.services.files, freeBytes: async () => 20_000},
      images: {
        scale: async () => {
          device.state.diskFull = true;
          throw new ServiceError('diskFull');
        },
      },
    };
    for (let launchCount = 0; launchCount < 3; launchCount++) {
      await device.boot(almostFullServices);
      device.state.diskFull = false;
    }
    await device.boot();
    expect((await readPhoto(device, photo)).thumbPath).not.toBeNull();
  });

  test('leave no file when the photo is deleted during decoding', async () => {
    const photo = await capturePhoto(device, job);
    runBeforeNextCall(device.services.files, 'size', () =>
      deletePhotos(repository, job.id, [photo.id]),
    );
    await expect(makeCopies(repository, photo.id)).rejects.toMatchObject({code: 'gone'});
    expect([...listDataFiles(device), ...listTempFiles(device)]).toEqual([]);
  });

  test('notify only the job that holds the photo when they are committed', async () => {
    const targetJob = await addJob(device);
    const photo = await capturePhoto(device, job);
    const scopes = [];
    repository.onChange(scope => scopes.push(scope));
    runBeforeNextCall(device.services.images, 'scale', () =>
      movePhotos(repository, job.id, [photo.id], targetJob.id),
    );
    await makeCopies(repository, photo.id);
    expect(scopes.at(-1)).toEqual([targetJob.id]);
  });
});

describe('capture position', () => {
  const POSITION = {latitude: 52.5, longitude: 13.4};
  const createFix = ageMinutes => ({
    ...POSITION,
    time: Date.parse(START_TIME) - ageMinutes * 60_000,
  });

  test.each([
    ['a fix of one minute ago is used', 'granted', createFix(1), POSITION],
    ['a fix of 40 minutes ago is not used', 'granted', createFix(40), 'noFix'],
    ['a fix of the next day is not used', 'granted', createFix(-24 * 60), 'noFix'],
    ['a missing fix is reported', 'granted', null, 'noFix'],
    ['a denied permission is reported', 'refused', createFix(0), 'denied'],
  ])('%s', async (_, permission, fix, expected) => {
    const services = {
      permissions: {check: async () => permission},
      location: {current: async () => fix},
    };
    expect(await getCapturePosition(services, {addedAt: START_TIME})).toEqual(expected);
  });
});

test('a capture that starts during scaling is committed before the copies', async () => {
  const photo = await capturePhoto(device, job);
  const otherJob = await addJob(device);
  const listener = jest.fn();
  repository.onChange(listener);
  runBeforeNextCall(device.services.images, 'scale', () => {
    repository.captureQueue(() => delay(200).then(() => capturePhoto(device, otherJob)));
  });
  await makeCopies(repository, photo.id);
  expect(listener.mock.calls).toEqual([[[otherJob.id]], [[job.id]]]);
});
