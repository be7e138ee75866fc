import type {i18n} from 'i18next';
import {useEffect, useState, type FC, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {RenderErrorBoundary} from './src/components/ui';
import {finishCopies} from './src/data/photos/copies';
import {openRepository} from './src/data/repository';
import {RuntimeContext, type Runtime} from './src/hooks/runtime';
import {createEngine} from './src/i18n/engine';
import {pickLanguage} from './src/i18n/languages';
import {getLocale} from './src/i18n/locale';
import AppShell from './src/navigation/AppShell';
import LockGate from './src/screens/lock/LockGate';
import ErrorScreen from './src/screens/shared/ErrorScreen';
import {openStore} from './src/redux/store';
import type {Services} from './src/services';
import {colors} from './src/theme';

interface Started {
  runtime: Runtime;
  translations: i18n;
}

const start = async (services: Services): Promise<Started> => {
  const repository = await openRepository(services);
  const {store, saveSettings} = await openStore(
    repository,
    services.keyValue,
    services.system.locales(),
  );

  const appLanguage = (): string => store.getState().settings.appLanguage;
  const translations = createEngine(appLanguage());
  store.subscribe(() => {
    if (translations.language !== appLanguage()) {
      translations.changeLanguage(appLanguage());
    }
  });

  // In the background. What it cannot finish is tried again at the next launch.
  finishCopies(repository).catch(() => undefined);
  return {runtime: {services, repository, store, saveSettings}, translations};
};

interface Props {
  services: Services;
}

const App: FC<Props> = ({services}) => {
  const [started, setStarted] = useState<Started>();
  const [failure, setFailure] = useState<{error: unknown}>();
  useEffect(() => {
    if (!failure) {
      start(services).then(setStarted, error => setFailure({error}));
    }
  }, [services, failure]);

  const trouble = (retry: () => void): ReactElement => (
    <ErrorScreen
      locale={getLocale(
        started?.translations.language ?? pickLanguage(services.system.locales()).code,
      )}
      error={failure?.error}
      onRetry={retry}
    />
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        {failure && trouble(() => setFailure(undefined))}
        {started && (
          <RenderErrorBoundary fallback={trouble}>
            <Provider store={started.runtime.store}>
              <I18nextProvider i18n={started.translations}>
                <RuntimeContext value={started.runtime}>
                  <LockGate>
                    <AppShell />
                  </LockGate>
                </RuntimeContext>
              </I18nextProvider>
            </Provider>
          </RenderErrorBoundary>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.pageTop},
});

export default App;
