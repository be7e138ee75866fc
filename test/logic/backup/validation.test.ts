import {randomUUID} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {stageBackup} from '../../../src/data/backup/staging';
import {importBackup} from '../../support/backups';
import {bootDevice, createScratchDirectory} from '../../support/device';
import {addJob, capturePhoto} from '../../support/records';
import {hashBytes, listTempFiles, readStoredState} from '../../support/storedState';
import {buildZip, readZip, replaceInZip} from '../../support/zip';

const BACKUP_PATH = `${__dirname}/fixtures/version1.zip`;
const CENTRAL_HEADER = {signature: 'PK\x01\x02', flagsOffset: 8, sizeOffset: 24};

let device, entries;

beforeEach(async () => {
  device = await bootDevice();
  await capturePhoto(device, await addJob(device));
  entries = await readZip(BACKUP_PATH);
});

const findEntryName = prefix => Object.keys(entries).find(name => name.startsWith(prefix));

const writeBackup = bytes => {
  const path = `${createScratchDirectory()}/backup.zip`;
  writeFileSync(path, bytes);
  return path;
};

const buildZipWithout = name => {
  delete entries[name];
  return buildZip(entries);
};

/** Applies `mutate` to the manifest and updates its checksum. */
const buildZipWithManifest = mutate => {
  const manifest = JSON.parse(entries['manifest.json']);
  mutate(manifest);
  const json = JSON.stringify(manifest);
  return buildZip({...entries, 'manifest.json': json, 'manifest.sha256': hashBytes(json)});
};

/** Applies `mutate` to the records of the first job and updates the checksums. */
const buildZipWithJob = mutate =>
  buildZipWithManifest(({jobs: [job]}) => {
    const name = `jobs/${job.id}.json`;
    const records = JSON.parse(entries[name]);
    mutate(records);
    entries[name] = JSON.stringify(records);
    job.sha256 = hashBytes(entries[name]);
  });

const buildZipWithHeaderField = async (fieldOffset, value, byteLength) => {
  const bytes = await buildZip(entries);
  bytes.writeUIntLE(value, bytes.lastIndexOf(CENTRAL_HEADER.signature) + fieldOffset, byteLength);
  return bytes;
};

const buildZipWithEntryName = async name => {
  const placeholder = '#'.repeat(name.length);
  return replaceInZip(await buildZip({...entries, [placeholder]: 'x'}), placeholder, name);
};

const flipPhotoByte = () => {
  const bytes = readFileSync(BACKUP_PATH);
  bytes[bytes.indexOf(entries[findEntryName('originals/')]) + 100] += 1;
  return bytes;
};

test.each([
  ['an empty file', 'backupUnreadable', () => ''],
  ['a text file', 'backupUnreadable', () => 'Not an archive'],
  ['a truncated archive', 'backupUnreadable', () => readFileSync(BACKUP_PATH).subarray(0, -500)],
  ['a flipped byte', 'backupUnreadable', flipPhotoByte],
  [
    'an encrypted entry',
    'backupEncrypted',
    () => buildZipWithHeaderField(CENTRAL_HEADER.flagsOffset, 1, 2),
  ],
  [
    'an oversized entry',
    'backupOversized',
    () => buildZipWithHeaderField(CENTRAL_HEADER.sizeOffset, 200_000_001, 4),
  ],
  ['a parent path', 'backupBadName', () => buildZipWithEntryName('../outside.txt')],
  [
    'a parent path with a backslash',
    'backupBadName',
    () => buildZipWithEntryName('..\\outside.txt'),
  ],
  ['a duplicate entry', 'backupBadName', () => buildZipWithEntryName('manifest.json')],
  ['an archive without a manifest', 'notABackup', () => buildZipWithout('manifest.json')],
  [
    'the manifest of another app',
    'notABackup',
    () => buildZip({'manifest.json': '{"version": 1}'}),
  ],
  [
    'a newer version',
    'backupNewer',
    () => buildZipWithManifest(manifest => (manifest.version = 99)),
  ],
  [
    'an edited manifest',
    'backupChecksum',
    () => buildZip({...entries, 'manifest.json': `${entries['manifest.json']} `}),
  ],
  [
    'an edited job file',
    'backupChecksum',
    () => buildZip({...entries, [findEntryName('jobs/')]: '{}'}),
  ],
  [
    'a replaced photo',
    'backupChecksum',
    () => buildZip({...entries, [findEntryName('originals/')]: 'x'}),
  ],
  ['a removed photo', 'backupFileMissing', () => buildZipWithout(findEntryName('originals/'))],
  ['a removed logo', 'backupFileMissing', () => buildZipWithout(findEntryName('logo/'))],
  ['a removed manifest checksum', 'backupFileMissing', () => buildZipWithout('manifest.sha256')],
  [
    'a quantity of 0',
    'backupBadRecords',
    () => buildZipWithJob(({materials}) => (materials[0].quantity = 0)),
  ],
  [
    'a parent path in a record',
    'backupBadRecords',
    () => buildZipWithJob(({photos}) => (photos[0].thumbPath = '../chalkline.db')),
  ],
  [
    'a dangling photo id',
    'backupBrokenLink',
    () => buildZipWithJob(({readings}) => (readings[0].photoId = randomUUID())),
  ],
  [
    'a dangling job id',
    'backupBrokenLink',
    () => buildZipWithJob(({defects}) => (defects[0].jobId = randomUUID())),
  ],
  [
    'a duplicate photo number',
    'backupBrokenLink',
    () => buildZipWithJob(({photos}) => (photos[1].number = 1)),
  ],
  [
    'a file shared by two records',
    'backupBrokenLink',
    () => buildZipWithJob(({photos}) => (photos[1].thumbPath = photos[0].thumbPath)),
  ],
  [
    'a negative duration',
    'backupBrokenLink',
    () =>
      buildZipWithJob(({timeEntries}) => (timeEntries[0].endedAt = '2020-01-01T00:00:00+00:00')),
  ],
  [
    'a duplicate job',
    'backupBrokenLink',
    () => buildZipWithManifest(({jobs}) => jobs.push(jobs[0])),
  ],
])('%s is rejected as %s and changes nothing', async (_, code, createBytes) => {
  const expected = await readStoredState(device);
  await expect(
    stageBackup(device.repository, writeBackup(await createBytes())),
  ).rejects.toMatchObject({code});
  expect(await readStoredState(device)).toEqual(expected);
  expect(listTempFiles(device)).toEqual([]);
});

test('a backup is rejected when free space is insufficient', async () => {
  device.services.files.freeBytes = async () => 50_000_000;
  await expect(stageBackup(device.repository, BACKUP_PATH)).rejects.toMatchObject({
    code: 'noSpace',
  });
});

describe('a backup that was extracted and zipped again', () => {
  const prefixEntries = prefix =>
    Object.fromEntries(Object.entries(entries).map(([name, content]) => [prefix + name, content]));

  test.each([
    [
      'on macOS',
      () =>
        buildZip({
          ...prefixEntries('Sicherung März/'),
          'Sicherung März/.DS_Store': 'x',
          '__MACOSX/Sicherung März/._manifest.json': 'x',
        }),
    ],
    [
      'with Windows path separators',
      async () => replaceInZip(await buildZip(prefixEntries('Backup/')), 'Backup/', 'Backup\\'),
    ],
  ])('%s gives the same result', async (_, createBytes) => {
    const reference = await bootDevice();
    await importBackup(reference, BACKUP_PATH);
    await importBackup(device, writeBackup(await createBytes()));
    expect(await readStoredState(device)).toEqual(await readStoredState(reference));
  });
});
