import { findFocusedRoute } from '@react-navigation/native';
import { noop, withTimeout } from 'es-toolkit';

// A slower screen is shown with its old data first.
const MAX_WAIT_MS = 100;

const mountedQueries = new Set();

/** `query` is `{ routeKey, preload, cancel }`. Returns a function that unregisters it. */
export function registerScreenQuery(query) {
  mountedQueries.add(query);
  return () => mountedQueries.delete(query);
}

function listQueries(navigationState) {
  const { key } = findFocusedRoute(navigationState);
  return [...mountedQueries].filter((query) => query.routeKey === key);
}

/** Goes back once the previous screen has reloaded, so that it appears with the save in it. */
export async function goBackWhenLoaded(navigation) {
  // The user may have left during the save.
  if (!navigation.isFocused()) return;
  const state = navigation.getState();
  for (const query of listQueries(state)) query.cancel();
  const previousQueries = listQueries({ ...state, index: state.index - 1 });
  const preloadAll = () => Promise.all(previousQueries.map((query) => query.preload()));
  await withTimeout(preloadAll, MAX_WAIT_MS).catch(noop);
  if (navigation.isFocused()) navigation.goBack();
}
