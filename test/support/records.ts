import {saveDefect} from '../../src/data/defects/writes';
import {createJobFormSchema, toJobFormValues} from '../../src/data/jobs/input';
import {readJobRecords} from '../../src/data/jobs/records';
import {createJob} from '../../src/data/jobs/writes';
import {saveMaterial} from '../../src/data/materials/writes';
import {makeCopies} from '../../src/data/photos/copies';
import {saveMarkup} from '../../src/data/photos/markup';
import {storeOriginal} from '../../src/data/photos/store';
import {saveReading} from '../../src/data/readings/writes';
import {createReport} from '../../src/data/reports/reports';
import {setLogo} from '../../src/data/settings/logo';
import {saveSignature} from '../../src/data/signatures/signing';
import {photoTable} from '../../src/data/tables';
import {pauseTimer, startTimer} from '../../src/data/timer/timer';
import {getLocale} from '../../src/i18n/locale';
import {createJpeg, writeTempFile} from './images';

export const ENGLISH = getLocale('en');

export const DEFECT = {
  title: 'Leak',
  description: '',
  severity: 'major',
  status: 'open',
  photoIds: [],
};
export const READING = {
  name: 'pressure',
  bound: null,
  value: 1.5,
  decimals: 2,
  unit: 'bar',
  note: null,
  photoId: null,
};
export const MATERIAL = {
  name: 'Valve',
  partNumber: 'V-15',
  quantity: 2,
  decimals: 0,
  unit: 'piece',
};
export const ARROW = {
  kind: 'arrow',
  color: 'red',
  weight: 'thick',
  from: [0.9, 0.9],
  to: [0.1, 0.1],
};
const STROKE = {
  kind: 'pen',
  color: 'black',
  weight: 'medium',
  points: [
    [0.1, 0.5],
    [0.9, 0.4],
  ],
};

export const addJob = ({repository}, fields = {}, isPro = true) => {
  const values = toJobFormValues({title: 'Boiler service', customerName: 'Acme', ...fields});
  return createJob(repository, createJobFormSchema(ENGLISH).parse(values), isPro);
};

export const readRecords = (device, job) => readJobRecords(device.repository, job.id);
export const readPhoto = (device, photo) => photoTable.get(device.repository.db, photo.id);

/** Stores a camera photo without making its copies. */
export const capturePhoto = async (device, job, {bytes, ...fields} = {}) =>
  storeOriginal(device.repository, writeTempFile(device, bytes ?? (await createJpeg())), {
    jobId: job.id,
    category: 'work',
    source: 'camera',
    ...fields,
  });

export const addPhoto = async (device, job, options?) => {
  const photo = await capturePhoto(device, job, options);
  await makeCopies(device.repository, photo.id);
  return readPhoto(device, photo);
};

export const addSignature = async (device, job) =>
  saveSignature(
    device.repository,
    await readRecords(device, job),
    {signerName: 'Anna Nowak', role: 'customer', strokes: [STROKE]},
    'en',
  );

export const addReport = (device, job) =>
  createReport(device.repository, {
    jobId: job.id,
    type: 'full',
    language: 'en',
    companyName: null,
    technicianName: null,
  });

export const addLogo = async (device, imageOptions?) => {
  const pickedPath = writeTempFile(device, await createJpeg(imageOptions));
  await setLogo(device.repository, pickedPath);
  await device.services.files.remove(pickedPath);
};

/** Adds a job that has every record type, link type and file type, and returns its records. */
export const addPopulatedJob = async (device, fields?) => {
  const {repository} = device;
  const job = await addJob(device, fields);
  await startTimer(repository, job.id);
  device.advanceMinutes(30);
  await pauseTimer(repository, job.id);
  const beforePhoto = await addPhoto(device, job, {category: 'before'});
  await addPhoto(device, job, {
    category: 'after',
    beforePhotoId: beforePhoto.id,
    bytes: await createJpeg({width: 80}),
  });
  await saveMarkup(repository, beforePhoto.id, [ARROW]);
  await saveDefect(repository, job.id, null, {...DEFECT, photoIds: [beforePhoto.id]});
  await saveReading(repository, job.id, null, {...READING, photoId: beforePhoto.id});
  await saveMaterial(repository, job.id, null, MATERIAL);
  await addSignature(device, job);
  await addReport(device, job);
  return readRecords(device, job);
};
