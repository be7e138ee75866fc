import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius, size, space} from '../../theme';
import {ChevronDown, type IconComponent} from '../icons';
import {buttonVariants, type ButtonVariant} from './buttonVariants';
import Touchable from './Touchable';
import ThemedText from './ThemedText';

interface Props {
  label: string;
  onPress(): void;
  active: boolean;
  /** `menu` opens a sheet, `tab` is one of a set, and `checkbox` switches on and off. */
  kind: 'menu' | 'tab' | 'checkbox';
  icon?: IconComponent;
  inactiveVariant?: ButtonVariant;
}

const Chip: FC<Props> = ({label, onPress, active, kind, icon: Icon, inactiveVariant = 'plain'}) => {
  const activeLook = kind === 'menu' ? 'soft' : 'primary';
  const {box, ink} = buttonVariants[active ? activeLook : inactiveVariant];
  return (
    <Touchable
      role={kind === 'menu' ? 'button' : kind}
      aria-selected={kind === 'tab' ? active : undefined}
      aria-checked={kind === 'checkbox' ? active : undefined}
      onPress={() => onPress()}
      style={[box, styles.chip]}>
      {Icon && <Icon size={size.smallIcon} color={colors[ink]} />}
      <ThemedText variant="label" color={ink}>
        {label}
      </ThemedText>
      {kind === 'menu' && <ChevronDown size={size.smallIcon} color={colors[ink]} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    boxShadow: [],
  },
});

export default Chip;
