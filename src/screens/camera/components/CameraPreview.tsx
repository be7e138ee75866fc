import {useIsFocused} from '@react-navigation/native';
import {useImperativeHandle, useRef, useState, type FC, type ReactNode, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {Button} from '../../../components/ui';
import {clamp} from '../../../drawing/paintContext';
import {useRuntime} from '../../../hooks/runtime';
import {useLocale} from '../../../hooks/useLocale';
import {useIsLocked, usePhase} from '../../../hooks/usePhase';
import {ServiceError, type CameraStatus, type ViewfinderHandle} from '../../../services';
import {colors, radius, space} from '../../../theme';

export type CameraPreviewHandle = Pick<ViewfinderHandle, 'capture'>;

interface Props {
  ref: Ref<CameraPreviewHandle>;
  status: CameraStatus;
  torch: boolean;
  onStatus(status: CameraStatus): void;
  /** Drawn over the preview. */
  children: ReactNode;
}

const ZOOM_STEPS = [1, 2, 4];
const FOCUS_RING_SIZE = 72;

const createFadeOut = (durationMs: number): number =>
  withSequence(withTiming(1, {duration: 0}), withTiming(0, {duration: durationMs}));

/** The viewfinder with tap to focus, pinch and button zoom, and a white flash for each capture. */
const CameraPreview: FC<Props> = ({ref, status, torch, onStatus, children}) => {
  const {t, format} = useLocale();
  const {Viewfinder} = useRuntime().services.camera;
  const viewfinder = useRef<ViewfinderHandle>(null);
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isForeground = usePhase() !== 'background';
  const [zoom, setZoom] = useState(1);
  const [focusPoint, setFocusPoint] = useState({x: 0, y: 0});
  const flashOpacity = useSharedValue(0);
  const focusOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({opacity: flashOpacity.get()}));
  const focusStyle = useAnimatedStyle(() => ({opacity: focusOpacity.get()}));
  const {minZoom, maxZoom} = status.state === 'ready' ? status : {minZoom: 1, maxZoom: 1};

  useImperativeHandle(ref, () => ({
    capture: async flashMode => {
      if (!viewfinder.current) {
        throw new ServiceError('failed', 'capture() was called before the viewfinder mounted');
      }
      const path = await viewfinder.current.capture(flashMode);
      flashOpacity.set(createFadeOut(250));
      return path;
    },
  }));

  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 20,
    onActivate: ({x, y}) => {
      viewfinder.current?.focus({x, y});
      setFocusPoint({x, y});
      focusOpacity.set(createFadeOut(1200));
    },
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({scaleChange}) =>
      setZoom(previous => clamp(previous * scaleChange, minZoom, maxZoom)),
  });
  const gesture = useSimultaneousGestures(tap, pinch);

  const stepZoom = (): void =>
    setZoom(ZOOM_STEPS.find(step => step > zoom && step <= maxZoom) ?? minZoom);
  const factor = format.decimal({value: zoom, decimals: Number.isInteger(zoom) ? 0 : 1});

  return (
    <View style={styles.container}>
      <Viewfinder
        ref={viewfinder}
        active={isFocused && isForeground && !isLocked}
        torch={torch}
        zoom={zoom}
        onStatus={onStatus}
      />
      <View style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.container} />
        </GestureDetector>
      </View>
      {children}
      <Animated.View
        style={[styles.focusRing, {left: focusPoint.x, top: focusPoint.y}, focusStyle]}
      />
      <Animated.View style={[styles.flash, flashStyle]} />
      {maxZoom > minZoom && (
        <View style={styles.zoomButton}>
          <Button
            variant="dark"
            label={`${factor}×`}
            accessibilityLabel={t('camera.zoom', {factor})}
            onPress={stepZoom}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  flash: {...StyleSheet.absoluteFill, backgroundColor: colors.white, pointerEvents: 'none'},
  focusRing: {
    position: 'absolute',
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    margin: -FOCUS_RING_SIZE / 2,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.white,
    pointerEvents: 'none',
  },
  zoomButton: {position: 'absolute', right: space.lg, bottom: space.sm},
});

export default CameraPreview;
