import { groupBy, isEqual, pick } from 'es-toolkit';
import { listNewerFieldNames } from '../../src/herd/merge.js';
import { runTransaction } from '../database.js';
import { createNotMemberError } from '../herds/membership.js';
import { openHerdWriter, toJsonLines } from './herdWriter.js';
import { buildIssuedCondition, createResetError } from './receipts.js';
import { findRefusal, findShapeRefusal } from './refusals.js';

/** Returns the user's role. */
async function authorizePush(client, { herdId, userId, lastReceipt }) {
  const { rows } = await client.query({
    name: 'authorize-push',
    text: `SELECT role, ${buildIssuedCondition('$1', '$3')} AS is_issued
           FROM members WHERE herd_id = $1 AND user_id = $2`,
    values: [herdId, userId, lastReceipt],
  });
  if (rows.length === 0) throw createNotMemberError();
  if (!rows[0].is_issued) throw createResetError();
  return rows[0].role;
}

async function loadVerdicts(client, herdId, actionIds) {
  const { rows } = await client.query({
    name: 'load-verdicts',
    text: `SELECT body FROM unnest($2::uuid[]) AS requested (id),
           LATERAL (SELECT body FROM verdicts WHERE herd_id = $1 AND action_id = requested.id LIMIT 1) AS verdict`,
    values: [herdId, actionIds],
  });
  const verdicts = rows.map(({ body }) => JSON.parse(body));
  return new Map(verdicts.map((verdict) => [verdict.actionId, verdict]));
}

function storeVerdicts(client, herdId, verdicts) {
  return client.query({
    name: 'store-verdicts',
    text: `INSERT INTO verdicts SELECT $1, * FROM unnest($2::uuid[], string_to_array($3, E'\\n'))`,
    values: [herdId, verdicts.map((verdict) => verdict.actionId), toJsonLines(verdicts)],
  });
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

/**
 * Applies each action whole or not at all, and returns `verdicts` in order. A caller that lacks
 * only its own changes also gets its next `since`, and no verdict for an action accepted as sent.
 */
export function pushChanges(pool, push) {
  const { herdId, userId, since, changes } = push;
  const changesByActionId = groupBy(changes, (change) => change.actionId);
  const actionIds = Object.keys(changesByActionId);
  return runTransaction(pool, async (client) => {
    // The connection runs these in order, so both reads are made under the herd's lock.
    const [writer, role, storedVerdicts] = await Promise.all([
      openHerdWriter(client, herdId, userId),
      authorizePush(client, push),
      loadVerdicts(client, herdId, actionIds),
    ]);
    // The caller cannot work out the effect of a repeated action or a restored row.
    const isCallerCurrent =
      since === writer.getLastReceipt() &&
      storedVerdicts.size === 0 &&
      !changes.some((change) => change.stamps);
    await writer.loadRows(changes.filter((change) => !change.isMalformed).map(({ id }) => id));
    const verdicts = actionIds.map(
      (actionId) =>
        storedVerdicts.get(actionId) ?? decideAction(writer, role, changesByActionId[actionId]),
    );
    const newVerdicts = verdicts.filter(({ actionId }) => !storedVerdicts.has(actionId));
    await Promise.all([writer.flush(), storeVerdicts(client, herdId, newVerdicts)]);
    if (!isCallerCurrent) return { verdicts };
    return {
      verdicts: verdicts.filter(
        ({ actionId, stamp }) => stamp !== changesByActionId[actionId][0].updatedAt,
      ),
      since: writer.getLastReceipt(),
    };
  });
}
