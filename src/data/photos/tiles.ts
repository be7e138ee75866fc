import {z} from 'zod';
import {photoSchema} from '../../types/photo';
import type {Sql} from '../database';
import {rowReader} from '../table';

const tileFields = photoSchema.pick({
  id: true,
  number: true,
  category: true,
  takenAt: true,
  addedAt: true,
  inReport: true,
  beforePhotoId: true,
  integrity: true,
  thumbPath: true,
});
const tileSchema = tileFields.extend({hasMarkup: z.boolean(), hasComment: z.boolean()});
const readTile = rowReader(tileSchema);

/** What a grid needs of a photo. */
export type PhotoTile = z.infer<typeof tileSchema>;

/** Newest first. */
export const selectTiles = async (
  sql: Sql,
  jobId: string,
  limit: number = -1,
): Promise<PhotoTile[]> => {
  const rows = await sql.execute(
    `SELECT ${Object.keys(tileFields.shape).join(', ')},
       workingPath IS NOT NULL AS hasMarkup, comment IS NOT NULL AS hasComment
     FROM photos WHERE jobId = ? ORDER BY number DESC LIMIT ${limit}`,
    [jobId],
  );
  return rows.map(readTile);
};
