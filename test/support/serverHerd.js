import { setTimeout as sleep } from 'node:timers/promises';
import { runTransaction } from '../../server/database.js';
import { addMember } from '../../server/herds/herds.js';
import { openHerdWriter } from '../../server/sync/herdWriter.js';

// Direct access to one herd in the test server's database.

const HERD_ID_COLUMNS = {
  herds: 'id',
  members: 'herd_id',
  records: 'herd_id',
  verdicts: 'herd_id',
  record_edits: 'herd_id',
  receipt_ranges: 'herd_id',
};

/** The rows as a pull sends them, by id, without the `members` rows. */
export async function readServerRows(pool, herdId) {
  const { rows } = await pool.query(
    "SELECT id, body FROM records WHERE herd_id = $1 AND table_name <> 'members'",
    [herdId],
  );
  return Object.fromEntries(rows.map(({ id, body }) => [id, JSON.parse(body)]));
}

/** Returns `{ [id]: fields }`, as a phone's `readRecords` does. */
export async function readServerRecords(pool, herdId) {
  const rows = Object.values(await readServerRows(pool, herdId));
  return Object.fromEntries(rows.map(({ id, fields }) => [id, fields]));
}

export async function readServerVerdicts(pool, herdId) {
  const { rows } = await pool.query('SELECT * FROM verdicts WHERE herd_id = $1', [herdId]);
  return Object.fromEntries(rows.map((row) => [row.action_id, JSON.parse(row.body)]));
}

export async function readLastReceipt(pool, herdId) {
  const { rows } = await pool.query('SELECT last_receipt FROM herds WHERE id = $1', [herdId]);
  return rows[0].last_receipt;
}

function writeHerd(pool, herdId, write) {
  return runTransaction(pool, async (client) => {
    const writer = await openHerdWriter(client, herdId, null);
    await write(writer);
    await writer.flush();
  });
}

export function insertHelper(pool, herdId, user) {
  return writeHerd(pool, herdId, (writer) => addMember(writer, user, 'helper'));
}

export function deleteHelper(pool, herdId, user) {
  return writeHerd(pool, herdId, async ({ client, writeServerFields }) => {
    await client.query('DELETE FROM members WHERE herd_id = $1 AND user_id = $2', [
      herdId,
      user.id,
    ]);
    await writeServerFields('members', user.id, { deleted: true });
  });
}

/** A burst of writes takes receipts ahead of the clock. A real restore outlasts that lead. */
export async function waitUntilPastLastReceipt(pool, herdId) {
  const { rows } = await pool.query(
    `SELECT last_receipt - floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint AS lead_ms
     FROM herds WHERE id = $1`,
    [herdId],
  );
  await sleep(Math.max(rows[0].lead_ms, 0) + 2);
}

/** Returns the herd's rows as JSON text, by table name. */
export async function backUpHerd(pool, herdId) {
  const columns = Object.entries(HERD_ID_COLUMNS).map(
    ([table, column]) =>
      `(SELECT json_agg(t)::text FROM ${table} t WHERE ${column} = $1) AS ${table}`,
  );
  const { rows } = await pool.query(`SELECT ${columns}`, [herdId]);
  return rows[0];
}

/** Has the effect on one herd of restoring the database. `{}` is a backup older than the herd. */
export async function restoreHerd(pool, herdId, backup) {
  await waitUntilPastLastReceipt(pool, herdId);
  await runTransaction(pool, async (client) => {
    for (const [table, column] of Object.entries(HERD_ID_COLUMNS)) {
      await client.query(`DELETE FROM ${table} WHERE ${column} = $1`, [herdId]);
      await client.query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [backup[table] ?? '[]'],
      );
    }
  });
}
