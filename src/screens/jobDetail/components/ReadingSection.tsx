import type {FC} from 'react';
import {ListRow, RowPanel} from '../../../components/ui';
import type {JobOverview} from '../../../data/jobs/records';
import {useLocale} from '../../../hooks/useLocale';
import {useStack} from '../../routes';
import RecordSection, {AddButton} from './RecordSection';

const ReadingSection: FC<{overview: JobOverview}> = ({overview: {job, readings}}) => {
  const {t, format, readingNames} = useLocale();
  const navigation = useStack();
  const openForm = (id?: string): void => navigation.navigate('ReadingForm', {jobId: job.id, id});
  return (
    <RecordSection
      title={t('readings.title')}
      recordCount={readings.length}
      emptyText={t('readings.empty')}
      action={<AddButton accessibilityLabel={t('readings.add')} onPress={openForm} />}>
      <RowPanel>
        {readings.map(reading => (
          <ListRow
            key={reading.id}
            title={readingNames.toText(reading.name)}
            value={format.reading(reading)}
            detail={reading.note}
            onPress={() => openForm(reading.id)}
          />
        ))}
      </RowPanel>
    </RecordSection>
  );
};

export default ReadingSection;
