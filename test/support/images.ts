import {writeFileSync} from 'node:fs';
import sharp from 'sharp';

/** A grey image whose top-left quadrant is blue. Each `variant` encodes to different bytes. */
export const createImage = ({width = 64, height = 48, variant = 0} = {}) =>
  sharp({create: {width: width / 2, height: height / 2, channels: 3, background: 'blue'}})
    .extend({right: width / 2, bottom: height / 2, background: 'grey'})
    .withExif({IFD0: {ImageDescription: `Variant ${variant}`}});

export const createJpeg = (options?) => createImage(options).jpeg().toBuffer();

export const createJpegWithExif = exif => createImage().withExif(exif).jpeg().toBuffer();

/** EXIF for 52.5° N, 13.25° W. */
export const GPS_EXIF = {
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '52/1 30/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '13/1 15/1 0/1',
  },
};

/** Writes `content` where a camera or picker would, and returns the path. */
export const writeTempFile = (device, content) => {
  const path = device.disk.generateTempPath('jpg');
  writeFileSync(path, content);
  return path;
};

const REFERENCE_COLORS = {
  red: [255, 0, 0],
  blue: [0, 0, 255],
  grey: [128, 128, 128],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** The name of the reference colour nearest to the pixel at `[x, y]`, both from 0 to 1. */
export const readColorName = async (bytes, [x, y]) => {
  const {data, info} = await sharp(bytes).raw().toBuffer({resolveWithObject: true});
  const offset =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  const getDistance = name =>
    Math.hypot(...REFERENCE_COLORS[name].map((value, channel) => value - data[offset + channel]));
  return Object.keys(REFERENCE_COLORS).sort((a, b) => getDistance(a) - getDistance(b))[0];
};
