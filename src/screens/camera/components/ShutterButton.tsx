import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/ui';
import {useAction} from '../../../hooks/useAction';
import {useLocale} from '../../../hooks/useLocale';
import {colors, radius, size, space} from '../../../theme';

interface Props {
  disabled: boolean;
  onCapture(): Promise<void>;
}

/** Owns the busy state, so that a capture re-renders only this button. */
const ShutterButton: FC<Props> = ({disabled, onCapture}) => {
  const {t} = useLocale();
  const {run, busy} = useAction();
  return (
    <Touchable
      aria-label={t('camera.shutter')}
      disabled={disabled || busy}
      onPress={() => run(onCapture)}
      style={styles.ring}>
      <View style={styles.fill} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: size.shutter,
    height: size.shutter,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.white,
  },
  fill: {flex: 1, borderRadius: radius.round, backgroundColor: colors.white},
});

export default ShutterButton;
