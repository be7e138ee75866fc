import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import 'intl-pluralrules';
import {LANGUAGES, pickLanguage} from '../../../src/i18n/languages';

const PROJECT_ROOT = join(__dirname, '../../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const LEGAL_ACCEPTANCE_TERMS = {
  en: /acceptance/i,
  de: /abnahme|abgenommen|abnehmen|wesentlich/i,
  fr: /réception|réserve/i,
  es: /recepción|aceptación/i,
  it: /collaud|accettazione/i,
  nl: /oplever|opgeleverd/i,
  pl: /odbiór|odbioru|odbiorze/i,
};

const listEntries = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );

const listPlaceholders = text => (text.match(/{{.*?}}|[{}]/g) ?? []).sort();

const ENGLISH_TEXTS = new Map(listEntries(pickLanguage(['en']).catalogue));
const BASE_KEYS = [
  ...new Set([...ENGLISH_TEXTS.keys()].map(key => key.replace(PLURAL_SUFFIX, ''))),
];

describe.each(LANGUAGES)('the $code catalogue', ({code, catalogue}) => {
  const entries = listEntries(catalogue);
  const keys = entries.map(([key]) => key);
  const {pluralCategories} = new Intl.PluralRules(code).resolvedOptions();
  const expectedKeys = BASE_KEYS.flatMap(key =>
    ENGLISH_TEXTS.has(key) ? [key] : pluralCategories.map(category => `${key}_${category}`),
  );

  test('has every key, in each plural form of its language', () => {
    expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(keys.filter(key => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has the placeholders of the English texts', () => {
    const mismatches = entries.filter(([key, text]) => {
      const englishText = ENGLISH_TEXTS.get(key.replace(PLURAL_SUFFIX, '_other')) ?? text;
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });
    expect(mismatches).toEqual([]);
  });

  test('has no empty text and no surrounding whitespace', () => {
    expect(entries.filter(([, text]) => text === '' || text !== text.trim())).toEqual([]);
  });

  test('uses typographic quotes and ellipses', () => {
    expect(entries.filter(([, text]) => /['"]|\.\.\./.test(text))).toEqual([]);
  });
});

test.each(Object.entries(LEGAL_ACCEPTANCE_TERMS))(
  '%s has no term for legal acceptance',
  (code, pattern) => {
    const entries = listEntries(pickLanguage([code]).catalogue);
    expect(entries.filter(([, text]) => pattern.test(text))).toEqual([]);
  },
);

test('French has a no-break space before double punctuation', () => {
  const entries = listEntries(pickLanguage(['fr']).catalogue);
  expect(entries.filter(([, text]) => /[^\u00a0][:;?!»]/.test(text))).toEqual([]);
});

const readAppSource = () =>
  [
    'App.tsx',
    ...readdirSync(join(PROJECT_ROOT, 'src'), {recursive: true}).map(path => `src/${path}`),
  ]
    .filter(path => /\.tsx?$/.test(path))
    .map(path => readFileSync(join(PROJECT_ROOT, path), 'utf8'))
    .join('\n');

test('every key is used, as a string literal or through a template prefix', () => {
  const source = readAppSource();
  const literals = new Set(source.match(/(?<=['"`])\w+(\.\w+)+(?=['"`])/g));
  const templatePrefixes = new Set(source.match(/(?<=`)(\w+\.)+(?=\$\{)/g));
  const isUsed = key => literals.has(key) || templatePrefixes.has(key.replace(/\w+$/, ''));

  expect(BASE_KEYS.filter(key => !isUsed(key))).toEqual([]);
});
