import {test as base, expect} from '@playwright/test';
import type {DeviceControls} from '../../../dev/browser/controls';
import {loadDemoJobs, seedJob} from '../../../dev/demo';
import type {NodeServices} from '../../../dev/node';
import type {JobFileInput} from '../../../dev/sample/jobFile';
import {launchHeadlessApp, type HeadlessApp} from '../../../dev/sample/loadContext';
import type {LoadedJob} from '../../../dev/sample/loadJob';
import {createDeviceActions} from '../../../dev/server/api';
import type {Settings} from '../../../src/redux/settings';
import {createBrowserDevice} from './browserDevice';

type AsyncControls = {
  [Name in keyof DeviceControls]: (
    ...args: Parameters<DeviceControls[Name]>
  ) => Promise<Awaited<ReturnType<DeviceControls[Name]>>>;
};

/** `setPhase`, `pressBack`, `getEvents` and `restartApp` need a running app; the other controls do not. */
export interface Device extends AsyncControls {
  services: NodeServices;
  directory: string;
  launchApp(): Promise<void>;
  /** The data layer in Node. The first call must precede `launchApp`; reads work at any time. */
  getHeadlessApp(): Promise<HeadlessApp>;
  /** Call before `launchApp`. A photo's `file` is a demo picture such as `boiler.jpg`, or absolute. */
  seedJob(input: JobFileInput): Promise<LoadedJob>;
  /** Call before `launchApp`. */
  seedSettings(change: Partial<Settings>): Promise<void>;
}

type BrowserDevice = Awaited<ReturnType<typeof createBrowserDevice>>;

interface Fixtures {
  /** Gives the test a page of its own, for a different locale, a fake clock or an init script. */
  isolatedPage: boolean;
  browserDevice: BrowserDevice;
  device: Device;
  /** Console errors, page errors and external requests. The test fails unless it ends empty. */
  pageProblems: string[];
}

const createDevice = ({page, services, launchApp}: BrowserDevice): Device => {
  const actions = createDeviceActions(services);
  let isAppRunning = false;
  let headlessApp: Promise<HeadlessApp> | undefined;

  /** Calls `window.device[name]`, or `fallback` before `launchApp`. */
  const bindControl = <Name extends keyof DeviceControls>(
    name: Name,
    fallback?: (...args: Parameters<DeviceControls[Name]>) => unknown,
  ): AsyncControls[Name] =>
    (async (...args: Parameters<DeviceControls[Name]>) => {
      if (isAppRunning) {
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
        throw new Error(`Call launchApp before device.${name}`);
      }
      return fallback(...args);
    }) as AsyncControls[Name];

  const getHeadlessApp = async (): Promise<HeadlessApp> => {
    if (!headlessApp && isAppRunning) {
      throw new Error('Launch the headless app before launchApp: it reopens the database');
    }
    headlessApp ??= launchHeadlessApp(services);
    return headlessApp;
  };

  return {
    services,
    directory: services.disk.rootDirectory,
    getHeadlessApp,
    launchApp: async () => {
      await launchApp();
      isAppRunning = true;
    },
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
    stopApp: bindControl('stopApp'),
  };
};

export const test = base.extend<Fixtures, {workerDevice: BrowserDevice}>({
  // Loading the page takes longer than most tests, so a worker's tests share one.
  workerDevice: [
    async ({browser}, provide, {project}) => {
      const browserDevice = await createBrowserDevice(browser, project.use);
      await provide(browserDevice);
      await browserDevice.close();
    },
    {scope: 'worker'},
  ],
  isolatedPage: [false, {option: true}],
  browserDevice: async ({browser, workerDevice, isolatedPage, locale}, provide, {project}) => {
    if (isolatedPage) {
      const browserDevice = await createBrowserDevice(browser, {...project.use, locale});
      await provide(browserDevice);
      await browserDevice.close();
    } else {
      await provide(workerDevice);
      await workerDevice.resetDevice();
    }
  },
  page: ({browserDevice}, provide) => provide(browserDevice.page),
  device: ({browserDevice}, provide) => provide(createDevice(browserDevice)),
  pageProblems: [
    async ({browserDevice}, provide) => {
      await provide(browserDevice.problems);
      expect(browserDevice.problems, 'console errors, page errors and external requests').toEqual(
        [],
      );
    },
    {auto: true},
  ],
});

export {expect};
