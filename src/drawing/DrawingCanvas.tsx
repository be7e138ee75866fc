import {Canvas, FilterMode, Group, Image, MipmapMode, Picture} from '@shopify/react-native-skia';
import {useEffect, useImperativeHandle, useMemo, type FC, type Ref} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture, type GestureTouchEvent} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Shape} from '../types/markup';
import type {PixelSize} from '../types/photo';
import {simplifyStroke} from './geometry';
import {recordLiveLayer} from './liveLayer';
import {renderShapes, type DrawingBackground} from './render';
import {
  cancelGesture,
  trackPointers,
  getGestureResult,
  type Brush,
  type GestureState,
  type GestureResult,
  type Scene,
} from './touch';
import {useDisposal} from './useDisposal';
import {getNextZoom, getPlacement, createFullViewport} from './viewport';

export interface DrawingCanvasHandle {
  /** Zooms around the last touch point. */
  stepZoom(): void;
}

interface Props {
  ref?: Ref<DrawingCanvasHandle>;
  /** For screen readers. */
  label: string;
  canvasSize: PixelSize;
  background: DrawingBackground;
  shapes: readonly Shape[];
  /** One of `shapes`. */
  selected?: Shape | null;
  brush: Brush;
  /** Whether shapes can be tapped and the picture zoomed. */
  editable?: boolean;
  /** Called when a finger lifts, and never while it moves. */
  onGestureEnd(result: GestureResult): void;
}

const SAMPLING = {filter: FilterMode.Linear, mipmap: MipmapMode.Nearest};
// Skia draws a new image later than React commits it. Until then the live layer keeps the shape.
const IMAGE_SWAP_DELAY_MS = 60;

const DrawingCanvas: FC<Props> = ({
  ref,
  label,
  canvasSize,
  background,
  shapes,
  selected = null,
  brush,
  editable = false,
  onGestureEnd,
}) => {
  const {context} = background;
  const gestureState = useSharedValue<GestureState>({
    hold: {kind: 'none'},
    view: createFullViewport(context),
    draft: null,
    selected,
    pendingShapes: [],
    lastTouch: null,
  });

  const shapesImage = useMemo(
    () =>
      renderShapes(
        background,
        shapes.filter(shape => shape !== selected),
      ),
    [background, shapes, selected],
  );
  useDisposal(shapesImage);

  useEffect(() => {
    gestureState.modify(state => {
      'worklet';
      return {...state, selected};
    });
    const paintedCount = gestureState.get().pendingShapes.length;
    const timer = setTimeout(
      () =>
        gestureState.modify(state => {
          'worklet';
          return {...state, pendingShapes: state.pendingShapes.slice(paintedCount)};
        }),
      IMAGE_SWAP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [gestureState, selected, shapes]);

  useImperativeHandle(ref, () => ({
    stepZoom: () => {
      const {view, lastTouch, ...rest} = gestureState.get();
      gestureState.set({
        ...rest,
        lastTouch,
        view: {zoom: getNextZoom(view.zoom), centre: lastTouch ?? view.centre},
      });
    },
  }));

  const scene: Scene = {context, canvasSize, brush, editable};
  const emitResult = (result: GestureResult): void =>
    onGestureEnd(
      result.kind === 'drawn' ? {...result, shape: simplifyStroke(context, result.shape)} : result,
    );
  const handleTouches = ({allTouches}: GestureTouchEvent): void => {
    'worklet';
    gestureState.set(trackPointers(scene, gestureState.get(), allTouches));
  };
  const endGesture = (remainingPointerCount: number): void => {
    'worklet';
    const state = gestureState.get();
    const result = getGestureResult(scene, state);
    gestureState.set({
      ...state,
      hold: {kind: remainingPointerCount > 0 ? 'spent' : 'none'},
      draft: null,
      pendingShapes:
        result?.kind === 'drawn' ? [...state.pendingShapes, result.shape] : state.pendingShapes,
    });
    if (result) {
      scheduleOnRN(emitResult, result);
    }
  };

  // A pan that starts at once keeps scroll views and the back swipe from taking the touch.
  const gesture = usePanGesture({
    minDistance: 0,
    onTouchesDown: handleTouches,
    onTouchesMove: handleTouches,
    onTouchesUp: ({changedTouches, numberOfTouches}) => {
      'worklet';
      const {hold} = gestureState.get();
      if (hold.kind !== 'one' || changedTouches.some(({id}) => id === hold.id)) {
        endGesture(numberOfTouches);
      }
    },
    onTouchesCancel: () => {
      'worklet';
      gestureState.set(cancelGesture(gestureState.get(), {kind: 'none'}));
    },
    onFinalize: () => {
      'worklet';
      endGesture(0);
    },
  });

  const transform = useDerivedValue(() => {
    const {x, y, scale} = getPlacement(gestureState.get().view, context, canvasSize);
    return [{translateX: x}, {translateY: y}, {scale}];
  });
  const liveLayer = useDerivedValue(() =>
    recordLiveLayer(
      context,
      gestureState.get(),
      getPlacement(gestureState.get().view, context, canvasSize).scale,
    ),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={canvasSize}>
        <Canvas style={canvasSize}>
          <Group transform={transform}>
            <Image
              image={shapesImage}
              width={context.width}
              height={context.height}
              fit="fill"
              sampling={SAMPLING}
            />
            <Picture picture={liveLayer} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
};

export default DrawingCanvas;
