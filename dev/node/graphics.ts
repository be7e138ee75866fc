import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {CanvasKit} from 'canvaskit-wasm';
import type {FontWeight, GraphicsService, SkiaApi} from '../../src/services/index.ts';
import {wrapErrors} from './errors.ts';
import {PROJECT_ROOT, requireModule} from './project.ts';

const FONT_FILES: Record<FontWeight, string> = {
  regular: 'Lato-Regular.ttf',
  bold: 'Lato-Bold.ttf',
  black: 'Lato-Black.ttf',
};

const loadSkia = async (): Promise<SkiaApi> => {
  const initCanvasKit = requireModule<() => Promise<CanvasKit>>('canvaskit-wasm/full');
  const {JsiSkApi} = requireModule<{JsiSkApi(canvasKit: CanvasKit): SkiaApi}>(
    '@shopify/react-native-skia/lib/commonjs/skia/web',
  );
  return JsiSkApi(await initCanvasKit());
};

let sharedSkia: Promise<SkiaApi> | undefined;

export const createGraphics = async (): Promise<GraphicsService> => {
  sharedSkia ??= loadSkia();
  const skia = await sharedSkia;
  return {
    skia,
    fileData: wrapErrors(async path => skia.Data.fromBytes(new Uint8Array(await readFile(path)))),
    fontBase64: wrapErrors(weight =>
      readFile(join(PROJECT_ROOT, 'src/assets/fonts', FONT_FILES[weight]), 'base64'),
    ),
  };
};
