import {z} from 'zod';
import {MAX_DIGITS} from '../utils/decimal';

/** The longest texts, in characters. */
export const TEXT_LIMITS = {unit: 40, line: 300, comment: 2000, prose: 20000} as const;

export const FILE_DIRECTORIES = ['originals', 'copies', 'signatures', 'reports', 'logo'] as const;
export type FileDirectory = (typeof FILE_DIRECTORIES)[number];

export const idField = z.uuid();
export const lineField = z.string().min(1).max(TEXT_LIMITS.line);
export const unitField = z.string().min(1).max(TEXT_LIMITS.unit);
export const commentField = z.string().min(1).max(TEXT_LIMITS.comment);
export const proseField = z.string().max(TEXT_LIMITS.prose);
export const countField = z.int().nonnegative();
export const decimalsField = countField.max(MAX_DIGITS);
export const sha256Field = z.string().regex(/^[0-9a-f]{64}$/);
export const timestampField = z.iso.datetime({offset: true}).regex(/:\d\d(\.\d{3})?[+-]\d\d:\d\d$/);

/** Relative to the data folder. No part of it comes from the user. */
export const pathField = z
  .string()
  .regex(new RegExp(`^(${FILE_DIRECTORIES.join('|')})/[0-9a-f-]{36}\\.(jpg|heic|png|webp|pdf)$`));

/** Any code passes, so that records stay readable where their language is not on the list. */
export const languageField = z.string().regex(/^[a-z]{2,3}$/);
