import type {SkImage} from '@shopify/react-native-skia';
import {useEffect} from 'react';

// The canvas draws in its own time, and may still use an image that React has replaced.
const GRACE = 500;

/** Frees an image's megabytes once it is off the screen, without waiting for the garbage collector. */
export const useDisposal = (image: SkImage | null | undefined): void => {
  useEffect(
    () => () => {
      setTimeout(() => image?.dispose(), GRACE);
    },
    [image],
  );
};
