import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { ScreenLayout } from '../components/ScreenLayout.js';
import { TabBar } from '../components/TabBar.js';
import { TabBarVisibleContext } from '../components/useBottomClearance.js';
import { loadDraft } from '../state/drafts.js';
import { useAccount, useHerd } from '../state/useSession.js';
import { FULL_SCREENS, SCREENS, TABS } from './routes.js';
import { STACK_OPTIONS } from './stackOptions.js';
import { TABS_ROUTE_NAME } from './tabRoutes.js';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

function renderScreenLayout({ route, navigation, children }) {
  return (
    <TabBarVisibleContext value={!FULL_SCREENS[route.name]}>
      <ScreenLayout route={route} navigation={navigation}>
        {children}
      </ScreenLayout>
    </TabBarVisibleContext>
  );
}

/** Reopens the form that was half filled when the app was killed. */
function useDraftRestoration() {
  const navigation = useNavigation();
  const { store } = useAccount();
  const herdId = useHerd().id;
  useEffect(() => {
    loadDraft(store, herdId).then((draft) => {
      if (draft) navigation.navigate(draft.route.name, { ...draft.route.params, draft });
    });
  }, [navigation, store, herdId]);
}

/** Takes the place of the navigator's own bar, and hands its `navigation` to the floating one. */
function TabNavigationHandle({ ref, navigation }) {
  useImperativeHandle(ref, () => navigation);
  return null;
}

function Tabs({ navigationRef }) {
  useDraftRestoration();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={({ navigation }) => (
        <TabNavigationHandle ref={navigationRef} navigation={navigation} />
      )}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function FloatingTabBar({ selectedName, isHidden, stackNavigation, tabNavigationRef }) {
  function selectTab(name) {
    const tabNavigation = tabNavigationRef.current;
    const { key, params } = tabNavigation.getState().routes.find((route) => route.name === name);
    tabNavigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (stackNavigation.getState().index > 0) stackNavigation.popToTop();
    tabNavigation.jumpTo(name, params);
  }

  return (
    <TabBar tabs={TABS} selectedName={selectedName} isHidden={isHidden} onSelect={selectTab} />
  );
}

/** One stack of screens on top of the tabs. The tab bar floats over both. */
export function HerdNavigator() {
  const tabNavigationRef = useRef(null);

  function renderLayout({ state, navigation, children }) {
    return (
      <>
        {children}
        <FloatingTabBar
          selectedName={getFocusedRouteNameFromRoute(state.routes[0]) ?? TABS[0].name}
          isHidden={state.routes[state.index].name in FULL_SCREENS}
          stackNavigation={navigation}
          tabNavigationRef={tabNavigationRef}
        />
      </>
    );
  }

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} layout={renderLayout}>
      <Stack.Screen name={TABS_ROUTE_NAME}>
        {() => <Tabs navigationRef={tabNavigationRef} />}
      </Stack.Screen>
      <Stack.Group screenLayout={renderScreenLayout}>
        {Object.entries({ ...SCREENS, ...FULL_SCREENS }).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
