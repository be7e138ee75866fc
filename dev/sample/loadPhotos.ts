import {optionalText} from '../../src/data/inputFields.ts';
import {makeCopies} from '../../src/data/photos/copies.ts';
import {importPhoto} from '../../src/data/photos/importing.ts';
import {saveMarkup} from '../../src/data/photos/markup.ts';
import {storeOriginal} from '../../src/data/photos/store.ts';
import {DEFAULT_BRUSH} from '../../src/redux/settings.ts';
import {markupSchema} from '../../src/types/markup.ts';
import {photoSchema, type Photo} from '../../src/types/photo.ts';
import type {JobFile} from './jobFile.ts';
import {
  getAppLocale,
  getRepositoryAt,
  trySaveItem,
  withFileCopy,
  type LoadContext,
} from './loadContext.ts';

type PhotoItem = JobFile['photos'][number];

/** Indexed like the file's `photos`, with null for a refused one. */
export type LoadedPhotos = ((Photo & {file: string}) | null)[];

const addPhoto = (
  context: LoadContext,
  jobId: string,
  item: PhotoItem,
  beforePhotoId?: string,
): Promise<Photo> =>
  withFileCopy(context, item.file, async path => {
    const repository = getRepositoryAt(context, item.at);
    const target = {
      jobId,
      category: photoSchema.shape.category.parse(item.category),
      comment: optionalText(getAppLocale(context), 'comment').parse(item.comment),
    };
    if (item.source === 'library') {
      return importPhoto(repository, path, target);
    }
    const photo = await storeOriginal(repository, path, {
      ...target,
      source: 'camera',
      beforePhotoId,
    });
    await makeCopies(repository, photo.id);
    return photo;
  });

export const findPhotoId = (photos: LoadedPhotos, index?: number): string | undefined =>
  index === undefined ? undefined : photos[index]?.id;

export const loadPhotos = async (
  context: LoadContext,
  jobId: string,
  items: readonly PhotoItem[],
): Promise<LoadedPhotos> => {
  const photos: LoadedPhotos = [];
  for (const item of items) {
    const beforePhotoId = findPhotoId(photos, item.before);
    const photo = await trySaveItem(context, item.file, () =>
      addPhoto(context, jobId, item, beforePhotoId),
    );
    photos.push(photo && {...photo, file: item.file});
  }
  return photos;
};

export const loadMarkup = async (
  context: LoadContext,
  items: readonly PhotoItem[],
  photos: LoadedPhotos,
): Promise<void> => {
  const {color, weight} = DEFAULT_BRUSH;
  for (const [index, {file, arrow, markup}] of items.entries()) {
    const photoId = findPhotoId(photos, index);
    const shapes = arrow ? [...markup, {kind: 'arrow', color, weight, ...arrow}] : markup;
    if (photoId && shapes.length > 0) {
      await trySaveItem(context, file, () =>
        saveMarkup(context.repository, photoId, markupSchema.parse(shapes)),
      );
    }
  }
};
