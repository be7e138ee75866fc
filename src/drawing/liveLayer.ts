import type {SkPicture} from '@shopify/react-native-skia';
import {colors} from '../theme';
import type {PaintContext} from './paintContext';
import {getHandles} from './geometry';
import {paintShapes} from './painter';
import type {GestureState} from './touch';

/** From the outside in, in points of the screen. */
const HANDLE_RINGS = [
  {radius: 13, color: colors.darkBackground},
  {radius: 12, color: colors.white},
  {radius: 8, color: colors.primaryBright},
];

/** The few shapes that are in motion. All others are part of one image, however many they are. */
export const recordLiveLayer = (
  context: PaintContext,
  live: GestureState,
  scale: number,
): SkPicture => {
  'worklet';
  const {pendingShapes, selected, draft} = live;
  const recorder = context.skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  paintShapes(context, canvas, [
    ...pendingShapes,
    ...(selected ? [selected] : []),
    ...(draft ? [draft] : []),
  ]);
  if (selected) {
    const handles = getHandles(context, selected);
    const paint = context.skia.Paint();
    for (const {radius, color} of HANDLE_RINGS) {
      paint.setColor(context.skia.Color(color));
      handles.forEach(({x, y}) => canvas.drawCircle(x, y, radius / scale, paint));
    }
    paint.dispose();
  }
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
};
