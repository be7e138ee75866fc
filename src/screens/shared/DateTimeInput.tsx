import type {FC} from 'react';
import {Field} from '../../components/ui';
import {useRuntime} from '../../hooks/runtime';
import {useLocale} from '../../hooks/useLocale';
import {
  dateToLocal,
  getLocalDate,
  getLocalTime,
  localToDate,
  type LocalDateTime,
} from '../../utils/timestamp';

interface Props {
  mode: 'date' | 'time';
  label: string;
  value: LocalDateTime;
  onChange(value: LocalDateTime): void;
}

/** Edits the date part or the time part of `value`, and keeps the other part. */
const DateTimeInput: FC<Props> = ({mode, label, value, onChange}) => {
  const {MomentPicker} = useRuntime().services.pickers;
  const {format, language} = useLocale();

  const handleChange = (date: Date): void => {
    const picked = dateToLocal(date);
    const datePart = getLocalDate(mode === 'date' ? picked : value);
    const timePart = getLocalTime(mode === 'time' ? picked : value);
    onChange(`${datePart}T${timePart}:00`);
  };

  return (
    <Field label={label}>
      <MomentPicker
        mode={mode}
        label={label}
        locale={language.tag}
        value={localToDate(value)}
        text={mode === 'date' ? format.day(getLocalDate(value)) : getLocalTime(value)}
        onChange={handleChange}
      />
    </Field>
  );
};

export default DateTimeInput;
