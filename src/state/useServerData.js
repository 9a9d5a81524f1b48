import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useErrorDescriber } from './useCommand.js';
import { SessionContext } from './useSession.js';

// Short enough that an invitation shows while its sender and recipient stand side by side.
const RELOAD_INTERVAL_MS = 10_000;

/**
 * Runs the memoized API call `load` while the screen has focus: at once, at an interval, and when
 * the app or the connection comes back. `data` keeps its last value through a failure, for which
 * `error` is `{ code, message }`.
 */
export function useServerData(load) {
  const session = useContext(SessionContext);
  const describeError = useErrorDescriber();
  const [state, setState] = useState({});
  const pendingRequest = useRef(null);

  const reload = useCallback(async () => {
    const request = load().then(
      (data) => ({ data, error: undefined }),
      (error) => ({ error: { code: error.code, message: describeError(error) } }),
    );
    pendingRequest.current = request;
    const outcome = await request;
    if (pendingRequest.current !== request) return;
    pendingRequest.current = null;
    setState((previous) => ({ ...previous, ...outcome }));
  }, [load, describeError]);

  useFocusEffect(
    useCallback(() => {
      reload();
      const reloadIfActive = () => AppState.currentState === 'active' && reload();
      const appStateSubscription = AppState.addEventListener('change', reloadIfActive);
      // On a weak signal, a new request must not supersede one that is still in flight.
      const timer = setInterval(() => {
        if (!pendingRequest.current) reloadIfActive();
      }, RELOAD_INTERVAL_MS);
      const unsubscribe = session.subscribe(({ account, connection }, previous) => {
        if (account && connection === 'online' && previous.connection !== 'online') reload();
      });
      return () => {
        clearInterval(timer);
        appStateSubscription.remove();
        unsubscribe();
      };
    }, [session, reload]),
  );

  return { ...state, isLoading: !state.data && !state.error, reload };
}
