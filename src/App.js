import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationSheet } from './components/ConfirmationSheet.js';
import { layoutStyles } from './components/Layout.js';
import { COLOR_SCHEMES, ColorSchemeContext } from './components/theme.js';
import { Toasts } from './components/Toasts.js';
import { RootNavigator } from './screens/RootNavigator.js';
import { ServicesContext } from './state/services.js';
import { SessionContext } from './state/useSession.js';

function buildNavigationTheme(baseTheme, colors) {
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

const NAVIGATION_THEMES = {
  light: buildNavigationTheme(DefaultTheme, COLOR_SCHEMES.light),
  dark: buildNavigationTheme(DarkTheme, COLOR_SCHEMES.dark),
};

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
              <NavigationContainer
                theme={NAVIGATION_THEMES[colorScheme]}
                documentTitle={{ enabled: false }}
              >
                <RootNavigator />
                <ConfirmationSheet />
                <Toasts />
              </NavigationContainer>
              <StatusBar style="auto" />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ColorSchemeContext>
      </SessionContext>
    </ServicesContext>
  );
}
