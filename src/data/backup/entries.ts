import type {ArchiveEntry} from '../../services';
import {truncateText} from '../../utils/text';
import {DomainError} from '../domainError';
import {MEGABYTE} from '../space';
import {BACKUP_LIMITS, MANIFEST} from './format';

const isUnsafePath = (path: string): boolean =>
  /^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..');

/**
 * Validates a zip's `entries` before extraction. Returns the path prefix of the manifest, which
 * is not empty if the backup was zipped again inside an enclosing directory.
 */
export const checkEntries = (entries: readonly ArchiveEntry[]): string => {
  if (entries.length > BACKUP_LIMITS.entries) {
    throw new DomainError('backupTooManyFiles', {limit: BACKUP_LIMITS.entries});
  }
  const seenPaths = new Set<string>();
  for (const {path: rawPath, size, isDirectory, isEncrypted} of entries) {
    // Some Windows programs write backslashes, which Android extracts as separators.
    const path = rawPath.replace(/\\/g, '/');
    const name = truncateText(path, 80);
    const limit = path.endsWith('.json')
      ? BACKUP_LIMITS.jsonMegabytes
      : BACKUP_LIMITS.fileMegabytes;
    if (isUnsafePath(path) || (!isDirectory && seenPaths.has(path))) {
      throw new DomainError('backupBadName', {name});
    }
    if (isEncrypted) {
      throw new DomainError('backupEncrypted');
    }
    if (size > limit * MEGABYTE) {
      throw new DomainError('backupOversized', {name, limit});
    }
    seenPaths.add(path);
  }

  const [manifestPath, secondManifestPath] = [...seenPaths].filter(path =>
    `/${path}`.endsWith(`/${MANIFEST}`),
  );
  if (manifestPath === undefined || secondManifestPath !== undefined) {
    throw new DomainError('notABackup');
  }
  return manifestPath.slice(0, -MANIFEST.length);
};
