import {useEffect, type FC, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../../theme';
import {useOverlayBack} from './overlays';

interface Props {
  label: string;
  /** At the foot, a tap beside the card dismisses it. In the centre, it waits for an answer. */
  place: 'foot' | 'centre';
  onDismiss(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims the screen and brings in a sheet's or a dialog's card. */
const Scrim: FC<Props> = ({label, place, onDismiss, style, children}) => {
  const {top, bottom} = useSafeAreaInsets();
  const away = useSharedValue(place === 'foot' ? 80 : 12);
  useEffect(() => away.set(withTiming(0, {duration: 160})), [away]);
  const arriving = useAnimatedStyle(() => ({transform: [{translateY: away.get()}]}));
  useOverlayBack(onDismiss);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.scrim}>
      <View
        style={[
          styles[place],
          {paddingTop: top + space.lg},
          place === 'centre' && {marginBottom: bottom},
        ]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={place === 'foot' ? () => onDismiss() : undefined}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={[styles.card, style, arriving]}>
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim, overflow: 'hidden'},
  foot: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  centre: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg},
  card: {width: '100%', flexShrink: 1, backgroundColor: colors.white},
});

export default Scrim;
