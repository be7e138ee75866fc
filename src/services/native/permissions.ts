import type {Permission, PermissionStatus} from 'react-native-permissions';
import type {PermissionKind, PermissionService, PermissionState} from '../device';
import {guard} from './failures';

type Ask = (permissions: Permission[]) => Promise<Partial<Record<Permission, PermissionStatus>>>;

interface PermissionLibrary {
  checkMultiple: Ask;
  requestMultiple: Ask;
  openSettings(): Promise<void>;
}

// Android wants both location permissions asked together, and the user may grant either.
const NEEDED: Record<'ios' | 'android', Record<PermissionKind, Permission[]>> = {
  ios: {camera: ['ios.permission.CAMERA'], location: ['ios.permission.LOCATION_WHEN_IN_USE']},
  android: {
    camera: ['android.permission.CAMERA'],
    location: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ],
  },
};

// Best first. On Android only a request can answer `blocked`; a check says `denied`.
const STATES: [PermissionStatus, PermissionState][] = [
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'askable'],
  ['blocked', 'refused'],
];

export const createPermissions = (
  library: PermissionLibrary,
  platform: keyof typeof NEEDED,
): PermissionService => {
  const stateOf = async (ask: Ask, kind: PermissionKind): Promise<PermissionState> => {
    const statuses = Object.values(await guard(() => ask(NEEDED[platform][kind])));
    return STATES.find(([status]) => statuses.includes(status))?.[1] ?? 'unavailable';
  };

  return {
    check: kind => stateOf(library.checkMultiple, kind),
    request: kind => stateOf(library.requestMultiple, kind),
    openSettings: () => guard(() => library.openSettings()),
  };
};
