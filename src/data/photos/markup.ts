import {markupSchema, type Shape} from '../../types/markup';
import {DomainError} from '../domainError';
import {photoTable} from '../tables';
import type {Repository} from '../repository';
import {commitCopies, renderCopies} from './copies';

/**
 * Replaces the working copy, report copy and thumbnail. They are rendered from the base copy, so
 * repeated saves lose no quality and the original is not opened. Empty `markup` is Reset.
 */
export const saveMarkup = (
  repository: Repository,
  photoId: string,
  markup: Shape[],
): Promise<void> =>
  repository.imageQueue(async () => {
    if (!markupSchema.safeParse(markup).success) {
      throw new DomainError('tooMuchMarkup');
    }
    const photo = await photoTable.get(repository.db, photoId);
    if (photo.basePath === null) {
      throw new DomainError('undecodable');
    }
    const copies = await renderCopies(repository, repository.resolvePath(photo.basePath), markup);
    await commitCopies(repository, photo, copies);
  });
