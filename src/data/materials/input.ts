import {z} from 'zod';
import type {Locale} from '../../i18n/locale';
import type {Material} from '../../types/findings';
import {optionalText, readDecimal, requiredText, typedUnit} from '../inputFields';

export type MaterialInput = Omit<Material, 'id' | 'jobId'>;
export type MaterialValues = Record<'name' | 'partNumber' | 'quantity' | 'unit', string>;

export const createMaterialFormSchema = (
  locale: Locale,
): z.ZodType<MaterialInput, MaterialValues> =>
  z
    .object({
      name: requiredText(locale),
      partNumber: optionalText(locale),
      quantity: requiredText(locale)
        .transform((text, context) => readDecimal(text, locale, context))
        .refine(({value}) => value > 0, locale.t('validation.notPositive')),
      unit: typedUnit(locale),
    })
    .transform(({quantity, ...rest}) => ({
      ...rest,
      quantity: quantity.value,
      decimals: quantity.decimals,
    }));

export const toMaterialFormValues = (locale: Locale, material?: Material): MaterialValues => ({
  name: material?.name ?? '',
  partNumber: material?.partNumber ?? '',
  quantity: locale.format.decimal({
    value: material?.quantity ?? 1,
    decimals: material?.decimals ?? 0,
  }),
  unit: locale.units.toText(material?.unit ?? 'piece'),
});
