import { sortBy } from 'es-toolkit';

// A payload is the id of a herd that was written, of a user whose membership changed, or of a session
// that ended. JSON follows a herd's id, with the rows of a small write, which spares long polls a query.

export const CHANGE_CHANNEL = 'herd_changed';
export const SHORT_PAGE_SIZE = 20;

/** Ends the long polls of the sessions that a DELETE removes. */
export const NOTIFY_ENDED_SESSIONS = `RETURNING pg_notify('${CHANGE_CHANNEL}', sessions.id::text)`;

const ID_LENGTH = 36;
// PostgreSQL refuses a payload of this size.
const PAYLOAD_LIMIT_BYTES = 8000;

/** `previousReceipt` is the herd's latest receipt before `rows` were written. */
export function formatHerdNotification(herdId, { sessionId, previousReceipt, lastReceipt, rows }) {
  // After a crew change, a long poll must check its user's membership again.
  if (rows.some(({ table }) => table === 'members')) return herdId;
  const formatPayload = (records) =>
    herdId + JSON.stringify({ sessionId, previousReceipt, lastReceipt, records });
  if (rows.length > SHORT_PAGE_SIZE) return formatPayload();
  const payload = formatPayload(sortBy(rows, ['receipt']));
  return Buffer.byteLength(payload) < PAYLOAD_LIMIT_BYTES ? payload : formatPayload();
}

/** Returns `{ id }`, with the fields of `formatHerdNotification` for a write. */
export function parseNotification(payload) {
  return { id: payload.slice(0, ID_LENGTH), ...JSON.parse(payload.slice(ID_LENGTH) || '{}') };
}
