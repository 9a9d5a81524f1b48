import { keyBy, uniq } from 'es-toolkit';
import { getSireLabel } from '../../herd/animals.js';
import { getLinkedCalf, getProjection } from '../../herd/breedings.js';
import { isDueFromOtherBreeding } from '../../herd/due.js';
import { normalizeTag } from '../../herd/tags.js';
import { JSON_LIST, selectJson } from '../statements.js';
import { refreshAnimals } from '../incompleteCache.js';
import { buildAnimalFilter, buildAnimalOrder, selectAnimalsById } from './animals.js';

// Takes one parameter: a status, or null for any.
const STATUS_CONDITION = 'summary.status = coalesce(?, summary.status)';

async function loadDisplayStatuses({ sql, herdKey }, cowIds) {
  const entries = await selectJson(
    sql,
    `SELECT json_array(id, status) AS json FROM breeding_summaries
     WHERE herd_key = ? AND cow_id IN ${JSON_LIST}`,
    [herdKey, JSON.stringify(cowIds)],
  );
  return new Map(entries);
}

/** What lists show for each breeding, in the order of `ids`, which come from `breeding_summaries`. */
export async function listBreedingsById(reader, ids) {
  const { herd, settings } = reader;
  const breedings = await reader.loadRecords(ids);
  const cowIds = uniq(breedings.map((breeding) => breeding.cowId));
  await refreshAnimals(reader, cowIds);
  const [cows, statuses] = await Promise.all([
    selectAnimalsById(reader, cowIds),
    loadDisplayStatuses(reader, cowIds),
    reader.loadRecords(breedings.flatMap(({ sireId, calfId }) => [sireId, calfId])),
  ]);
  const cowsById = keyBy(cows, (cow) => cow.id);
  // An incomplete cache can list a breeding that has since been deleted.
  const liveBreedings = breedings.filter(({ id }) => statuses.has(id));
  return liveBreedings.map((breeding) => ({
    ...breeding,
    ...getProjection(breeding, settings),
    status: statuses.get(breeding.id),
    isDueFromOtherBreeding: isDueFromOtherBreeding(breeding, cowsById[breeding.cowId]),
    sireLabel: getSireLabel(herd, breeding),
    cow: cowsById[breeding.cowId],
    calf: getLinkedCalf(herd, breeding),
  }));
}

function listLatestIds({ sql, herdKey }, { status, limit }) {
  return selectJson(
    sql,
    `SELECT json_quote(id) AS json FROM breeding_summaries AS summary
     WHERE herd_key = ? AND ${STATUS_CONDITION} ORDER BY season DESC, date DESC, sort_key LIMIT ?`,
    [herdKey, status, limit],
  );
}

/** In the order of a search for cows, which are sorted first so that only a page of them is joined. */
async function listMatchingIds({ sql, herdKey }, { search, status, limit }) {
  const { where, parameters } = buildAnimalFilter({ kind: 'cow', search });
  const { order, orderParameters } = buildAnimalOrder({ search });
  const idsByCow = await selectJson(
    sql,
    `SELECT (
       SELECT json_group_array(summary.id ORDER BY date DESC)
       FROM animals AS cow CROSS JOIN breeding_summaries AS summary
         ON (summary.herd_key, cow_id) = (cow.herd_key, cow.id)
       WHERE cow.rowid = cow_rowid AND ${STATUS_CONDITION}
     ) AS json
     FROM (SELECT rowid AS cow_rowid FROM animals WHERE herd_key = ? AND ${where} ${order} LIMIT -1)
     WHERE json <> '[]' LIMIT ?`,
    [status, herdKey, ...parameters, ...orderParameters, limit],
  );
  return idsByCow.flat().slice(0, limit < 0 ? undefined : limit);
}

/** Newest first, or by cow for a `search`. */
export async function listHerdBreedings(reader, { search, status = null, limit = -1 } = {}) {
  const listIds = normalizeTag(search) ? listMatchingIds : listLatestIds;
  return listBreedingsById(reader, await listIds(reader, { search, status, limit }));
}

/** Newest first. */
export async function listCowBreedings(reader, { cowId }) {
  await refreshAnimals(reader, [cowId]);
  const ids = await selectJson(
    reader.sql,
    `SELECT json_quote(id) AS json FROM breeding_summaries
     WHERE herd_key = ? AND cow_id = ? ORDER BY date DESC, id DESC`,
    [reader.herdKey, cowId],
  );
  return listBreedingsById(reader, ids);
}

async function getLastUsedMethod({ sql, herdKey }) {
  const row = await sql.getFirstAsync(
    `SELECT fields ->> 'method' AS method FROM records
     WHERE herd_key = ? AND table_name = 'breedings' ORDER BY rowid DESC LIMIT 1`,
    [herdKey],
  );
  return row?.method ?? 'ai';
}

/** Returns `{ values, group }`: the form's initial values, and the breeding's group if it has one. */
export async function getBreedingForm(reader, { id, cowId }) {
  const { herd, today } = reader;
  const breeding = await reader.loadRecord(id);
  await reader.loadRecord(breeding?.groupId);
  const values = breeding ?? { cowId, method: await getLastUsedMethod(reader), date: today };
  return {
    values: { ...values, status: values.status ?? 'pending', checkDate: values.checkDate ?? today },
    group: herd.getLiveRecord(breeding?.groupId),
  };
}
