import {draftChanged} from '../../../src/redux/draft';
import {openStore} from '../../../src/redux/store';
import {openRepository} from '../../../src/data/repository';
import {ServiceError} from '../../../src/services';
import {createDevice, runBeforeNextCall} from '../../support/device';

const SETTINGS_KEY = 'persist:settings';

// As stored by Chalkline 1.0.0. Every later release must read it, so never edit it.
const VERSION_1_FIELDS = {
  companyName: '"Weber Heizung"',
  technicianName: '"Jan Weber"',
  appLanguage: '"pl"',
  reportLanguage: '"de"',
  lockEnabled: 'true',
  isPro: 'true',
  purchaseToken: '"token-1"',
  lastBackupAt: '"2027-01-05T08:00:00+01:00"',
  photoLocation: 'true',
  brush: '{"tool":"pen","color":"blue","weight":"thick"}',
  _persist: '{"version":1,"rehydrated":true}',
};
const SETTINGS = {
  companyName: 'Weber Heizung',
  technicianName: 'Jan Weber',
  appLanguage: 'pl',
  reportLanguage: 'de',
  lockEnabled: true,
  isPro: true,
  purchaseToken: 'token-1',
  lastBackupAt: '2027-01-05T08:00:00+01:00',
  photoLocation: true,
  brush: {tool: 'pen', color: 'blue', weight: 'thick'},
};

let device, keyValue;

beforeEach(async () => {
  device = await createDevice();
  ({keyValue} = device.services);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const writeStoredSettings = (fields = {}) =>
  keyValue.setItem(SETTINGS_KEY, JSON.stringify({...VERSION_1_FIELDS, ...fields}));
const bootAndGetSettings = async () => (await device.boot()).getSettings();

describe('on the first launch', () => {
  test('the lock, Pro and photo location are off', async () => {
    expect(await bootAndGetSettings()).toMatchObject({
      lockEnabled: false,
      isPro: false,
      photoLocation: false,
    });
  });

  test.each([
    [['sv-SE', 'pl_PL', 'de-DE'], 'pl'],
    [['ja-JP'], 'en'],
  ])('the system languages %j select %j', async (locales, expected) => {
    const {store, saveSettings} = await openStore(
      await openRepository(device.services),
      keyValue,
      locales,
    );
    await saveSettings({});
    expect(store.getState().settings).toMatchObject({
      appLanguage: expected,
      reportLanguage: expected,
    });
  });
});

describe('reading settings', () => {
  test('accepts stored version 1', async () => {
    await writeStoredSettings();
    expect(await bootAndGetSettings()).toMatchObject(SETTINGS);
  });

  test('resets only an invalid field', async () => {
    await writeStoredSettings({companyName: '42'});
    expect(await bootAndGetSettings()).toMatchObject({...SETTINGS, companyName: null});
  });

  test('resets only a field that is not JSON', async () => {
    await writeStoredSettings({companyName: '"Web'});
    expect(await bootAndGetSettings()).toMatchObject({...SETTINGS, companyName: null});
  });

  test.each(['{"lockEnabled":"0"}', '{"lockEna', 'null'])(
    'keeps the lock on for the corrupt value %j',
    async value => {
      await keyValue.setItem(SETTINGS_KEY, value);
      expect((await bootAndGetSettings()).lockEnabled).toBe(true);
    },
  );

  test('rejects on a storage error, and a retry finds them unchanged', async () => {
    await writeStoredSettings();
    runBeforeNextCall(keyValue, 'getItem', () => Promise.reject(new ServiceError('failed')));
    await expect(device.boot()).rejects.toMatchObject({code: 'failed'});
    expect(await bootAndGetSettings()).toMatchObject(SETTINGS);
  });

  test('waits for storage that is slower than the default timeout of redux-persist', async () => {
    await writeStoredSettings();
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
    runBeforeNextCall(keyValue, 'getItem', () => jest.advanceTimersByTimeAsync(6000));
    expect(await bootAndGetSettings()).toMatchObject(SETTINGS);
  });
});

describe('saving settings', () => {
  beforeEach(() => device.boot());

  test('persists them before it resolves', async () => {
    await device.saveSettings(SETTINGS);
    expect(await keyValue.getItem(SETTINGS_KEY).then(JSON.parse)).toMatchObject(VERSION_1_FIELDS);
  });

  test('keeps both of two concurrent changes', async () => {
    await Promise.all([
      device.saveSettings({isPro: true}),
      device.saveSettings({appLanguage: 'de'}),
    ]);
    expect(await bootAndGetSettings()).toMatchObject({isPro: true, appLanguage: 'de'});
  });

  test('rejects and reverts the change on a full disk', async () => {
    device.state.diskFull = true;
    await expect(device.saveSettings({lockEnabled: true})).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(device.getSettings().lockEnabled).toBe(false);
  });

  test('logs no console error for a failure that it reports', async () => {
    const logError = jest.spyOn(console, 'error');
    device.state.diskFull = true;
    await expect(device.saveSettings({lockEnabled: true})).rejects.toThrow();
    expect(logError).not.toHaveBeenCalled();
  });

  test('succeeds on a retry after space is freed', async () => {
    device.state.diskFull = true;
    await expect(device.saveSettings({lockEnabled: true})).rejects.toThrow();
    device.state.diskFull = false;
    await device.saveSettings({lockEnabled: true});
    expect((await bootAndGetSettings()).lockEnabled).toBe(true);
  });
});

describe('a form draft', () => {
  const DRAFT = {screen: 'JobForm', params: {}, values: {title: 'Boiler ser'}};
  const saveDraft = async draft => {
    device.store.dispatch(draftChanged(draft));
    await device.flushStore();
  };
  const bootAndGetDraft = async () => (await device.boot()).store.getState().draft.form;

  beforeEach(() => device.boot());

  test('is restored at the next launch', async () => {
    await saveDraft(DRAFT);
    expect(await bootAndGetDraft()).toEqual(DRAFT);
  });

  test('is erased from storage when it is cleared', async () => {
    await saveDraft(DRAFT);
    await saveDraft(null);
    expect(await keyValue.getItem('persist:draft')).not.toContain('Boiler');
  });

  test('is dropped when it is invalid', async () => {
    await saveDraft({screen: 42});
    expect(await bootAndGetDraft()).toBeNull();
  });
});
