import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import {withTimeout} from '../../utils/timeout';
import type {Fix, LocationService} from '../device';
import {failureOf} from './failures';

type RequestPosition = (
  onPosition: (position: GeolocationResponse) => void,
  onError: (error: GeolocationError) => void,
  options: GeolocationOptions,
) => unknown;

const PRECISE = {enableHighAccuracy: true, timeout: 20_000};
// Android listens to one provider at a time, and refuses GPS when only "approximate" is granted.
const APPROXIMATE = {enableHighAccuracy: false, timeout: 5_000};
// Android's default accepts a stored fix of any age.
const MAXIMUM_AGE_MS = 60_000;
// After a permission exception Android calls neither callback.
const GRACE_MS = 2_000;
const PERMISSION_DENIED = 1;

export const createLocation = (requestPosition: RequestPosition): LocationService => {
  const measure = async (options: typeof PRECISE): Promise<Fix> => {
    const position = new Promise<GeolocationResponse>((resolve, reject) =>
      requestPosition(resolve, reject, {...options, maximumAge: MAXIMUM_AGE_MS, distanceFilter: 0}),
    );
    const {coords, timestamp} = await withTimeout(position, options.timeout + GRACE_MS);
    return {latitude: coords.latitude, longitude: coords.longitude, time: Math.round(timestamp)};
  };

  return {
    current: () =>
      measure(PRECISE)
        .catch(error => (failureOf(error).code === PERMISSION_DENIED ? null : measure(APPROXIMATE)))
        .catch(() => null),
  };
};
