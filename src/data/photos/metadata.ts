import {load, type ExpandedTags} from 'exifreader';
import {z} from 'zod';
import type {Position} from '../../types/photo';
import {localToTimestamp, type Timestamp} from '../../utils/timestamp';

/** Empty for bytes without metadata that can be read: a broken tag is no reason to refuse a photo. */
export const readTags = (bytes: Uint8Array<ArrayBuffer>): ExpandedTags => {
  try {
    return load(bytes.buffer, {
      expanded: true,
      includeOffsets: true,
      includeTags: {exif: true, gps: true},
    });
  } catch {
    return {};
  }
};

export const isSideways = (tags: ExpandedTags): boolean =>
  [5, 6, 7, 8].includes(Number(tags.exif?.Orientation?.value));

const wallSchema = z.iso.datetime({local: true});
const OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d$/;

/** Null for an absent, blank or zeroed date. Without an offset of its own, the phone's zone is taken. */
export const captureTime = (
  tags: ExpandedTags,
  utcOffset: (time: number) => number,
): Timestamp | null => {
  const wall = (tags.exif?.DateTimeOriginal?.description ?? '').replace(
    /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d).*$/,
    '$1-$2-$3T$4',
  );
  if (!wallSchema.safeParse(wall).success || wall < '1900') {
    return null;
  }
  const offset = tags.exif?.OffsetTimeOriginal?.description.trim() ?? '';
  return OFFSET.test(offset) ? wall + offset : localToTimestamp(wall, utcOffset);
};

/** Null also for tags that are empty or zeroed, which is how Android withholds a position. */
export const capturePosition = (tags: ExpandedTags): Position | null => {
  const {Latitude: latitude = NaN, Longitude: longitude = NaN} = tags.gps ?? {};
  const onEarth = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return onEarth && (latitude !== 0 || longitude !== 0) ? {latitude, longitude} : null;
};

const XMP_LATITUDE = Array.from('GPSLatitude', letter => letter.charCodeAt(0));

/** Editors also keep a position as XMP text. We never use that one, but it travels with the file. */
export const namesPosition = (bytes: Uint8Array): boolean => {
  const first = XMP_LATITUDE[0] as number;
  for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (XMP_LATITUDE.every((byte, index) => bytes[at + index] === byte)) {
      return true;
    }
  }
  return false;
};
