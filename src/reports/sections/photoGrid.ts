import type {Locale} from '../../i18n/locale';
import type {Photo} from '../../types/photo';
import {sum} from '../../utils/collections';
import {joinPresent} from '../../utils/text';
import type {ImageItem, Row} from '../model';
import {
  createGap,
  createGridRow,
  createImage,
  createParagraph,
  createText,
  getGridWidth,
  type Stack,
} from '../parts';

const CHECKSUM_LENGTH = 12;
const ROW_SPACING = 12;
/** Spaces, which leave no trace where a narrow caption wraps. */
const CAPTION_SEPARATOR = '   ';
/** A photo with a longer comment gets a row of its own, where the caption is wider. */
const MAX_GRID_COMMENT_LENGTH = 200;

// Each photo is fitted into a 3:4 or 4:3 frame. The frames of a row have the same height and fill
// the page width. In these relative units, a row holds three portraits, two landscapes or one of each.
const FRAME_UNITS = {height: 12, portraitWidth: 9, landscapeWidth: 16, maxRowWidth: 32} as const;

interface Frame {
  photo: Photo;
  width: number;
  /** Null if the photo has no report copy. */
  image: ImageItem | null;
}

interface GridContent {
  /** Printed first. A pair is never split across rows. */
  pairs?: readonly [before: Photo, after: Photo][];
  photos?: readonly Photo[];
}

const getWidthUnits = ({width, height}: Photo): number =>
  height > width ? FRAME_UNITS.portraitWidth : FRAME_UNITS.landscapeWidth;

const canShareRow = (photos: readonly Photo[]): boolean =>
  sum(photos.map(getWidthUnits)) <= FRAME_UNITS.maxRowWidth &&
  photos.every(photo => (photo.comment ?? '').length <= MAX_GRID_COMMENT_LENGTH);

/** Fills rows in order, without splitting a group. */
const packRows = (groups: readonly Photo[][]): Photo[][] => {
  const rows: Photo[][] = [];
  for (const group of groups) {
    const lastRow = rows[rows.length - 1];
    if (lastRow && canShareRow([...lastRow, ...group])) {
      lastRow.push(...group);
    } else {
      rows.push([...group]);
    }
  }
  return rows;
};

/** An incomplete row is scaled as if it were full, so that its photos are not enlarged. */
const getPixelsPerUnit = (photos: readonly Photo[]): number => {
  const widthUnits = photos.map(getWidthUnits);
  const emptyFrameUnits = Math.min(...widthUnits);
  const emptyFrameCount = Math.floor((FRAME_UNITS.maxRowWidth - sum(widthUnits)) / emptyFrameUnits);
  const rowUnits = sum(widthUnits) + emptyFrameCount * emptyFrameUnits;
  return getGridWidth(photos.length + emptyFrameCount) / rowUnits;
};

const createFrame = (photo: Photo, pixelsPerUnit: number): Frame => {
  const width = getWidthUnits(photo) * pixelsPerUnit;
  const maxSize = {width: Math.floor(width), height: FRAME_UNITS.height * pixelsPerUnit};
  const image = photo.reportPath ? createImage(photo.reportPath, photo, maxSize) : null;
  return {photo, width, image};
};

const buildCaption = (photo: Photo, {t, format}: Locale): Stack => [
  createText(
    joinPresent([
      t('report.photoNumber', {number: photo.number}),
      t(`categories.${photo.category}`),
    ]),
    'strong',
  ),
  photo.integrity !== 'intact' && createText(t(`integrity.${photo.integrity}`), 'alert'),
  !photo.reportPath && createText(t('photos.noPicture'), 'note'),
  createText(photo.comment),
  createText(format.position(photo), 'note'),
  // On one line, so that three rows of landscape photos fit a page.
  createText(
    joinPresent(
      [
        format.photoTime(photo),
        `${t('photos.checksum')}\u00a0${photo.sha256.slice(0, CHECKSUM_LENGTH)}`,
      ],
      CAPTION_SEPARATOR,
    ),
    'note',
  ),
];

const buildRowWithSideCaption = ({photo, image}: Frame, locale: Locale): Row => {
  const caption = buildCaption(photo, locale);
  if (!image) {
    return createParagraph(caption, ROW_SPACING);
  }
  const imageColumn = {width: image.width, stack: [image]};
  const captionColumn = {width: getGridWidth(2) - image.width, stack: caption};
  return createGridRow([imageColumn, captionColumn], ROW_SPACING);
};

const buildRowWithBottomCaptions = (frames: readonly Frame[], locale: Locale): Row => {
  // Every image takes the height of the tallest one, so that the captions align.
  const height = Math.max(...frames.map(({image}) => image?.height ?? 0));
  const columns = frames.map(({photo, width, image}) => ({
    width,
    stack: [
      image ? {...image, height} : createGap(height),
      createGap(5),
      ...buildCaption(photo, locale),
    ],
  }));
  return createGridRow(columns, ROW_SPACING);
};

export const buildPhotoRows = ({pairs = [], photos = []}: GridContent, locale: Locale): Row[] =>
  packRows([...pairs, ...photos.map(photo => [photo])]).map(rowPhotos => {
    const pixelsPerUnit = getPixelsPerUnit(rowPhotos);
    const frames = rowPhotos.map(photo => createFrame(photo, pixelsPerUnit));
    const [firstFrame] = frames;
    return firstFrame && frames.length === 1
      ? buildRowWithSideCaption(firstFrame, locale)
      : buildRowWithBottomCaptions(frames, locale);
  });
