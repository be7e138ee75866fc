import {ServiceError, type Authenticator} from '../../../src/services/index.ts';
import type {DeviceState} from '../../deviceState.ts';
import {recordEvent} from '../eventLog.ts';
import {deviceState} from '../stateStore.ts';

const getOutcome = (): DeviceState['authentication'] => {
  const {authentication} = deviceState.getValue();
  if (authentication === 'error') {
    throw new ServiceError('failed', 'The device state has authentication "error"');
  }
  return authentication;
};

export const authenticator: Authenticator = {
  isDeviceSecure: async () => getOutcome() !== 'noPasscode',
  prompt: async ({message}) => {
    recordEvent('authenticate', message);
    return getOutcome() === 'pass';
  },
  hideFromSwitcher: hidden => recordEvent('hideFromSwitcher', String(hidden)),
};
