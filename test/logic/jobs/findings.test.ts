import {
  deleteDefect,
  getResolution,
  saveDefect,
  setResolution,
} from '../../../src/data/defects/writes';
import {deleteJob} from '../../../src/data/jobs/writes';
import {deleteMaterial, saveMaterial} from '../../../src/data/materials/writes';
import {createReadingFormSchema, toReadingFormValues} from '../../../src/data/readings/input';
import {deleteReading, saveReading} from '../../../src/data/readings/writes';
import {getLocale} from '../../../src/i18n/locale';
import {sortDefects} from '../../../src/utils/defectOrder';
import {bootDevice, START_TIME} from '../../support/device';
import {addJob, capturePhoto, DEFECT, MATERIAL, READING, readRecords} from '../../support/records';

let device, repository, job;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
  job = await addJob(device);
});

const readList = async listName => (await readRecords(device, job))[listName];

describe.each([
  ['defects', saveDefect, deleteDefect, DEFECT, {severity: 'critical'}],
  ['readings', saveReading, deleteReading, READING, {value: -3}],
  ['materials', saveMaterial, deleteMaterial, MATERIAL, {quantity: 7}],
])('%s', (listName, saveRecord, deleteRecord, input, change) => {
  let record;

  beforeEach(async () => {
    await saveRecord(repository, job.id, null, input);
    [record] = await readList(listName);
  });

  test('an edit changes only the edited field', async () => {
    device.advanceMinutes(5);
    await saveRecord(repository, job.id, record.id, {...input, ...change});
    expect(await readList(listName)).toEqual([{...record, ...change}]);
  });

  test('editing a deleted record rejects instead of dropping the input', async () => {
    await deleteRecord(repository, record);
    await expect(saveRecord(repository, job.id, record.id, input)).rejects.toMatchObject({
      code: 'gone',
    });
  });

  test('adding to a deleted job reports that it no longer exists', async () => {
    await deleteJob(repository, job.id);
    await expect(saveRecord(repository, job.id, null, input)).rejects.toMatchObject({code: 'gone'});
  });
});

test('defects sort open before resolved, then from critical to note', async () => {
  const expected = [
    {status: 'open', severity: 'critical'},
    {status: 'open', severity: 'minor'},
    {status: 'open', severity: 'note'},
    {status: 'resolved', severity: 'critical'},
    {status: 'resolved', severity: 'major'},
  ];
  for (const fields of [...expected].reverse()) {
    await saveDefect(repository, job.id, null, {...DEFECT, ...fields});
  }
  expect(sortDefects(await readList('defects'))).toMatchObject(expected);
});

describe('a resolved defect', () => {
  let defect;

  beforeEach(async () => {
    await saveDefect(repository, job.id, null, {...DEFECT, status: 'resolved'});
    [defect] = await readList('defects');
    device.advanceMinutes(60);
  });

  test('keeps its resolution time when it is edited', async () => {
    await saveDefect(repository, job.id, defect.id, {...DEFECT, status: 'resolved', title: 'Drip'});
    expect(await readList('defects')).toMatchObject([{title: 'Drip', resolvedAt: START_TIME}]);
  });

  test('loses its resolution time when it is reopened', async () => {
    await setResolution(repository, defect, getResolution(repository, 'open', defect));
    expect(await readList('defects')).toMatchObject([{status: 'open', resolvedAt: null}]);
  });
});

test('a defect links each photo of its own job once', async () => {
  const photo = await capturePhoto(device, job);
  const otherJobPhoto = await capturePhoto(device, await addJob(device));
  await saveDefect(repository, job.id, null, {
    ...DEFECT,
    photoIds: [photo.id, otherJobPhoto.id, photo.id],
  });
  expect(await readList('defects')).toMatchObject([{photoIds: [photo.id]}]);
});

test('a reading does not link a photo of another job', async () => {
  const otherJobPhoto = await capturePhoto(device, await addJob(device));
  await saveReading(repository, job.id, null, {...READING, photoId: otherJobPhoto.id});
  expect(await readList('readings')).toMatchObject([{photoId: null}]);
});

test.each([
  ['1,5', '1,5'],
  ['1.5', '1,5'],
  ['0,0004', '0,0004'],
  ['0,30', '0,30'],
  ['-12,5', '-12,5'],
  ['> 999', '>999'],
  ['999999999999999', '999999999999999'],
])('the reading %j prints as %j after reopening and saving', async (value, expected) => {
  const german = getLocale('de');
  const schema = createReadingFormSchema(german);
  const values = {...toReadingFormValues(german), name: 'L1', unit: 'V', value};
  await saveReading(repository, job.id, null, schema.parse(values));
  const [saved] = await readList('readings');
  await saveReading(repository, job.id, saved.id, schema.parse(toReadingFormValues(german, saved)));
  const [resaved] = await readList('readings');
  expect(german.format.reading(resaved)).toBe(`${expected}\u00a0V`);
});
