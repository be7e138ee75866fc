import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius, size} from '../../theme';
import type {IconComponent} from '../icons';
import {buttonVariants, type ButtonVariant} from './buttonVariants';
import Touchable from './Touchable';

interface Props {
  /** For screen readers. */
  label: string;
  icon: IconComponent;
  onPress(): void;
  variant?: ButtonVariant;
  large?: boolean;
  disabled?: boolean;
  /** Makes it a switch, which is blue while on. */
  checked?: boolean;
}

const IconButton: FC<Props> = ({
  label,
  icon: Icon,
  onPress,
  variant = 'plain',
  large,
  disabled,
  checked,
}) => {
  const {box, ink} = buttonVariants[checked ? 'primary' : variant];
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, box, large && styles.large]}>
      <Icon size={large ? size.largeIcon : size.icon} color={colors[ink]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.field},
  large: {minWidth: size.mainTouch, minHeight: size.mainTouch, borderRadius: radius.button},
});

export default IconButton;
