import { HttpError } from '../errors.js';
import { NOTIFY_ENDED_SESSIONS } from '../sync/notifications.js';

const ACCESS_TOKEN_LIFETIME = '1h';

export function createSignedOutError() {
  return new HttpError(401, 'unauthorized', 'Sign in again.');
}

function signTokens(server, user, sessionId, generation) {
  const claims = { sub: user.id, sid: sessionId };
  return {
    user: { id: user.id, email: user.email, name: user.name },
    accessToken: server.jwt.sign(
      { ...claims, use: 'access' },
      { expiresIn: ACCESS_TOKEN_LIFETIME },
    ),
    refreshToken: server.jwt.sign({ ...claims, use: 'refresh', generation }),
  };
}

function verifyToken(server, token, use) {
  let claims;
  try {
    claims = server.jwt.verify(token);
  } catch {
    throw createSignedOutError();
  }
  if (claims.use !== use) throw createSignedOutError();
  return claims;
}

export async function startSession(server, user) {
  const { rows } = await server.services.pool.query(
    'INSERT INTO sessions (user_id) VALUES ($1) RETURNING id',
    [user.id],
  );
  return signTokens(server, user, rows[0].id, 0);
}

export async function endSession(server, refreshToken) {
  const { sid } = verifyToken(server, refreshToken, 'refresh');
  await server.services.pool.query(`DELETE FROM sessions WHERE id = $1 ${NOTIFY_ENDED_SESSIONS}`, [
    sid,
  ]);
}

/**
 * A refresh token stays valid until its successor has been used, so a lost reply signs no one out.
 * Using an older token after that ends the session, since the token must have been copied.
 */
export async function refreshSession(server, refreshToken) {
  const { sid, generation } = verifyToken(server, refreshToken, 'refresh');
  const { rows } = await server.services.pool.query(
    `UPDATE sessions SET generation = $2, used_at = now() FROM users
     WHERE sessions.id = $1 AND generation <= $2 AND users.id = user_id
     RETURNING users.id, email, name`,
    [sid, generation],
  );
  if (rows.length === 0) {
    await endSession(server, refreshToken);
    throw createSignedOutError();
  }
  return signTokens(server, rows[0], sid, generation + 1);
}

/** An SQL condition: the session whose id is the placeholder `sessionId` has not ended. */
export function buildSessionCondition(sessionId) {
  return `EXISTS (SELECT FROM sessions WHERE id = ${sessionId})`;
}

export async function requireSession(pool, sessionId) {
  const { rowCount } = await pool.query({
    name: 'find-session',
    text: `SELECT WHERE ${buildSessionCondition('$1')}`,
    values: [sessionId],
  });
  if (rowCount === 0) throw createSignedOutError();
}

/**
 * Sets `request.user` to `{ id, sessionId }`. A route with `checksOwnSession` in its config saves a
 * round trip by putting `buildSessionCondition` in a query of its own.
 */
export async function authenticateRequest(request) {
  const { server, headers, routeOptions } = request;
  const token = headers.authorization?.replace(/^Bearer /i, '');
  const { sub, sid } = verifyToken(server, token, 'access');
  if (!routeOptions.config.checksOwnSession) await requireSession(server.services.pool, sid);
  request.user = { id: sub, sessionId: sid };
}
