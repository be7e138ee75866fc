import type {FC} from 'react';
import {Panel} from '../../components/ui';
import {createWorkDoneFormSchema} from '../../data/jobs/input';
import {editJob} from '../../data/jobs/writes';
import {useRuntime} from '../../hooks/runtime';
import {useDraftForm} from '../../hooks/useDraftForm';
import {useAsTypedHint, useLocale} from '../../hooks/useLocale';
import FormInput from '../shared/FormInput';
import FormShell from '../shared/FormShell';
import {withJob, type JobScreenProps} from '../shared/withJob';

const WorkDoneScreen: FC<JobScreenProps> = ({overview: {job}}) => {
  const {t} = useLocale();
  const {repository} = useRuntime();
  const hint = useAsTypedHint(job);
  const form = useDraftForm(createWorkDoneFormSchema, {workDone: job.workDone ?? ''});
  return (
    <FormShell
      form={form}
      title={t('job.workDone')}
      subtitle={job.title}
      onSave={input => editJob(repository, job.id, input)}>
      <Panel>
        <FormInput
          control={form.control}
          name="workDone"
          label={t('job.workDone')}
          placeholder={t('job.workDoneEmpty')}
          hint={hint}
          multiline
          autoFocus={!form.changed}
        />
      </Panel>
    </FormShell>
  );
};

export default withJob(WorkDoneScreen);
