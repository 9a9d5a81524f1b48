import { uniq, without } from 'es-toolkit';
import { hasDeparted } from '../herd/animals.js';
import { buildCacheRows, buildProvisionalRow } from './cacheRows.js';
import { insertRows, JSON_LIST } from './statements.js';

function listCalfIds(herd, cowIds) {
  return ['damId', 'recipId', 'fosterId']
    .flatMap((fieldName) => cowIds.flatMap((cowId) => herd.listLinked('calves', fieldName, cowId)))
    .map((calf) => calf.id);
}

/** Loads every animal whose summary can depend on one of `staleIds`, and returns their ids. */
async function loadAffectedAnimals({ herd, loadFamilies }, { staleIds, familyIds }) {
  const staleAnimals = await loadFamilies(staleIds);
  const heiferIds = staleAnimals.map((animal) => animal.promotedCowId ?? animal.sourceCalfId);
  const dependentIds = [...heiferIds.filter(Boolean), ...listCalfIds(herd, familyIds)];
  await loadFamilies(dependentIds);
  return uniq([...staleIds, ...dependentIds]);
}

/** Deletes the rows of `animalIds` that are not among `rows`. `keyColumns[0]` holds the animal's id. */
function deleteObsoleteRows({ sql, herdKey }, { tableName, keyColumns, rows }, animalIds) {
  const keys = rows.map((row) => keyColumns.map((column) => row[column]).join(''));
  return sql.runAsync(
    `DELETE FROM ${tableName} WHERE herd_key = ? AND ${keyColumns[0]} IN ${JSON_LIST}
     AND ${keyColumns.join(' || ')} NOT IN ${JSON_LIST}`,
    [herdKey, JSON.stringify(animalIds), JSON.stringify(keys)],
  );
}

/** An unchanged row is not written, which spares its indexes. */
function upsertRows({ sql }, { tableName, keyColumns, rows }) {
  const columns = without(Object.keys(rows[0] ?? {}), 'herd_key', ...keyColumns);
  const newValues = columns.map((column) => `excluded.${column}`);
  return insertRows(
    sql,
    tableName,
    rows,
    `ON CONFLICT DO UPDATE SET (${columns}) = (${newValues}) WHERE (${columns}) IS NOT (${newValues})`,
  );
}

function deleteStaleMarks({ sql, herd, herdKey }, { staleIds, familyIds }) {
  // A promoted heifer's own mark stays, because it also stands for her cow record.
  const calfIds = listCalfIds(herd, familyIds).filter((id) => !herd.getRecord(id).promotedCowId);
  return sql.runAsync(
    `DELETE FROM stale_animals
     WHERE herd_key = ? AND includes_calves IN (0, 1) AND id IN ${JSON_LIST}`,
    [herdKey, JSON.stringify([...staleIds, ...calfIds])],
  );
}

/** `marks` are as from `listStaleMarks`. */
export async function refreshSummaries(reader, marks) {
  const markedIds = {
    staleIds: marks.map(({ id }) => id),
    familyIds: marks.filter((mark) => mark.includesCalves).map(({ id }) => id),
  };
  const animalIds = await loadAffectedAnimals(reader, markedIds);
  for (const table of buildCacheRows(reader, animalIds)) {
    await deleteObsoleteRows(reader, table, animalIds);
    await upsertRows(reader, table);
  }
  await deleteStaleMarks(reader, markedIds);
}

/** Lists the animals that are here and have no summary, from their own records. They stay stale. */
export async function addProvisionalSummaries(reader, animalIds) {
  const animals = (await reader.loadRecords(animalIds)).filter(
    (animal) => !animal.deleted && !hasDeparted(animal),
  );
  const rows = animals.map((animal) => buildProvisionalRow(reader, animal));
  await insertRows(reader.sql, 'animals', rows, 'ON CONFLICT DO NOTHING');
}
