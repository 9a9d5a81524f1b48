import { range, without } from 'es-toolkit';
import {
  canExplainBirth,
  getLastServiceDay,
  MATCHING_GESTATION_DAYS,
} from '../../herd/breedings.js';
import { listBorneCalves, TWIN_WINDOW_DAYS } from '../../herd/calvings.js';
import { getBirthCowId } from '../../herd/animals.js';
import { addDays } from '../../herd/dates.js';
import { listChartSeasons, listSeasonGroupKeys } from '../../herd/reports/calfCrop.js';
import { RECENT_SEASON_COUNT } from '../../herd/reports/cowRanking.js';
import { getSeason, getSeasonRange } from '../../herd/seasons.js';
import { JSON_LIST, selectJson } from '../database.js';
import { listCalfSeasons, selectAnimals } from './animals.js';
import { loadGroupTotals } from './groupTotals.js';

// Each loader returns the `source` of `buildReport`, equal to what `buildWholeHerdReport` selects.

/** The cows and bulls that `records` (calves and breedings) name. */
export function loadParents(reader, records) {
  const linkNames = ['damId', 'recipId', 'fosterId', 'cowId', 'sireId'];
  const ids = new Set();
  for (const record of records) {
    for (const name of linkNames) ids.add(record[name]);
  }
  return reader.loadRecords(ids);
}

/** The birth dates of the season, widened to every calf that `breedings` can explain, and twins. */
function getBirthRange(settings, season, breedings) {
  const { firstDay, lastDay } = getSeasonRange(season, settings);
  const listUniqueDays = (getDay) => [...new Set(breedings.map(getDay))].filter(Boolean);
  const days = [
    firstDay,
    lastDay,
    ...listUniqueDays(({ date }) => date).map((day) => addDays(day, MATCHING_GESTATION_DAYS.min)),
    ...listUniqueDays(getLastServiceDay).map((day) => addDays(day, MATCHING_GESTATION_DAYS.max)),
  ].sort();
  return [addDays(days[0], -TWIN_WINDOW_DAYS), addDays(days.at(-1), TWIN_WINDOW_DAYS)];
}

// Takes the herd's key and a season.
const SEASON_CALVES = "animals WHERE herd_key = ? AND kind = 'calf' AND season = ?";

/** Loads the calves of seasons other than `season` that were born from `firstDay` to `lastDay`. */
async function loadAdjacentCalves(reader, season, [firstDay, lastDay]) {
  const { herdKey, settings } = reader;
  const seasons = range(getSeason(firstDay, settings), getSeason(lastDay, settings) + 1);
  for (const adjacentSeason of without(seasons, season)) {
    await reader.loadWhere(
      `id IN (SELECT id FROM ${SEASON_CALVES} AND birth_date BETWEEN ? AND ?)`,
      [herdKey, adjacentSeason, firstDay, lastDay],
    );
  }
}

/** A calf that closed none of the season's breedings is matched against its dam's whole history. */
function loadUnlinkedFamilies({ herd, loadFamilies }, breedings) {
  const isLinked = ({ cowId, calfId }) => getBirthCowId(herd.getLiveRecord(calfId) ?? {}) === cowId;
  const linkedCowIds = new Set(breedings.filter(isLinked).map((breeding) => breeding.cowId));
  const unlinkedBreedings = breedings.filter(
    (breeding) =>
      !linkedCowIds.has(breeding.cowId) &&
      listBorneCalves(herd, breeding.cowId).some((calf) =>
        canExplainBirth(breeding, calf.birthDate),
      ),
  );
  return loadFamilies(unlinkedBreedings.map((breeding) => breeding.cowId));
}

/** "Create calving" can link a breeding to a calf that was born on any day. */
function loadDistantlyLinkedFamilies({ herd, loadFamilies }, breedings) {
  const distantBreedings = breedings.filter(({ calfId }) => calfId && !herd.getRecord(calfId));
  return loadFamilies(distantBreedings.map((breeding) => breeding.cowId));
}

export async function loadSeasonSource(reader, { season, usesBreedings }) {
  const { herd, herdKey, settings, today } = reader;
  const loadSeasonRecords = (idQuery) => reader.loadWhere(`id IN (${idQuery})`, [herdKey, season]);
  // SQLite reads the next set on its own thread while this one parses the last.
  const [calves, breedings] = await Promise.all([
    loadSeasonRecords(`SELECT id FROM ${SEASON_CALVES}`),
    usesBreedings
      ? loadSeasonRecords('SELECT id FROM breeding_summaries WHERE herd_key = ? AND season = ?')
      : [],
    loadSeasonRecords(`SELECT birth_cow_id FROM ${SEASON_CALVES}`),
  ]);
  await loadAdjacentCalves(reader, season, getBirthRange(settings, season, breedings));
  await loadParents(reader, [...calves, ...breedings]);
  await loadDistantlyLinkedFamilies(reader, breedings);
  await loadUnlinkedFamilies(reader, breedings);
  const groupKeys = listChartSeasons(season).flatMap(listSeasonGroupKeys);
  const groupTotals = await loadGroupTotals(reader, groupKeys);
  return { herd, today, season, calves, breedings, groupTotals };
}

export function listPresentCows(reader) {
  return selectAnimals(reader, "kind = 'cow' AND season IS NULL AND is_present = 1");
}

export async function loadRankingSource(reader) {
  const { sql, herd, herdKey, today } = reader;
  const seasons = await listCalfSeasons(reader);
  const births = await selectJson(
    sql,
    `SELECT json_object('season', season, 'birthDate', birth_date,
       'birthCowId', birth_cow_id, 'isDamMature', is_dam_mature) AS json
     FROM animals WHERE herd_key = ? AND kind = 'calf' AND season IN ${JSON_LIST}`,
    [herdKey, JSON.stringify(seasons.slice(0, RECENT_SEASON_COUNT))],
  );
  const cows = await listPresentCows(reader);
  const groupTotals = await loadGroupTotals(reader, seasons.flatMap(listSeasonGroupKeys));
  return { herd, today, cows, births, groupTotals };
}
