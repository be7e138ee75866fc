import {useRef, type FC} from 'react';
import {Check} from '../../../components/icons';
import {Badge, Flex, IconButton, RowPanel, ThemedText, Touchable} from '../../../components/ui';
import {StyleSheet} from 'react-native';
import {getResolution, setResolution} from '../../../data/defects/writes';
import type {JobOverview} from '../../../data/jobs/records';
import {useRuntime} from '../../../hooks/runtime';
import {useAction} from '../../../hooks/useAction';
import {useLocale} from '../../../hooks/useLocale';
import {space, statusTones} from '../../../theme';
import type {Defect} from '../../../types/findings';
import {sortDefects} from '../../../utils/defectOrder';
import {useStack} from '../../routes';
import RecordSection, {AddButton} from './RecordSection';

const DefectRow: FC<{defect: Defect}> = ({defect}) => {
  const {t} = useLocale();
  const {repository} = useRuntime();
  const navigation = useStack();
  const {run} = useAction();
  const isResolved = defect.status === 'resolved';
  // Resolving again after an accidental tap restores the earlier `resolvedAt`.
  const defectBeforeToggle = useRef<Defect>(undefined);

  const toggleStatus = async (): Promise<void> => {
    const resolution = getResolution(
      repository,
      isResolved ? 'open' : 'resolved',
      defectBeforeToggle.current,
    );
    await setResolution(repository, defect, resolution);
    defectBeforeToggle.current = defect;
  };

  return (
    <Flex row gap="md">
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('DefectForm', {jobId: defect.jobId, id: defect.id})}>
        <ThemedText variant="strong" color="heading">
          {defect.title}
        </ThemedText>
        <Flex row wrap gap="xs">
          <Badge
            tone={statusTones.severity[defect.severity]}
            label={t(`severities.${defect.severity}`)}
          />
          <Badge
            tone={statusTones.defect[defect.status]}
            label={t(`defectStatus.${defect.status}`)}
          />
          {defect.photoIds.length > 0 && (
            <Badge tone="grey" label={t('photos.count', {count: defect.photoIds.length})} />
          )}
        </Flex>
      </Touchable>
      <IconButton
        icon={Check}
        checked={isResolved}
        label={t('defects.resolvedSwitch', {title: defect.title})}
        onPress={() => run(toggleStatus)}
      />
    </Flex>
  );
};

const DefectSection: FC<{overview: JobOverview}> = ({overview: {job, defects}}) => {
  const {t} = useLocale();
  const navigation = useStack();
  return (
    <RecordSection
      title={t('defects.title')}
      recordCount={defects.length}
      emptyText={t('defects.empty')}
      action={
        <AddButton
          accessibilityLabel={t('defects.add')}
          onPress={() => navigation.navigate('DefectForm', {jobId: job.id})}
        />
      }>
      <RowPanel>
        {sortDefects(defects).map(defect => (
          <DefectRow key={defect.id} defect={defect} />
        ))}
      </RowPanel>
    </RecordSection>
  );
};

const styles = StyleSheet.create({
  summary: {flex: 1, gap: space.xs, paddingVertical: space.sm},
});

export default DefectSection;
