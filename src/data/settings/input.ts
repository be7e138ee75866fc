import {z} from 'zod';
import type {Locale} from '../../i18n/locale';
import type {PortableSettings} from '../../types/settings';
import {optionalText} from '../inputFields';

export type CompanyInput = Pick<PortableSettings, 'companyName' | 'technicianName'>;
export type CompanyValues = Record<keyof CompanyInput, string>;

export const createCompanyFormSchema = (locale: Locale): z.ZodType<CompanyInput, CompanyValues> =>
  z.object({companyName: optionalText(locale), technicianName: optionalText(locale)});
