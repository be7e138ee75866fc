import type {Material} from '../../types/findings';
import {createQueryHook} from '../cache';
import {materialTable} from '../tables';

/** The latest material of each name and part number, across all jobs, newest first. */
export const useEarlierMaterials = createQueryHook<void, Material[]>(
  'earlierMaterials',
  repository =>
    materialTable.select(
      repository.db,
      'WHERE rowid IN (SELECT MAX(rowid) FROM materials GROUP BY name, partNumber) ORDER BY rowid DESC LIMIT 1000',
    ),
);
