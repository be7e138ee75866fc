import type {FC} from 'react';
import {Languages} from '../../../components/icons';
import {
  Button,
  IconButton,
  ScrollContainer,
  useShowOverlay,
  type SelectOption,
} from '../../../components/ui';
import {editJob} from '../../../data/jobs/writes';
import {useRuntime} from '../../../hooks/runtime';
import {useLocalizedAction} from '../../../hooks/useLocalizedAction';
import type {Locale} from '../../../i18n/locale';
import type {JobRecords} from '../../../types/jobRecords';
import {LANGUAGE_OPTIONS} from '../../shared/languageOptions';
import OptionSheet from '../../shared/OptionSheet';
import CustomerPage from './CustomerPage';
import JobSummary from './JobSummary';

interface Props {
  locale: Locale;
  records: JobRecords;
  onContinue(): void;
  onBack(): void;
}

const SummaryStep: FC<Props> = ({locale, records, onContinue, onBack}) => {
  const {t} = locale;
  const {repository} = useRuntime();
  const {run} = useLocalizedAction(t);
  const showOverlay = useShowOverlay();

  const selectLanguage = async (): Promise<void> => {
    const option = await showOverlay<SelectOption<string>>(close => (
      <OptionSheet
        locale={locale}
        title={t('languages.report')}
        options={LANGUAGE_OPTIONS}
        selectedValue={locale.language.code}
        onClose={close}
      />
    ));
    if (option) {
      await editJob(repository, records.job.id, {reportLanguage: option.value});
    }
  };

  return (
    <CustomerPage
      locale={locale}
      title={t('customer.summary')}
      stepNumber={1}
      onBack={onBack}
      actions={
        <IconButton
          icon={Languages}
          label={t('languages.report')}
          onPress={() => run(selectLanguage)}
        />
      }
      footer={
        <Button
          grow
          large
          variant="primary"
          label={t('customer.toSignature')}
          onPress={onContinue}
        />
      }>
      <ScrollContainer>
        <JobSummary locale={locale} records={records} now={repository.now()} />
      </ScrollContainer>
    </CustomerPage>
  );
};

export default SummaryStep;
