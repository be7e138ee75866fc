import type {FC} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {suggestWording} from '../../../data/assistant/suggestions';
import {useRuntime} from '../../../hooks/runtime';
import {useAssistantAccess} from '../../../hooks/useAssistantSupport';
import {useLocale, useReportLocale} from '../../../hooks/useLocale';
import type {Job} from '../../../types/job';
import SuggestionRequest from './SuggestionRequest';

/** "Improve wording" for the enclosing form's `description`, in the job's report language. */
const WordingAssistant: FC<{job: Job}> = ({job}) => {
  const {t} = useLocale();
  const {assistant} = useRuntime().services;
  const reportLocale = useReportLocale(job);
  const hasAccess = useAssistantAccess(reportLocale);
  const {control, setValue} = useFormContext<{description: string}>();
  const description = useWatch({control, name: 'description'});

  if (!hasAccess) {
    return null;
  }
  return (
    <SuggestionRequest
      label={t('assistant.improve')}
      targetHint={t('assistant.wordingTarget')}
      disabled={description.trim() === ''}
      requestSuggestion={() => suggestWording(assistant, description, reportLocale)}
      onApply={text => setValue('description', text, {shouldValidate: true})}
    />
  );
};

export default WordingAssistant;
