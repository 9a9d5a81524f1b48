import { readPreference, removePreference } from '../store/preferences.js';

// A draft is `{ route: { name, params }, recordId, values }`, where `values` holds what the user
// has changed. Drafts are preferences, so they never sync and never show as records.

function getPreferenceName(herdId) {
  return `draft:${herdId}`;
}

export function loadDraft(store, herdId) {
  return store.preferences.getValue(getPreferenceName(herdId));
}

export function saveDraft(store, herdId, draft) {
  return store.preferences.setValue(getPreferenceName(herdId), draft);
}

export function discardDraft(store, herdId) {
  return store.preferences.removeValue(getPreferenceName(herdId));
}

/** Lets the next screen load first. Its form may take over the draft meanwhile, which then stays. */
export function discardDraftLater(store, herdId, recordId) {
  const name = getPreferenceName(herdId);
  return store.database.runTransaction(async (sql) => {
    if ((await readPreference(sql, name))?.recordId === recordId) await removePreference(sql, name);
  }, 'cleanup');
}
