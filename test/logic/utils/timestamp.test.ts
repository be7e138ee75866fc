import fc from 'fast-check';
import {createDefaultState} from '../../../dev/deviceState';
import {createSystem} from '../../../dev/node/system';
import {timestampField} from '../../../src/types/fields';
import {
  addDays,
  getUtcOffset,
  localToTimestamp,
  toEpochMs,
  toTimestamp,
} from '../../../src/utils/timestamp';

test('a timestamp keeps its instant and its UTC offset', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: Date.UTC(2100, 0)}),
      fc.integer({min: -12 * 60, max: 14 * 60}),
      (epochMs, offset) => {
        const timestamp = timestampField.parse(toTimestamp(epochMs, offset));
        expect([toEpochMs(timestamp), getUtcOffset(timestamp)]).toEqual([epochMs, offset]);
      },
    ),
  );
});

test.each([
  ['Europe/Berlin', '2026-10-25T01:30:00', '2026-10-25T01:30:00+02:00'],
  ['Europe/Berlin', '2026-10-25T03:30:00', '2026-10-25T03:30:00+01:00'],
  ['Europe/Berlin', '2027-03-28T02:30:00', '2027-03-28T03:30:00+02:00'],
  ['America/St_Johns', '2027-01-05T08:00:00', '2027-01-05T08:00:00-03:30'],
  ['Asia/Kathmandu', '2027-01-05T00:00:00', '2027-01-05T00:00:00+05:45'],
])('in %s the local time %s is %s', (timeZone, localTime, expected) => {
  const {utcOffset} = createSystem({...createDefaultState(), timeZone});
  expect(localToTimestamp(localTime, utcOffset)).toBe(expected);
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2026-10-25', 1, '2026-10-26'],
])('%s plus %d days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});
