import type {FC} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../theme';

interface Props extends ViewProps {
  /** Side by side and centred on each other, in place of stacked. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  gap?: keyof typeof space;
}

const Flex: FC<Props> = ({row, wrap, fill, gap, style, ...rest}) => (
  <View
    {...rest}
    style={[
      row && styles.row,
      wrap && styles.wrap,
      fill && styles.fill,
      gap && {gap: space[gap]},
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1},
});

export default Flex;
