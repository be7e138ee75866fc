import type {z} from 'zod';
import {optionalText} from '../../data/inputFields';
import type {Locale} from '../../i18n/locale';
import {photoSchema, type Photo} from '../../types/photo';

type PhotoInput = Pick<Photo, 'category' | 'comment' | 'inReport' | 'latitude' | 'longitude'>;
type PhotoFormValues = Omit<PhotoInput, 'comment'> & {comment: string};

export const createCommentSchema = (locale: Locale): z.ZodType<string | null, string> =>
  optionalText(locale, 'comment');

export const createPhotoFormSchema = (locale: Locale): z.ZodType<PhotoInput, PhotoFormValues> =>
  photoSchema
    .pick({category: true, inReport: true, latitude: true, longitude: true})
    .extend({comment: createCommentSchema(locale)});
