import { groupBy, isEqual, pick } from 'es-toolkit';
import { listNewerFieldNames } from '../../src/herd/merge.js';
import { runTransaction } from '../database.js';
import { requireMember } from '../herds/membership.js';
import { idSchema } from '../schemas.js';
import { openHerdWriter, toJsonLines } from './herdWriter.js';
import { requireIssuedReceipt } from './receipts.js';
import { findRefusal, findShapeRefusal } from './refusals.js';

async function loadVerdicts(client, herdId, actionIds) {
  const { rows } = await client.query(
    'SELECT action_id, body FROM verdicts WHERE herd_id = $1 AND action_id = ANY($2)',
    [herdId, actionIds],
  );
  return new Map(rows.map((row) => [row.action_id, JSON.parse(row.body)]));
}

async function storeVerdicts(client, herdId, verdicts) {
  await client.query(
    `INSERT INTO verdicts SELECT $1, * FROM unnest($2::uuid[], string_to_array($3, E'\\n'))`,
    [herdId, verdicts.map((verdict) => verdict.actionId), toJsonLines(verdicts)],
  );
}

/** Reduces a restored row to what the server lacks, so that only that is checked and written. */
function listEffectiveChanges(writer, changes) {
  return changes.flatMap((change) => {
    if (!change.stamps) return [change];
    const row = writer.getRow(change.id);
    const fieldNames = listNewerFieldNames(row, change);
    if (row && fieldNames.length === 0) return [];
    return [{ ...change, fields: pick(change.fields, fieldNames) }];
  });
}

function isUnchangedRestoredRow(writer, { id, fields, stamps }) {
  const row = writer.getRow(id);
  return Boolean(stamps && row) && isEqual(fields, pick(row.fields, Object.keys(fields)));
}

function decideAction(writer, role, pushedChanges) {
  const [{ actionId, updatedAt }] = pushedChanges;
  const shapeRefusal = findShapeRefusal(pushedChanges);
  if (shapeRefusal) return { actionId, ...shapeRefusal };
  const changes = listEffectiveChanges(writer, pushedChanges);
  const refusal = findRefusal(changes, writer, role);
  // Where only stamps differ, a refusal would leave the user nothing to retry.
  if (refusal && !changes.every((change) => isUnchangedRestoredRow(writer, change))) {
    return { actionId, ...refusal };
  }
  return { actionId, status: 'accepted', ...writer.applyAction(refusal ? [] : changes, updatedAt) };
}

/** Applies each action whole or not at all, and returns one verdict for each, in order. */
export function pushChanges(pool, { herdId, userId, lastReceipt = 0, changes }) {
  const changesByActionId = groupBy(changes, (change) => change.actionId);
  const actionIds = Object.keys(changesByActionId);
  const recordIds = changes.map(({ id }) => id).filter((id) => idSchema.safeParse(id).success);
  return runTransaction(pool, async (client) => {
    const writer = await openHerdWriter(client, herdId, userId);
    const role = await requireMember(client, herdId, userId);
    await requireIssuedReceipt(client, herdId, lastReceipt);
    const storedVerdicts = await loadVerdicts(client, herdId, actionIds);
    await writer.loadRows(recordIds);
    const verdicts = actionIds.map(
      (actionId) =>
        storedVerdicts.get(actionId) ?? decideAction(writer, role, changesByActionId[actionId]),
    );
    await writer.flush();
    await storeVerdicts(
      client,
      herdId,
      verdicts.filter(({ actionId }) => !storedVerdicts.has(actionId)),
    );
    return verdicts;
  });
}
