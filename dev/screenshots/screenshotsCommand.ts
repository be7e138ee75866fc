import {mkdir, mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Page} from 'playwright-core';
import sharp from 'sharp';
import {loadDemoJobs} from '../demo/index.ts';
import {launchChromium} from '../node/chromium.ts';
import {PROJECT_ROOT} from '../node/project.ts';
import {runCommand} from '../sample/commandLine.ts';
import {launchHeadlessApp} from '../sample/loadContext.ts';
import {buildApp} from '../server/build.ts';
import {startDeviceServer} from '../server/index.ts';
import {renderPdfPage} from './pdfPage.ts';

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'docs/images');
/** Time for images to decode and for the pressed state to clear. */
const RENDER_DELAY_MS = 1000;

const saveImage = async (name: string, png: Buffer): Promise<void> => {
  const path = join(OUTPUT_DIRECTORY, `${name}.webp`);
  await sharp(png).webp({quality: 85}).toFile(path);
  console.log(path);
};

const captureScreens = async (page: Page): Promise<void> => {
  const tapButton = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', {name, exact: true}).click();
  const saveScreenshot = async (name: string): Promise<void> => {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await saveImage(name, await page.screenshot());
  };

  await page.getByRole('timer').waitFor();
  await saveScreenshot('jobs');
  await tapButton(/Parkside Guesthouse/);
  await saveScreenshot('job');
  await tapButton('Back');
  await tapButton(/Bäckerei Lindner/);
  await tapButton('Camera');
  await page.getByRole('checkbox', {name: 'Before'}).click();
  await saveScreenshot('camera');
  await tapButton('Close');
  await tapButton(/^Photo 2,/);
  await tapButton('Markup');
  await page.getByRole('img', {name: 'Photo to draw on'}).waitFor();
  await saveScreenshot('markup');
  await tapButton('Close');
  await tapButton('Back');

  await tapButton('Reports');
  await tapButton('Create PDF');
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton('Share')]);
  const pdf = await readFile(await download.path());
  for (const pageNumber of [1, 2]) {
    await saveImage(`report-${pageNumber}`, await renderPdfPage(page, pdf, pageNumber));
  }
};

/** Writes the README's images from the demo jobs. */
const createScreenshots = async (): Promise<void> => {
  const tempDirectory = await mkdtemp(join(tmpdir(), 'chalkline-screenshots-'));
  const buildDirectory = join(tempDirectory, 'build');
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await buildApp(buildDirectory);
  const browser = await launchChromium();
  const server = await startDeviceServer({
    deviceDirectory: join(tempDirectory, 'device'),
    buildDirectory,
    browser,
  });
  try {
    await loadDemoJobs(await launchHeadlessApp(server.services));
    const page = await browser.newPage({
      viewport: {width: 390, height: 800},
      deviceScaleFactor: 2,
      locale: 'en-GB',
    });
    await page.goto(server.url);
    await captureScreens(page);
  } finally {
    await server.close();
    await browser.close();
    await rm(tempDirectory, {recursive: true});
  }
};

runCommand(createScreenshots);
