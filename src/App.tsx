import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { ToastHost } from '@/components/common/ToastHost';
import { AppContext } from '@/contexts/AppContext';
import { LanguageProvider } from '@/contexts/LanguageProvider';
import { ThemeProvider } from '@/contexts/ThemeProvider';
import { useLaunch } from '@/hooks/useLaunch';
import { createI18n } from '@/i18n/createI18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/contexts/AppServices';
import { createAppStores } from '@/stores/createAppStores';

interface AppProps {
  services: AppServices;
}

interface RestartProps {
  onRestart: () => void;
}

/** A restart discards every store and reloads the user's data from the database. */
export function App({ services }: AppProps): ReactElement {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppInstance
          key={restartCount}
          services={services}
          onRestart={() => setRestartCount(restartCount + 1)}
        />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppInstance({ services, onRestart }: AppProps & RestartProps): ReactElement {
  const [i18n] = useState(() => createI18n('en'));
  const [context] = useState(() => ({ services, stores: createAppStores(services, i18n) }));
  return (
    <AppContext value={context}>
      <LanguageProvider i18n={i18n}>
        <ThemeProvider>
          <AppContent onRestart={onRestart} />
        </ThemeProvider>
      </LanguageProvider>
    </AppContext>
  );
}

function AppContent({ onRestart }: RestartProps): ReactElement | null {
  const isReady = useLaunch();
  if (!isReady) return null;
  return (
    <ErrorBoundary onRestart={onRestart}>
      <RootNavigator />
      <ToastHost />
    </ErrorBoundary>
  );
}
