import { groupBy, mapValues } from 'es-toolkit';
import { STATUS_LABELS } from '../animals.js';
import { GESTATION_TOLERANCE_DAYS } from '../breedings.js';
import { countDaysBetween, getAgeInYears } from '../dates.js';
import { selectDueSpan } from '../due.js';
import { averageRecorded, formatCount, formatNumber } from '../numbers.js';
import { computeCowProductivity } from '../productivity.js';
import { getSeason } from '../seasons.js';
import {
  groupBirths,
  isLateCalving,
  LAST_ON_TIME_DAY,
  listGroupStartDays,
} from './calvingPeriods.js';
import { omitBlankColumns, orderRows, roundCell, sortRows } from './cells.js';
import {
  defineDayColumn,
  defineFieldColumn,
  defineFigureColumn,
  defineNumberColumn,
  defineTextColumn,
} from './columns.js';
import { countWhere } from './figures.js';
import { getSireCells } from './sires.js';

/** The source's `births` cover this many of the herd's latest seasons with calves. */
export const RECENT_SEASON_COUNT = 2;

const MPPA_COLUMN = defineFigureColumn('mppa', { decimalCount: 1 });

const COLUMNS = [
  defineFieldColumn('cows', 'tag', { shortLabel: 'Cow' }),
  defineNumberColumn('rank', 'Rank'),
  MPPA_COLUMN,
  defineTextColumn('flags', 'Flags', { width: 105 }),
  defineNumberColumn('age', 'Age'),
  defineNumberColumn('calvingCount', 'Calvings'),
  defineFigureColumn('averageWeaningRatio', { shortLabel: 'Average ratio' }),
  defineFigureColumn('calvingInterval'),
  defineDayColumn('lastCalvingDate', 'Last calving'),
  defineFieldColumn('cows', 'status'),
  defineFieldColumn('cows', 'birthDate', { isOptional: true }),
  defineFieldColumn('cows', 'sireId', { key: 'sire', isOptional: true }),
];

const MPPA_BANDS = [
  { label: '< 97', min: -Infinity, max: 97 },
  { label: '97–99', min: 97, max: 100 },
  { label: '100–102', min: 100, max: 103 },
  { label: '103+', min: 103, max: Infinity },
];

/** Returns `Late`, `No recent calf`, `Overdue` or null. */
function describeLateness({ herd, today }, cow, startDaysBySeason) {
  if (cow.lastCalvingDate) {
    const startDays = startDaysBySeason[getSeason(cow.lastCalvingDate, herd.settings)];
    if (!startDays) return 'No recent calf';
    if (isLateCalving(cow.lastCalvingDate, startDays)) return 'Late';
  }
  const span = selectDueSpan(cow.dueSpans, today);
  const isOverdue = span && countDaysBetween(span.lastDay, today) > GESTATION_TOLERANCE_DAYS;
  return isOverdue ? 'Overdue' : null;
}

function buildRow(source, cow, startDaysBySeason) {
  const { herd, today, groupTotals } = source;
  const { mppa, averageWeaningRatio } = computeCowProductivity(cow.countedWeanings, groupTotals);
  const { sireKey, sire } = getSireCells(herd, cow);
  const isOpen = cow.status === 'open';
  const lateness = describeLateness(source, cow, startDaysBySeason);
  const flags = [isOpen && 'Open', lateness, cow.hasLostLastCalf && 'Lost calf'].filter(Boolean);
  return {
    id: cow.id,
    animal: { kind: 'cow', id: cow.id },
    sireKey,
    sire,
    tag: cow.tag,
    mppa,
    averageWeaningRatio,
    calvingCount: cow.calvingCount,
    calvingInterval: cow.calvingInterval,
    lastCalvingDate: cow.lastCalvingDate,
    birthDate: cow.birthDate,
    age: cow.birthDate ? getAgeInYears(cow.birthDate, today) : null,
    status: STATUS_LABELS[cow.status],
    isOpen,
    isLate: lateness !== null,
    hasLostLastCalf: cow.hasLostLastCalf,
    flags: flags.join(', '),
    tone: flags.length > 0 ? 'warning' : null,
  };
}

/** Highest MPPA first. Cows whose MPPA reads the same share a rank. */
function listRows(source) {
  const startDaysBySeason = mapValues(
    groupBy(source.births, (birth) => birth.season),
    (births) => listGroupStartDays(groupBirths(births)),
  );
  const cowRows = source.cows.map((cow) => buildRow(source, cow, startDaysBySeason));
  const rows = sortRows(orderRows(cowRows, ['tag']), { key: 'mppa', isDescending: true });
  const ranksByMppa = new Map([[null, null]]);
  rows.forEach((row, index) => {
    const shownMppa = roundCell(MPPA_COLUMN, row.mppa);
    if (!ranksByMppa.has(shownMppa)) ranksByMppa.set(shownMppa, index + 1);
    row.rank = ranksByMppa.get(shownMppa);
  });
  return rows;
}

function listFigures(rows) {
  const buildFlagFigure = (label, key, explanation) => ({
    label,
    value: formatNumber(countWhere(rows, (row) => row[key])),
    note: `of ${formatCount(rows.length, 'cow')}`,
    explanation,
  });
  return [
    buildFlagFigure(
      'Ranked',
      'rank',
      'Cows with a weaned calf that counts, ranked by most probable producing ability (MPPA). It uses ratios with age of dam, so a young cow is not marked down for being young.',
    ),
    buildFlagFigure('Open', 'isOpen', 'Cows that were found open and have not been bred since.'),
    buildFlagFigure(
      'Late',
      'isLate',
      `Cows that last calved after day ${LAST_ON_TIME_DAY} of calving, are more than ${GESTATION_TOLERANCE_DAYS} days overdue, or had no calf in the herd’s last two seasons.`,
    ),
    buildFlagFigure(
      'Lost her calf',
      'hasLostLastCalf',
      'Cows whose latest calf was stillborn or died before weaning. A cow with a surviving twin is not counted.',
    ),
  ];
}

function buildChart(rows) {
  const mppas = rows.filter((row) => row.rank).map((row) => roundCell(MPPA_COLUMN, row.mppa));
  const bars = MPPA_BANDS.map(({ label, min, max }) => {
    const value = countWhere(mppas, (mppa) => mppa >= min && mppa < max);
    return { label, value, text: formatNumber(value) };
  });
  return {
    title: 'Cows by MPPA',
    bars: mppas.length > 0 ? bars : [],
    caption: 'MPPA is the weaning ratio to expect of her next calf. 100 is average.',
  };
}

function buildCowTable(title, rows) {
  const averages = ['mppa', 'age', 'averageWeaningRatio', 'calvingInterval'].map((key) => [
    key,
    averageRecorded(rows.map((row) => row[key])),
  ]);
  const totals = { tag: formatCount(rows.length, 'cow'), ...Object.fromEntries(averages) };
  return { title, columns: omitBlankColumns(COLUMNS, rows), rows, totals };
}

function buildSections({ rows }) {
  // Every row of the cull list is flagged, so a highlight would only hide the stripes.
  const flaggedRows = rows.filter((row) => row.flags).map((row) => ({ ...row, tone: null }));
  return {
    figures: listFigures(rows),
    chart: buildChart(rows),
    tables: [
      buildCowTable('All cows', rows),
      {
        ...buildCowTable('Cull list', sortRows(flaggedRows, { key: 'mppa' })),
        caption: 'Cows that are open, late or lost their calf, lowest MPPA first.',
      },
    ],
    notes: [],
  };
}

export const COW_RANKING = { title: 'Cow ranking', spansAllSeasons: true, listRows, buildSections };
