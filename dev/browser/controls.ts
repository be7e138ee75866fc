import type {AppPhase} from '../../src/services/index.ts';
import type {DeviceState} from '../deviceState.ts';
import {deviceEvents, type DeviceEvent} from './eventLog.ts';
import {remote} from './remote.ts';
import {pressBack} from './services/system.ts';
import {appPhase, deviceState, setDeviceState, updateDeviceState} from './stateStore.ts';

/** Used by the device panel and, as `window.device`, by browser tests. */
export interface DeviceControls {
  getState(): DeviceState;
  setState(change: Partial<DeviceState>): Promise<void>;
  /** A negative `durationMs` sets the clock back. */
  advanceClock(durationMs: number): Promise<void>;
  setPhase(phase: AppPhase): void;
  /** False if no listener handled it, in which case Android would leave the app. */
  pressBack(): boolean;
  /** Affects the newest photo, or the newest with `photoNumber`. */
  alterOriginal(photoNumber?: number): Promise<void>;
  removeOriginal(photoNumber?: number): Promise<void>;
  /** The `detail` of each event of that type, oldest first. */
  getEvents(type: DeviceEvent['type']): string[];
  /** Ends the app and its background work, and clears the events. */
  stopApp(): Promise<void>;
  /** This and the following two mount the app again without a page reload. */
  restartApp(): Promise<void>;
  loadDemoJobs(): Promise<void>;
  reset(): Promise<void>;
}

declare global {
  interface Window {
    device: DeviceControls;
  }
}

/** Unmounts the app, runs `task`, and mounts the app again. */
export type RestartApp = (task?: () => Promise<void>) => Promise<void>;

export const createControls = (
  restartApp: RestartApp,
  unmountApp: () => Promise<void>,
): DeviceControls => ({
  getState: deviceState.getValue,
  setState: setDeviceState,
  advanceClock: durationMs =>
    updateDeviceState(({clockOffsetMs}) => ({clockOffsetMs: clockOffsetMs + durationMs})),
  setPhase: appPhase.setValue,
  pressBack,
  alterOriginal: remote.device.alterOriginal,
  removeOriginal: remote.device.removeOriginal,
  getEvents: type =>
    deviceEvents
      .getValue()
      .filter(event => event.type === type)
      .map(event => event.detail),
  stopApp: async () => {
    await unmountApp();
    deviceEvents.setValue([]);
  },
  restartApp: () => restartApp(),
  loadDemoJobs: () => restartApp(remote.device.loadDemoJobs),
  reset: () =>
    restartApp(async () => {
      deviceState.setValue(await remote.device.reset());
      deviceEvents.setValue([]);
    }),
});
