import { sortBy, uniq } from 'es-toolkit';
import { listCalvings } from '../../herd/calvings.js';
import { isPossibleDuplicate } from '../../herd/duplicates.js';
import { getLotLabel } from '../../herd/tank.js';
import { selectJson } from '../database.js';
import { listAnimalsById, selectAnimals } from './animals.js';

// A conflict is a rule that two offline phones broke together: `{ id, type, ... }`.

const PRESENT_ADULTS = "kind <> 'calf' AND is_present = 1";

async function listOverdrawnLots(reader) {
  const balances = await reader.sql.getAllAsync(
    `SELECT parent_id AS lotId, sum(fields ->> 'delta') AS balance FROM records
     WHERE herd_key = ? AND table_name = 'tankMovements' AND fields ->> 'deleted' IS NOT TRUE
     GROUP BY parent_id HAVING balance < 0`,
    [reader.herdKey],
  );
  const lots = await reader.loadRecords(balances.map(({ lotId }) => lotId));
  await reader.loadRecords(lots.map((lot) => lot.bullId));
  return balances.flatMap(({ lotId, balance }) => {
    const lot = reader.herd.getLiveRecord(lotId);
    if (!lot) return [];
    const label = getLotLabel(reader.herd, lot);
    return [{ id: lotId, type: 'overdrawnLot', lot, label, shortfall: -balance }];
  });
}

async function listDuplicateTags({ sql, herdKey }) {
  const tagKeys = await selectJson(
    sql,
    `SELECT json_quote(tag_key) AS json FROM animals WHERE herd_key = ? AND ${PRESENT_ADULTS}
     GROUP BY tag_key HAVING count(*) > 1`,
    [herdKey],
  );
  return tagKeys.map((tagKey) => ({ id: `tag:${tagKey}`, type: 'duplicateTag', tagKey }));
}

async function listDuplicateCalvings(reader) {
  const { sql, herd, herdKey } = reader;
  const birthCowIds = await selectJson(
    sql,
    `SELECT summary -> 'birthCowId' AS json FROM animals
     WHERE herd_key = ? AND summary ->> 'isPossibleDuplicate'`,
    [herdKey],
  );
  await reader.loadFamilies(birthCowIds);
  return uniq(birthCowIds).flatMap((cowId) =>
    listCalvings(herd, cowId)
      .filter(({ calves }) => calves.some((calf) => isPossibleDuplicate(herd, calf)))
      .map(({ calves }) => ({
        id: calves[0].id,
        type: 'duplicateCalf',
        cowTag: herd.getRecord(cowId)?.tag,
        calfIds: calves.map((calf) => calf.id),
      })),
  );
}

async function findConflicts(reader) {
  return [
    ...(await listDuplicateTags(reader)),
    ...(await listDuplicateCalvings(reader)),
    ...(await listOverdrawnLots(reader)),
  ];
}

export async function countConflicts(reader) {
  return (await findConflicts(reader)).length;
}

function listConflictAnimals(reader, { tagKey, calfIds = [] }) {
  if (tagKey === undefined) return listAnimalsById(reader, { ids: calfIds });
  return selectAnimals(reader, `tag_key = ? AND ${PRESENT_ADULTS}`, [tagKey]);
}

/** The first `limit` conflicts, each with the summaries of its `animals`, oldest record first. */
export async function listConflicts(reader, { limit }) {
  const conflicts = (await findConflicts(reader)).slice(0, limit);
  for (const conflict of conflicts) {
    conflict.animals = sortBy(await listConflictAnimals(reader, conflict), ['id']);
  }
  return conflicts;
}
