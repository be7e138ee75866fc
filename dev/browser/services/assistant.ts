import {ASSISTANT_TIMEOUT} from '../../../src/data/assistant/suggestions.ts';
import {ServiceError, type AssistantService} from '../../../src/services/index.ts';
import {deviceState} from '../stateStore.ts';
import {waitMs} from './delay.ts';

type Introductions = Record<'draft' | 'answer' | 'wording', string>;

const INTRODUCTIONS: Record<string, Introductions> = {
  en: {
    draft: 'The following work was carried out on site.',
    answer: 'The job records show:',
    wording: 'Found during inspection:',
  },
  de: {
    draft: 'Folgende Arbeiten wurden vor Ort ausgeführt.',
    answer: 'Im Auftrag ist vermerkt:',
    wording: 'Bei der Prüfung festgestellt:',
  },
  fr: {
    draft: 'Les travaux suivants ont été réalisés sur place.',
    answer: 'Le dossier indique :',
    wording: 'Constaté lors du contrôle :',
  },
  es: {
    draft: 'Se han realizado los siguientes trabajos.',
    answer: 'En el trabajo consta:',
    wording: 'Detectado durante la revisión:',
  },
  it: {
    draft: 'Sul posto sono stati eseguiti i seguenti lavori.',
    answer: 'Dai dati risulta:',
    wording: 'Rilevato durante il controllo:',
  },
  nl: {
    draft: 'De volgende werkzaamheden zijn ter plaatse uitgevoerd.',
    answer: 'In de opdracht staat:',
    wording: 'Vastgesteld bij de controle:',
  },
  pl: {
    draft: 'Na miejscu wykonano następujące prace.',
    answer: 'W zleceniu zapisano:',
    wording: 'Podczas kontroli stwierdzono:',
  },
};

const RESPONSE_DELAY_MS = 300;
const LATE_RESPONSE_DELAY_MS = ASSISTANT_TIMEOUT + 1000;
const SUMMARY_SECTION_COUNT = 2;

/** A section of `jobData` is a `Label: value` line with the list items that follow it. */
const splitSections = (jobData: string): string[] => jobData.split(/\n(?!- )/);

/** The title, the customer and every list. */
const summarizeJob = (jobData: string): string =>
  splitSections(jobData)
    .filter((section, index) => index < SUMMARY_SECTION_COUNT || section.includes('\n- '))
    .join('\n');

/** The sections that contain a word of `question`, or else the summary. */
const findAnswer = (jobData: string, question: string): string => {
  const keywords = question.toLowerCase().match(/\p{L}{4,}/gu) ?? [];
  const matches = splitSections(jobData).filter(section =>
    keywords.some(keyword => section.toLowerCase().includes(keyword)),
  );
  return matches.join('\n') || summarizeJob(jobData);
};

const generateText = async (
  kind: keyof Introductions,
  language: string,
  body: string,
): Promise<string> => {
  const behaviour = deviceState.getValue().assistant;
  const introduction = INTRODUCTIONS[language]?.[kind];
  await waitMs(behaviour === 'late' ? LATE_RESPONSE_DELAY_MS : RESPONSE_DELAY_MS);
  if (behaviour === 'fails' || behaviour === 'unsupported' || !introduction) {
    throw new ServiceError(
      'failed',
      `No text for assistant "${behaviour}" in language "${language}"`,
    );
  }
  return `${introduction}\n${body}`;
};

export const assistant: AssistantService = {
  isSupported: async language =>
    deviceState.getValue().assistant !== 'unsupported' && language in INTRODUCTIONS,
  draft: (jobData, language) => generateText('draft', language, summarizeJob(jobData)),
  ask: (jobData, question, language) =>
    generateText('answer', language, findAnswer(jobData, question)),
  improve: (text, language) => generateText('wording', language, text),
};
