import type {SelectOption} from '../../components/ui';
import {LANGUAGES} from '../../i18n/languages';

/** By their own names, so that anyone finds theirs whatever the app speaks. */
export const LANGUAGE_OPTIONS: readonly SelectOption<string>[] = LANGUAGES.map(({code, name}) => ({
  value: code,
  label: name,
}));
