import type {FC} from 'react';
import {ImagePlus, Images} from '../../../components/icons';
import {Button} from '../../../components/ui';
import type {JobOverview} from '../../../data/jobs/records';
import {useLocale} from '../../../hooks/useLocale';
import {splitIntoChunks} from '../../../utils/collections';
import {useLibraryImport} from '../../camera/useLibraryImport';
import ThumbnailRow from '../../photos/components/ThumbnailRow';
import {useStack} from '../../routes';
import RecordSection from './RecordSection';

const COLUMN_COUNT = 3;

const PhotoSection: FC<{overview: JobOverview}> = ({overview: {job, photoCount, latestPhotos}}) => {
  const {t} = useLocale();
  const navigation = useStack();
  const importFromLibrary = useLibraryImport(job.id);
  return (
    <RecordSection
      title={t('photos.title')}
      recordCount={photoCount}
      emptyText={t('photos.empty')}
      action={
        <Button
          variant="soft"
          icon={ImagePlus}
          label={t('photos.import')}
          onPress={importFromLibrary}
        />
      }>
      {splitIntoChunks(latestPhotos, COLUMN_COUNT).map((tiles, index) => (
        <ThumbnailRow
          key={index}
          tiles={tiles}
          columnCount={COLUMN_COUNT}
          onPress={photoId => navigation.navigate('PhotoDetail', {jobId: job.id, photoId})}
        />
      ))}
      <Button
        icon={Images}
        label={t('photos.showAll')}
        onPress={() => navigation.navigate('PhotoGrid', {jobId: job.id})}
      />
    </RecordSection>
  );
};

export default PhotoSection;
