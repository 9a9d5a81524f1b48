export const TABS_ROUTE_NAME = 'Tabs';

/** Closes any open screens, and shows the tab `name` with `params`. */
export function openTab(navigation, name, params) {
  navigation.navigate(TABS_ROUTE_NAME, { screen: name, params }, { pop: true });
}
