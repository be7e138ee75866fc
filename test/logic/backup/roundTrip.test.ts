import fc from 'fast-check';
import {saveDefect} from '../../../src/data/defects/writes';
import {saveMaterial} from '../../../src/data/materials/writes';
import {editPhotos} from '../../../src/data/photos/edits';
import {saveMarkup} from '../../../src/data/photos/markup';
import {saveReading} from '../../../src/data/readings/writes';
import {completeJob, startTimer} from '../../../src/data/timer/timer';
import {DEFECT_STATUSES, SEVERITIES} from '../../../src/types/findings';
import {PHOTO_CATEGORIES} from '../../../src/types/photo';
import {normalizeLine} from '../../../src/utils/text';
import {exportToFile, importBackup} from '../../support/backups';
import {bootDevice} from '../../support/device';
import {createJpeg} from '../../support/images';
import {addJob, addLogo, addPhoto, addReport, addSignature, ARROW} from '../../support/records';
import {readStoredState} from '../../support/storedState';

const text = fc
  .oneof(fc.string({unit: 'grapheme'}), fc.string())
  .map(normalizeLine)
  .filter(Boolean);
const language = fc.constantFrom('en', 'de', 'pl');
const decimals = fc.nat({max: 6});
const createNumberArbitrary = (min, max) =>
  fc.integer({min: min * 1e6, max: max * 1e6}).map(value => value / 1e6);
const createListArbitrary = item => fc.array(item, {maxLength: 3});
const point = fc.tuple(createNumberArbitrary(0, 1), createNumberArbitrary(0, 1));

const photoArbitrary = fc.record({
  trailingBytes: fc.uint8Array(),
  markup: createListArbitrary(
    fc.record({from: point, to: point}).map(points => ({...ARROW, ...points})),
  ),
  edit: fc.record({
    category: fc.constantFrom(...PHOTO_CATEGORIES),
    comment: fc.option(text),
    inReport: fc.boolean(),
    latitude: createNumberArbitrary(-90, 90),
    longitude: createNumberArbitrary(-180, 180),
  }),
});

const jobArbitrary = fc.record({
  fields: fc.record({
    title: text,
    customerName: text,
    siteAddress: fc.option(text),
    notes: fc.option(text),
    reportLanguage: fc.option(language),
  }),
  workedMinutes: createListArbitrary(fc.nat({max: 2000})),
  photos: createListArbitrary(photoArbitrary),
  defects: createListArbitrary(
    fc.record({
      title: text,
      description: text,
      severity: fc.constantFrom(...SEVERITIES),
      status: fc.constantFrom(...DEFECT_STATUSES),
    }),
  ),
  readings: createListArbitrary(
    fc.record({
      name: text,
      bound: fc.constantFrom(null, '<', '>'),
      value: createNumberArbitrary(-999, 999),
      decimals,
      unit: text,
      note: fc.option(text),
    }),
  ),
  materials: createListArbitrary(
    fc.record({
      name: text,
      partNumber: fc.option(text),
      quantity: createNumberArbitrary(1, 999),
      decimals,
      unit: text,
    }),
  ),
  isSigned: fc.boolean(),
  hasReport: fc.boolean(),
});

const deviceArbitrary = fc.record({
  jobs: createListArbitrary(jobArbitrary),
  hasLogo: fc.boolean(),
  settings: fc.record({
    companyName: fc.option(text),
    technicianName: fc.option(text),
    appLanguage: language,
    reportLanguage: language,
  }),
});

const addGeneratedJob = async (device, generated) => {
  const {repository} = device;
  const job = await addJob(device, generated.fields);
  for (const minutes of generated.workedMinutes) {
    await startTimer(repository, job.id);
    device.advanceMinutes(minutes);
    await completeJob(repository, job.id);
  }
  const photoIds = [];
  for (const {trailingBytes, markup, edit} of generated.photos) {
    const bytes = Buffer.concat([await createJpeg(), trailingBytes]);
    const {id} = await addPhoto(device, job, {bytes, beforePhotoId: photoIds.at(-1)});
    await editPhotos(repository, job.id, [id], edit);
    await saveMarkup(repository, id, markup);
    photoIds.push(id);
  }
  for (const defect of generated.defects) {
    await saveDefect(repository, job.id, null, {...defect, photoIds});
  }
  for (const reading of generated.readings) {
    await saveReading(repository, job.id, null, {...reading, photoId: photoIds[0] ?? null});
  }
  for (const material of generated.materials) {
    await saveMaterial(repository, job.id, null, material);
  }
  if (generated.isSigned) {
    await addSignature(device, job);
  }
  if (generated.hasReport) {
    await addReport(device, job);
  }
};

test('export followed by import returns every record and every byte', async () => {
  await fc.assert(
    fc.asyncProperty(deviceArbitrary, async ({jobs, hasLogo, settings}) => {
      const source = await bootDevice();
      await source.saveSettings({...settings});
      for (const job of jobs) {
        await addGeneratedJob(source, job);
      }
      if (hasLogo) {
        await addLogo(source);
      }
      const target = await bootDevice();
      await importBackup(target, await exportToFile(source));
      expect(await readStoredState(target)).toEqual(await readStoredState(source));
    }),
    {numRuns: 12, endOnFailure: true},
  );
});
