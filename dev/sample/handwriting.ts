import type {Point, Shape} from '../../src/types/markup.ts';

// Control points of cursive glyphs, in x-heights from the glyph's origin. y points up.
// prettier-ignore
const GLYPHS: {letters: RegExp; points: Point[]}[] = [
  {letters: /[AHMNUVW]/, points: [[-0.7, 0.5], [-0.3, -0.8], [0.7, 4.6], [0.8, -0.8], [1.7, 4], [1.7, -0.6], [2.4, 0.2]]},
  {letters: /[BDKPR]/, points: [[0.5, 3.4], [0.2, -1.4], [-0.3, 2.4], [1.6, 4], [2.2, 2.4], [-0.4, 1.2], [1.3, 1.4], [1.5, -0.4], [2.2, 0.2]]},
  {letters: /[A-Z]/, points: [[-0.6, 2], [1.4, 2.6], [1.7, 4], [0.5, 3.4], [1, -0.2], [-0.7, -0.6], [-0.5, 0.7], [1.6, 0]]},
  {letters: /[bdfhklt]/, points: [[0.8, 1.6], [0.7, 3.2], [0.1, 2.2], [0.3, -0.3], [0.9, 0.1]]},
  {letters: /[gjpqyz]/, points: [[0.3, 1.3], [0.8, 0.7], [0.7, -2], [-0.2, -1.8], [1.1, 0.2]]},
  {letters: /[aco]/, points: [[0.5, 1], [1, 1], [0.1, 0.9], [0.2, -0.4], [0.9, 0.7], [0.9, 1.1], [0.9, -0.1], [1.3, 0]]},
  {letters: /[mnuvw]/, points: [[0.4, 1.4], [0.4, -0.4], [1, 1.4], [1, -0.1], [1.4, 0]]},
  {letters: /e/, points: [[0.8, 0.7], [0.4, 1.3], [0.1, 0], [0.9, 0]]},
];
// prettier-ignore
const DEFAULT_GLYPH: Point[] = [[0.5, 1.4], [0.4, 0], [0.8, 0]];
// prettier-ignore
const UNDERLINE: Point[] = [[0.14, 0.86], [0.4, 0.76], [0.7, 0.71], [0.9, 0.72]];

const MAX_LETTER_COUNT = 14;
const SLANT = 0.3;
const SMOOTHING_PASS_COUNT = 3;
// Fractions of the signature pad.
const MARGIN = 0.07;
const BASELINE = 0.64;
const BASELINE_RISE = 0.1;
const X_HEIGHT = 0.12;

const interpolate = ([x1, y1]: Point, [x2, y2]: Point, fraction: number): Point => [
  x1 + (x2 - x1) * fraction,
  y1 + (y2 - y1) * fraction,
];

/** Chaikin's corner cutting. */
const smoothPoints = (points: Point[], passCount: number): Point[] => {
  if (passCount === 0) {
    return points;
  }
  const cutPoints = points.flatMap((point, index) => {
    const next = points[index + 1];
    return next ? [interpolate(point, next, 0.25), interpolate(point, next, 0.75)] : [];
  });
  return smoothPoints(cutPoints, passCount - 1);
};

const layOutWord = (word: string, startX: number): Point[] => {
  const points: Point[] = [];
  for (const letter of word) {
    const originX = points.at(-1)?.[0] ?? startX;
    const glyph = GLYPHS.find(({letters}) => letters.test(letter))?.points ?? DEFAULT_GLYPH;
    points.push(...glyph.map(([x, y]): Point => [originX + x, y]));
  }
  return points.map(([x, y]) => [x + y * SLANT, y]);
};

/** Pen strokes that resemble the initial and the last word of `name` in cursive. */
export const createSignatureStrokes = (name: string): Shape[] => {
  const words = name.trim().split(/\s+/);
  const initial = layOutWord(words.length > 1 ? name.trim().charAt(0) : '', 0);
  const surname = layOutWord((words.at(-1) ?? '').slice(0, MAX_LETTER_COUNT), 3.6);
  const xValues = [...initial, ...surname].map(([x]) => x);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];

  const toPadPoint = ([x, y]: Point): Point => {
    const progress = (x - minX) / (maxX - minX);
    return [
      MARGIN + progress * (1 - 2 * MARGIN),
      BASELINE - progress * BASELINE_RISE - y * X_HEIGHT,
    ];
  };
  return [initial.map(toPadPoint), surname.map(toPadPoint), UNDERLINE]
    .filter(points => points.length > 0)
    .map(points => ({
      kind: 'pen',
      color: 'black',
      weight: 'medium',
      points: smoothPoints(points, SMOOTHING_PASS_COUNT),
    }));
};
