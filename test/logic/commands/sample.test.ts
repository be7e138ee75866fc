import {spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import sharp from 'sharp';
import yauzl from 'yauzl';
import {getLocale} from '../../../src/i18n/locale';

const JOB_FILE = {
  settings: {appLanguage: 'de'},
  job: {title: 'Keller', customerName: 'Bäckerei', projectNumber: 2027},
  photos: [
    {file: 'sideways.jpg', category: 'defect', arrow: {from: [0.5, 0.5], to: [0.1, 0.1]}},
    {file: 'missing.jpg'},
  ],
  readings: [
    {name: 'voltage', value: 1.234, unit: 'V'},
    {name: 'Druck', value: 'abc', unit: 'bar'},
  ],
  signatures: [{signerName: 'Kundin', role: 'customer'}],
};

const directory = mkdtempSync(join(tmpdir(), 'chalkline-sample-'));
const getPath = name => join(directory, name);
const hashBytes = bytes => createHash('sha256').update(bytes).digest('hex');

const runScript = (script, args) =>
  spawnSync('npm', ['run', '-s', script, '--', ...args], {encoding: 'utf8'});

const readZip = async path => {
  const zip = await yauzl.openPromise(path);
  const entries = {};
  for await (const entry of zip.eachEntry()) {
    entries[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  }
  return entries;
};

let photoBytes;

beforeAll(async () => {
  photoBytes = await sharp({create: {width: 300, height: 200, channels: 3, background: 'teal'}})
    .withMetadata({orientation: 6})
    .withExifMerge({IFD2: {DateTimeOriginal: '2027:01:05 08:30:00', OffsetTimeOriginal: '+01:00'}})
    .jpeg()
    .toBuffer();
  writeFileSync(getPath('sideways.jpg'), photoBytes);
});

afterAll(() => rmSync(directory, {recursive: true}));

describe('sample with a job file saved with a BOM and CRLF', () => {
  let summary;
  let backedUpJob;

  beforeAll(async () => {
    const text = `\uFEFF${JSON.stringify(JOB_FILE, null, 2).replaceAll('\n', '\r\n')}`;
    writeFileSync(getPath('job.json'), text);
    const result = runScript('sample', [getPath('job.json'), '--out', getPath('output')]);
    expect(result).toMatchObject({status: 0, stderr: ''});
    summary = JSON.parse(result.stdout);
    const backup = await readZip(getPath('output/backup.zip'));
    backedUpJob = JSON.parse(backup[Object.keys(backup).find(name => /^jobs\/.+/.test(name))]);
  });

  test('prints the checksum, upright size and capture time of each photo', () => {
    expect(summary.photos).toEqual([
      {
        file: 'sideways.jpg',
        sha256: hashBytes(photoBytes),
        width: 200,
        height: 300,
        takenAt: '2027-01-05T08:30:00+01:00',
      },
    ]);
  });

  test('lists refused items with the messages of the app language', () => {
    const {t} = getLocale('de');
    expect(summary.refused).toEqual([
      {item: 'missing.jpg', message: t('errors.emptyFile')},
      {item: 'Druck', message: t('validation.notANumber')},
    ]);
  });

  test('leaves the input photo in place', () => {
    expect(hashBytes(readFileSync(getPath('sideways.jpg')))).toBe(hashBytes(photoBytes));
  });

  test('writes a PDF', () => {
    expect(readFileSync(getPath('output/report.pdf'), 'latin1').slice(0, 5)).toBe('%PDF-');
  });

  test('writes the originals with their checksums', async () => {
    const {SHA256SUMS, ...originals} = await readZip(getPath('output/originals.zip'));
    const [[name, bytes]] = Object.entries(originals);
    expect(hashBytes(bytes)).toBe(hashBytes(photoBytes));
    expect(String(SHA256SUMS)).toBe(`${hashBytes(photoBytes)}  ${name}\n`);
  });

  test('draws the arrow in the first colour', () => {
    expect(backedUpJob.photos[0].markup).toMatchObject([
      {kind: 'arrow', color: 'red', from: [0.5, 0.5], to: [0.1, 0.1]},
    ]);
  });

  test('accepts a JSON number that would be ambiguous as German text', () => {
    expect(backedUpJob.readings).toMatchObject([{name: 'voltage', value: 1.234, unit: 'volt'}]);
  });
});

describe('sample with bad input', () => {
  test('prints the usage for an unknown report type', () => {
    expect(runScript('sample', ['--type', 'invoice'])).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/^type: .*\nUsage:/),
    });
  });

  test('names the file that is not JSON', () => {
    writeFileSync(getPath('broken.json'), '{"job": ');
    expect(runScript('sample', [getPath('broken.json')])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`Cannot read ${getPath('broken.json')}`),
    });
  });
});

test('check:photos fails and names the field that differs', () => {
  const expectation = {
    file: 'sideways.jpg',
    sha256: hashBytes(photoBytes),
    uprightWidth: 201,
    uprightHeight: 300,
    takenAtLocal: '2027-01-05T08:30:00',
    utcOffset: '+01:00',
    latitude: null,
    longitude: null,
  };
  writeFileSync(getPath('expected.json'), JSON.stringify([expectation]));
  expect(runScript('check:photos', [directory])).toMatchObject({
    status: 1,
    stdout: 'FAIL  sideways.jpg: width is 200, expected 201\n0 of 1 photos passed\n',
  });
});
