import {encodeDrawing, loadBackground} from '../../drawing/render';
import {markupSchema, type Shape} from '../../types/markup';
import {DomainError} from '../domainError';
import {withTempDir} from '../tempFiles';
import {photoTable} from '../tables';
import type {Repository} from '../repository';
import type {NewFile} from '../writePath';
import {asCopy, makeSmallCopies} from './copies';

const paintWorkingCopy = async (
  repository: Repository,
  base: string,
  shapes: readonly Shape[],
  target: string,
): Promise<NewFile> => {
  const {graphics, files} = repository.services;
  const background = await loadBackground(graphics, base);
  try {
    await files.writeBase64(target, encodeDrawing(background, shapes, 'jpeg'));
    return asCopy(target);
  } finally {
    background.image?.dispose();
  }
};

/**
 * Paints a new working copy from the clean base, so saving again loses nothing,
 * and renews the small copies. No shapes is Reset. The original is not opened.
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
    const {jobId, basePath} = await photoTable.get(repository.db, photoId);
    if (basePath === null) {
      throw new DomainError('undecodable');
    }
    const base = repository.resolvePath(basePath);

    await withTempDir(repository, async dir => {
      const working =
        markup.length > 0
          ? await paintWorkingCopy(repository, base, markup, `${dir}/working.jpg`)
          : null;
      const [report, thumb] = await makeSmallCopies(repository, working?.from ?? base);
      await repository.commit(
        [jobId],
        async sql => {
          await photoTable.get(sql, photoId);
          await photoTable.update(sql, photoId, {
            markup,
            workingPath: working?.path ?? null,
            reportPath: report.path,
            thumbPath: thumb.path,
          });
        },
        working ? [working, report, thumb] : [report, thumb],
      );
    });
  });
