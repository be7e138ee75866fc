import {readFileSync, truncateSync} from 'node:fs';
import sharp from 'sharp';
import {importPhoto, importPhotos} from '../../../src/data/photos/importing';
import {bootDevice, createMonitor, runBeforeNextCall} from '../../support/device';
import {
  createImage,
  createJpeg,
  createJpegWithExif,
  GPS_EXIF,
  readColorName,
  writeTempFile,
} from '../../support/images';
import {addJob, readRecords} from '../../support/records';
import {listDataFiles, listTempFiles, readDataFile} from '../../support/storedState';

// The image of `createImage` at 128 × 96, encoded with libheif because sharp cannot write HEIC.
const HEIC_BYTES = readFileSync(`${__dirname}/fixtures/quadrant.heic`);

let device, repository, job, target;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
  job = await addJob(device);
  target = {jobId: job.id, category: 'work'};
});

const importBytes = (bytes, options = {}) =>
  importPhoto(repository, writeTempFile(device, bytes), {...target, ...options});
const pickFile = (name, content) => ({name, path: writeTempFile(device, content)});
const pickJpegs = count =>
  Promise.all(
    Array.from({length: count}, async (_, variant) =>
      pickFile(`${variant}.jpg`, await createJpeg({variant})),
    ),
  );

describe('formats', () => {
  test.each([
    ['jpg', () => createJpeg()],
    ['png', () => createImage().png().toBuffer()],
    ['webp', () => createImage().webp().toBuffer()],
    ['heic', () => HEIC_BYTES],
  ])('%s is detected from the content', async (extension, createBytes) => {
    const photo = await importBytes(await createBytes());
    expect(photo.originalPath.split('.').at(-1)).toBe(extension);
    expect(await readColorName(readDataFile(device, photo.thumbPath), [0.2, 0.2])).toBe('blue');
  });

  test('bytes after the end of the image are kept', async () => {
    const bytes = Buffer.concat([await createJpeg(), Buffer.from('\0\0\0\x18ftypmp42 video')]);
    expect(readDataFile(device, (await importBytes(bytes)).originalPath)).toEqual(bytes);
  });

  test('transparent pixels become white', async () => {
    const create = {width: 16, height: 16, channels: 4, background: {r: 0, g: 0, b: 0, alpha: 0}};
    const photo = await importBytes(await sharp({create}).png().toBuffer());
    expect(await readColorName(readDataFile(device, photo.reportPath), [0.5, 0.5])).toBe('white');
  });
});

describe('a batch', () => {
  test('continues after failures and names each with its cause', async () => {
    const picked = [
      pickFile('a.jpg', HEIC_BYTES),
      pickFile('b.jpg', 'Not an image'),
      {name: 'c.jpg', path: device.disk.generateTempPath('jpg')},
      ...(await pickJpegs(2)),
    ];
    const {importedIds, skipped} = await importPhotos(repository, picked, target);
    expect(importedIds).toHaveLength(3);
    expect(skipped).toMatchObject([
      {name: 'b.jpg', error: {code: 'notAPicture'}},
      {name: 'c.jpg', error: {code: 'emptyFile'}},
    ]);
  });

  test('reports its progress', async () => {
    const monitor = createMonitor();
    await importPhotos(repository, await pickJpegs(2), target, monitor);
    expect(monitor.reports).toEqual([
      [0, 2],
      [1, 2],
      [2, 2],
    ]);
  });

  test('keeps the imported photos when it is cancelled', async () => {
    await importPhotos(repository, await pickJpegs(4), target, createMonitor(2));
    expect((await readRecords(device, job)).photos).toHaveLength(2);
  });

  test('does not start on a full disk', async () => {
    const picked = await pickJpegs(1);
    device.state.diskFull = true;
    await expect(importPhotos(repository, picked, target)).rejects.toMatchObject({code: 'noSpace'});
  });
});

describe('a duplicate', () => {
  beforeEach(async () => importBytes(await createJpeg()));

  test('is rejected with the number of the existing photo', async () => {
    await expect(importBytes(await createJpeg())).rejects.toMatchObject({
      code: 'duplicatePhoto',
      values: {number: 1},
    });
  });

  test('leaves no file', async () => {
    const expected = listDataFiles(device);
    await expect(importBytes(await createJpeg())).rejects.toThrow();
    expect([...listDataFiles(device), ...listTempFiles(device)]).toEqual(expected);
  });

  test('is accepted in another job', async () => {
    const {id: jobId} = await addJob(device);
    expect(await importBytes(await createJpeg(), {jobId})).toMatchObject({jobId, number: 1});
  });
});

describe('rejected files', () => {
  test('a file over 100 MB', async () => {
    const path = writeTempFile(device, await createJpeg());
    truncateSync(path, 100_000_001);
    await expect(importPhoto(repository, path, target)).rejects.toMatchObject({
      code: 'fileTooLarge',
      values: {limit: 100},
    });
  });

  test('an image over 250 megapixels, without decoding it', async () => {
    const bytes = await createJpeg();
    const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(12_501, frameHeaderOffset + 5);
    bytes.writeUInt16BE(20_000, frameHeaderOffset + 7);
    const onScale = jest.fn();
    runBeforeNextCall(device.services.images, 'scale', onScale);
    await expect(importBytes(bytes)).rejects.toMatchObject({
      code: 'tooManyPixels',
      values: {limit: 250},
    });
    expect(onScale).not.toHaveBeenCalled();
  });

  test('an image that cannot be decoded, leaving no row or file', async () => {
    const bytes = (await createImage().png().toBuffer()).subarray(0, -60);
    await expect(importBytes(bytes)).rejects.toMatchObject({code: 'undecodable'});
    expect((await readRecords(device, job)).photos).toEqual([]);
    expect([...listDataFiles(device), ...listTempFiles(device)]).toEqual([]);
  });
});

test.each([
  [{DateTimeOriginal: '2026:03:04 09:15:00'}, '2026-03-04T09:15:00+01:00'],
  [{DateTimeOriginal: '2026:07:04 09:15:00'}, '2026-07-04T09:15:00+02:00'],
  [
    {DateTimeOriginal: '2026:03:04 09:15:00', OffsetTimeOriginal: '-05:00'},
    '2026-03-04T09:15:00-05:00',
  ],
  [{DateTimeOriginal: '0000:00:00 00:00:00'}, null],
  [{}, null],
])('the EXIF tags %j give the capture time %j', async (tags, expected) => {
  expect((await importBytes(await createJpegWithExif({IFD2: tags}))).takenAt).toBe(expected);
});

describe('position', () => {
  test('is read from EXIF when location is on', async () => {
    const photo = await importBytes(await createJpegWithExif(GPS_EXIF), {withPosition: true});
    expect(photo).toMatchObject({latitude: 52.5, longitude: -13.25});
  });

  test('is not recorded by default', async () => {
    const photo = await importBytes(await createJpegWithExif(GPS_EXIF));
    expect(photo).toMatchObject({latitude: null, longitude: null});
  });

  test.each(['0/1 0/1 0/1', '0/0 0/0 0/0'])('is not read from the GPS value %j', async value => {
    const bytes = await createJpegWithExif({
      IFD3: {...GPS_EXIF.IFD3, GPSLatitude: value, GPSLongitude: value},
    });
    expect(await importBytes(bytes, {withPosition: true})).toMatchObject({
      latitude: null,
      longitude: null,
    });
  });

  test.each(['basePath', 'reportPath', 'thumbPath'])(
    'is absent from the file at %s',
    async field => {
      const photo = await importBytes(await createJpegWithExif(GPS_EXIF));
      expect((await sharp(readDataFile(device, photo[field])).metadata()).exif).toBeUndefined();
    },
  );
});

test('an import of several photos reloads the job once', async () => {
  const listener = jest.fn();
  repository.onChange(listener);
  await importPhotos(repository, await pickJpegs(3), target);
  expect(listener.mock.calls).toEqual([[[job.id]]]);
});
