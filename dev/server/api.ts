import {appendFile, rm} from 'node:fs/promises';
import type {DataServices, Services} from '../../src/services/index.ts';
import {loadDemoJobs} from '../demo/index.ts';
import {createDefaultState, deviceStateSchema, type DeviceState} from '../deviceState.ts';
import type {NodeServices} from '../node/index.ts';
import {launchHeadlessApp} from '../sample/loadContext.ts';
import {confinePath} from './sandbox.ts';

export interface DeviceInfo {
  dataDir: string;
  tempDir: string;
  appVersion: string;
}

/** What the browser can call. Arguments and results travel as JSON. */
export interface DeviceApi
  extends Pick<Services, 'sql' | 'keyValue' | 'hash' | 'archive' | 'images' | 'pdf'> {
  files: Omit<DataServices['files'], 'dataDir' | 'tempDir' | 'uri'>;
  graphics: Pick<DataServices['graphics'], 'fontBase64'>;
  device: {
    getInfo(): Promise<DeviceInfo>;
    /** Resolves with the complete new state. */
    setState(change: Partial<DeviceState>): Promise<DeviceState>;
    /** Affects the newest photo, or the newest with `photoNumber`. */
    alterOriginal(photoNumber?: number): Promise<void>;
    removeOriginal(photoNumber?: number): Promise<void>;
    loadDemoJobs(): Promise<void>;
    /** Erases the app's data and restores the default state, except `timeZone` and `locales`. */
    reset(): Promise<DeviceState>;
  };
}

export const createDeviceActions = (services: NodeServices): DeviceApi['device'] => {
  const {files, sql, state, system} = services;

  const findOriginalPath = async (photoNumber: number | null = null): Promise<string> => {
    const [photo] = await sql.execute(
      'SELECT originalPath FROM photos WHERE number = COALESCE(?, number) ORDER BY rowid DESC LIMIT 1',
      [photoNumber],
    );
    if (!photo) {
      throw new Error(
        photoNumber === null ? 'There is no photo' : `There is no photo ${photoNumber}`,
      );
    }
    return confinePath(services.disk, `${files.dataDir}/${photo.originalPath}`);
  };

  return {
    getInfo: async () => ({
      dataDir: files.dataDir,
      tempDir: files.tempDir,
      appVersion: system.appVersion,
    }),
    setState: async change => Object.assign(state, deviceStateSchema.parse({...state, ...change})),
    alterOriginal: async photoNumber => appendFile(await findOriginalPath(photoNumber), 'altered'),
    removeOriginal: async photoNumber => rm(await findOriginalPath(photoNumber), {force: true}),
    loadDemoJobs: async () => loadDemoJobs(await launchHeadlessApp(services)),
    reset: async () => {
      await services.eraseData();
      return Object.assign(state, createDefaultState(), {
        timeZone: state.timeZone,
        locales: state.locales,
      });
    },
  };
};

export const createDeviceApi = (services: NodeServices): DeviceApi => {
  const {archive, files, graphics, hash, images, keyValue, pdf, sql} = services;
  const checkPath = (path: string): string => confinePath(services.disk, path);

  return {
    device: createDeviceActions(services),
    keyValue,
    sql: {open: sql.open, execute: sql.execute},
    pdf: {print: pdf.print},
    graphics: {fontBase64: graphics.fontBase64},
    hash: {ofFile: path => hash.ofFile(checkPath(path)), ofText: hash.ofText},
    images: {scale: (path, options) => images.scale(checkPath(path), options)},
    archive: {
      zip: (sources, target) => archive.zip(sources.map(checkPath), checkPath(target)),
      list: path => archive.list(checkPath(path)),
      unzip: (path, targetDirectory) => archive.unzip(checkPath(path), checkPath(targetDirectory)),
    },
    files: {
      prepare: files.prepare,
      freeBytes: files.freeBytes,
      makeDir: path => files.makeDir(checkPath(path)),
      size: path => files.size(checkPath(path)),
      list: path => files.list(checkPath(path)),
      readBase64: (path, range) => files.readBase64(checkPath(path), range),
      readText: path => files.readText(checkPath(path)),
      writeBase64: (path, base64) => files.writeBase64(checkPath(path), base64),
      appendText: (path, text) => files.appendText(checkPath(path), text),
      move: (from, to) => files.move(checkPath(from), checkPath(to)),
      copy: (from, to) => files.copy(checkPath(from), checkPath(to)),
      remove: path => files.remove(checkPath(path)),
    },
  };
};
