import {useEffect, type FC, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../../theme';
import KeyboardInsetView from './KeyboardInsetView';
import {useOverlayBack} from './overlays';

interface Props {
  label: string;
  /** A tap on the backdrop dismisses a `bottom` card, but not a `centre` card. */
  position: 'bottom' | 'centre';
  onDismiss(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims the screen and brings in a sheet's or a dialog's card. */
const Scrim: FC<Props> = ({label, position, onDismiss, style, children}) => {
  const {top, bottom} = useSafeAreaInsets();
  const translateY = useSharedValue(position === 'bottom' ? 80 : 12);
  useEffect(() => translateY.set(withTiming(0, {duration: 160})), [translateY]);
  const entryStyle = useAnimatedStyle(() => ({transform: [{translateY: translateY.get()}]}));
  useOverlayBack(onDismiss);

  return (
    <KeyboardInsetView bottomInset={bottom} style={styles.scrim}>
      <View
        style={[
          styles[position],
          {paddingTop: top + space.lg},
          position === 'centre' && {marginBottom: bottom},
        ]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={position === 'bottom' ? () => onDismiss() : undefined}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={[styles.card, style, entryStyle]}>
          {children}
        </Animated.View>
      </View>
    </KeyboardInsetView>
  );
};

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim, overflow: 'hidden'},
  bottom: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  centre: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg},
  card: {width: '100%', flexShrink: 1, backgroundColor: colors.white},
});

export default Scrim;
