import { getSireLabel } from '../../herd/animals.js';
import { getTagSortKey, normalizeElectronicId, normalizeTag } from '../../herd/tags.js';
import { JSON_LIST, selectJson } from '../statements.js';
import { findIdsByIdentifier, refreshAnimals } from '../incompleteCache.js';
import { ANIMAL_CODEC } from '../summaryCodecs.js';

// Fewer digits would match the tail of unrelated 15-digit ids.
const MIN_ELECTRONIC_ID_SEARCH_LENGTH = 5;

/** The animals that can go through the chute, from an index that has their ids. Takes the herd's key. */
export const WORKABLE_ANIMALS = `animals INDEXED BY workable_animals
  WHERE herd_key = ? AND (is_present OR status = 'alive')`;

async function selectSummaries(reader, query, parameters) {
  const summaries = (await selectJson(reader.sql, query, parameters)).map(ANIMAL_CODEC.decode);
  await reader.loadRecords(summaries.map((summary) => summary.sireId));
  for (const summary of summaries) summary.sireLabel = getSireLabel(reader.herd, summary);
  return summaries;
}

/**
 * Returns cached summaries (see `summarizeAnimal`) with `sireLabel` added. `clauses` is the SQL
 * that follows `WHERE herd_key = ? AND`, on the `animals` table.
 */
export function selectAnimals(reader, clauses, parameters = []) {
  const query = `SELECT summary AS json FROM animals WHERE herd_key = ? AND ${clauses}`;
  return selectSummaries(reader, query, [reader.herdKey, ...parameters]);
}

function buildSearchCondition(search) {
  const electronicId = normalizeElectronicId(search);
  if (electronicId.length < MIN_ELECTRONIC_ID_SEARCH_LENGTH) {
    return ['instr(search_text, ?)', normalizeTag(search)];
  }
  return ['(instr(search_text, ?) OR instr(electronic_id, ?))', normalizeTag(search), electronicId];
}

/** Every filter but `kind` is optional. Returns `{ where, parameters }` for the `animals` table. */
export function buildAnimalFilter({
  kind,
  isPresent,
  status,
  season,
  pasture,
  breed,
  sireKey,
  search,
}) {
  const conditions = [
    ['kind = ?', kind],
    isPresent != null && ['is_present = ?', Number(isPresent)],
    status && ['status = ?', status],
    season && ['season = ?', season],
    pasture && ['pasture = ?', pasture],
    breed && ['breed = ? COLLATE NOCASE', breed],
    sireKey && ['sire_key = ?', sireKey],
    normalizeTag(search) && buildSearchCondition(search),
  ].filter(Boolean);
  return {
    where: conditions.map(([condition]) => condition).join(' AND '),
    parameters: conditions.flatMap(([, ...values]) => values),
  };
}

/** Newest season first, then in tag order. A search puts exact tags first, then tag prefixes. */
export function buildAnimalOrder(filters) {
  const search = normalizeTag(filters.search);
  // `search_text` is the tag, a line feed and the name.
  const ranking = search ? 'instr(search_text, ?) = 1 DESC, instr(search_text, ?) = 1 DESC,' : '';
  return {
    order: `ORDER BY ${ranking} season DESC, sort_key, is_present DESC`,
    orderParameters: search ? [`${search}\n`, search] : [],
  };
}

export function listAnimals(reader, { limit = -1, ...filters }) {
  const { where, parameters } = buildAnimalFilter(filters);
  const { order, orderParameters } = buildAnimalOrder(filters);
  // The inner query sorts on the covering index, so only the returned summaries are read.
  return selectSummaries(
    reader,
    `SELECT summary AS json FROM animals WHERE rowid IN (
       SELECT rowid FROM animals WHERE herd_key = ? AND ${where} ${order} LIMIT ?
     ) ${order}`,
    [reader.herdKey, ...parameters, ...orderParameters, limit, ...orderParameters],
  );
}

export async function countAnimals({ sql, herdKey }, filters) {
  const { where, parameters } = buildAnimalFilter(filters);
  const { animalCount } = await sql.getFirstAsync(
    `SELECT count(*) AS animalCount FROM animals WHERE herd_key = ? AND ${where}`,
    [herdKey, ...parameters],
  );
  return animalCount;
}

/** The cached summaries as they are, which agree with the other cache tables. */
export function selectAnimalsById(reader, ids) {
  return selectAnimals(reader, `id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

export async function listAnimalsById(reader, { ids }) {
  await refreshAnimals(reader, ids);
  return selectAnimalsById(reader, ids);
}

/**
 * As `selectAnimals`, for `clauses` that look up a tag or an electronic id. It misses no animal while
 * the cache is incomplete. `identifier` is as for `findIdsByIdentifier`.
 */
export async function selectAnimalsByIdentifier(reader, identifier, clauses, parameters) {
  const cachedAnimals = await selectAnimals(reader, clauses, parameters);
  if (reader.isCacheComplete) return cachedAnimals;
  const matchingIds = await findIdsByIdentifier(reader, identifier);
  await refreshAnimals(reader, [...matchingIds, ...cachedAnimals.map(({ id }) => id)]);
  return selectAnimals(reader, clauses, parameters);
}

export async function getAnimal(reader, { id }) {
  if (!id) return null;
  const [animal] = await listAnimalsById(reader, { ids: [id] });
  return animal ?? null;
}

/** Cows and bulls that are still here and whose tag equals `tag`, ignoring leading zeros. */
export function listAdultsWithSimilarTag(reader, tag) {
  return selectAnimalsByIdentifier(
    reader,
    { tables: ['cows', 'bulls'], text: tag },
    "kind IN ('cow', 'bull') AND season IS NULL AND sort_key = ? AND is_present = 1",
    [getTagSortKey(tag)],
  );
}

export function listPastures({ sql, herdKey }) {
  return selectJson(
    sql,
    `SELECT json_quote(pasture) AS json FROM animals
     WHERE herd_key = ? AND pasture IS NOT NULL AND is_present = 1 GROUP BY pasture`,
    [herdKey],
  );
}

/**
 * The distinct seasons of `rows`, a table and a condition that takes the herd's key, newest first.
 * It seeks from one season to the next, where DISTINCT would read every row.
 */
export function selectSeasons({ sql, herdKey }, rows) {
  return selectJson(
    sql,
    `WITH RECURSIVE seasons (json) AS (
       SELECT max(season) FROM ${rows}
       UNION ALL
       SELECT (SELECT max(season) FROM ${rows} AND season < json) FROM seasons WHERE json IS NOT NULL
     ) SELECT json FROM seasons WHERE json IS NOT NULL`,
    [herdKey, herdKey],
  );
}

/** Seasons that have calves, newest first. */
export function listCalfSeasons(reader) {
  return selectSeasons(reader, "animals WHERE herd_key = ? AND kind = 'calf'");
}
