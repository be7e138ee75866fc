import type {Defect} from '../../types/findings';
import {groupBy} from '../../utils/collections';
import type {Sql} from '../database';
import {defectTable} from '../tables';

export const readDefects = async (sql: Sql, jobId: string): Promise<Defect[]> => {
  const defects = await defectTable.ofJob(sql, jobId);
  const links = await sql.execute(
    `SELECT defectId, photoId FROM defectPhotos JOIN photos ON photos.id = photoId
     WHERE defectId IN (SELECT id FROM defects WHERE jobId = ?) ORDER BY number`,
    [jobId],
  );
  const linksOf = groupBy(links, link => link.defectId);
  return defects.map(defect => ({
    ...defect,
    photoIds: (linksOf.get(defect.id) ?? []).map(link => String(link.photoId)),
  }));
};
