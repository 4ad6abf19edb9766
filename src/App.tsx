import { useFonts } from 'expo-font';
import { Fragment, useEffect, useState, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppContent } from './AppContent';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ICON_FONT } from './components/Icon';
import { LocaleProvider } from './components/LocaleProvider';
import { ThemeProvider } from './components/ThemeProvider';
import { StoresContext } from './hooks/useStores';
import { LockGate } from './screens/lock/LockGate';
import type { Services } from './services/services';
import { createStores } from './stores/createStores';
import { FONT_FILES } from './theme/fonts';

interface AppProps {
  services: Services;
  /** Wraps every screen, inside the providers. */
  Wrapper?: ComponentType<PropsWithChildren>;
}

export function App({ services, Wrapper = Fragment }: AppProps): ReactNode {
  const [stores] = useState(() => createStores(services));
  const isLoading = useStore(stores.journal, (state) => state.status === 'loading');
  // After a font error the system font is used: the journal must still open.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => stores.start(), [stores]);
  useEffect(() => {
    if (isReady) services.splashScreen.hide();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <LocaleProvider>
            <ThemeProvider>
              <Wrapper>
                <ErrorBoundary>
                  <LockGate>
                    <AppContent />
                  </LockGate>
                </ErrorBoundary>
              </Wrapper>
            </ThemeProvider>
          </LocaleProvider>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
