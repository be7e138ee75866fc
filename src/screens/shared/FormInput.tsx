import type {ReactElement} from 'react';
import {
  useController,
  useFormContext,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {Input, type InputProps} from '../../components/ui';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

interface Props<Values extends FieldValues, Output>
  extends InputProps,
    FieldBinding<Values, Output> {
  /** The field to which the keyboard's Next key leads. */
  next?: Path<Values>;
}

const FormInput = <Values extends FieldValues, Output>({
  control,
  name,
  next,
  ...input
}: Props<Values, Output>): ReactElement => {
  const {setFocus} = useFormContext<Values>();
  const {field, fieldState} = useController({control, name});
  return (
    <Input
      {...input}
      {...(next && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(next),
      })}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
};

export default FormInput;
