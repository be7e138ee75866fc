import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Zap, ZapOff} from '../../../components/icons';
import {IconButton, ThemedText} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import type {FlashMode} from '../../../services';

interface Props {
  mode: FlashMode;
  onChange(mode: FlashMode): void;
}

const FLASH_MODES = {
  auto: {icon: Zap, variant: 'dark', next: 'on'},
  on: {icon: Zap, variant: 'primary', next: 'off'},
  off: {icon: ZapOff, variant: 'dark', next: 'auto'},
} as const;

/** Cameras use this symbol in every language. */
const AUTO_SYMBOL = 'A';

const FlashButton: FC<Props> = ({mode, onChange}) => {
  const {t} = useLocale();
  const {icon, variant, next} = FLASH_MODES[mode];
  return (
    <View>
      <IconButton
        variant={variant}
        icon={icon}
        label={t(`camera.flash.${mode}`)}
        onPress={() => onChange(next)}
      />
      {mode === 'auto' && (
        <View aria-hidden style={styles.symbol}>
          <ThemedText variant="badge" color="white" allowFontScaling={false}>
            {AUTO_SYMBOL}
          </ThemedText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  symbol: {position: 'absolute', right: 6, bottom: 4, pointerEvents: 'none'},
});

export default FlashButton;
