import {useEffect, useState, type FC, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {RenderErrorBoundary} from './src/components/ui';
import {RuntimeContext} from './src/hooks/runtime';
import {pickLanguage} from './src/i18n/languages';
import {getLocale} from './src/i18n/locale';
import AppShell from './src/navigation/AppShell';
import LockGate from './src/screens/lock/LockGate';
import ErrorScreen from './src/screens/shared/ErrorScreen';
import type {Services} from './src/services';
import {startApp, type AppInstance} from './src/startApp';
import {colors} from './src/theme';

interface Props {
  services: Services;
}

const App: FC<Props> = ({services}) => {
  const [instance, setInstance] = useState<AppInstance>();
  const [failure, setFailure] = useState<{error: unknown}>();
  useEffect(() => {
    if (!failure) {
      startApp(services).then(setInstance, error => setFailure({error}));
    }
  }, [services, failure]);

  const renderError = (retry: () => void): ReactElement => (
    <ErrorScreen
      locale={getLocale(
        instance?.translations.language ?? pickLanguage(services.system.locales()).code,
      )}
      error={failure?.error}
      onRetry={retry}
    />
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        {failure && renderError(() => setFailure(undefined))}
        {instance && (
          <RenderErrorBoundary fallback={renderError}>
            <Provider store={instance.runtime.store}>
              <I18nextProvider i18n={instance.translations}>
                <RuntimeContext value={instance.runtime}>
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
