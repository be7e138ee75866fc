import type {FC} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {size} from '../../theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Under every control: large enough for a glove, and it shows that it is pressed. */
const Touchable: FC<Props> = ({role = 'button', style, ...rest}) => (
  <Pressable
    {...rest}
    role={role}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      rest.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: size.touch, minHeight: size.touch},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});

export default Touchable;
