/** The fields of a herd's own row that only the server writes. */
export const SERVER_HERD_FIELDS = ['plan', 'ownerId', 'createdAt', 'deleted'];

/** A field that is missing from `stamps` has stamp 0. */
function getFieldStamp(stamps, fieldName) {
  return Object.hasOwn(stamps, fieldName) ? stamps[fieldName] : 0;
}

/** The names of the fields that `restoredRow` has and `row` lacks or has at a lower stamp. */
export function listNewerFieldNames(row, restoredRow) {
  return Object.keys(restoredRow.fields).filter(
    (fieldName) =>
      !row ||
      !Object.hasOwn(row.fields, fieldName) ||
      getFieldStamp(restoredRow.stamps, fieldName) > getFieldStamp(row.stamps, fieldName),
  );
}

function mergeRestoredRow(row, restoredRow, maxStamp) {
  const fields = { ...row?.fields };
  const stamps = { ...row?.stamps };
  for (const fieldName of listNewerFieldNames(row, restoredRow)) {
    const stamp = Math.min(getFieldStamp(restoredRow.stamps, fieldName), maxStamp);
    fields[fieldName] = restoredRow.fields[fieldName];
    if (stamp > getFieldStamp(stamps, fieldName)) stamps[fieldName] = stamp;
  }
  return { fields, stamps };
}

function mergeEdit(row, change, stamp) {
  const fields = { ...row.fields };
  const stamps = { ...row.stamps };
  for (const [fieldName, value] of Object.entries(change.fields)) {
    if (stamp > getFieldStamp(stamps, fieldName)) {
      fields[fieldName] = value;
      stamps[fieldName] = stamp;
    }
  }
  return { fields, stamps };
}

/**
 * Applies one change to a row `{ fields, stamps }` without mutating it. The server and the phone's
 * outbox replay both use this.
 *
 * A create fills only absent fields, at stamp 0. An edit changes a field only for a greater stamp.
 * A change with `stamps` is a restored row: each of its fields has its own stamp, at most `stamp`.
 * Returns undefined for an edit of a row that does not exist.
 */
export function mergeChange(row, change, stamp) {
  if (change.stamps) return mergeRestoredRow(row, change, stamp);
  if (!row) return change.create ? { fields: change.fields, stamps: {} } : undefined;
  if (change.create) return { fields: { ...change.fields, ...row.fields }, stamps: row.stamps };
  return mergeEdit(row, change, stamp);
}

/** Whether `change` edits `row`, as opposed to creating it or repeating its create. */
export function isEditOf(row, change) {
  return Boolean(row && (change.stamps || !change.create));
}

/** A restored row names who last changed it, who need not be the user that pushes it. */
export function getAuthorId(change, userId) {
  return change.stamps ? (change.updatedBy ?? null) : userId;
}

/** As `mergeChange`, for the whole row that the server stores when it accepts `change` from `userId`. */
export function mergeRow(row, change, { stamp, userId, receipt }) {
  const merged = mergeChange(row, change, stamp);
  if (!merged) return undefined;
  const { fields, stamps } = merged;
  const isNewest = !row || (isEditOf(row, change) && stamp > row.updatedAt);
  const { updatedAt, updatedBy } = isNewest
    ? { updatedAt: stamp, updatedBy: getAuthorId(change, userId) }
    : row;
  return { id: change.id, table: change.table, fields, stamps, updatedAt, updatedBy, receipt };
}
