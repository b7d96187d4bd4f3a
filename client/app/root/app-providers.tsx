import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { OverlayProvider } from '@/components/overlay/overlay-provider';
import { EnvironmentContext, type Environment } from '@/services/environment';
import { createStore } from '@/store/create-store';

import { AppearanceProvider } from './appearance-provider';
import { ConnectivityMonitor } from './connectivity-monitor';
import { ErrorBoundary } from './error-boundary';

export function AppProviders({
  device,
  serverUrl,
  children,
}: PropsWithChildren<Environment>): ReactNode {
  const [environment] = useState({ device, serverUrl });
  const [{ store, persistor }] = useState(() => createStore(environment));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <EnvironmentContext value={environment}>
            <StoreProvider store={store}>
              <ConnectivityMonitor />
              <PersistGate persistor={persistor}>
                <AppearanceProvider persistor={persistor}>
                  <ErrorBoundary>
                    <OverlayProvider>{children}</OverlayProvider>
                  </ErrorBoundary>
                </AppearanceProvider>
              </PersistGate>
            </StoreProvider>
          </EnvironmentContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
