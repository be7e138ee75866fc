import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import type {Browser, LaunchOptions} from 'playwright-core';
import {ServiceError} from '../../src/services/errors.ts';
import {requireModule} from './project.ts';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALL_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/snap/bin/chromium',
  '/opt/google/chrome/chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:/Program Files/Chromium/Application/chrome.exe',
  'C:/Program Files/Google/Chrome/Application/chrome.exe',
];
const OFFLINE_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

// Without these, each new browser context spends over a second of CPU time on software
// compositing and on rendering the address bar's hidden pop-ups. Chromium keeps only the last
// `--disable-features`, so it also lists the background services that Playwright disables.
const HEADLESS_ARGS = [
  '--disable-gpu-compositing',
  `--disable-features=${[
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'SpareRendererForSitePerProcess',
    'AimEnabled',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PreconnectToSearch',
    'PaintHolding',
    'DestroyProfileOnBrowserClose',
  ].join(',')}`,
];

const findChromium = (): string => {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const pathCandidates = PATH.split(delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => join(directory, name)),
  );
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...pathCandidates, ...INSTALL_PATHS];
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new ServiceError(
      'unavailable',
      CHROMIUM_PATH
        ? `Chromium was not found at CHROMIUM_PATH=${CHROMIUM_PATH}`
        : 'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
};

/** Throws `ServiceError('unavailable')` if no Chromium is installed. */
export const getLaunchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [...OFFLINE_ARGS, ...HEADLESS_ARGS],
});

export const launchChromium = async (): Promise<Browser> => {
  const options = getLaunchOptions();
  const {chromium} = requireModule<typeof import('playwright-core')>('playwright-core');
  // Playwright's handlers for these signals would close the browser and keep Node running.
  return chromium.launch({...options, handleSIGTERM: false, handleSIGHUP: false});
};
