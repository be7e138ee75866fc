import type {ImageFormat, SkImage} from '@shopify/react-native-skia';
import type {GraphicsService, SkiaApi} from '../services';
import {colors} from '../theme';
import type {Shape} from '../types/markup';
import {SIGNATURE_SIZE} from '../types/report';
import type {PaintContext} from './paintContext';
import {loadLabelFonts} from './fonts';
import {paintShapes} from './painter';

const FORMATS: {jpeg: ImageFormat.JPEG; png: ImageFormat.PNG} = {jpeg: 3, png: 4};
const QUALITY = 88;

/** What shapes are painted onto: a photo's base, or white paper. */
export interface DrawingBackground {
  context: PaintContext;
  image: SkImage | null;
}

export const createSignatureBackground = (skia: SkiaApi): DrawingBackground => ({
  context: {skia, ...SIGNATURE_SIZE, edged: false},
  image: null,
});

/** Never give it an original: Skia decodes at full size. The caller disposes the image. */
export const loadBackground = async (
  graphics: GraphicsService,
  path: string,
): Promise<DrawingBackground> => {
  const {skia} = graphics;
  const fonts = await loadLabelFonts(graphics);
  const data = await graphics.fileData(path);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new Error('The copy of the photo cannot be decoded');
  }
  return {image, context: {skia, fonts, width: image.width(), height: image.height(), edged: true}};
};

/** The ground with the shapes on it, at its own full size. The caller disposes the result. */
export const renderShapes = (
  {context, image}: DrawingBackground,
  shapes: readonly Shape[],
): SkImage => {
  // A CPU surface, whose snapshot can be drawn on any thread.
  const surface = context.skia.Surface.Make(context.width, context.height);
  if (!surface) {
    throw new Error('No memory for a drawing surface');
  }
  try {
    const canvas = surface.getCanvas();
    canvas.clear(context.skia.Color(colors.white));
    if (image) {
      canvas.drawImage(image, 0, 0);
    }
    paintShapes(context, canvas, shapes);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
};

/** As base64. */
export const encodeDrawing = (
  background: DrawingBackground,
  shapes: readonly Shape[],
  format: keyof typeof FORMATS,
): string => {
  const image = renderShapes(background, shapes);
  try {
    return image.encodeToBase64(FORMATS[format], QUALITY);
  } finally {
    image.dispose();
  }
};
