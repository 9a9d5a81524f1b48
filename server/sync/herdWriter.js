import { isEqual } from 'es-toolkit';
import { getAuthorId, isEditOf, mergeRow } from '../../src/herd/merge.js';
import { createNotMemberError } from '../herds/membership.js';

export const CHANGE_CHANNEL = 'herd_changed';

const FLUSH_STATEMENT = `
  WITH written_records AS (
    INSERT INTO records SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::bigint[], string_to_array($5, E'\\n'))
    ON CONFLICT (herd_id, id) DO UPDATE SET receipt = excluded.receipt, body = excluded.body
  ), written_edits AS (
    INSERT INTO record_edits SELECT $1, * FROM unnest($6::uuid[], $7::bigint[], string_to_array($8, E'\\n'))
  ), written_range AS (
    INSERT INTO receipt_ranges VALUES ($1, $9, $10)
  ), written_herd AS (
    UPDATE herds SET last_receipt = $10 WHERE id = $1
  )
  SELECT pg_notify('${CHANGE_CHANNEL}', id) FROM unnest($11::text[]) AS id`;

/** JSON text holds no raw line feed, and one long string binds faster than an escaped array. */
export function toJsonLines(values) {
  return values.map((value) => JSON.stringify(value)).join('\n');
}

function describeEdit(previousRow, row, change, stamp, userId) {
  const fieldNames = Object.keys(change.fields);
  return {
    userId: getAuthorId(change, userId),
    ...(change.stamps && { restoredBy: userId }),
    editedAt: stamp,
    fields: change.fields,
    previousFields: Object.fromEntries(
      fieldNames.map((name) => [name, previousRow.fields[name] ?? null]),
    ),
    lostFieldNames: fieldNames.filter((name) => !isEqual(row.fields[name], change.fields[name])),
  };
}

/**
 * The only way to write a herd's records. It locks the herd's row for the rest of `client`'s
 * transaction, gives each written row a receipt of its own, and stores everything on `flush`.
 */
export async function openHerdWriter(client, herdId, userId) {
  const { rows: lockedHerds } = await client.query({
    name: 'lock-herd',
    text: `SELECT plan, last_receipt,
             greatest(last_receipt + 1, floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint) AS receipt
           FROM (SELECT * FROM herds WHERE id = $1 FOR NO KEY UPDATE) AS herd`,
    values: [herdId],
  });
  if (lockedHerds.length === 0) throw createNotMemberError();
  const { plan, receipt: firstReceipt } = lockedHerds[0];
  const rowsById = new Map();
  const writtenIds = new Set();
  const edits = [];
  let lastReceipt = lockedHerds[0].last_receipt;
  let nextReceipt = firstReceipt;

  async function loadRows(ids) {
    const { rows } = await client.query({
      name: 'load-records',
      text: `SELECT body FROM unnest($2::uuid[]) AS requested (id),
             LATERAL (SELECT body FROM records WHERE herd_id = $1 AND id = requested.id LIMIT 1) AS record`,
      values: [herdId, ids.filter((id) => !rowsById.has(id))],
    });
    for (const row of rows.map(({ body }) => JSON.parse(body))) rowsById.set(row.id, row);
  }

  function applyChange(change, stamp) {
    const { id } = change;
    const previousRow = rowsById.get(id);
    const row = mergeRow(previousRow, change, { stamp, userId, receipt: nextReceipt });
    lastReceipt = nextReceipt;
    nextReceipt += 1;
    rowsById.set(id, row);
    writtenIds.add(id);
    if (isEditOf(previousRow, change)) {
      edits.push({
        id,
        receipt: row.receipt,
        body: describeEdit(previousRow, row, change, stamp, userId),
      });
    }
  }

  /** The next action's receipt caps its stamp, so that a fast clock cannot win future conflicts. */
  function getStamp(updatedAt) {
    return Math.min(updatedAt, nextReceipt);
  }

  /** Applies checked changes. Returns the action's `stamp`, and the herd's latest `receipt`. */
  function applyAction(changes, updatedAt = Infinity) {
    const stamp = getStamp(updatedAt);
    for (const change of changes) applyChange(change, stamp);
    return { stamp, receipt: lastReceipt };
  }

  /** Creates or edits a row on the server's own authority. */
  async function writeServerFields(table, id, fields) {
    await loadRows([id]);
    applyAction([{ id, table, fields, create: !rowsById.has(id) }]);
  }

  async function flush() {
    if (writtenIds.size === 0) return;
    const rows = [...writtenIds].map((id) => rowsById.get(id));
    const memberIds = rows.filter((row) => row.table === 'members').map((row) => row.id);
    await client.query({
      name: 'flush-herd',
      text: FLUSH_STATEMENT,
      values: [
        herdId,
        rows.map((row) => row.id),
        rows.map((row) => row.table),
        rows.map((row) => row.receipt),
        toJsonLines(rows),
        edits.map((edit) => edit.id),
        edits.map((edit) => edit.receipt),
        toJsonLines(edits.map((edit) => edit.body)),
        firstReceipt,
        lastReceipt,
        [herdId, ...memberIds],
      ],
    });
  }

  return {
    client,
    herdId,
    plan,
    loadRows,
    getRow: (id) => rowsById.get(id),
    getLastReceipt: () => lastReceipt,
    getStamp,
    applyAction,
    writeServerFields,
    flush,
  };
}
