import type {PhotoTile} from '../../data/photos/tiles';
import type {PhotoCategory} from '../../types/photo';
import {groupBy} from '../../utils/collections';
import {getLocalDate, type LocalDate} from '../../utils/timestamp';

export const filterByCategory = (
  tiles: readonly PhotoTile[],
  category?: PhotoCategory,
): readonly PhotoTile[] => (category ? tiles.filter(tile => tile.category === category) : tiles);

/** Newest day first. Within a day the order of `tiles` is kept. */
export const groupTilesByDay = (tiles: readonly PhotoTile[]): [LocalDate, PhotoTile[]][] =>
  [...groupBy(tiles, tile => getLocalDate(tile.takenAt ?? tile.addedAt))].sort(([a], [b]) =>
    a < b ? 1 : -1,
  );
