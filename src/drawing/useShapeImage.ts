import type {SkImage} from '@shopify/react-native-skia';
import {useEffect, useMemo, useRef} from 'react';
import type {Shape} from '../types/markup';
import {updateRendering, type DrawingBackground, type Rendering} from './render';
import {useDisposal} from './useDisposal';

/** An image of `background` with all `shapes` except `excludedShape`. It is disposed when replaced. */
export const useShapeImage = (
  background: DrawingBackground,
  shapes: readonly Shape[],
  excludedShape: Shape | null,
): SkImage => {
  const previousRendering = useRef<Rendering>(null);
  const rendering = useMemo(
    () =>
      updateRendering(
        previousRendering.current,
        background,
        shapes.filter(shape => shape !== excludedShape),
      ),
    [background, shapes, excludedShape],
  );
  useEffect(() => {
    previousRendering.current = rendering;
  }, [rendering]);
  useDisposal(rendering.image);
  return rendering.image;
};
