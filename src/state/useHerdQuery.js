import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { getToday } from '../herd/dates.js';
import { PartialHerdError } from '../store/errors.js';
import { resolveInBatch } from './queryBatch.js';
import { registerScreenQuery } from './screenQueries.js';
import { useServices } from './services.js';
import { shareEqualParts } from './structuralSharing.js';
import { subscribeToDayChanges } from './today.js';
import { useAccount, useHerd } from './useSession.js';

const SKIPPED = Symbol('skipped');

/**
 * Runs `query(reader, parameters)` on the open herd, and again whenever its records or the day change
 * while the screen has focus. `parameters` must be JSON. `data` keeps its last value during a reload,
 * and `isCurrent` is false while that value belongs to earlier parameters.
 */
export function useHerdQuery(query, parameters = {}) {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const { store } = useAccount();
  const herdId = useHerd().id;
  const { crashReports } = useServices();
  const [state, setState] = useState({});
  const parametersJson = JSON.stringify(parameters);
  const latestRequest = useRef(null);
  const shownRevision = useRef(0);

  const reload = useCallback(
    async ({ requiresFocus = true } = {}) => {
      const revision = store.getRevision();
      const request = { query, inputKey: `${getToday()}:${parametersJson}`, revision };
      const hasLatestInput = () =>
        latestRequest.current?.query === query &&
        latestRequest.current.inputKey === request.inputKey;
      if (hasLatestInput() && latestRequest.current.revision === revision) return;
      latestRequest.current = request;
      const isLatest = () => latestRequest.current === request;

      /** While a request waits in the queue it may be superseded, or its screen may close. */
      function runIfNeeded(reader) {
        if (isLatest() && requiresFocus && !navigation.isFocused()) latestRequest.current = null;
        return isLatest() ? query(reader, JSON.parse(parametersJson)) : SKIPPED;
      }

      /** A result is shown even while a later revision loads, since a sync follows every save. */
      function showData(data) {
        if (data === SKIPPED || !hasLatestInput() || revision < shownRevision.current) return;
        shownRevision.current = revision;
        setState((previous) => shareEqualParts(previous, { data, parametersJson }));
      }

      function showError(error) {
        if (!isLatest()) return;
        latestRequest.current = null;
        if (!(error instanceof PartialHerdError)) crashReports.recordError(error);
        setState({ error });
      }

      await resolveInBatch(store.runQuery(herdId, runIfNeeded)).then(showData, showError);
    },
    [store, herdId, query, parametersJson, crashReports, navigation],
  );

  useFocusEffect(
    useCallback(() => {
      reload();
      const unsubscribers = [
        store.subscribe(() => reload()),
        subscribeToDayChanges(() => reload()),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [store, reload]),
  );

  useEffect(() => {
    const preload = () => reload({ requiresFocus: false });
    const cancel = () => {
      latestRequest.current = null;
    };
    return registerScreenQuery({ routeKey, preload, cancel });
  }, [routeKey, reload]);

  const { data, error } = state;
  const isCurrent = state.parametersJson === parametersJson;
  return { data, error, isLoading: data === undefined && !error, isCurrent, reload };
}
