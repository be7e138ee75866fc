import type Biometrics from 'react-native-biometrics';
import type {Authenticator} from '../device';
import {guard} from './failures';

interface LockLibraries {
  biometrics: Pick<Biometrics, 'isSensorAvailable' | 'simplePrompt'>;
  isPinOrFingerprintSet(): Promise<boolean>;
  hideFromSwitcher(hidden: boolean): void;
}

// LAError.passcodeNotSet, as the library prints it. Any other error leaves the question open.
const PASSCODE_NOT_SET = /\bCode=-5\b/;

export const createAuthenticator = (
  {biometrics, isPinOrFingerprintSet, hideFromSwitcher}: LockLibraries,
  platform: 'ios' | 'android',
): Authenticator => {
  const hasPasscode = async (): Promise<boolean> => {
    const {available, error = ''} = await biometrics.isSensorAvailable();
    if (!available && !PASSCODE_NOT_SET.test(error)) {
      throw new Error(error);
    }
    return available;
  };

  return {
    // On iOS device-info answers false for every error, which would open the lock.
    isDeviceSecure: () => guard(platform === 'ios' ? hasPasscode : isPinOrFingerprintSet),
    // The library rejects for a lockout, and when the system withdraws the prompt.
    prompt: ({message, cancel}) =>
      biometrics.simplePrompt({promptMessage: message, cancelButtonText: cancel}).then(
        ({success}) => success === true,
        () => false,
      ),
    hideFromSwitcher,
  };
};
