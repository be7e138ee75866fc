import type {SkParagraph} from '@shopify/react-native-skia';
import {markupColors} from '../theme';
import type {TextShape} from '../types/markup';
import {
  clamp,
  LABEL_FAMILY,
  longEdge,
  toPixelPoint,
  type Box,
  type PaintContext,
} from './paintContext';

export interface Label {
  /** The caller disposes it. */
  paragraph: SkParagraph;
  /** The plate behind the text. */
  box: Box;
  padding: number;
}

/** Wraps the text to the picture, shrinks it if it is still too tall, and keeps it inside. */
export const layOutLabel = (context: PaintContext, shape: TextShape): Label => {
  'worklet';
  const {skia} = context;
  for (let fontSize = shape.size * longEdge(context); ; fontSize *= 0.85) {
    const padding = fontSize * 0.3;
    // The builder is not disposed: on the phone it has no such method, whatever its type says.
    const builder = skia.ParagraphBuilder.Make({}, context.fonts);
    builder.pushStyle({
      color: skia.Color(markupColors[shape.color].fill),
      fontFamilies: [LABEL_FAMILY],
      fontSize,
    });
    builder.addText(shape.text);
    const paragraph = builder.build();
    paragraph.layout(Math.max(1, context.width * 0.9 - 2 * padding));

    const width = paragraph.getLongestLine() + 2 * padding;
    const height = paragraph.getHeight() + padding;
    if ((width <= context.width && height <= context.height) || fontSize < 2) {
      const at = toPixelPoint(shape.at, context);
      const x = clamp(at.x, 0, context.width - width);
      const y = clamp(at.y, 0, context.height - height);
      return {paragraph, padding, box: {x, y, width, height}};
    }
    paragraph.dispose();
  }
};
