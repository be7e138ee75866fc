import ImageResizer from '@bam.tech/react-native-image-resizer';
import type {ImageService} from '../media';
import type {Guard} from './failures';
import {toFileUri} from './paths';

const FORMATS = {jpeg: 'JPEG', png: 'PNG'} as const;
const EXTRA_ROTATION = 0;
// iOS puts any folder given here under Documents. Without one the copy lands in the cache.
const OUTPUT_FOLDER = null;
const KEEP_EXIF = false;

export const createImages = (writing: Guard): ImageService => ({
  scale: (source, {longEdge, format, quality}) =>
    writing(async () => {
      const {path, width, height} = await ImageResizer.createResizedImage(
        // Android finds the EXIF orientation only behind a URI; a plain path comes out sideways.
        toFileUri(source),
        longEdge,
        longEdge,
        FORMATS[format],
        quality,
        EXTRA_ROTATION,
        OUTPUT_FOLDER,
        KEEP_EXIF,
        {mode: 'contain', onlyScaleDown: true},
      );
      return {path, width, height};
    }),
});
