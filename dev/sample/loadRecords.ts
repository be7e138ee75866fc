import {createDefectFormSchema} from '../../src/data/defects/input.ts';
import {saveDefect} from '../../src/data/defects/writes.ts';
import {readJobRecords} from '../../src/data/jobs/records.ts';
import {createMaterialFormSchema} from '../../src/data/materials/input.ts';
import {saveMaterial} from '../../src/data/materials/writes.ts';
import {createReadingFormSchema} from '../../src/data/readings/input.ts';
import {saveReading} from '../../src/data/readings/writes.ts';
import {createSignatureFormSchema, saveSignature} from '../../src/data/signatures/signing.ts';
import {saveTimeEntry} from '../../src/data/timer/entries.ts';
import {pauseTimer, startTimer} from '../../src/data/timer/timer.ts';
import type {Locale} from '../../src/i18n/locale.ts';
import {createSignatureStrokes} from './handwriting.ts';
import type {JobFile} from './jobFile.ts';
import {getAppLocale, getRepositoryAt, parseTimestamp, type HeadlessApp} from './loadContext.ts';
import {findPhotoId, type LoadedPhotos} from './loadPhotos.ts';

/** The JSON number 1.234 is unambiguous, while the text "1.234" is not in German. */
const toTypedDecimal = (value: string | number, {language}: Locale): string =>
  typeof value === 'number' ? String(value).replace('.', language.decimalMark) : value;

export const addTimeEntry = async (
  app: HeadlessApp,
  jobId: string,
  {startedAt, endedAt, source}: JobFile['timeEntries'][number],
): Promise<void> => {
  if (source === 'form') {
    await saveTimeEntry(app.repository, jobId, null, {
      startedAt: parseTimestamp(app, startedAt),
      endedAt: endedAt ? parseTimestamp(app, endedAt) : null,
    });
    return;
  }
  await startTimer(getRepositoryAt(app, startedAt), jobId);
  if (endedAt) {
    await pauseTimer(getRepositoryAt(app, endedAt), jobId);
  }
};

export const addDefect = (
  app: HeadlessApp,
  jobId: string,
  item: JobFile['defects'][number],
  photos: LoadedPhotos,
): Promise<void> => {
  const photoIds = item.photos.flatMap(index => findPhotoId(photos, index) ?? []);
  const input = createDefectFormSchema(getAppLocale(app)).parse({...item, photoIds});
  return saveDefect(getRepositoryAt(app, item.at), jobId, null, input);
};

export const addReading = (
  app: HeadlessApp,
  jobId: string,
  item: JobFile['readings'][number],
  photos: LoadedPhotos,
): Promise<void> => {
  const locale = getAppLocale(app);
  const input = createReadingFormSchema(locale).parse({
    ...item,
    value: toTypedDecimal(item.value, locale),
    bound: null,
    photoId: findPhotoId(photos, item.photo) ?? null,
  });
  return saveReading(getRepositoryAt(app, item.at), jobId, null, input);
};

export const addMaterial = (
  app: HeadlessApp,
  jobId: string,
  item: JobFile['materials'][number],
): Promise<void> => {
  const locale = getAppLocale(app);
  const input = createMaterialFormSchema(locale).parse({
    ...item,
    quantity: toTypedDecimal(item.quantity, locale),
  });
  return saveMaterial(app.repository, jobId, null, input);
};

export const addSignature = async (
  app: HeadlessApp,
  jobId: string,
  item: JobFile['signatures'][number],
  language: string,
): Promise<void> => {
  const strokes = createSignatureStrokes(item.signerName);
  const input = createSignatureFormSchema(getAppLocale(app)).parse({...item, strokes});
  const records = await readJobRecords(app.repository, jobId);
  await saveSignature(getRepositoryAt(app, item.at), records, input, language);
};
