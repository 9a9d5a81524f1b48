import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { hasFeature } from '../herd/plans.js';

export const SessionContext = createContext(null);

/**
 * Provided above the signed-in screens. Unlike the session's state, these never turn null while a
 * screen that reads them is still mounted.
 */
export const AccountContext = createContext(null);
export const HerdContext = createContext(null);

export function useSession(selector) {
  return useStore(useContext(SessionContext), selector);
}

export function useSessionActions() {
  return useContext(SessionContext).actions;
}

/** Returns `{ store, client, engine, scheduler }`. */
export function useAccount() {
  return useContext(AccountContext);
}

/** The open herd: `id`, its settings, `plan`, `isOwner` and `isRemoved`. */
export function useHerd() {
  return useContext(HerdContext);
}

export function useHasFeature(feature) {
  return hasFeature(useHerd().plan, feature);
}

/** True while a download or a rebuild may leave records out of a list. */
export function useIsHerdIncomplete() {
  const herdId = useHerd()?.id;
  return useSession(({ outboxes, downloads, rebuilds }) =>
    Boolean(outboxes[herdId]?.isPartlyDownloaded || downloads[herdId] || rebuilds[herdId]),
  );
}
