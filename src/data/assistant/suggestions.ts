import type {Locale} from '../../i18n/locale';
import {serializeJobAsText} from '../../reports/plainText';
import type {AssistantService} from '../../services';
import {normalizeText} from '../../utils/text';
import {withTimeout} from '../../utils/timeout';
import {readJobRecords} from '../jobs/records';
import {DomainError} from '../domainError';
import type {Repository} from '../repository';

export const ASSISTANT_TIMEOUT = 30_000;

/** A failure, a refusal, an empty answer and a late one all end the same way. Nothing here writes. */
const suggestion = async (request: () => Promise<string>): Promise<string> => {
  const text = await withTimeout(request().then(normalizeText), ASSISTANT_TIMEOUT).catch(() => '');
  if (!text) {
    throw new DomainError('noSuggestion');
  }
  return text;
};

/** A text for the customer, so the private notes stay out of it. */
export const suggestDraft = (
  repository: Repository,
  assistant: AssistantService,
  jobId: string,
  locale: Locale,
): Promise<string> =>
  suggestion(async () =>
    assistant.draft(
      serializeJobAsText(await readJobRecords(repository, jobId), locale, repository.now()),
      locale.language.code,
    ),
  );

/** An answer for the technician, who may well ask for the key-safe code. */
export const suggestAnswer = (
  repository: Repository,
  assistant: AssistantService,
  jobId: string,
  locale: Locale,
  question: string,
): Promise<string> =>
  suggestion(async () => {
    const records = await readJobRecords(repository, jobId);
    const jobData = serializeJobAsText(records, locale, repository.now(), [
      [locale.t('job.notes'), records.job.notes],
    ]);
    return assistant.ask(jobData, question, locale.language.code);
  });

export const suggestWording = (
  assistant: AssistantService,
  text: string,
  locale: Locale,
): Promise<string> => suggestion(async () => assistant.improve(text, locale.language.code));
