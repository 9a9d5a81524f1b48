import { partition, sortBy, sumBy } from 'es-toolkit';
import { getSireLabel } from './animals.js';
import { defineInteger } from './fields.js';
import { formatCount, formatNumber, NOT_RECORDED } from './numbers.js';

export const LOT_KINDS_BY_METHOD = { ai: 'semen', embryo: 'embryo' };

/** The count that a user enters. It is stored as the `delta` of a movement. */
export const COUNT_FIELD = defineInteger('Count', { min: 0, max: 10_000, isRequired: true });

function isCorrection(movement) {
  return movement.reason === 'correction';
}

export function sumDeltas(movements) {
  return sumBy(movements, (movement) => movement.delta);
}

/**
 * Returns one lot's `movements` with each correction's `delta` measured from the correction before
 * it. Two offline phones that recount both store the whole difference, which must count only once.
 */
export function reconcileCorrections(movements) {
  const [corrections, otherMovements] = partition(movements, isCorrection);
  const reconciledCorrections = [];
  let runningTotal = 0;
  for (const correction of sortBy(corrections, [({ date }) => Date.parse(date), 'id'])) {
    const total = correction.correctionTotal ?? runningTotal + correction.delta;
    reconciledCorrections.push({ ...correction, delta: total - runningTotal });
    runningTotal = total;
  }
  return [...otherMovements, ...reconciledCorrections];
}

/** The `delta` that a movement contributes to its lot's balance. */
export function getReconciledDelta(herd, movement) {
  if (!isCorrection(movement) || movement.deleted) return movement.delta;
  const movements = herd.listLinked('tankMovements', 'lotId', movement.lotId);
  return reconcileCorrections(movements).find(({ id }) => id === movement.id).delta;
}

/** Negative when two offline phones used the same last straw. */
export function getLotBalance(herd, lotId) {
  return sumDeltas(reconcileCorrections(herd.listLinked('tankMovements', 'lotId', lotId)));
}

export function getOnHand(balance) {
  return Math.max(balance, 0);
}

/** The sire fields of a breeding that uses `lot`. */
export function getLotSire(lot) {
  return { sireId: lot.bullId ?? null, sireName: lot.bullId ? null : lot.bullLabel };
}

export function getLotLabel(herd, lot) {
  return getSireLabel(herd, { sireId: lot.bullId, sireName: lot.bullLabel });
}

/** What lists show for a lot. `value` is null when the lot has no cost. */
export function summarizeLot(herd, lot, balance) {
  const onHand = getOnHand(balance);
  return {
    ...lot,
    label: getLotLabel(herd, lot),
    balance,
    onHand,
    isOverdrawn: balance < 0,
    value: lot.unitCost == null ? null : onHand * lot.unitCost,
  };
}

export function formatLotCount({ kind }, count) {
  return formatCount(count, kind === 'embryo' ? 'embryo' : 'straw');
}

/** The fields of a correction that brings a lot with `movements` to `count`, at `time` (epoch ms). */
export function getRecountFields(movements, count, time) {
  const [corrections, otherMovements] = partition(reconcileCorrections(movements), isCorrection);
  const correctionTotal = count - sumDeltas(otherMovements);
  // It must sort after every known correction, even one dated by a phone with a fast clock.
  const recountTime = Math.max(time, ...corrections.map(({ date }) => Date.parse(date) + 1));
  return {
    date: new Date(recountTime).toISOString(),
    delta: correctionTotal - sumDeltas(corrections),
    correctionTotal,
  };
}

/** Totals of lot summaries. `unpricedLotCount` is the stocked lots that `value` leaves out. */
export function summarizeTank(lots) {
  const countKind = (kind) => sumBy(lots, (lot) => (lot.kind === kind ? lot.onHand : 0));
  return {
    strawCount: countKind('semen'),
    embryoCount: countKind('embryo'),
    value: sumBy(lots, (lot) => lot.value ?? 0),
    unpricedLotCount: lots.filter((lot) => lot.onHand > 0 && lot.value === null).length,
  };
}

export function formatDollars(amount) {
  return amount == null ? NOT_RECORDED : `$${formatNumber(amount, 2).replace(/\.00$/, '')}`;
}

export function formatDelta(delta) {
  if (delta === 0) return '0';
  return `${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`;
}
