import {
  READING_CODES,
  UNIT_CODES,
  UNIT_SYMBOLS,
  type SymbolUnit,
  type UnitCode,
} from '../types/units';
import {normalizeLine} from '../utils/text';
import type {Translate} from './engine';

/** Terms from a list are stored as codes, so that they print in the reader's language. */
export interface Vocabulary {
  /** Returns `stored` unchanged if it is not a code. */
  toText(stored: string, count?: number): string;
  /** Returns the code of a listed term, whether picked or typed, and any other text unchanged. */
  toStored(text: string): string;
}

/** One count for each plural form of a whole number: one, few or other, many. */
const PLURAL_SAMPLE_COUNTS = [1, 2, 5];

// Forms pass input through `normalizeLine`, which replaces a term's no-break spaces.
const normalizeTerm = (term: string): string =>
  normalizeLine(term).toLowerCase().replace(/\.$/, '');

const isSameTerm = (a: string, b: string): boolean => normalizeTerm(a) === normalizeTerm(b);

const createVocabulary = <Code extends string>(
  codes: readonly Code[],
  getTerm: (code: Code, count: number) => string,
  matchesCode: (text: string, code: Code) => boolean,
): Vocabulary => ({
  toText: (stored, count = 2) =>
    codes.includes(stored as Code) ? getTerm(stored as Code, count) : stored,
  toStored: text => codes.find(code => matchesCode(text, code)) ?? text,
});

const isSymbol = (code: UnitCode): code is SymbolUnit => code in UNIT_SYMBOLS;

export const createUnitVocabulary = (t: Translate): Vocabulary => {
  const getTerm = (code: UnitCode, count: number): string =>
    isSymbol(code) ? UNIT_SYMBOLS[code] : t(`units.${code}`, {count});
  // Symbols are case-sensitive: mΩ is not MΩ.
  return createVocabulary(UNIT_CODES, getTerm, (text, code) =>
    isSymbol(code)
      ? text === UNIT_SYMBOLS[code]
      : PLURAL_SAMPLE_COUNTS.some(count => isSameTerm(text, getTerm(code, count))),
  );
};

export const createReadingVocabulary = (t: Translate): Vocabulary =>
  createVocabulary(
    READING_CODES,
    code => t(`readingNames.${code}`),
    (text, code) => isSameTerm(text, t(`readingNames.${code}`)),
  );
