import {Picker} from '@react-native-picker/picker';
import {useState, type FC} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {
  Button,
  Field,
  SelectBox,
  Sheet,
  Touchable,
  useShowOverlay,
  type FieldProps,
} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {colors} from '../../theme';

export interface PickerOption {
  value: string;
  label: string;
  /** Names a group, and cannot be picked. */
  heading?: boolean;
}

interface WheelProps {
  label: string;
  options: readonly PickerOption[];
  value: string;
  onChange(value: string): void;
}

const SystemPicker: FC<WheelProps & {transparent?: boolean}> = ({
  label,
  options,
  value,
  onChange,
  transparent,
}) => (
  <Picker
    accessibilityLabel={label}
    prompt={label}
    selectedValue={value}
    onValueChange={(picked, index) => !options[index]?.heading && onChange(picked)}
    itemStyle={styles.wheelItem}
    style={transparent && styles.transparent}>
    {options.map(({heading, ...option}) => (
      <Picker.Item
        key={option.value}
        {...option}
        enabled={!heading}
        color={heading ? colors.primaryDeep : colors.text}
      />
    ))}
  </Picker>
);

const WheelSheet: FC<Omit<WheelProps, 'onChange'> & {onClose(value: string | null): void}> = ({
  onClose,
  ...wheel
}) => {
  const {t} = useLocale();
  const [value, setValue] = useState(wheel.value);
  return (
    <Sheet
      title={wheel.label}
      closeLabel={t('common.close')}
      onClose={() => onClose(null)}
      footer={
        <Button
          grow
          large
          variant="primary"
          label={t('common.done')}
          onPress={() => onClose(value)}
        />
      }>
      <SystemPicker {...wheel} value={value} onChange={setValue} />
    </Sheet>
  );
};

/**
 * The system's picker behind a face of ours. On iOS it is a tall wheel, which
 * opens in a sheet. Elsewhere it lies transparent over the face and opens by itself.
 */
const PickerField: FC<WheelProps & FieldProps> = ({options, value, onChange, ...field}) => {
  const present = useShowOverlay();
  const wheel = {label: field.label, options, value};
  const text = options.find(option => option.value === value)?.label ?? '';
  const face = <SelectBox text={text} wrong={field.error !== undefined} />;
  const openWheel = async (): Promise<void> => {
    const picked = await present<string>(close => <WheelSheet {...wheel} onClose={close} />);
    if (picked !== null) {
      onChange(picked);
    }
  };

  return (
    <Field {...field}>
      {Platform.OS === 'ios' ? (
        <Touchable aria-label={`${field.label}: ${text}`} onPress={openWheel}>
          {face}
        </Touchable>
      ) : (
        <View>
          <View aria-hidden>{face}</View>
          <SystemPicker {...wheel} onChange={onChange} transparent />
        </View>
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  wheelItem: {color: colors.text},
  // TalkBack skips a view whose opacity is 0.
  transparent: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    color: colors.clear,
    opacity: 0.011,
  },
});

export default PickerField;
