import { union } from 'es-toolkit';

// Shorter than the idle timeout of common proxies and carrier gateways.
const LONG_POLL_TIMEOUT_MS = 25_000;

/** Includes a herd that was restored to a lower receipt, and one that the user joined or left. */
async function listChangedHerdIds(pool, { userId, cursors }) {
  const { rows } = await pool.query(
    'SELECT id, last_receipt FROM herds JOIN members ON herd_id = id WHERE user_id = $1',
    [userId],
  );
  const lastReceipts = Object.fromEntries(rows.map((row) => [row.id, row.last_receipt]));
  return union(Object.keys(lastReceipts), Object.keys(cursors)).filter(
    (herdId) => lastReceipts[herdId] !== cursors[herdId],
  );
}

/** Resolves to the ids of the herds that differ from `query.cursors`, or to none on timeout. */
export async function waitForChanges(pool, changeFeed, query) {
  await changeFeed.ensureListening();
  // Subscribed before the check, so that a write between the two is not missed.
  const subscription = changeFeed.subscribe([query.userId, ...Object.keys(query.cursors)]);
  const timer = setTimeout(subscription.cancel, LONG_POLL_TIMEOUT_MS);
  try {
    const changedHerdIds = await listChangedHerdIds(pool, query);
    if (changedHerdIds.length > 0) return changedHerdIds;
    const isNotified = await subscription.notification;
    return isNotified ? await listChangedHerdIds(pool, query) : [];
  } finally {
    clearTimeout(timer);
    subscription.cancel();
  }
}
