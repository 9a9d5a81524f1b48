import { createStackNavigator } from '@react-navigation/stack';
import { Button } from '../components/Button.js';
import { Page } from '../components/Screen.js';
import { ScreenLayout } from '../components/ScreenLayout.js';
import { EmptyState } from '../components/States.js';
import { AccountContext, HerdContext, useSession, useSessionActions } from '../state/useSession.js';
import { useSyncTriggers } from '../state/useSyncTriggers.js';
import { NO_HERD_SCREENS, SIGNED_OUT_SCREENS } from './account-sections/routes.js';
import { HerdNavigator } from './HerdNavigator.js';
import { STACK_OPTIONS } from './stackOptions.js';

const Stack = createStackNavigator();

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

/**
 * Starts the navigator in `children` afresh for each `name`. A navigator that directly replaces
 * another inherits its open screens, wherever the two share a route name.
 */
function NavigationScope({ name, children }) {
  return (
    <Stack.Navigator key={name} screenOptions={STACK_OPTIONS}>
      <Stack.Screen name={name}>{() => children}</Stack.Screen>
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
  useSyncTriggers(account?.scheduler);

  if (status === 'starting') return <Page />;
  if (status === 'failed') return <StartupFailure />;
  if (status === 'signedOut') {
    return (
      <NavigationScope name="SignedOut">
        <ScreenStack screens={SIGNED_OUT_SCREENS} />
      </NavigationScope>
    );
  }
  return (
    <AccountContext value={account}>
      <HerdContext value={herd}>
        <NavigationScope name={herd?.id ?? 'NoHerd'}>
          {herd ? <HerdNavigator /> : <ScreenStack screens={NO_HERD_SCREENS} />}
        </NavigationScope>
      </HerdContext>
    </AccountContext>
  );
}
