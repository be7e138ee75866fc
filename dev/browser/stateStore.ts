import type {AppPhase} from '../../src/services/index.ts';
import {createQueue} from '../../src/utils/queue.ts';
import {createDefaultState, type DeviceState} from '../deviceState.ts';
import {createObservable} from './observable.ts';
import {remote} from './remote.ts';

/** A copy of the server's state, which outlives a page reload. */
export const deviceState = createObservable(createDefaultState());
/** Kept in the page, because every launch starts as active. */
export const appPhase = createObservable<AppPhase>('active');

const enqueueUpdate = createQueue();

/** `getChange` receives the state after all earlier updates. */
export const updateDeviceState = (
  getChange: (state: DeviceState) => Partial<DeviceState>,
): Promise<void> =>
  enqueueUpdate(async () =>
    deviceState.setValue(await remote.device.setState(getChange(deviceState.getValue()))),
  );

export const setDeviceState = (change: Partial<DeviceState>): Promise<void> =>
  updateDeviceState(() => change);
