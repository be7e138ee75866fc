import fc from 'fast-check';
import {normalizeLine, normalizeText, truncateText} from '../../../src/utils/text';

test('normalizing is idempotent, so saving a form again changes no text', () => {
  const unit = fc.constantFrom(
    'e',
    'u',
    ' ',
    '\r',
    '\n',
    '\t',
    '\u0301',
    '\u0308',
    '\u00ad',
    '\u200b',
  );
  fc.assert(
    fc.property(fc.string({unit}), text => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
    {numRuns: 500},
  );
});

test.each([
  ['embedding marks', '\u202a+49 30 1234\u202c'],
  ['isolate marks', '\u2066+49 30 1234\u2069'],
  ['a byte order mark and a word joiner', '\ufeff+49\u2060 30 1234'],
  ['no-break spaces and a line break', '+49\u00a030\u202f1234\r\n'],
])('a line pasted with %s equals the typed line', (_, pasted) => {
  expect(normalizeLine(pasted)).toBe('+49 30 1234');
});

test('converts every line ending to a line feed', () => {
  expect(normalizeText('a\r\nb\rc\u2028d\u0085e')).toBe('a\nb\nc\nd\ne');
});

test('keeps the joiner inside an emoji sequence', () => {
  expect(normalizeText('👩\u200d🔧')).toBe('👩\u200d🔧');
});

test('truncates by code point', () => {
  expect(truncateText('a🔧b', 2)).toBe('a🔧');
});
