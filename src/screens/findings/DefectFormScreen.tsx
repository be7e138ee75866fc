import {useState, type FC} from 'react';
import {useController} from 'react-hook-form';
import {Panel} from '../../components/ui';
import {createDefectFormSchema, toDefectFormValues} from '../../data/defects/input';
import {deleteDefect, saveDefect} from '../../data/defects/writes';
import {useRuntime} from '../../hooks/runtime';
import {useDraftForm} from '../../hooks/useDraftForm';
import {useAsTypedHint, useLocale} from '../../hooks/useLocale';
import {statusTones} from '../../theme';
import {DEFECT_STATUSES, SEVERITIES} from '../../types/findings';
import WordingAssistant from '../assistant/components/WordingAssistant';
import FormInput from '../shared/FormInput';
import FormRadioGroup from '../shared/FormRadioGroup';
import FormShell from '../shared/FormShell';
import {withJob, type JobScreenProps} from '../shared/withJob';
import LinkedPhotosField from './components/LinkedPhotosField';

const DefectFormScreen: FC<JobScreenProps<'DefectForm'>> = ({overview: {job, defects}, params}) => {
  const {t} = useLocale();
  const {repository} = useRuntime();
  const hint = useAsTypedHint(job);
  const [defect] = useState(() => defects.find(({id}) => id === params.id));
  const form = useDraftForm(
    createDefectFormSchema,
    toDefectFormValues(defect ?? {photoIds: params.photoId ? [params.photoId] : []}),
  );
  const {control} = form;
  const photoIds = useController({control, name: 'photoIds'}).field;

  return (
    <FormShell
      form={form}
      title={defect ? t('defects.edit') : t('defects.add')}
      subtitle={job.title}
      onSave={input => saveDefect(repository, job.id, defect?.id ?? null, input)}
      deletion={defect && {name: defect.title, remove: () => deleteDefect(repository, defect)}}>
      <Panel>
        <FormInput
          control={control}
          name="title"
          next="description"
          label={t('job.title')}
          required
          autoFocus={!defect && !form.changed}
        />
        <FormRadioGroup
          control={control}
          name="severity"
          label={t('defects.severity')}
          columns={2}
          options={SEVERITIES.map(value => ({
            value,
            label: t(`severities.${value}`),
            tone: statusTones.severity[value],
          }))}
        />
        <FormInput
          control={control}
          name="description"
          label={t('defects.description')}
          hint={hint}
          multiline
        />
        <WordingAssistant job={job} />
      </Panel>
      <Panel>
        <FormRadioGroup
          control={control}
          name="status"
          label={t('common.status')}
          columns={2}
          options={DEFECT_STATUSES.map(value => ({
            value,
            label: t(`defectStatus.${value}`),
            tone: statusTones.defect[value],
          }))}
        />
        <LinkedPhotosField
          job={job}
          recordType="defect"
          photoIds={photoIds.value}
          onChange={photoIds.onChange}
        />
      </Panel>
    </FormShell>
  );
};

export default withJob(DefectFormScreen);
