import type {z} from 'zod';
import {jobSchema} from '../../types/job';
import type {Repository} from '../repository';

const jobLabelSchema = jobSchema.pick({id: true, title: true, customerName: true, createdAt: true});

/** Every job except `jobId`, newest first. */
export const listOtherJobs = async (
  repository: Repository,
  jobId: string,
): Promise<z.infer<typeof jobLabelSchema>[]> =>
  jobLabelSchema
    .array()
    .parse(
      await repository.db.execute(
        'SELECT id, title, customerName, createdAt FROM jobs WHERE id <> ? ORDER BY rowid DESC',
        [jobId],
      ),
    );
