import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../herd/dates.js';
import { resolveInBatch } from './queryBatch.js';
import { useServices } from './services.js';
import { useAccount, useHerd } from './useSession.js';

/**
 * Runs `query(reader, parameters)` on the open herd, and again whenever its records change while
 * the screen has focus. `parameters` must be JSON. `data` keeps its last value during a reload, and
 * `isCurrent` is false while that value belongs to earlier parameters.
 */
export function useHerdQuery(query, parameters = {}) {
  const navigation = useNavigation();
  const { store } = useAccount();
  const herdId = useHerd().id;
  const { crashReports } = useServices();
  const [state, setState] = useState({});
  const parametersJson = JSON.stringify(parameters);
  const latestRequest = useRef(null);

  const reload = useCallback(async () => {
    const request = { query, key: `${store.getRevision()}:${getToday()}:${parametersJson}` };
    if (latestRequest.current?.query === query && latestRequest.current.key === request.key) return;
    latestRequest.current = request;
    const isLatest = () => latestRequest.current === request;

    /** While a request waits in the queue it may be superseded, or its screen may close. */
    function runIfNeeded(reader) {
      if (isLatest() && !navigation.isFocused()) latestRequest.current = null;
      return isLatest() && query(reader, JSON.parse(parametersJson));
    }

    try {
      const data = await resolveInBatch(store.runQuery(herdId, runIfNeeded));
      if (isLatest()) setState({ data, parametersJson });
    } catch (error) {
      if (!isLatest()) return;
      latestRequest.current = null;
      crashReports.recordError(error);
      setState({ error });
    }
  }, [store, herdId, query, parametersJson, crashReports, navigation]);

  useFocusEffect(
    useCallback(() => {
      reload();
      const unsubscribe = store.subscribe(reload);
      // The day may have changed while the app was in the background.
      const appStateSubscription = AppState.addEventListener('change', reload);
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    }, [store, reload]),
  );

  const { data, error } = state;
  const isCurrent = state.parametersJson === parametersJson;
  return { data, error, isLoading: data === undefined && !error, isCurrent, reload };
}
