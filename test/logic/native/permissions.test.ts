import {createPermissions} from '../../../src/services/native/permissions';

const answering = (...statuses) =>
  jest.fn(async names => Object.fromEntries(names.map((name, at) => [name, statuses[at]])));

test.each([
  ['blocked', 'granted', 'granted'],
  ['denied', 'denied', 'askable'],
  ['blocked', 'blocked', 'refused'],
  ['unavailable', 'unavailable', 'unavailable'],
])('on Android, precise location %s and approximate %s is %s', async (fine, coarse, state) => {
  const permissions = createPermissions({requestMultiple: answering(fine, coarse)}, 'android');
  expect(await permissions.request('location')).toBe(state);
});

test("a check reads the platform's own permission without asking", async () => {
  const library = {checkMultiple: answering('blocked'), requestMultiple: jest.fn()};
  expect(await createPermissions(library, 'ios').check('camera')).toBe('refused');
  expect(library.checkMultiple).toHaveBeenCalledWith(['ios.permission.CAMERA']);
  expect(library.requestMultiple).not.toHaveBeenCalled();
});
