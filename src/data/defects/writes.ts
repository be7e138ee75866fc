import {v4 as uuid} from 'uuid';
import type {Defect, DefectStatus} from '../../types/findings';
import type {Sql} from '../database';
import {stillInJob} from '../photos/links';
import {defectTable, jobTable} from '../tables';
import type {Repository} from '../repository';
import type {DefectInput} from './input';

type Resolution = Pick<Defect, 'status' | 'resolvedAt'>;

export const getResolution = (
  repository: Repository,
  status: DefectStatus,
  old?: Resolution,
): Resolution => ({
  status,
  resolvedAt: status === 'resolved' ? old?.resolvedAt ?? repository.now() : null,
});

export const linkDefectPhotos = async (
  sql: Sql,
  defectId: string,
  photoIds: readonly string[],
): Promise<void> => {
  for (const photoId of new Set(photoIds)) {
    await sql.execute('INSERT INTO defectPhotos (defectId, photoId) VALUES (?, ?)', [
      defectId,
      photoId,
    ]);
  }
};

export const saveDefect = (
  repository: Repository,
  jobId: string,
  id: string | null,
  {photoIds, ...input}: DefectInput,
): Promise<void> =>
  repository.commit([jobId], async sql => {
    await jobTable.requireRow(sql, jobId);
    const existing = id === null ? undefined : await defectTable.get(sql, id);
    const defect = {
      ...input,
      ...getResolution(repository, input.status, existing),
      id: id ?? uuid(),
      jobId,
    };
    await (existing ? defectTable.update(sql, defect.id, defect) : defectTable.insert(sql, defect));
    await sql.execute('DELETE FROM defectPhotos WHERE defectId = ?', [defect.id]);
    await linkDefectPhotos(sql, defect.id, await stillInJob(sql, jobId, photoIds));
  });

/** Setting a defect's own earlier resolution again undoes a change, date included. */
export const setResolution = (
  repository: Repository,
  defect: Defect,
  {status, resolvedAt}: Resolution,
): Promise<void> =>
  repository.commit([defect.jobId], sql =>
    defectTable.update(sql, defect.id, {status, resolvedAt}),
  );

export const deleteDefect = (repository: Repository, defect: Defect): Promise<void> =>
  repository.commit([defect.jobId], sql => defectTable.remove(sql, defect.id));
