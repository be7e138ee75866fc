import type {SkTypefaceFontProvider} from '@shopify/react-native-skia';
import type {SkiaApi} from '../services';
import type {LineWeight, Point} from '../types/markup';
import type {PixelSize} from '../types/photo';

// The functions of this folder that begin with 'worklet' also run on the UI
// thread. Such a function can call only ones that are declared above it.

/** The picture being drawn on, in its own pixels, and what is needed to paint on it. */
export interface PaintContext extends PixelSize {
  skia: SkiaApi;
  /** Needed for text only. */
  fonts?: SkTypefaceFontProvider;
  /** Whether marks get a contrasting edge. Ink on white paper needs none. */
  edged: boolean;
}

export interface PixelPoint {
  x: number;
  y: number;
}

export type Box = PixelPoint & PixelSize;

export const LABEL_FAMILY = 'Lato';

/** Shares of the picture's long edge, so that markup looks the same at every size. */
export const LINE_WIDTHS: Record<LineWeight, number> = {thin: 0.005, medium: 0.009, thick: 0.016};
export const TEXT_SIZES: Record<LineWeight, number> = {thin: 0.028, medium: 0.04, thick: 0.06};

export const clamp = (value: number, low: number, high: number): number => {
  'worklet';
  return Math.max(low, Math.min(high, value));
};

export const distance = (a: PixelPoint, b: PixelPoint): number => {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
};

/** The spot that lies `share` of the way from a to b. */
export const between = (a: PixelPoint, b: PixelPoint, share: number): PixelPoint => {
  'worklet';
  return {x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share};
};

export const longEdge = (picture: PixelSize): number => {
  'worklet';
  return Math.max(picture.width, picture.height);
};

export const toPixelPoint = (point: Point, picture: PixelSize): PixelPoint => {
  'worklet';
  return {x: point[0] * picture.width, y: point[1] * picture.height};
};

/** Held within the picture, and rounded to a fifth of a pixel of the working copy. */
export const toPoint = (spot: PixelPoint, picture: PixelSize): Point => {
  'worklet';
  const share = (value: number): number => Math.round(clamp(value, 0, 1) * 10000) / 10000;
  return [share(spot.x / picture.width), share(spot.y / picture.height)];
};

export const boxAround = (spots: readonly PixelPoint[]): Box => {
  'worklet';
  const x = spots.reduce((least, spot) => Math.min(least, spot.x), Infinity);
  const y = spots.reduce((least, spot) => Math.min(least, spot.y), Infinity);
  const width = spots.reduce((most, spot) => Math.max(most, spot.x - x), 0);
  const height = spots.reduce((most, spot) => Math.max(most, spot.y - y), 0);
  return {x, y, width, height};
};

/** Clockwise from the top left. */
export const cornersOf = ({
  x,
  y,
  width,
  height,
}: Box): [PixelPoint, PixelPoint, PixelPoint, PixelPoint] => {
  'worklet';
  return [
    {x, y},
    {x: x + width, y},
    {x: x + width, y: y + height},
    {x, y: y + height},
  ];
};
