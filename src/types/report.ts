import {z} from 'zod';
import {
  countField,
  idField,
  languageField,
  lineField,
  pathField,
  sha256Field,
  timestampField,
} from './fields';

export const SIGNER_ROLES = ['customer', 'technician', 'other'] as const;
export type SignerRole = (typeof SIGNER_ROLES)[number];

/** Every signature is drawn and stored in this shape. */
export const SIGNATURE_SIZE = {width: 1000, height: 600} as const;

export const signatureSchema = z.object({
  id: idField,
  jobId: idField,
  signerName: lineField,
  role: z.enum(SIGNER_ROLES),
  imagePath: pathField,
  signedAt: timestampField,
  /** Of the job's printable content as the signer saw it. */
  contentHash: sha256Field,
  /** The language in which the signer saw it. */
  language: languageField,
});
export type Signature = z.infer<typeof signatureSchema>;

export const REPORT_TYPES = ['full', 'workRecord', 'photos', 'defects', 'service'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const reportSchema = z.object({
  id: idField,
  jobId: idField,
  type: z.enum(REPORT_TYPES),
  language: languageField,
  filePath: pathField,
  pageCount: countField,
  bytes: countField,
  createdAt: timestampField,
});
export type Report = z.infer<typeof reportSchema>;

export const logoSchema = z.object({
  id: idField,
  path: pathField,
  width: countField.positive(),
  height: countField.positive(),
});
export type Logo = z.infer<typeof logoSchema>;
