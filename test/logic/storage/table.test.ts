import {randomUUID} from 'node:crypto';
import {countRows} from '../../../src/data/database';
import {materialTable} from '../../../src/data/tables';
import {bootDevice} from '../../support/device';
import {addJob, MATERIAL} from '../../support/records';

/** More than the 999 parameters of one statement. */
const ROW_COUNT = 1001;

let db, job, materials, ids;

beforeEach(async () => {
  const device = await bootDevice();
  ({db} = device.repository);
  job = await addJob(device);
  ids = Array.from({length: ROW_COUNT}, () => randomUUID());
  materials = ids.map(id => ({...MATERIAL, id, jobId: job.id}));
  await materialTable.insertMany(db, materials);
});

test('insertMany stores all records in order', async () => {
  expect(await materialTable.ofJob(db, job.id)).toEqual(materials);
});

test('updateMany changes all listed rows and no other', async () => {
  await materialTable.updateMany(db, ids.slice(1), {name: 'Pipe'});
  expect(await countRows(db, 'materials WHERE name = ?', ['Pipe'])).toBe(ROW_COUNT - 1);
});

test('removeMany deletes all listed rows and no other', async () => {
  await materialTable.removeMany(db, ids.slice(1));
  expect(await materialTable.ofJob(db, job.id)).toEqual([materials[0]]);
});
