import {useMemo, type FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ThemedText, VirtualList} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {size, space} from '../../../theme';
import {splitIntoChunks} from '../../../utils/collections';
import {groupTilesByDay} from '../ordering';
import ThumbnailRow, {type ThumbnailListProps} from './ThumbnailRow';

/** A virtualised grid with a header for each day. */
const ThumbnailGrid: FC<ThumbnailListProps> = ({tiles, ...rowProps}) => {
  const {format} = useLocale();
  const columnCount = useWindowDimensions().width < size.column ? 3 : 5;
  const rows = useMemo(
    () =>
      groupTilesByDay(tiles).flatMap(([date, dayTiles]) => [
        date,
        ...splitIntoChunks(dayTiles, columnCount),
      ]),
    [tiles, columnCount],
  );

  return (
    <VirtualList
      data={rows}
      getItemType={row => typeof row}
      renderItem={({item: row}) => (
        <View style={styles.row}>
          {typeof row === 'string' ? (
            <ThemedText variant="label" color="heading" role="heading" style={styles.header}>
              {format.longDay(row)}
            </ThemedText>
          ) : (
            <ThumbnailRow {...rowProps} tiles={row} columnCount={columnCount} />
          )}
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  header: {paddingTop: space.sm},
});

export default ThumbnailGrid;
