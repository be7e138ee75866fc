import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius, shadows, space} from '../../theme';
import Flex from './Flex';
import ThemedText from './ThemedText';

interface Props {
  title?: string;
  /** For content that brings its own padding. */
  flush?: boolean;
  children: ReactNode;
}

const Panel: FC<Props> = ({title, flush, children}) => (
  <Flex style={[styles.panel, !flush && styles.padded]}>
    {title !== undefined && (
      <ThemedText variant="section" color="heading" role="heading">
        {title}
      </ThemedText>
    )}
    {children}
  </Flex>
);

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.white,
    borderColor: colors.cardEdge,
    borderWidth: 1,
    borderRadius: radius.card,
    ...shadows.card,
  },
  padded: {padding: space.lg, gap: space.md},
});

export default Panel;
