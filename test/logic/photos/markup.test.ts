import {rmSync} from 'node:fs';
import sharp from 'sharp';
import {saveMarkup} from '../../../src/data/photos/markup';
import {bootDevice} from '../../support/device';
import {createImage, createJpeg, readColorName} from '../../support/images';
import {addJob, addPhoto, ARROW, readPhoto} from '../../support/records';
import {hashBytes, readDataFile, readStoredState} from '../../support/storedState';

let device, repository, job;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
  job = await addJob(device);
});

const applyMarkup = async (photo, shapes) => {
  await saveMarkup(repository, photo.id, shapes);
  return readPhoto(device, photo);
};

test('saving leaves the original unchanged', async () => {
  const bytes = await createJpeg();
  const photo = await applyMarkup(await addPhoto(device, job, {bytes}), [ARROW]);
  expect(readDataFile(device, photo.originalPath)).toEqual(bytes);
});

test('saving does not need the original', async () => {
  const photo = await addPhoto(device, job);
  rmSync(repository.resolvePath(photo.originalPath));
  expect((await applyMarkup(photo, [ARROW])).markup).toEqual([ARROW]);
});

// Each point lies in the quadrant where a viewer displays the stored image's blue quadrant.
test.each([
  [1, 400, [0.4, 0.1]],
  [2, 400, [0.9, 0.1]],
  [3, 400, [0.6, 0.9]],
  [4, 400, [0.1, 0.9]],
  [5, 300, [0.4, 0.1]],
  [6, 300, [0.9, 0.1]],
  [7, 300, [0.6, 0.9]],
  [8, 300, [0.1, 0.9]],
])(
  'with EXIF orientation %d, every copy is upright with the arrow at its top left',
  async (orientation, expectedWidth, bluePoint) => {
    const bytes = await createImage({width: 400, height: 300})
      .withMetadata({orientation})
      .jpeg()
      .toBuffer();
    const photo = await applyMarkup(await addPhoto(device, job, {bytes, source: 'library'}), [
      {...ARROW, from: [0.4, 0.4], to: [0, 0]},
    ]);
    expect(photo).toMatchObject({width: expectedWidth, sha256: hashBytes(bytes)});
    for (const path of [photo.workingPath, photo.reportPath, photo.thumbPath]) {
      expect(await readColorName(readDataFile(device, path), bluePoint)).toBe('blue');
      expect(await readColorName(readDataFile(device, path), [0.2, 0.2])).toBe('red');
    }
  },
);

test('the working copy of a 4000 × 3000 photo is 2048 × 1536', async () => {
  const bytes = await createJpeg({width: 4000, height: 3000});
  const photo = await applyMarkup(await addPhoto(device, job, {bytes}), [ARROW]);
  expect(await sharp(readDataFile(device, photo.workingPath)).metadata()).toMatchObject({
    width: 2048,
    height: 1536,
  });
});

test('saving five times gives the same bytes each time', async () => {
  const photo = await addPhoto(device, job);
  const hashes = new Set();
  for (let saveCount = 0; saveCount < 5; saveCount++) {
    hashes.add(hashBytes(readDataFile(device, (await applyMarkup(photo, [ARROW])).workingPath)));
  }
  expect(hashes.size).toBe(1);
});

test('Reset restores the record and the copies without markup', async () => {
  const photo = await addPhoto(device, job);
  const expected = await readStoredState(device);
  await applyMarkup(photo, [ARROW]);
  await applyMarkup(photo, []);
  expect(await readStoredState(device)).toEqual(expected);
});

test.each([
  ['501 shapes', Array(501).fill(ARROW)],
  [
    '30,001 pen points',
    [{kind: 'pen', color: 'red', weight: 'thin', points: Array(30_001).fill([0.5, 0.5])}],
  ],
])('markup with %s is rejected', async (_, shapes) => {
  await expect(applyMarkup(await addPhoto(device, job), shapes)).rejects.toMatchObject({
    code: 'tooMuchMarkup',
  });
});
