import { uniq, without } from 'es-toolkit';
import { getSireKey } from '../herd/animals.js';
import { getBreedingDisplayStatus, getBreedingSeason } from '../herd/breedings.js';
import { ANIMAL_KINDS } from '../herd/records.js';
import { summarizeAnimal } from '../herd/summaries.js';
import { getTagSortKey, normalizeElectronicId, normalizeTag } from '../herd/tags.js';
import { WEIGHINGS } from '../herd/weighings.js';
import { insertRows, JSON_LIST } from './database.js';

/** The weights that a living calf has not had yet. */
function listMissingWeightFields(summary) {
  if (summary.status !== 'alive') return [];
  return Object.values(WEIGHINGS)
    .map(({ weightField }) => weightField)
    .filter((weightField) => summary[weightField] == null);
}

function toAnimalRow(herdKey, summary) {
  const electronicId = normalizeElectronicId(summary.electronicId);
  const tagKey = normalizeTag(summary.tag);
  return {
    herd_key: herdKey,
    id: summary.id,
    kind: summary.kind,
    tag_key: tagKey,
    sort_key: getTagSortKey(summary.tag),
    search_text: [tagKey, normalizeTag(summary.name)].join('\n'),
    electronic_id: electronicId || null,
    is_present: summary.isPresent,
    status: summary.status,
    pasture: summary.pasture,
    breed: summary.breed,
    sire_key: getSireKey(summary),
    birth_date: summary.birthDate,
    birth_cow_id: summary.birthCowId,
    is_dam_mature: summary.isDamMature,
    season: summary.season,
    pending_ai_day: summary.pendingAiDay,
    group_key: summary.groupKey,
    weaning_weight: summary.traitWeights?.weaning,
    dam_adjusted_weight: summary.traitWeights?.damAdjusted,
    yearling_weight: summary.traitWeights?.yearling,
    missing_weights: listMissingWeightFields(summary).join(),
    is_possible_duplicate: summary.isPossibleDuplicate,
    summary: JSON.stringify(summary),
  };
}

function listCalfIds(herd, cowIds) {
  return ['damId', 'recipId', 'fosterId']
    .flatMap((fieldName) => cowIds.flatMap((cowId) => herd.listLinked('calves', fieldName, cowId)))
    .map((calf) => calf.id);
}

/** Loads every animal whose summary can depend on one of `staleIds`, and returns their ids. */
async function loadAffectedAnimals({ herd, loadFamilies }, staleIds) {
  const staleAnimals = await loadFamilies(staleIds);
  const heiferIds = staleAnimals.map((animal) => animal.promotedCowId ?? animal.sourceCalfId);
  const dependentIds = [...heiferIds.filter(Boolean), ...listCalfIds(herd, staleIds)];
  await loadFamilies(dependentIds);
  return uniq([...staleIds, ...dependentIds]);
}

function listBreedingRows({ herd, herdKey }, { id: cowId, tag }) {
  return herd.listLinked('breedings', 'cowId', cowId).map((breeding) => ({
    herd_key: herdKey,
    cow_id: cowId,
    id: breeding.id,
    status: getBreedingDisplayStatus(herd, breeding),
    date: breeding.date,
    season: getBreedingSeason(breeding, herd.settings),
    sort_key: getTagSortKey(tag),
    group_id: breeding.groupId,
  }));
}

function listDueSpanRows(herdKey, summary) {
  return (summary.dueSpans ?? []).map((span) => ({
    herd_key: herdKey,
    cow_id: summary.id,
    current_from: span.currentFrom,
    current_until: span.currentUntil,
    first_day: span.firstDay,
    last_day: span.lastDay,
    sort_key: getTagSortKey(summary.tag),
  }));
}

/**
 * Makes `rows` the only rows of `animalIds` in a cache table. An unchanged row is not written, which
 * spares its indexes. The first of `keyColumns` holds the animal's id.
 */
async function replaceRows({ sql, herdKey }, { tableName, keyColumns, animalIds, rows }) {
  const keys = rows.map((row) => keyColumns.map((column) => row[column]).join(''));
  await sql.runAsync(
    `DELETE FROM ${tableName} WHERE herd_key = ? AND ${keyColumns[0]} IN ${JSON_LIST}
     AND ${keyColumns.join(' || ')} NOT IN ${JSON_LIST}`,
    [herdKey, JSON.stringify(animalIds), JSON.stringify(keys)],
  );
  const columns = without(Object.keys(rows[0] ?? {}), 'herd_key', ...keyColumns);
  const newValues = columns.map((column) => `excluded.${column}`);
  await insertRows(
    sql,
    tableName,
    rows,
    `ON CONFLICT DO UPDATE SET (${columns}) = (${newValues}) WHERE (${columns}) IS NOT (${newValues})`,
  );
}

async function writeSummaries(reader, animalIds) {
  const { herd, herdKey } = reader;
  const summaries = animalIds
    .map(herd.getLiveRecord)
    .filter((record) => ANIMAL_KINDS[record?.table])
    .map((animal) => summarizeAnimal(herd, animal));
  await replaceRows(reader, {
    tableName: 'animals',
    keyColumns: ['id'],
    animalIds,
    rows: summaries.map((summary) => toAnimalRow(herdKey, summary)),
  });
  await replaceRows(reader, {
    tableName: 'breeding_summaries',
    keyColumns: ['cow_id', 'id'],
    animalIds,
    rows: summaries.flatMap((summary) => listBreedingRows(reader, summary)),
  });
  await replaceRows(reader, {
    tableName: 'due_spans',
    keyColumns: ['cow_id', 'current_from'],
    animalIds,
    rows: summaries.flatMap((summary) => listDueSpanRows(herdKey, summary)),
  });
}

export async function refreshSummaries(reader, staleIds) {
  const affectedIds = await loadAffectedAnimals(reader, staleIds);
  await writeSummaries(reader, affectedIds);
  // A promoted heifer's own mark stays, because it also stands for her cow record.
  const refreshedCalfIds = listCalfIds(reader.herd, staleIds).filter(
    (id) => !reader.herd.getRecord(id).promotedCowId,
  );
  await reader.sql.runAsync(
    `DELETE FROM stale_animals WHERE herd_key = ? AND is_adult IN (0, 1) AND id IN ${JSON_LIST}`,
    [reader.herdKey, JSON.stringify([...staleIds, ...refreshedCalfIds])],
  );
}
