import {createAssistant, MAX_RECORD_CHARS} from '../../../src/services/native/assistant';

test('a phone without the module is unsupported', async () => {
  expect(await createAssistant(null).isSupported('en')).toBe(false);
  await expect(createAssistant(null).draft('', 'en')).rejects.toMatchObject({code: 'unavailable'});
});

test('support depends on the language', async () => {
  const assistant = createAssistant({supportsLanguage: async language => language !== 'pl'});
  expect([await assistant.isSupported('de'), await assistant.isSupported('pl')]).toEqual([
    true,
    false,
  ]);
});

test('a long record is cut between characters, and the question survives', async () => {
  const respond = jest.fn().mockResolvedValue(' Zwei.\n');
  const record = `${'x'.repeat(MAX_RECORD_CHARS - 1)}🔧 the rest`;

  expect(await createAssistant({respond}).ask(record, 'How many?', 'de')).toBe('Zwei.');

  const [instructions, prompt] = respond.mock.calls[0];
  expect(instructions).toContain('reply in German');
  expect(prompt).toMatch(/x🔧\n\nQuestion:\nHow many\?$/u);
});

test('a description is never cut before it is reworded', async () => {
  const respond = jest.fn().mockResolvedValue('');
  const text = 'x'.repeat(MAX_RECORD_CHARS + 1);
  await createAssistant({respond}).improve(text, 'en');
  expect(respond.mock.calls[0][1]).toContain(text);
});
