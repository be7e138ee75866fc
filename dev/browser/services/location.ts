import type {LocationService} from '../../../src/services/index.ts';
import {MINUTE_MS} from '../../../src/utils/timestamp.ts';
import {getDeviceTime} from '../../deviceState.ts';
import {deviceState} from '../stateStore.ts';

const COORDINATES = {latitude: 52.56926, longitude: 13.40186};
const FIX_AGE_MS = {fresh: 0, stale: 40 * MINUTE_MS};

export const locationService: LocationService = {
  current: async () => {
    const state = deviceState.getValue();
    if (state.position === 'none' || state.locationPermission !== 'granted') {
      return null;
    }
    return {...COORDINATES, time: getDeviceTime(state) - FIX_AGE_MS[state.position]};
  },
};
