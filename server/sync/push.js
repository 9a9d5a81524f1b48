import { groupBy, isEqual, pick } from 'es-toolkit';
import { listNewerFieldNames } from '../../src/herd/merge.js';
import { runPipelinedTransaction } from '../database.js';
import { createNotMemberError } from '../herds/membership.js';
import { authorizeCaller, CALLER_QUERY, listCallerValues } from './callerChecks.js';
import { lockHerd } from './herdWriter.js';
import { findRefusal, findShapeRefusal } from './refusals.js';
import { buildVerdictsQuery, loadVerdicts } from './verdicts.js';

/** Returns the user's role. */
async function authorizePush(client, push) {
  const values = listCallerValues(push);
  const { rows } = await client.query({ name: 'authorize-push', text: CALLER_QUERY, values });
  return authorizeCaller(rows[0]);
}

/** Reduces a restored row to what the server lacks, so that only that is checked and written. */
function listEffectiveChanges(writer, changes) {
  if (!changes.some((change) => change.stamps)) return changes;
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
  const { stamp, receipt } = writer.applyAction(refusal ? [] : changes, updatedAt);
  return { actionId, status: 'accepted', stamp, receipt };
}

/**
 * Applies each action whole or not at all, and returns `verdicts` in order. A caller that lacks
 * only its own changes also gets its next `since`, and no verdict for an action accepted as sent.
 */
export function pushChanges(pool, push) {
  const { herdId, userId, since, changes } = push;
  const actions = Object.values(groupBy(changes, (change) => change.actionId));
  const actionIds = actions.map(([{ actionId }]) => actionId);
  const recordIds = changes.filter((change) => !change.isMalformed).map(({ id }) => id);
  return runPipelinedTransaction(pool, async (client) => {
    // The connection runs these in order, so every read is made under the herd's lock.
    const [writer, role, storedVerdicts] = await Promise.all([
      lockHerd(client, { herdId, userId, recordIds }),
      authorizePush(client, push),
      loadVerdicts(client, herdId, actionIds),
    ]);
    if (!writer) throw createNotMemberError();
    // The caller cannot work out the effect of a repeated action or a restored row.
    const isCallerCurrent =
      since === writer.getLastReceipt() &&
      storedVerdicts.size === 0 &&
      !changes.some((change) => change.stamps);
    const verdicts = actions.map(
      (action, index) => storedVerdicts.get(actionIds[index]) ?? decideAction(writer, role, action),
    );
    const newVerdicts = verdicts.filter(({ actionId }) => !storedVerdicts.has(actionId));
    const writeQueries = [...writer.listWriteQueries(), buildVerdictsQuery(herdId, newVerdicts)];
    if (!isCallerCurrent) return { result: { verdicts }, writeQueries };
    const result = {
      verdicts: verdicts.filter(
        ({ status, stamp }, index) =>
          status !== 'accepted' || stamp !== actions[index][0].updatedAt,
      ),
      since: writer.getLastReceipt(),
    };
    return { result, writeQueries };
  });
}
