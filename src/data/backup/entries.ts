import type {ArchiveEntry} from '../../services';
import {truncateText} from '../../utils/text';
import {DomainError} from '../domainError';
import {MEGABYTE} from '../space';
import {BACKUP_LIMITS, MANIFEST} from './format';

const leavesFolder = (path: string): boolean =>
  /^([/\\]|[a-z]:)/i.test(path) || path.split(/[/\\]/).includes('..');

/**
 * Judges a zip by its table of contents, before anything is unpacked. Gives the
 * folder within it that holds the backup: zipping again on a computer adds one.
 */
export const checkEntries = (entries: readonly ArchiveEntry[]): string => {
  if (entries.length > BACKUP_LIMITS.entries) {
    throw new DomainError('backupTooManyFiles', {limit: BACKUP_LIMITS.entries});
  }
  const seen = new Set<string>();
  for (const {path, size, isDirectory, isEncrypted} of entries) {
    const name = truncateText(path, 80);
    const limit = path.endsWith('.json')
      ? BACKUP_LIMITS.jsonMegabytes
      : BACKUP_LIMITS.fileMegabytes;
    if (leavesFolder(path) || (!isDirectory && seen.has(path))) {
      throw new DomainError('backupBadName', {name});
    }
    if (isEncrypted) {
      throw new DomainError('backupEncrypted');
    }
    if (size > limit * MEGABYTE) {
      throw new DomainError('backupOversized', {name, limit});
    }
    seen.add(path);
  }

  const [manifest, another] = [...seen].filter(path => `/${path}`.endsWith(`/${MANIFEST}`));
  if (manifest === undefined || another !== undefined) {
    throw new DomainError('notABackup');
  }
  return manifest.slice(0, -MANIFEST.length);
};
