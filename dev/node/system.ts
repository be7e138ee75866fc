import type {DataServices} from '../../src/services/index.ts';
import {getDeviceTime, type DeviceState} from '../deviceState.ts';
import {requireModule} from './project.ts';

/** Minutes east of UTC in `timeZone` at the instant `time`. */
const getZoneOffset = (timeZone: string, time: number): number => {
  // Ends in "GMT+05:30", or in a bare "GMT" for UTC.
  const text = new Date(time).toLocaleString('en-US', {timeZone, timeZoneName: 'longOffset'});
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(text) ?? [];
  const offset = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? -offset : offset;
};

export const createSystem = (state: DeviceState): DataServices['system'] => ({
  appVersion: requireModule<{version: string}>('./package.json').version,
  now: () => getDeviceTime(state),
  utcOffset: time => getZoneOffset(state.timeZone, time),
});
