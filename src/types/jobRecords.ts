import {z} from 'zod';
import {defectSchema, materialSchema, readingSchema} from './findings';
import {jobSchema, timeEntrySchema} from './job';
import {photoSchema} from './photo';
import {reportSchema, signatureSchema} from './report';

/** A job with everything that belongs to it, each list in the order of creation. */
export const jobRecordsSchema = z.object({
  job: jobSchema,
  timeEntries: z.array(timeEntrySchema),
  photos: z.array(photoSchema),
  defects: z.array(defectSchema),
  readings: z.array(readingSchema),
  materials: z.array(materialSchema),
  signatures: z.array(signatureSchema),
  reports: z.array(reportSchema),
});
export type JobRecords = z.infer<typeof jobRecordsSchema>;
