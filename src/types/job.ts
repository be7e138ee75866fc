import {z} from 'zod';
import {countField, idField, languageField, lineField, proseField, timestampField} from './fields';

export const JOB_STATUSES = ['open', 'inProgress', 'completed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const FREE_JOB_LIMIT = 3;

export const jobSchema = z.object({
  id: idField,
  title: lineField,
  customerName: lineField,
  siteAddress: lineField.nullable(),
  contactName: lineField.nullable(),
  contactPhone: lineField.nullable(),
  contactEmail: lineField.nullable(),
  projectNumber: lineField.nullable(),
  /** Private: never shown to a customer, printed, or given to the assistant's draft. */
  notes: proseField.nullable(),
  workDone: proseField.nullable(),
  /** Null follows the default in Settings. */
  reportLanguage: languageField.nullable(),
  status: z.enum(JOB_STATUSES),
  /** Only ever rises, so that no photo number is used twice. */
  lastPhotoNumber: countField,
  createdAt: timestampField,
  updatedAt: timestampField,
  completedAt: timestampField.nullable(),
});
export type Job = z.infer<typeof jobSchema>;

export const timeEntrySchema = z.object({
  id: idField,
  jobId: idField,
  startedAt: timestampField,
  endedAt: timestampField.nullable(),
  /** Entered or corrected by hand. */
  edited: z.boolean(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;
