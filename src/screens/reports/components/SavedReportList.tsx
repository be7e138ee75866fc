import type {FC} from 'react';
import {FileText, Share2, Trash2} from '../../../components/icons';
import {
  Button,
  EmptyView,
  Flex,
  IconButton,
  Panel,
  ScrollContainer,
  ThemedText,
} from '../../../components/ui';
import {deleteReport} from '../../../data/reports/reports';
import {useRuntime} from '../../../hooks/runtime';
import {useAction} from '../../../hooks/useAction';
import {useDialogs} from '../../../hooks/useDialogs';
import {useLocale} from '../../../hooks/useLocale';
import {pickLanguage} from '../../../i18n/languages';
import type {Report} from '../../../types/report';
import {joinPresent} from '../../../utils/text';

interface Props {
  /** Oldest first. */
  reports: readonly Report[];
  onShare(report: Report): void;
}

const SavedReportList: FC<Props> = ({reports, onShare}) => {
  const {t, format} = useLocale();
  const {repository} = useRuntime();
  const {run} = useAction();
  const {confirmDestructive} = useDialogs(t);

  const handleDelete = async (report: Report): Promise<void> => {
    const title = t('common.deleteNamed', {name: t(`reportTypes.${report.type}`)});
    if (await confirmDestructive({title, text: t('common.cannotUndo')})) {
      await deleteReport(repository, report);
    }
  };

  return (
    <ScrollContainer>
      {reports.length === 0 && (
        <EmptyView icon={FileText} title={t('reports.empty')} text={t('reports.emptyText')} />
      )}
      {[...reports].reverse().map(report => (
        <Panel key={report.id} title={t(`reportTypes.${report.type}`)}>
          <Flex>
            <ThemedText>{format.moment(report.createdAt)}</ThemedText>
            <ThemedText variant="caption" color="secondary">
              {joinPresent([
                pickLanguage([report.language]).name,
                t('reports.pageCount', {count: report.pageCount}),
                format.megabytes(report.bytes),
              ])}
            </ThemedText>
          </Flex>
          <Flex row gap="lg">
            <Button
              grow
              variant="soft"
              icon={Share2}
              label={t('common.share')}
              onPress={() => onShare(report)}
            />
            <IconButton
              variant="dangerOutline"
              icon={Trash2}
              label={t('common.delete')}
              onPress={() => run(() => handleDelete(report))}
            />
          </Flex>
        </Panel>
      ))}
    </ScrollContainer>
  );
};

export default SavedReportList;
