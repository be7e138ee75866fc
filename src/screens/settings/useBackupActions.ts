import {Upload} from '../../components/icons';
import {useToast} from '../../components/ui';
import {exportBackup} from '../../data/backup/exporting';
import {restoreBackup} from '../../data/backup/restoring';
import {
  removeStagedBackup,
  stageBackup,
  type RecordCounts,
  type StagedBackup,
} from '../../data/backup/staging';
import {applyPendingSettings} from '../../data/settings/pending';
import {removeTempPath} from '../../data/tempFiles';
import {useRuntime} from '../../hooks/runtime';
import {useDialogs} from '../../hooks/useDialogs';
import {useLocale} from '../../hooks/useLocale';
import {useLongTask} from '../../hooks/useLongTask';
import {getLocale} from '../../i18n/locale';
import type {OutgoingFile} from '../../services';

interface BackupActions {
  saveBackup(): Promise<void>;
  shareBackup(): Promise<void>;
  importBackup(): Promise<void>;
}

export const useBackupActions = (): BackupActions => {
  const locale = useLocale();
  const {t, format} = locale;
  const {repository, services, store, saveSettings} = useRuntime();
  const {confirmDestructive} = useDialogs(t);
  const runLongTask = useLongTask();
  const showToast = useToast();

  const createBackupFile = (): Promise<OutgoingFile | null> =>
    runLongTask(t('backup.exporting'), monitor =>
      exportBackup(repository, store.getState().settings, locale, monitor),
    );

  /** Null when the picker or the check is cancelled. */
  const pickAndStageBackup = async (): Promise<StagedBackup | null> => {
    try {
      const file = await runLongTask(t('backup.import'), () => services.pickers.document(), {
        cancellable: false,
      });
      return (
        file &&
        (await runLongTask(t('backup.checking'), monitor =>
          stageBackup(repository, file.path, monitor),
        ))
      );
    } finally {
      await services.pickers.release();
    }
  };

  const formatCounts = ({jobs, photos}: RecordCounts): string =>
    `${t('jobs.count', {count: jobs})}, ${t('photos.count', {count: photos})}`;

  const confirmReplace = ({
    manifest,
    backupCounts,
    currentCounts,
  }: StagedBackup): Promise<boolean> =>
    confirmDestructive({
      icon: Upload,
      title: t('backup.replaceTitle'),
      text: t('backup.replaceText', {
        time: format.moment(manifest.exportedAt),
        backup: formatCounts(backupCounts),
        current: formatCounts(currentCounts),
      }),
      confirmLabel: t('backup.replaceAll'),
    });

  return {
    saveBackup: async () => {
      const file = await createBackupFile();
      if (!file) {
        return;
      }
      const result = await runLongTask(t('backup.save'), () => services.share.save(file), {
        cancellable: false,
      }).finally(() => removeTempPath(repository, file.path));
      if (result === 'saved') {
        await saveSettings({lastBackupAt: repository.now()});
        showToast({text: t('backup.saved')});
      }
    },
    // The share sheet does not confirm delivery, so `lastBackupAt` stays unchanged.
    shareBackup: async () => {
      const file = await createBackupFile();
      if (file) {
        await services.share.send(file);
      }
    },
    importBackup: async () => {
      const staged = await pickAndStageBackup();
      if (!staged) {
        return;
      }
      if (!(await confirmReplace(staged))) {
        await removeStagedBackup(repository, staged);
        return;
      }
      await runLongTask(t('backup.restoring'), () => restoreBackup(repository, staged), {
        cancellable: false,
      });
      await applyPendingSettings(repository, saveSettings);
      // The restored settings may have changed the app language.
      showToast({text: getLocale(store.getState().settings.appLanguage).t('backup.restored')});
    },
  };
};
