import {useState, type FC} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {Input} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {UNIT_GROUPS, type UnitGroup} from '../../../types/units';
import PickerField, {type PickerOption} from '../../shared/PickerField';

interface Props {
  /** In display order. */
  groups: readonly UnitGroup[];
}

const NO_UNIT = '';
const CUSTOM_UNIT = 'custom';

/** Edits the form's `unit` text through the system picker or as free text. */
const UnitInput: FC<Props> = ({groups}) => {
  const {t, units} = useLocale();
  const {control} = useFormContext<{unit: string}>();
  const {field, fieldState} = useController({control, name: 'unit'});
  // Keeps the text field open while its text passes through a listed unit, as "m" in "mV".
  const [customText, setCustomText] = useState<string | null>(null);

  const unitOptions = groups.flatMap((group): PickerOption[] => [
    {value: group, label: `— ${t(`unitGroups.${group}`)} —`, heading: true},
    ...UNIT_GROUPS[group].map(code => ({value: code, label: units.toText(code)})),
  ]);
  const storedUnit = units.toStored(field.value);
  const isListed =
    storedUnit === NO_UNIT ||
    unitOptions.some(option => !option.heading && option.value === storedUnit);
  const isCustom = field.value === customText || !isListed;

  const setCustomUnit = (text: string): void => {
    setCustomText(text);
    field.onChange(text);
  };

  const handlePick = (value: string): void => {
    if (value === CUSTOM_UNIT) {
      setCustomUnit(isCustom ? field.value : '');
    } else {
      setCustomText(null);
      field.onChange(units.toText(value));
    }
  };

  return (
    <>
      <PickerField
        label={t('unitField.label')}
        required
        options={[
          {value: NO_UNIT, label: t('unitField.placeholder')},
          {value: CUSTOM_UNIT, label: t('unitField.other')},
          ...unitOptions,
        ]}
        value={isCustom ? CUSTOM_UNIT : storedUnit}
        error={isCustom ? undefined : fieldState.error?.message}
        onChange={handlePick}
      />
      {isCustom && (
        <Input
          ref={field.ref}
          label={t('unitField.custom')}
          required
          autoCapitalize="none"
          autoCorrect={false}
          value={field.value}
          onChangeText={setCustomUnit}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
};

export default UnitInput;
