import { sumBy } from 'es-toolkit';
import { getSireLabel } from './animals.js';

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
