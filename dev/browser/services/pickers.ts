import {ServiceError, type PickedFile, type PickerService} from '../../../src/services/index.ts';
import {remote, uploadFile} from '../remote.ts';
import {deviceState} from '../stateStore.ts';
import MomentPicker from './MomentPicker.tsx';

const PHOTO_TYPES = 'image/*,.heic,.heif';

/** Resolves with no files when the chooser is cancelled. */
const chooseFiles = (options: {accept: string; multiple: boolean}): Promise<File[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), options, {
      type: 'file',
      hidden: true,
    });
    const handleClose = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });

export const createPickers = (tempDirectory: string): PickerService => {
  const copyDirectory = `${tempDirectory}/picked`;

  const copyFile = async (file: File): Promise<PickedFile> => {
    const path = `${copyDirectory}/${crypto.randomUUID()}`;
    await remote.files.makeDir(copyDirectory);
    await uploadFile(path, file);
    return {path, name: file.name};
  };

  return {
    MomentPicker,
    photos: async selection => {
      if (deviceState.getValue().libraryPermission === 'refused') {
        throw new ServiceError('denied', 'The device state has libraryPermission "refused"');
      }
      const files = await chooseFiles({accept: PHOTO_TYPES, multiple: selection === 'many'});
      return Promise.all(files.map(copyFile));
    },
    document: async () => {
      const [file] = await chooseFiles({accept: '', multiple: false});
      return file ? copyFile(file) : null;
    },
    release: () => remote.files.remove(copyDirectory),
  };
};
