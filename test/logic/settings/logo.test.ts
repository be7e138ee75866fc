import sharp from 'sharp';
import {readLogo, removeLogo, setLogo} from '../../../src/data/settings/logo';
import {bootDevice} from '../../support/device';
import {createImage, writeTempFile} from '../../support/images';
import {addLogo} from '../../support/records';
import {listDataFiles, readDataFile} from '../../support/storedState';

let device, repository;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
  await addLogo(device);
});

test('a large logo is scaled to a long edge of 600 pixels', async () => {
  await addLogo(device, {width: 1200, height: 200});
  expect(await readLogo(repository)).toMatchObject({width: 600, height: 100});
});

test('a logo keeps its transparency', async () => {
  await setLogo(
    repository,
    writeTempFile(device, await createImage().ensureAlpha(0.5).png().toBuffer()),
  );
  const {path} = await readLogo(repository);
  expect((await sharp(readDataFile(device, path)).stats()).isOpaque).toBe(false);
});

test('an invalid file leaves the previous logo', async () => {
  const expected = await readLogo(repository);
  await expect(setLogo(repository, writeTempFile(device, '<svg/>'))).rejects.toMatchObject({
    code: 'notAPicture',
  });
  expect(await readLogo(repository)).toEqual(expected);
});

test('removing the logo removes its record and file', async () => {
  await removeLogo(repository);
  expect(await readLogo(repository)).toBeNull();
  expect(listDataFiles(device)).toEqual([]);
});
