import { createHerdView } from '../../src/herd/herdView.js';
import { createNotMemberError } from '../herds/membership.js';

/** A view of the herd's own row and all of its records in `tables`, read in one snapshot. */
export async function loadHerdView(pool, herdId, tables) {
  const { rows } = await pool.query(
    'SELECT body FROM records WHERE herd_id = $1 AND table_name = ANY($2) ORDER BY id',
    [herdId, ['herds', ...tables]],
  );
  const records = rows.map((row) => {
    const { id, table, fields, updatedAt } = JSON.parse(row.body);
    return { ...fields, id, table, updatedAt };
  });
  const settings = records.find((record) => record.id === herdId);
  // The herd can be deleted between the membership check and this query.
  if (!settings) throw createNotMemberError();
  return { herd: createHerdView(settings, records), records };
}
