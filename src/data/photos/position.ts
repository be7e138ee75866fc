import type {LocationService, PermissionService} from '../../services';
import type {Photo, Position} from '../../types/photo';
import {MINUTE_MS, toEpochMs} from '../../utils/timestamp';

/** A fix from longer before or after the shot may be of another place. */
const MAX_FIX_GAP = 2 * MINUTE_MS;

/** Where a shot was taken, or why that is not known. */
export const getCapturePosition = async (
  {permissions, location}: {permissions: PermissionService; location: LocationService},
  shot: Pick<Photo, 'addedAt'>,
): Promise<Position | 'denied' | 'noFix'> => {
  if ((await permissions.check('location')) !== 'granted') {
    return 'denied';
  }
  const fix = await location.current();
  return fix && Math.abs(fix.time - toEpochMs(shot.addedAt)) <= MAX_FIX_GAP
    ? {latitude: fix.latitude, longitude: fix.longitude}
    : 'noFix';
};
