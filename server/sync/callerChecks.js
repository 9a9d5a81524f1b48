import { buildSessionCondition, createSignedOutError } from '../accounts/sessions.js';
import { HttpError } from '../errors.js';
import { createNotMemberError } from '../herds/membership.js';

/**
 * A query for the one row that `authorizeCaller` takes. $1 to $4 are from `listCallerValues`. The
 * receipt is looked up because a comparison with the latest would miss a restore once another phone
 * has written.
 */
export const CALLER_QUERY = `
  SELECT ${buildSessionCondition('$3')} AS has_session,
    (SELECT role FROM members WHERE herd_id = $1 AND user_id = $2) AS role,
    $4::bigint = 0 OR (
      SELECT first_receipt <= $4 FROM receipt_ranges
      WHERE herd_id = $1 AND last_receipt >= $4 ORDER BY last_receipt LIMIT 1
    ) IS TRUE AS is_receipt_issued`;

export function listCallerValues({ herdId, userId, sessionId, lastReceipt }) {
  return [herdId, userId, sessionId, lastReceipt];
}

/** Returns the caller's role, or throws the error for a caller that may not push or pull. */
export function authorizeCaller(row) {
  if (!row.has_session) throw createSignedOutError();
  if (!row.role) throw createNotMemberError();
  if (!row.is_receipt_issued) {
    throw new HttpError(409, 'reset', 'The server was restored from a backup.');
  }
  return row.role;
}
