import {useEffect, useState, type FC} from 'react';
import {MapPin} from '../../../components/icons';
import {Button, ListRow, Notice, Sheet} from '../../../components/ui';
import {editPhotos, type PhotoEdit} from '../../../data/photos/edits';
import {useRuntime} from '../../../hooks/runtime';
import {useAction, useErrorToast} from '../../../hooks/useAction';
import {useLocale} from '../../../hooks/useLocale';
import type {Photo, PhotoCategory} from '../../../types/photo';
import AddRecordButton, {type RecordFormRoute} from '../../photos/components/AddRecordButton';
import {createCommentSchema} from '../../photos/photoFormSchema';
import {LOCATION_WARNING_KEYS, usePhotoLocation, type LocationWarning} from '../usePhotoLocation';
import CategoryAndComment from './CategoryAndComment';

interface Props {
  /** Already stored. The sheet only edits it. */
  photo: Photo;
  /** The position request that started at the shutter. */
  pendingLocation: Promise<LocationWarning>;
  commentHint?: string;
  /** `route` is the record form to open next, if any. */
  onClose(route: RecordFormRoute | null): void;
}

const CaptureSheet: FC<Props> = ({photo, pendingLocation, commentHint, onClose}) => {
  const locale = useLocale();
  const {t} = locale;
  const {repository} = useRuntime();
  const {run} = useAction();
  const showError = useErrorToast();
  const location = usePhotoLocation();
  const [category, setCategory] = useState(photo.category);
  const [commentText, setCommentText] = useState('');
  const [warning, setWarning] = useState<LocationWarning>(null);
  const comment = createCommentSchema(locale).safeParse(commentText);

  useEffect(() => {
    pendingLocation.then(setWarning);
  }, [pendingLocation]);

  const savePhoto = (edit: PhotoEdit): Promise<void> =>
    editPhotos(repository, photo.jobId, [photo.id], edit);

  const selectCategory = (value: PhotoCategory): void => {
    setCategory(value);
    savePhoto({category: value}).catch(showError);
  };

  const toggleLocation = async (): Promise<void> => {
    await location.setEnabled(!location.isEnabled);
    if (location.isEnabled) {
      await location.removePosition(photo);
    } else {
      setWarning(await location.attachPosition(photo));
    }
  };

  /** Every way of closing saves the comment. */
  const saveAndClose = (route: RecordFormRoute | null = null): Promise<void> =>
    run(async () => {
      if (!comment.success) {
        return;
      }
      if (comment.data !== null || category !== photo.category) {
        await savePhoto({category, comment: comment.data});
      }
      onClose(route);
    });

  return (
    <Sheet
      title={t('camera.savedTitle', {number: photo.number})}
      closeLabel={t('common.close')}
      onClose={() => saveAndClose()}
      footer={
        <>
          <AddRecordButton category={category} onPress={saveAndClose} />
          <Button grow large variant="primary" label={t('common.done')} onPress={saveAndClose} />
        </>
      }>
      <CategoryAndComment
        category={category}
        onCategoryChange={selectCategory}
        commentProps={{
          value: commentText,
          onChangeText: setCommentText,
          error: comment.error?.issues[0]?.message,
          hint: commentText === '' ? undefined : commentHint,
        }}
      />
      <ListRow
        role="switch"
        icon={MapPin}
        title={t('photos.saveLocation')}
        checked={location.isEnabled}
        onPress={() => toggleLocation().catch(showError)}
      />
      {location.isEnabled && warning && (
        <Notice tone="amber" text={t(LOCATION_WARNING_KEYS[warning])} />
      )}
    </Sheet>
  );
};

export default CaptureSheet;
