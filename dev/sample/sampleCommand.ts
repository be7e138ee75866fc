import {copyFile, mkdir, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {exportBackup} from '../../src/data/backup/exporting.ts';
import {listReportPhotos, zipOriginals} from '../../src/data/photos/exporting.ts';
import {createReport} from '../../src/data/reports/reports.ts';
import {getLocale} from '../../src/i18n/locale.ts';
import {REPORT_TYPES, type ReportType} from '../../src/types/report.ts';
import {loadBakeryJob} from '../demo/index.ts';
import {
  formatError,
  readJsonFile,
  resolveArgumentPath,
  runCommand,
  withScratchApp,
} from '../sample/commandLine.ts';
import {jobFileSchema} from '../sample/jobFile.ts';
import {getAppLocale, type HeadlessApp} from '../sample/loadContext.ts';
import {languageSchema, loadJob, type LoadedJob} from '../sample/loadJob.ts';

const DEFAULT_OUTPUT_DIRECTORY = 'build/sample';
const USAGE = `Usage: npm run -s sample -- [JOB.json] [--type TYPE] [--language CODE] [--out DIR]
  JOB.json    default: the demo job
  --type      ${REPORT_TYPES.join(', ')}; default: full
  --language  ${languageSchema.options.join(', ')}; default: the job's report language
  --out       receives report.pdf, originals.zip and backup.zip; default: ${DEFAULT_OUTPUT_DIRECTORY}`;

const optionsSchema = z.object({
  arguments: z.array(z.string()).max(1, 'Expected at most one JOB.json'),
  type: z.enum(REPORT_TYPES).default('full'),
  language: languageSchema.optional(),
  out: z.string().default(DEFAULT_OUTPUT_DIRECTORY),
  help: z.boolean().default(false),
});

const parseOptions = (): z.infer<typeof optionsSchema> => {
  try {
    const {values, positionals} = parseArgs({
      allowPositionals: true,
      options: {
        type: {type: 'string'},
        language: {type: 'string'},
        out: {type: 'string'},
        help: {type: 'boolean', short: 'h'},
      },
    });
    return optionsSchema.parse({...values, arguments: positionals});
  } catch (error) {
    throw new Error(`${formatError(error)}\n${USAGE}`);
  }
};

const loadJobFile = async (app: HeadlessApp, path: string): Promise<LoadedJob> =>
  loadJob(app, await readJsonFile(path, jobFileSchema), dirname(path));

/** The data layer returns null for a cancelled task, and this command cancels none. */
const requireResult = <T>(result: T | null): T => {
  if (result === null) {
    throw new Error('The task was cancelled unexpectedly');
  }
  return result;
};

const writeReport = async (
  {repository, store}: HeadlessApp,
  request: {jobId: string; type: ReportType; language: string},
  outputPath: string,
): Promise<void> => {
  const {companyName, technicianName} = store.getState().settings;
  const report = await createReport(repository, {...request, companyName, technicianName});
  await copyFile(repository.resolvePath(requireResult(report).filePath), outputPath);
};

const writeOriginals = async (
  {repository}: HeadlessApp,
  {jobId, language}: {jobId: string; language: string},
  outputPath: string,
): Promise<void> => {
  const photos = await listReportPhotos(repository, jobId);
  if (photos.length === 0) {
    // A zip from an earlier run would pass for this job's.
    await rm(outputPath, {force: true});
    return;
  }
  const zip = await zipOriginals(repository, jobId, photos, getLocale(language));
  await copyFile(requireResult(zip).file.path, outputPath);
};

const writeBackup = async (app: HeadlessApp, outputPath: string): Promise<void> => {
  const {settings} = app.store.getState();
  const backup = await exportBackup(app.repository, settings, getAppLocale(app));
  await copyFile(requireResult(backup).path, outputPath);
};

const printSummary = ({photos, refused, importMs}: LoadedJob, reportMs: number): void => {
  const importedPhotos = photos
    .filter(photo => photo !== null)
    .map(({file, sha256, width, height, takenAt}) => ({file, sha256, width, height, takenAt}));
  console.log(JSON.stringify({photos: importedPhotos, refused, importMs, reportMs}));
};

const runSample = async (): Promise<void> => {
  const options = parseOptions();
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const [jobPath] = options.arguments.map(resolveArgumentPath);
  const outputDirectory = resolveArgumentPath(options.out);

  await withScratchApp(async app => {
    const job = await (jobPath ? loadJobFile(app, jobPath) : loadBakeryJob(app));
    const language = options.language ?? job.reportLanguage;
    const request = {jobId: job.jobId, type: options.type, language};
    await mkdir(outputDirectory, {recursive: true});

    const reportStart = performance.now();
    await writeReport(app, request, join(outputDirectory, 'report.pdf'));
    const reportMs = Math.round(performance.now() - reportStart);
    await writeOriginals(app, request, join(outputDirectory, 'originals.zip'));
    await writeBackup(app, join(outputDirectory, 'backup.zip'));
    printSummary(job, reportMs);
  });
};

runCommand(runSample);
