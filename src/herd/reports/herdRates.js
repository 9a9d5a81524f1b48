import { averageRecorded, formatCount, formatNumber, formatWeight } from '../numbers.js';
import { isAwaitingWeaning, isLostBeforeWeaning } from './calfOutcomes.js';
import { isAwaited } from './exposures.js';
import {
  BENCHMARKS,
  buildMissingFigure,
  buildRateFigure,
  countWhere,
  formatPercent,
  markPartial,
} from './figures.js';

const NO_BREEDINGS = 'No breedings recorded';
const EXPOSED_COWS =
  'A cow is exposed if she has a breeding for this season, even if she was later sold open.';

export function buildLossFigure(calves) {
  return buildRateFigure({
    label: 'Death loss',
    definition: 'Calves that were stillborn or died before weaning, out of all calves born.',
    count: countWhere(calves, isLostBeforeWeaning),
    total: calves.length,
    isPartial: calves.some(isAwaitingWeaning),
    emptyNote: 'No calves yet',
  });
}

function buildPoundsFigure(weanedCalves, exposedCount, isPartial) {
  const figure = {
    label: 'Weaned per cow exposed',
    definition: `Actual weaning weights, added up and divided by the cows exposed. A weaned calf with no weight counts at the others’ average. ${EXPOSED_COWS}`,
  };
  if (exposedCount === 0) return buildMissingFigure(figure, NO_BREEDINGS);
  const averageWeight = averageRecorded(weanedCalves.map((calf) => calf.weanWeight));
  if (averageWeight === null) return buildMissingFigure(figure, 'No weaning weights yet');
  const totalWeight = averageWeight * weanedCalves.length;
  const value = formatWeight(totalWeight / exposedCount);
  return {
    label: figure.label,
    value,
    note: markPartial(
      `${formatWeight(totalWeight)}, ${formatCount(exposedCount, 'cow')}`,
      isPartial,
    ),
    explanation: figure.definition,
    formula: `${formatNumber(totalWeight)} ÷ ${formatNumber(exposedCount)} = ${value}`,
  };
}

/** The rates per cow exposed, each with its benchmark, and the season's death loss. */
export function listHerdRates({ exposures, calves: seasonCalves, today }) {
  const calves = exposures.flatMap((exposure) => exposure.calves);
  const weanedCalves = calves.filter((calf) => calf.isWeaned);
  const awaitedExposures = exposures.filter((exposure) => isAwaited(exposure, today));
  const isCalvingPartial = awaitedExposures.length > 0;
  const isWeaningPartial = isCalvingPartial || calves.some((calf) => calf.isAwaitingWeaning);
  const buildExposureRate = (benchmarkPercent, rate) => ({
    ...buildRateFigure({ ...rate, total: exposures.length, emptyNote: NO_BREEDINGS }),
    benchmark: formatPercent(benchmarkPercent),
  });
  return [
    buildExposureRate(BENCHMARKS.pregnancyPercent, {
      label: 'Pregnant',
      definition: `Cows that were checked pregnant or calved, out of the cows exposed. ${EXPOSED_COWS}`,
      count: countWhere(exposures, (exposure) => exposure.isPregnant),
      isPartial: awaitedExposures.some((exposure) => !exposure.isPregnant),
      pendingNote: 'None confirmed yet',
    }),
    buildExposureRate(BENCHMARKS.calvingPercent, {
      label: 'Calved',
      definition: `Cows that calved, out of the cows exposed. A stillbirth counts, and twins count once. ${EXPOSED_COWS}`,
      count: countWhere(exposures, (exposure) => exposure.calves.length > 0),
      isPartial: isCalvingPartial,
      pendingNote: 'None calved yet',
    }),
    buildExposureRate(BENCHMARKS.weaningPercent, {
      label: 'Weaned',
      definition: `Calves weaned, out of the cows exposed. ${EXPOSED_COWS}`,
      count: weanedCalves.length,
      isPartial: isWeaningPartial,
      pendingNote: 'None weaned yet',
    }),
    buildLossFigure(seasonCalves),
    {
      ...buildPoundsFigure(weanedCalves, exposures.length, isWeaningPartial),
      benchmark: formatWeight(BENCHMARKS.poundsPerCowExposed),
    },
  ];
}
