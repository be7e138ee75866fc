import {useState, type ChangeEvent, type CSSProperties, type ReactElement} from 'react';
import type {MomentPickerProps} from '../../../src/services/index.ts';
import {colors, radius, size, space, typography} from '../../../src/theme/index.ts';
import {
  dateToLocal,
  getLocalDate,
  getLocalTime,
  localToDate,
} from '../../../src/utils/timestamp.ts';

// A year that is still being typed, such as 0020, is outside this range and so not reported.
const DATE_RANGE = {min: '1900-01-01', max: '9999-12-31'};

const INPUT_STYLE: CSSProperties = {
  ...typography.input,
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  minHeight: size.touch,
  paddingInline: space.md,
  border: `1.5px solid ${colors.fieldEdge}`,
  borderRadius: radius.field,
  outlineColor: colors.primary,
  backgroundColor: colors.fieldFill,
  color: colors.text,
};

const MomentPicker = ({mode, value, locale, label, onChange}: MomentPickerProps): ReactElement => {
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  const localTime = dateToLocal(value);
  const parts = {date: getLocalDate(localTime), time: getLocalTime(localTime)};

  const handleChange = ({target}: ChangeEvent<HTMLInputElement>): void => {
    setIncompleteText(target.validity.valid ? null : target.value);
    if (target.validity.valid) {
      const {date, time}: typeof parts = {...parts, [mode]: target.value};
      onChange(localToDate(`${date}T${time}:00`));
    }
  };

  return (
    <input
      {...(mode === 'date' && DATE_RANGE)}
      type={mode}
      required
      lang={locale}
      aria-label={label}
      value={incompleteText ?? parts[mode]}
      onChange={handleChange}
      onBlur={() => setIncompleteText(null)}
      style={INPUT_STYLE}
    />
  );
};

export default MomentPicker;
