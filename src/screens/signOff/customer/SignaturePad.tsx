import {useMemo, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {AutoSizer} from '../../../components/ui';
import DrawingCanvas from '../../../drawing/DrawingCanvas';
import {createSignatureBackground} from '../../../drawing/render';
import type {Brush, GestureResult} from '../../../drawing/touch';
import {useRuntime} from '../../../hooks/runtime';
import {colors, radius} from '../../../theme';
import type {Shape} from '../../../types/markup';
import type {PixelSize} from '../../../types/photo';
import {SIGNATURE_SIZE} from '../../../types/report';

interface Props {
  accessibilityLabel: string;
  strokes: Shape[];
  hasError: boolean;
  onStroke(stroke: Shape): void;
}

const PEN: Brush = {tool: 'pen', color: 'black', weight: 'medium'};
const BORDER_WIDTH = 2;
const ASPECT_RATIO = SIGNATURE_SIZE.width / SIGNATURE_SIZE.height;

/** The largest canvas with the signature's aspect ratio that fits `available` with its border. */
const getCanvasSize = (available: PixelSize): PixelSize => {
  const width = Math.min(
    available.width - 2 * BORDER_WIDTH,
    (available.height - 2 * BORDER_WIDTH) * ASPECT_RATIO,
  );
  return {width, height: width / ASPECT_RATIO};
};

const SignaturePad: FC<Props> = ({accessibilityLabel, strokes, hasError, onStroke}) => {
  const {skia} = useRuntime().services.graphics;
  const background = useMemo(() => createSignatureBackground(skia), [skia]);

  const handleGesture = (result: GestureResult): void => {
    if (result.kind === 'drawn') {
      onStroke(result.shape);
    }
  };

  return (
    <View style={styles.container}>
      <AutoSizer>
        {available => (
          <View style={[styles.frame, hasError && styles.invalid]}>
            <DrawingCanvas
              label={accessibilityLabel}
              canvasSize={getCanvasSize(available)}
              background={background}
              shapes={strokes}
              brush={PEN}
              onGestureEnd={handleGesture}
            />
            <View style={styles.baseline} />
          </View>
        )}
      </AutoSizer>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {width: '100%', aspectRatio: ASPECT_RATIO, flexShrink: 1},
  frame: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.primary,
    borderRadius: radius.button,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
  invalid: {borderColor: colors.danger},
  baseline: {
    position: 'absolute',
    left: '6%',
    right: '6%',
    bottom: '22%',
    height: 1,
    backgroundColor: colors.fieldEdge,
    pointerEvents: 'none',
  },
});

export default SignaturePad;
