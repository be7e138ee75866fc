import {useState, type FC} from 'react';
import {Panel} from '../../components/ui';
import {useEarlierMaterials} from '../../data/materials/hooks';
import {createMaterialFormSchema, toMaterialFormValues} from '../../data/materials/input';
import {deleteMaterial, saveMaterial} from '../../data/materials/writes';
import {useRuntime} from '../../hooks/runtime';
import {useDraftForm} from '../../hooks/useDraftForm';
import {useAsTypedHint, useLocale} from '../../hooks/useLocale';
import type {Material} from '../../types/findings';
import FormInput from '../shared/FormInput';
import FormShell from '../shared/FormShell';
import Suggestions from '../shared/Suggestions';
import {withJob, type JobScreenProps} from '../shared/withJob';
import DecimalInput from './components/DecimalInput';
import UnitInput from './components/UnitInput';

const UNIT_GROUP_ORDER = ['counted', 'dimensions', 'heating'] as const;

const getMaterialLabels = (material: Material): [string, string | null] => [
  material.name,
  material.partNumber,
];

const MaterialFormScreen: FC<JobScreenProps<'MaterialForm'>> = ({
  overview: {job, materials},
  params,
}) => {
  const locale = useLocale();
  const {t, units} = locale;
  const {repository} = useRuntime();
  const hint = useAsTypedHint(job);
  const earlierMaterials = useEarlierMaterials().data;
  const [material] = useState(() => materials.find(({id}) => id === params.id));
  const form = useDraftForm(createMaterialFormSchema, toMaterialFormValues(locale, material));
  const {control} = form;

  const applyMaterial = ({partNumber, unit}: Material): void => {
    form.setValue('partNumber', partNumber ?? '');
    form.setValue('unit', units.toText(unit), {shouldValidate: true});
    form.setFocus('quantity');
  };

  return (
    <FormShell
      form={form}
      title={material ? t('materials.edit') : t('materials.add')}
      subtitle={job.title}
      onSave={input => saveMaterial(repository, job.id, material?.id ?? null, input)}
      nextValues={material ? undefined : toMaterialFormValues(locale)}
      deletion={
        material && {name: material.name, remove: () => deleteMaterial(repository, material)}
      }>
      <Panel>
        <FormInput
          control={control}
          name="name"
          next="partNumber"
          label={t('materials.name')}
          hint={hint}
          required
          autoFocus={!material && !form.changed}
        />
        <Suggestions
          name="name"
          items={earlierMaterials}
          getLabels={getMaterialLabels}
          onPick={applyMaterial}
        />
        <FormInput
          control={control}
          name="partNumber"
          next="quantity"
          label={t('materials.partNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DecimalInput name="quantity" label={t('materials.quantity')} />
        <UnitInput groups={UNIT_GROUP_ORDER} />
      </Panel>
    </FormShell>
  );
};

export default withJob(MaterialFormScreen);
