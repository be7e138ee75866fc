import {
  ASSISTANT_TIMEOUT,
  suggestAnswer,
  suggestDraft,
  suggestWording,
} from '../../../src/data/assistant/suggestions';
import {getLocale} from '../../../src/i18n/locale';
import {bootDevice} from '../../support/device';
import {addJob} from '../../support/records';
import {readStoredState} from '../../support/storedState';

const GERMAN = getLocale('de');

let device;
let job;

beforeEach(async () => {
  device = await bootDevice();
  job = await addJob(device, {notes: 'Key safe 4711'});
  await addJob(device, {customerName: 'Another customer'});
});

/** An assistant whose three methods are all `respond`. */
const createAssistant = respond => ({draft: respond, ask: respond, improve: respond});

const requestDraft = respond =>
  suggestDraft(device.repository, createAssistant(respond), job.id, GERMAN);
const requestAnswer = respond =>
  suggestAnswer(device.repository, createAssistant(respond), job.id, GERMAN, 'Welcher Code?');
const requestWording = respond => suggestWording(createAssistant(respond), 'klemme lose', GERMAN);

test.each([
  [
    'a draft receives this job without its private notes',
    requestDraft,
    ['Titel: Boiler service\nKunde: Acme', 'de'],
  ],
  [
    'a question receives this job with its private notes',
    requestAnswer,
    ['Titel: Boiler service\nKunde: Acme\nPrivate Notizen: Key safe 4711', 'Welcher Code?', 'de'],
  ],
  ['a rewording receives only its text', requestWording, ['klemme lose', 'de']],
])('%s', async (_description, requestSuggestion, expectedArguments) => {
  const respond = jest.fn(async () => 'Text');

  await requestSuggestion(respond);

  expect(respond.mock.calls).toEqual([expectedArguments]);
});

describe.each([
  ['a draft', requestDraft],
  ['an answer', requestAnswer],
  ['a rewording', requestWording],
])('%s', (_name, requestSuggestion) => {
  let initialState;

  beforeEach(async () => {
    initialState = await readStoredState(device);
  });

  test('is returned normalized and is not stored', async () => {
    expect(await requestSuggestion(async () => ' Zeile 1\r\nZeile 2\n')).toBe('Zeile 1\nZeile 2');
    expect(await readStoredState(device)).toEqual(initialState);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('Guardrail violation'))],
    ['is blank', async () => ' \n'],
  ])('that %s gives noSuggestion and writes nothing', async (_outcome, respond) => {
    await expect(requestSuggestion(respond)).rejects.toMatchObject({code: 'noSuggestion'});
    expect(await readStoredState(device)).toEqual(initialState);
  });

  test('that arrives after the timeout gives noSuggestion and writes nothing', async () => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
    const respondLate = async () => {
      await jest.advanceTimersByTimeAsync(ASSISTANT_TIMEOUT);
      return 'Zu spät';
    };

    const suggestion = requestSuggestion(respondLate).finally(jest.useRealTimers);

    await expect(suggestion).rejects.toMatchObject({code: 'noSuggestion'});
    expect(await readStoredState(device)).toEqual(initialState);
  });
});
