import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAccount } from '../state/useSession.js';
import { SIZES, useColors } from './theme.js';
import { useBottomClearance } from './useBottomClearance.js';

const FLOATING_ACTION_CLEARANCE = 62;

/** Props that scroll views and lists share: gutters, room for the tab bar, and pull to sync. */
export function useScrollProps({ isRefreshable, hasFloatingAction }) {
  const account = useAccount();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom =
    useBottomClearance() + SIZES.gap + (hasFloatingAction ? FLOATING_ACTION_CLEARANCE : 0);

  async function syncNow() {
    setIsRefreshing(true);
    await account.scheduler.requestSync();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: SIZES.gutter,
      paddingTop: SIZES.gap,
      paddingBottom,
      gap: SIZES.gap,
    },
    refreshControl: isRefreshable ? (
      <RefreshControl refreshing={isRefreshing} onRefresh={syncNow} tintColor={colors.primary} />
    ) : undefined,
  };
}
