import { orderBy } from 'es-toolkit';
import { getBirthCowId } from '../../herd/animals.js';
import {
  listBorneCalves,
  listCalfMarks,
  listDonatedCalves,
  listTwins,
} from '../../herd/calvings.js';
import { computeCowProductivity, listCountedWeanings } from '../../herd/productivity.js';
import { computeCalfPerformance } from '../../herd/ratios.js';
import { formatSeason, getSeason } from '../../herd/seasons.js';
import { computeAdjustedWeights } from '../../herd/weights.js';
import { getAnimal, listAnimalsById } from './animals.js';
import { findAdultByTag } from './cows.js';
import { describeDueCows } from './due.js';
import { loadGroupTotals } from './groupTotals.js';

async function listSummariesNewestFirst(reader, calves) {
  if (calves.length === 0) return [];
  const summaries = await listAnimalsById(reader, { ids: calves.map((calf) => calf.id) });
  return orderBy(summaries, ['birthDate'], ['desc']);
}

function toProductivityRow(herd, calf, groupTotals) {
  const { weaning, ratios } = computeCalfPerformance(herd, calf, groupTotals);
  return {
    id: calf.id,
    season: formatSeason(getSeason(calf.birthDate, herd.settings), herd.settings),
    tag: calf.tag ?? null,
    sex: calf.sex,
    status: calf.status,
    marks: listCalfMarks(herd, calf),
    birthWeight: calf.birthWeight ?? null,
    adjustedWeaningWeight: weaning?.adjustedWeight ?? null,
    isEstimated: weaning?.isEstimated ?? false,
    weaningRatio: ratios.weaning,
    yearlingWeight: calf.yearlingWeight ?? null,
  };
}

/** Returns null for a deleted cow. `calfRows` has one row for each calf she bore, oldest first. */
export async function getCowDetail(reader, { id }) {
  const { herd } = reader;
  const [summary, cow] = await Promise.all([getAnimal(reader, { id }), reader.loadFamily(id)]);
  if (!summary) return null;
  const calves = listBorneCalves(herd, id);
  const groupKeys = calves.map((calf) => computeAdjustedWeights(herd, calf).groupKey);
  const [groupTotals, [due]] = await Promise.all([
    loadGroupTotals(reader, groupKeys),
    describeDueCows(reader, [summary]),
  ]);
  return {
    cow: { ...cow, ...summary, due },
    productivity: computeCowProductivity(listCountedWeanings(herd, id), groupTotals),
    calfRows: calves.map((calf) => toProductivityRow(herd, calf, groupTotals)),
    donatedCalves: await listSummariesNewestFirst(reader, listDonatedCalves(herd, id)),
    fosteredCalves: await listSummariesNewestFirst(
      reader,
      herd.listLinked('calves', 'fosterId', id),
    ),
    sourceCalf: herd.getLiveRecord(cow.sourceCalfId),
  };
}

/** Returns null for a deleted calf. Each relative is a record, or undefined. */
export async function getCalfDetail(reader, { id }) {
  const { herd } = reader;
  const [summary, calf] = await Promise.all([getAnimal(reader, { id }), reader.loadFamily(id)]);
  if (!summary) return null;
  const [groupTotals, adultWithTag] = await Promise.all([
    loadGroupTotals(reader, [summary.groupKey]),
    calf.tag && findAdultByTag(reader, calf.tag),
  ]);
  const isEmbryo = summary.marks.includes('embryo');
  return {
    calf: { ...calf, ...summary },
    performance: computeCalfPerformance(herd, calf, groupTotals),
    needsCowTag: !calf.tag || adultWithTag !== undefined,
    relatives: {
      dam: calf.donorTag ? undefined : herd.getLiveRecord(calf.damId),
      recipient: isEmbryo ? herd.getLiveRecord(getBirthCowId(calf)) : undefined,
      fosterCow: herd.getLiveRecord(calf.fosterId),
      promotedCow: herd.getLiveRecord(calf.promotedCowId),
      twins: listTwins(herd, calf),
    },
  };
}
