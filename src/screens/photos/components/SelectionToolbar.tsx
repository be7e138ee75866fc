import type {FC} from 'react';
import {Ellipsis, Eye, EyeOff, FolderInput, Tag, Trash2} from '../../../components/icons';
import {Button, IconButton} from '../../../components/ui';
import type {PhotoTile} from '../../../data/photos/tiles';
import {useAction} from '../../../hooks/useAction';
import {useLocale} from '../../../hooks/useLocale';
import {isPresent} from '../../../utils/collections';
import {useActionMenu} from '../../shared/useActionMenu';
import {usePhotoSelectionActions} from '../usePhotoSelectionActions';

interface Props {
  jobId: string;
  selectedTiles: readonly PhotoTile[];
  onComplete(): void;
}

const SelectionToolbar: FC<Props> = ({jobId, selectedTiles, onComplete}) => {
  const {t} = useLocale();
  const {run} = useAction();
  const showMenu = useActionMenu();
  // Ascending, so that moved photos keep their order under their new numbers.
  const photoIds = [...selectedTiles].sort((a, b) => a.number - b.number).map(tile => tile.id);
  const actions = usePhotoSelectionActions(jobId, photoIds, onComplete);
  const disabled = photoIds.length === 0;
  const menuItems = [
    {icon: FolderInput, label: t('photos.move'), value: actions.moveToJob},
    selectedTiles.some(tile => tile.inReport) && {
      icon: EyeOff,
      label: t('photos.leaveOut'),
      value: () => actions.setInReport(false),
    },
    selectedTiles.some(tile => !tile.inReport) && {
      icon: Eye,
      label: t('photos.inReport'),
      value: () => actions.setInReport(true),
    },
  ].filter(isPresent);

  return (
    <>
      <IconButton
        large
        disabled={disabled}
        variant="dangerOutline"
        icon={Trash2}
        label={t('common.delete')}
        onPress={() => run(actions.deleteSelection)}
      />
      <Button
        grow
        large
        disabled={disabled}
        variant="primary"
        icon={Tag}
        label={t('photos.category')}
        onPress={() => run(actions.changeCategory)}
      />
      <IconButton
        large
        disabled={disabled}
        icon={Ellipsis}
        label={t('common.more')}
        onPress={() => showMenu(menuItems)}
      />
    </>
  );
};

export default SelectionToolbar;
