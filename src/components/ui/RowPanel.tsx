import {Children, type FC, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../theme';
import Panel from './Panel';

interface Props {
  children: ReactNode;
}

/** A card of rows with a hairline between them. */
const RowPanel: FC<Props> = ({children}) => (
  <Panel flush>
    {Children.map(Children.toArray(children), (child, index) => (
      <View style={[styles.row, index > 0 && styles.ruled]}>{child}</View>
    ))}
  </Panel>
);

const styles = StyleSheet.create({
  row: {marginHorizontal: space.lg, paddingVertical: space.xs},
  ruled: {borderTopWidth: 1, borderTopColor: colors.hairline},
});

export default RowPanel;
