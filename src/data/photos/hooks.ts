import {createQueryHook, PHOTO_QUERY, sameJob} from '../cache';
import {photoTable} from '../tables';
import {selectTiles} from './tiles';

export const usePhotoTiles = createQueryHook(
  'photoTiles',
  (repository, jobId: string) => selectTiles(repository.db, jobId),
  sameJob,
);

export const usePhoto = createQueryHook(
  PHOTO_QUERY,
  (repository, {photoId}: {jobId: string; photoId: string}) =>
    photoTable.get(repository.db, photoId),
  ({jobId}) => jobId,
);
