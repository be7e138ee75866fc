import {useToast} from '../../components/ui';
import {listOtherJobs} from '../../data/jobs/otherJobs';
import {deletePhotos, editPhotos, movePhotos} from '../../data/photos/edits';
import {useRuntime} from '../../hooks/runtime';
import {useDialogs} from '../../hooks/useDialogs';
import {useLocale} from '../../hooks/useLocale';
import {joinPresent} from '../../utils/text';
import {getLocalDate} from '../../utils/timestamp';
import {useSelectOption} from '../shared/useSelectOption';
import {getCategoryOptions} from './categoryOptions';

interface PhotoSelectionActions {
  changeCategory(): Promise<void>;
  setInReport(inReport: boolean): Promise<void>;
  moveToJob(): Promise<void>;
  deleteSelection(): Promise<void>;
}

/** Actions on `photoIds`. `onComplete` runs after a change, and not after a cancelled prompt. */
export const usePhotoSelectionActions = (
  jobId: string,
  photoIds: readonly string[],
  onComplete: () => void,
): PhotoSelectionActions => {
  const {t, format} = useLocale();
  const {repository} = useRuntime();
  const showToast = useToast();
  const selectOption = useSelectOption();
  const {confirmDestructive, showMessage} = useDialogs(t);

  return {
    changeCategory: async () => {
      const option = await selectOption({
        title: t('photos.category'),
        options: getCategoryOptions(t),
      });
      if (option) {
        await editPhotos(repository, jobId, photoIds, {category: option.value});
        onComplete();
      }
    },
    setInReport: async inReport => {
      await editPhotos(repository, jobId, photoIds, {inReport});
      onComplete();
    },
    moveToJob: async () => {
      const options = (await listOtherJobs(repository, jobId)).map(job => ({
        value: job.id,
        label: job.title,
        detail: joinPresent([job.customerName, format.day(getLocalDate(job.createdAt))]),
      }));
      if (options.length === 0) {
        await showMessage({title: t('photos.move'), text: t('photos.noOtherJob')});
        return;
      }
      const option = await selectOption({title: t('photos.move'), options});
      if (option) {
        await movePhotos(repository, jobId, photoIds, option.value);
        showToast({text: t('photos.moved', {title: option.label})});
        onComplete();
      }
    },
    deleteSelection: async () => {
      if (
        await confirmDestructive({
          title: t('photos.deleteTitle', {count: photoIds.length}),
          text: t('photos.deleteText'),
        })
      ) {
        await deletePhotos(repository, jobId, photoIds);
        onComplete();
      }
    },
  };
};
