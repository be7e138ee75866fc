import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {encodeDrawing, createSignatureBackground} from '../../drawing/render';
import type {Locale} from '../../i18n/locale';
import type {JobRecords} from '../../types/jobRecords';
import type {Shape} from '../../types/markup';
import {signatureSchema, type Signature} from '../../types/report';
import {requiredText} from '../inputFields';
import {readJobRecords} from '../jobs/records';
import {withTempDir} from '../tempFiles';
import {signatureTable} from '../tables';
import type {Repository} from '../repository';
import {generateFilePath} from '../writePath';
import {hashContent} from './contentHash';

export interface SignatureInput extends Pick<Signature, 'signerName' | 'role'> {
  strokes: Shape[];
}

export const createSignatureFormSchema = (
  locale: Locale,
): z.ZodType<SignatureInput, SignatureInput> =>
  signatureSchema.pick({role: true}).extend({
    signerName: requiredText(locale),
    // A dot from a stray touch is no signature.
    strokes: z
      .custom<Shape[]>()
      .refine(
        strokes => strokes.some(stroke => stroke.kind === 'pen' && stroke.points.length > 1),
        locale.t('customer.strokeRequired'),
      ),
  });

/** Signs `records`, which must be what the signer was shown. */
export const saveSignature = (
  repository: Repository,
  records: JobRecords,
  {strokes, ...signer}: SignatureInput,
  language: string,
): Promise<void> =>
  withTempDir(repository, async dir => {
    const {graphics, files} = repository.services;
    const image = {from: `${dir}/signature.png`, path: generateFilePath('signatures', 'png')};
    await files.writeBase64(
      image.from,
      encodeDrawing(createSignatureBackground(graphics.skia), strokes, 'png'),
    );
    const signature: Signature = {
      ...signer,
      id: uuid(),
      jobId: records.job.id,
      imagePath: image.path,
      signedAt: repository.now(),
      contentHash: await hashContent(repository, records),
      language,
    };
    await repository.commit([signature.jobId], sql => signatureTable.insert(sql, signature), [
      image,
    ]);
  });

export const deleteSignature = (repository: Repository, signature: Signature): Promise<void> =>
  repository.commit([signature.jobId], sql => signatureTable.remove(sql, signature.id));

/** The ids of a job's signatures that were given for other content than it has now. */
export const listOutdatedSignatureIds = async (
  repository: Repository,
  jobId: string,
): Promise<string[]> => {
  if ((await signatureTable.ofJob(repository.db, jobId)).length === 0) {
    return [];
  }
  const records = await readJobRecords(repository, jobId);
  const contentHash = await hashContent(repository, records);
  return records.signatures.filter(signed => signed.contentHash !== contentHash).map(({id}) => id);
};
