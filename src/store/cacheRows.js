import { sortBy } from 'es-toolkit';
import { getSireKey } from '../herd/animals.js';
import { getBreedingDisplayStatus } from '../herd/breedings.js';
import { getTraitWeights } from '../herd/ratios.js';
import { ANIMAL_KINDS } from '../herd/records.js';
import { summarizeExposures } from '../herd/reports/exposures.js';
import { summarizeAnimal } from '../herd/summaries.js';
import { getTagSortKey, normalizeElectronicId, normalizeTag } from '../herd/tags.js';
import { WEIGHINGS } from '../herd/weighings.js';
import { ANIMAL_CODEC, BREEDING_CODEC, EXPOSURE_CODEC } from './summaryCodecs.js';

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
  const traitWeights = getTraitWeights(summary);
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
    weaning_weight: traitWeights.weaning,
    dam_adjusted_weight: traitWeights.damAdjusted,
    yearling_weight: traitWeights.yearling,
    missing_weights: listMissingWeightFields(summary).join(),
    is_possible_duplicate: summary.isPossibleDuplicate,
    summary: ANIMAL_CODEC.encode(summary),
  };
}

function listBreedingRows({ herd, herdKey }, cow) {
  const sortKey = getTagSortKey(cow.tag);
  return summarizeExposures(herd, cow).flatMap((exposure) =>
    exposure.breedings.map((summary, index) => {
      const breeding = herd.getRecord(summary.id);
      return {
        herd_key: herdKey,
        cow_id: cow.id,
        id: breeding.id,
        status: getBreedingDisplayStatus(herd, breeding),
        date: breeding.date,
        season: exposure.season,
        sort_key: sortKey,
        group_id: breeding.groupId,
        exposure: index === 0 ? EXPOSURE_CODEC.encode(exposure) : null,
        summary: BREEDING_CODEC.encode(summary),
      };
    }),
  );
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

/** New rows are stored in this order, so that a season's report reads adjacent pages. */
function sortBySeason(rows) {
  return sortBy(rows, [(row) => row.season ?? 0]);
}

/** Returns `[{ tableName, keyColumns, rows }]`. The families of `animalIds` must be loaded. */
export function buildCacheRows(reader, animalIds) {
  const { herd, herdKey } = reader;
  const animals = animalIds.map(herd.getLiveRecord).filter((record) => ANIMAL_KINDS[record?.table]);
  const cows = animals.filter((animal) => animal.table === 'cows');
  const summaries = animals.map((animal) => summarizeAnimal(herd, animal));
  return [
    {
      tableName: 'animals',
      keyColumns: ['id'],
      rows: sortBySeason(summaries.map((summary) => toAnimalRow(herdKey, summary))),
    },
    {
      tableName: 'breeding_summaries',
      keyColumns: ['cow_id', 'id'],
      rows: sortBySeason(cows.flatMap((cow) => listBreedingRows(reader, cow))),
    },
    {
      tableName: 'due_spans',
      keyColumns: ['cow_id', 'current_from'],
      rows: summaries.flatMap((summary) => listDueSpanRows(herdKey, summary)),
    },
  ];
}

/** A row of `animals` for an adult whose family is not loaded, so that her calvings are unknown. */
export function buildProvisionalRow({ herd, herdKey }, animal) {
  return toAnimalRow(herdKey, { ...summarizeAnimal(herd, animal), calvingCount: null });
}
