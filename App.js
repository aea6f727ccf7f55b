import { useFonts } from 'expo-font';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import BackgroundTasks from './components/app/BackgroundTasks';
import ErrorBoundary from './components/app/ErrorBoundary';
import { FONT_ASSETS } from './components/ui/theme';
import ThemeProvider from './components/ui/ThemeProvider';
import ToastHost from './components/ui/ToastHost';
import { NowProvider } from './context/NowContext';
import { ServicesProvider } from './context/ServicesContext';
import { ToastProvider } from './context/ToastContext';
import Navigation from './navigation/Navigation';
import { createAppStore } from './util/state/store';

/** @param {{ services: import('./context/ServicesContext').Services }} props */
export default function App({ services }) {
  const [{ store, persistor, saveState }] = useState(() => createAppStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider value={services}>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <NowProvider>
                <ToastProvider>
                  <ThemeProvider>
                    <BackgroundTasks saveState={saveState} />
                    <ErrorBoundary>
                      <Navigation />
                    </ErrorBoundary>
                    <ToastHost />
                  </ThemeProvider>
                </ToastProvider>
              </NowProvider>
            </PersistGate>
          </StoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
