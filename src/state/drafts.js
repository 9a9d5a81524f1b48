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
