import {createHash, randomBytes} from 'node:crypto';
import fs from 'node:fs';
import {CHUNK_BYTES, createHasher} from '../../../src/services/native/hash';
import {phoneDisk} from './phoneDisk';

test('a write, move or copy never replaces a file', async () => {
  const {disk, cache} = phoneDisk();
  const [kept, other] = [`${cache}/kept`, `${cache}/other`];
  await disk.appendText(kept, 'Łódź');
  await disk.appendText(other, 'other');

  await expect(disk.writeBase64(kept, 'AAAA')).rejects.toThrow('exists already');
  await expect(disk.move(other, kept)).rejects.toThrow('exists already');
  await expect(disk.copy(other, kept)).rejects.toThrow('exists already');
  expect(await disk.readText(kept)).toBe('Łódź');
});

test('a missing path has no size and no names, and can be removed', async () => {
  const {disk, cache} = phoneDisk();
  expect(await disk.size(`${cache}/none`)).toBeNull();
  expect(await disk.list(`${cache}/none`)).toEqual([]);
  await expect(disk.remove(`${cache}/none`)).resolves.toBeUndefined();
});

test('an error on a file that exists is not taken for a missing file', async () => {
  const {disk, library, cache} = phoneDisk();
  library.stat.mockRejectedValue(new Error('EIO'));
  library.unlink.mockRejectedValue(new Error('EIO'));
  await expect(disk.size(cache)).rejects.toThrow('EIO');
  await expect(disk.remove(cache)).rejects.toThrow('EIO');
});

test('a range gives its own bytes, and an empty one none', async () => {
  const {disk, cache} = phoneDisk();
  await disk.appendText(`${cache}/a`, 'abcdef');
  expect(atob(await disk.readBase64(`${cache}/a`, {position: 1, length: 3}))).toBe('bcd');
  expect(await disk.readBase64(`${cache}/a`, {position: 1, length: 0})).toBe('');
});

test('the "no such file" that iOS gives for a full disk is reported as a full disk', async () => {
  const {disk, library, cache, fill} = phoneDisk();
  expect(await disk.freeBytes()).toBe(5000);
  fill();
  library.writeFile.mockRejectedValue({code: 'ENOENT', message: 'no such file or directory'});
  await expect(disk.writeBase64(`${cache}/a`, 'AAAA')).rejects.toMatchObject({code: 'diskFull'});
});

test("prepare clears our scratch files and the libraries' leftovers, and nothing else", async () => {
  const {disk, library, cache, tmp} = phoneDisk();
  const id = '0F8FAD5B-D9CB-469F-A165-70867728950E';
  await disk.prepare();
  [`${cache}/${id.toLowerCase()}`, `${cache}/WebView`, `${tmp}/app.chalkline-Inbox`].forEach(path =>
    fs.mkdirSync(path),
  );
  [
    `${disk.dataDir}/${id}.jpg`,
    `${disk.tempDir}/Report.pdf`,
    `${cache}/${id}.JPEG`,
    `${cache}/VisionCamera_123.jpg`,
    `${cache}/rn_image_picker_lib_temp_1.jpg`,
    `${tmp}/${id}.pdf`,
  ].forEach(path => fs.writeFileSync(path, 'x'));

  await disk.prepare();

  expect(fs.readdirSync(disk.dataDir)).toEqual([`${id}.jpg`]);
  expect(fs.readdirSync(disk.tempDir)).toEqual([]);
  expect(fs.readdirSync(cache).sort()).toEqual(['WebView', 'scratch']);
  expect(fs.readdirSync(tmp)).toEqual([]);
  expect(library.mkdir).toHaveBeenCalledWith(disk.dataDir, {NSURLIsExcludedFromBackupKey: true});
});

test('a leftover that cannot be removed does not stop the launch', async () => {
  const {disk, library, cache} = phoneDisk();
  fs.writeFileSync(`${cache}/VisionCamera_1.jpg`, 'x');
  library.unlink.mockRejectedValue(new Error('EPERM'));
  await disk.prepare();
  expect(fs.existsSync(disk.dataDir)).toBe(true);
});

describe('hashing', () => {
  test.each([0, 1, CHUNK_BYTES, 2 * CHUNK_BYTES + 1])('%d bytes, chunk by chunk', async size => {
    const {disk, library, cache} = phoneDisk();
    const bytes = randomBytes(size);
    fs.writeFileSync(`${cache}/photo`, bytes);

    const digest = await createHasher(createHash, disk).ofFile(`${cache}/photo`);

    expect(digest).toBe(createHash('sha256').update(bytes).digest('hex'));
    expect(library.read).toHaveBeenCalledTimes(Math.ceil(size / CHUNK_BYTES));
  });

  test('a missing file is an error, not the hash of nothing', async () => {
    const {disk, cache} = phoneDisk();
    await expect(createHasher(createHash, disk).ofFile(`${cache}/a`)).rejects.toThrow('not exist');
  });

  test('text is hashed as UTF-8', async () => {
    const expected = createHash('sha256').update(Buffer.from('c581', 'hex')).digest('hex');
    expect(await createHasher(createHash, phoneDisk().disk).ofText('Ł')).toBe(expected);
  });
});
