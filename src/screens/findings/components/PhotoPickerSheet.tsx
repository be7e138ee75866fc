import {useState, type FC} from 'react';
import {Button, Sheet} from '../../../components/ui';
import type {PhotoTile} from '../../../data/photos/tiles';
import {useLocale} from '../../../hooks/useLocale';
import {toggleItem} from '../../../utils/collections';
import ThumbnailGrid from '../../photos/components/ThumbnailGrid';

interface Props {
  tiles: readonly PhotoTile[];
  initialIds: string[];
  multiple: boolean;
  /** Null when dismissed. */
  onClose(photoIds: string[] | null): void;
}

const PhotoPickerSheet: FC<Props> = ({tiles, initialIds, multiple, onClose}) => {
  const {t} = useLocale();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  return (
    <Sheet
      fullHeight
      title={t('linkedPhotos.choose')}
      closeLabel={t('common.close')}
      onClose={() => onClose(null)}
      footer={
        multiple && (
          <Button
            grow
            large
            variant="primary"
            label={t('common.done')}
            onPress={() => onClose(selectedIds)}
          />
        )
      }>
      <ThumbnailGrid
        tiles={tiles}
        selectedIds={selectedIds}
        onPress={id => (multiple ? setSelectedIds(toggleItem(selectedIds, id)) : onClose([id]))}
      />
    </Sheet>
  );
};

export default PhotoPickerSheet;
