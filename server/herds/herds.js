import { DEFAULT_HERD_SETTINGS } from '../../src/herd/records.js';
import { runTransaction } from '../database.js';
import { openHerdWriter } from '../sync/herdWriter.js';
import { CHANGE_CHANNEL } from '../sync/notifications.js';
import { createNotMemberError } from './membership.js';

// The tables with a herd_id that have no cascading foreign key.
const RECORD_TABLE_NAMES = ['records', 'record_edits', 'verdicts', 'receipt_ranges'];

/** Each herd is `{ id, ...fields of its herds row }`. */
export async function listHerds(pool, userId) {
  const { rows } = await pool.query(
    `SELECT body FROM members JOIN records ON records.herd_id = members.herd_id AND id = members.herd_id
     WHERE user_id = $1 ORDER BY id`,
    [userId],
  );
  return rows.map((row) => JSON.parse(row.body)).map(({ id, fields }) => ({ ...fields, id }));
}

export async function getMemberHerd(pool, herdId, userId) {
  const herd = (await listHerds(pool, userId)).find(({ id }) => id === herdId);
  if (!herd) throw createNotMemberError();
  return herd;
}

/** Adds a member, and the `members` row from which phones learn the name. */
export async function addMember(writer, user, role) {
  await writer.client.query('INSERT INTO members VALUES ($1, $2, $3) ON CONFLICT DO NOTHING', [
    writer.herdId,
    user.id,
    role,
  ]);
  await writer.writeServerFields('members', user.id, { name: user.name, role, deleted: false });
}

/**
 * Creates a herd with `records` (`[{ id, table, fields }]`) already in it. Repeating the call with
 * the same `id` returns the same herd, so a retry after a lost reply makes no second one.
 */
export async function createHerd(pool, owner, { id, settings, plan = 'basic', records = [] }) {
  await runTransaction(pool, async (client) => {
    const { rowCount } = await client.query(
      'INSERT INTO herds (id, plan) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [id, plan],
    );
    if (rowCount === 0) return;
    const writer = await openHerdWriter(client, id, owner.id);
    const serverFields = { plan, ownerId: owner.id, createdAt: new Date().toISOString() };
    await writer.writeServerFields('herds', id, {
      ...DEFAULT_HERD_SETTINGS,
      ...settings,
      ...serverFields,
    });
    await addMember(writer, owner, 'owner');
    writer.applyDraft(writer.draftAction(records.map((record) => ({ ...record, create: true }))));
    await writer.flush();
  });
  return getMemberHerd(pool, id, owner.id);
}

/** Erases everything stored for the herd, and wakes its crew's long polls. */
export async function deleteHerd(client, herdId) {
  // The herd's row goes first: its lock keeps a concurrent push from adding rows.
  await client.query('DELETE FROM herds WHERE id = $1', [herdId]);
  for (const tableName of RECORD_TABLE_NAMES) {
    await client.query(`DELETE FROM ${tableName} WHERE herd_id = $1`, [herdId]);
  }
  await client.query('SELECT pg_notify($1, $2)', [CHANGE_CHANNEL, herdId]);
}
