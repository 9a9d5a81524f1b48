import { zipObject } from 'es-toolkit';
import { listChartSeasons, listSeasonGroupKeys } from '../../herd/reports/calfCrop.js';
import { RECENT_SEASON_COUNT } from '../../herd/reports/cowRanking.js';
import { JSON_LIST, selectJson } from '../statements.js';
import { BREEDING_CODEC, EXPOSURE_CODEC } from '../summaryCodecs.js';
import { listCalfSeasons, selectAnimals } from './animals.js';
import { loadGroupTotals } from './groupTotals.js';

// Each loader returns the `source` of `buildReport`, equal to what `buildWholeHerdReport` derives.

function selectBreedingColumn({ sql, herdKey }, column, season) {
  return selectJson(
    sql,
    `SELECT ${column} AS json FROM breeding_summaries WHERE herd_key = ? AND season = ?`,
    [herdKey, season],
  );
}

function listSeasonCalves(reader, season) {
  return selectAnimals(reader, "kind = 'calf' AND season = ? ORDER BY sort_key", [season]);
}

async function listSeasonExposures(reader, season) {
  return (await selectBreedingColumn(reader, 'exposure', season)).map(EXPOSURE_CODEC.decode);
}

async function listSeasonBreedings(reader, season) {
  const breedings = (await selectBreedingColumn(reader, 'summary', season)).map(
    BREEDING_CODEC.decode,
  );
  await reader.loadRecords(breedings.map((breeding) => breeding.sireId));
  return breedings;
}

const SUMMARY_LOADERS = {
  calves: listSeasonCalves,
  exposures: listSeasonExposures,
  breedings: listSeasonBreedings,
};

export async function loadSeasonSource(reader, { season, summaryNames }) {
  const { herd, today } = reader;
  const [groupTotals, ...summaries] = await Promise.all([
    loadGroupTotals(reader, listChartSeasons(season).flatMap(listSeasonGroupKeys)),
    ...summaryNames.map((name) => SUMMARY_LOADERS[name](reader, season)),
  ]);
  return { herd, today, season, groupTotals, ...zipObject(summaryNames, summaries) };
}

export function listPresentCows(reader) {
  return selectAnimals(reader, "kind = 'cow' AND season IS NULL AND is_present = 1");
}

function listBirths({ sql, herdKey }, seasons) {
  return selectJson(
    sql,
    `SELECT json_object('season', season, 'birthDate', birth_date,
       'birthCowId', birth_cow_id, 'isDamMature', is_dam_mature) AS json
     FROM animals WHERE herd_key = ? AND kind = 'calf' AND season IN ${JSON_LIST}`,
    [herdKey, JSON.stringify(seasons)],
  );
}

export async function loadRankingSource(reader) {
  const seasons = await listCalfSeasons(reader);
  const [groupTotals, births, cows] = await Promise.all([
    loadGroupTotals(reader, seasons.flatMap(listSeasonGroupKeys)),
    listBirths(reader, seasons.slice(0, RECENT_SEASON_COUNT)),
    listPresentCows(reader),
  ]);
  return { herd: reader.herd, today: reader.today, cows, births, groupTotals };
}
