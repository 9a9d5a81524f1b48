import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationSheet } from './components/ConfirmationSheet.js';
import { layoutStyles } from './components/Layout.js';
import { TapBlocker } from './components/TapBlocker.js';
import { ColorSchemeContext } from './components/theme.js';
import { Toasts } from './components/Toasts.js';
import { RootNavigator } from './screens/RootNavigator.js';
import { ServicesContext } from './state/services.js';
import { SessionContext } from './state/useSession.js';

/** The entry point builds `services`, and `session` from them, which its background task shares. */
export function App({ services, session }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    session.actions.start();
  }, [session]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <ColorSchemeContext value={colorScheme}>
          <GestureHandlerRootView style={layoutStyles.fill}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <RootNavigator />
              <ConfirmationSheet />
              <Toasts />
              <TapBlocker />
              <StatusBar style="auto" />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ColorSchemeContext>
      </SessionContext>
    </ServicesContext>
  );
}
