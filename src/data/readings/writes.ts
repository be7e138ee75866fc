import {v4 as uuid} from 'uuid';
import type {Reading} from '../../types/findings';
import {stillInJob} from '../photos/links';
import {jobTable, readingTable} from '../tables';
import type {Repository} from '../repository';
import type {ReadingInput} from './input';

export const saveReading = (
  repository: Repository,
  jobId: string,
  id: string | null,
  input: ReadingInput,
): Promise<void> =>
  repository.commit([jobId], async sql => {
    const [photoId = null] = await stillInJob(sql, jobId, input.photoId ? [input.photoId] : []);
    if (id === null) {
      await jobTable.requireRow(sql, jobId);
      const recordedAt = repository.now();
      await readingTable.insert(sql, {...input, photoId, id: uuid(), jobId, recordedAt});
    } else {
      await readingTable.requireRow(sql, id);
      await readingTable.update(sql, id, {...input, photoId});
    }
  });

export const deleteReading = (repository: Repository, reading: Reading): Promise<void> =>
  repository.commit([reading.jobId], sql => readingTable.remove(sql, reading.id));
