import { partition } from 'es-toolkit';
import { toArrayLiteral, toJsonLines, unnestArray, unnestLines } from './bulkValues.js';
import { CHANGE_CHANNEL, formatHerdNotification } from './notifications.js';

/** The arguments are the placeholders of `listRecordValues`. */
function buildRecordInsert(ids, tableNames, receipts, bodies) {
  return `INSERT INTO records SELECT $1, ${unnestArray(ids, 'uuid')},
    ${unnestArray(tableNames, 'text')}, ${unnestArray(receipts, 'bigint')}, ${unnestLines(bodies)}`;
}

// Under the herd's lock it is known which rows are new, and a plain insert costs less than an upsert.
const FLUSH_STATEMENT = `
  WITH new_records AS (
    ${buildRecordInsert('$2', '$3', '$4', '$5')}
  ), changed_records AS (
    ${buildRecordInsert('$6', '$7', '$8', '$9')}
    ON CONFLICT (herd_id, id) DO UPDATE SET receipt = excluded.receipt, body = excluded.body
  ), written_edits AS (
    INSERT INTO record_edits
    SELECT $1, ${unnestArray('$10', 'uuid')}, ${unnestArray('$11', 'bigint')}, ${unnestLines('$12')}
  ), written_range AS (
    INSERT INTO receipt_ranges VALUES ($1, $13, $14)
  ), written_herd AS (
    UPDATE herds SET last_receipt = $14 WHERE id = $1
  )
  SELECT pg_notify('${CHANGE_CHANNEL}', payload) FROM ${unnestArray('$15', 'text')} AS payload`;

function toColumn(items, name) {
  return toArrayLiteral(items.map((item) => item[name]));
}

function listRecordValues(rows) {
  const tableNames = rows.map((row) => row.table);
  return [toColumn(rows, 'id'), tableNames, toColumn(rows, 'receipt'), toJsonLines(rows)];
}

/** The one query that stores a write to a herd. `storedIds` names the `rows` that exist already. */
export function buildFlushQuery(herdId, write) {
  const { rows, storedIds, edits, firstReceipt, lastReceipt } = write;
  const [storedRows, newRows] = partition(rows, (row) => storedIds.has(row.id));
  const memberIds = rows.filter((row) => row.table === 'members').map((row) => row.id);
  const values = [
    herdId,
    ...listRecordValues(newRows),
    ...listRecordValues(storedRows),
    toColumn(edits, 'id'),
    toColumn(edits, 'receipt'),
    toJsonLines(edits.map((edit) => edit.body)),
    firstReceipt,
    lastReceipt,
    [formatHerdNotification(herdId, write), ...memberIds],
  ];
  return { name: 'flush-herd', text: FLUSH_STATEMENT, values };
}
