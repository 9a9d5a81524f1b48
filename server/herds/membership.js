import { HttpError } from '../errors.js';
import { ID_PATTERN } from '../schemas.js';

export function createNotMemberError() {
  return new HttpError(403, 'not_member', 'You are not a member of this herd.');
}

/** Returns the user's role. A herd that does not exist gets the same error as another's herd. */
async function requireMember(pool, herdId, userId) {
  const { rows } = await pool.query(
    'SELECT role FROM members WHERE herd_id = $1 AND user_id = $2',
    [herdId, userId],
  );
  if (rows.length === 0) throw createNotMemberError();
  return rows[0].role;
}

/** A user with exactly one herd may omit `herdId`. */
export async function resolveHerdId(pool, herdId, userId) {
  if (herdId) return herdId;
  const { rows } = await pool.query('SELECT herd_id FROM members WHERE user_id = $1', [userId]);
  if (rows.length === 0) throw createNotMemberError();
  if (rows.length > 1) {
    throw new HttpError(400, 'herd_required', 'herdId is required for a user with several herds');
  }
  return rows[0].herd_id;
}

/** An `onRequest` hook for a route under `/herds/:herdId`. Sets `request.user.role`. */
export async function authorizeMember({ server, params, user }) {
  if (!ID_PATTERN.test(params.herdId)) throw createNotMemberError();
  user.role = await requireMember(server.services.pool, params.herdId, user.id);
}

/** As `authorizeMember`, for a route that helpers may not use. */
export async function authorizeOwner(request) {
  await authorizeMember(request);
  if (request.user.role !== 'owner') {
    throw new HttpError(403, 'owner_only', 'Only the herd’s owner can do this.');
  }
}
