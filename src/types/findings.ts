import {z} from 'zod';
import {
  commentField,
  decimalsField,
  idField,
  lineField,
  proseField,
  timestampField,
  unitField,
} from './fields';

/** From the mildest up. */
export const SEVERITIES = ['note', 'minor', 'major', 'critical'] as const;

export const DEFECT_STATUSES = ['open', 'resolved'] as const;
export type DefectStatus = (typeof DEFECT_STATUSES)[number];

export const defectSchema = z.object({
  id: idField,
  jobId: idField,
  title: lineField,
  description: proseField,
  severity: z.enum(SEVERITIES),
  status: z.enum(DEFECT_STATUSES),
  resolvedAt: timestampField.nullable(),
  photoIds: z.array(idField),
});
export type Defect = z.infer<typeof defectSchema>;

export const readingSchema = z.object({
  id: idField,
  jobId: idField,
  /** A code from the list of reading names, or text as typed. */
  name: lineField,
  /** Meters show ">999" beyond their range. */
  bound: z.enum(['<', '>']).nullable(),
  value: z.number(),
  decimals: decimalsField,
  /** A code from the list of units, or text as typed. */
  unit: unitField,
  note: commentField.nullable(),
  photoId: idField.nullable(),
  recordedAt: timestampField,
});
export type Reading = z.infer<typeof readingSchema>;

export const materialSchema = z.object({
  id: idField,
  jobId: idField,
  name: lineField,
  partNumber: lineField.nullable(),
  quantity: z.number().positive(),
  decimals: decimalsField,
  unit: unitField,
});
export type Material = z.infer<typeof materialSchema>;
