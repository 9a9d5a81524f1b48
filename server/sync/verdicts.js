import { loadBodies, toArrayLiteral, toJsonLines, unnestArray, unnestLines } from './bulkValues.js';

/** Returns the stored verdicts of `actionIds`, by action id. */
export async function loadVerdicts(client, herdId, actionIds) {
  const source = { tableName: 'verdicts', idColumn: 'action_id' };
  const verdicts = await loadBodies(client, { ...source, herdId, ids: actionIds });
  return new Map(verdicts.map((verdict) => [verdict.actionId, verdict]));
}

export function buildVerdictsQuery(herdId, verdicts) {
  return {
    name: 'store-verdicts',
    text: `INSERT INTO verdicts SELECT $1, ${unnestArray('$2', 'uuid')}, ${unnestLines('$3')}`,
    values: [
      herdId,
      toArrayLiteral(verdicts.map(({ actionId }) => actionId)),
      toJsonLines(verdicts),
    ],
  };
}
