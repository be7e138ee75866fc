import {useEffect, useEffectEvent, useRef, type FC} from 'react';
import {Camera, Images} from '../../../components/icons';
import {Button, Field, Flex, useShowOverlay} from '../../../components/ui';
import {usePhotoTiles} from '../../../data/photos/hooks';
import {useLocale} from '../../../hooks/useLocale';
import type {Job} from '../../../types/job';
import {splitIntoChunks, toggleItem} from '../../../utils/collections';
import ThumbnailRow from '../../photos/components/ThumbnailRow';
import {useStack} from '../../routes';
import PhotoPickerSheet from './PhotoPickerSheet';

interface Props {
  job: Job;
  /** A defect links any number of photos, a reading one. */
  recordType: 'defect' | 'reading';
  photoIds: string[];
  onChange(photoIds: string[]): void;
}

const COLUMN_COUNT = 3;

const LinkedPhotosField: FC<Props> = ({job, recordType, photoIds, onChange}) => {
  const {t} = useLocale();
  const navigation = useStack();
  const showOverlay = useShowOverlay();
  const tiles = usePhotoTiles(job.id).data;
  const multiple = recordType === 'defect';

  // Photos with a higher number are linked. It is finite only once `openCamera` has run.
  const lastSeenNumber = useRef(Infinity);
  const linkPhotos = useEffectEvent((newIds: string[]) =>
    onChange(multiple ? [...new Set([...photoIds, ...newIds])] : newIds.slice(0, 1)),
  );
  useEffect(() => {
    const newTiles = tiles?.filter(tile => tile.number > lastSeenNumber.current) ?? [];
    if (newTiles.length > 0) {
      lastSeenNumber.current = Math.max(...newTiles.map(tile => tile.number));
      linkPhotos(newTiles.map(tile => tile.id));
    }
  }, [tiles]);

  const openCamera = (): void => {
    lastSeenNumber.current = job.lastPhotoNumber;
    navigation.push('Camera', {jobId: job.id, forRecord: recordType});
  };

  const selectPhotos = async (): Promise<void> => {
    const selectedIds = await showOverlay<string[]>(close => (
      <PhotoPickerSheet
        tiles={tiles ?? []}
        initialIds={photoIds}
        multiple={multiple}
        onClose={close}
      />
    ));
    if (selectedIds) {
      onChange(selectedIds);
    }
  };

  const linkedTiles = tiles?.filter(tile => photoIds.includes(tile.id)) ?? [];
  return (
    <Field label={multiple ? t('linkedPhotos.many') : t('linkedPhotos.one')}>
      {splitIntoChunks(linkedTiles, COLUMN_COUNT).map((rowTiles, index) => (
        <ThumbnailRow
          key={index}
          removable
          tiles={rowTiles}
          columnCount={COLUMN_COUNT}
          onPress={id => onChange(toggleItem(photoIds, id))}
        />
      ))}
      <Flex row wrap gap="sm">
        <Button
          grow
          variant="soft"
          icon={Camera}
          label={t('camera.shutter')}
          onPress={openCamera}
        />
        {Boolean(tiles?.length) && (
          <Button grow icon={Images} label={t('linkedPhotos.choose')} onPress={selectPhotos} />
        )}
      </Flex>
    </Field>
  );
};

export default LinkedPhotosField;
