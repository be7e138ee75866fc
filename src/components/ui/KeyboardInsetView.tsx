import {useState, type FC, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useKeyboardTop} from './useKeyboardTop';

interface Props {
  /** The safe-area padding inside `children`, which the keyboard may cover. */
  bottomInset: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Pads its bottom by the keyboard's overlap, and must start at the top of the window.
 * `KeyboardAvoidingView` misses a keyboard that is already open when it mounts.
 */
const KeyboardInsetView: FC<Props> = ({bottomInset, style, children}) => {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  // iOS reports a `keyboardTop` of 0 when "Prefer Cross-Fade Transitions" is on.
  const paddingBottom = keyboardTop ? Math.max(0, height - keyboardTop - bottomInset) : 0;
  return (
    <View
      style={[style, {paddingBottom}]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
};

export default KeyboardInsetView;
