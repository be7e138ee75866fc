import type {FC} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radius, size, space} from '../../theme';
import type {IconComponent} from '../icons';
import {buttonVariants, type ButtonVariant} from './buttonVariants';
import Touchable from './Touchable';
import ThemedText from './ThemedText';

interface Props {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** The height for a screen's main actions. */
  large?: boolean;
  /** The icon over the label, where a row of buttons is short of room. */
  stacked?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone would not say what it acts on. */
  accessibilityLabel?: string;
  /** The limit for the system's text size. */
  maxFontSizeMultiplier?: number;
}

const Button: FC<Props> = ({
  label,
  onPress,
  variant = 'plain',
  icon: Icon,
  large,
  stacked,
  grow,
  busy,
  disabled,
  accessibilityLabel,
  maxFontSizeMultiplier = 1.5,
}) => {
  const {box, ink} = buttonVariants[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        box,
        large && styles.large,
        stacked && styles.stacked,
        grow && styles.grow,
      ]}>
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {Icon && !busy && <Icon size={size.icon} color={colors[ink]} />}
      <ThemedText
        variant={stacked ? 'badge' : 'strong'}
        color={ink}
        centred
        maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  large: {minHeight: size.mainTouch},
  stacked: {flexDirection: 'column', gap: 2, paddingHorizontal: space.sm},
  grow: {flexGrow: 1, flexShrink: 1},
});

export default Button;
