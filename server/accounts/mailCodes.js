import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../src/herd/accounts.js';
import { runTransaction } from '../database.js';
import { HttpError } from '../errors.js';

// Keyed, because a plain hash of six digits is reversed at once.
function hashCode(settings, code) {
  return createHmac('sha256', settings.tokenSecret).update(code).digest('hex');
}

/** Replaces any earlier code for the same `email` and `purpose`. */
export async function issueCode({ pool, settings }, { email, purpose }) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await pool.query(
    `INSERT INTO mail_codes VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (email, purpose) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
    [email, purpose, hashCode(settings, code), CODE_LIFETIME_MINUTES],
  );
  return code;
}

function createInvalidCodeError() {
  return new HttpError(400, 'invalid_code', 'That code is wrong or has expired', {
    fieldName: 'code',
  });
}

/**
 * Deletes the code and returns the user from `saveUser(client)`. Both are one transaction, so a
 * server failure leaves the code valid.
 */
export function redeemCode({ pool, settings, rateLimits }, { email, purpose, code, ip }, saveUser) {
  const limitKeys = { codesByIp: ip, codesByEmail: email, dailyCodesByEmail: email };
  return rateLimits.limitFailures(limitKeys, () =>
    runTransaction(pool, async (client) => {
      const { rowCount } = await client.query(
        `DELETE FROM mail_codes
         WHERE email = $1 AND purpose = $2 AND code_hash = $3 AND expires_at > now()`,
        [email, purpose, hashCode(settings, code)],
      );
      const user = rowCount > 0 && (await saveUser(client));
      if (!user) throw createInvalidCodeError();
      return user;
    }),
  );
}
