import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {ArrowUpRight, Check, Circle, PenLine, Square, Type} from '../../../components/icons';
import {buttonVariants, Flex, ThemedText, Touchable} from '../../../components/ui';
import type {Brush} from '../../../drawing/touch';
import {useLocale} from '../../../hooks/useLocale';
import {colors, markupColors, radius, size, space} from '../../../theme';
import {MARKUP_COLORS, TOOLS} from '../../../types/markup';

interface Props {
  brush: Brush;
  onChange(change: Partial<Brush>): void;
}

const TOOL_ICONS = {
  arrow: ArrowUpRight,
  circle: Circle,
  rectangle: Square,
  pen: PenLine,
  text: Type,
};
const WEIGHTS = {
  thin: {previewHeight: 2, next: 'medium'},
  medium: {previewHeight: 5, next: 'thick'},
  thick: {previewHeight: 10, next: 'thin'},
} as const;

const BrushToolbar: FC<Props> = ({brush, onChange}) => {
  const {t} = useLocale();
  const weight = WEIGHTS[brush.weight];
  return (
    <Flex gap="xs" style={styles.toolbar}>
      <Flex row gap="xs">
        <Flex row fill role="radiogroup" aria-label={t('markup.color')}>
          {MARKUP_COLORS.map(color => (
            <Touchable
              key={color}
              role="radio"
              aria-checked={color === brush.color}
              aria-label={t(`markup.colors.${color}`)}
              onPress={() => onChange({color})}
              style={styles.control}>
              <View style={[styles.swatch, {backgroundColor: markupColors[color].fill}]}>
                {color === brush.color && (
                  <Check size={size.icon} strokeWidth={3} color={markupColors[color].edge} />
                )}
              </View>
            </Touchable>
          ))}
        </Flex>
        <Touchable
          aria-label={t(`markup.weights.${brush.weight}`)}
          onPress={() => onChange({weight: weight.next})}
          style={[buttonVariants.dark.box, styles.weightButton]}>
          <View style={[styles.weightPreview, {height: weight.previewHeight}]} />
        </Touchable>
      </Flex>
      <Flex row gap="xs" role="radiogroup" aria-label={t('markup.tool')}>
        {TOOLS.map(tool => {
          const Icon = TOOL_ICONS[tool];
          const isSelected = tool === brush.tool;
          return (
            <Touchable
              key={tool}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange({tool})}
              style={[
                buttonVariants[isSelected ? 'primary' : 'dark'].box,
                styles.control,
                styles.tool,
              ]}>
              <Icon size={size.icon} color={colors.white} />
              <ThemedText variant="caption" color="white" maxFontSizeMultiplier={1.15}>
                {t(`markup.tools.${tool}`)}
              </ThemedText>
            </Touchable>
          );
        })}
      </Flex>
    </Flex>
  );
};

const styles = StyleSheet.create({
  toolbar: {paddingBottom: space.sm},
  control: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  tool: {minHeight: size.mainTouch, paddingHorizontal: 2, borderRadius: radius.field},
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.white,
  },
  weightButton: {justifyContent: 'center', paddingHorizontal: space.sm, borderRadius: radius.field},
  weightPreview: {borderRadius: radius.round, backgroundColor: colors.white},
});

export default BrushToolbar;
