import {getLocale} from '../../../src/i18n/locale';

const GERMAN_FORMAT = getLocale('de').format;

test.each([
  ['en', '4 March 2026'],
  ['de', '04.03.2026'],
  ['fr', '04/03/2026'],
  ['es', '04/03/2026'],
  ['it', '04/03/2026'],
  ['nl', '04-03-2026'],
  ['pl', '04.03.2026'],
])('%s writes a date as %s', (code, expectedText) => {
  expect(getLocale(code).format.day('2026-03-04')).toBe(expectedText);
});

test('a long date has the weekday and the inflected month', () => {
  expect(getLocale('pl').format.longDay('2026-03-04')).toBe('środa, 4 marca 2026');
});

test.each(['+14:00', '+01:00', '-11:00'])(
  'a timestamp with offset %s prints its local time',
  offset => {
    expect(GERMAN_FORMAT.moment(`2027-01-05T00:30:00${offset}`)).toBe('05.01.2027, 00:30');
  },
);

test.each([
  ['2027-01-05T23:15:00+01:00', '22:00 – 23:15'],
  ['2027-01-06T01:15:00+01:00', '22:00 – 06.01.2027, 01:15'],
  [null, 'Läuft seit 22:00'],
])('a time entry ending at %s prints as "%s"', (endedAt, expectedText) => {
  expect(GERMAN_FORMAT.span({startedAt: '2027-01-05T22:00:00+01:00', endedAt})).toBe(expectedText);
});

test.each([
  [0, '0\u00a0min'],
  [5, '5\u00a0min'],
  [125, '2\u00a0h 05\u00a0min'],
  [1500, '25\u00a0h'],
])('%d minutes print as "%s"', (minuteCount, expectedText) => {
  expect(GERMAN_FORMAT.duration(minuteCount)).toBe(expectedText);
});

test.each([
  ['en', {bound: null, value: 0.3, decimals: 2, unit: 'ohm'}, '0.30\u00a0Ω'],
  ['de', {bound: null, value: 0.3, decimals: 2, unit: 'ohm'}, '0,30\u00a0Ω'],
  ['de', {bound: '>', value: 999, decimals: 0, unit: 'megaohm'}, '>999\u00a0MΩ'],
  ['fr', {bound: null, value: 12345.6, decimals: 1, unit: 'kilowattHour'}, '12345,6\u00a0kWh'],
  ['pl', {bound: null, value: -12.5, decimals: 1, unit: 'celsius'}, '-12,5\u00a0°C'],
])('%s prints the reading %j as "%s"', (code, reading, expectedText) => {
  expect(getLocale(code).format.reading(reading)).toBe(expectedText);
});

test.each([
  [1, 0, '1\u00a0rolka'],
  [2, 0, '2\u00a0rolki'],
  [5, 0, '5\u00a0rolek'],
  [1.5, 1, '1,5\u00a0rolki'],
])('a unit agrees with the quantity %d', (quantity, decimals, expectedText) => {
  expect(getLocale('pl').format.quantity({quantity, decimals, unit: 'roll'})).toBe(expectedText);
});

test.each([
  ['2026-03-04T09:15:00+01:00', 'Aufgenommen 04.03.2026, 09:15'],
  [null, 'Hinzugefügt 05.01.2027, 08:00'],
])('a photo with takenAt %s is labelled "%s"', (takenAt, expectedText) => {
  expect(GERMAN_FORMAT.photoTime({takenAt, addedAt: '2027-01-05T08:00:00+01:00'})).toBe(
    expectedText,
  );
});

test('a position has decimal points in a language with decimal commas', () => {
  expect(GERMAN_FORMAT.position({latitude: 52.5, longitude: 0})).toBe('52.50000,\u00a00.00000');
});

test('a small file is at least 0.1 megabytes', () => {
  expect(getLocale('fr').format.megabytes(900)).toBe('0,1\u00a0Mo');
});

test.each([
  ['pl', ['Lis', 'Łata', 'Mazur']],
  ['de', ['Łata', 'Lis', 'Mazur']],
])('%s sorts names as %j', (code, expectedNames) => {
  expect(['Mazur', 'Łata', 'Lis'].sort(getLocale(code).format.compare)).toEqual(expectedNames);
});
