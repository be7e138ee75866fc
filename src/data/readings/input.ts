import {z} from 'zod';
import type {Locale} from '../../i18n/locale';
import {readingSchema, type Reading} from '../../types/findings';
import {optionalText, readDecimal, requiredText, typedUnit} from '../inputFields';

export type ReadingInput = Omit<Reading, 'id' | 'jobId' | 'recordedAt'>;
export type ReadingValues = Record<'name' | 'value' | 'unit' | 'note', string> &
  Pick<Reading, 'bound' | 'photoId'>;

export const createReadingFormSchema = (locale: Locale): z.ZodType<ReadingInput, ReadingValues> =>
  readingSchema
    .pick({bound: true, photoId: true})
    .extend({
      name: requiredText(locale).transform(locale.readingNames.toStored),
      value: requiredText(locale).transform((text, context) => ({
        // A value may be typed or pasted as the meter shows it.
        bound: readingSchema.shape.bound.safeParse(text[0]).data,
        number: readDecimal(text.replace(/^[<>]/, ''), locale, context),
      })),
      unit: typedUnit(locale),
      note: optionalText(locale, 'comment'),
    })
    .transform(({value, bound, ...rest}) => ({
      ...rest,
      ...value.number,
      bound: value.bound ?? bound,
    }));

export const toReadingFormValues = (locale: Locale, reading?: Reading): ReadingValues => ({
  name: reading ? locale.readingNames.toText(reading.name) : '',
  bound: reading?.bound ?? null,
  value: reading ? locale.format.decimal(reading) : '',
  unit: reading ? locale.units.toText(reading.unit) : '',
  note: reading?.note ?? '',
  photoId: reading?.photoId ?? null,
});
