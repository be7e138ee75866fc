import type {FC} from 'react';
import {Flex} from '../../../components/ui';
import type {PhotoTile} from '../../../data/photos/tiles';
import Thumbnail, {type ThumbnailProps} from './Thumbnail';

export interface ThumbnailListProps extends Omit<ThumbnailProps, 'tile' | 'selected'> {
  tiles: readonly PhotoTile[];
  /** When defined, the thumbnails are checkboxes. */
  selectedIds?: readonly string[];
}

const ThumbnailRow: FC<ThumbnailListProps & {columnCount: number}> = ({
  tiles,
  columnCount,
  selectedIds,
  ...thumbnailProps
}) => (
  <Flex row gap="sm">
    {Array.from({length: columnCount}, (_, index) => {
      const tile = tiles[index];
      return (
        <Flex key={index} fill>
          {tile && (
            <Thumbnail {...thumbnailProps} tile={tile} selected={selectedIds?.includes(tile.id)} />
          )}
        </Flex>
      );
    })}
  </Flex>
);

export default ThumbnailRow;
