import {createAuthenticator} from '../../../src/services/native/authenticator';

const onIos = answer =>
  createAuthenticator({biometrics: {isSensorAvailable: async () => answer}}, 'ios');
const laError = code => ({
  available: false,
  error: `Error Domain=com.apple.LocalAuthentication Code=${code} "…"`,
});

test('an iPhone counts as unsecured only when it says that no passcode is set', async () => {
  expect(await onIos({available: true}).isDeviceSecure()).toBe(true);
  expect(await onIos(laError(-5)).isDeviceSecure()).toBe(false);
  await expect(onIos(laError(-1004)).isDeviceSecure()).rejects.toMatchObject({code: 'failed'});
});

test('an Android phone with a PIN and no sensor is secure', async () => {
  const libraries = {
    biometrics: {isSensorAvailable: async () => ({available: false})},
    isPinOrFingerprintSet: async () => true,
  };
  expect(await createAuthenticator(libraries, 'android').isDeviceSecure()).toBe(true);
});

test.each([
  ['passed', async () => ({success: true}), true],
  ['cancelled', async () => ({success: false}), false],
  ['locked out', () => Promise.reject(new Error('Zu viele Versuche')), false],
])('only a passed prompt unlocks: %s', async (_, simplePrompt, expected) => {
  const authenticator = createAuthenticator({biometrics: {simplePrompt}}, 'android');
  expect(await authenticator.prompt({message: 'Unlock', cancel: 'Cancel'})).toBe(expected);
});
