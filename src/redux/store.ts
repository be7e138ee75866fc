import {configureStore, type Reducer, type Store} from '@reduxjs/toolkit';
import {FLUSH, KEY_PREFIX, PERSIST, persistReducer, persistStore, REGISTER} from 'redux-persist';
import {cache, invalidateScope} from '../data/cache';
import {applyPendingSettings} from '../data/settings/pending';
import type {Repository} from '../data/repository';
import {pickLanguage} from '../i18n/languages';
import type {KeyValueService} from '../services';
import {createQueue} from '../utils/queue';
import {createDraftReducer, readDraft, type DraftState} from './draft';
import {createSettingsReducer, readSettings, settingsChanged, type Settings} from './settings';

export interface StoreState {
  settings: Settings;
  draft: DraftState;
}

export interface OpenStore {
  store: Store<StoreState>;
  /** Resolves once the change is on disk. If that fails, the change is taken back and it rejects. */
  saveSettings(change: Partial<Settings>): Promise<void>;
}

const STORED_VERSION = 1;
const SETTINGS_STORAGE_KEY = `${KEY_PREFIX}settings`;
// The development checks measure wall time, and a busy CPU exceeds their default of 32 ms.
const SLOW_CHECK_THRESHOLD_MS = 500;

const tryParseJson = (text: unknown): unknown => {
  try {
    return JSON.parse(String(text));
  } catch {
    return undefined;
  }
};

/**
 * Reads redux-persist's format, an object of JSON strings. Unlike its `getStoredState`, a corrupt
 * field becomes undefined and the other fields are kept. Undefined if `key` was never written.
 */
const readStoredFields = async (
  storage: KeyValueService,
  key: string,
): Promise<object | undefined> => {
  const text = await storage.getItem(KEY_PREFIX + key);
  if (text === null) {
    return undefined;
  }
  const fields = Object.entries(tryParseJson(text) ?? {});
  return Object.fromEntries(fields.map(([name, json]) => [name, tryParseJson(json)]));
};

/** Rejects if the storage cannot be read, and has then written nothing. */
export const openStore = async (
  repository: Repository,
  storage: KeyValueService,
  locales: readonly string[],
): Promise<OpenStore> => {
  // redux-persist logs a failed write and resolves `flush`, so errors are recorded by storage key.
  const writeErrors = new Map<string, unknown>();
  const recordingStorage: KeyValueService = {
    ...storage,
    setItem: (storageKey, value) =>
      storage.setItem(storageKey, value).catch((error: unknown) => {
        writeErrors.set(storageKey, error);
      }),
  };

  // redux-persist treats a slow or failed read as a first launch and overwrites the lock and Pro
  // with defaults. The stored fields are therefore read here and become the initial state.
  const createPersistedReducer = async <S extends object>(
    key: string,
    createReducer: (stored: object | undefined) => Reducer<S>,
  ): Promise<Reducer<S>> => {
    const stored = await readStoredFields(storage, key);
    const config = {
      key,
      storage: recordingStorage,
      version: STORED_VERSION,
      timeout: 0,
      getStoredState: async () => undefined,
    };
    return persistReducer(config, createReducer(stored)) as unknown as Reducer<S>;
  };

  const language = pickLanguage(locales).code;
  const store = configureStore({
    reducer: {
      settings: await createPersistedReducer('settings', stored =>
        createSettingsReducer(readSettings(stored, language)),
      ),
      draft: await createPersistedReducer('draft', stored => createDraftReducer(readDraft(stored))),
      [cache.reducerPath]: cache.reducer,
    },
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: {repository}},
        // The cache holds whole jobs, which these checks would walk at every action.
        immutableCheck: {ignoredPaths: [cache.reducerPath], warnAfter: SLOW_CHECK_THRESHOLD_MS},
        serializableCheck: {
          ignoredPaths: [cache.reducerPath],
          ignoredActions: [FLUSH, PERSIST, REGISTER],
          warnAfter: SLOW_CHECK_THRESHOLD_MS,
        },
      }).concat(cache.middleware),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>(resolve => {
    const started = persistStore(store, null, () => resolve(started));
  });
  repository.onChange(scope => store.dispatch(invalidateScope(scope)));

  const enqueue = createQueue();
  const saveSettings = (change: Partial<Settings>): Promise<void> =>
    enqueue(async () => {
      const previous = store.getState().settings;
      writeErrors.delete(SETTINGS_STORAGE_KEY);
      store.dispatch(settingsChanged(change));
      await persistor.flush();
      if (writeErrors.has(SETTINGS_STORAGE_KEY)) {
        const error = writeErrors.get(SETTINGS_STORAGE_KEY);
        store.dispatch(settingsChanged(previous));
        await persistor.flush();
        throw error;
      }
    });

  // On a full disk the settings stay pending, and the launch continues.
  await applyPendingSettings(repository, saveSettings).catch(() => undefined);
  return {store, saveSettings};
};
