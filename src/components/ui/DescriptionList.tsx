import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import ThemedText from './ThemedText';

interface Props {
  /** An item whose `value` is null is omitted. */
  items: readonly {label: string; value: string | null}[];
}

/** A longer value spans both columns. */
const MAX_COLUMN_CHARACTERS = 18;

const DescriptionList: FC<Props> = ({items}) => (
  <View style={styles.grid}>
    {items.map(
      ({label, value}) =>
        value !== null && (
          <View
            key={label}
            style={value.length > MAX_COLUMN_CHARACTERS ? styles.fullWidth : styles.halfWidth}>
            <ThemedText variant="caption" color="secondary">
              {label}
            </ThemedText>
            <ThemedText>{value}</ThemedText>
          </View>
        ),
    )}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: space.md},
  halfWidth: {flexBasis: '40%', flexGrow: 1},
  fullWidth: {width: '100%'},
});

export default DescriptionList;
