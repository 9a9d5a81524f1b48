import { sortBy } from 'es-toolkit';

// A payload is the id of a herd that was written, or of a user whose membership changed. A small
// write follows its herd's id as JSON, so that a long poll can answer without a query.

export const CHANGE_CHANNEL = 'herd_changed';
export const SHORT_PAGE_SIZE = 20;

const ID_LENGTH = 36;
// PostgreSQL refuses a payload of this size.
const PAYLOAD_LIMIT_BYTES = 8000;

/** `previousReceipt` is the herd's latest receipt before `rows` were written. */
export function formatHerdNotification(herdId, { previousReceipt, rows }) {
  // After a crew change, a long poll must check its user's membership again.
  if (rows.length > SHORT_PAGE_SIZE || rows.some(({ table }) => table === 'members')) return herdId;
  const payload = herdId + JSON.stringify({ previousReceipt, records: sortBy(rows, ['receipt']) });
  return Buffer.byteLength(payload) < PAYLOAD_LIMIT_BYTES ? payload : herdId;
}

/** Returns `{ id }`, with `previousReceipt` and `records` for a small write. */
export function parseNotification(payload) {
  return { id: payload.slice(0, ID_LENGTH), ...JSON.parse(payload.slice(ID_LENGTH) || '{}') };
}
