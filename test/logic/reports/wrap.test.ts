import {wrapText} from '../../../src/reports/wrap';

const countCharacters = text => Array.from(text).length;

test.each([
  ['breaks at spaces', 'ab cd ef', ['ab cd', 'ef']],
  ['keeps a no-break space inside a line', 'a 12\u00a0V', ['a', '12\u00a0V']],
  ['splits a word that exceeds the width', 'abcdefghij kl', ['abcde', 'fghij', 'kl']],
  ['keeps surrogate pairs whole', '🔧'.repeat(6), ['🔧'.repeat(5), '🔧']],
  ['keeps newlines and indentation', 'a\n  b', ['a', '  b']],
  ['collapses consecutive blank lines', 'a\n\n \n\nb', ['a', '', 'b']],
])('wrapText %s', (_description, text, expectedLines) => {
  expect(wrapText(text, 5, countCharacters)).toEqual(expectedLines);
});
