import {useState, type FC} from 'react';
import {Input, Notice, Panel, ScrollContainer, useToast} from '../../components/ui';
import {suggestAnswer, suggestDraft} from '../../data/assistant/suggestions';
import {typedText} from '../../data/inputFields';
import {editJob} from '../../data/jobs/writes';
import {useRuntime} from '../../hooks/runtime';
import {useAssistantAccess} from '../../hooks/useAssistantSupport';
import {useLocale, useReportLocale} from '../../hooks/useLocale';
import {joinPresent} from '../../utils/text';
import DetailShell from '../shared/DetailShell';
import {withJob, type JobScreenProps} from '../shared/withJob';
import SuggestionRequest from './components/SuggestionRequest';

const AssistantScreen: FC<JobScreenProps> = ({overview: {job}}) => {
  const locale = useLocale();
  const {t} = locale;
  const reportLocale = useReportLocale(job);
  const {repository, services} = useRuntime();
  const showToast = useToast();
  const canDraft = useAssistantAccess(reportLocale);
  const canAsk = useAssistantAccess(locale);
  const [questionText, setQuestionText] = useState('');
  const {data: question = '', error} = typedText(locale).safeParse(questionText);

  const saveText = async (fields: {workDone: string} | {notes: string}): Promise<void> => {
    await editJob(repository, job.id, fields);
    showToast({text: t('form.saved')});
  };

  return (
    <DetailShell title={t('assistant.title')} subtitle={job.title}>
      <ScrollContainer>
        <Notice text={t('assistant.intro')} />
        {canDraft && (
          <Panel title={t('job.workDone')}>
            <SuggestionRequest
              guardsEdits
              label={t('assistant.draft')}
              targetHint={t('assistant.draftTarget')}
              requestSuggestion={() =>
                suggestDraft(repository, services.assistant, job.id, reportLocale)
              }
              onApply={workDone => saveText({workDone})}
            />
          </Panel>
        )}
        {canAsk && (
          <Panel>
            <Input
              label={t('assistant.question')}
              value={questionText}
              onChangeText={setQuestionText}
              error={error?.issues[0]?.message}
            />
            <SuggestionRequest
              guardsEdits
              label={t('assistant.ask')}
              targetHint={t('assistant.answerTarget')}
              disabled={question === ''}
              requestSuggestion={() =>
                suggestAnswer(repository, services.assistant, job.id, locale, question)
              }
              onApply={answer => saveText({notes: joinPresent([job.notes, answer], '\n\n')})}
            />
          </Panel>
        )}
      </ScrollContainer>
    </DetailShell>
  );
};

export default withJob(AssistantScreen);
