import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, size, space} from '../../theme';
import {ChevronRight, Circle, CircleCheck, Square, SquareCheck, type IconComponent} from '../icons';
import Flex from './Flex';
import Touchable from './Touchable';
import ValueRow from './ValueRow';

interface Props {
  title: string;
  detail?: string | null;
  /** At the right. */
  value?: string;
  icon?: IconComponent;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  danger?: boolean;
  /** Under the title. */
  children?: ReactNode;
}

const MARKS = {
  button: [ChevronRight, ChevronRight],
  radio: [Circle, CircleCheck],
  checkbox: [Square, SquareCheck],
} as const;

/** The whole row is the control, also for a switch. */
const ListRow: FC<Props> = ({
  title,
  detail,
  value,
  icon: Icon,
  onPress,
  role = 'button',
  checked,
  danger,
  children,
}) => {
  const Mark = role === 'switch' ? null : MARKS[role][checked ? 1 : 0];
  return (
    <Touchable role={role} aria-checked={checked} onPress={() => onPress()} style={styles.row}>
      {Icon && <Icon size={size.icon} color={danger ? colors.dangerText : colors.primary} />}
      <Flex fill gap="xs">
        <ValueRow
          label={title}
          labelColor={danger ? 'dangerText' : 'heading'}
          value={value}
          detail={detail}
        />
        {children}
      </Flex>
      {Mark ? (
        <Mark size={size.icon} color={checked ? colors.primary : colors.fieldEdge} />
      ) : (
        <View style={[styles.track, checked && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.mainTouch,
    paddingVertical: space.sm,
  },
  track: {width: 52, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldEdge},
  trackOn: {backgroundColor: colors.primary, alignItems: 'flex-end'},
  knob: {width: 26, height: 26, borderRadius: radius.round, backgroundColor: colors.white},
});

export default ListRow;
