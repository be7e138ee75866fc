import {useRef, useState, type FC} from 'react';
import {Flashlight} from '../../components/icons';
import {IconButton} from '../../components/ui';
import {useRuntime} from '../../hooks/runtime';
import {useLocale} from '../../hooks/useLocale';
import type {CameraStatus, FlashMode, PermissionState} from '../../services';
import type {PhotoCategory} from '../../types/photo';
import {useStack} from '../routes';
import DetailShell from '../shared/DetailShell';
import {withJob, type JobScreenProps} from '../shared/withJob';
import BeforePhotoOverlay from './components/BeforePhotoOverlay';
import CameraPreview, {type CameraPreviewHandle} from './components/CameraPreview';
import CameraUnavailable, {type UnavailableReason} from './components/CameraUnavailable';
import FlashButton from './components/FlashButton';
import LocationControl from './components/LocationControl';
import SeriesBar from './components/SeriesBar';
import ShutterBar from './components/ShutterBar';
import {useCameraPermission} from './useCameraPermission';
import {useCapture} from './useCapture';
import {useLibraryImport} from './useLibraryImport';

const getUnavailableReason = (
  permission: PermissionState | undefined,
  {state}: CameraStatus,
): UnavailableReason | undefined => {
  if (permission !== 'granted') {
    return permission;
  }
  if (state === 'absent') {
    return 'unavailable';
  }
  return state === 'failed' ? 'failed' : undefined;
};

const CameraScreen: FC<JobScreenProps<'Camera'>> = ({
  overview,
  params: {jobId, beforePhotoId, forRecord},
}) => {
  const {t} = useLocale();
  const {permissions} = useRuntime().services;
  const navigation = useStack();
  const preview = useRef<CameraPreviewHandle>(null);
  const [permission, requestPermission] = useCameraPermission();
  const [status, setStatus] = useState<CameraStatus>({state: 'starting'});
  const [flashMode, setFlashMode] = useState<FlashMode>('auto');
  const [torch, setTorch] = useState(false);
  const [pinnedCategory, setPinnedCategory] = useState<PhotoCategory>();

  const fixedCategory = beforePhotoId ? 'after' : forRecord;
  const category = fixedCategory ?? pinnedCategory;
  const isSingleShot = beforePhotoId !== undefined || forRecord === 'reading';
  const importFromLibrary = useLibraryImport(jobId, category);
  const {saveCapture, locationWarning} = useCapture(overview.job);
  const unavailableReason = getUnavailableReason(permission, status);
  const capabilities = status.state === 'ready' && !unavailableReason ? status : undefined;

  const takePhoto = async (): Promise<void> => {
    if (preview.current) {
      await saveCapture(await preview.current.capture(flashMode), {category, beforePhotoId});
    }
    if (isSingleShot && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const resolveUnavailable = async (): Promise<void> => {
    if (unavailableReason === 'askable') {
      await requestPermission();
    } else if (unavailableReason === 'refused') {
      await permissions.openSettings();
    } else {
      setStatus({state: 'starting'});
    }
  };

  // A record's form shows the new photos itself, and no second form may open above its draft.
  const openPhoto = (photoId: string): void =>
    forRecord ? navigation.goBack() : navigation.push('PhotoDetail', {jobId, photoId});

  return (
    <DetailShell
      dark
      leave="close"
      title={fixedCategory ? t(`categories.${fixedCategory}`) : t('camera.title')}
      subtitle={overview.job.title}
      actions={
        <>
          {capabilities?.hasFlash && <FlashButton mode={flashMode} onChange={setFlashMode} />}
          {capabilities?.hasTorch && (
            <IconButton
              variant="dark"
              icon={Flashlight}
              label={t('camera.torch')}
              checked={torch}
              onPress={() => setTorch(!torch)}
            />
          )}
        </>
      }>
      {unavailableReason && (
        <CameraUnavailable
          reason={unavailableReason}
          onResolve={resolveUnavailable}
          onImport={importFromLibrary}
        />
      )}
      {permission === 'granted' && !unavailableReason && (
        <>
          <CameraPreview ref={preview} status={status} torch={torch} onStatus={setStatus}>
            {beforePhotoId !== undefined && (
              <BeforePhotoOverlay jobId={jobId} photoId={beforePhotoId} />
            )}
            <LocationControl warning={locationWarning} />
          </CameraPreview>
          {!fixedCategory && (
            <SeriesBar pinnedCategory={pinnedCategory} onChange={setPinnedCategory} />
          )}
          <ShutterBar
            overview={overview}
            canCapture={capabilities !== undefined}
            onCapture={takePhoto}
            onImport={importFromLibrary}
            onOpenPhoto={openPhoto}
          />
        </>
      )}
    </DetailShell>
  );
};

export default withJob(CameraScreen);
