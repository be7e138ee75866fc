import {useEffect, useMemo, type FC} from 'react';
import {
  Ellipsis,
  FolderInput,
  PenLine,
  Pencil,
  Share2,
  ShieldCheck,
  Trash2,
} from '../../components/icons';
import {Button, IconButton, ScrollContainer, useToast} from '../../components/ui';
import {preparePhotoShare} from '../../data/photos/exporting';
import {usePhotoTiles} from '../../data/photos/hooks';
import {verifyPhotos} from '../../data/photos/verify';
import {useRuntime} from '../../hooks/runtime';
import {useAction, useErrorToast} from '../../hooks/useAction';
import {useLocale, useReportLocale} from '../../hooks/useLocale';
import {useStack} from '../routes';
import DetailShell from '../shared/DetailShell';
import SignedWarning from '../shared/SignedWarning';
import {useActionMenu} from '../shared/useActionMenu';
import {withPhoto, type PhotoScreenProps} from '../shared/withJob';
import PhotoInfo from './components/PhotoInfo';
import PhotoViewer from './components/PhotoViewer';
import {filterByCategory, groupTilesByDay} from './ordering';
import {usePhotoSelectionActions} from './usePhotoSelectionActions';

const PhotoDetailScreen: FC<PhotoScreenProps> = ({overview, photo, params: {jobId, category}}) => {
  const {job} = overview;
  const {t} = useLocale();
  const reportLocale = useReportLocale(job);
  const {repository, services} = useRuntime();
  const navigation = useStack();
  const showToast = useToast();
  const showError = useErrorToast();
  const showMenu = useActionMenu();
  const {run} = useAction();
  const {id: photoId, originalPath, sha256} = photo;
  const {moveToJob, deleteSelection} = usePhotoSelectionActions(
    jobId,
    [photoId],
    navigation.goBack,
  );

  const tiles = usePhotoTiles(jobId).data;
  const orderedIds = useMemo(
    () =>
      groupTilesByDay(filterByCategory(tiles ?? [], category)).flatMap(([, dayTiles]) =>
        dayTiles.map(tile => tile.id),
      ),
    [tiles, category],
  );
  const index = orderedIds.indexOf(photoId);

  // Opening a photo rechecks its original, so the integrity badge is never stale.
  useEffect(() => {
    verifyPhotos(repository, jobId, [{id: photoId, originalPath, sha256}]).catch(showError);
  }, [repository, jobId, photoId, originalPath, sha256, showError]);

  const showPhoto = (id: string = photoId): void => navigation.setParams({photoId: id});

  const verifyPhoto = async (): Promise<void> => {
    const {intact, altered} = await verifyPhotos(repository, jobId, [photo]);
    if (intact.length > 0) {
      showToast({text: t('integrity.intact')});
    } else {
      showToast({
        tone: 'red',
        text: altered.length > 0 ? t('integrity.altered') : t('integrity.missing'),
      });
    }
  };

  const sharePhoto = async (): Promise<void> =>
    services.share.send(await preparePhotoShare(repository, photo, reportLocale));

  const showPhotoMenu = (): Promise<void> =>
    showMenu([
      {icon: FolderInput, label: t('photos.move'), value: moveToJob},
      {icon: Trash2, label: t('common.delete'), tone: 'red', value: deleteSelection},
    ]);

  return (
    <DetailShell
      title={t('report.photoNumber', {number: photo.number})}
      subtitle={job.title}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('photos.edit')}
            onPress={() => navigation.navigate('PhotoForm', {jobId, photoId})}
          />
          <IconButton icon={Ellipsis} label={t('common.more')} onPress={showPhotoMenu} />
        </>
      }
      footer={
        <>
          <Button
            grow
            large
            stacked
            icon={ShieldCheck}
            label={t('integrity.verify')}
            onPress={() => run(verifyPhoto)}
          />
          <Button
            grow
            large
            stacked
            icon={Share2}
            label={t('common.share')}
            disabled={!photo.basePath}
            onPress={() => run(sharePhoto)}
          />
          <Button
            grow
            large
            stacked
            variant="primary"
            icon={PenLine}
            label={t('markup.title')}
            disabled={!photo.basePath}
            onPress={() => navigation.navigate('Markup', {jobId, photoId})}
          />
        </>
      }>
      <PhotoViewer
        photo={photo}
        hasPrevious={index > 0}
        hasNext={index < orderedIds.length - 1}
        onStep={step => showPhoto(orderedIds[index + step])}
      />
      <ScrollContainer>
        <SignedWarning jobId={jobId} />
        <PhotoInfo
          overview={overview}
          photo={photo}
          tiles={tiles ?? []}
          onSelectPhoto={showPhoto}
        />
      </ScrollContainer>
    </DetailShell>
  );
};

export default withPhoto(PhotoDetailScreen);
