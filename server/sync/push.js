import { chunk, groupBy, isEqual, noop, pick } from 'es-toolkit';
import { listNewerFieldNames } from '../../src/herd/merge.js';
import { runPipelinedTransaction } from '../database.js';
import { createNotMemberError } from '../herds/membership.js';
import { authorizeCaller, CALLER_QUERY, listCallerValues } from './callerChecks.js';
import { loadStored, lockHerd } from './herdWriter.js';
import { findRefusal, findShapeRefusal } from './refusals.js';

// PostgreSQL reads the next batch and writes the previous one while this process decides a batch.
const BATCH_ACTION_COUNT = 64;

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
  const draft = writer.draftAction(changes, updatedAt);
  const refusal = findRefusal(draft.writes, writer, role);
  // Where only stamps differ, a refusal would leave the user nothing to retry.
  if (refusal && !changes.every((change) => isUnchangedRestoredRow(writer, change))) {
    return { actionId, ...refusal };
  }
  if (!refusal) writer.applyDraft(draft);
  return { actionId, status: 'accepted', stamp: draft.stamp, receipt: writer.getLastReceipt() };
}

function startBatchLoad(client, herdId, actions) {
  const changes = actions.flat().filter((change) => !change.isMalformed);
  const load = loadStored(client, herdId, {
    recordIds: changes.map((change) => change.id),
    actionIds: actions.map(([change]) => change.actionId),
  });
  // A failure is thrown when the batch is decided.
  load.catch(noop);
  return { actions, load };
}

/** Returns the `verdicts` of `actions`, and the `newVerdicts` among them. */
function decideBatch({ writer, role }, actions, stored) {
  writer.addStoredRows(stored.rows);
  const storedVerdicts = new Map(stored.verdicts.map((verdict) => [verdict.actionId, verdict]));
  const verdicts = actions.map(
    (action) => storedVerdicts.get(action[0].actionId) ?? decideAction(writer, role, action),
  );
  return {
    verdicts,
    newVerdicts: verdicts.filter(({ actionId }) => !storedVerdicts.has(actionId)),
  };
}

function isAcceptedAsSent({ status, stamp }, [change]) {
  return status === 'accepted' && stamp === change.updatedAt;
}

/**
 * Applies each action whole or not at all, and returns `verdicts` in order. A caller that lacks
 * only its own changes also gets its next `since`, and no verdict for an action accepted as sent.
 */
export function pushChanges(pool, push) {
  const { herdId, since, changes } = push;
  const actions = Object.values(groupBy(changes, (change) => change.actionId));
  return runPipelinedTransaction(pool, async (client, startWrite) => {
    // The connection runs queries in order, so every read is made under the herd's lock.
    const opening = Promise.all([lockHerd(client, push), authorizePush(client, push)]);
    const batches = chunk(actions, BATCH_ACTION_COUNT).map((batchActions) =>
      startBatchLoad(client, herdId, batchActions),
    );
    const [writer, role] = await opening;
    if (!writer) throw createNotMemberError();

    // The caller cannot work out the effect of a restored row or a repeated action.
    let isCallerCurrent =
      since === writer.previousReceipt && !changes.some((change) => change.stamps);
    const verdicts = [];
    for (const batch of batches) {
      const stored = await batch.load;
      const outcome = decideBatch({ writer, role }, batch.actions, stored);
      startWrite(writer.takeWriteQuery(outcome.newVerdicts));
      verdicts.push(...outcome.verdicts);
      if (stored.verdicts.length > 0) isCallerCurrent = false;
    }
    writer.listFinalQueries().forEach(startWrite);
    if (!isCallerCurrent) return { verdicts };
    return {
      verdicts: verdicts.filter((verdict, index) => !isAcceptedAsSent(verdict, actions[index])),
      since: writer.getLastReceipt(),
    };
  });
}
