import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import ThemedText from './ThemedText';

interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | null;
  /** Takes both columns. */
  wide?: boolean;
}

interface Props {
  items: readonly Fact[];
}

const DescriptionList: FC<Props> = ({items}) => (
  <View style={styles.grid}>
    {items
      .filter(fact => fact.value)
      .map(({label, value, wide}) => (
        <View key={label} style={wide ? styles.wide : styles.half}>
          <ThemedText variant="caption" color="secondary">
            {label}
          </ThemedText>
          <ThemedText>{value}</ThemedText>
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: space.md},
  half: {flexBasis: '40%', flexGrow: 1},
  wide: {width: '100%'},
});

export default DescriptionList;
