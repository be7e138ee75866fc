import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Columns2, ShieldAlert, ShieldCheck} from '../../../components/icons';
import {Badge, Button, DescriptionList, Flex, Panel, ThemedText} from '../../../components/ui';
import type {JobOverview} from '../../../data/jobs/records';
import type {PhotoTile} from '../../../data/photos/tiles';
import {useLocale} from '../../../hooks/useLocale';
import {statusTones} from '../../../theme';
import type {Photo} from '../../../types/photo';
import {findPhotoPairs} from '../../../utils/photoPairs';
import {useStack} from '../../routes';
import LinkedRecords from './LinkedRecords';
import ThumbnailRow from './ThumbnailRow';

interface Props {
  overview: JobOverview;
  photo: Photo;
  /** All photos of the job. */
  tiles: readonly PhotoTile[];
  onSelectPhoto(photoId: string): void;
}

const PhotoInfo: FC<Props> = ({overview, photo, tiles, onSelectPhoto}) => {
  const {t, format} = useLocale();
  const navigation = useStack();
  const {id: photoId, jobId, integrity} = photo;
  const pairs = findPhotoPairs(tiles).filter(pair => pair.some(tile => tile.id === photoId));

  return (
    <>
      <Panel>
        <Flex row wrap gap="xs">
          <Badge tone="blue" label={t(`categories.${photo.category}`)} />
          <Badge
            tone={statusTones.integrity[integrity]}
            icon={integrity === 'intact' ? ShieldCheck : ShieldAlert}
            label={t(`integrity.${integrity}`)}
          />
          {!photo.inReport && <Badge tone="grey" label={t('photos.notInReport')} />}
        </Flex>
        {photo.comment !== null && <ThemedText variant="strong">{photo.comment}</ThemedText>}
        <ThemedText>{format.photoTime(photo)}</ThemedText>
        {photo.category === 'before' && (
          <Button
            large
            variant="soft"
            icon={Columns2}
            label={t('photos.takeAfter')}
            onPress={() => navigation.push('Camera', {jobId, beforePhotoId: photoId})}
          />
        )}
        <LinkedRecords overview={overview} photo={photo} />
        <DescriptionList
          items={[
            {label: t('photos.location'), value: format.position(photo) ?? t('photos.noLocation')},
          ]}
        />
      </Panel>
      {pairs.length > 0 && (
        <Panel title={t('photos.pair')}>
          {pairs.map(pair => (
            <ThumbnailRow key={pair[1].id} tiles={pair} columnCount={2} onPress={onSelectPhoto} />
          ))}
        </Panel>
      )}
      <Panel title={t('photos.checksum')}>
        <ThemedText selectable style={styles.checksum}>
          {photo.sha256}
        </ThemedText>
        <ThemedText variant="caption" color="secondary">
          {t('photos.checksumHint')}
        </ThemedText>
        <ThemedText variant="caption" color="secondary">
          {t('integrity.checked', {time: format.moment(photo.checkedAt)})}
        </ThemedText>
      </Panel>
    </>
  );
};

const styles = StyleSheet.create({
  checksum: {letterSpacing: 0.4},
});

export default PhotoInfo;
