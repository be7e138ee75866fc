import {useImperativeHandle, type FC, type Ref} from 'react';
import {Image, PixelRatio, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {BASE_COPY} from '../../../data/photos/copies';
import {applyPinch, createFullViewport, getNextZoom, getPlacement} from '../../../drawing/viewport';
import type {PixelSize} from '../../../types/photo';

export interface ZoomableImageHandle {
  stepZoom(): void;
}

interface Props {
  ref: Ref<ZoomableImageHandle>;
  accessibilityLabel: string;
  source: {uri: string};
  imageSize: PixelSize;
  viewSize: PixelSize;
  /** Called for a horizontal swipe at zoom 1. `step` is 1 for the next image and -1 for the previous. */
  onSwipe(step: 1 | -1): void;
}

const MIN_SWIPE_DISTANCE = 60;

const ZoomableImage: FC<Props> = ({
  ref,
  accessibilityLabel,
  source,
  imageSize,
  viewSize,
  onSwipe,
}) => {
  // Phones decode an image at its layout size, so it is laid out at full resolution and scaled down.
  const layoutScale =
    BASE_COPY.longEdge / PixelRatio.get() / Math.max(imageSize.width, imageSize.height);
  const layoutSize = {width: imageSize.width * layoutScale, height: imageSize.height * layoutScale};
  const viewport = useSharedValue(createFullViewport(layoutSize));
  const isSwipe = useSharedValue(false);

  useImperativeHandle(ref, () => ({
    stepZoom: () => viewport.set({...viewport.get(), zoom: getNextZoom(viewport.get().zoom)}),
  }));

  const pinch = usePinchGesture({
    onUpdate: ({focalX, focalY, scaleChange}) => {
      'worklet';
      const midpoint = {x: focalX, y: focalY};
      isSwipe.set(false);
      viewport.set(
        applyPinch(
          viewport.get(),
          {midpoint, span: 1},
          {midpoint, span: scaleChange},
          layoutSize,
          viewSize,
        ),
      );
    },
  });
  const pan = usePanGesture({
    onBegin: () => {
      'worklet';
      isSwipe.set(viewport.get().zoom === 1);
    },
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const start = {midpoint: {x: 0, y: 0}, span: 1};
      const end = {midpoint: {x: changeX, y: changeY}, span: 1};
      viewport.set(applyPinch(viewport.get(), start, end, layoutSize, viewSize));
    },
    onDeactivate: ({translationX, translationY}) => {
      'worklet';
      if (
        isSwipe.get() &&
        Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY))
      ) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);

  const transformStyle = useAnimatedStyle(() => {
    const {x, y, scale} = getPlacement(viewport.get(), layoutSize, viewSize);
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        style={viewSize}>
        <Animated.View style={[styles.content, layoutSize, transformStyle]}>
          <Image source={source} fadeDuration={0} style={layoutSize} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  content: {position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none'},
});

export default ZoomableImage;
