import { JSON_LIST } from '../database.js';

/** Returns the map that `computeGroupTotals` would, from the cache, for the given `groupKeys`. */
export async function loadGroupTotals({ sql, herdKey }, groupKeys) {
  const rows = await sql.getAllAsync(
    `SELECT group_key,
       total(weaning_weight) AS weaningSum, count(weaning_weight) AS weaningCount,
       total(dam_adjusted_weight) AS damAdjustedSum,
       total(yearling_weight) AS yearlingSum, count(yearling_weight) AS yearlingCount
     FROM animals WHERE herd_key = ? AND group_key IN ${JSON_LIST} GROUP BY group_key`,
    [herdKey, JSON.stringify([...new Set(groupKeys)])],
  );
  return new Map(
    rows.map((row) => [
      row.group_key,
      {
        weaning: { sum: row.weaningSum, count: row.weaningCount },
        damAdjusted: { sum: row.damAdjustedSum, count: row.weaningCount },
        yearling: { sum: row.yearlingSum, count: row.yearlingCount },
      },
    ]),
  );
}
