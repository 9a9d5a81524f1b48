import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Button } from '../components/Button.js';
import { Page } from '../components/Screen.js';
import { ScreenLayout } from '../components/ScreenLayout.js';
import { EmptyState } from '../components/States.js';
import { COLOR_SCHEMES, useColorSchemeName } from '../components/theme.js';
import { AccountContext, HerdContext, useSession, useSessionActions } from '../state/useSession.js';
import { useSyncTriggers } from '../state/useSyncTriggers.js';
import { NO_HERD_SCREENS, SIGNED_OUT_SCREENS } from './account-sections/routes.js';
import { HerdNavigator } from './HerdNavigator.js';
import { STACK_OPTIONS } from './stackOptions.js';

const Stack = createStackNavigator();

function buildNavigationTheme(baseTheme, colors) {
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

const NAVIGATION_THEMES = {
  light: buildNavigationTheme(DefaultTheme, COLOR_SCHEMES.light),
  dark: buildNavigationTheme(DarkTheme, COLOR_SCHEMES.dark),
};

function ScreenStack({ screens }) {
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      screenLayout={(props) => <ScreenLayout {...props} />}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function StartupFailure() {
  return (
    <Page>
      <EmptyState
        icon="alert-circle"
        title="Your records could not be opened"
        message="Nothing was erased. Check that the phone has free space and that Calfside is up to date."
      >
        <Button label="Try again" onPress={useSessionActions().start} />
      </EmptyState>
    </Page>
  );
}

export function RootNavigator() {
  const status = useSession((session) => session.status);
  const account = useSession((session) => session.account);
  const herd = useSession(({ herds, herdId }) => herds.find(({ id }) => id === herdId));
  const colorSchemeName = useColorSchemeName();
  useSyncTriggers(account?.scheduler);

  if (status === 'starting') return <Page />;
  if (status === 'failed') return <StartupFailure />;
  // Without the key, a navigator that replaces another would inherit its open screens.
  return (
    <AccountContext value={account}>
      <HerdContext value={herd}>
        <NavigationContainer
          key={herd?.id ?? status}
          theme={NAVIGATION_THEMES[colorSchemeName]}
          documentTitle={{ enabled: false }}
        >
          {herd ? (
            <HerdNavigator />
          ) : (
            <ScreenStack screens={status === 'signedOut' ? SIGNED_OUT_SCREENS : NO_HERD_SCREENS} />
          )}
        </NavigationContainer>
      </HerdContext>
    </AccountContext>
  );
}
