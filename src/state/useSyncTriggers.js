import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from './services.js';

/** Syncs on sign-in, on coming to the foreground and whenever the network changes. */
export function useSyncTriggers(scheduler) {
  const { network } = useServices();

  useEffect(() => {
    if (!scheduler) return undefined;
    scheduler.resume();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') scheduler.resume();
      if (appState === 'background') scheduler.pause();
    });
    // The reported state is only a hint: the attempt itself shows whether the API is reachable.
    const unsubscribeFromNetwork = network.subscribe(() => scheduler.requestSync());
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      scheduler.pause();
    };
  }, [scheduler, network]);
}
