import type {MarkupColor, LineWeight, Shape, Tool} from '../types/markup';
import type {PixelSize} from '../types/photo';
import {
  between,
  boxAround,
  distance,
  toPoint,
  type PaintContext,
  type PixelPoint,
} from './paintContext';
import {gapToBox, gapToShape, getHandles, moveShape, resizeShape} from './geometry';
import {applyPinch, getPinch, onPicture, getPlacement, type Pinch, type Viewport} from './viewport';

/** How far from a line or handle a gloved finger may land, in points of the screen. */
export const HIT_RADIUS = 28;
/** A finger that moves less than this has tapped. */
const TAP_SLOP = 8;

export interface Brush {
  tool: Tool;
  color: MarkupColor;
  weight: LineWeight;
}

export interface Scene {
  context: PaintContext;
  canvasSize: PixelSize;
  brush: Brush;
  /** Off for handwriting, where a second touch is a resting palm and a tap is a dot. */
  editable: boolean;
}

export interface Finger extends PixelPoint {
  id: number;
}

type Hold =
  | {kind: 'none' | 'spent'}
  | {kind: 'two'; pinch: Pinch; view: Viewport}
  | {
      kind: 'one';
      id: number;
      /** On the picture, so that a stroke keeps its place when the screen turns. */
      start: PixelPoint;
      moved: boolean;
      /** The selected shape as it was, if the finger took hold of it or of one of its handles. */
      grabbed: {shape: Shape; handle: number | null} | null;
    };

/** All that changes while a finger moves. It lives on the UI thread. */
export interface GestureState {
  hold: Hold;
  view: Viewport;
  draft: Shape | null;
  selected: Shape | null;
  /** Finished shapes that React has not yet painted into the picture. */
  pendingShapes: Shape[];
  lastTouch: PixelPoint | null;
}

export type GestureResult =
  | {kind: 'drawn' | 'changed'; shape: Shape}
  | {kind: 'tapped'; at: PixelPoint; hitRadius: number};

const grab = (
  context: PaintContext,
  shape: Shape,
  spot: PixelPoint,
  hitRadius: number,
): {shape: Shape; handle: number | null} | null => {
  'worklet';
  const handles = getHandles(context, shape);
  const gaps = handles.map(handle => distance(handle, spot));
  const nearest = Math.min(...gaps);
  const middle = between(handles[0] as PixelPoint, handles[handles.length / 2] as PixelPoint, 0.5);
  // The middle counts as a handle too, or a small shape could never be moved.
  if (nearest <= hitRadius && nearest < distance(middle, spot)) {
    return {shape, handle: gaps.indexOf(nearest)};
  }
  const gap =
    shape.kind === 'arrow' ? gapToShape(context, shape, spot) : gapToBox(spot, boxAround(handles));
  return gap <= hitRadius ? {shape, handle: null} : null;
};

const extendDraft = (
  {context, brush}: Scene,
  draft: Shape | null,
  start: PixelPoint,
  spot: PixelPoint,
): Shape | null => {
  'worklet';
  const {tool, color, weight} = brush;
  const from = toPoint(start, context);
  const to = toPoint(spot, context);
  if (tool === 'pen') {
    return {
      kind: tool,
      color,
      weight,
      points: [...(draft?.kind === 'pen' ? draft.points : [from]), to],
    };
  }
  return tool === 'text' ? null : {kind: tool, color, weight, from, to};
};

/** Takes back whatever the fingers now down have begun. */
export const cancelGesture = (live: GestureState, hold: Hold): GestureState => {
  'worklet';
  const grabbed = live.hold.kind === 'one' ? live.hold.grabbed : null;
  return {...live, hold, draft: null, selected: grabbed?.shape ?? live.selected};
};

/** Fingers have come down or moved. */
export const trackPointers = (
  scene: Scene,
  live: GestureState,
  fingers: readonly Finger[],
): GestureState => {
  'worklet';
  const {context, canvasSize, editable} = scene;
  const {hold, view} = live;
  const [first, second] = fingers;
  if (first && second && editable) {
    const pinch = getPinch(first, second);
    return hold.kind === 'two'
      ? {...live, view: applyPinch(hold.view, hold.pinch, pinch, context, canvasSize)}
      : cancelGesture(live, {kind: 'two', pinch, view});
  }

  const finger = hold.kind === 'one' ? fingers.find(({id}) => id === hold.id) : first;
  if (!finger || (hold.kind !== 'none' && hold.kind !== 'one')) {
    return live;
  }
  const placement = getPlacement(view, context, canvasSize);
  const spot = onPicture(finger, placement);
  if (hold.kind !== 'one') {
    const grabbed =
      live.selected && grab(context, live.selected, spot, HIT_RADIUS / placement.scale);
    return {
      ...live,
      lastTouch: spot,
      hold: {kind: 'one', id: finger.id, start: spot, moved: false, grabbed},
    };
  }

  const moved =
    hold.moved || distance(hold.start, spot) * placement.scale > (editable ? TAP_SLOP : 1);
  const next = {...live, lastTouch: spot, hold: {...hold, moved}};
  if (!moved) {
    return next;
  }
  if (!hold.grabbed) {
    return {...next, draft: extendDraft(scene, live.draft, hold.start, spot)};
  }
  const {shape, handle} = hold.grabbed;
  const by = {x: spot.x - hold.start.x, y: spot.y - hold.start.y};
  return {
    ...next,
    selected:
      handle === null ? moveShape(context, shape, by) : resizeShape(context, shape, handle, by),
  };
};

/** What it comes to when the one finger that was down lifts. */
export const getGestureResult = (scene: Scene, live: GestureState): GestureResult | null => {
  'worklet';
  const {context, canvasSize, brush, editable} = scene;
  const {hold, draft, selected} = live;
  if (hold.kind !== 'one') {
    return null;
  }
  if (draft) {
    return {kind: 'drawn', shape: draft};
  }
  if (hold.moved && hold.grabbed && selected) {
    return {kind: 'changed', shape: selected};
  }
  return editable
    ? {
        kind: 'tapped',
        at: hold.start,
        hitRadius: HIT_RADIUS / getPlacement(live.view, context, canvasSize).scale,
      }
    : {
        kind: 'drawn',
        shape: {
          kind: 'pen',
          color: brush.color,
          weight: brush.weight,
          points: [toPoint(hold.start, context)],
        },
      };
};
