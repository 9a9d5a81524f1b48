import { createHmac, randomInt } from 'node:crypto';
import { HttpError } from '../errors.js';

export const CODE_LIFETIME_MINUTES = 15;

// Keyed, because a plain hash of six digits is reversed at once.
function hashCode(settings, code) {
  return createHmac('sha256', settings.tokenSecret).update(code).digest('hex');
}

/** Replaces any earlier code for the same `email` and `purpose`. */
export async function issueCode({ pool, settings }, { email, purpose }) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await pool.query(
    `INSERT INTO mail_codes VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (email, purpose) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
    [email, purpose, hashCode(settings, code), CODE_LIFETIME_MINUTES],
  );
  return code;
}

export async function consumeCode({ pool, settings }, { email, purpose, code }) {
  const { rowCount } = await pool.query(
    `DELETE FROM mail_codes
     WHERE email = $1 AND purpose = $2 AND code_hash = $3 AND expires_at > now()`,
    [email, purpose, hashCode(settings, code)],
  );
  if (rowCount === 0) {
    throw new HttpError(400, 'invalid_code', 'That code is wrong or has expired', {
      fieldName: 'code',
    });
  }
}
