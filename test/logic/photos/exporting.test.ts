import {appendFileSync, readFileSync, rmSync} from 'node:fs';
import {basename} from 'node:path';
import {editPhotos, NO_POSITION} from '../../../src/data/photos/edits';
import {
  hasHiddenPosition,
  listReportPhotos,
  preparePhotoShare,
  zipOriginals,
} from '../../../src/data/photos/exporting';
import {saveMarkup} from '../../../src/data/photos/markup';
import {LANGUAGES} from '../../../src/i18n/languages';
import {getLocale} from '../../../src/i18n/locale';
import {PHOTO_CATEGORIES} from '../../../src/types/photo';
import {
  bootDevice,
  createMonitor,
  failAfterPartialWrite,
  runBeforeNextCall,
} from '../../support/device';
import {createImage, createJpegWithExif, GPS_EXIF} from '../../support/images';
import {addJob, addPhoto, ARROW, capturePhoto, ENGLISH, readPhoto} from '../../support/records';
import {hashBytes, listTempFiles, readDataFile} from '../../support/storedState';
import {readZip} from '../../support/zip';

let device, repository, job, photos;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
  job = await addJob(device, {title: 'Flat 2/3'});
  photos = [
    await addPhoto(device, job, {category: 'before'}),
    await capturePhoto(device, job, {
      category: 'defect',
      bytes: await createImage().png().toBuffer(),
    }),
  ];
});

const exportOriginals = async (locale = ENGLISH, monitor?) =>
  zipOriginals(repository, job.id, await listReportPhotos(repository, job.id), locale, monitor);
const exportEntries = async (locale?) => readZip((await exportOriginals(locale)).file.path);

describe('exporting originals', () => {
  test('names the unchanged files by number and category', async () => {
    const entries = await exportEntries();
    expect(hashBytes(entries['001-before.jpg'])).toBe(photos[0].sha256);
    expect(hashBytes(entries['002-defect.png'])).toBe(photos[1].sha256);
  });

  test('lists the checksums from save time in sha256sum format, also for an altered file', async () => {
    appendFileSync(repository.resolvePath(photos[0].originalPath), 'x');
    expect(String((await exportEntries()).SHA256SUMS)).toBe(
      `${photos[0].sha256}  001-before.jpg\n${photos[1].sha256}  002-defect.png\n`,
    );
  });

  test('uses ASCII entry names in every language', async () => {
    await Promise.all(PHOTO_CATEGORIES.map(category => capturePhoto(device, job, {category})));
    for (const {code} of LANGUAGES) {
      expect(Object.keys(await exportEntries(getLocale(code))).join('')).toMatch(/^[\w.-]+$/);
    }
  });

  test('omits photos that are left out of reports', async () => {
    await editPhotos(repository, job.id, [photos[0].id], {inReport: false});
    expect(Object.keys(await exportEntries()).sort()).toEqual(['002-defect.png', 'SHA256SUMS']);
  });

  test('returns the numbers of missing originals', async () => {
    rmSync(repository.resolvePath(photos[1].originalPath));
    expect((await exportOriginals()).missing).toEqual([2]);
  });

  test('rejects when every original is missing', async () => {
    photos.forEach(photo => rmSync(repository.resolvePath(photo.originalPath)));
    await expect(exportOriginals()).rejects.toMatchObject({code: 'noOriginals'});
  });

  test('leaves no file when cancelled while copying', async () => {
    expect(await exportOriginals(ENGLISH, createMonitor(1))).toBeNull();
    expect(listTempFiles(device)).toEqual([]);
  });

  test('leaves no file when cancelled while zipping', async () => {
    const monitor = createMonitor();
    runBeforeNextCall(device.services.archive, 'zip', monitor.cancel);
    expect(await exportOriginals(ENGLISH, monitor)).toBeNull();
    expect(listTempFiles(device)).toEqual([]);
  });

  test('leaves no file when the disk fills while zipping', async () => {
    device.services.archive.zip = failAfterPartialWrite;
    await expect(exportOriginals()).rejects.toMatchObject({code: 'diskFull'});
    expect(listTempFiles(device)).toEqual([]);
  });
});

describe('a position in the original', () => {
  const importGeotaggedPhoto = async withPosition =>
    capturePhoto(device, job, {
      source: 'library',
      withPosition,
      bytes: await createJpegWithExif(GPS_EXIF),
    });

  test('is hidden when location was off', async () => {
    expect(hasHiddenPosition(await importGeotaggedPhoto(false))).toBe(true);
  });

  test('is not hidden when location was on', async () => {
    expect(hasHiddenPosition(await importGeotaggedPhoto(true))).toBe(false);
  });

  test('is hidden after it is removed from the record', async () => {
    const photo = await importGeotaggedPhoto(true);
    await editPhotos(repository, job.id, [photo.id], NO_POSITION);
    expect(hasHiddenPosition(await readPhoto(device, photo))).toBe(true);
  });

  test('is not assumed for a file without GPS tags', () => {
    expect(photos.filter(hasHiddenPosition)).toEqual([]);
  });
});

describe('sharing a photo', () => {
  test('sends the working copy', async () => {
    await saveMarkup(repository, photos[0].id, [ARROW]);
    const photo = await readPhoto(device, photos[0]);
    const {path} = await preparePhotoShare(repository, photo, ENGLISH);
    expect(readFileSync(path)).toEqual(readDataFile(device, photo.workingPath));
  });

  test('gives a valid file name for a title with a slash', async () => {
    const {path} = await preparePhotoShare(repository, photos[0], ENGLISH);
    expect(basename(path)).toBe('Photo 1 Flat 2-3 5 January 2027.jpg');
  });

  test('leaves no file when the disk fills while copying', async () => {
    device.services.files.copy = failAfterPartialWrite;
    await expect(preparePhotoShare(repository, photos[0], ENGLISH)).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(listTempFiles(device)).toEqual([]);
  });
});
