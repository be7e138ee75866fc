import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test as base, expect, type BrowserContext, type Page} from '@playwright/test';
import type {DeviceControls} from '../../../dev/browser/controls';
import {loadDemoJobs, seedJob} from '../../../dev/demo';
import type {NodeServices} from '../../../dev/node';
import {removePath} from '../../../dev/node/files';
import type {JobFileInput} from '../../../dev/sample/jobFile';
import {launchHeadlessApp, type HeadlessApp} from '../../../dev/sample/loadContext';
import type {LoadedJob} from '../../../dev/sample/loadJob';
import {startDeviceServer, type DeviceServer} from '../../../dev/server';
import {createDeviceActions} from '../../../dev/server/api';
import type {Settings} from '../../../src/redux/settings';

type AsyncControls = {
  [Name in keyof DeviceControls]: (
    ...args: Parameters<DeviceControls[Name]>
  ) => Promise<Awaited<ReturnType<DeviceControls[Name]>>>;
};

/** `setPhase`, `pressBack`, `getEvents` and `restartApp` need an open page; the other controls do not. */
export interface Device extends AsyncControls {
  services: NodeServices;
  directory: string;
  /** The data layer in Node. The first call must precede `page.goto`; reads work at any time. */
  getHeadlessApp(): Promise<HeadlessApp>;
  /** Call before `page.goto`. A photo's `file` is a demo picture such as `boiler.jpg`, or absolute. */
  seedJob(input: JobFileInput): Promise<LoadedJob>;
  /** Call before `page.goto`. */
  seedSettings(change: Partial<Settings>): Promise<void>;
}

interface Fixtures {
  deviceServer: DeviceServer;
  device: Device;
  /** Console errors, page errors and external requests. The test fails unless it ends empty. */
  pageProblems: string[];
}

const createDevice = (page: Page, {services, url}: DeviceServer): Device => {
  const actions = createDeviceActions(services);
  const isPageOpen = (): boolean => page.url().startsWith(url);
  let headlessApp: Promise<HeadlessApp> | undefined;

  /** Calls `window.device[name]`, or `fallback` before the first navigation. */
  const bindControl = <Name extends keyof DeviceControls>(
    name: Name,
    fallback?: (...args: Parameters<DeviceControls[Name]>) => unknown,
  ): AsyncControls[Name] =>
    (async (...args: Parameters<DeviceControls[Name]>) => {
      if (isPageOpen()) {
        await page.waitForFunction(() => 'device' in window);
        return page.evaluate(
          call => Reflect.apply(window.device[call.name], undefined, call.args),
          {
            name: name as keyof DeviceControls,
            args: args as unknown[],
          },
        );
      }
      if (!fallback) {
        throw new Error(`Call page.goto before device.${name}`);
      }
      return fallback(...args);
    }) as AsyncControls[Name];

  const getHeadlessApp = async (): Promise<HeadlessApp> => {
    if (!headlessApp && isPageOpen()) {
      throw new Error('Launch the headless app before page.goto: it reopens the database');
    }
    headlessApp ??= launchHeadlessApp(services);
    return headlessApp;
  };

  return {
    services,
    directory: services.disk.rootDirectory,
    getHeadlessApp,
    seedJob: async input => seedJob(await getHeadlessApp(), input),
    seedSettings: async change => (await getHeadlessApp()).saveSettings(change),
    getState: async () => ({...services.state}),
    setState: bindControl('setState', actions.setState),
    advanceClock: bindControl('advanceClock', durationMs =>
      actions.setState({clockOffsetMs: services.state.clockOffsetMs + durationMs}),
    ),
    alterOriginal: actions.alterOriginal,
    removeOriginal: actions.removeOriginal,
    loadDemoJobs: bindControl('loadDemoJobs', async () => loadDemoJobs(await getHeadlessApp())),
    reset: bindControl('reset', () => {
      headlessApp = undefined;
      return actions.reset();
    }),
    setPhase: bindControl('setPhase'),
    pressBack: bindControl('pressBack'),
    getEvents: bindControl('getEvents'),
    restartApp: bindControl('restartApp'),
  };
};

const EXTERNAL_URL = /^(https?|wss?):\/\/(?!127\.0\.0\.1[:/])/;

const collectProblems = (context: BrowserContext): string[] => {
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
  const checkUrl = (url: string): void => {
    if (EXTERNAL_URL.test(url)) {
      problems.push(`External request: ${url}`);
    }
  };
  context.on('request', request => checkUrl(request.url()));
  context.on('page', page => page.on('websocket', socket => checkUrl(socket.url())));
  return problems;
};

export const test = base.extend<Fixtures>({
  deviceServer: async ({browser, locale, timezoneId}, provide) => {
    const buildDirectory = process.env.CHALKLINE_BUILD_DIR;
    if (!buildDirectory) {
      throw new Error('CHALKLINE_BUILD_DIR is not set: the global setup has not run');
    }
    const deviceDirectory = await mkdtemp(join(tmpdir(), 'chalkline-device-'));
    const state = {locales: [locale ?? 'en-GB'], timeZone: timezoneId ?? 'UTC'};
    // The worker's browser also prints the PDFs.
    const server = await startDeviceServer({deviceDirectory, buildDirectory, browser, state});
    await provide(server);
    await server.close();
    await removePath(deviceDirectory);
  },
  baseURL: ({deviceServer}, provide) => provide(deviceServer.url),
  device: ({page, deviceServer}, provide) => provide(createDevice(page, deviceServer)),
  pageProblems: [
    async ({context}, provide) => {
      const problems = collectProblems(context);
      await provide(problems);
      expect(problems, 'console errors, page errors and external requests').toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
