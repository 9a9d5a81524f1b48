import { groupBy } from 'es-toolkit';
import { getSireKey, getSireLabel } from '../animals.js';
import { orderRows } from './cells.js';

const UNKNOWN_SIRE = { key: 'unknown', label: 'Unknown sire' };

/** The `sireKey` and `sire` cells of a row for a cow, calf or breeding. */
export function getSireCells(herd, record) {
  return { sireKey: getSireKey(record) ?? UNKNOWN_SIRE.key, sire: getSireLabel(herd, record) };
}

/** Returns `[{ key, label, isKnown, rows }]` in name order, with the unknown sire last. */
export function groupBySire(rows) {
  const groups = Object.entries(groupBy(rows, (row) => row.sireKey)).map(([id, sireRows]) => ({
    id,
    name: sireRows[0].sire,
    sireRows,
  }));
  return orderRows(groups, ['name']).map(({ id, name, sireRows }) => ({
    key: id,
    label: name ?? UNKNOWN_SIRE.label,
    isKnown: id !== UNKNOWN_SIRE.key,
    rows: sireRows,
  }));
}
