import type {keepLocalCopy, pick} from '@react-native-documents/picker';
import type {ImageLibraryOptions, launchImageLibrary} from 'react-native-image-picker';
import {ServiceError} from '../errors';
import type {PickerService} from '../media';
import {nullIfCancelled} from './documentDialog';
import type {Disk} from './files';
import {folderOf, fromFileUri, nameOf} from './paths';

interface PickerLibraries {
  launchImageLibrary: typeof launchImageLibrary;
  pick: typeof pick;
  keepLocalCopy: typeof keepLocalCopy;
}

// Another mode, a lower quality or a size limit re-encodes the photo.
// `includeExtra` would ask for access to the whole library.
const UNCHANGED_BYTES: ImageLibraryOptions = {
  mediaType: 'photo',
  assetRepresentationMode: 'current',
  quality: 1,
  includeExtra: false,
  includeBase64: false,
};
const SELECTION_LIMITS = {one: 1, many: 0};
// Android makes a second copy of each photo and does not tell its path.
const ANDROID_COPY = /^rn_image_picker_lib_temp_/;
// The document's own name comes from another app, so it never becomes part of a path.
const DOCUMENT_COPY = 'document';

export const createFilePickers = (
  libraries: PickerLibraries,
  disk: Disk,
): Omit<PickerService, 'MomentPicker'> => {
  // Kept by path, because on iOS a picked photo is named just like a camera shot beside it.
  const copies: string[] = [];

  const photos: PickerService['photos'] = async selection => {
    const {assets, errorCode, errorMessage} = await libraries.launchImageLibrary({
      ...UNCHANGED_BYTES,
      selectionLimit: SELECTION_LIMITS[selection],
    });
    if (errorCode === 'permission') {
      throw new ServiceError('denied', errorMessage);
    }
    if (errorCode) {
      throw new Error(errorMessage ?? errorCode);
    }
    const picked = (assets ?? []).map(({uri = '', fileName}) => {
      const path = fromFileUri(uri);
      return {path, name: fileName ?? nameOf(path)};
    });
    copies.push(...picked.map(file => file.path));
    // The picker hides a failed copy, and a JPEG that was cut short still decodes.
    if (picked.length > 0 && (await disk.freeBytes()) === 0) {
      throw new ServiceError('diskFull');
    }
    return picked;
  };

  const document: PickerService['document'] = async () => {
    const chosen = await nullIfCancelled(libraries.pick({mode: 'import'}));
    if (!chosen) {
      return null;
    }
    const [{uri, name}] = chosen;
    const [copy] = await libraries.keepLocalCopy({
      files: [{uri, fileName: DOCUMENT_COPY}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(copy.copyError);
    }
    const path = fromFileUri(copy.localUri);
    // The library makes a folder for each copy.
    copies.push(folderOf(path));
    return {path, name: name ?? DOCUMENT_COPY};
  };

  return {
    photos: selection => disk.writing(() => photos(selection)),
    document: () => disk.writing(document),
    release: async () => {
      // Callers run this in `finally`, where a rejection would discard a successful import.
      // `disk.prepare` removes any remaining copy at the next launch.
      await Promise.allSettled(copies.splice(0).map(disk.remove));
      await disk.sweep(folderOf(disk.tempDir), ANDROID_COPY);
    },
  };
};
