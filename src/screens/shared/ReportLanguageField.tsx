import type {FC} from 'react';
import {Field, SelectBox, Touchable} from '../../components/ui';
import {useAsTypedHint, useLocale, useReportLocale} from '../../hooks/useLocale';
import {LANGUAGE_OPTIONS} from './languageOptions';
import {useSelectOption} from './useSelectOption';

interface Props {
  /** Null follows the default in Settings. */
  value: string | null;
  onChange(value: string | null): void;
}

const ReportLanguageField: FC<Props> = ({value, onChange}) => {
  const {t} = useLocale();
  const choose = useSelectOption();
  const label = t('languages.report');
  const byDefault = t('languages.default', {
    language: useReportLocale({reportLanguage: null}).language.name,
  });
  const options = [{value: null, label: byDefault}, ...LANGUAGE_OPTIONS];
  const text = options.find(option => option.value === value)?.label ?? byDefault;

  const open = async (): Promise<void> => {
    const choice = await choose<string | null>({title: label, options, selectedValue: value});
    if (choice) {
      onChange(choice.value);
    }
  };

  return (
    <Field label={label} hint={useAsTypedHint({reportLanguage: value})}>
      <Touchable aria-label={`${label}: ${text}`} onPress={open}>
        <SelectBox text={text} />
      </Touchable>
    </Field>
  );
};

export default ReportLanguageField;
