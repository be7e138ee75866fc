import simplify from 'simplify-js';
import type {Point, Shape, StrokeShape} from '../types/markup';
import {
  between,
  boxAround,
  clamp,
  cornersOf,
  distance,
  longEdge,
  toPoint,
  toPixelPoint,
  type Box,
  type PaintContext,
  type PixelPoint,
} from './paintContext';
import {layOutLabel} from './label';

const OVAL_STEPS = 32;
const TEXT_SIZE_RANGE = {least: 0.012, most: 0.2};

const spotsOf = (context: PaintContext, shape: StrokeShape): PixelPoint[] => {
  'worklet';
  const points = shape.kind === 'pen' ? shape.points : [shape.from, shape.to];
  return points.map(point => toPixelPoint(point, context));
};

export const getBounds = (context: PaintContext, shape: Shape): Box => {
  'worklet';
  if (shape.kind !== 'text') {
    return boxAround(spotsOf(context, shape));
  }
  const {paragraph, box} = layOutLabel(context, shape);
  paragraph.dispose();
  return box;
};

/** An arrow is held by its ends, every other shape by its corners. */
export const getHandles = (context: PaintContext, shape: Shape): PixelPoint[] => {
  'worklet';
  return shape.kind === 'arrow' ? spotsOf(context, shape) : cornersOf(getBounds(context, shape));
};

/** The drawn line as a chain of spots. */
const outlineOf = (context: PaintContext, shape: StrokeShape): PixelPoint[] => {
  'worklet';
  const spots = spotsOf(context, shape);
  const box = boxAround(spots);
  if (shape.kind === 'rectangle') {
    return [...cornersOf(box), box];
  }
  if (shape.kind === 'circle') {
    return Array.from({length: OVAL_STEPS + 1}, (_, step) => ({
      x: box.x + (box.width / 2) * (1 + Math.cos((2 * Math.PI * step) / OVAL_STEPS)),
      y: box.y + (box.height / 2) * (1 + Math.sin((2 * Math.PI * step) / OVAL_STEPS)),
    }));
  }
  return spots;
};

export const gapToBox = (spot: PixelPoint, box: Box): number => {
  'worklet';
  return distance(spot, {
    x: clamp(spot.x, box.x, box.x + box.width),
    y: clamp(spot.y, box.y, box.y + box.height),
  });
};

export const gapToShape = (context: PaintContext, shape: Shape, spot: PixelPoint): number => {
  'worklet';
  if (shape.kind === 'text') {
    return gapToBox(spot, getBounds(context, shape));
  }
  return outlineOf(context, shape).reduce((least, a, index, chain) => {
    const b = chain[index + 1] ?? a;
    const along =
      ((spot.x - a.x) * (b.x - a.x) + (spot.y - a.y) * (b.y - a.y)) / distance(a, b) ** 2;
    return Math.min(least, distance(spot, between(a, b, clamp(along || 0, 0, 1))));
  }, Infinity);
};

/**
 * The index of the shape that a tap means: the nearest line within reach, or
 * else the smallest circle or rectangle around the spot.
 */
export const findShapeIndex = (
  context: PaintContext,
  shapes: readonly Shape[],
  spot: PixelPoint,
  reach: number,
): number | null => {
  const scores = shapes.map(shape => {
    const gap = gapToShape(context, shape, spot);
    if (gap <= reach) {
      return gap;
    }
    const box =
      shape.kind === 'circle' || shape.kind === 'rectangle' ? getBounds(context, shape) : null;
    return box && gapToBox(spot, box) === 0 ? reach + box.width + box.height : Infinity;
  });
  const best = Math.min(...scores);
  return best === Infinity ? null : scores.lastIndexOf(best);
};

const mapShape = (
  context: PaintContext,
  shape: Shape,
  box: Box,
  map: (spot: PixelPoint) => PixelPoint,
): Shape => {
  'worklet';
  const mapPoint = (point: Point): Point => toPoint(map(toPixelPoint(point, context)), context);
  if (shape.kind === 'text') {
    return {...shape, at: toPoint(map(box), context)};
  }
  return shape.kind === 'pen'
    ? {...shape, points: shape.points.map(mapPoint)}
    : {...shape, from: mapPoint(shape.from), to: mapPoint(shape.to)};
};

/** The shape stops at the picture's edge, whole. */
export const moveShape = (context: PaintContext, shape: Shape, by: PixelPoint): Shape => {
  'worklet';
  const box = getBounds(context, shape);
  const dx = clamp(by.x, -box.x, context.width - box.x - box.width);
  const dy = clamp(by.y, -box.y, context.height - box.y - box.height);
  return mapShape(context, shape, box, ({x, y}) => ({x: x + dx, y: y + dy}));
};

/** Drags one of `getHandles`, while the opposite one stays. */
export const resizeShape = (
  context: PaintContext,
  shape: Shape,
  handle: number,
  by: PixelPoint,
): Shape => {
  'worklet';
  const handles = getHandles(context, shape);
  const held = handles[handle] as PixelPoint;
  const fixed = handles[(handle + handles.length / 2) % handles.length] as PixelPoint;
  const target = toPoint({x: held.x + by.x, y: held.y + by.y}, context);
  if (shape.kind === 'arrow') {
    return handle === 0 ? {...shape, from: target} : {...shape, to: target};
  }
  if (shape.kind !== 'text' && shape.kind !== 'pen') {
    return {...shape, from: toPoint(fixed, context), to: target};
  }

  const to = toPixelPoint(target, context);
  const scaled = (resized: Shape, sx: number, sy: number): Shape =>
    mapShape(context, resized, boxAround(handles), ({x, y}) => ({
      x: fixed.x + (x - fixed.x) * sx,
      y: fixed.y + (y - fixed.y) * sy,
    }));
  if (shape.kind === 'pen') {
    return scaled(
      shape,
      (to.x - fixed.x) / (held.x - fixed.x || 1),
      (to.y - fixed.y) / (held.y - fixed.y || 1),
    );
  }
  const wanted = (shape.size * distance(to, fixed)) / distance(held, fixed);
  const size =
    Math.round(clamp(wanted, TEXT_SIZE_RANGE.least, TEXT_SIZE_RANGE.most) * 10000) / 10000;
  return scaled({...shape, size}, size / shape.size, size / shape.size);
};

/** Drops the points of a pen stroke that add nothing to its look. */
export const simplifyStroke = (context: PaintContext, shape: Shape): Shape => {
  if (shape.kind !== 'pen') {
    return shape;
  }
  const kept = simplify(spotsOf(context, shape), longEdge(context) * 0.0007, true);
  return {...shape, points: kept.map(spot => toPoint(spot, context))};
};
