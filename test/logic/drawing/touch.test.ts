import {getGestureResult, trackPointers} from '../../../src/drawing/touch';
import {createFullViewport} from '../../../src/drawing/viewport';

const SIZE = {width: 100, height: 100};
const INITIAL_STATE = {
  hold: {kind: 'none'},
  view: createFullViewport(SIZE),
  draft: null,
  selected: null,
  pendingShapes: [],
  lastTouch: null,
};
const SECOND_POINTER = {id: 1, x: 90, y: 90};
const STROKE_WITH_SECOND_POINTER = [
  [{id: 0, x: 10, y: 10}],
  [{id: 0, x: 30, y: 10}],
  [{id: 0, x: 50, y: 10}, SECOND_POINTER],
];

const runGesture = (pointerEvents, {editable}) => {
  const scene = {
    context: SIZE,
    canvasSize: SIZE,
    brush: {tool: 'pen', color: 'red', weight: 'thin'},
    editable,
  };
  const state = pointerEvents.reduce(
    (previous, pointers) => trackPointers(scene, previous, pointers),
    INITIAL_STATE,
  );
  return getGestureResult(scene, state);
};

test('a second pointer cancels the stroke in the markup editor', () => {
  expect(runGesture(STROKE_WITH_SECOND_POINTER, {editable: true})).toBeNull();
});

test('a second pointer is ignored on the signature pad', () => {
  expect(runGesture(STROKE_WITH_SECOND_POINTER, {editable: false}).shape.points).toEqual([
    [0.1, 0.1],
    [0.3, 0.1],
    [0.5, 0.1],
  ]);
});

test('a pointer that moves less than the tap slop is a tap', () => {
  const pointerEvents = [[{id: 0, x: 10, y: 10}], [{id: 0, x: 14, y: 13}]];
  expect(runGesture(pointerEvents, {editable: true})).toMatchObject({
    kind: 'tapped',
    at: {x: 10, y: 10},
  });
});
