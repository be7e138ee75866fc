import {forEachWithProgress, type ProgressMonitor} from '../utils/progress';
import type {Repository} from './repository';
import {requireSpace} from './space';

export interface ArchiveSource {
  /** Relative to the data directory. */
  path: string;
  entryName: string;
}

/**
 * Copies stored files into `directory` under their entry names, because the zip library cannot
 * rename or filter entries. Returns the sources whose file exists, or null if cancelled.
 */
export const copyArchiveSources = async <Source extends ArchiveSource>(
  repository: Repository,
  sources: readonly Source[],
  directory: string,
  monitor: ProgressMonitor,
): Promise<Source[] | null> => {
  const {files} = repository.services;
  const existingSources: Source[] = [];
  let byteCount = 0;
  for (const source of sources) {
    const size = await files.size(repository.resolvePath(source.path));
    if (size !== null) {
      existingSources.push(source);
      byteCount += size;
    }
  }
  // The copies and the archive exist at the same time.
  await requireSpace(repository, 2 * byteCount);

  const isComplete = await forEachWithProgress(existingSources, monitor, ({path, entryName}) =>
    files.copy(repository.resolvePath(path), `${directory}/${entryName}`),
  );
  return isComplete ? existingSources : null;
};
