import {Skia} from '@shopify/react-native-skia';
import type {Services} from '../../../src/services/index.ts';
import type {DeviceInfo} from '../../server/api.ts';
import {downloadFile, getFileUrl, remote} from '../remote.ts';
import {deviceState} from '../stateStore.ts';
import {assistant} from './assistant.ts';
import {authenticator} from './authenticator.ts';
import {billing} from './billing.ts';
import {locationService} from './location.ts';
import {permissions} from './permissions.ts';
import {createPickers} from './pickers.ts';
import {createShare} from './share.ts';
import {createSystem} from './system.ts';
import {createCamera} from './Viewfinder.tsx';

export const createBrowserServices = ({dataDir, tempDir, appVersion}: DeviceInfo): Services => ({
  sql: remote.sql,
  keyValue: remote.keyValue,
  hash: remote.hash,
  archive: remote.archive,
  images: remote.images,
  pdf: remote.pdf,
  files: {...remote.files, dataDir, tempDir, uri: getFileUrl},
  graphics: {
    ...remote.graphics,
    skia: Skia,
    fileData: async path => {
      const blob = await downloadFile(path);
      return Skia.Data.fromBytes(new Uint8Array(await blob.arrayBuffer()));
    },
  },
  camera: createCamera(tempDir),
  pickers: createPickers(tempDir),
  share: createShare(tempDir),
  system: createSystem(appVersion),
  permissions,
  location: locationService,
  authenticator,
  billing: deviceState.getValue().hasBillingModule ? billing : null,
  assistant,
});
