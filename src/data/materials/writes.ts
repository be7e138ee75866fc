import {v4 as uuid} from 'uuid';
import type {Material} from '../../types/findings';
import {jobTable, materialTable} from '../tables';
import type {Repository} from '../repository';
import type {MaterialInput} from './input';

export const saveMaterial = (
  repository: Repository,
  jobId: string,
  id: string | null,
  input: MaterialInput,
): Promise<void> =>
  repository.commit([jobId], async sql => {
    if (id === null) {
      await jobTable.requireRow(sql, jobId);
      await materialTable.insert(sql, {...input, id: uuid(), jobId});
    } else {
      await materialTable.requireRow(sql, id);
      await materialTable.update(sql, id, input);
    }
  });

export const deleteMaterial = (repository: Repository, material: Material): Promise<void> =>
  repository.commit([material.jobId], sql => materialTable.remove(sql, material.id));
