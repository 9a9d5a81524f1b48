/**
 * Applies one change to a row `{ fields, stamps }` without mutating it. The server and the phone's
 * outbox replay both use this. A field that is missing from `stamps` has stamp 0.
 *
 * A create fills only absent fields, at stamp 0. An edit changes a field only for a greater stamp.
 * Returns undefined for an edit of a row that does not exist.
 */
export function mergeChange(row, change, stamp) {
  if (change.create) {
    return { fields: { ...change.fields, ...row?.fields }, stamps: row?.stamps ?? {} };
  }
  if (!row) return undefined;
  const fields = { ...row.fields };
  const stamps = { ...row.stamps };
  for (const [fieldName, value] of Object.entries(change.fields)) {
    if (stamp > (stamps[fieldName] ?? 0)) {
      fields[fieldName] = value;
      stamps[fieldName] = stamp;
    }
  }
  return { fields, stamps };
}
