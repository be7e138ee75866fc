import type {PixelSize} from '../types/photo';
import {between, clamp, distance, type PixelPoint} from './paintContext';

/** Which part of the picture is shown. It names no screen size, so it outlives a rotation. */
export interface Viewport {
  /** 1 shows the whole picture. */
  zoom: number;
  /** The spot of the picture in the middle of the stage. */
  centre: PixelPoint;
}

/** Where the picture's top left corner lies on the stage, and how large one of its pixels is. */
export interface Placement extends PixelPoint {
  scale: number;
}

/** Two fingers on the stage. */
export interface Pinch {
  midpoint: PixelPoint;
  span: number;
}

const MAX_ZOOM = 8;
const ZOOM_STEPS = [2, 4];

export const createFullViewport = (picture: PixelSize): Viewport => ({
  zoom: 1,
  centre: {x: picture.width / 2, y: picture.height / 2},
});

/** The picture never leaves the stage: it is centred along a side where it is the smaller. */
export const getPlacement = (
  view: Viewport,
  picture: PixelSize,
  canvasSize: PixelSize,
): Placement => {
  'worklet';
  const scale =
    Math.min(canvasSize.width / picture.width, canvasSize.height / picture.height) * view.zoom;
  const offset = (centre: number, length: number, room: number): number => {
    const spare = room - length * scale;
    return spare >= 0 ? spare / 2 : clamp(room / 2 - centre * scale, spare, 0);
  };
  return {
    scale,
    x: offset(view.centre.x, picture.width, canvasSize.width),
    y: offset(view.centre.y, picture.height, canvasSize.height),
  };
};

export const onPicture = (onStage: PixelPoint, {x, y, scale}: Placement): PixelPoint => {
  'worklet';
  return {x: (onStage.x - x) / scale, y: (onStage.y - y) / scale};
};

export const getPinch = (a: PixelPoint, b: PixelPoint): Pinch => {
  'worklet';
  return {midpoint: between(a, b, 0.5), span: Math.max(1, distance(a, b))};
};

/** The spot that was between the fingers stays between them. */
export const applyPinch = (
  view: Viewport,
  from: Pinch,
  to: Pinch,
  picture: PixelSize,
  canvasSize: PixelSize,
): Viewport => {
  'worklet';
  const placement = getPlacement(view, picture, canvasSize);
  const held = onPicture(from.midpoint, placement);
  const zoom = clamp((view.zoom * to.span) / from.span, 1, MAX_ZOOM);
  const scale = (placement.scale * zoom) / view.zoom;
  return {
    zoom,
    centre: {
      x: held.x + (canvasSize.width / 2 - to.midpoint.x) / scale,
      y: held.y + (canvasSize.height / 2 - to.midpoint.y) / scale,
    },
  };
};

/** The zoom button goes round: closer, closer still, whole. */
export const getNextZoom = (zoom: number): number =>
  ZOOM_STEPS.find(step => step > zoom + 0.01) ?? 1;
