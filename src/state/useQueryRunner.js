import { useAccount, useHerd } from './useSession.js';

/** Returns `runQuery(query, parameters)` for the open herd, to read once from an event handler. */
export function useQueryRunner() {
  const { store } = useAccount();
  const herdId = useHerd().id;
  return (query, parameters) => store.runQuery(herdId, query, parameters);
}
