import {ServiceError} from '../errors';
import type {AssistantService} from '../pro';
import {guard} from './failures';
import type {Spec} from './specs/NativeChalklineAssistant';

// The model has about 4,000 tokens for the question and the answer together.
export const MAX_RECORD_CHARS = 6000;

// The model follows a language's English name better than its code.
const LANGUAGE_NAMES: Record<string, string> = {
  en: 'English',
  de: 'German',
  fr: 'French',
  es: 'Spanish',
  it: 'Italian',
  nl: 'Dutch',
  pl: 'Polish',
};

const TASKS = {
  draft:
    'From the job record, write the "work carried out" section of a report for the customer, in at most 150 words.',
  ask: 'Answer the question briefly from the job record. If the record does not hold the answer, say so.',
  improve: 'Reword the defect description so that it is clear and neutral. Assign no blame.',
};

const instructionsFor = (task: string, language: string): string =>
  [
    'You help a tradesperson document a job on site.',
    task,
    'Use only the facts given, and keep numbers, units and names exactly as they are.',
    'Reply with the text alone, with no heading and no Markdown.',
    `You must reply in ${LANGUAGE_NAMES[language] ?? language}.`,
  ].join(' ');

// Cut by code points, so that no emoji is left in halves.
const recordOf = (jobData: string): string =>
  `Job record:\n${Array.from(jobData).slice(0, MAX_RECORD_CHARS).join('')}`;

/** `model` is missing on Android. */
export const createAssistant = (model: Spec | null): AssistantService => {
  const respond = (task: string, prompt: string, language: string): Promise<string> =>
    guard(async () => {
      if (!model) {
        throw new ServiceError('unavailable');
      }
      return (await model.respond(instructionsFor(task, language), prompt)).trim();
    });

  return {
    isSupported: language => guard(async () => (await model?.supportsLanguage(language)) ?? false),
    draft: (jobData, language) => respond(TASKS.draft, recordOf(jobData), language),
    ask: (jobData, question, language) =>
      respond(TASKS.ask, `${recordOf(jobData)}\n\nQuestion:\n${question}`, language),
    // Never cut: applying the answer would drop the end of the user's own text.
    improve: (text, language) => respond(TASKS.improve, `Defect description:\n${text}`, language),
  };
};
