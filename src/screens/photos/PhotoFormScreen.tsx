import type {FC} from 'react';
import {useController} from 'react-hook-form';
import {ListRow, Panel, RowPanel} from '../../components/ui';
import {editPhotos} from '../../data/photos/edits';
import {useRuntime} from '../../hooks/runtime';
import {useDraftForm} from '../../hooks/useDraftForm';
import {useAsTypedHint, useLocale} from '../../hooks/useLocale';
import FormInput from '../shared/FormInput';
import FormRadioGroup from '../shared/FormRadioGroup';
import FormShell from '../shared/FormShell';
import {withPhoto, type PhotoScreenProps} from '../shared/withJob';
import {getCategoryOptions} from './categoryOptions';
import {createPhotoFormSchema} from './photoFormSchema';

const PhotoFormScreen: FC<PhotoScreenProps> = ({overview: {job}, photo}) => {
  const {t, format} = useLocale();
  const {repository} = useRuntime();
  const hint = useAsTypedHint(job);
  const form = useDraftForm(createPhotoFormSchema, {
    category: photo.category,
    comment: photo.comment ?? '',
    inReport: photo.inReport,
    latitude: photo.latitude,
    longitude: photo.longitude,
  });
  const {control} = form;
  const inReport = useController({control, name: 'inReport'}).field;
  const latitude = useController({control, name: 'latitude'}).field;
  const longitude = useController({control, name: 'longitude'}).field;
  const keepsPosition = latitude.value !== null;

  const togglePosition = (): void => {
    latitude.onChange(keepsPosition ? null : photo.latitude);
    longitude.onChange(keepsPosition ? null : photo.longitude);
  };

  return (
    <FormShell
      form={form}
      title={t('photos.edit')}
      subtitle={t('report.photoNumber', {number: photo.number})}
      onSave={input => editPhotos(repository, job.id, [photo.id], input)}>
      <Panel>
        <FormRadioGroup
          control={control}
          name="category"
          label={t('photos.category')}
          columns={3}
          options={getCategoryOptions(t)}
        />
        <FormInput
          control={control}
          name="comment"
          label={t('photos.comment')}
          hint={hint}
          multiline
        />
      </Panel>
      <RowPanel>
        <ListRow
          role="switch"
          title={t('photos.inReport')}
          checked={inReport.value}
          onPress={() => inReport.onChange(!inReport.value)}
        />
        {photo.latitude !== null && (
          <ListRow
            role="switch"
            title={t('photos.saveLocation')}
            detail={format.position(photo)}
            checked={keepsPosition}
            onPress={togglePosition}
          />
        )}
      </RowPanel>
    </FormShell>
  );
};

export default withPhoto(PhotoFormScreen);
