import type {z} from 'zod';
import {jobSchema} from '../../types/job';
import {rowReader} from '../table';
import type {Repository} from '../repository';

/** What a new job takes over from an earlier one at the same place. */
export const siteSchema = jobSchema.pick({
  customerName: true,
  siteAddress: true,
  contactName: true,
  contactPhone: true,
  contactEmail: true,
  reportLanguage: true,
});
export type Site = z.infer<typeof siteSchema>;

const readSite = rowReader(siteSchema);

/** Each customer at each address as their latest job has it, newest first. */
export const listSites = async (repository: Repository): Promise<Site[]> => {
  const rows = await repository.db.execute(
    `SELECT ${Object.keys(siteSchema.shape).join(', ')} FROM jobs
     WHERE rowid IN (SELECT MAX(rowid) FROM jobs GROUP BY customerName, siteAddress)
     ORDER BY rowid DESC`,
  );
  return rows.map(readSite);
};
