import {DomainError} from './domainError';
import type {Repository} from './repository';

export const MEGABYTE = 1_000_000;
// Phones report raw free space, of which an app may use somewhat less.
const MARGIN = 50 * MEGABYTE;

/** Refuses long work at its start when it could only end on a full disk. */
export const requireSpace = async (repository: Repository, bytes: number): Promise<void> => {
  const lacking = bytes + MARGIN - (await repository.services.files.freeBytes());
  if (lacking > 0) {
    throw new DomainError('noSpace', {megabytes: Math.ceil(lacking / MEGABYTE)});
  }
};
