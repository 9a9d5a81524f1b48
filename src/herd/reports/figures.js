import { formatNumber, NOT_RECORDED } from '../numbers.js';

// A figure is `{ label, value, note, explanation, formula?, benchmark? }`, all as text.

export const BENCHMARK_SOURCE = 'North Dakota State University’s CHAPS herds, 2018';

export const BENCHMARKS = {
  pregnancyPercent: 93.7,
  calvingPercent: 93.1,
  weaningPercent: 91,
  poundsPerCowExposed: 502,
  calvedByPeriodPercents: [63.2, 87.6, 96.1],
};

export function countWhere(items, predicate) {
  return items.filter(predicate).length;
}

/** Returns null when `total` is 0. */
export function computePercent(count, total) {
  return total === 0 ? null : (count / total) * 100;
}

export function formatPercent(percent, decimalCount = 1) {
  return percent == null ? NOT_RECORDED : `${formatNumber(percent, decimalCount)}%`;
}

export function formatShare(count, total) {
  return `${formatNumber(count)} of ${formatNumber(total)}`;
}

export function markPartial(text, isPartial) {
  return isPartial ? `${text} so far` : text;
}

export function buildMissingFigure({ label, definition }, reason) {
  return { label, value: NOT_RECORDED, note: reason, explanation: definition };
}

/**
 * A percentage with its counts. It shows `emptyNote` in place of a number when `total` is 0, and
 * `pendingNote`, if given, while a partial rate has counted nothing yet.
 */
export function buildRateFigure(rate) {
  const { label, definition, count, total, isPartial, emptyNote, pendingNote } = rate;
  if (total === 0) return buildMissingFigure(rate, emptyNote);
  if (count === 0 && isPartial && pendingNote) return buildMissingFigure(rate, pendingNote);
  const value = formatPercent(computePercent(count, total));
  return {
    label,
    value,
    note: markPartial(formatShare(count, total), isPartial),
    explanation: definition,
    formula: `${formatNumber(count)} ÷ ${formatNumber(total)} × 100 = ${value}`,
  };
}
