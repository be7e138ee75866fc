import fs from 'node:fs';
import {createFilePickers} from '../../../src/services/native/pickers';
import {phoneDisk} from './phoneDisk';

const setUp = () => {
  const phone = phoneDisk();
  const libraries = {
    launchImageLibrary: jest.fn().mockResolvedValue({didCancel: true}),
    pick: jest.fn().mockResolvedValue([{uri: 'content://7', name: '../My backup.zip'}]),
    keepLocalCopy: jest.fn(),
  };
  return {...phone, ...libraries, pickers: createFilePickers(libraries, phone.disk)};
};

test.each([
  ['many', 0],
  ['one', 1],
])('picking %s asks for the unchanged bytes and no permission', async (selection, limit) => {
  const {pickers, launchImageLibrary} = setUp();
  await pickers.photos(selection);
  expect(launchImageLibrary.mock.calls[0][0]).toStrictEqual({
    mediaType: 'photo',
    assetRepresentationMode: 'current',
    quality: 1,
    selectionLimit: limit,
    includeExtra: false,
    includeBase64: false,
  });
});

test('cancelling is a result, also on a full disk', async () => {
  const {pickers, pick, fill} = setUp();
  fill();
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await pickers.photos('many')).toEqual([]);
  expect(await pickers.document()).toBeNull();
});

test('photos come as plain paths, with or without a file behind them', async () => {
  const {pickers, launchImageLibrary, tmp} = setUp();
  launchImageLibrary.mockResolvedValue({
    assets: [
      {uri: `file://${tmp}/a%20b.jpg`, fileName: 'IMG_1.HEIC'},
      {uri: `file://${tmp}/c.jpg`},
    ],
  });
  expect(await pickers.photos('many')).toEqual([
    {path: `${tmp}/a b.jpg`, name: 'IMG_1.HEIC'},
    {path: `${tmp}/c.jpg`, name: 'c.jpg'},
  ]);
});

test.each([
  ['permission', 'denied'],
  ['others', 'failed'],
])('the error "%s", with which the picker resolves, rejects as %s', async (errorCode, code) => {
  const {pickers, launchImageLibrary} = setUp();
  launchImageLibrary.mockResolvedValue({errorCode});
  await expect(pickers.photos('one')).rejects.toMatchObject({code});
});

test('photos copied onto a full disk are refused, since they may be cut short', async () => {
  const {pickers, launchImageLibrary, tmp, fill} = setUp();
  fill();
  launchImageLibrary.mockResolvedValue({assets: [{uri: `file://${tmp}/a.jpg`}]});
  await expect(pickers.photos('one')).rejects.toMatchObject({code: 'diskFull'});
});

test('a failed copy of a document rejects', async () => {
  const {pickers, keepLocalCopy} = setUp();
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'write failed: ENOSPC'}]);
  await expect(pickers.document()).rejects.toMatchObject({code: 'diskFull'});
});

test("release removes the pickers' copies and leaves the files beside them", async () => {
  const {pickers, launchImageLibrary, keepLocalCopy, cache, tmp} = setUp();
  fs.mkdirSync(`${cache}/a b`);
  [
    `${tmp}/picked.jpg`,
    `${tmp}/shot.jpg`,
    `${cache}/a b/document`,
    `${cache}/rn_image_picker_lib_temp_2.jpg`,
    `${cache}/VisionCamera_1.jpg`,
  ].forEach(path => fs.writeFileSync(path, 'x'));
  launchImageLibrary.mockResolvedValue({assets: [{uri: `file://${tmp}/picked.jpg`}]});
  keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => [
    {status: 'success', localUri: `file://${cache}/a%20b/${fileName}`},
  ]);

  await pickers.photos('one');
  expect(await pickers.document()).toEqual({
    path: `${cache}/a b/document`,
    name: '../My backup.zip',
  });
  await pickers.release();

  expect(fs.readdirSync(tmp)).toEqual(['shot.jpg']);
  expect(fs.readdirSync(cache)).toEqual(['VisionCamera_1.jpg']);
});

test('release resolves when a copy cannot be removed', async () => {
  const {pickers, launchImageLibrary, library, tmp} = setUp();
  fs.writeFileSync(`${tmp}/picked.jpg`, 'x');
  launchImageLibrary.mockResolvedValue({assets: [{uri: `file://${tmp}/picked.jpg`}]});
  await pickers.photos('one');
  library.unlink.mockRejectedValue(new Error('EPERM'));

  await expect(pickers.release()).resolves.toBeUndefined();
});
