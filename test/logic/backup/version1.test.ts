import {verifyPhotos} from '../../../src/data/photos/verify';
import {readLogo} from '../../../src/data/settings/logo';
import {listOutdatedSignatureIds} from '../../../src/data/signatures/signing';
import {jobTable} from '../../../src/data/tables';
import {importBackup} from '../../support/backups';
import {bootDevice} from '../../support/device';
import {readRecords} from '../../support/records';
import {listDataFiles, readStoredState} from '../../support/storedState';

// Exported by Chalkline 1.0.0. Every later release must import it, so never regenerate it.
const BACKUP_PATH = `${__dirname}/fixtures/version1.zip`;

let device, records;

beforeEach(async () => {
  device = await bootDevice();
  await importBackup(device, BACKUP_PATH);
  const [job] = await jobTable.select(device.repository.db, '');
  records = await readRecords(device, job);
});

describe('a backup of format version 1', () => {
  test('restores its records', () => {
    const photoId = records.photos[0].id;
    expect(records).toMatchObject({
      job: {
        title: 'Boiler service',
        customerName: 'Müller',
        siteAddress: 'Łódź',
        notes: 'Key safe 4711',
        status: 'inProgress',
      },
      timeEntries: [{startedAt: '2027-01-05T08:00:00+01:00', endedAt: '2027-01-05T08:30:00+01:00'}],
      photos: [
        {number: 1, category: 'before', markup: [{kind: 'arrow', color: 'red', to: [0.1, 0.1]}]},
        {number: 2, category: 'after', beforePhotoId: photoId},
      ],
      defects: [{title: 'Leak', severity: 'major', photoIds: [photoId]}],
      readings: [{name: 'pressure', value: 1.5, decimals: 2, unit: 'bar', photoId}],
      materials: [{name: 'Valve', partNumber: 'V-15', quantity: 2, unit: 'piece'}],
      signatures: [{signerName: 'Anna Nowak', role: 'customer'}],
      reports: [{type: 'full', language: 'en'}],
    });
  });

  test('restores its settings', () => {
    expect(device.getSettings()).toMatchObject({
      companyName: 'Weber Heizung',
      technicianName: 'Jan Weber',
      appLanguage: 'pl',
      reportLanguage: 'de',
    });
  });

  test('restores its logo', async () => {
    expect(await readLogo(device.repository)).toMatchObject({width: 64, height: 48});
  });

  test('restores every file', async () => {
    expect(listDataFiles(device)).toHaveLength(12);
    expect(await readStoredState(device)).toMatchObject({missingFiles: [], orphanFiles: []});
  });

  test('has originals that match their checksums', async () => {
    expect(
      (await verifyPhotos(device.repository, records.job.id, records.photos)).intact,
    ).toHaveLength(2);
  });

  test('has a signature that still matches the content', async () => {
    expect(await listOutdatedSignatureIds(device.repository, records.job.id)).toEqual([]);
  });
});
