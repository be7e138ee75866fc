import {createLocation} from '../../../src/services/native/location';

const FIX = {latitude: 52.5, longitude: 13.4, time: 1800000000000};
const found = ok => ok({coords: {latitude: 52.5, longitude: 13.4}, timestamp: 1800000000000.25});
const failed = code => (_ok, fail) => fail({code});
const silent = () => {};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a precise fix is taken', [found], FIX, [true]],
  ['without GPS an approximate fix is taken', [failed(2), found], FIX, [true, false]],
  ['two timeouts give none', [failed(3), failed(3)], null, [true, false]],
  ['a denied permission is not tried again', [failed(1)], null, [true]],
  ['a library that never answers gives none', [silent, silent], null, [true, false]],
])('%s', async (_, answers, expected, accuracies) => {
  const request = jest.fn();
  answers.forEach(answer => request.mockImplementationOnce(answer));

  const fix = createLocation(request).current();
  await jest.runAllTimersAsync();

  expect(await fix).toEqual(expected);
  expect(request.mock.calls.map(([, , options]) => options.enableHighAccuracy)).toEqual(accuracies);
});
