import {z} from 'zod';
import {languageField, lineField} from './fields';

/** The settings that travel in a backup. Pro and the lock belong to one phone and stay on it. */
export const portableSettingsSchema = z.object({
  companyName: lineField.nullable(),
  technicianName: lineField.nullable(),
  appLanguage: languageField,
  reportLanguage: languageField,
});
export type PortableSettings = z.infer<typeof portableSettingsSchema>;
