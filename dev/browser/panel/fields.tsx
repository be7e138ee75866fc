import type {ReactElement} from 'react';
import type {DeviceState} from '../../deviceState.ts';
import {useObservable} from '../observable.ts';
import {deviceState, setDeviceState} from '../stateStore.ts';

type FieldOfType<T> = {
  [Field in keyof DeviceState]: DeviceState[Field] extends T ? Field : never;
}[keyof DeviceState];

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  /** The label of each value. */
  options: Record<Value, string>;
  onChange(value: Value): void;
}

export const Select = <Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactElement => (
  <label className="field">
    {label}
    <select
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value as Value)}>
      {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
        <option key={optionValue} value={optionValue}>
          {optionLabel}
        </option>
      ))}
    </select>
  </label>
);

interface StateSelectProps<Field extends FieldOfType<string>> {
  label: string;
  field: Field;
  options: Record<DeviceState[Field], string>;
}

export const StateSelect = <Field extends FieldOfType<string>>({
  field,
  ...props
}: StateSelectProps<Field>): ReactElement => {
  const state = useObservable(deviceState);
  return (
    <Select {...props} value={state[field]} onChange={value => setDeviceState({[field]: value})} />
  );
};

interface StateSwitchProps {
  label: string;
  field: FieldOfType<boolean>;
  /** Runs after the server has stored the new value. */
  onChanged?(): void;
}

export const StateSwitch = ({label, field, onChanged}: StateSwitchProps): ReactElement => {
  const state = useObservable(deviceState);
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={state[field]}
        onChange={event => setDeviceState({[field]: event.target.checked}).then(onChanged)}
      />
    </label>
  );
};
