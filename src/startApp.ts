import type {i18n} from 'i18next';
import {finishCopies} from './data/photos/copies';
import {openRepository} from './data/repository';
import type {Runtime} from './hooks/runtime';
import {createEngine} from './i18n/engine';
import {openStore} from './redux/store';
import type {Services} from './services';

export interface AppInstance {
  runtime: Runtime;
  translations: i18n;
}

const createAppInstance = async (services: Services): Promise<AppInstance> => {
  const repository = await openRepository(services);
  const {store, saveSettings} = await openStore(
    repository,
    services.keyValue,
    services.system.locales(),
  );

  const getAppLanguage = (): string => store.getState().settings.appLanguage;
  const translations = createEngine(getAppLanguage());
  store.subscribe(() => {
    if (translations.language !== getAppLanguage()) {
      translations.changeLanguage(getAppLanguage());
    }
  });

  // Not awaited. Copies that fail are retried at the next launch.
  finishCopies(repository).catch(() => undefined);
  return {runtime: {services, repository, store, saveSettings}, translations};
};

const instances = new WeakMap<Services, Promise<AppInstance>>();

/**
 * Starts the app once per `services`, and again only after a failure. Android remounts `App` when
 * it recreates the activity, and a second start would reopen the database under a running import.
 */
export const startApp = (services: Services): Promise<AppInstance> => {
  const instance = instances.get(services) ?? createAppInstance(services);
  instances.set(services, instance);
  instance.catch(() => instances.delete(services));
  return instance;
};
