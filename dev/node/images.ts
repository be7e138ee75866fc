import {readFile, writeFile} from 'node:fs/promises';
import sharp, {type Sharp} from 'sharp';
import type {ImageService} from '../../src/services/index.ts';
import type {Disk} from './disk.ts';
import {wrapErrors} from './errors.ts';
import {readRange} from './files.ts';
import {requireModule} from './project.ts';

/** Above the app's own limit of 250 megapixels, so that the app's check is the one that applies. */
const MAX_PIXEL_COUNT = 300_000_000;
const HEIC_SIGNATURE = /^ftyp(hei[cx]|hev[cx]|m[is]f1)$/;

// The cache is keyed by path, so it would hide a file that was altered or removed.
sharp.cache(false);

const isHeic = async (path: string): Promise<boolean> =>
  HEIC_SIGNATURE.test((await readRange(path, {position: 4, length: 8})).toString('latin1'));

const openUprightImage = async (path: string): Promise<Sharp> => {
  if (!(await isHeic(path))) {
    return sharp(path, {autoOrient: true, failOn: 'truncated', limitInputPixels: MAX_PIXEL_COUNT});
  }
  // sharp's binaries have no HEVC decoder. libheif applies the container's rotation itself.
  const decodeHeic = requireModule<typeof import('heic-decode')>('heic-decode');
  const {data, width, height} = await decodeHeic({buffer: await readFile(path)});
  return sharp(data, {raw: {width, height, channels: 4}, limitInputPixels: MAX_PIXEL_COUNT});
};

export const createImages = (disk: Disk): ImageService => ({
  scale: wrapErrors(async (source, {longEdge, format, quality}) => {
    disk.assertWritable();
    const image = await openUprightImage(source);
    const resized = image.resize(longEdge, longEdge, {fit: 'inside', withoutEnlargement: true});
    const encoded =
      format === 'jpeg' ? resized.flatten({background: 'white'}).jpeg({quality}) : resized.png();
    // Encoding into memory first leaves no partial file when decoding fails.
    const {data, info} = await encoded.toBuffer({resolveWithObject: true});
    const path = disk.generateTempPath(format);
    await writeFile(path, data);
    return {path, width: info.width, height: info.height};
  }),
});
