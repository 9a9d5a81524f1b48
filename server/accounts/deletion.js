import { runTransaction } from '../database.js';
import { listMembers } from '../herds/crew.js';
import { deleteHerd, listHerds } from '../herds/herds.js';
import { openHerdWriter } from '../sync/herdWriter.js';

const ANONYMOUS_MEMBER_NAME = 'A former helper';

export async function listAffectedHerds(pool, userId) {
  const herds = await listHerds(pool, userId);
  return Promise.all(
    herds.map(async (herd) => {
      const members = await listMembers(pool, herd.id);
      const helperCount = members.filter(({ role }) => role === 'helper').length;
      return { ...herd, isOwner: herd.ownerId === userId, helperCount };
    }),
  );
}

/** Includes herds that the user has left, whose `members` record still holds the name. */
async function listHerdsNamingUser(client, userId) {
  const { rows } = await client.query(
    `SELECT herds.id, role FROM herds
     JOIN records ON records.herd_id = herds.id AND records.id = $1 AND table_name = 'members'
     LEFT JOIN members ON members.herd_id = herds.id AND user_id = $1
     ORDER BY herds.id FOR NO KEY UPDATE OF herds`,
    [userId],
  );
  return rows;
}

async function anonymizeMember(client, herdId, userId) {
  const writer = await openHerdWriter(client, herdId, null);
  await writer.writeServerFields('members', userId, { name: ANONYMOUS_MEMBER_NAME, deleted: true });
  await writer.flush();
  await client.query('DELETE FROM record_edits WHERE herd_id = $1 AND record_id = $2', [
    herdId,
    userId,
  ]);
}

/** Erases the user and their herds. What they recorded in others' herds stays, without their name. */
export function deleteAccount(pool, { id: userId, email }) {
  return runTransaction(pool, async (client) => {
    // Blocks a concurrent request from creating or joining a herd as this user.
    await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
    for (const { id: herdId, role } of await listHerdsNamingUser(client, userId)) {
      if (role === 'owner') await deleteHerd(client, herdId);
      else await anonymizeMember(client, herdId, userId);
    }
    await client.query('DELETE FROM invitations WHERE email = $1', [email]);
    await client.query('DELETE FROM mail_codes WHERE email = $1', [email]);
    await client.query('DELETE FROM users WHERE id = $1', [userId]);
  });
}
