import type {SystemService} from '../../../src/services/index.ts';
import {getDeviceTime} from '../../deviceState.ts';
import {appPhase, deviceState} from '../stateStore.ts';

const backListeners = new Set<() => boolean>();

/** Calls the listeners from the newest to the oldest, until one returns true. */
export const pressBack = (): boolean => [...backListeners].reverse().some(listener => listener());

export const createSystem = (appVersion: string): SystemService => ({
  appVersion,
  now: () => getDeviceTime(deviceState.getValue()),
  // Subtraction returns 0 for UTC, where negation returns -0.
  utcOffset: time => 0 - new Date(time).getTimezoneOffset(),
  locales: () => [...navigator.languages],
  onConnection: listener => {
    listener(deviceState.getValue().connected);
    return deviceState.subscribe(({connected}, previousState) => {
      if (connected !== previousState.connected) {
        listener(connected);
      }
    });
  },
  onPhase: listener => appPhase.subscribe(phase => listener(phase)),
  onBack: listener => {
    backListeners.add(listener);
    return () => {
      backListeners.delete(listener);
    };
  },
});
