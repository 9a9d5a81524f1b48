import { sumBy } from 'es-toolkit';
import { getSireLabel } from './animals.js';
import { formatCount } from './numbers.js';

/** Negative when two offline phones used the same last straw. */
export function getLotBalance(herd, lotId) {
  return sumBy(herd.listLinked('tankMovements', 'lotId', lotId), (movement) => movement.delta);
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
