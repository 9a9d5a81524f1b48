import { createHerdView } from '../../src/herd/herdView.js';
import { createId } from '../../src/herd/ids.js';
import { DEFAULT_HERD_SETTINGS } from '../../src/herd/records.js';

// Builders of `{ id, table, fields }`, the form that `addHerd` and `createLocalHerd` take.

export function buildRecord(table, fields) {
  return { id: createId(), table, fields };
}

export function buildCow(tag, fields) {
  return buildRecord('cows', { tag, status: 'active', ...fields });
}

export function buildBull(tag, fields) {
  return buildRecord('bulls', { tag, status: 'active', ...fields });
}

export function buildCalf(dam, fields) {
  return buildRecord('calves', {
    damId: dam.id,
    sex: 'heifer',
    birthDate: '2025-03-01',
    ...fields,
  });
}

export function buildBreeding(cow, fields) {
  return buildRecord('breedings', {
    cowId: cow.id,
    method: 'ai',
    date: '2025-05-01',
    status: 'pending',
    ...fields,
  });
}

/** Returns the lot and the movement that stocks it with `count` straws. */
export function buildStockedLot(count, fields) {
  const lot = buildRecord('semenLots', {
    bullLabel: 'Ridge Line',
    kind: 'semen',
    canister: 1,
    ...fields,
  });
  const receipt = buildRecord('tankMovements', {
    lotId: lot.id,
    date: '2025-01-15T18:00:00.000Z',
    delta: count,
    reason: 'received',
  });
  return [lot, receipt];
}

/** The view that the rules in `src/herd/` read. */
export function buildHerdView(records, settings) {
  return createHerdView(
    { ...DEFAULT_HERD_SETTINGS, ...settings },
    records.map(({ id, table, fields }) => ({ ...fields, id, table })),
  );
}
