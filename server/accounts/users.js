import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Verified when no account matches, so that the reply takes as long either way.
const DECOY_PASSWORD_HASH = await hash(randomUUID());

export async function createUser(pool, { email, name, password }) {
  const { rows } = await pool.query(
    'INSERT INTO users (email, name, password_hash) VALUES ($1, $2, $3) RETURNING id, email, name',
    [email, name, await hash(password)],
  );
  return rows[0];
}

export async function getUser(pool, userId) {
  const { rows } = await pool.query('SELECT id, email, name FROM users WHERE id = $1', [userId]);
  return rows[0];
}

export async function findUserByEmail(pool, email) {
  const { rows } = await pool.query('SELECT * FROM users WHERE email = $1', [email]);
  return rows[0];
}

export async function findUserByPassword(pool, { email, password }) {
  const user = await findUserByEmail(pool, email);
  const isMatch = await verify(user?.password_hash ?? DECOY_PASSWORD_HASH, password);
  return isMatch ? user : undefined;
}
