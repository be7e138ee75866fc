import fc from 'fast-check';
import {LANGUAGES, pickLanguage} from '../../../src/i18n/languages';
import {formatDecimal, MAX_DIGITS, parseDecimal} from '../../../src/utils/decimal';

const english = pickLanguage(['en']);
const german = pickLanguage(['de']);

const languageArbitrary = fc
  .constantFrom(...LANGUAGES)
  .map(({decimalMark, groupMark}) => ({decimalMark, groupMark}));
const partsArbitrary = fc
  .record({
    sign: fc.constantFrom('', '-'),
    integer: fc.stringMatching(/^(0|[1-9]\d{0,14})$/),
    fraction: fc.stringMatching(/^\d{0,14}$/),
  })
  .filter(({integer, fraction}) => integer.length + fraction.length <= MAX_DIGITS)
  .filter(({sign, integer, fraction}) => sign === '' || Number(integer + fraction) > 0);

const joinParts = ({sign, integer, fraction}, decimalMark) =>
  sign + integer + (fraction && decimalMark + fraction);

describe('properties', () => {
  test('a number is formatted with exactly the digits that were typed', () => {
    fc.assert(
      fc.property(partsArbitrary, languageArbitrary, (parts, language) => {
        const text = joinParts(parts, language.decimalMark);
        expect(formatDecimal(parseDecimal(text, language).number, language)).toBe(text);
      }),
      {numRuns: 500},
    );
  });

  test('comma and point give the same fraction in every language', () => {
    fc.assert(
      fc.property(partsArbitrary, languageArbitrary, (parts, language) => {
        const [withComma, withPoint] = [',', '.'].map(mark =>
          parseDecimal(joinParts(parts, mark), language),
        );
        const expected = {value: Number(joinParts(parts, '.')), decimals: parts.fraction.length};
        expect(withComma.number ?? withComma.fraction).toEqual(expected);
        expect(withPoint.number ?? withPoint.fraction).toEqual(expected);
      }),
    );
  });

  test('digit grouping does not change a number that has a fraction', () => {
    const marksArbitrary = fc.constantFrom(
      ['.', ','],
      [',', '.'],
      [' ', ','],
      ['\u202f', ','],
      ['’', '.'],
    );
    fc.assert(
      fc.property(
        fc.integer({min: 1000, max: 999_999_999}),
        fc.stringMatching(/^\d{1,4}$/),
        marksArbitrary,
        languageArbitrary,
        (integer, fraction, [groupMark, decimalMark], language) => {
          const grouped = integer.toLocaleString('en').replaceAll(',', groupMark);
          expect(parseDecimal(grouped + decimalMark + fraction, language).number).toEqual({
            value: Number(`${integer}.${fraction}`),
            decimals: fraction.length,
          });
        },
      ),
    );
  });

  test('every accepted number is accepted again after formatting', () => {
    const textArbitrary = fc.stringMatching(/^-?\d{0,2}[.,]\d{0,16}$/, {size: 'max'});
    fc.assert(
      fc.property(textArbitrary, languageArbitrary, (text, language) => {
        const parsed = parseDecimal(text, language);
        fc.pre(parsed.kind === 'number');
        expect(parseDecimal(formatDecimal(parsed.number, language), language)).toEqual(parsed);
      }),
      {numRuns: 500},
    );
  });

  test('text that contains a letter is invalid', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[\d.,]*[a-zA-Z][\d.,]*$/), text => {
        expect(parseDecimal(text, english)).toEqual({kind: 'invalid'});
      }),
    );
  });
});

test.each([
  [' 1,5 ', 1.5, 1],
  [',5', 0.5, 1],
  ['5.', 5, 0],
  ['+3', 3, 0],
  ['− 12,5', -12.5, 1],
  ['007', 7, 0],
  ['-0,0', 0, 1],
  ['1.234.567', 1234567, 0],
  ['0.234', 0.234, 3],
])('parses %j in German as %d', (text, value, decimals) => {
  expect(parseDecimal(text, german)).toEqual({kind: 'number', number: {value, decimals}});
});

test.each(['', '-', ',', '1,2,3', '1 2', '1.23.456', '--1', '1-', '1e3', 'Infinity', '½'])(
  'rejects %j',
  text => {
    expect(parseDecimal(text, german)).toEqual({kind: 'invalid'});
  },
);

test.each([
  ['1.234', german],
  ['1,234', english],
])('reports both meanings of %j where its mark also groups digits', (text, language) => {
  expect(parseDecimal(text, language)).toEqual({
    kind: 'ambiguous',
    whole: {value: 1234, decimals: 0},
    fraction: {value: 1.234, decimals: 3},
  });
});

test('rejects more digits than a double represents exactly', () => {
  expect(parseDecimal('1234567890123456', english)).toEqual({kind: 'tooLong'});
});
