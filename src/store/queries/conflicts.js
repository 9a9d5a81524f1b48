import { sortBy, uniq } from 'es-toolkit';
import { listCalvings } from '../../herd/calvings.js';
import { isPossibleDuplicate } from '../../herd/duplicates.js';
import { selectJson } from '../statements.js';
import { requireCompleteCache } from '../incompleteCache.js';
import { listAnimalsById, selectAnimals } from './animals.js';
import { listOverdrawnLots } from './lots.js';
import { getLastChange } from './recordHistory.js';

// A conflict is a rule that two offline phones broke together: `{ id, type, ... }`.

const PRESENT_ADULTS = "kind <> 'calf' AND is_present = 1";

async function listLotConflicts(reader) {
  const lots = await listOverdrawnLots(reader);
  return lots.map((lot) => ({ id: lot.id, type: 'overdrawnLot', lot, shortfall: -lot.balance }));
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
    `SELECT json_quote(birth_cow_id) AS json FROM animals
     WHERE herd_key = ? AND is_possible_duplicate = 1`,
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
  requireCompleteCache(reader);
  return [
    ...(await listDuplicateTags(reader)),
    ...(await listDuplicateCalvings(reader)),
    ...(await listLotConflicts(reader)),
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
export async function listConflicts(reader, { limit, userId }) {
  const conflicts = (await findConflicts(reader)).slice(0, limit);
  for (const conflict of conflicts) {
    conflict.animals = sortBy(await listConflictAnimals(reader, conflict), ['id']);
    for (const animal of conflict.animals) {
      animal.lastChange = await getLastChange(reader, { recordId: animal.id, userId });
    }
  }
  return conflicts;
}
