import { isEqual, uniq } from 'es-toolkit';
import { listSeasonGroupKeys } from '../../herd/reports/calfCrop.js';
import { listCalfColumns, listCalfRows } from '../../herd/reports/calfRows.js';
import { sortRows } from '../../herd/reports/cells.js';
import { buildPocketList } from '../../herd/reports/pocketList.js';
import { buildReport, REPORT_TYPES } from '../../herd/reports/reportTypes.js';
import { formatSeason, getSeason } from '../../herd/seasons.js';
import { getWriteCount } from '../statements.js';
import { requireWholeHerd } from '../incompleteCache.js';
import { listCalfSeasons, selectAnimals, selectSeasons } from './animals.js';
import { loadGroupTotals } from './groupTotals.js';
import { listPresentCows, loadRankingSource, loadSeasonSource } from './reportSources.js';

const lastSourcesByConnection = new WeakMap();

/** Choosing another sire needs the summaries that were loaded last. */
async function reuseSource(reader, loadSource, options) {
  const { sql, herdKey, today } = reader;
  const key = [loadSource, options, herdKey, today, await getWriteCount(sql)];
  const lastLoad = lastSourcesByConnection.get(sql);
  if (isEqual(lastLoad?.key, key)) return lastLoad.source;
  const source = await loadSource(reader, options);
  lastSourcesByConnection.set(sql, { key, source });
  return source;
}

/** See `buildReport`. `season` defaults to the current one; the cow ranking ignores it. */
export async function getReport(reader, { type, season, sireKey }) {
  requireWholeHerd(reader);
  const { spansAllSeasons, summaryNames } = REPORT_TYPES[type];
  const options = { season: season ?? getSeason(reader.today, reader.settings), summaryNames };
  const source = spansAllSeasons
    ? await reuseSource(reader, loadRankingSource)
    : await reuseSource(reader, loadSeasonSource, options);
  return buildReport(type, source, sireKey);
}

function listBreedingSeasons(reader) {
  return selectSeasons(reader, 'breeding_summaries WHERE herd_key = ?');
}

/** The newer of the two latest calf crops that has weaning weights, if either has. */
async function findWeighedSeason(reader, calfSeasons) {
  const seasons = calfSeasons.slice(0, 2);
  const groupTotals = await loadGroupTotals(reader, seasons.flatMap(listSeasonGroupKeys));
  return seasons.find((season) =>
    listSeasonGroupKeys(season).some((groupKey) => groupTotals.get(groupKey)?.weaning.count > 0),
  );
}

/** The latest season about which the report has something to say. */
async function findDefaultSeason(reader, type, { calfSeasons, breedingSeasons }) {
  if (type === 'breeding') return breedingSeasons[0];
  if (type === 'calving') return calfSeasons[0];
  return (await findWeighedSeason(reader, calfSeasons)) ?? calfSeasons[0];
}

/** Returns `{ report, seasonOptions }` for the Reports screen. `season` is optional. */
export async function getReportWithSeasons(reader, { type, season, sireKey }) {
  const { today, settings } = reader;
  const [calfSeasons, breedingSeasons] = await Promise.all([
    listCalfSeasons(reader),
    listBreedingSeasons(reader),
  ]);
  const report = await getReport(reader, {
    type,
    sireKey,
    season: season ?? (await findDefaultSeason(reader, type, { calfSeasons, breedingSeasons })),
  });
  const seasonOptions = uniq([
    getSeason(today, settings),
    season,
    ...calfSeasons,
    ...breedingSeasons,
  ])
    .filter(Boolean)
    .sort((first, second) => second - first)
    .map((value) => ({ value, label: formatSeason(value, settings) }));
  return { report, seasonOptions };
}

/** Every calf of every season as one table, oldest first, with all of its fields and figures. */
export async function getCalvingData(reader) {
  requireWholeHerd(reader);
  const calves = await selectAnimals(reader, "kind = 'calf'");
  const seasons = await listCalfSeasons(reader);
  const groupTotals = await loadGroupTotals(reader, seasons.flatMap(listSeasonGroupKeys));
  const rows = listCalfRows({ herd: reader.herd, calves, groupTotals });
  return {
    title: 'All calving data',
    herdName: reader.settings.name,
    today: reader.today,
    columns: listCalfColumns(),
    rows: sortRows(rows, { key: 'birthDate' }),
  };
}

export async function getPocketList(reader) {
  requireWholeHerd(reader);
  const cows = await listPresentCows(reader);
  await reader.loadRecords(cows.flatMap((cow) => cow.dueSpans).map((span) => span.sireId));
  return buildPocketList({ herd: reader.herd, cows, today: reader.today });
}
