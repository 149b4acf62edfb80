import './i18n';

import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { useAppFonts } from './hooks/use-app-fonts';
import { useRestoredLanguage } from './i18n/language-preference';
import { RootNavigator } from './navigation/RootNavigator';
import type { DeviceServices } from './services/device-services';
import { AppContext, createAppScope } from './stores/app-scope';
import { SessionProvider } from './stores/SessionProvider';

interface AppProps {
  apiUrl: string;
  services: DeviceServices;
  /** Called once the first screen has rendered. */
  onReady?: () => void;
}

export function App({ apiUrl, services, onReady }: AppProps) {
  const [scope] = useState(() => createAppScope(apiUrl, services));
  const { isRestored, session, restoreSession } = useStore(scope.sessionStore);
  const areFontsReady = useAppFonts();
  const isLanguageRestored = useRestoredLanguage();
  const isReady = isRestored && areFontsReady && isLanguageRestored;

  useEffect(() => {
    void restoreSession();
  }, [restoreSession]);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;

  return (
    <AppContext value={scope}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <ErrorBoundary>
            {/* The key discards every cache, store and screen of the previous session. */}
            <SessionProvider key={session?.token} session={session}>
              <RootNavigator role={session?.account.role} />
            </SessionProvider>
            <ToastHost />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
