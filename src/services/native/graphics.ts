import {MainBundlePath, readFileAssets} from '@dr.pogodin/react-native-fs';
import {Skia} from '@shopify/react-native-skia';
import {Platform} from 'react-native';
import type {FontWeight, GraphicsService} from '../media';
import type {FileService} from '../storage';
import {guard} from './failures';
import {existingSize} from './files';

const FONT_FILES: Record<FontWeight, string> = {
  regular: 'Lato-Regular.ttf',
  bold: 'Lato-Bold.ttf',
  black: 'Lato-Black.ttf',
};

export const createGraphics = (files: FileService): GraphicsService => ({
  skia: Skia,
  fileData: async path => {
    // For a missing file Skia never answers on Android, and gives empty data on iOS.
    await existingSize(files, path);
    return guard(() => Skia.Data.fromURI(files.uri(path)));
  },
  fontBase64: weight =>
    Platform.OS === 'android'
      ? guard(() => readFileAssets(`fonts/${FONT_FILES[weight]}`, 'base64'))
      : files.readBase64(`${MainBundlePath}/${FONT_FILES[weight]}`),
});
