import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Platform, Pressable, StyleSheet, Text} from 'react-native';
import {colors, radius, size, space, typography} from '../../theme';
import type {MomentPickerProps as Props} from '../media';

const MomentPicker = ({mode, value, locale, label, text, onChange}: Props): ReactElement => {
  const choice = {mode, value, onValueChange: (_event: unknown, date: Date) => onChange(date)};

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...choice}
        display="compact"
        locale={locale}
        accentColor={colors.primary}
        accessibilityLabel={label}
        style={styles.compact}
      />
    );
  }
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{text}}
      onPress={() => DateTimePickerAndroid.open({...choice, is24Hour: true})}
      style={({pressed}) => [styles.field, pressed && styles.pressed]}>
      <Text style={styles.text}>{text}</Text>
    </Pressable>
  );
};

export default MomentPicker;

const styles = StyleSheet.create({
  compact: {alignSelf: 'flex-start', minHeight: size.touch},
  field: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.fieldFill,
  },
  pressed: {backgroundColor: colors.selectedFill},
  text: {...typography.input, color: colors.text},
});
