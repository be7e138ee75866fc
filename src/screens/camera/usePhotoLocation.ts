import {editPhotos, NO_POSITION} from '../../data/photos/edits';
import {getCapturePosition} from '../../data/photos/position';
import {useRuntime, useSetting} from '../../hooks/runtime';
import type {Photo} from '../../types/photo';

/** Why a photo has no position although the setting is on. */
export type LocationWarning = 'denied' | 'noFix' | null;

export const LOCATION_WARNING_KEYS = {
  denied: 'photos.locationDenied',
  noFix: 'photos.locationMissing',
} as const;

interface PhotoLocation {
  isEnabled: boolean;
  /** Saves the setting, and requests the permission when it is enabled. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Stores the current position on a new `photo`, if the setting is on. */
  attachPosition(photo: Photo): Promise<LocationWarning>;
  removePosition(photo: Photo): Promise<void>;
}

export const usePhotoLocation = (): PhotoLocation => {
  const {repository, services, store, saveSettings} = useRuntime();
  const readSetting = (): boolean => store.getState().settings.photoLocation;

  return {
    isEnabled: useSetting('photoLocation'),
    setEnabled: async isEnabled => {
      await saveSettings({photoLocation: isEnabled});
      if (isEnabled) {
        await services.permissions.request('location');
      }
    },
    attachPosition: async photo => {
      if (!readSetting()) {
        return null;
      }
      const position = await getCapturePosition(services, photo);
      if (typeof position === 'string') {
        return position;
      }
      // The user may have disabled the setting while the position was pending.
      if (readSetting()) {
        await editPhotos(repository, photo.jobId, [photo.id], position);
      }
      return null;
    },
    removePosition: photo => editPhotos(repository, photo.jobId, [photo.id], NO_POSITION),
  };
};
