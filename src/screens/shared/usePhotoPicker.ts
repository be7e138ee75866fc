import {Images} from '../../components/icons';
import {useRuntime} from '../../hooks/runtime';
import {useDialogs} from '../../hooks/useDialogs';
import {useLocale} from '../../hooks/useLocale';
import {useLongTask} from '../../hooks/useLongTask';
import {ServiceError, type PickedFile} from '../../services';

type PickPhotos = (
  selection: 'one' | 'many',
  onPick: (files: [PickedFile, ...PickedFile[]]) => Promise<void>,
) => Promise<void>;

/** Opens the photo library, runs `onPick` unless it is cancelled, then deletes the temporary copies. */
export const usePhotoPicker = (): PickPhotos => {
  const {t} = useLocale();
  const {pickers, permissions} = useRuntime().services;
  const runLongTask = useLongTask();
  const {showQuestion} = useDialogs(t);

  const handlePickerError = async (error: unknown): Promise<PickedFile[]> => {
    if (!(error instanceof ServiceError && error.code === 'denied')) {
      throw error;
    }
    const shouldOpenSettings = await showQuestion(
      {icon: Images, title: t('photos.libraryRefusedTitle'), text: t('photos.libraryRefusedText')},
      [
        {value: false, label: t('common.cancel')},
        {value: true, label: t('common.openSettings'), variant: 'primary'},
      ],
    );
    if (shouldOpenSettings) {
      await permissions.openSettings();
    }
    return [];
  };

  return async (selection, onPick) => {
    try {
      // The phone copies the files after its picker has closed, which can take seconds.
      const [firstFile, ...otherFiles] = await runLongTask(
        t('camera.library'),
        () => pickers.photos(selection),
        {cancellable: false},
      ).catch(handlePickerError);
      if (firstFile) {
        await onPick([firstFile, ...otherFiles]);
      }
    } finally {
      await pickers.release();
    }
  };
};
