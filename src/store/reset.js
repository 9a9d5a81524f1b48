import { mapValues, omit, pick } from 'es-toolkit';
import { SERVER_HERD_FIELDS } from '../herd/merge.js';
import { getField, getRecordType } from '../herd/records.js';
import { insertActions } from './outbox.js';
import { listPulledRows } from './pulledRows.js';
import { claimReply } from './syncReplies.js';

const READ_BATCH_SIZE = 5000;

function describeRow({ table, fields }) {
  const typeLabel = getRecordType(table)?.label.toLowerCase() ?? 'record';
  return [typeLabel, fields.tag ?? fields.name ?? fields.product].filter(Boolean).join(' ');
}

function buildRestoreAction(row, fields, label) {
  const { id, table, updatedAt, updatedBy } = row;
  const stamps = pick(row.stamps, Object.keys(fields));
  return {
    label,
    stamp: updatedAt ?? 0,
    changes: [{ id, table, create: true, fields, stamps, updatedBy }],
  };
}

function buildSettingsAction(row) {
  const fields = omit(row.fields, SERVER_HERD_FIELDS);
  // Stamp 1 beats the defaults of a herd that had to be created again, and no edit.
  const stamps = mapValues(fields, (value, fieldName) => row.stamps[fieldName] ?? 1);
  return buildRestoreAction({ ...row, stamps }, fields, 'Put back the herd’s settings');
}

/** Each plan-gated field is an action of its own, so that a 403 cannot take the record with it. */
function listRestoreActions(row, userId) {
  // Only the server writes these.
  if (row.table === 'members') return [];
  if (row.table === 'herds') return row.fields.ownerId === userId ? [buildSettingsAction(row)] : [];
  const gatedFieldNames = Object.keys(row.fields).filter(
    (fieldName) => getField(row.table, fieldName)?.feature,
  );
  return [
    buildRestoreAction(row, omit(row.fields, gatedFieldNames), `Put back ${describeRow(row)}`),
    ...gatedFieldNames.map((fieldName) => {
      const fieldLabel = getField(row.table, fieldName).label.toLowerCase();
      const label = `Put back the ${fieldLabel} of ${describeRow(row)}`;
      return buildRestoreAction(row, pick(row.fields, [fieldName]), label);
    }),
  ];
}

async function prependActions(sql, herdKey, actions) {
  const { sequence } = await sql.getFirstAsync(
    'SELECT coalesce(min(sequence), 1) AS sequence FROM outbox',
  );
  await insertActions(sql, herdKey, actions, sequence - actions.length);
}

/**
 * Handles the reply "reset" from a server that was restored from a backup: queues every pulled row
 * ahead of the outbox, and rewinds the cursor. What screens read does not change. Runs in a
 * transaction, and does nothing if another reply was applied since `herdState` was read.
 */
export async function applyReset(sql, herdState, userId) {
  const herdKey = herdState.key;
  if (!(await claimReply(sql, herdState, { ...herdState, cursor: 0, highestReceipt: 0 }))) return;
  const listRowsAfter = (afterId) =>
    listPulledRows(sql, herdKey, { afterId, limit: READ_BATCH_SIZE });
  let rows = await listRowsAfter('');
  while (rows.length > 0) {
    const actions = rows.flatMap((row) => listRestoreActions(row, userId));
    await prependActions(sql, herdKey, actions);
    rows = await listRowsAfter(rows.at(-1).id);
  }
  // From here the outbox holds these rows, until they are pulled again.
  await sql.runAsync(
    `INSERT OR REPLACE INTO pulled_rows SELECT herd_key, id, NULL FROM records
     WHERE herd_key = ? AND table_name NOT IN ('herds', 'members')`,
    [herdKey],
  );
  // The server may have lost an action that it accepted. If not, it repeats its verdict.
  await sql.runAsync(
    "UPDATE outbox SET state = 'pending', receipt = NULL WHERE herd_key = ? AND state = 'accepted'",
    [herdKey],
  );
}
