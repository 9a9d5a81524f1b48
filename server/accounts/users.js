import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { createSignedOutError } from './sessions.js';
import { NOTIFY_ENDED_SESSIONS } from '../sync/notifications.js';

// Verified when no account matches, so that the reply takes as long either way.
const DECOY_PASSWORD_HASH = await hash(randomUUID());

// Keyboards encode the same accented letter in different ways.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

/** Returns undefined if `email` already has an account. */
export async function createUser(pool, { email, name, password }) {
  const { rows } = await pool.query(
    `INSERT INTO users (email, name, password_hash) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING id, email, name`,
    [email, name, await hash(normalizePassword(password))],
  );
  return rows[0];
}

/** Throws a 401 if the account was deleted after the request was authenticated. */
export async function getUser(pool, userId) {
  const { rows } = await pool.query('SELECT id, email, name FROM users WHERE id = $1', [userId]);
  if (rows.length === 0) throw createSignedOutError();
  return rows[0];
}

export async function findUserByEmail(pool, email) {
  const { rows } = await pool.query('SELECT * FROM users WHERE email = $1', [email]);
  return rows[0];
}

/** Returns the user, or throws `mismatchError` and counts the failure against the rate limits. */
export function verifyPassword({ pool, rateLimits }, { email, password, ip }, mismatchError) {
  return rateLimits.limitFailures({ passwordsByIp: ip, passwordsByEmail: email }, async () => {
    const user = await findUserByEmail(pool, email);
    const passwordHash = user?.password_hash ?? DECOY_PASSWORD_HASH;
    if (!(await verify(passwordHash, normalizePassword(password)))) throw mismatchError;
    return user;
  });
}

/** Also ends every sign-in but `keptSessionId`. Returns undefined if `email` has no account. */
export async function replacePassword(pool, { email, newPassword, keptSessionId = null }) {
  const { rows } = await pool.query(
    `WITH account AS (
       UPDATE users SET password_hash = $2 WHERE email = $1 RETURNING id, email, name
     ), ended_sessions AS (
       DELETE FROM sessions USING account WHERE user_id = account.id AND sessions.id IS DISTINCT FROM $3
       ${NOTIFY_ENDED_SESSIONS}
     )
     SELECT * FROM account`,
    [email, await hash(normalizePassword(newPassword)), keptSessionId],
  );
  return rows[0];
}
