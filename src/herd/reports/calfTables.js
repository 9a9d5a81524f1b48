import { averageRecorded, formatCount, roundNumber } from '../numbers.js';
import { WEANING_AGE_RANGE, YEARLING_AGE_RANGE } from '../weights.js';
import { listCalfColumns } from './calfRows.js';
import { omitBlankColumns } from './cells.js';
import { defineNumberColumn } from './columns.js';
import { countWhere } from './figures.js';

// It describes the calf's position, and is no degree of difficulty.
const ABNORMAL_PRESENTATION_SCORE = 5;

const FIGURE_KEYS = [
  'adjustedWeaningWeight',
  'weaningRatio',
  'damAdjustedWeight',
  'adjustedYearlingWeight',
  'yearlingRatio',
];

const PERFORMANCE_COLUMNS = listCalfColumns([
  ...['tag', 'dam', 'sex', ...FIGURE_KEYS, 'sire', 'birthDate', 'birthWeight', 'easeScore'],
  ...['weanDate', 'weanWeight', 'weaningAgeDays', 'yearlingDate', 'yearlingWeight'],
  ...['status', 'donorTag', 'recipient', 'remarks'],
]);

/** The columns of `averageCalves`, for a table with one row for each group of calves. */
export const AVERAGE_COLUMNS = [
  defineNumberColumn('calfCount', 'Calves'),
  ...listCalfColumns([...FIGURE_KEYS, 'birthWeight', 'weanWeight']).map(
    ({ key, label, shortLabel }) => defineNumberColumn(key, label, { shortLabel }),
  ),
  defineNumberColumn('easeScore', 'Calving ease', { shortLabel: 'Ease', decimalCount: 1 }),
  defineNumberColumn('weighedCount', 'Calves in 205-day average'),
];

function averageCells(rows, key) {
  return averageRecorded(rows.map((row) => row[key]));
}

/** Columns of entered values are never rounded for display, so their averages are rounded here. */
function averageEnteredCells(rows, key, decimalCount) {
  const average = averageCells(rows, key);
  return average === null ? null : roundNumber(average, decimalCount);
}

/** Counts and averages of calf rows. A weighing outside its age range is not averaged. */
export function averageCalves(rows) {
  const weaningRows = rows.filter((row) => row.isWeaningInRange);
  const yearlingRows = rows.filter((row) => row.isYearlingInRange);
  const easeRows = rows.filter((row) => row.easeScore !== ABNORMAL_PRESENTATION_SCORE);
  return {
    calfCount: rows.length,
    weighedCount: weaningRows.length,
    birthWeight: averageEnteredCells(rows, 'birthWeight'),
    weanWeight: averageEnteredCells(rows, 'weanWeight'),
    yearlingWeight: averageEnteredCells(rows, 'yearlingWeight'),
    easeScore: averageEnteredCells(easeRows, 'easeScore', 1),
    adjustedWeaningWeight: averageCells(weaningRows, 'adjustedWeaningWeight'),
    damAdjustedWeight: averageCells(weaningRows, 'damAdjustedWeight'),
    weaningRatio: averageCells(rows, 'weaningRatio'),
    adjustedYearlingWeight: averageCells(yearlingRows, 'adjustedYearlingWeight'),
    yearlingRatio: averageCells(rows, 'yearlingRatio'),
  };
}

export function buildCalfTable(rows, columns = PERFORMANCE_COLUMNS) {
  return {
    title: 'Calves',
    columns: omitBlankColumns(columns, rows),
    rows,
    totals: { ...averageCalves(rows), tag: formatCount(rows.length, 'calf', 'calves') },
  };
}

/** Says how many calves `averageCalves` excluded from the adjusted weights. */
export function listAverageNotes(rows) {
  const exclusions = [
    ['isWeaningInRange', WEANING_AGE_RANGE, '205-day'],
    ['isYearlingInRange', YEARLING_AGE_RANGE, '365-day'],
  ];
  return exclusions.flatMap(([key, { min, max }, weightName]) => {
    const calfCount = countWhere(rows, (row) => row[key] === false);
    if (calfCount === 0) return [];
    const calves = formatCount(calfCount, 'calf', 'calves');
    return [`${weightName} averages leave out ${calves} weighed outside ${min}–${max} days.`];
  });
}
