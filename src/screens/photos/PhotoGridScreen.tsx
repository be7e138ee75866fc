import {useMemo, useState, type FC} from 'react';
import {
  Camera,
  Ellipsis,
  FileArchive,
  ImagePlus,
  Images,
  ListChecks,
  ShieldCheck,
  SquareCheck,
} from '../../components/icons';
import {Button, Chip, ChipBar, EmptyView, IconButton} from '../../components/ui';
import {usePhotoTiles} from '../../data/photos/hooks';
import {useNavigationBlocker} from '../../hooks/useNavigationBlocker';
import {useLocale} from '../../hooks/useLocale';
import type {PhotoCategory} from '../../types/photo';
import {toggleItem} from '../../utils/collections';
import {useLibraryImport} from '../camera/useLibraryImport';
import {useStack} from '../routes';
import DetailShell from '../shared/DetailShell';
import {appendCount} from '../shared/labels';
import QueryFallback from '../shared/QueryFallback';
import SignedWarning from '../shared/SignedWarning';
import {useActionMenu} from '../shared/useActionMenu';
import {withJob, type JobScreenProps} from '../shared/withJob';
import {getCategoryOptions} from './categoryOptions';
import SelectionToolbar from './components/SelectionToolbar';
import ThumbnailGrid from './components/ThumbnailGrid';
import {filterByCategory} from './ordering';
import {useJobPhotoActions} from './useJobPhotoActions';

const PhotoGridScreen: FC<JobScreenProps> = ({overview: {job}, params: {jobId}}) => {
  const {t} = useLocale();
  const navigation = useStack();
  const showMenu = useActionMenu();
  const importFromLibrary = useLibraryImport(jobId);
  const {verifyAll, exportOriginals} = useJobPhotoActions(job);
  const query = usePhotoTiles(jobId);
  const [category, setCategory] = useState<PhotoCategory>();
  // Undefined outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[]>();

  const visibleTiles = useMemo(
    () => filterByCategory(query.data ?? [], category),
    [query.data, category],
  );
  const selectedIdSet = new Set(selectedIds);
  // Photos hidden by the category filter are never acted on.
  const selectedTiles = selectedIds && visibleTiles.filter(tile => selectedIdSet.has(tile.id));
  const filters = [{value: undefined, label: t('common.all')}, ...getCategoryOptions(t)]
    .map(({value, label}) => ({
      value,
      label,
      count: filterByCategory(query.data ?? [], value).length,
    }))
    .filter(({value, count}) => count > 0 || value === category);

  const exitSelectionMode = (): void => setSelectedIds(undefined);
  const toggleSelection = (photoId: string): void =>
    setSelectedIds(toggleItem(selectedIds ?? [], photoId));
  const openPhoto = (photoId: string): void =>
    navigation.navigate('PhotoDetail', {jobId, photoId, category});

  useNavigationBlocker(selectedIds !== undefined, async () => {
    exitSelectionMode();
    return false;
  });

  const menuItems = [
    {icon: ShieldCheck, label: t('integrity.verifyAll'), value: verifyAll},
    {icon: FileArchive, label: t('originals.export'), value: exportOriginals},
  ];
  const browseShell = {
    title: t('photos.title'),
    actions: visibleTiles.length > 0 && (
      <>
        <IconButton
          icon={SquareCheck}
          label={t('photos.select')}
          onPress={() => setSelectedIds([])}
        />
        <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => showMenu(menuItems)} />
      </>
    ),
    footer: (
      <>
        <Button
          grow
          large
          icon={ImagePlus}
          label={t('photos.import')}
          onPress={importFromLibrary}
        />
        <Button
          grow
          large
          variant="primary"
          icon={Camera}
          label={t('camera.title')}
          onPress={() => navigation.navigate('Camera', {jobId})}
        />
      </>
    ),
  };
  const selectionShell = selectedTiles && {
    title: t('photos.selected', {total: selectedTiles.length}),
    leave: 'close' as const,
    actions: (
      <IconButton
        icon={ListChecks}
        label={t('photos.selectAll')}
        onPress={() => setSelectedIds(visibleTiles.map(tile => tile.id))}
      />
    ),
    footer: (
      <SelectionToolbar
        jobId={jobId}
        selectedTiles={selectedTiles}
        onComplete={exitSelectionMode}
      />
    ),
  };

  return (
    <DetailShell subtitle={job.title} {...(selectionShell ?? browseShell)}>
      <SignedWarning jobId={jobId} inset />
      <ChipBar role="tablist">
        {filters.map(({value, label, count}) => (
          <Chip
            key={label}
            kind="tab"
            label={appendCount(label, count)}
            active={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </ChipBar>
      {!query.data && <QueryFallback query={query} />}
      {query.data && visibleTiles.length === 0 && (
        <EmptyView icon={Images} title={t('photos.empty')} />
      )}
      {visibleTiles.length > 0 && (
        <ThumbnailGrid
          tiles={visibleTiles}
          selectedIds={selectedIds}
          onPress={selectedIds ? toggleSelection : openPhoto}
          onLongPress={toggleSelection}
        />
      )}
    </DetailShell>
  );
};

export default withJob(PhotoGridScreen);
