import {createEngine, type Translate} from './engine';
import {createFormatters, type Formatters} from './formatters';
import {pickLanguage, type Language} from './languages';
import {createReadingVocabulary, createUnitVocabulary, type Vocabulary} from './vocabulary';

export type {Translate};

/** Everything needed to write in one language. It never changes language. */
export interface Locale {
  language: Language;
  t: Translate;
  format: Formatters;
  units: Vocabulary;
  readingNames: Vocabulary;
}

const createLocale = (language: Language): Locale => {
  const t = createEngine(language.code).getFixedT(language.code);
  const units = createUnitVocabulary(t);
  return {
    language,
    t,
    units,
    readingNames: createReadingVocabulary(t),
    format: createFormatters(language, t, units),
  };
};

const localeCache = new Map<Language, Locale>();

export const getLocale = (code: string): Locale => {
  const language = pickLanguage([code]);
  const locale = localeCache.get(language) ?? createLocale(language);
  localeCache.set(language, locale);
  return locale;
};
