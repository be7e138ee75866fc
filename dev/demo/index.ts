import {withTempDir} from '../../src/data/tempFiles.ts';
import type {Timestamp} from '../../src/utils/timestamp.ts';
import {jobFileSchema, type JobFileInput} from '../sample/jobFile.ts';
import type {HeadlessApp} from '../sample/loadContext.ts';
import {loadJob, type LoadedJob} from '../sample/loadJob.ts';
import {createBakeryJob, createBoilerJob, createLightingJob, DEMO_SETTINGS} from './jobs.ts';
import {writeDemoPictures} from './pictures.ts';

/**
 * Loads a job whose relative file paths name demo pictures, such as `boiler.jpg` or `logo.png`.
 * Rejects if the app refuses an item.
 */
export const seedJob = (app: HeadlessApp, input: JobFileInput): Promise<LoadedJob> =>
  withTempDir(app.repository, async directory => {
    const file = jobFileSchema.parse(input);
    await writeDemoPictures(directory, [
      file.settings?.logo,
      ...file.photos.map(photo => photo.file),
    ]);
    const job = await loadJob(app, file, directory);
    if (job.refused.length > 0) {
      throw new Error(
        `The app refused items of "${file.job.title}": ${JSON.stringify(job.refused)}`,
      );
    }
    return job;
  });

const loadDemoJob = (
  app: HeadlessApp,
  createJobFile: (now: Timestamp) => JobFileInput,
): Promise<LoadedJob> => {
  const hasCompany = app.store.getState().settings.companyName !== null;
  const settings = hasCompany ? undefined : DEMO_SETTINGS;
  return seedJob(app, {...createJobFile(app.repository.now()), settings});
};

export const loadBakeryJob = (app: HeadlessApp): Promise<LoadedJob> =>
  loadDemoJob(app, createBakeryJob);

/** Adds three jobs to the existing ones, and the demo company if no company name is set. */
export const loadDemoJobs = async (app: HeadlessApp): Promise<void> => {
  for (const createJobFile of [createLightingJob, createBakeryJob, createBoilerJob]) {
    await loadDemoJob(app, createJobFile);
  }
};
