import { uniq } from 'es-toolkit';
import { getSireKey } from '../herd/animals.js';
import { getBreedingDisplayStatus, getBreedingSeason } from '../herd/breedings.js';
import { ANIMAL_KINDS } from '../herd/records.js';
import { summarizeAnimal } from '../herd/summaries.js';
import { getTagSortKey, normalizeElectronicId, normalizeTag } from '../herd/tags.js';
import { insertRows, JSON_LIST, selectJson } from './database.js';

// Small enough that other queries and rendering interleave with a whole-herd refresh.
const REFRESH_BATCH_SIZE = 250;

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
    season: summary.season,
    pending_ai_day: summary.pendingAiDay,
    group_key: summary.groupKey,
    weaning_weight: summary.traitWeights?.weaning,
    dam_adjusted_weight: summary.traitWeights?.damAdjusted,
    yearling_weight: summary.traitWeights?.yearling,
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

function listBreedingRows({ herd, herdKey }, cowId) {
  return herd.listLinked('breedings', 'cowId', cowId).map((breeding) => ({
    herd_key: herdKey,
    cow_id: cowId,
    id: breeding.id,
    status: getBreedingDisplayStatus(herd, breeding),
    date: breeding.date,
    season: getBreedingSeason(breeding, herd.settings),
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

async function writeSummaries(reader, animalIds) {
  const { sql, herd, herdKey } = reader;
  const summaries = animalIds
    .map(herd.getLiveRecord)
    .filter((record) => ANIMAL_KINDS[record?.table])
    .map((animal) => summarizeAnimal(herd, animal));

  async function replaceRows(tableName, idColumn, listRows) {
    await sql.runAsync(
      `DELETE FROM ${tableName} WHERE herd_key = ? AND ${idColumn} IN ${JSON_LIST}`,
      [herdKey, JSON.stringify(animalIds)],
    );
    await insertRows(sql, tableName, summaries.flatMap(listRows));
  }

  await replaceRows('animals', 'id', (summary) => [toAnimalRow(herdKey, summary)]);
  await replaceRows('breeding_summaries', 'cow_id', ({ id }) => listBreedingRows(reader, id));
  await replaceRows('due_spans', 'cow_id', (summary) => listDueSpanRows(herdKey, summary));
}

/** The next batch of animals that the triggers on `records` have marked: adults, newest first. */
export function listStaleIds(sql, herdKey) {
  return selectJson(
    sql,
    `SELECT json_quote(id) AS json FROM stale_animals WHERE herd_key = ?
     ORDER BY is_adult DESC, id DESC LIMIT ?`,
    [herdKey, REFRESH_BATCH_SIZE],
  );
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
