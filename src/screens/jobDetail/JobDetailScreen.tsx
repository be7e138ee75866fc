import type {FC} from 'react';
import {Camera, Ellipsis, FileText, Pencil, Signature} from '../../components/icons';
import {Button, IconButton} from '../../components/ui';
import {pauseTimer} from '../../data/timer/timer';
import {useRuntime} from '../../hooks/runtime';
import {useAction} from '../../hooks/useAction';
import {useDialogs} from '../../hooks/useDialogs';
import {useLocale} from '../../hooks/useLocale';
import {useStack} from '../routes';
import DetailShell from '../shared/DetailShell';
import {appendCount} from '../shared/labels';
import SignedWarning from '../shared/SignedWarning';
import {withJob, type JobScreenProps} from '../shared/withJob';
import DefectSection from './components/DefectSection';
import MaterialSection from './components/MaterialSection';
import OverviewSection from './components/OverviewSection';
import PhotoSection from './components/PhotoSection';
import ReadingSection from './components/ReadingSection';
import SignatureSection from './components/SignatureSection';
import TabbedSections from './components/TabbedSections';
import {useJobMenu} from './useJobMenu';

const JobDetailScreen: FC<JobScreenProps> = ({overview, params: {jobId}}) => {
  const {t} = useLocale();
  const {repository} = useRuntime();
  const navigation = useStack();
  const {run} = useAction();
  const {showMessage} = useDialogs(t);
  const showJobMenu = useJobMenu(overview);

  const startSignOff = (): Promise<void> =>
    run(async () => {
      const wasRunning = await pauseTimer(repository, jobId);
      if (wasRunning) {
        await showMessage({title: t('signOff.title'), text: t('signOff.timerPaused')});
      }
      navigation.navigate('SignOff', {jobId});
    });

  return (
    <DetailShell
      title={t('job.heading')}
      subtitle={overview.job.customerName}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('job.edit')}
            onPress={() => navigation.navigate('EditJob', {jobId})}
          />
          <IconButton icon={Ellipsis} label={t('common.more')} onPress={showJobMenu} />
        </>
      }
      footer={
        <>
          <Button
            grow
            large
            stacked
            icon={Signature}
            label={t('signOff.title')}
            onPress={startSignOff}
          />
          <Button
            grow
            large
            stacked
            icon={FileText}
            label={t('reports.title')}
            onPress={() => navigation.navigate('Reports', {jobId})}
          />
          <Button
            grow
            large
            stacked
            variant="primary"
            icon={Camera}
            label={t('camera.title')}
            onPress={() => navigation.navigate('Camera', {jobId})}
          />
        </>
      }>
      <SignedWarning jobId={jobId} inset />
      <TabbedSections
        sections={[
          {label: t('job.overview'), content: <OverviewSection overview={overview} />},
          {
            label: appendCount(t('photos.title'), overview.photoCount),
            content: <PhotoSection overview={overview} />,
          },
          {
            label: appendCount(t('defects.title'), overview.defects.length),
            content: <DefectSection overview={overview} />,
          },
          {
            label: appendCount(t('readings.title'), overview.readings.length),
            content: <ReadingSection overview={overview} />,
          },
          {
            label: appendCount(t('materials.title'), overview.materials.length),
            content: <MaterialSection overview={overview} />,
          },
          {
            label: appendCount(t('signatures.title'), overview.signatures.length),
            content: <SignatureSection overview={overview} onAdd={startSignOff} />,
          },
        ]}
      />
    </DetailShell>
  );
};

export default withJob(JobDetailScreen);
