import type {SkTypeface, SkTypefaceFontProvider} from '@shopify/react-native-skia';
import type {FontWeight, GraphicsService} from '../services';
import {LABEL_FAMILY} from './paintContext';

/** A text's width at a font size of 1. */
export type TextMeasure = (text: string, weight: 'regular' | 'bold') => number;

// A character that Lato lacks is set in some system font. None is wider than an emoji.
const FOREIGN_WIDTH = 1.3;
const MEASURING_SIZE = 1000;

/** Loads once, and again only after a failure. */
const loadedOnce = <T>(
  load: (graphics: GraphicsService) => Promise<T>,
): ((graphics: GraphicsService) => Promise<T>) => {
  const loaded = new WeakMap<object, T>();
  return async graphics => {
    const result = loaded.get(graphics.skia) ?? (await load(graphics));
    loaded.set(graphics.skia, result);
    return result;
  };
};

const loadTypeface = async (graphics: GraphicsService, weight: FontWeight): Promise<SkTypeface> => {
  const {skia} = graphics;
  const data = skia.Data.fromBase64(await graphics.fontBase64(weight));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (!typeface) {
    throw new Error(`The bundled ${weight} font cannot be read`);
  }
  return typeface;
};

export const loadLabelFonts = loadedOnce(async (graphics): Promise<SkTypefaceFontProvider> => {
  const provider = graphics.skia.TypefaceFontProvider.Make();
  provider.registerFont(await loadTypeface(graphics, 'black'), LABEL_FAMILY);
  return provider;
});

const loadWidths = async (
  graphics: GraphicsService,
  weight: FontWeight,
): Promise<(text: string) => number> => {
  const font = graphics.skia.Font(await loadTypeface(graphics, weight), MEASURING_SIZE);
  const known = new Map<string, number>();
  const lookUp = (character: string): number => {
    const [glyph] = font.getGlyphIDs(character);
    const width = glyph ? (font.getGlyphWidths([glyph])[0] ?? 0) / MEASURING_SIZE : FOREIGN_WIDTH;
    known.set(character, width);
    return width;
  };
  return text => {
    let width = 0;
    for (const character of text) {
      width += known.get(character) ?? lookUp(character);
    }
    return width;
  };
};

export const loadTextMeasure = loadedOnce(async (graphics): Promise<TextMeasure> => {
  const widths = {
    regular: await loadWidths(graphics, 'regular'),
    bold: await loadWidths(graphics, 'bold'),
  };
  return (text, weight) => widths[weight](text);
});
