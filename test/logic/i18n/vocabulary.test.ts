import {createReadingFormSchema, toReadingFormValues} from '../../../src/data/readings/input';
import {LANGUAGES} from '../../../src/i18n/languages';
import {getLocale} from '../../../src/i18n/locale';
import {READING_CODES, UNIT_CODES} from '../../../src/types/units';
import {createReading} from '../../support/reportSource';

describe.each(LANGUAGES)('opening and saving a reading in $code', ({code}) => {
  const locale = getLocale(code);
  const resaveReading = fields =>
    createReadingFormSchema(locale).parse(toReadingFormValues(locale, createReading(fields)));

  test('keeps every unit code', () => {
    expect(UNIT_CODES.map(unit => resaveReading({unit}).unit)).toEqual(UNIT_CODES);
  });

  test('keeps every name code', () => {
    expect(READING_CODES.map(name => resaveReading({name}).name)).toEqual(READING_CODES);
  });
});

test.each([
  ['szt.', 'Stk.'],
  ['Szt', 'Stk.'],
  ['rolek', 'Rollen'],
  ['wiadro', 'wiadro'],
  ['mΩ', 'mΩ'],
])('the unit "%s" typed in Polish prints as "%s" in German', (typedText, expectedText) => {
  const storedUnit = getLocale('pl').units.toStored(typedText);
  expect(getLocale('de').units.toText(storedUnit, 5)).toBe(expectedText);
});

test.each([
  ['rezystancja izolacji', 'Isolationswiderstand'],
  ['Napięcie L1-N', 'Napięcie L1-N'],
])('the reading name "%s" typed in Polish prints as "%s" in German', (typedText, expectedText) => {
  const storedName = getLocale('pl').readingNames.toStored(typedText);
  expect(getLocale('de').readingNames.toText(storedName)).toBe(expectedText);
});
