import type {FC} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, radius} from '../../theme';
import Flex from './Flex';

interface Props {
  /** For screen readers. */
  label: string;
  /** From 0 to 1. */
  share: number;
}

/** The spinner keeps turning through steps that cannot be counted, such as zipping and printing. */
const ProgressBar: FC<Props> = ({label, share}) => (
  <Flex
    row
    gap="md"
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(share * 100)}>
    <View style={styles.track}>
      <View style={[styles.done, {width: `${share * 100}%`}]} />
    </View>
    <ActivityIndicator aria-hidden color={colors.primary} />
  </Flex>
);

const styles = StyleSheet.create({
  track: {
    flex: 1,
    borderRadius: radius.round,
    backgroundColor: colors.skeleton,
    overflow: 'hidden',
  },
  done: {height: 10, backgroundColor: colors.primary},
});

export default ProgressBar;
