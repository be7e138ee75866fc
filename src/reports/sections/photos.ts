import type {Locale} from '../../i18n/locale';
import {PHOTO_CATEGORIES, type Photo} from '../../types/photo';
import {splitIntoChunks} from '../../utils/collections';
import {findPhotoPairs} from '../../utils/photoPairs';
import {joinPresent} from '../../utils/text';
import type {Row} from '../model';
import {gap, grid, image, section, text, type Stack} from '../parts';
import type {ReportSource} from '../source';

/** Three rows of landscape photos fit a page, or two rows of portrait ones. */
const PHOTO_ROOM = {width: 268, height: 300};
const CHECKSUM_CHARACTERS = 12;

const caption = (photo: Photo, {t, format}: Locale): Stack => [
  gap(4),
  text(
    joinPresent([
      t('report.photoNumber', {number: photo.number}),
      t(`categories.${photo.category}`),
    ]),
    'strong',
  ),
  text(photo.integrity !== 'intact' && t(`integrity.${photo.integrity}`), 'alert'),
  text(photo.comment),
  text(joinPresent([format.photoTime(photo), format.position(photo)]), 'note'),
  text(`${t('photos.checksum')} ${photo.sha256.slice(0, CHECKSUM_CHARACTERS)}`, 'note'),
];

/** Two to a row, with their captions level. */
export const photoRows = (photos: readonly Photo[], locale: Locale): Row[] =>
  splitIntoChunks(photos, 2).flatMap(pair => {
    const pictures = pair.map(photo =>
      photo.reportPath ? image(photo.reportPath, photo, PHOTO_ROOM) : null,
    );
    const height = Math.max(...pictures.map(picture => picture?.height ?? 0));
    const stacks = pair.map((photo, index): Stack => {
      const picture = pictures[index];
      return [
        picture ? {...picture, height} : text(locale.t('photos.noPicture')),
        ...caption(photo, locale),
      ];
    });
    return grid(2, stacks, 10);
  });

const arrange = (photos: readonly Photo[]): {paired: Photo[]; groups: Photo[][]} => {
  const paired = findPhotoPairs(photos).flat();
  const single = photos.filter(photo => !paired.includes(photo));
  return {
    paired,
    groups: PHOTO_CATEGORIES.map(category => single.filter(photo => photo.category === category)),
  };
};

export const allPhotos = ({locale, records}: ReportSource): Row[] => {
  const {paired, groups} = arrange(records.photos);
  return section(locale.t('photos.title'), photoRows([...paired, ...groups.flat()], locale));
};

export const photosByCategory = ({locale, records}: ReportSource): Row[] => {
  const {paired, groups} = arrange(records.photos);
  return [
    ...section(locale.t('photos.pair'), photoRows(paired, locale)),
    ...PHOTO_CATEGORIES.flatMap((category, index) =>
      section(locale.t(`categories.${category}`), photoRows(groups[index] ?? [], locale)),
    ),
  ];
};
