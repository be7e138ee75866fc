import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {RadioGroup, type SelectOption} from '../../components/ui';
import type {FieldBinding} from './FormInput';

interface Props<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string;
  options: readonly SelectOption<unknown>[];
  columns?: 2 | 3;
}

const FormRadioGroup = <Values extends FieldValues, Output>({
  control,
  name,
  ...choices
}: Props<Values, Output>): ReactElement => {
  const {field} = useController({control, name});
  return <RadioGroup {...choices} value={field.value} onChange={field.onChange} />;
};

export default FormRadioGroup;
