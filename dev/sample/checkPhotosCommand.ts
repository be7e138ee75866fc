import {join} from 'node:path';
import {z} from 'zod';
import {importPhoto} from '../../src/data/photos/importing.ts';
import type {Photo} from '../../src/types/photo.ts';
import {
  formatError,
  readJsonFile,
  resolveArgumentPath,
  runCommand,
  withScratchApp,
} from '../sample/commandLine.ts';
import {jobFileSchema} from '../sample/jobFile.ts';
import {parseTimestamp, withFileCopy, type HeadlessApp} from '../sample/loadContext.ts';
import {loadJob} from '../sample/loadJob.ts';

const USAGE = 'Usage: npm run check:photos -- DIR\n  DIR holds the photos and their expected.json';
/** expected.json rounds coordinates to six decimal places. */
const TOLERANCE = 1e-6;

const expectationSchema = z.object({
  file: z.string(),
  sha256: z.string(),
  uprightWidth: z.number(),
  uprightHeight: z.number(),
  takenAtLocal: z.string().nullable(),
  utcOffset: z.string().nullable(),
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
});
type Expectation = z.infer<typeof expectationSchema>;

const isMatch = (actual: unknown, expected: unknown): boolean =>
  typeof actual === 'number' && typeof expected === 'number'
    ? Math.abs(actual - expected) <= TOLERANCE
    : actual === expected;

/** Each photo gets its own job, so that two files with equal bytes are not duplicates. */
const importIntoNewJob = async (
  app: HeadlessApp,
  baseDirectory: string,
  file: string,
): Promise<Photo> => {
  const {repository} = app;
  const jobFile = jobFileSchema.parse({job: {title: file, customerName: 'Photo check'}});
  const {jobId} = await loadJob(app, jobFile, baseDirectory);
  return withFileCopy({repository, baseDirectory}, file, path =>
    importPhoto(repository, path, {jobId, category: 'work', withPosition: true}),
  );
};

const listMismatches = async (
  app: HeadlessApp,
  directory: string,
  expectation: Expectation,
): Promise<string[]> => {
  const {services, resolvePath} = app.repository;
  const {takenAtLocal, utcOffset} = expectation;
  const photo = await importIntoNewJob(app, directory, expectation.file);
  const storedSha256 = await services.hash.ofFile(resolvePath(photo.originalPath));
  const expectedTakenAt = takenAtLocal && parseTimestamp(app, takenAtLocal + (utcOffset ?? ''));
  const comparisons: [field: string, actual: unknown, expected: unknown][] = [
    ['sha256', photo.sha256, expectation.sha256],
    ['sha256 of the stored original', storedSha256, expectation.sha256],
    ['width', photo.width, expectation.uprightWidth],
    ['height', photo.height, expectation.uprightHeight],
    ['takenAt', photo.takenAt, expectedTakenAt],
    ['latitude', photo.latitude, expectation.latitude],
    ['longitude', photo.longitude, expectation.longitude],
    ['hasThumbnail', photo.thumbPath !== null, true],
  ];
  return comparisons
    .filter(([, actual, expected]) => !isMatch(actual, expected))
    .map(([field, actual, expected]) => `${field} is ${actual}, expected ${expected}`);
};

const checkPhotos = async (): Promise<void> => {
  const [directory, ...extraArguments] = process.argv.slice(2).map(resolveArgumentPath);
  if (!directory || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  const expectations = await readJsonFile(
    join(directory, 'expected.json'),
    z.array(expectationSchema).min(1),
  );

  let passCount = 0;
  await withScratchApp(async app => {
    for (const expectation of expectations) {
      const mismatches = await listMismatches(app, directory, expectation).catch(error => [
        formatError(error),
      ]);
      if (mismatches.length === 0) {
        passCount += 1;
        console.log(`ok    ${expectation.file}`);
      } else {
        process.exitCode = 1;
        console.log(`FAIL  ${expectation.file}: ${mismatches.join('; ')}`);
      }
    }
  });
  console.log(`${passCount} of ${expectations.length} photos passed`);
};

runCommand(checkPhotos);
