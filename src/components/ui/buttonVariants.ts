import type {ViewStyle} from 'react-native';
import {colors, shadows, type ColorName} from '../../theme';

interface Look {
  box: ViewStyle;
  ink: ColorName;
}

const look = (fill: ColorName, edge: ColorName, ink: ColorName, more?: ViewStyle): Look => ({
  box: {backgroundColor: colors[fill], borderColor: colors[edge], borderWidth: 1, ...more},
  ink,
});

/** The few looks that buttons and chips come in. */
export const buttonVariants = {
  primary: look('primary', 'primary', 'white', shadows.primary),
  plain: look('white', 'cardEdge', 'text'),
  soft: look('selectedFill', 'selectedEdge', 'primaryDeep'),
  danger: look('danger', 'danger', 'white'),
  dangerOutline: look('dangerFill', 'cardEdge', 'dangerText'),
  bare: look('clear', 'clear', 'secondary'),
  /** On the timer's blue. */
  light: look('white', 'white', 'primaryDeep'),
  ghost: look('clear', 'white', 'white'),
  /** On the dark stage of camera and markup. */
  dark: look('darkControl', 'darkBorder', 'white'),
};
export type ButtonVariant = keyof typeof buttonVariants;
