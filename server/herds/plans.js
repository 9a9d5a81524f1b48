import { runTransaction } from '../database.js';
import { openHerdWriter } from '../sync/herdWriter.js';

/** Stores the plan, and writes it to the herd's synced row so that every phone pulls it. */
export function setHerdPlan(pool, { herdId, plan, userId = null }) {
  return runTransaction(pool, async (client) => {
    const writer = await openHerdWriter(client, herdId, userId);
    await client.query('UPDATE herds SET plan = $2 WHERE id = $1', [herdId, plan]);
    await writer.writeServerFields('herds', herdId, { plan });
    await writer.flush();
  });
}
