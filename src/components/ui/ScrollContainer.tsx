import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type FC,
  type ReactNode,
  type Ref,
} from 'react';
import {ScrollView, StyleSheet, View, type NativeScrollEvent} from 'react-native';
import {space} from '../../theme';

/** A field says that it has the focus, or with null that it has lost it. */
export const RevealContext = createContext<(field: View | null) => void>(() => undefined);

interface Props {
  ref?: Ref<ScrollView | null>;
  onScroll?(event: NativeScrollEvent): void;
  children: ReactNode;
}

/** A page's scrolling content. It keeps the focused field in sight when the keyboard takes the room. */
const ScrollContainer: FC<Props> = ({ref, onScroll, children}) => {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sight = useRef({top: 0, height: 0, field: null as View | null}).current;
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current);

  const reveal = useCallback(
    (field: View | null) => {
      sight.field = field;
      if (content.current && sight.height > 0) {
        field?.measureLayout(content.current, (_x, y, _width, height) => {
          const least = Math.min(y, y + height + space.lg - sight.height);
          if (least > sight.top || y < sight.top) {
            scroll.current?.scrollTo({y: y < sight.top ? y : least, animated: false});
          }
        });
      }
    },
    [sight],
  );

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      contentContainerStyle={styles.grow}
      onLayout={({nativeEvent}) => {
        sight.height = nativeEvent.layout.height;
        reveal(sight.field);
      }}
      onScroll={({nativeEvent}) => {
        sight.top = nativeEvent.contentOffset.y;
        onScroll?.(nativeEvent);
      }}>
      <View ref={content} collapsable={false} style={[styles.grow, styles.content]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  content: {gap: space.md, padding: space.lg, paddingTop: space.xs},
});

export default ScrollContainer;
