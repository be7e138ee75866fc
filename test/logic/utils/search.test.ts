import fc from 'fast-check';
import {createSearch, foldText} from '../../../src/utils/search';

const LETTERS = [...'abeosuzäöüßéèçœñłąężśøåıİşğπάσςйёжđệư'];
const wordArbitrary = fc.string({unit: fc.constantFrom(...LETTERS), minLength: 1});

const isMatch = (text, query) => createSearch([text], item => [item])(query, 1).length === 1;

describe('properties', () => {
  test('folding is idempotent', () => {
    fc.assert(
      fc.property(wordArbitrary, word => {
        expect(foldText(foldText(word))).toBe(foldText(word));
      }),
    );
  });

  test.each([
    ['in upper case', word => word.toUpperCase()],
    ['in decomposed form', word => word.normalize('NFD')],
    ['without accents', word => word.normalize('NFD').replace(/\p{Mark}/gu, '')],
    ['by its first half', word => word.slice(0, Math.ceil(word.length / 2))],
  ])('a word is found %s', (_, toQuery) => {
    fc.assert(fc.property(wordArbitrary, word => isMatch(word, toQuery(word))));
  });

  test('words are found in any order', () => {
    fc.assert(
      fc.property(fc.array(wordArbitrary, {minLength: 2}), words =>
        isMatch(words.join(' '), [...words].reverse().join(', ')),
      ),
    );
  });

  test('any Unicode text finds itself', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), text => isMatch(text, text)),
      {numRuns: 500},
    );
  });

  test('one absent word prevents the match', () => {
    fc.assert(fc.property(wordArbitrary, word => !isMatch(word, `${word} 7`)));
  });
});

test.each([
  ['Oﬃce ﬂoor', 'office floor'],
  ['Dach 120 m²', '120 m2'],
  ['Ｐ－１０４２', 'p-1042'],
  ['O’Brien', "o'brien"],
])('the typographic form %j is found by %j', (text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

test('returns at most `limit` items, in list order', () => {
  const search = createSearch(['pipe 1', 'valve', 'pipe 2', 'pipe 3'], item => [item]);
  expect(search('pipe', 2)).toEqual(['pipe 1', 'pipe 2']);
});
