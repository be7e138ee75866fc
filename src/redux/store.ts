import {configureStore, type Reducer, type Store} from '@reduxjs/toolkit';
import {
  FLUSH,
  getStoredState,
  PERSIST,
  persistReducer,
  persistStore,
  REGISTER,
} from 'redux-persist';
import {cache, invalidate} from '../data/cache';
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

/** Rejects if the storage cannot be read, and has then written nothing. */
export const openStore = async (
  repository: Repository,
  storage: KeyValueService,
  locales: readonly string[],
): Promise<OpenStore> => {
  const writeErrors = new Map<string, unknown>();

  // Left to read by itself, redux-persist takes a slow or failed read for a first
  // launch, and writes the defaults over the lock and Pro. So it is handed the result.
  const persisted = async <S extends object>(
    key: string,
    reducerFrom: (stored: object | undefined) => Reducer<S>,
  ): Promise<Reducer<S>> => {
    const stored = await getStoredState({key, storage}).catch(error =>
      // Text that is no JSON will be none on a retry either.
      error instanceof SyntaxError ? {} : Promise.reject(error),
    );
    const config = {
      key,
      storage,
      version: STORED_VERSION,
      timeout: 0,
      getStoredState: async () => undefined,
      writeFailHandler: (error: unknown) => writeErrors.set(key, error),
    };
    return persistReducer(config, reducerFrom(stored)) as unknown as Reducer<S>;
  };

  const language = pickLanguage(locales).code;
  const store = configureStore({
    reducer: {
      settings: await persisted('settings', stored =>
        createSettingsReducer(readSettings(stored, language)),
      ),
      draft: await persisted('draft', stored => createDraftReducer(readDraft(stored))),
      [cache.reducerPath]: cache.reducer,
    },
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: {repository}},
        // The cache holds whole jobs, which these checks would walk at every action.
        immutableCheck: {ignoredPaths: [cache.reducerPath]},
        serializableCheck: {
          ignoredPaths: [cache.reducerPath],
          ignoredActions: [FLUSH, PERSIST, REGISTER],
        },
      }).concat(cache.middleware),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>(resolve => {
    const started = persistStore(store, null, () => resolve(started));
  });
  repository.onChange(scope => store.dispatch(invalidate(scope)));

  const enqueue = createQueue();
  const saveSettings = (change: Partial<Settings>): Promise<void> =>
    enqueue(async () => {
      const before = store.getState().settings;
      writeErrors.delete('settings');
      store.dispatch(settingsChanged(change));
      await persistor.flush();
      if (writeErrors.has('settings')) {
        const error = writeErrors.get('settings');
        store.dispatch(settingsChanged(before));
        await persistor.flush();
        throw error;
      }
    });

  // On a full disk they stay pending, and the app still opens.
  await applyPendingSettings(repository, saveSettings).catch(() => undefined);
  return {store, saveSettings};
};
