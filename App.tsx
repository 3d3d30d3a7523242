import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './src/components/theme/ThemeProvider';
import { useFontsReady } from './src/components/theme/useFontsReady';
import { ErrorScreen } from './src/screens/ErrorScreen';
import { Root } from './src/screens/Root';
import { AppContext } from './src/services/appContext';
import type { AppServices } from './src/services/appServices';
import { useLaunch } from './src/services/useLaunch';

interface Props {
  services: AppServices;
  /** Called once the first screen is drawn. */
  onReady?: () => void;
}

export function App({ services, onReady }: Props): ReactNode {
  const app = useLaunch(services);
  const ready = useFontsReady() && app !== null;
  useEffect(() => {
    if (ready) onReady?.();
  }, [ready, onReady]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <StatusBar style="auto" />
        {ready && (
          <AppContext value={app}>
            <ErrorBoundary FallbackComponent={ErrorScreen} onReset={app.newPatient}>
              <Root />
            </ErrorBoundary>
          </AppContext>
        )}
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
