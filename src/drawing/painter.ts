import type {
  PaintStyle,
  SkCanvas,
  SkPath,
  SkPathBuilder,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import {markupColors} from '../theme';
import type {Shape, StrokeShape, TextShape} from '../types/markup';
import {
  between,
  boxAround,
  distance,
  LINE_WIDTHS,
  longEdge,
  toPixelPoint,
  type PaintContext,
  type PixelPoint,
} from './paintContext';
import {layOutLabel} from './label';

// Skia is handed in, so only its types are imported. The compiler checks these against them.
const STROKE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;

const EDGE_FACTOR = 1.7;

const traceArrow = (path: SkPathBuilder, from: PixelPoint, to: PixelPoint, width: number): void => {
  'worklet';
  const back = Math.atan2(from.y - to.y, from.x - to.x);
  const barb = Math.min(width * 5.5, distance(from, to) * 0.6);
  path.moveTo(from.x, from.y);
  path.lineTo(to.x, to.y);
  for (const turn of [-0.5, 0.5]) {
    path.moveTo(to.x + barb * Math.cos(back + turn), to.y + barb * Math.sin(back + turn));
    path.lineTo(to.x, to.y);
  }
};

/** Rounds each corner over no more than `reach`, so that curves are smooth and an L stays an L. */
const tracePen = (path: SkPathBuilder, spots: readonly PixelPoint[], reach: number): void => {
  'worklet';
  spots.forEach((spot, index) => {
    const before = spots[index - 1];
    const after = spots[index + 1];
    if (!before) {
      path.moveTo(spot.x, spot.y);
    }
    if (before && after) {
      const start = between(spot, before, Math.min(0.5, reach / distance(spot, before)));
      const end = between(spot, after, Math.min(0.5, reach / distance(spot, after)));
      path.lineTo(start.x, start.y);
      path.quadTo(spot.x, spot.y, end.x, end.y);
    } else if (!after) {
      path.lineTo(spot.x, spot.y);
    }
  });
};

const pathOf = (context: PaintContext, shape: StrokeShape, width: number): SkPath => {
  'worklet';
  const builder = context.skia.PathBuilder.Make();
  if (shape.kind === 'pen') {
    tracePen(
      builder,
      shape.points.map(point => toPixelPoint(point, context)),
      longEdge(context) * 0.03,
    );
  } else {
    const from = toPixelPoint(shape.from, context);
    const to = toPixelPoint(shape.to, context);
    if (shape.kind === 'arrow') {
      traceArrow(builder, from, to, width);
    } else if (shape.kind === 'circle') {
      builder.addOval(boxAround([from, to]));
    } else {
      builder.addRect(boxAround([from, to]));
    }
  }
  const path = builder.build();
  builder.dispose();
  return path;
};

const paintStroke = (context: PaintContext, canvas: SkCanvas, shape: StrokeShape): void => {
  'worklet';
  const width = LINE_WIDTHS[shape.weight] * longEdge(context);
  const path = pathOf(context, shape, width);
  const paint = context.skia.Paint();
  paint.setStyle(STROKE);
  paint.setStrokeCap(ROUND_CAP);
  paint.setStrokeJoin(ROUND_JOIN);
  const stroke = (color: string, strokeWidth: number): void => {
    paint.setColor(context.skia.Color(color));
    paint.setStrokeWidth(strokeWidth);
    canvas.drawPath(path, paint);
  };
  if (context.edged) {
    stroke(markupColors[shape.color].edge, width * EDGE_FACTOR);
  }
  stroke(markupColors[shape.color].fill, width);
  paint.dispose();
  path.dispose();
};

const paintLabel = (context: PaintContext, canvas: SkCanvas, shape: TextShape): void => {
  'worklet';
  const {paragraph, box, padding} = layOutLabel(context, shape);
  const paint = context.skia.Paint();
  paint.setColor(context.skia.Color(markupColors[shape.color].edge));
  canvas.drawRRect({rect: box, rx: padding, ry: padding}, paint);
  paragraph.paint(canvas, box.x + padding, box.y + padding / 2);
  paint.dispose();
  paragraph.dispose();
};

/** The one painter: of the editor, the working copy, the signature pad and the signature's file. */
export const paintShapes = (
  context: PaintContext,
  canvas: SkCanvas,
  shapes: readonly Shape[],
): void => {
  'worklet';
  for (const shape of shapes) {
    if (shape.kind === 'text') {
      paintLabel(context, canvas, shape);
    } else {
      paintStroke(context, canvas, shape);
    }
  }
};
