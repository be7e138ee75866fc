import {z} from 'zod';
import {commentField, countField, idField, pathField, sha256Field, timestampField} from './fields';
import {markupSchema} from './markup';

export const PHOTO_CATEGORIES = [
  'before',
  'work',
  'after',
  'defect',
  'reading',
  'material',
] as const;
export type PhotoCategory = (typeof PHOTO_CATEGORIES)[number];

export const PHOTO_LIMITS = {megabytes: 100, megapixels: 250} as const;

export const photoSchema = z.object({
  id: idField,
  jobId: idField,
  number: countField,
  category: z.enum(PHOTO_CATEGORIES),
  source: z.enum(['camera', 'library']),
  comment: commentField.nullable(),
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-180).max(180).nullable(),
  /** Null when the file does not say. */
  takenAt: timestampField.nullable(),
  addedAt: timestampField,
  inReport: z.boolean(),
  beforePhotoId: idField.nullable(),

  originalPath: pathField,
  sha256: sha256Field,
  /** Of the upright original. */
  width: countField.positive(),
  height: countField.positive(),
  /** Whether the original's own metadata holds a position, switched on or not. */
  originalHasPosition: z.boolean(),
  integrity: z.enum(['intact', 'altered', 'missing']),
  checkedAt: timestampField,

  /** The clean upright copy. It and the two small copies are null until they are made. */
  basePath: pathField.nullable(),
  reportPath: pathField.nullable(),
  thumbPath: pathField.nullable(),
  /** How often making the copies was begun without an end. */
  copyTries: countField,
  /** The base with the markup painted on; null without markup. */
  workingPath: pathField.nullable(),
  markup: markupSchema,
});
export type Photo = z.infer<typeof photoSchema>;
export type Integrity = Photo['integrity'];

export interface Position {
  latitude: number;
  longitude: number;
}

export interface PixelSize {
  width: number;
  height: number;
}
