import {normalizeLine} from './text';

/** Letters that Unicode does not split into a base and an accent, and typographic punctuation. */
const PLAIN: Record<string, string> = {
  ł: 'l',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ĳ: 'ij',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '–': '-',
  '‑': '-',
};
const PLAIN_PATTERN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

// NFKD also expands ligatures, superscripts and full-width forms.
const decomposeText = (text: string): string => normalizeLine(text).normalize('NFKD').toLowerCase();
const removeAccents = (text: string): string =>
  text.replace(/[\u0300-\u036f]/g, '').replace(PLAIN_PATTERN, letter => PLAIN[letter] ?? letter);

/** Removes case and accents from `text`. */
export const foldText = (text: string): string => removeAccents(decomposeText(text));

/** Like `foldText`, but writes ä, ö and ü as ae, oe and ue. */
export const transliterateText = (text: string): string =>
  removeAccents(decomposeText(text).replace(/([aou])\u0308/g, '$1e'));

const spellings = (text: string): string[] => [
  ...new Set([foldText(text), transliterateText(text)]),
];

/** What a search looks through. */
export const buildSearchIndex = (fields: readonly (string | null)[]): string =>
  spellings(fields.filter(Boolean).join(' ')).join(' ');

/** One list of spellings for each word. A match holds any spelling of every word. */
export const parseSearchTerms = (query: string): string[][] =>
  [...new Set(normalizeLine(query).split(/[ ,;]+/))].filter(Boolean).map(spellings);

/** Searches a list in memory. An item is indexed when a search first reaches it. */
export const createSearch = <T>(
  items: readonly T[],
  fieldsOf: (item: T) => readonly (string | null)[],
): ((query: string, limit: number) => T[]) => {
  const indexes: string[] = [];
  return (query, limit) => {
    const terms = parseSearchTerms(query);
    const found: T[] = [];
    for (const [at, item] of items.entries()) {
      const index = (indexes[at] ??= buildSearchIndex(fieldsOf(item)));
      if (
        terms.every(term => term.some(spelling => index.includes(spelling))) &&
        found.push(item) === limit
      ) {
        break;
      }
    }
    return found;
  };
};
