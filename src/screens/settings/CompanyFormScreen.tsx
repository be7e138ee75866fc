import type {FC} from 'react';
import {Panel} from '../../components/ui';
import {createCompanyFormSchema} from '../../data/settings/input';
import {useRuntime, useSetting} from '../../hooks/runtime';
import {useDraftForm} from '../../hooks/useDraftForm';
import {useLocale} from '../../hooks/useLocale';
import FormInput from '../shared/FormInput';
import FormShell from '../shared/FormShell';

const CompanyFormScreen: FC = () => {
  const {t} = useLocale();
  const {saveSettings} = useRuntime();
  const form = useDraftForm(createCompanyFormSchema, {
    companyName: useSetting('companyName') ?? '',
    technicianName: useSetting('technicianName') ?? '',
  });
  return (
    <FormShell form={form} title={t('settings.names')} onSave={saveSettings}>
      <Panel>
        <FormInput
          control={form.control}
          name="companyName"
          next="technicianName"
          label={t('settings.companyName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormInput
          control={form.control}
          name="technicianName"
          label={t('settings.technicianName')}
          hint={t('settings.namesEmpty')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Panel>
    </FormShell>
  );
};

export default CompanyFormScreen;
