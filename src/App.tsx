import '../global.css';
import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashFallback } from '@/components/containers/CrashFallback';
import { AccountGate } from '@/components/session/AccountGate';
import { AppLockGate } from '@/components/settings/AppLockGate';
import { DependenciesContext } from '@/context/dependencies';
import { ThemeProvider } from '@/context/theme';
import { ToastProvider } from '@/context/toast';
import type { Dependencies } from '@/dependencies';
import { useDeviceState } from '@/hooks/use-device-state';
import { RootNavigator } from '@/navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

const fonts = {
  Montserrat_400Regular,
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
};

export function App({ dependencies }: { dependencies: Dependencies }) {
  const { store, i18n, queryClient, queryPersistence, outbox, crashReporter, restoration } =
    dependencies;
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => void restoration.finally(() => setIsRestored(true)), [restoration]);
  useDeviceState(dependencies.connectivity);

  if (!isRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={queryPersistence}
            onSuccess={outbox.applyPendingEntries}
          >
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <ThemeProvider>
                    <AppLockGate>
                      <ErrorBoundary
                        FallbackComponent={CrashFallback}
                        onError={(error) => crashReporter.recordError(error)}
                      >
                        <ToastProvider>
                          <AccountGate>
                            <RootNavigator />
                          </AccountGate>
                        </ToastProvider>
                      </ErrorBoundary>
                    </AppLockGate>
                  </ThemeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </PersistQueryClientProvider>
        </I18nextProvider>
      </StoreProvider>
    </DependenciesContext>
  );
}
