import {PHOTO_CATEGORIES, type Photo, type PhotoCategory} from '../../types/photo';
import {findPhotoPairs} from '../../utils/photoPairs';
import type {Row} from '../model';
import {createSection} from '../parts';
import type {ReportSource} from '../source';
import {buildPhotoRows} from './photoGrid';

const selectUnpairedPhotos = (photos: readonly Photo[], category: PhotoCategory): Photo[] => {
  const pairedPhotos = new Set(findPhotoPairs(photos).flat());
  return photos.filter(photo => photo.category === category && !pairedPhotos.has(photo));
};

export const buildAllPhotosSection = ({locale, records}: ReportSource): Row[] => {
  const pairs = findPhotoPairs(records.photos);
  const photos = PHOTO_CATEGORIES.flatMap(category =>
    selectUnpairedPhotos(records.photos, category),
  );
  return createSection(locale.t('photos.title'), buildPhotoRows({pairs, photos}, locale));
};

export const buildPhotoCategorySections = ({locale, records}: ReportSource): Row[] => {
  const pairs = findPhotoPairs(records.photos);
  const categorySections = PHOTO_CATEGORIES.flatMap(category => {
    const photos = selectUnpairedPhotos(records.photos, category);
    return createSection(locale.t(`categories.${category}`), buildPhotoRows({photos}, locale));
  });
  return [
    ...createSection(locale.t('photos.pair'), buildPhotoRows({pairs}, locale)),
    ...categorySections,
  ];
};
