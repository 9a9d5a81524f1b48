import { PLANS } from '../../src/herd/plans.js';
import { runTransaction } from '../database.js';
import { HttpError } from '../errors.js';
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

/** Sets the plan that `receiptChecker` reports for the store's `receipt`, and returns it. */
export async function applyPurchase({ pool, receiptChecker }, { herdId, userId, receipt }) {
  if (!receiptChecker) {
    const message = 'Purchases are unavailable. Your plan has not changed.';
    throw new HttpError(403, 'purchases_unavailable', message);
  }
  const purchase = await receiptChecker.checkReceipt({ receipt, herdId }).catch((cause) => {
    const message = 'The purchase could not be checked just now. Restore it in a few minutes.';
    throw new HttpError(503, 'store_unavailable', message, { cause });
  });
  if (!PLANS.includes(purchase?.plan)) {
    const message = 'The purchase could not be confirmed. Your plan has not changed.';
    throw new HttpError(403, 'purchase_refused', message);
  }
  await setHerdPlan(pool, { herdId, userId, plan: purchase.plan });
  return purchase.plan;
}
