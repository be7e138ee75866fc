import {useFocusEffect, useRoute} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useShowOverlay} from '../../components/ui';
import {invalidateQuery, PHOTO_SUMMARY_QUERY} from '../../data/cache';
import {makeCopies} from '../../data/photos/copies';
import {storeOriginal} from '../../data/photos/store';
import {useRuntime} from '../../hooks/runtime';
import {useErrorToast} from '../../hooks/useAction';
import {useAsTypedHint, useLocale} from '../../hooks/useLocale';
import type {Job} from '../../types/job';
import type {PhotoCategory} from '../../types/photo';
import {DEFAULT_CATEGORY} from '../photos/categoryOptions';
import type {RecordFormRoute} from '../photos/components/AddRecordButton';
import {useStack, type ScreenProps} from '../routes';
import CaptureSheet from './components/CaptureSheet';
import {usePhotoLocation, type LocationWarning} from './usePhotoLocation';

interface CaptureOptions {
  /** When defined, the category sheet is skipped. */
  category?: PhotoCategory;
  beforePhotoId?: string;
}

interface Capture {
  /** Stores the camera's temporary file at `path`. Scaling and the position follow in the background. */
  saveCapture(path: string, options: CaptureOptions): Promise<void>;
  locationWarning: LocationWarning;
}

/** While the camera is focused, a commit reloads only the photo summary, and no covered screen. */
const useDeferredReloads = (): void => {
  const {repository, store} = useRuntime();
  const {forRecord} = useRoute<ScreenProps<'Camera'>['route']>().params;
  useFocusEffect(
    useCallback(() => {
      // A covered record form adds each new photo to its draft, which must survive a kill.
      if (forRecord) {
        return undefined;
      }
      return repository.deferChanges(() => store.dispatch(invalidateQuery(PHOTO_SUMMARY_QUERY)));
    }, [repository, store, forRecord]),
  );
};

export const useCapture = (job: Job): Capture => {
  const {t} = useLocale();
  const {repository} = useRuntime();
  const navigation = useStack();
  const showOverlay = useShowOverlay();
  const showError = useErrorToast();
  const commentHint = useAsTypedHint(job);
  const {attachPosition} = usePhotoLocation();
  const [locationWarning, setLocationWarning] = useState<LocationWarning>(null);
  useDeferredReloads();

  const saveCapture: Capture['saveCapture'] = async (path, {category, beforePhotoId}) => {
    const photo = await repository.captureQueue(() =>
      storeOriginal(repository, path, {
        jobId: job.id,
        source: 'camera',
        category: category ?? DEFAULT_CATEGORY,
        beforePhotoId,
      }),
    );
    makeCopies(repository, photo.id).catch(showError);
    const pendingLocation = attachPosition(photo).catch(error => {
      showError(error);
      return null;
    });

    if (category) {
      AccessibilityInfo.announceForAccessibility(t('camera.savedTitle', {number: photo.number}));
      pendingLocation.then(setLocationWarning);
      return;
    }
    const route = await showOverlay<RecordFormRoute>(close => (
      <CaptureSheet
        photo={photo}
        pendingLocation={pendingLocation}
        commentHint={commentHint}
        onClose={close}
      />
    ));
    if (route) {
      navigation.push(route, {jobId: job.id, photoId: photo.id});
    }
  };

  return {saveCapture, locationWarning};
};
