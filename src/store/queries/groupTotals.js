import { hasWholeHerd } from '../incompleteCache.js';
import { JSON_LIST } from '../statements.js';

/**
 * Returns the map that `computeGroupTotals` would, from the cache, for the given `groupKeys`. It is
 * empty without the whole herd, so that no ratio is computed against part of a group.
 */
export async function loadGroupTotals(reader, groupKeys) {
  const { sql, herdKey } = reader;
  if (!hasWholeHerd(reader)) return new Map();
  const rows = await sql.getAllAsync(
    `SELECT * FROM group_totals WHERE herd_key = ? AND group_key IN ${JSON_LIST}`,
    [herdKey, JSON.stringify([...new Set(groupKeys)])],
  );
  return new Map(
    rows.map((row) => [
      row.group_key,
      {
        weaning: { sum: row.weaning_sum, count: row.weaning_count },
        damAdjusted: { sum: row.dam_adjusted_sum, count: row.weaning_count },
        yearling: { sum: row.yearling_sum, count: row.yearling_count },
      },
    ]),
  );
}
