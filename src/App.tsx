import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { FormattersProvider } from './components/FormattersProvider';
import { AppThemeProvider } from './components/ThemeProviders';
import { type Environment, EnvironmentContext } from './hooks/useEnvironment';
import { i18n } from './i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { createAppRuntime } from './redux/store';
import { ErrorBoundary } from './screens/Startup/ErrorBoundary';
import { StartupGate } from './screens/Startup/StartupGate';

export function App({ services, config }: Environment) {
  const environment = useMemo(() => ({ services, config }), [services, config]);
  const runtime = useMemo(
    () => createAppRuntime(services, config),
    [services, config],
  );

  useEffect(() => {
    runtime.start();
    return runtime.stop;
  }, [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <EnvironmentContext value={environment}>
          <StoreProvider store={runtime.store}>
            <I18nextProvider i18n={i18n}>
              <AppThemeProvider>
                <StartupGate onRetry={runtime.start}>
                  <ErrorBoundary>
                    <FormattersProvider>
                      <AppNavigation />
                    </FormattersProvider>
                  </ErrorBoundary>
                </StartupGate>
              </AppThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </EnvironmentContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
