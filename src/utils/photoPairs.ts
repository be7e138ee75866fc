import type {Photo} from '../types/photo';

type Pairable = Pick<Photo, 'id' | 'category' | 'beforePhotoId'>;

/** The before and after pairs among these photos. A photo that has changed category is in none. */
export const findPhotoPairs = <T extends Pairable>(
  photos: readonly T[],
): [before: T, after: T][] => {
  const byId = new Map(photos.map(photo => [photo.id, photo]));
  return photos.flatMap((after): [T, T][] => {
    const before = byId.get(after.beforePhotoId ?? '');
    return before?.category === 'before' && after.category === 'after' ? [[before, after]] : [];
  });
};
