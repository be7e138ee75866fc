import type {Reading} from '../../types/findings';
import {createQueryHook} from '../cache';
import {readingTable} from '../tables';

/** The latest reading of each name and unit, across all jobs, newest first. */
export const useEarlierReadings = createQueryHook<void, Reading[]>('earlierReadings', repository =>
  readingTable.select(
    repository.db,
    'WHERE rowid IN (SELECT MAX(rowid) FROM readings GROUP BY name, unit) ORDER BY rowid DESC LIMIT 1000',
  ),
);
