import {useState, type FC} from 'react';
import {FileText, Share2} from '../../components/icons';
import {Button, Chip, ChipBar, Flex, Panel, useToast} from '../../components/ui';
import {editJob} from '../../data/jobs/writes';
import {createReport, prepareReportShare, type ReportRequest} from '../../data/reports/reports';
import {jobTable} from '../../data/tables';
import {useRuntime, useSetting} from '../../hooks/runtime';
import {useAction} from '../../hooks/useAction';
import {useLocale, useReportLocale} from '../../hooks/useLocale';
import {useLongTask} from '../../hooks/useLongTask';
import {pickLanguage} from '../../i18n/languages';
import {settingsChanged} from '../../redux/settings';
import {REPORT_TYPES, type Report, type ReportType} from '../../types/report';
import DetailShell from '../shared/DetailShell';
import {appendCount} from '../shared/labels';
import PickerField from '../shared/PickerField';
import ReportLanguageField from '../shared/ReportLanguageField';
import SignedWarning from '../shared/SignedWarning';
import {withJob, type JobScreenProps} from '../shared/withJob';
import ReportPreview from './components/ReportPreview';
import SavedReportList from './components/SavedReportList';

const ReportsScreen: FC<JobScreenProps> = ({overview: {job, reports}}) => {
  const {t} = useLocale();
  const {repository, services, store} = useRuntime();
  const {run} = useAction();
  const runLongTask = useLongTask();
  const showToast = useToast();
  const [tab, setTab] = useState<'preview' | 'saved'>('preview');
  const type = useSetting('reportType');
  const [createdId, setCreatedId] = useState<string>();
  const defaultLanguage = useSetting('reportLanguage');
  const language = useReportLocale(job).language.code;
  const request: ReportRequest = {
    jobId: job.id,
    type,
    language,
    companyName: useSetting('companyName'),
    technicianName: useSetting('technicianName'),
  };
  // Share only ever sends the PDF that matches the preview.
  const createdReport = reports.find(
    report => report.id === createdId && report.type === type && report.language === language,
  );

  const createPdf = async (): Promise<void> => {
    // Read from the database: right after a language change, `job` is still the cached record.
    const {reportLanguage} = await jobTable.get(repository.db, job.id);
    const currentLanguage = pickLanguage([reportLanguage ?? defaultLanguage]).code;
    const report = await runLongTask(t('reports.creating'), monitor =>
      createReport(repository, {...request, language: currentLanguage}, monitor),
    );
    if (report) {
      setCreatedId(report.id);
      showToast({text: t('reports.created')});
    }
  };

  const shareReport = (report: Report): Promise<void> =>
    run(async () => services.share.send(await prepareReportShare(repository, report)));

  const mainButton = createdReport ? (
    <Button
      grow
      large
      variant="primary"
      icon={Share2}
      label={t('common.share')}
      onPress={() => shareReport(createdReport)}
    />
  ) : (
    <Button
      grow
      large
      variant="primary"
      icon={FileText}
      label={t('reports.create')}
      onPress={() => run(createPdf)}
    />
  );

  const options = (
    <Flex gap="md">
      <SignedWarning jobId={job.id} />
      <Panel>
        <PickerField
          label={t('reports.type')}
          options={REPORT_TYPES.map(value => ({value, label: t(`reportTypes.${value}`)}))}
          value={type}
          onChange={value => store.dispatch(settingsChanged({reportType: value as ReportType}))}
        />
        <ReportLanguageField
          value={job.reportLanguage}
          onChange={reportLanguage => run(() => editJob(repository, job.id, {reportLanguage}))}
        />
      </Panel>
    </Flex>
  );

  return (
    <DetailShell
      title={t('reports.title')}
      subtitle={job.title}
      footer={tab === 'preview' && mainButton}>
      <ChipBar role="tablist">
        <Chip
          kind="tab"
          label={t('reports.previewTab')}
          active={tab === 'preview'}
          onPress={() => setTab('preview')}
        />
        <Chip
          kind="tab"
          label={appendCount(t('reports.savedTab'), reports.length)}
          active={tab === 'saved'}
          onPress={() => setTab('saved')}
        />
      </ChipBar>
      {tab === 'preview' ? (
        <ReportPreview request={request} header={options} />
      ) : (
        <SavedReportList reports={reports} onShare={shareReport} />
      )}
    </DetailShell>
  );
};

export default withJob(ReportsScreen);
