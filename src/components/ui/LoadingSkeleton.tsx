import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../theme';

interface Props {
  /** For screen readers. */
  label: string;
}

/** The shape of the coming cards. It keeps still, for it is seldom on screen longer than a blink. */
const LoadingSkeleton: FC<Props> = ({label}) => (
  <View accessible role="progressbar" aria-label={label} style={styles.list}>
    <View style={styles.bone} />
    <View style={styles.bone} />
    <View style={styles.bone} />
  </View>
);

const styles = StyleSheet.create({
  list: {flex: 1, gap: space.md, padding: space.lg, overflow: 'hidden'},
  bone: {height: 132, borderRadius: radius.card, backgroundColor: colors.skeleton, opacity: 0.6},
});

export default LoadingSkeleton;
