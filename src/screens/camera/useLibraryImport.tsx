import {useShowOverlay, useToast} from '../../components/ui';
import {describeError} from '../../data/describeError';
import {importPhotos} from '../../data/photos/importing';
import {useRuntime} from '../../hooks/runtime';
import {useAction} from '../../hooks/useAction';
import {useDialogs} from '../../hooks/useDialogs';
import {useLocale} from '../../hooks/useLocale';
import {useLongTask} from '../../hooks/useLongTask';
import type {PickedFile} from '../../services';
import type {PhotoCategory} from '../../types/photo';
import {DEFAULT_CATEGORY} from '../photos/categoryOptions';
import {usePhotoPicker} from '../shared/usePhotoPicker';
import ImportSheet, {type ImportOptions} from './components/ImportSheet';

/** Returns the function that runs an import: picker, category sheet, progress dialog and result. */
export const useLibraryImport = (
  jobId: string,
  initialCategory: PhotoCategory = DEFAULT_CATEGORY,
): (() => Promise<void>) => {
  const {t} = useLocale();
  const {repository} = useRuntime();
  const {run} = useAction();
  const {showMessage} = useDialogs(t);
  const showOverlay = useShowOverlay();
  const showToast = useToast();
  const runLongTask = useLongTask();
  const pickPhotos = usePhotoPicker();

  const importFiles = async (files: PickedFile[]): Promise<void> => {
    const options = await showOverlay<ImportOptions>(close => (
      <ImportSheet fileCount={files.length} initialCategory={initialCategory} onClose={close} />
    ));
    if (!options) {
      return;
    }
    const {importedIds, skipped} = await runLongTask(t('photos.importing'), monitor =>
      importPhotos(repository, files, {...options, jobId}, monitor),
    );
    const title = t('photos.imported', {count: importedIds.length});
    if (skipped.length === 0) {
      showToast({text: title});
      return;
    }
    const causes = skipped.map(({name, error}) => `${name}\n${describeError(error, t)}`);
    await showMessage({tone: 'amber', title, text: [t('photos.skipped'), ...causes].join('\n\n')});
  };

  return () => run(() => pickPhotos('many', importFiles));
};
