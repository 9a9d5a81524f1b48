import { groupBy, sortBy } from 'es-toolkit';
import { getTagSortKey } from '../../herd/tags.js';
import { reconcileCorrections, sumDeltas, summarizeLot } from '../../herd/tank.js';
import { JSON_LIST } from '../statements.js';

/**
 * Totals the movements in SQL, since a tank can have tens of thousands of them. `straw_delta` omits
 * the few corrections, which are loaded and reconciled.
 */
async function summarizeLots(reader, lots) {
  if (lots.length === 0) return [];
  const lotIdsJson = JSON.stringify(lots.map((lot) => lot.id));
  const rows = await reader.sql.getAllAsync(
    `SELECT parent_id AS lotId, sum(straw_delta) AS balance FROM records
     WHERE herd_key = ? AND parent_id IN ${JSON_LIST} AND straw_delta IS NOT NULL
     GROUP BY parent_id`,
    [reader.herdKey, lotIdsJson],
  );
  const balances = new Map(rows.map(({ lotId, balance }) => [lotId, balance]));
  const corrections = await reader.loadWhere(
    `parent_id IN ${JSON_LIST} AND table_name = 'tankMovements' AND fields ->> '$.reason' = 'correction'`,
    [lotIdsJson],
  );
  const correctionsByLotId = groupBy(corrections, (correction) => correction.lotId);
  await reader.loadRecords(lots.map((lot) => lot.bullId));
  return lots.map((lot) => {
    const correctionTotal = sumDeltas(reconcileCorrections(correctionsByLotId[lot.id] ?? []));
    return summarizeLot(reader.herd, lot, (balances.get(lot.id) ?? 0) + correctionTotal);
  });
}

/** Lot summaries (see `summarizeLot`) by canister, then bull. `kind` is optional. */
export async function listLots(reader, { kind } = {}) {
  const lots = (await reader.loadTable('semenLots')).filter((lot) => !kind || lot.kind === kind);
  const summaries = await summarizeLots(reader, lots);
  return sortBy(summaries, ['canister', (lot) => getTagSortKey(lot.label), 'id']);
}

/** Lots from which offline phones took more straws than there were. They need a recount. */
export async function listOverdrawnLots(reader) {
  return (await listLots(reader)).filter((lot) => lot.isOverdrawn);
}

/** Also returns a deleted lot, which a breeding may still name. Returns null without an `id`. */
export async function getLot(reader, { id }) {
  const [lot] = await summarizeLots(reader, await reader.loadRecords([id]));
  return lot ?? null;
}
