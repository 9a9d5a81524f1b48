import { HttpError } from '../errors.js';

/**
 * An SQL condition: `receipt` is 0 or was issued for the herd `herdId`. Both arguments are
 * placeholders. A comparison with the latest receipt would miss a restore once another phone wrote.
 */
export function buildIssuedCondition(herdId, receipt) {
  return `(${receipt}::bigint = 0 OR (
    SELECT first_receipt <= ${receipt} FROM receipt_ranges
    WHERE herd_id = ${herdId} AND last_receipt >= ${receipt} ORDER BY last_receipt LIMIT 1
  ) IS TRUE)`;
}

export function createResetError() {
  return new HttpError(409, 'reset', 'The server was restored from a backup.');
}
