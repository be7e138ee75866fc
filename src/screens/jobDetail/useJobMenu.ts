import {CircleCheck, CopyPlus, RotateCcw, Trash2} from '../../components/icons';
import {useToast} from '../../components/ui';
import type {JobOverview} from '../../data/jobs/records';
import {deleteJob} from '../../data/jobs/writes';
import {completeJob, reopenJob} from '../../data/timer/timer';
import {useRuntime} from '../../hooks/runtime';
import {useDialogs} from '../../hooks/useDialogs';
import {useJobQuota} from '../../hooks/useJobQuota';
import {useLocale} from '../../hooks/useLocale';
import type {Translate} from '../../i18n/locale';
import {useStack} from '../routes';
import {useActionMenu} from '../shared/useActionMenu';

const describeDeletion = (overview: JobOverview, t: Translate): string => {
  const counts: [string, number][] = [
    [t('time.entries'), overview.timeEntries.length],
    [t('photos.title'), overview.photoCount],
    [t('defects.title'), overview.defects.length],
    [t('readings.title'), overview.readings.length],
    [t('materials.title'), overview.materials.length],
    [t('signatures.title'), overview.signatures.length],
    [t('reports.title'), overview.reports.length],
  ];
  const lines = counts
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `• ${label} (${count})`);
  return lines.length > 0 ? [t('job.deleteText'), ...lines].join('\n') : t('common.cannotUndo');
};

/** Returns the function that opens the job's overflow menu. */
export const useJobMenu = (overview: JobOverview): (() => void) => {
  const {t} = useLocale();
  const {repository} = useRuntime();
  const navigation = useStack();
  const showToast = useToast();
  const showMenu = useActionMenu();
  const {confirmDestructive} = useDialogs(t);
  const {canCreate} = useJobQuota();
  const {id: jobId, title, status} = overview.job;

  const handleDelete = async (): Promise<void> => {
    if (
      await confirmDestructive({
        title: t('common.deleteNamed', {name: title}),
        text: describeDeletion(overview, t),
      })
    ) {
      await deleteJob(repository, jobId);
      navigation.popTo('Tabs');
      showToast({text: t('job.deleted')});
    }
  };

  return () =>
    showMenu([
      status === 'completed'
        ? {icon: RotateCcw, label: t('job.reopen'), value: () => reopenJob(repository, jobId)}
        : {
            icon: CircleCheck,
            label: t('job.markComplete'),
            value: () => completeJob(repository, jobId),
          },
      {
        icon: CopyPlus,
        label: t('job.newAtSite'),
        value: () =>
          canCreate ? navigation.navigate('JobAtSite', {jobId}) : navigation.navigate('Upgrade'),
      },
      {icon: Trash2, label: t('job.delete'), tone: 'red', value: handleDelete},
    ]);
};
