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
  abandon,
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
  /** Zooms on the spot that was touched last. */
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
  onGestureEnd(outcome: GestureResult): void;
}

const SAMPLING = {filter: FilterMode.Linear, mipmap: MipmapMode.Nearest};
// Skia takes up a new image a moment after React has; until then a finished shape stays in the live layer.
const HANDOVER = 60;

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
  const live = useSharedValue<GestureState>({
    hold: {kind: 'none'},
    view: createFullViewport(context),
    draft: null,
    selected,
    settling: [],
    lastTouch: null,
  });

  const still = useMemo(
    () =>
      renderShapes(
        background,
        shapes.filter(shape => shape !== selected),
      ),
    [background, shapes, selected],
  );
  useDisposal(still);

  useEffect(() => {
    live.modify(state => {
      'worklet';
      return {...state, selected};
    });
    const painted = live.get().settling.length;
    const timer = setTimeout(
      () =>
        live.modify(state => {
          'worklet';
          return {...state, settling: state.settling.slice(painted)};
        }),
      HANDOVER,
    );
    return () => clearTimeout(timer);
  }, [live, selected, shapes]);

  useImperativeHandle(ref, () => ({
    stepZoom: () => {
      const {view, lastTouch, ...rest} = live.get();
      live.set({
        ...rest,
        lastTouch,
        view: {zoom: getNextZoom(view.zoom), centre: lastTouch ?? view.centre},
      });
    },
  }));

  const scene: Scene = {context, canvasSize, brush, editable};
  const report = (outcome: GestureResult): void =>
    onGestureEnd(
      outcome.kind === 'drawn'
        ? {...outcome, shape: simplifyStroke(context, outcome.shape)}
        : outcome,
    );
  const follow = ({allTouches}: GestureTouchEvent): void => {
    'worklet';
    live.set(trackPointers(scene, live.get(), allTouches));
  };
  const lift = (fingersLeft: number): void => {
    'worklet';
    const state = live.get();
    const outcome = getGestureResult(scene, state);
    live.set({
      ...state,
      hold: {kind: fingersLeft > 0 ? 'spent' : 'none'},
      draft: null,
      settling: outcome?.kind === 'drawn' ? [...state.settling, outcome.shape] : state.settling,
    });
    if (outcome) {
      scheduleOnRN(report, outcome);
    }
  };

  // A pan that starts at once keeps scroll views and the back swipe from taking the touch.
  const gesture = usePanGesture({
    minDistance: 0,
    onTouchesDown: follow,
    onTouchesMove: follow,
    onTouchesUp: ({changedTouches, numberOfTouches}) => {
      'worklet';
      const {hold} = live.get();
      if (hold.kind !== 'one' || changedTouches.some(({id}) => id === hold.id)) {
        lift(numberOfTouches);
      }
    },
    onTouchesCancel: () => {
      'worklet';
      live.set(abandon(live.get(), {kind: 'none'}));
    },
    onFinalize: () => {
      'worklet';
      lift(0);
    },
  });

  const transform = useDerivedValue(() => {
    const {x, y, scale} = getPlacement(live.get().view, context, canvasSize);
    return [{translateX: x}, {translateY: y}, {scale}];
  });
  const liveLayer = useDerivedValue(() =>
    recordLiveLayer(context, live.get(), getPlacement(live.get().view, context, canvasSize).scale),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={canvasSize}>
        <Canvas style={canvasSize}>
          <Group transform={transform}>
            <Image
              image={still}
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
