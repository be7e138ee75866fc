import type {
  PermissionKind,
  PermissionService,
  PermissionState,
} from '../../../src/services/index.ts';
import {recordEvent} from '../eventLog.ts';
import {deviceState, setDeviceState} from '../stateStore.ts';

const getPermission = (kind: PermissionKind): PermissionState =>
  deviceState.getValue()[`${kind}Permission`];

export const permissions: PermissionService = {
  check: async kind => getPermission(kind),
  request: async kind => {
    recordEvent('requestPermission', kind);
    if (getPermission(kind) === 'askable') {
      await setDeviceState({[`${kind}Permission`]: deviceState.getValue().permissionAnswer});
    }
    return getPermission(kind);
  },
  openSettings: async () => recordEvent('openSettings'),
};
