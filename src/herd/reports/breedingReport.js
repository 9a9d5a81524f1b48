import { groupBy, uniqBy } from 'es-toolkit';
import { formatCount, formatNumber } from '../numbers.js';
import { getChoiceLabel } from '../records.js';
import { normalizeTag } from '../tags.js';
import { omitBlankColumns, orderRows } from './cells.js';
import {
  defineDayColumn,
  defineFieldColumn,
  defineNumberColumn,
  defineTextColumn,
} from './columns.js';
import { isAwaited } from './exposures.js';
import {
  buildRateFigure,
  computePercent,
  countWhere,
  formatPercent,
  formatShare,
  markPartial,
} from './figures.js';
import { getSireCells, groupBySire } from './sires.js';

const NO_RESULTS = 'None confirmed yet';

const OUTCOME_LABELS = {
  calved: 'Calved',
  confirmed: 'Confirmed',
  open: 'Open',
  failed: 'Did not take',
  alreadyPregnant: 'Already bred',
  pending: 'Pending',
};

const BREEDING_COLUMNS = [
  defineFieldColumn('breedings', 'cowId', { key: 'cow' }),
  defineFieldColumn('breedings', 'method'),
  defineTextColumn('result', 'Result'),
  defineFieldColumn('breedings', 'date'),
  defineFieldColumn('breedings', 'sireId', { key: 'sire' }),
  defineDayColumn('projectedCalving', 'Projected calving'),
  defineDayColumn('watchFrom', 'Watch from', { isOptional: true }),
  defineDayColumn('vetEstimate', 'Vet’s estimate', { isOptional: true }),
  defineDayColumn('calvingDate', 'Calved on', { isOptional: true }),
  defineFieldColumn('breedings', 'exposureEnd', { isOptional: true }),
  defineFieldColumn('breedings', 'checkDate', { isOptional: true }),
  defineFieldColumn('breedings', 'technician', { isOptional: true }),
];

const CONCEPTION_COLUMNS = [
  defineNumberColumn('percent', 'Conception (%)', { decimalCount: 1 }),
  defineNumberColumn('conceivedCount', 'Conceived'),
  defineNumberColumn('resultCount', 'With a result'),
  defineNumberColumn('pendingCount', 'Pending'),
  defineNumberColumn('breedingCount', 'Breedings'),
];

function buildRow({ herd, today }, breeding) {
  const { sireKey, sire } = getSireCells(herd, breeding);
  return {
    id: breeding.id,
    animal: { kind: 'cow', id: breeding.cowId },
    sireKey,
    sire,
    projectedCalving: breeding.projectedCalving,
    watchFrom: breeding.watchFrom,
    vetEstimate: breeding.vetEstimate,
    cow: breeding.cowTag,
    method: getChoiceLabel('breedings', 'method', breeding.method),
    date: breeding.date,
    exposureEnd: breeding.exposureEnd,
    checkDate: breeding.checkDate,
    technician: breeding.technician,
    outcome: breeding.outcome,
    result: OUTCOME_LABELS[breeding.outcome],
    isAwaitingResult: isAwaited(breeding, today),
    calvingDate: breeding.calvingDate,
  };
}

function listRows(source) {
  const rows = source.breedings.map((breeding) => buildRow(source, breeding));
  return orderRows(rows, ['cow', 'date', 'method']);
}

function computeConception(rows) {
  const countOutcomes = (...outcomes) => countWhere(rows, (row) => outcomes.includes(row.outcome));
  const conceivedCount = countOutcomes('calved', 'confirmed');
  const resultCount = conceivedCount + countOutcomes('open', 'failed');
  const isPartial = rows.some((row) => row.isAwaitingResult);
  return {
    breedingCount: rows.length,
    conceivedCount,
    resultCount,
    pendingCount: countOutcomes('pending'),
    isPartial,
    // Repeat services show as failures months before a check can show any success.
    percent: isPartial && conceivedCount === 0 ? null : computePercent(conceivedCount, resultCount),
  };
}

/** Groups the rows that have text under `key`, ignoring letter case, as `groupBySire` does. */
function groupByText(rows, key) {
  const namedRows = rows.filter((row) => row[key]);
  // The prefix keeps a typed name such as "constructor" apart from an object's own properties.
  const groups = Object.entries(groupBy(namedRows, (row) => `name:${normalizeTag(row[key])}`));
  return orderRows(
    groups.map(([id, groupRows]) => ({ id, key: id, label: groupRows[0][key], rows: groupRows })),
    ['label'],
  );
}

function buildConceptionTable(groupLabel, groups) {
  return {
    title: `${groupLabel}s`,
    columns: [defineTextColumn('name', groupLabel), ...CONCEPTION_COLUMNS],
    rows: groups.map(({ key, label, rows }) => ({
      id: key,
      name: label,
      ...computeConception(rows),
    })),
    totals: { name: 'All', ...computeConception(groups.flatMap((group) => group.rows)) },
  };
}

function buildBar({ name, percent, conceivedCount, resultCount, isPartial }) {
  const share = markPartial(formatShare(conceivedCount, resultCount), isPartial);
  const note = percent === null ? NO_RESULTS : share;
  return { label: name, value: percent, text: formatPercent(percent), note };
}

function buildSections({ rows }) {
  const { conceivedCount, resultCount, isPartial } = computeConception(rows);
  const methodTable = buildConceptionTable('Method', groupByText(rows, 'method'));
  const hasRates = methodTable.rows.some((row) => row.percent !== null);
  return {
    figures: [
      {
        label: 'Cows exposed',
        value: formatNumber(uniqBy(rows, (row) => row.animal.id).length),
        note: formatCount(rows.length, 'breeding'),
        explanation:
          'Each cow with a breeding for this season, counted once. A breeding belongs to the season in which its calf can first arrive.',
      },
      buildRateFigure({
        label: 'Conception',
        definition:
          'Breedings that were confirmed or gave a calf, out of those with a result. A clean-up bull is not counted for a cow that was already bred.',
        count: conceivedCount,
        total: resultCount,
        isPartial,
        emptyNote: NO_RESULTS,
        pendingNote: NO_RESULTS,
      }),
    ],
    chart: { title: 'Conception by method', bars: hasRates ? methodTable.rows.map(buildBar) : [] },
    tables: [
      {
        title: 'Breedings',
        columns: omitBlankColumns(BREEDING_COLUMNS, rows),
        rows,
        totals: { cow: `${formatNumber(rows.length)} in all` },
      },
      methodTable,
      buildConceptionTable('Sire', groupBySire(rows)),
      buildConceptionTable('Technician', groupByText(rows, 'technician')),
    ],
    notes: [],
  };
}

export const BREEDING_REPORT = {
  title: 'Breeding',
  summaryNames: ['breedings'],
  listRows,
  buildSections,
};
