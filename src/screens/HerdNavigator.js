import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { ScreenLayout } from '../components/ScreenLayout.js';
import { TabBar } from '../components/TabBar.js';
import { TabBarVisibleContext } from '../components/useBottomClearance.js';
import { loadDraft } from '../state/drafts.js';
import { useAccount, useHerd } from '../state/useSession.js';
import { FULL_SCREENS, SCREENS, TABS } from './routes.js';
import { STACK_OPTIONS } from './stackOptions.js';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

function renderScreenLayout({ route, navigation, children }) {
  return (
    <TabBarVisibleContext value={!FULL_SCREENS[route.name]}>
      <ScreenLayout navigation={navigation}>{children}</ScreenLayout>
    </TabBarVisibleContext>
  );
}

/** Reopens the form that was half filled when the app was killed. */
function useDraftRestoration(navigation, isFirstTab) {
  const { store } = useAccount();
  const herdId = useHerd().id;
  useEffect(() => {
    if (!isFirstTab) return;
    loadDraft(store, herdId).then((draft) => {
      if (!draft) return;
      const { name, params } = draft.route;
      navigation.navigate(TABS[0].name, {
        screen: name,
        params: { ...params, draft },
        initial: false,
      });
    });
  }, [navigation, isFirstTab, store, herdId]);
}

/** Every tab can open every screen, so following a link never changes tab. */
function TabStack({ route, navigation }) {
  const tab = TABS.find(({ name }) => name === route.name);
  useDraftRestoration(navigation, tab === TABS[0]);
  return (
    <Stack.Navigator
      initialRouteName={tab.screenName}
      screenOptions={STACK_OPTIONS}
      screenLayout={renderScreenLayout}
    >
      {Object.entries({ ...SCREENS, ...FULL_SCREENS }).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function renderTabBar({ state, navigation }) {
  const focusedTab = state.routes[state.index];
  if (FULL_SCREENS[getFocusedRouteNameFromRoute(focusedTab)]) return null;

  function selectTab(name) {
    const { key } = state.routes.find((route) => route.name === name);
    // The focused tab's stack handles this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (name !== focusedTab.name) navigation.navigate(name);
  }

  return <TabBar tabs={TABS} selectedName={focusedTab.name} onSelect={selectTab} />;
}

export function HerdNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, popToTopOnBlur: true }}
      tabBar={renderTabBar}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tab.Navigator>
  );
}
