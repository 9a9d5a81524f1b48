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

async function preloadPreviousScreen(state) {
  for (const query of listQueries(state)) query.cancel();
  const previousQueries = listQueries({ ...state, index: state.index - 1 });
  const preloadAll = () => Promise.all(previousQueries.map((query) => query.preload()));
  await withTimeout(preloadAll, MAX_WAIT_MS).catch(noop);
}

/** Goes back once the previous screen shows the save that returned `outcome`. */
export async function goBackWhenLoaded(navigation, outcome) {
  // The user may have left during the save. During a rebuild, queries can wait for its end.
  if (navigation.isFocused() && outcome.isCacheComplete)
    await preloadPreviousScreen(navigation.getState());
  if (navigation.isFocused()) navigation.goBack();
}
