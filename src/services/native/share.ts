import type {saveDocuments} from '@react-native-documents/picker';
import type {ShareOptions} from 'react-native-share';
import {ServiceError} from '../errors';
import type {ShareService} from '../output';
import {nullIfCancelled} from './documentDialog';
import {guard, type Guard} from './failures';
import {nameOf, toFileUri} from './paths';

interface ShareLibraries {
  openSheet(options: ShareOptions): Promise<unknown>;
  saveDocuments: typeof saveDocuments;
  openURL(url: string): Promise<unknown>;
}

export const createShare = (libraries: ShareLibraries, writing: Guard): ShareService => ({
  send: async ({path, mimeType, subject}) => {
    await guard(() =>
      libraries.openSheet({url: toFileUri(path), type: mimeType, subject, failOnCancel: false}),
    );
  },
  save: ({path, mimeType}) =>
    writing(async () => {
      const saved = await nullIfCancelled(
        libraries.saveDocuments({
          sourceUris: [toFileUri(path)],
          fileName: nameOf(path),
          mimeType,
          // iOS moves the file otherwise.
          copy: true,
        }),
      );
      if (saved?.[0].error) {
        throw new Error(saved[0].error);
      }
      return saved ? 'saved' : 'cancelled';
    }),
  openLink: async url => {
    await libraries.openURL(url).catch(() => {
      throw new ServiceError('unavailable', 'No app takes this link');
    });
  },
});
