import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from './theme.js';

/** True under a screen over which the tab bar floats. */
export const TabBarVisibleContext = createContext(false);

export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** The height at the bottom of the screen that the tab bar or the home indicator covers. */
export function useBottomClearance() {
  const tabBarOffset = useTabBarOffset();
  return useContext(TabBarVisibleContext) ? tabBarOffset + SIZES.tabBarHeight : tabBarOffset;
}
