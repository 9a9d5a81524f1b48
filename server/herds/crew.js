import { runTransaction } from '../database.js';
import { HttpError } from '../errors.js';
import { openHerdWriter } from '../sync/herdWriter.js';

/** The owner first, then helpers by name. */
export async function listMembers(pool, herdId) {
  const { rows } = await pool.query(
    `SELECT id AS "userId", name, email, role FROM members JOIN users ON id = user_id
     WHERE herd_id = $1 ORDER BY role = 'owner' DESC, lower(name), id`,
    [herdId],
  );
  return rows;
}

/** Idempotent. The synced `members` record keeps the name, which record histories show. */
export function removeMember(pool, { herdId, userId, removedBy }) {
  return runTransaction(pool, async (client) => {
    const writer = await openHerdWriter(client, herdId, removedBy);
    const { rows } = await client.query(
      'DELETE FROM members WHERE herd_id = $1 AND user_id = $2 RETURNING role',
      [herdId, userId],
    );
    if (rows.length === 0) return;
    if (rows[0].role === 'owner') {
      throw new HttpError(409, 'owner_cannot_leave', 'The owner cannot leave the herd.');
    }
    await writer.writeServerFields('members', userId, { deleted: true });
    await writer.flush();
  });
}
