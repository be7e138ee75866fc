import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, size, space, tones, type Tone} from '../../theme';
import type {IconComponent} from '../icons';
import Field from './Field';
import Touchable from './Touchable';
import ThemedText from './ThemedText';

export interface SelectOption<T> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconComponent;
  tone?: Tone;
}

interface Props<T> {
  label: string;
  options: readonly SelectOption<T>[];
  value: T;
  onChange(value: T): void;
  /** How many stand in a row. Otherwise as many as fit. */
  columns?: 2 | 3;
}

/** A few choices that are all in sight, each one tap away. */
const RadioGroup = <T,>({label, options, value, onChange, columns}: Props<T>): ReactElement => (
  <Field label={label}>
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({icon: Icon, tone = 'blue', ...option}) => {
        const chosen = option.value === value;
        const color = chosen ? tones[tone].text : colors.text;
        const edge = tone === 'alarm' ? tones.alarm.fill : color;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            aria-label={option.detail ?? option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.choice,
              columns && {minWidth: `${100 / columns - 4}%`},
              Icon && styles.tile,
              chosen && [styles.chosen, {backgroundColor: tones[tone].fill, borderColor: edge}],
            ]}>
            {Icon && <Icon size={size.largeIcon} color={color} />}
            <ThemedText variant="label" centred style={{color}}>
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  </Field>
);

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: 5,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.white,
  },
  tile: {minHeight: 80},
  chosen: {borderWidth: 3, padding: 3},
});

export default RadioGroup;
