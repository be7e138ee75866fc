import {useCallback, useMemo, useState, type FC} from 'react';
import {useController} from 'react-hook-form';
import {ChevronDown} from '../../components/icons';
import {IconButton, Panel} from '../../components/ui';
import {useEarlierReadings} from '../../data/readings/hooks';
import {createReadingFormSchema, toReadingFormValues} from '../../data/readings/input';
import {deleteReading, saveReading} from '../../data/readings/writes';
import {useRuntime} from '../../hooks/runtime';
import {useDraftForm} from '../../hooks/useDraftForm';
import {useAsTypedHint, useLocale} from '../../hooks/useLocale';
import type {Reading} from '../../types/findings';
import {READING_CODES, READING_UNITS} from '../../types/units';
import FormInput from '../shared/FormInput';
import FormRadioGroup from '../shared/FormRadioGroup';
import FormShell from '../shared/FormShell';
import Suggestions from '../shared/Suggestions';
import {useSelectOption} from '../shared/useSelectOption';
import {withJob, type JobScreenProps} from '../shared/withJob';
import DecimalInput from './components/DecimalInput';
import LinkedPhotosField from './components/LinkedPhotosField';
import UnitInput from './components/UnitInput';

type Measurement = Pick<Reading, 'name' | 'unit'>;

const COMMON_MEASUREMENTS: Measurement[] = READING_CODES.map(name => ({
  name,
  unit: READING_UNITS[name],
}));
const UNIT_GROUP_ORDER = ['electrical', 'heating', 'climate', 'dimensions'] as const;

const ReadingFormScreen: FC<JobScreenProps<'ReadingForm'>> = ({
  overview: {job, readings},
  params,
}) => {
  const locale = useLocale();
  const {t, units, readingNames} = locale;
  const {repository} = useRuntime();
  const selectOption = useSelectOption();
  const hint = useAsTypedHint(job);
  const [reading] = useState(() => readings.find(({id}) => id === params.id));
  const form = useDraftForm(createReadingFormSchema, {
    ...toReadingFormValues(locale, reading),
    photoId: reading?.photoId ?? params.photoId ?? null,
  });
  const {control} = form;
  const photoId = useController({control, name: 'photoId'}).field;

  const earlierReadings = useEarlierReadings().data;
  const measurements = useMemo(() => {
    const usedNames = new Set(earlierReadings?.map(({name}) => name));
    return [
      ...(earlierReadings ?? []),
      ...COMMON_MEASUREMENTS.filter(({name}) => !usedNames.has(name)),
    ];
  }, [earlierReadings]);
  const getLabels = useCallback(
    ({name, unit}: Measurement): [string, string] => [
      readingNames.toText(name),
      units.toText(unit),
    ],
    [readingNames, units],
  );

  const applyMeasurement = (measurement: Measurement): void => {
    const [name, unit] = getLabels(measurement);
    form.setValue('name', name, {shouldValidate: true});
    form.setValue('unit', unit, {shouldValidate: true});
    form.setFocus('value');
  };

  const selectMeasurement = async (): Promise<void> => {
    const options = COMMON_MEASUREMENTS.map(value => {
      const [label, detail] = getLabels(value);
      return {value, label, detail};
    });
    const option = await selectOption({title: t('readings.name'), options});
    if (option) {
      applyMeasurement(option.value);
    }
  };

  return (
    <FormShell
      form={form}
      title={reading ? t('readings.edit') : t('readings.add')}
      subtitle={job.title}
      onSave={input => saveReading(repository, job.id, reading?.id ?? null, input)}
      nextValues={reading ? undefined : toReadingFormValues(locale)}
      deletion={
        reading && {
          name: readingNames.toText(reading.name),
          remove: () => deleteReading(repository, reading),
        }
      }>
      <Panel>
        <FormInput
          control={control}
          name="name"
          next="value"
          label={t('readings.name')}
          required
          accessory={
            <IconButton
              large
              icon={ChevronDown}
              label={t('readings.pickName')}
              onPress={selectMeasurement}
            />
          }
        />
        <Suggestions
          name="name"
          items={measurements}
          getLabels={getLabels}
          onPick={applyMeasurement}
        />
        <DecimalInput name="value" label={t('readings.value')} signed />
        <UnitInput groups={UNIT_GROUP_ORDER} />
        <FormRadioGroup
          control={control}
          name="bound"
          label={t('readings.bound')}
          columns={3}
          options={[
            {value: null, label: '=', detail: t('readings.exact')},
            {value: '<', label: '<', detail: t('readings.lessThan')},
            {value: '>', label: '>', detail: t('readings.greaterThan')},
          ]}
        />
      </Panel>
      <Panel>
        <FormInput control={control} name="note" label={t('readings.note')} hint={hint} />
        <LinkedPhotosField
          job={job}
          recordType="reading"
          photoIds={photoId.value ? [photoId.value] : []}
          onChange={ids => photoId.onChange(ids[0] ?? null)}
        />
      </Panel>
    </FormShell>
  );
};

export default withJob(ReadingFormScreen);
