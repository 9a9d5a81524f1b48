import { groupBy } from 'es-toolkit';
import { runTransaction } from '../database.js';
import { requireMember } from '../herds/membership.js';
import { ID_PATTERN } from '../schemas.js';
import { openHerdWriter, toJsonLines } from './herdWriter.js';
import { findRefusal } from './refusals.js';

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

function decideAction(writer, role, changes) {
  const [{ actionId, updatedAt }] = changes;
  const refusal = findRefusal(changes, writer, role);
  if (refusal) return { actionId, ...refusal };
  return { actionId, status: 'accepted', ...writer.applyAction(changes, updatedAt) };
}

/** Applies each action whole or not at all, and returns one verdict for each, in order. */
export function pushChanges(pool, { herdId, userId, changes }) {
  const changesByActionId = groupBy(changes, (change) => change.actionId);
  const actionIds = Object.keys(changesByActionId);
  return runTransaction(pool, async (client) => {
    const writer = await openHerdWriter(client, herdId, userId);
    const role = await requireMember(client, herdId, userId);
    const storedVerdicts = await loadVerdicts(client, herdId, actionIds);
    await writer.loadRows(changes.map((change) => change.id).filter((id) => ID_PATTERN.test(id)));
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
