import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import notationFont from '../assets/fonts/Bravura.otf';
import wordmarkFont from '../assets/fonts/Inter-Black.ttf';
import displayFont from '../assets/fonts/Inter-Bold.ttf';
import { FailedWriteGuard } from './components/storage/FailedWriteGuard';
import { ToastProvider } from './components/ui/ToastProvider';
import { COLORS, FONT_FAMILIES } from './constants/tokens';
import { AppContext } from './hooks/useStores';
import { Navigator } from './navigation/Navigator';
import { ErrorScreen } from './screens/ErrorScreen';
import { createI18n } from './services/i18n';
import type { Services } from './services/types';
import { createStores, loadStores, type Stores } from './store/createStores';
import { connectDevice } from './store/device/connectDevice';

const FONTS = {
  [FONT_FAMILIES.display]: displayFont,
  [FONT_FAMILIES.wordmark]: wordmarkFont,
  [FONT_FAMILIES.notation]: notationFont,
  // The icon library would load its font only after the first render, leaving Play blank.
  Ionicons: iconFont,
};

interface AppInstance {
  App: ComponentType;
  stores: Stores;
  /** Resolves once stored state has been read. */
  storesLoaded: Promise<void>;
}

export function createApp(services: Services): AppInstance {
  void SplashScreen.preventAutoHideAsync();
  const stores = createStores(services);
  const i18n = createI18n();
  const KeyListener = services.device.keys.Listener;
  const context = { stores, device: services.device };
  const { handleAppClosed } = connectDevice(services.device, stores, i18n);
  const storesLoaded = loadStores(stores);

  function App(): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const [areStoresLoaded, setAreStoresLoaded] = useState(false);

    useEffect(() => {
      void storesLoaded.then(() => setAreStoresLoaded(true));
    }, []);

    // Android keeps the process after a swipe from recents and only unmounts the root view.
    useEffect(() => handleAppClosed, []);

    // After a font error the system face takes over; the metronome must still open.
    if (!areStoresLoaded || !(areFontsLoaded || fontError)) return null;

    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.screen }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <I18nextProvider i18n={i18n}>
              <AppContext value={context}>
                <StatusBar style="light" />
                <FailedWriteGuard />
                {/* The app stays usable without pedals. */}
                <ErrorBoundary fallback={null}>
                  <KeyListener />
                </ErrorBoundary>
                <ErrorBoundary FallbackComponent={ErrorScreen}>
                  <ToastProvider>
                    <Navigator onReady={SplashScreen.hide} />
                  </ToastProvider>
                </ErrorBoundary>
              </AppContext>
            </I18nextProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, stores, storesLoaded };
}
