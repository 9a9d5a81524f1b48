import { union } from 'es-toolkit';
import { HttpError } from '../errors.js';
import { SHORT_PAGE_SIZE } from './notifications.js';
import { pullRecords } from './pull.js';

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

/** Returns, by herd id, the pages that are short enough to save the caller a pull. */
async function loadShortPages(pool, herdIds, { cursors, ...caller }) {
  const pages = {};
  for (const herdId of herdIds.filter((id) => cursors[id] > 0)) {
    const since = cursors[herdId];
    const query = { ...caller, herdId, since, lastReceipt: since, limit: SHORT_PAGE_SIZE };
    try {
      const page = JSON.parse(await pullRecords(pool, { ...query, skipCount: true }));
      if (!page.hasMore) pages[herdId] = page;
    } catch (error) {
      // The caller's own pull gets the not_member or the reset.
      if (!(error instanceof HttpError)) throw error;
    }
  }
  return pages;
}

async function loadChanges(pool, query) {
  const changedHerdIds = await listChangedHerdIds(pool, query);
  return { changedHerdIds, pages: await loadShortPages(pool, changedHerdIds, query) };
}

function buildNotifiedChanges({ id, records }) {
  const page = { records, since: records.at(-1).receipt, hasMore: false, serverTime: Date.now() };
  return { changedHerdIds: [id], pages: { [id]: page } };
}

/**
 * Resolves to `{ changedHerdIds, pages }` for the herds that differ from `query.cursors`, or for
 * none on timeout.
 */
export async function waitForChanges(pool, changeFeed, query) {
  await changeFeed.ensureListening();
  // Subscribed before the check, so that a write between the two is not missed.
  const subscription = changeFeed.subscribe([query.userId, ...Object.keys(query.cursors)]);
  const timer = setTimeout(subscription.cancel, LONG_POLL_TIMEOUT_MS);
  try {
    const changes = await loadChanges(pool, query);
    if (changes.changedHerdIds.length > 0) return changes;
    // From here the caller is known to be a member of every herd in `cursors`.
    const notification = await subscription.notification;
    if (!notification) return changes;
    const { id, records, previousReceipt } = notification;
    if (records && previousReceipt === query.cursors[id]) return buildNotifiedChanges(notification);
    return await loadChanges(pool, query);
  } finally {
    clearTimeout(timer);
    subscription.cancel();
  }
}
