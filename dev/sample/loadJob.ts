import {z} from 'zod';
import {createJobFormSchema, createWorkDoneFormSchema} from '../../src/data/jobs/input.ts';
import {createJob, editJob} from '../../src/data/jobs/writes.ts';
import {createCompanyFormSchema} from '../../src/data/settings/input.ts';
import {setLogo} from '../../src/data/settings/logo.ts';
import {completeJob} from '../../src/data/timer/timer.ts';
import {LANGUAGES} from '../../src/i18n/languages.ts';
import type {Job} from '../../src/types/job.ts';
import type {JobFile, JobFileSettings} from './jobFile.ts';
import {
  getAppLocale,
  getRepositoryAt,
  trySaveItem,
  withFileCopy,
  type HeadlessApp,
  type LoadContext,
  type Refusal,
} from './loadContext.ts';
import {loadMarkup, loadPhotos, type LoadedPhotos} from './loadPhotos.ts';
import {addDefect, addMaterial, addReading, addSignature, addTimeEntry} from './loadRecords.ts';

export const languageSchema = z.enum(LANGUAGES.map(({code}) => code));

export interface LoadedJob {
  jobId: string;
  /** The job's own report language, or else the default from the settings. */
  reportLanguage: string;
  photos: LoadedPhotos;
  refused: Refusal[];
  /** The duration of the photo imports. */
  importMs: number;
}

const loadSettings = async (context: LoadContext, settings: JobFileSettings): Promise<void> => {
  for (const key of ['appLanguage', 'reportLanguage'] as const) {
    if (settings[key]) {
      await trySaveItem(context, key, () =>
        context.saveSettings({[key]: languageSchema.parse(settings[key])}),
      );
    }
  }
  await trySaveItem(context, settings.companyName, () =>
    context.saveSettings(createCompanyFormSchema(getAppLocale(context)).parse(settings)),
  );
  if (settings.logo) {
    await trySaveItem(context, settings.logo, () =>
      withFileCopy(context, settings.logo, path => setLogo(context.repository, path)),
    );
  }
};

const addJob = async (app: HeadlessApp, values: JobFile['job']): Promise<Job> => {
  const locale = getAppLocale(app);
  const repository = getRepositoryAt(app, values.at);
  const reportLanguage = values.reportLanguage || null;
  const input = createJobFormSchema(locale).parse({...values, reportLanguage});
  const workDone = createWorkDoneFormSchema(locale).parse(values);
  const ignoresFreeLimit = true;
  const job = await createJob(repository, input, ignoresFreeLimit);
  await editJob(repository, job.id, workDone);
  return job;
};

/**
 * Enters a job through the app's form schemas and data functions. An invalid item is listed in
 * `refused`; an invalid `job` rejects. File paths are absolute or relative to `baseDirectory`.
 */
export const loadJob = async (
  app: HeadlessApp,
  file: JobFile,
  baseDirectory: string,
): Promise<LoadedJob> => {
  const context: LoadContext = {...app, baseDirectory, refused: []};
  if (file.settings) {
    await loadSettings(context, file.settings);
  }
  const job = await addJob(app, file.job);
  const reportLanguage = job.reportLanguage ?? app.store.getState().settings.reportLanguage;

  const importStart = performance.now();
  const photos = await loadPhotos(context, job.id, file.photos);
  const importMs = Math.round(performance.now() - importStart);
  await loadMarkup(context, file.photos, photos);

  for (const item of file.timeEntries) {
    await trySaveItem(context, item.startedAt, () => addTimeEntry(app, job.id, item));
  }
  for (const item of file.defects) {
    await trySaveItem(context, item.title, () => addDefect(app, job.id, item, photos));
  }
  for (const item of file.readings) {
    await trySaveItem(context, item.name, () => addReading(app, job.id, item, photos));
  }
  for (const item of file.materials) {
    await trySaveItem(context, item.name, () => addMaterial(app, job.id, item));
  }
  if (file.job.completedAt) {
    await completeJob(getRepositoryAt(app, file.job.completedAt), job.id);
  }
  // Signatures come last, because any later change would mark them as outdated.
  for (const item of file.signatures) {
    await trySaveItem(context, item.signerName, () =>
      addSignature(app, job.id, item, reportLanguage),
    );
  }
  return {jobId: job.id, reportLanguage, photos, refused: context.refused, importMs};
};
