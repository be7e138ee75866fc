import type {FC} from 'react';
import {Gauge, TriangleAlert} from '../../../components/icons';
import {ListRow} from '../../../components/ui';
import type {JobOverview} from '../../../data/jobs/records';
import {useLocale} from '../../../hooks/useLocale';
import type {Photo} from '../../../types/photo';
import {useStack} from '../../routes';
import AddRecordButton from './AddRecordButton';

interface Props {
  overview: JobOverview;
  photo: Photo;
}

/** The defects and readings that link to `photo`, or a button to create one if there are none. */
const LinkedRecords: FC<Props> = ({overview, photo: {id: photoId, jobId, category}}) => {
  const {t, format, readingNames} = useLocale();
  const navigation = useStack();
  const defects = overview.defects.filter(defect => defect.photoIds.includes(photoId));
  const readings = overview.readings.filter(reading => reading.photoId === photoId);

  if (defects.length === 0 && readings.length === 0) {
    return (
      <AddRecordButton
        category={category}
        onPress={route => navigation.push(route, {jobId, photoId})}
      />
    );
  }
  return (
    <>
      {defects.map(({id, title, severity}) => (
        <ListRow
          key={id}
          icon={TriangleAlert}
          title={title}
          detail={t(`severities.${severity}`)}
          onPress={() => navigation.push('DefectForm', {jobId, id})}
        />
      ))}
      {readings.map(reading => (
        <ListRow
          key={reading.id}
          icon={Gauge}
          title={readingNames.toText(reading.name)}
          value={format.reading(reading)}
          onPress={() => navigation.push('ReadingForm', {jobId, id: reading.id})}
        />
      ))}
    </>
  );
};

export default LinkedRecords;
