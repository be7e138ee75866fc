import * as fs from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import {keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import {createElement} from 'react';
import {Linking, Platform} from 'react-native';
import Biometrics from 'react-native-biometrics';
import {isPinOrFingerprintSet} from 'react-native-device-info';
import {generatePDF} from 'react-native-html-to-pdf';
import {launchImageLibrary} from 'react-native-image-picker';
import {checkMultiple, openSettings, requestMultiple} from 'react-native-permissions';
import {createHash} from 'react-native-quick-crypto';
import Share from 'react-native-share';
import SQLite from 'react-native-sqlite-storage';
import type {Services} from '..';
import {createArchive} from './archive';
import {createAssistant} from './assistant';
import {createAuthenticator} from './authenticator';
import {createBilling} from './billing';
import {createDisk} from './files';
import {createGraphics} from './graphics';
import {createHasher} from './hash';
import {createImages} from './images';
import {createKeyValue} from './keyValue';
import {createLocation} from './location';
import MomentPicker from './MomentPicker';
import {createPdf} from './pdf';
import {createPermissions} from './permissions';
import {createFilePickers} from './pickers';
import {createShare} from './share';
import NativeAssistant from './specs/NativeChalklineAssistant';
import NativeBilling from './specs/NativeChalklineBilling';
import NativePrivacy from './specs/NativeChalklinePrivacy';
import {createSql} from './sql';
import {createSystem} from './system';
import Viewfinder from './Viewfinder';

export const createNativeServices = (): Services => {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const disk = createDisk(fs);
  const {writing} = disk;

  // The `android` provider is the system's own, so no position passes through Play services.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });

  return {
    sql: createSql(SQLite.openDatabase, writing),
    keyValue: createKeyValue(AsyncStorage, writing),
    files: disk,
    hash: createHasher(createHash, disk),
    archive: createArchive(disk),
    images: createImages(writing),
    graphics: createGraphics(disk),
    camera: {Viewfinder: props => createElement(Viewfinder, {...props, writing})},
    pickers: {...createFilePickers({launchImageLibrary, pick, keepLocalCopy}, disk), MomentPicker},
    pdf: createPdf(generatePDF, disk, platform),
    share: createShare(
      {openSheet: Share.open, saveDocuments, openURL: url => Linking.openURL(url)},
      writing,
    ),
    permissions: createPermissions({checkMultiple, requestMultiple, openSettings}, platform),
    location: createLocation(Geolocation.getCurrentPosition),
    authenticator: createAuthenticator(
      {
        biometrics: new Biometrics({allowDeviceCredentials: true}),
        isPinOrFingerprintSet,
        hideFromSwitcher: hidden => NativePrivacy.hideFromSwitcher(hidden),
      },
      platform,
    ),
    system: createSystem(),
    billing: NativeBilling ? createBilling(NativeBilling) : null,
    assistant: createAssistant(NativeAssistant),
  };
};
