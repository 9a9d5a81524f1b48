import { finishChuteJob } from './chute/jobCommands.js';
import { ValidationError } from './errors.js';
import { getHerdState } from './herds.js';
import { countActions } from './outbox.js';

// "records" and "animals" go first, because their triggers write to other tables.
const HERD_TABLES_QUERY = `
  SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
  WHERE tables.type = 'table' AND columns.name = 'herd_key'
  ORDER BY tables.name NOT IN ('records', 'animals')`;

/** Erases this phone's copy of a herd. Refuses while the herd has unsent work. */
export async function eraseHerd(store, herdId) {
  await store.database.runTransaction(async (sql) => {
    const { key, settings } = await getHerdState(sql, herdId);
    const { pendingCount, refusedCount } = await countActions(sql, key);
    if (pendingCount + refusedCount > 0) {
      throw new ValidationError({
        form: 'This herd has work that was never sent, so it stays on this phone. It is sent if the owner invites you again.',
      });
    }
    await finishChuteJob({ sql, settings });
    for (const { name } of await sql.getAllAsync(HERD_TABLES_QUERY)) {
      await sql.runAsync(`DELETE FROM ${name} WHERE herd_key = ?`, [key]);
    }
    await sql.runAsync('DELETE FROM preferences WHERE instr(name, ?)', [herdId]);
    await sql.runAsync('DELETE FROM herds WHERE key = ?', [key]);
  });
  store.notifyListeners({});
}
