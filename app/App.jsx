import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { SettingsProvider } from './components/app/SettingsProvider';
import { ToastHost } from './components/app/ToastHost';
import { fontSources } from './constants/typography';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';

/** `runtimePromise` is the result of `createRuntime`. */
export function App({ runtimePromise }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontSources, ...Ionicons.font });
  const [runtime, setRuntime] = useState(null);

  useEffect(() => {
    runtimePromise.then(setRuntime);
  }, [runtimePromise]);

  if (!runtime || !(areFontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={runtime.services}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <SettingsProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </SettingsProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
