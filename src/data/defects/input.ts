import {z} from 'zod';
import type {Locale} from '../../i18n/locale';
import {defectSchema, type Defect} from '../../types/findings';
import {requiredText, typedText} from '../inputFields';

export type DefectInput = Pick<
  Defect,
  'title' | 'description' | 'severity' | 'status' | 'photoIds'
>;

export const createDefectFormSchema = (locale: Locale): z.ZodType<DefectInput, DefectInput> =>
  defectSchema
    .pick({severity: true, status: true, photoIds: true})
    .extend({title: requiredText(locale), description: typedText(locale, 'prose')});

export const toDefectFormValues = (defect: Partial<DefectInput> = {}): DefectInput => ({
  title: defect.title ?? '',
  description: defect.description ?? '',
  severity: defect.severity ?? 'minor',
  status: defect.status ?? 'open',
  photoIds: defect.photoIds ?? [],
});
