import type {Locale} from '../../i18n/locale';
import type {OutgoingFile} from '../../services';
import type {ProgressMonitor} from '../../utils/progress';
import {copyArchiveSources} from '../archiveSources';
import {countRows} from '../database';
import {createOutgoingZip, discardIfCancelled} from '../outgoing';
import {withTempDir} from '../tempFiles';
import type {Repository} from '../repository';

// Only originals and PDFs are useful without their records.
const EXPORTABLE_FILES = "rescuedFiles WHERE path LIKE 'originals/%' OR path LIKE 'reports/%'";

export const countRescued = (repository: Repository): Promise<number> =>
  countRows(repository.db, EXPORTABLE_FILES);

/** Null if cancelled. */
export const zipRescuedFiles = (
  repository: Repository,
  {t}: Locale,
  monitor: ProgressMonitor,
): Promise<OutgoingFile | null> =>
  withTempDir(repository, async directory => {
    const rows = await repository.db.execute(`SELECT path FROM ${EXPORTABLE_FILES}`);
    const sources = rows
      .map(row => String(row.path))
      .map(path => ({path, entryName: path.replace('/', '-')}));
    if ((await copyArchiveSources(repository, sources, directory, monitor)) === null) {
      return null;
    }
    const file = await createOutgoingZip(repository, [directory], t('rescue.fileName'));
    return discardIfCancelled(repository, file, monitor);
  });

export const deleteRescuedFiles = (repository: Repository): Promise<unknown> =>
  repository.commit([], sql => sql.execute('DELETE FROM rescuedFiles'));
