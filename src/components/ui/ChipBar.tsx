import type {FC, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../theme';

interface Props {
  ref?: Ref<ScrollView>;
  role?: 'tablist';
  children: ReactNode;
}

/** One line of chips that scrolls sideways. */
const ChipBar: FC<Props> = props => (
  <ScrollView
    {...props}
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.bar}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0},
  content: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});

export default ChipBar;
