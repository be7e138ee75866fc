import {useState, type FC} from 'react';
import {useController} from 'react-hook-form';
import {Panel} from '../../components/ui';
import {useSites} from '../../data/jobs/hooks';
import {createJobFormSchema, toJobFormValues, type JobInput} from '../../data/jobs/input';
import type {Site} from '../../data/jobs/sites';
import {useDraftForm} from '../../hooks/useDraftForm';
import {useLocale} from '../../hooks/useLocale';
import FormInput from '../shared/FormInput';
import FormShell, {type AfterSave} from '../shared/FormShell';
import ReportLanguageField from '../shared/ReportLanguageField';
import Suggestions from '../shared/Suggestions';

interface Props {
  title: string;
  initialJob?: Partial<JobInput>;
  onSave(input: JobInput): Promise<AfterSave>;
}

const SITE_FIELDS = [
  'siteAddress',
  'contactName',
  'contactPhone',
  'contactEmail',
  'reportLanguage',
] as const;

const getSiteLabels = (site: Site): [string, string | null] => [
  site.customerName,
  site.siteAddress,
];

const JobForm: FC<Props> = ({title, initialJob, onSave}) => {
  const {t} = useLocale();
  const form = useDraftForm(createJobFormSchema, toJobFormValues(initialJob));
  const {control} = form;
  const reportLanguage = useController({control, name: 'reportLanguage'}).field;
  const sites = useSites().data;
  const [appliedSite, setAppliedSite] = useState<Site>();

  /** Fills the fields that are empty or hold an earlier suggestion, so typed text is kept. */
  const applySite = (site: Site): void => {
    const previousValues = toJobFormValues(appliedSite);
    const values = toJobFormValues(site);
    for (const name of SITE_FIELDS) {
      const currentValue = form.getValues(name);
      if (!currentValue || currentValue === previousValues[name]) {
        form.setValue(name, values[name]);
      }
    }
    setAppliedSite(site);
  };

  return (
    <FormShell form={form} title={title} onSave={onSave}>
      <Panel>
        <FormInput
          control={control}
          name="title"
          next="customerName"
          label={t('job.title')}
          required
          autoFocus={!initialJob?.title && !form.changed}
        />
        <FormInput
          control={control}
          name="customerName"
          next="siteAddress"
          label={t('job.customer')}
          required
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Suggestions
          name="customerName"
          items={sites}
          getLabels={getSiteLabels}
          onPick={applySite}
        />
        <FormInput
          control={control}
          name="siteAddress"
          next="projectNumber"
          label={t('job.siteAddress')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormInput
          control={control}
          name="projectNumber"
          next="contactName"
          label={t('job.projectNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Panel>
      <Panel title={t('job.contact')}>
        <FormInput
          control={control}
          name="contactName"
          next="contactPhone"
          label={t('job.contactName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormInput
          control={control}
          name="contactPhone"
          next="contactEmail"
          label={t('job.contactPhone')}
          inputMode="tel"
        />
        <FormInput
          control={control}
          name="contactEmail"
          next="notes"
          label={t('job.contactEmail')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Panel>
      <Panel>
        <FormInput
          control={control}
          name="notes"
          label={t('job.notes')}
          hint={t('job.notesHint')}
          multiline
        />
        <ReportLanguageField value={reportLanguage.value} onChange={reportLanguage.onChange} />
      </Panel>
    </FormShell>
  );
};

export default JobForm;
