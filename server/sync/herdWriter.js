import { isEqual } from 'es-toolkit';
import { getAuthorId, isEditOf, mergeRow } from '../../src/herd/merge.js';
import { createNotMemberError } from '../herds/membership.js';
import { loadBodies } from './bulkValues.js';
import { buildFlushQuery } from './flushQuery.js';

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
 * `recordIds` must name every existing row that `applyAction` will change. Returns null when the
 * herd does not exist.
 */
export async function lockHerd(client, { herdId, userId, recordIds = [] }) {
  const rowsById = new Map();
  const storedIds = new Set();
  const lock = client.query({
    name: 'lock-herd',
    text: `SELECT plan, last_receipt,
             greatest(last_receipt + 1, floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint) AS receipt
           FROM (SELECT * FROM herds WHERE id = $1 FOR NO KEY UPDATE) AS herd`,
    values: [herdId],
  });
  const [{ rows: lockedHerds }] = await Promise.all([lock, loadRows(recordIds)]);
  if (lockedHerds.length === 0) return null;
  const { plan, receipt: firstReceipt, last_receipt: previousReceipt } = lockedHerds[0];
  const writtenIds = new Set();
  const edits = [];
  let lastReceipt = previousReceipt;
  let nextReceipt = firstReceipt;

  async function loadRows(ids) {
    const missingIds = ids.filter((id) => !rowsById.has(id));
    const source = { tableName: 'records', idColumn: 'id' };
    for (const row of await loadBodies(client, { ...source, herdId, ids: missingIds })) {
      rowsById.set(row.id, row);
      storedIds.add(row.id);
    }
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

  function listWriteQueries() {
    if (writtenIds.size === 0) return [];
    const rows = [...writtenIds].map((id) => rowsById.get(id));
    const write = { rows, storedIds, edits, previousReceipt, firstReceipt, lastReceipt };
    return [buildFlushQuery(herdId, write)];
  }

  async function flush() {
    await Promise.all(listWriteQueries().map((query) => client.query(query)));
  }

  return {
    client,
    herdId,
    plan,
    getRow: (id) => rowsById.get(id),
    getLastReceipt: () => lastReceipt,
    getStamp,
    applyAction,
    writeServerFields,
    listWriteQueries,
    flush,
  };
}

/** As `lockHerd`, but throws when the herd does not exist. */
export async function openHerdWriter(client, herdId, userId) {
  const writer = await lockHerd(client, { herdId, userId });
  if (!writer) throw createNotMemberError();
  return writer;
}
