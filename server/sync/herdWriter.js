import { isEqual, partition } from 'es-toolkit';
import { getAuthorId, isEditOf, mergeRow } from '../../src/herd/merge.js';
import { createNotMemberError } from '../herds/membership.js';
import {
  buildLoadQuery,
  buildLockQuery,
  buildReceiptsQuery,
  buildWriteQuery,
} from './herdQueries.js';

function describeEdit({ change, previousRow, row }, stamp, userId) {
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

/** Returns the herd's `rows` for `ids.recordIds`, and its `verdicts` for `ids.actionIds`. */
export async function loadStored(client, herdId, ids) {
  const { rows } = await client.query(buildLoadQuery(herdId, ids));
  return { rows: JSON.parse(rows[0].records), verdicts: JSON.parse(rows[0].verdicts) };
}

/**
 * The only way to write a herd's records. It locks the herd's row for the rest of `client`'s
 * transaction, gives each written row a receipt of its own, and stores everything on `flush`.
 * Returns null when the herd does not exist.
 */
export async function lockHerd(client, { herdId, userId, sessionId }) {
  const { rows: lockedHerds } = await client.query(buildLockQuery(herdId));
  if (lockedHerds.length === 0) return null;
  const { plan, receipt: firstReceipt, last_receipt: previousReceipt } = lockedHerds[0];
  const storedRowsById = new Map();
  const writtenRowsById = new Map();
  const unsentRecordsById = new Map();
  const unsentEdits = [];
  let lastReceipt = previousReceipt;

  function getRow(id) {
    return writtenRowsById.get(id) ?? storedRowsById.get(id);
  }

  /** Must get every existing row before an action changes it. */
  function addStoredRows(rows) {
    for (const row of rows) storedRowsById.set(row.id, row);
  }

  /** Returns `{ stamp, writes }`, with a `{ change, previousRow, row, body }` for each change. */
  function draftAction(changes, updatedAt = Infinity) {
    const nextReceipt = Math.max(firstReceipt, lastReceipt + 1);
    // The receipt caps the stamp, so that a fast clock cannot win future conflicts.
    const stamp = Math.min(updatedAt, nextReceipt);
    const draftedRowsById = new Map();
    const writes = changes.map((change, index) => {
      const previousRow = draftedRowsById.get(change.id) ?? getRow(change.id);
      const row = mergeRow(previousRow, change, { stamp, userId, receipt: nextReceipt + index });
      draftedRowsById.set(change.id, row);
      return { change, previousRow, row, body: JSON.stringify(row) };
    });
    return { stamp, writes };
  }

  function applyDraft({ stamp, writes }) {
    for (const write of writes) {
      const { change, previousRow, row, body } = write;
      const { id, table, receipt } = row;
      const isNew = unsentRecordsById.get(id)?.isNew ?? !previousRow;
      lastReceipt = receipt;
      writtenRowsById.set(id, row);
      unsentRecordsById.set(id, { id, table, receipt, body, isNew });
      if (isEditOf(previousRow, change)) {
        unsentEdits.push({ id, receipt, body: JSON.stringify(describeEdit(write, stamp, userId)) });
      }
    }
  }

  /** Creates or edits a row on the server's own authority. */
  async function writeServerFields(table, id, fields) {
    addStoredRows((await loadStored(client, herdId, { recordIds: [id] })).rows);
    applyDraft(draftAction([{ id, table, fields, create: !getRow(id) }]));
  }

  /** The query that stores `verdicts`, and the rows that were applied since the previous call. */
  function takeWriteQuery(verdicts = []) {
    const [newRecords, changedRecords] = partition(
      [...unsentRecordsById.values()],
      (record) => record.isNew,
    );
    unsentRecordsById.clear();
    return buildWriteQuery(herdId, {
      newRecords,
      changedRecords,
      edits: unsentEdits.splice(0),
      verdicts: verdicts.map((verdict) => ({
        id: verdict.actionId,
        body: JSON.stringify(verdict),
      })),
    });
  }

  /** The queries that must follow the last `takeWriteQuery`. */
  function listFinalQueries() {
    if (writtenRowsById.size === 0) return [];
    const rows = [...writtenRowsById.values()];
    return [
      buildReceiptsQuery(herdId, { rows, sessionId, previousReceipt, firstReceipt, lastReceipt }),
    ];
  }

  async function flush() {
    const queries = [takeWriteQuery(), ...listFinalQueries()];
    await Promise.all(queries.map((query) => client.query(query)));
  }

  return {
    client,
    herdId,
    plan,
    previousReceipt,
    getRow,
    getLastReceipt: () => lastReceipt,
    addStoredRows,
    draftAction,
    applyDraft,
    writeServerFields,
    takeWriteQuery,
    listFinalQueries,
    flush,
  };
}

/** As `lockHerd`, but throws when the herd does not exist. */
export async function openHerdWriter(client, herdId, userId) {
  const writer = await lockHerd(client, { herdId, userId });
  if (!writer) throw createNotMemberError();
  return writer;
}
