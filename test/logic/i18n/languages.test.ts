import {openRepository} from '../../../src/data/repository';
import {createEngine} from '../../../src/i18n/engine';
import {pickLanguage} from '../../../src/i18n/languages';
import {getLocale} from '../../../src/i18n/locale';
import {openStore} from '../../../src/redux/store';
import {createDevice} from '../../support/device';

test.each([
  [['pl-PL'], 'pl'],
  [['de_AT'], 'de'],
  [['NL'], 'nl'],
  [['uk-UA', 'fr-BE', 'de-DE'], 'fr'],
  [['ja-JP'], 'en'],
  [[], 'en'],
])('the phone languages %j select %s', (tags, expectedCode) => {
  expect(pickLanguage(tags).code).toBe(expectedCode);
});

describe('the language settings', () => {
  const launchApp = async ({services}, phoneLanguage) =>
    openStore(await openRepository(services), services.keyValue, [phoneLanguage]);

  test('follow the phone at first launch', async () => {
    const {store, saveSettings} = await launchApp(await createDevice(), 'pl-PL');
    await saveSettings({});

    expect(store.getState().settings).toMatchObject({appLanguage: 'pl', reportLanguage: 'pl'});
  });

  test('are stored separately and ignore the phone at later launches', async () => {
    const device = await createDevice();
    const firstLaunch = await launchApp(device, 'pl-PL');
    await firstLaunch.saveSettings({reportLanguage: 'de'});

    const {store, saveSettings} = await launchApp(device, 'fr-FR');
    await saveSettings({});

    expect(store.getState().settings).toMatchObject({appLanguage: 'pl', reportLanguage: 'de'});
  });
});

describe('plurals, without the native Intl.PluralRules', () => {
  test.each([
    ['pl', 0, '0 zdjęć'],
    ['pl', 1, '1 zdjęcie'],
    ['pl', 2, '2 zdjęcia'],
    ['pl', 5, '5 zdjęć'],
    ['pl', 12, '12 zdjęć'],
    ['pl', 22, '22 zdjęcia'],
    ['pl', 1002, '1002 zdjęcia'],
    ['fr', 0, '0 photo'],
    ['fr', 2, '2 photos'],
    ['nl', 2, '2 foto’s'],
  ])('%s counts %d photos as "%s"', (code, count, expectedText) => {
    expect(getLocale(code).t('photos.count', {count})).toBe(expectedText);
  });
});

test('a locale keeps its language when the app language changes', async () => {
  const appEngine = createEngine('de');
  const reportLocale = getLocale('de');

  await appEngine.changeLanguage('pl');

  expect(appEngine.t('jobs.title')).toBe('Zlecenia');
  expect(reportLocale.t('jobs.title')).toBe('Aufträge');
});

test.each(['<b>A & B</b>', '{{name}}', '$t(jobs.title)', '$& $1'])(
  'the user text %s is interpolated unchanged',
  name => {
    expect(getLocale('de').t('common.deleteNamed', {name})).toBe(`„${name}“ löschen?`);
  },
);
