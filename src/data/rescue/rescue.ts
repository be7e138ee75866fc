import type {Locale} from '../../i18n/locale';
import type {OutgoingFile} from '../../services';
import {forEachWithProgress, type ProgressMonitor} from '../../utils/progress';
import {countRows} from '../database';
import {outgoingZip} from '../outgoing';
import {withTempDir} from '../tempFiles';
import type {Repository} from '../repository';

// Of the files that outlived their database, only these mean something by themselves.
const WORTH_KEEPING = "rescuedFiles WHERE path LIKE 'originals/%' OR path LIKE 'reports/%'";

export const countRescued = (repository: Repository): Promise<number> =>
  countRows(repository.db, WORTH_KEEPING);

/** Null if cancelled. */
export const zipRescued = (
  repository: Repository,
  {t}: Locale,
  monitor: ProgressMonitor,
): Promise<OutgoingFile | null> =>
  withTempDir(repository, async dir => {
    const {files} = repository.services;
    const rows = await repository.db.execute(`SELECT path FROM ${WORTH_KEEPING}`);
    const finished = await forEachWithProgress(
      rows.map(row => String(row.path)),
      monitor,
      path => files.copy(repository.resolvePath(path), `${dir}/${path.replace('/', '-')}`),
    );
    return finished ? outgoingZip(repository, [dir], t('rescue.fileName')) : null;
  });

export const deleteRescued = (repository: Repository): Promise<unknown> =>
  repository.commit([], sql => sql.execute('DELETE FROM rescuedFiles'));
