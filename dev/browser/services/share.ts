import {ServiceError, type OutgoingFile, type ShareService} from '../../../src/services/index.ts';
import {recordEvent} from '../eventLog.ts';
import {downloadFile} from '../remote.ts';
import {deviceState} from '../stateStore.ts';

export const createShare = (tempDirectory: string): ShareService => {
  const startDownload = async (
    eventType: 'share' | 'save',
    {path, mimeType}: OutgoingFile,
  ): Promise<void> => {
    // Android's file provider exposes no other directory.
    if (!path.startsWith(`${tempDirectory}/`)) {
      throw new ServiceError('failed', `${path} is outside ${tempDirectory}`);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await downloadFile(path)], {type: mimeType}));
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
    recordEvent(eventType, link.download);
  };

  return {
    send: file => startDownload('share', file),
    save: async file => {
      const {saveResult} = deviceState.getValue();
      if (saveResult === 'saved') {
        await startDownload('save', file);
      } else {
        recordEvent('save');
      }
      return saveResult;
    },
    openLink: async url => recordEvent('openLink', url),
  };
};
