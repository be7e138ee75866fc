import {z} from 'zod';
import type {Locale} from '../../i18n/locale';
import {languageField} from '../../types/fields';
import type {Job} from '../../types/job';
import {optionalText, requiredText} from '../inputFields';

type TextField =
  | 'title'
  | 'customerName'
  | 'siteAddress'
  | 'contactName'
  | 'contactPhone'
  | 'contactEmail'
  | 'projectNumber'
  | 'notes';

export type JobInput = Pick<Job, TextField | 'reportLanguage'>;
export type JobValues = Record<TextField, string> & Pick<Job, 'reportLanguage'>;

// Loose on purpose: addresses may hold any letter, as in info@bäckerei.de.
const EMAIL = /^[^\s@,;:<>]+@[^\s@,;:<>.]+(\.[^\s@,;:<>.]+)+$/;

/** Mail programs copy addresses as `Name <a@b.de>` or `mailto:a@b.de`. */
const bareAddress = (text: string): string =>
  (/^[^<]*<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '');

export const createJobFormSchema = (locale: Locale): z.ZodType<JobInput, JobValues> =>
  z.object({
    title: requiredText(locale),
    customerName: requiredText(locale),
    siteAddress: optionalText(locale),
    contactName: optionalText(locale),
    contactPhone: optionalText(locale),
    contactEmail: optionalText(locale)
      .transform(text => text && bareAddress(text))
      .refine(text => text === null || EMAIL.test(text), locale.t('validation.email')),
    projectNumber: optionalText(locale),
    notes: optionalText(locale, 'prose'),
    reportLanguage: languageField.nullable(),
  });

export const toJobFormValues = (job: Partial<JobInput> = {}): JobValues => ({
  title: job.title ?? '',
  customerName: job.customerName ?? '',
  siteAddress: job.siteAddress ?? '',
  contactName: job.contactName ?? '',
  contactPhone: job.contactPhone ?? '',
  contactEmail: job.contactEmail ?? '',
  projectNumber: job.projectNumber ?? '',
  notes: job.notes ?? '',
  reportLanguage: job.reportLanguage ?? null,
});

export const createWorkDoneFormSchema = (
  locale: Locale,
): z.ZodType<Pick<Job, 'workDone'>, {workDone: string}> =>
  z.object({workDone: optionalText(locale, 'prose')});
