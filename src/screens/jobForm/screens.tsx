import type {FC} from 'react';
import type {JobInput} from '../../data/jobs/input';
import {siteSchema, type Site} from '../../data/jobs/sites';
import {createJob, editJob} from '../../data/jobs/writes';
import {useRuntime, useSetting} from '../../hooks/runtime';
import {useLocale} from '../../hooks/useLocale';
import {useStack} from '../routes';
import type {AfterSave} from '../shared/FormShell';
import {withJob} from '../shared/withJob';
import JobForm from './JobForm';

const NewJobForm: FC<{site?: Site}> = ({site}) => {
  const {t} = useLocale();
  const {repository} = useRuntime();
  const navigation = useStack();
  const isPro = useSetting('isPro');

  const saveJob = async (input: JobInput): Promise<AfterSave> => {
    const job = await createJob(repository, input, isPro);
    return () =>
      navigation.reset({
        index: 1,
        routes: [{name: 'Tabs'}, {name: 'JobDetail', params: {jobId: job.id}}],
      });
  };

  return <JobForm title={t('jobs.new')} initialJob={site} onSave={saveJob} />;
};

export const NewJobScreen: FC = () => <NewJobForm />;

export const JobAtSiteScreen = withJob<'JobAtSite'>(({overview}) => (
  <NewJobForm site={siteSchema.parse(overview.job)} />
));

export const EditJobScreen = withJob<'EditJob'>(function EditJobForm({overview: {job}}) {
  const {t} = useLocale();
  const {repository} = useRuntime();
  return (
    <JobForm
      title={t('job.edit')}
      initialJob={job}
      onSave={input => editJob(repository, job.id, input)}
    />
  );
});
