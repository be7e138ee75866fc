import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {removePath} from '../../../dev/node/files';
import {startDeviceServer} from '../../../dev/server';
import {createDeviceActions} from '../../../dev/server/api';

const EXTERNAL_URL = /^(https?|wss?):\/\/(?!127\.0\.0\.1[:/])/;

const collectProblems = context => {
  const problems: string[] = [];
  context.on('console', message => {
    if (message.type() === 'error') {
      problems.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', webError => {
    problems.push(`Page error: ${webError.error().stack || webError.error().message}`);
  });
  // Intercepting would slow down every service call. Chromium's launch options do the blocking.
  const checkUrl = url => {
    if (EXTERNAL_URL.test(url)) {
      problems.push(`External request: ${url}`);
    }
  };
  context.on('request', request => checkUrl(request.url()));
  context.on('page', page => page.on('websocket', socket => checkUrl(socket.url())));
  return problems;
};

/** A device server with its own directory, and a browser page for it. */
export const createBrowserDevice = async (
  browser,
  {viewport, hasTouch, locale, timezoneId, actionTimeout},
) => {
  const buildDirectory = process.env.CHALKLINE_BUILD_DIR;
  if (!buildDirectory) {
    throw new Error('CHALKLINE_BUILD_DIR is not set: the global setup has not run');
  }
  const deviceDirectory = await mkdtemp(join(tmpdir(), 'chalkline-device-'));
  const state = {locales: [locale], timeZone: timezoneId};
  // The worker's browser also prints the PDFs.
  const server = await startDeviceServer({deviceDirectory, buildDirectory, browser, state});
  const context = await browser.newContext({
    baseURL: server.url,
    viewport,
    hasTouch,
    locale,
    timezoneId,
  });
  context.setDefaultTimeout(actionTimeout);
  const problems = collectProblems(context);
  const page = await context.newPage();
  const isPageLoaded = () => page.url().startsWith(server.url);

  return {
    services: server.services,
    page,
    problems,
    launchApp: () =>
      isPageLoaded() ? page.evaluate(() => window.device.restartApp()) : page.goto('/'),
    /** Stops the app and erases the device. The page stays loaded. */
    resetDevice: async () => {
      if (isPageLoaded()) {
        await page.evaluate(() => window.device.stopApp());
      }
      await page.setViewportSize(viewport);
      await createDeviceActions(server.services).reset();
    },
    close: async () => {
      await context.close();
      await server.close();
      await removePath(deviceDirectory);
    },
  };
};
