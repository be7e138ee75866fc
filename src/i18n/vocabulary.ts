import {
  READING_CODES,
  UNIT_CODES,
  UNIT_SYMBOLS,
  type SymbolUnit,
  type UnitCode,
} from '../types/units';
import type {Translate} from './engine';

/** Words from a list are stored as codes, so that they print in the reader's language. */
export interface Vocabulary {
  /** Text that is no code comes back as it was typed. */
  toText(stored: string, count?: number): string;
  /** A word of the list becomes its code, whether it was picked or typed. */
  toStored(text: string): string;
}

const sameWord = (a: string, b: string): boolean =>
  a.toLowerCase().replace(/\.$/, '') === b.toLowerCase().replace(/\.$/, '');

const createVocabulary = <Code extends string>(
  codes: readonly Code[],
  wordFor: (code: Code, count: number) => string,
  means: (text: string, code: Code) => boolean,
): Vocabulary => ({
  toText: (stored, count = 2) =>
    codes.includes(stored as Code) ? wordFor(stored as Code, count) : stored,
  toStored: text => codes.find(code => means(text, code)) ?? text,
});

const isSymbol = (code: UnitCode): code is SymbolUnit => code in UNIT_SYMBOLS;

export const unitVocabulary = (t: Translate): Vocabulary => {
  const wordFor = (code: UnitCode, count: number): string =>
    isSymbol(code) ? UNIT_SYMBOLS[code] : t(`units.${code}`, {count});
  // A symbol must match in case too: mΩ is not MΩ.
  return createVocabulary(UNIT_CODES, wordFor, (text, code) =>
    isSymbol(code)
      ? text === UNIT_SYMBOLS[code]
      : [1, 2].some(count => sameWord(text, wordFor(code, count))),
  );
};

export const readingVocabulary = (t: Translate): Vocabulary =>
  createVocabulary(
    READING_CODES,
    code => t(`readingNames.${code}`),
    (text, code) => sameWord(text, t(`readingNames.${code}`)),
  );
