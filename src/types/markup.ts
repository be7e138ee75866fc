import {z} from 'zod';
import {lineField} from './fields';

export const MARKUP_COLORS = ['red', 'yellow', 'green', 'blue', 'white', 'black'] as const;
export type MarkupColor = (typeof MARKUP_COLORS)[number];

export const LINE_WEIGHTS = ['thin', 'medium', 'thick'] as const;
export type LineWeight = (typeof LINE_WEIGHTS)[number];

export const TOOLS = ['arrow', 'circle', 'rectangle', 'pen', 'text'] as const;
export type Tool = (typeof TOOLS)[number];

/** These keep a photo's row far below the 2 MB that Android's SQLite can read back. */
export const MARKUP_LIMITS = {shapes: 500, points: 30000} as const;

const fraction = z.number().min(0).max(1);

/** x and y from 0 to 1 across the upright picture. */
const pointSchema = z.tuple([fraction, fraction]);
export type Point = z.infer<typeof pointSchema>;

const color = z.enum(MARKUP_COLORS);
const weight = z.enum(LINE_WEIGHTS);

const shapeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['arrow', 'circle', 'rectangle']),
    color,
    weight,
    from: pointSchema,
    to: pointSchema,
  }),
  z.object({kind: z.literal('pen'), color, weight, points: z.array(pointSchema).min(1)}),
  z.object({
    kind: z.literal('text'),
    color,
    /** The top left corner of the label. */
    at: pointSchema,
    /** The height of the type, as a share of the picture's long edge. */
    size: fraction.positive(),
    text: lineField,
  }),
]);
export type Shape = z.infer<typeof shapeSchema>;
export type TextShape = Extract<Shape, {kind: 'text'}>;
export type StrokeShape = Exclude<Shape, TextShape>;

export const markupSchema = z
  .array(shapeSchema)
  .max(MARKUP_LIMITS.shapes)
  .refine(
    shapes =>
      shapes.flatMap(shape => (shape.kind === 'pen' ? shape.points : [])).length <=
      MARKUP_LIMITS.points,
  );
