import {rmSync} from 'node:fs';
import {deleteDefect, saveDefect} from '../../../src/data/defects/writes';
import {editJob} from '../../../src/data/jobs/writes';
import {deleteMaterial, saveMaterial} from '../../../src/data/materials/writes';
import {deletePhotos, editPhotos} from '../../../src/data/photos/edits';
import {saveMarkup} from '../../../src/data/photos/markup';
import {verifyPhotos} from '../../../src/data/photos/verify';
import {deleteReading, saveReading} from '../../../src/data/readings/writes';
import {listOutdatedSignatureIds} from '../../../src/data/signatures/signing';
import {deleteTimeEntry, saveTimeEntry} from '../../../src/data/timer/entries';
import {completeJob, startTimer} from '../../../src/data/timer/timer';
import {exportToFile, importBackup} from '../../support/backups';
import {bootDevice} from '../../support/device';
import {addPopulatedJob, addReport, addSignature} from '../../support/records';

let device, repository, job, timeEntry, photo, defect, reading, material, signature;

beforeEach(async () => {
  device = await bootDevice();
  repository = device.repository;
  const records = await addPopulatedJob(device);
  job = records.job;
  [timeEntry] = records.timeEntries;
  [photo] = records.photos;
  [defect] = records.defects;
  [reading] = records.readings;
  [material] = records.materials;
  [signature] = records.signatures;
  device.advanceMinutes(10);
});

const listOutdatedIds = () => listOutdatedSignatureIds(repository, job.id);

test.each([
  {
    name: 'editing the job',
    change: () => editJob(repository, job.id, {title: 'Other'}),
    undo: () => editJob(repository, job.id, {title: job.title}),
  },
  {
    name: 'resetting markup',
    change: () => saveMarkup(repository, photo.id, []),
    undo: () => saveMarkup(repository, photo.id, photo.markup),
  },
  {
    name: 'excluding a photo from reports',
    change: () => editPhotos(repository, job.id, [photo.id], {inReport: false}),
    undo: () => editPhotos(repository, job.id, [photo.id], {inReport: true}),
  },
  {
    name: 'deleting a time entry',
    change: () => deleteTimeEntry(repository, timeEntry),
    undo: () => saveTimeEntry(repository, job.id, null, timeEntry),
  },
  {
    name: 'resolving a defect',
    change: () => saveDefect(repository, job.id, defect.id, {...defect, status: 'resolved'}),
    undo: () => saveDefect(repository, job.id, defect.id, defect),
  },
  {
    name: 'deleting a defect',
    change: () => deleteDefect(repository, defect),
    undo: () => saveDefect(repository, job.id, null, defect),
  },
  {
    name: 'deleting a reading',
    change: () => deleteReading(repository, reading),
    undo: () => saveReading(repository, job.id, null, reading),
  },
  {
    name: 'deleting a material',
    change: () => deleteMaterial(repository, material),
    undo: () => saveMaterial(repository, job.id, null, material),
  },
])('$name outdates the signature until it is undone', async ({change, undo}) => {
  await change();
  expect(await listOutdatedIds()).toEqual([signature.id]);

  await undo();
  expect(await listOutdatedIds()).toEqual([]);
});

test.each([
  ['deleting a photo', () => deletePhotos(repository, job.id, [photo.id])],
  ['starting the timer', () => startTimer(repository, job.id)],
])('%s outdates the signature', async (_name, change) => {
  await change();

  expect(await listOutdatedIds()).toEqual([signature.id]);
});

test.each([
  ['adding a second signature', () => addSignature(device, job)],
  ['finishing the job', () => completeJob(repository, job.id)],
  ['changing the report language', () => editJob(repository, job.id, {reportLanguage: 'pl'})],
  ['editing the private notes', () => editJob(repository, job.id, {notes: 'Key safe 4711'})],
  ['creating a PDF', () => addReport(device, job)],
  ['restoring a backup', async () => importBackup(device, await exportToFile(device))],
])('%s does not outdate the signature', async (_name, change) => {
  await change();

  expect(await listOutdatedIds()).toEqual([]);
});

test('a failed verification does not outdate the signature', async () => {
  rmSync(repository.resolvePath(photo.originalPath));
  await verifyPhotos(repository, job.id, [photo]);

  expect(await listOutdatedIds()).toEqual([]);
});

test('signing again after an edit leaves only the first signature outdated', async () => {
  await editJob(repository, job.id, {title: 'Other'});
  await addSignature(device, job);

  expect(await listOutdatedIds()).toEqual([signature.id]);
});
