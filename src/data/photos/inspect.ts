import {toByteArray} from 'base64-js';
import {imageDimensionsFromData} from 'image-dimensions';
import type {FileService} from '../../services';
import {PHOTO_LIMITS, type PixelSize, type Position} from '../../types/photo';
import type {Timestamp} from '../../utils/timestamp';
import {DomainError} from '../domainError';
import {MEGABYTE} from '../space';
import type {Repository} from '../repository';
import {capturePosition, captureTime, isSideways, namesPosition, readTags} from './metadata';

export interface PictureFacts extends PixelSize {
  extension: string;
  takenAt: Timestamp | null;
  position: Position | null;
  holdsPosition: boolean;
}

const EXTENSIONS: Record<string, string> = {jpeg: 'jpg', heic: 'heic', png: 'png', webp: 'webp'};
const FIRST_READ = 128 * 1024;
const CHUNK = 1024 * 1024;
const MAX_READ = 32 * 1024 * 1024;

const readUpTo = async (
  files: FileService,
  path: string,
  known: Uint8Array,
  end: number,
): Promise<Uint8Array<ArrayBuffer>> => {
  const bytes = new Uint8Array(end);
  bytes.set(known);
  for (let position = known.length; position < end; position += CHUNK) {
    const length = Math.min(CHUNK, end - position);
    bytes.set(toByteArray(await files.readBase64(path, {position, length})), position);
  }
  return bytes;
};

/** Tells what a file is by its bytes, without decoding it, and refuses what is past the limits. */
export const inspectImage = async (repository: Repository, path: string): Promise<PictureFacts> => {
  const {files, system} = repository.services;
  const size = await files.size(path);
  if (!size) {
    throw new DomainError('emptyFile');
  }
  if (size > PHOTO_LIMITS.megabytes * MEGABYTE) {
    throw new DomainError('fileTooLarge', {limit: PHOTO_LIMITS.megabytes});
  }

  const readable = Math.min(size, MAX_READ);
  let bytes = new Uint8Array(0);
  let header, tags, isCut;
  // A JPEG can put megabytes of metadata before its size; HEIC and WebP can keep EXIF at their end.
  do {
    const wanted = Math.max(FIRST_READ, bytes.length * 2, tags?.metadataRange?.end ?? 0);
    bytes = await readUpTo(files, path, bytes, Math.min(readable, wanted));
    header = imageDimensionsFromData(bytes);
    tags = readTags(bytes);
    isCut = header
      ? tags.metadataRange?.complete === false
      : bytes[0] === 0xff && bytes[1] === 0xd8;
  } while (isCut && bytes.length < readable);

  const extension = header && EXTENSIONS[header.type];
  if (!header || !extension || header.width * header.height === 0) {
    throw new DomainError(isCut || extension ? 'undecodable' : 'notAPicture');
  }
  const {width, height} = header;
  if (width * height > PHOTO_LIMITS.megapixels * 1e6) {
    throw new DomainError('tooManyPixels', {limit: PHOTO_LIMITS.megapixels});
  }
  const position = capturePosition(tags);
  return {
    extension,
    ...(isSideways(tags) ? {width: height, height: width} : {width, height}),
    takenAt: captureTime(tags, time => system.utcOffset(time)),
    position,
    // Metadata that lies beyond what was read may hold one too.
    holdsPosition: position !== null || namesPosition(bytes) || (isCut && size > readable),
  };
};
