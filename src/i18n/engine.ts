// Hermes has no plural rules of its own, and i18next would then get Polish wrong.
import 'intl-pluralrules';
import {createInstance, type i18n, type TFunction} from 'i18next';
import {LANGUAGES, type Catalogue} from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Catalogue};
  }
}

export type Translate = TFunction;

export const createEngine = (language: string): i18n => {
  const engine = createInstance();
  engine.init({
    lng: language,
    fallbackLng: LANGUAGES[0].code,
    resources: Object.fromEntries(
      LANGUAGES.map(({code, catalogue}) => [code, {translation: catalogue}]),
    ),
    initAsync: false,
    // React and the report's renderer each escape what they show.
    interpolation: {escapeValue: false},
  });
  return engine;
};
