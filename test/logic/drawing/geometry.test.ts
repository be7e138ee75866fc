import fc from 'fast-check';
import {loadLabelFonts} from '../../../src/drawing/fonts';
import {
  findShapeIndex,
  getBounds,
  getHandles,
  moveShape,
  resizeShape,
  simplifyStroke,
} from '../../../src/drawing/geometry';
import {markupSchema} from '../../../src/types/markup';
import {createDevice} from '../../support/device';

const STYLE = {color: 'red', weight: 'thin'};

const fractionArbitrary = fc.integer({min: 0, max: 100}).map(percent => percent / 100);
const pointArbitrary = fc.tuple(fractionArbitrary, fractionArbitrary);
const offsetArbitrary = fc.record({
  x: fc.integer({min: -2000, max: 2000}),
  y: fc.integer({min: -2000, max: 2000}),
});
const textArbitrary = fc.record({
  kind: fc.constant('text'),
  at: pointArbitrary,
  size: fc.constantFrom(0.012, 0.04, 0.2),
  text: fc.stringMatching(/^W[a-zW ]{0,299}$/, {size: 'large'}),
});
const shapeArbitrary = fc
  .oneof(
    fc.record({
      kind: fc.constantFrom('arrow', 'circle', 'rectangle'),
      from: pointArbitrary,
      to: pointArbitrary,
    }),
    fc.record({kind: fc.constant('pen'), points: fc.array(pointArbitrary, {minLength: 1})}),
    textArbitrary,
  )
  .map(shape => ({...STYLE, ...shape}));

let context;

beforeEach(async () => {
  const {graphics} = (await createDevice()).services;
  context = {
    skia: graphics.skia,
    fonts: await loadLabelFonts(graphics),
    width: 1000,
    height: 500,
    edged: true,
  };
});

test('moving a shape keeps its size, also at the edge of the image', () => {
  fc.assert(
    fc.property(shapeArbitrary, offsetArbitrary, (shape, offset) => {
      const {width, height} = getBounds(context, shape);
      expect(getBounds(context, moveShape(context, shape, offset))).toMatchObject({
        width: expect.closeTo(width, 0),
        height: expect.closeTo(height, 0),
      });
    }),
  );
});

test('resizing by any handle gives a valid shape', () => {
  fc.assert(
    fc.property(shapeArbitrary, fc.nat(3), offsetArbitrary, (shape, index, offset) => {
      const resized = resizeShape(
        context,
        shape,
        index % getHandles(context, shape).length,
        offset,
      );
      expect(markupSchema.safeParse([resized]).error).toBeUndefined();
    }),
  );
});

test('text of any length stays inside the image', () => {
  fc.assert(
    fc.property(textArbitrary, shape => {
      const {x, y, width, height} = getBounds(context, {...STYLE, ...shape});
      expect(
        Math.min(x, y, context.width - x - width, context.height - y - height),
      ).toBeGreaterThan(-0.001);
    }),
  );
});

describe('findShapeIndex', () => {
  const shapes = [
    {...STYLE, kind: 'arrow', from: [0.3, 0.5], to: [0.7, 0.5]},
    {...STYLE, kind: 'rectangle', from: [0.1, 0.1], to: [0.9, 0.9]},
  ];

  test.each([
    ['a line within the hit radius, even under a later shape', {x: 500, y: 275}, 0],
    ['the rectangle around the point', {x: 500, y: 350}, 1],
    ['nothing outside every shape', {x: 10, y: 10}, null],
  ])('finds %s', (_description, point, expectedIndex) => {
    expect(findShapeIndex(context, shapes, point, 28)).toBe(expectedIndex);
  });
});

test('a straight pen stroke is stored as its two end points', () => {
  const points = Array.from({length: 101}, (_, index) => [index / 100, 0.5]);
  expect(simplifyStroke(context, {...STYLE, kind: 'pen', points}).points).toEqual([
    [0, 0.5],
    [1, 0.5],
  ]);
});
