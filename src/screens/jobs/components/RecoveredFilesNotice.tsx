import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Flex, Notice} from '../../../components/ui';
import {useRescuedFileCount} from '../../../data/rescue/hooks';
import {deleteRescuedFiles, zipRescuedFiles} from '../../../data/rescue/rescue';
import {useRuntime} from '../../../hooks/runtime';
import {useAction} from '../../../hooks/useAction';
import {useDialogs} from '../../../hooks/useDialogs';
import {useLocale} from '../../../hooks/useLocale';
import {useLongTask} from '../../../hooks/useLongTask';
import {space} from '../../../theme';

/** Offers to export the files that remained on disk after the database was lost. */
const RecoveredFilesNotice: FC = () => {
  const locale = useLocale();
  const {t} = locale;
  const {repository, services} = useRuntime();
  const {run} = useAction();
  const runLongTask = useLongTask();
  const {confirmDestructive} = useDialogs(t);
  const fileCount = useRescuedFileCount().data;

  const exportFiles = async (): Promise<void> => {
    const file = await runLongTask(t('rescue.export'), monitor =>
      zipRescuedFiles(repository, locale, monitor),
    );
    if (file) {
      await services.share.send(file);
    }
  };

  const deleteFiles = async (): Promise<void> => {
    if (await confirmDestructive({title: t('rescue.deleteTitle'), text: t('common.cannotUndo')})) {
      await deleteRescuedFiles(repository);
    }
  };

  if (!fileCount) {
    return null;
  }
  return (
    <Flex style={styles.margin}>
      <Notice tone="amber" text={t('rescue.notice', {total: fileCount})}>
        <Flex row wrap gap="sm">
          <Button grow label={t('rescue.export')} onPress={() => run(exportFiles)} />
          <Button
            grow
            variant="dangerOutline"
            label={t('common.delete')}
            onPress={() => run(deleteFiles)}
          />
        </Flex>
      </Notice>
    </Flex>
  );
};

const styles = StyleSheet.create({
  margin: {paddingHorizontal: space.lg, paddingBottom: space.md},
});

export default RecoveredFilesNotice;
