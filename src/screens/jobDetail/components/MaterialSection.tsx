import type {FC} from 'react';
import {ListRow, RowPanel} from '../../../components/ui';
import type {JobOverview} from '../../../data/jobs/records';
import {useLocale} from '../../../hooks/useLocale';
import {useStack} from '../../routes';
import RecordSection, {AddButton} from './RecordSection';

const MaterialSection: FC<{overview: JobOverview}> = ({overview: {job, materials}}) => {
  const {t, format} = useLocale();
  const navigation = useStack();
  const openForm = (id?: string): void => navigation.navigate('MaterialForm', {jobId: job.id, id});
  return (
    <RecordSection
      title={t('materials.title')}
      recordCount={materials.length}
      emptyText={t('materials.empty')}
      action={<AddButton accessibilityLabel={t('materials.add')} onPress={openForm} />}>
      <RowPanel>
        {materials.map(material => (
          <ListRow
            key={material.id}
            title={material.name}
            value={format.quantity(material)}
            detail={material.partNumber}
            onPress={() => openForm(material.id)}
          />
        ))}
      </RowPanel>
    </RecordSection>
  );
};

export default MaterialSection;
