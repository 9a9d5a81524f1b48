import { uniq } from 'es-toolkit';
import { hasDeparted } from '../animals.js';
import { computeGroupTotals } from '../ratios.js';
import { getSeason } from '../seasons.js';
import { summarizeAnimal } from '../summaries.js';
import { RECENT_SEASON_COUNT } from './cowRanking.js';
import { summarizeExposures } from './exposures.js';
import { buildReport, REPORT_TYPES } from './reportTypes.js';

function summarizeSeason(herd, calves, season) {
  const exposures = herd
    .listRecords('cows')
    .flatMap((cow) =>
      summarizeExposures(herd, cow).filter((exposure) => exposure.season === season),
    );
  return {
    season,
    calves: calves
      .filter((calf) => getSeason(calf.birthDate, herd.settings) === season)
      .map((calf) => summarizeAnimal(herd, calf)),
    exposures,
    breedings: exposures.flatMap((exposure) => exposure.breedings),
  };
}

function summarizeRankedAnimals(herd, calves) {
  const getCalfSeason = (calf) => getSeason(calf.birthDate, herd.settings);
  const recentSeasons = uniq(calves.map(getCalfSeason))
    .sort((first, second) => second - first)
    .slice(0, RECENT_SEASON_COUNT);
  const summarize = (animal) => summarizeAnimal(herd, animal);
  return {
    cows: herd
      .listRecords('cows')
      .filter((cow) => !hasDeparted(cow))
      .map(summarize),
    births: calves.filter((calf) => recentSeasons.includes(getCalfSeason(calf))).map(summarize),
  };
}

/** Builds a report from a view that holds all of a herd's cows, bulls, calves and breedings. */
export function buildWholeHerdReport(herd, { type, season, sireKey, today }) {
  const calves = herd.listRecords('calves');
  const records = REPORT_TYPES[type].spansAllSeasons
    ? summarizeRankedAnimals(herd, calves)
    : summarizeSeason(herd, calves, season);
  const groupTotals = computeGroupTotals(herd, calves);
  return buildReport(type, { herd, today, groupTotals, ...records }, sireKey);
}
