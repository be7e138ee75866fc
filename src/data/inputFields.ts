import {z} from 'zod';
import type {Locale} from '../i18n/locale';
import {TEXT_LIMITS} from '../types/fields';
import {MAX_DIGITS, parseDecimal, type Decimal} from '../utils/decimal';
import {normalizeLine, normalizeText} from '../utils/text';

type TextKind = keyof typeof TEXT_LIMITS;
type FromText<T> = z.ZodType<T, string>;

// The rules for what is typed. Their messages are in the language of the locale handed in.

export const typedText = ({t}: Locale, kind: TextKind = 'line'): z.ZodString =>
  z
    .string()
    .overwrite(kind === 'line' || kind === 'unit' ? normalizeLine : normalizeText)
    .max(TEXT_LIMITS[kind], {
      error: ({input}) =>
        t('validation.tooLong', {length: String(input).length, limit: TEXT_LIMITS[kind]}),
    });

export const requiredText = (locale: Locale, kind?: TextKind): z.ZodString =>
  typedText(locale, kind).min(1, locale.t('validation.required'));

export const optionalText = (locale: Locale, kind?: TextKind): FromText<string | null> =>
  typedText(locale, kind).transform(text => text || null);

export const typedUnit = (locale: Locale): FromText<string> =>
  requiredText(locale, 'unit').transform(locale.units.toStored);

/** For use in a transform: gives the number, or raises the issue that says why there is none. */
export const readDecimal = (text: string, locale: Locale, context: z.RefinementCtx): Decimal => {
  const {t, format} = locale;
  const parsed = parseDecimal(text, locale.language);
  switch (parsed.kind) {
    case 'number':
      return parsed.number;
    case 'ambiguous':
      context.addIssue(
        t('validation.ambiguousNumber', {
          whole: format.decimal(parsed.whole),
          fraction: format.decimal(parsed.fraction),
        }),
      );
      break;
    case 'tooLong':
      context.addIssue(t('validation.tooManyDigits', {limit: MAX_DIGITS}));
      break;
    case 'invalid':
      context.addIssue(t('validation.notANumber'));
  }
  return z.NEVER;
};
