import {mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {createNodeServices} from '../../../dev/node';
import {openRepository} from '../../../src/data/repository';

let directory;
let services;

const getTempPath = name => `${services.files.tempDir}/${name}`;
const writeTempFile = (name, content) => {
  writeFileSync(getTempPath(name), content);
  return getTempPath(name);
};

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'chalkline-services-'));
  services = await createNodeServices(directory);
});

afterEach(async () => {
  await services.close();
  rmSync(directory, {recursive: true});
});

describe('files', () => {
  test.each(['move', 'copy'])('%s refuses to overwrite a file', async method => {
    const target = writeTempFile('target', 'old');
    await expect(services.files[method](writeTempFile('source', 'new'), target)).rejects.toThrow(
      'exists already',
    );
    expect(readFileSync(target, 'utf8')).toBe('old');
  });

  test('a write needs its parent directory', async () => {
    await expect(services.files.writeBase64(getTempPath('a/b'), 'AA==')).rejects.toMatchObject({
      code: 'failed',
    });
  });
});

describe('a full disk', () => {
  test('rejects an SQL write', async () => {
    await services.sql.open();
    await services.sql.execute('CREATE TABLE items (id)');
    services.state.diskFull = true;
    await expect(services.sql.execute('INSERT INTO items VALUES (1)')).rejects.toMatchObject({
      code: 'diskFull',
    });
  });

  test('lets an installed app launch and read', async () => {
    await openRepository(services);
    services.state.diskFull = true;
    const {db} = await openRepository(services);
    expect(await db.execute('SELECT COUNT(*) AS jobCount FROM jobs')).toEqual([{jobCount: 0}]);
  });
});

test('opening the database removes a stale lock', async () => {
  mkdirSync(`${services.disk.databasePath}.lock`);
  await services.sql.open();
  await expect(services.sql.execute('CREATE TABLE items (id)')).resolves.toEqual([]);
});

describe('archive', () => {
  const createZip = async () => {
    await services.archive.zip([writeTempFile('note.txt', 'original')], getTempPath('test.zip'));
    mkdirSync(getTempPath('output'));
    return getTempPath('test.zip');
  };

  test('extracts what it stored', async () => {
    await services.archive.unzip(await createZip(), getTempPath('output'));
    expect(readFileSync(getTempPath('output/note.txt'), 'utf8')).toBe('original');
  });

  test('rejects an entry with a wrong CRC', async () => {
    const zipPath = await createZip();
    writeFileSync(
      zipPath,
      readFileSync(zipPath, 'latin1').replace('original', 'modified'),
      'latin1',
    );
    await expect(services.archive.unzip(zipPath, getTempPath('output'))).rejects.toThrow('CRC');
  });
});

test('a scaled image is upright and has no EXIF', async () => {
  const jpeg = await sharp({create: {width: 200, height: 100, channels: 3, background: 'red'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  const options = {longEdge: 100, format: 'jpeg', quality: 80};
  const scaled = await services.images.scale(writeTempFile('photo.jpg', jpeg), options);
  const {width, height, exif} = await sharp(scaled.path).metadata();
  expect({width, height, exif}).toEqual({width: 50, height: 100, exif: undefined});
});

test('printing rejects a PDF with an unexpected page count', async () => {
  const html = '<p>One</p><p style="break-before: page">Two</p>';
  await expect(services.pdf.print(html, 1)).rejects.toThrow('has 2 pages, expected 1');
});

test.each([
  ['Europe/Berlin', '2027-01-05', 60],
  ['Europe/Berlin', '2027-07-05', 120],
  ['America/St_Johns', '2027-01-05', -210],
  ['UTC', '2027-01-05', 0],
])('the UTC offset of %s on %s is %d minutes', (timeZone, date, expected) => {
  services.state.timeZone = timeZone;
  expect(services.system.utcOffset(Date.parse(date))).toBe(expected);
});
