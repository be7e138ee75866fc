import type {FC} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, typography, type ColorName, type TypeStyle} from '../../theme';

interface Props extends TextProps {
  variant?: TypeStyle;
  color?: ColorName;
  centred?: boolean;
}

const ThemedText: FC<Props> = ({variant = 'body', color = 'text', centred, style, ...rest}) => (
  <Text
    {...rest}
    style={[
      styles.text,
      typography[variant],
      {color: colors[color]},
      centred && styles.centred,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  text: {flexShrink: 1, minWidth: 0},
  centred: {textAlign: 'center'},
});

export default ThemedText;
