import { toArrayLiteral, toBodyLines, unnestArray, unnestLines } from './bulkValues.js';
import { CHANGE_CHANNEL, formatHerdNotification } from './notifications.js';

// The queries of `herdWriter.js`. In each, $1 is the herd's id.

const LOCK_STATEMENT = `
  SELECT plan, last_receipt,
    greatest(last_receipt + 1, floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint) AS receipt
  FROM (SELECT * FROM herds WHERE id = $1 FOR NO KEY UPDATE) AS herd`;

/** A JSON array of the bodies in `tableName` whose `idColumn` is in the array `placeholder`. */
function buildBodiesExpression(tableName, idColumn, placeholder) {
  return `(
    SELECT concat('[', string_agg(body, ','), ']')
    FROM ${unnestArray(placeholder, 'uuid')} AS requested (id), LATERAL (
      SELECT body FROM ${tableName} WHERE herd_id = $1 AND ${idColumn} = requested.id LIMIT 1
    ) AS stored
  )`;
}

const LOAD_STATEMENT = `
  SELECT ${buildBodiesExpression('records', 'id', '$2')} AS records,
    ${buildBodiesExpression('verdicts', 'action_id', '$3')} AS verdicts`;

/** The arguments are the placeholders of `listRecordValues`. */
function buildRecordInsert(ids, tableNames, receipts, bodies) {
  return `INSERT INTO records SELECT $1, ${unnestArray(ids, 'uuid')},
    ${unnestArray(tableNames, 'text')}, ${unnestArray(receipts, 'bigint')}, ${unnestLines(bodies)}`;
}

// Under the herd's lock it is known which rows are new, and a plain insert costs less than an upsert.
const WRITE_STATEMENT = `
  WITH new_records AS (
    ${buildRecordInsert('$2', '$3', '$4', '$5')}
  ), changed_records AS (
    ${buildRecordInsert('$6', '$7', '$8', '$9')}
    ON CONFLICT (herd_id, id) DO UPDATE SET receipt = excluded.receipt, body = excluded.body
  ), new_edits AS (
    INSERT INTO record_edits
    SELECT $1, ${unnestArray('$10', 'uuid')}, ${unnestArray('$11', 'bigint')}, ${unnestLines('$12')}
  )
  INSERT INTO verdicts SELECT $1, ${unnestArray('$13', 'uuid')}, ${unnestLines('$14')}`;

const RECEIPTS_STATEMENT = `
  WITH written_range AS (
    INSERT INTO receipt_ranges VALUES ($1, $2, $3)
  ), written_herd AS (
    UPDATE herds SET last_receipt = $3 WHERE id = $1
  )
  SELECT pg_notify('${CHANGE_CHANNEL}', payload) FROM ${unnestArray('$4', 'text')} AS payload`;

function toColumn(items, name) {
  return toArrayLiteral(items.map((item) => item[name]));
}

function listRecordValues(records) {
  const tableNames = records.map((record) => record.table);
  return [toColumn(records, 'id'), tableNames, toColumn(records, 'receipt'), toBodyLines(records)];
}

export function buildLockQuery(herdId) {
  return { name: 'lock-herd', text: LOCK_STATEMENT, values: [herdId] };
}

export function buildLoadQuery(herdId, { recordIds, actionIds = [] }) {
  const values = [herdId, toArrayLiteral(recordIds), toArrayLiteral(actionIds)];
  return { name: 'load-rows', text: LOAD_STATEMENT, values };
}

/** Each item has the columns of its table: `id`, `body`, and where needed `table` and `receipt`. */
export function buildWriteQuery(herdId, { newRecords, changedRecords, edits, verdicts }) {
  const values = [
    herdId,
    ...listRecordValues(newRecords),
    ...listRecordValues(changedRecords),
    ...[toColumn(edits, 'id'), toColumn(edits, 'receipt'), toBodyLines(edits)],
    ...[toColumn(verdicts, 'id'), toBodyLines(verdicts)],
  ];
  return { name: 'write-rows', text: WRITE_STATEMENT, values };
}

/** Records the receipts that `write` took, and wakes the long polls of its herd. */
export function buildReceiptsQuery(herdId, write) {
  const { rows, firstReceipt, lastReceipt } = write;
  const memberIds = rows.filter((row) => row.table === 'members').map((row) => row.id);
  const payloads = [formatHerdNotification(herdId, write), ...memberIds];
  const values = [herdId, firstReceipt, lastReceipt, payloads];
  return { name: 'write-receipts', text: RECEIPTS_STATEMENT, values };
}
