import { orderBy } from 'es-toolkit';
import { describeEdit, reconstructVersions } from '../../herd/editHistory.js';
import { mergeChange } from '../../herd/merge.js';
import { getRecordTitle, listLinkedIds } from '../../herd/recordLabels.js';
import { loadPulledRows } from '../pulledRows.js';
import { selectJson } from '../statements.js';

/** The outbox changes that are replayed on a record, oldest first. */
function listQueuedChanges({ sql, herdKey }, recordId) {
  return selectJson(
    sql,
    `SELECT json_object('change', json(change), 'stamp', stamp, 'state', state) AS json
     FROM outbox_changes CROSS JOIN outbox USING (sequence)
     WHERE record_id = ? AND herd_key = ? AND state <> 'refused' ORDER BY sequence`,
    [recordId, herdKey],
  );
}

/** `userId` is the signed-in user. A removed member's row is deleted but keeps the name. */
async function getAuthorName(reader, authorId, userId) {
  if (authorId === userId) return 'you';
  if (!authorId) return 'Calfside';
  return (await reader.loadRecord(authorId))?.name ?? 'a former crew member';
}

/** Returns `{ authorName, time, isPending }`, or null for an unknown record. */
export async function getLastChange(reader, { recordId, userId }) {
  const row = await reader.sql.getFirstAsync(
    'SELECT updated_at AS time, updated_by AS authorId FROM records WHERE herd_key = ? AND id = ?',
    [reader.herdKey, recordId],
  );
  if (!row?.time) return null;
  const queuedChange = (await listQueuedChanges(reader, recordId)).at(-1);
  return {
    authorName: await getAuthorName(reader, row.authorId, userId),
    time: row.time,
    isPending: queuedChange?.state === 'pending' && queuedChange.stamp === row.time,
  };
}

/** The outbox's edits of `pulledRow` in the form of `reconstructVersions`, oldest first. */
function replayQueuedEdits(pulledRow, queuedChanges, userId) {
  let row = pulledRow;
  const edits = [];
  for (const { change, stamp, state } of queuedChanges) {
    const before = row?.fields;
    row = mergeChange(row, change, stamp);
    if (change.create || !row) continue;
    const { fields } = change;
    edits.push({
      userId,
      editedAt: stamp,
      isPending: state === 'pending',
      fields,
      before,
      after: { ...before, ...fields },
      lostFieldNames: Object.keys(fields).filter((name) => row.fields[name] !== fields[name]),
    });
  }
  return edits;
}

/**
 * A record's edits in the user's words, newest first. `serverEdits` is the API's history, to which
 * the edits still in the outbox are added. Returns null for an unknown record.
 */
export async function getRecordHistory(reader, { recordId, userId, serverEdits }) {
  const { sql, herd, herdKey } = reader;
  const record = await reader.loadRecord(recordId);
  if (!record) return null;
  const pulledRow = (await loadPulledRows(sql, herdKey, [recordId])).get(recordId);
  const isOnServer = ({ editedAt }) =>
    serverEdits.some((edit) => edit.userId === userId && edit.editedAt === editedAt);
  const queuedEdits = replayQueuedEdits(
    pulledRow,
    await listQueuedChanges(reader, recordId),
    userId,
  );
  const edits = [
    ...queuedEdits.filter((edit) => !isOnServer(edit)),
    ...reconstructVersions(pulledRow?.fields ?? record, serverEdits),
  ];
  const versions = [record, ...edits.flatMap(({ before, after }) => [before, after])];
  await reader.loadRecords(versions.flatMap((fields) => listLinkedIds(record.table, fields)));

  const entries = [];
  for (const edit of orderBy(edits, ['editedAt'], ['desc'])) {
    const changes = describeEdit(herd, record, edit);
    if (changes.length === 0) continue;
    entries.push({
      id: String(entries.length),
      authorName: await getAuthorName(reader, edit.userId, userId),
      time: edit.editedAt,
      isPending: Boolean(edit.isPending),
      changes,
    });
  }
  return { table: record.table, title: getRecordTitle(herd, record), entries };
}
