import { selectJson } from '../database.js';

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

function getStoredRow({ sql, herdKey }, recordId) {
  return sql.getFirstAsync('SELECT * FROM records WHERE herd_key = ? AND id = ?', [
    herdKey,
    recordId,
  ]);
}

/** `userId` is the signed-in user. A removed member's row is deleted but keeps the name. */
export async function getAuthorName(reader, authorId, userId) {
  if (authorId === userId) return 'you';
  if (!authorId) return 'Calfside';
  return (await reader.loadRecord(authorId))?.name ?? 'a former crew member';
}

/** Returns `{ authorName, time, isPending }`, or null for an unknown record. */
export async function getLastChange(reader, { recordId, userId }) {
  const row = await getStoredRow(reader, recordId);
  const queuedChange = (await listQueuedChanges(reader, recordId)).at(-1);
  const isQueuedLatest = Boolean(queuedChange) && queuedChange.stamp >= (row?.updated_at ?? 0);
  const time = isQueuedLatest ? queuedChange.stamp : row?.updated_at;
  if (!time) return null;
  return {
    authorName: await getAuthorName(reader, isQueuedLatest ? userId : row.updated_by, userId),
    time,
    isPending: isQueuedLatest && queuedChange.state === 'pending',
  };
}
