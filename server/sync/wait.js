import { union } from 'es-toolkit';
import { buildSessionCondition, createSignedOutError } from '../accounts/sessions.js';
import { HttpError } from '../errors.js';
import { SHORT_PAGE_SIZE } from './notifications.js';
import { pullChangedRecords } from './pull.js';

// Shorter than the idle timeout of common proxies and carrier gateways.
const LONG_POLL_TIMEOUT_MS = 25_000;

/** Includes a herd that was restored to a lower receipt, and one that the user joined or left. */
async function listChangedHerdIds(pool, { userId, sessionId, cursors }) {
  const { rows } = await pool.query({
    name: 'list-last-receipts',
    text: `SELECT ${buildSessionCondition('$2')} AS has_session,
             coalesce(json_object_agg(id, last_receipt), '{}') AS last_receipts
           FROM herds JOIN members ON herd_id = id WHERE user_id = $1`,
    values: [userId, sessionId],
  });
  const [{ has_session: hasSession, last_receipts: lastReceipts }] = rows;
  if (!hasSession) throw createSignedOutError();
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
      const page = JSON.parse(await pullChangedRecords(pool, { ...query, skipCount: true }));
      if (!page.hasMore) pages[herdId] = { ...page, previousSince: since };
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

function buildNotifiedChanges({ id, records, previousReceipt: previousSince, lastReceipt: since }) {
  const page = { records, previousSince, since, hasMore: false, serverTime: Date.now() };
  return { changedHerdIds: [id], pages: { [id]: page } };
}

/**
 * Resolves to `{ changedHerdIds, pages }` for the herds that differ from `query.cursors`, or for
 * none on timeout.
 */
export async function waitForChanges(pool, changeFeed, query) {
  const { userId, sessionId, skipsOwnPushes } = query;
  const cursors = { ...query.cursors };
  const followsCursor = ({ id, previousReceipt, lastReceipt }) =>
    lastReceipt !== undefined && previousReceipt === cursors[id];

  function skipOwnPush(write) {
    const isSkipped = skipsOwnPushes && write.sessionId === sessionId && followsCursor(write);
    if (isSkipped) cursors[write.id] = write.lastReceipt;
    return isSkipped;
  }

  await changeFeed.ensureListening();
  // Subscribed before the check, so that a write or a sign-out between the two is not missed.
  const subscription = changeFeed.subscribe(
    [userId, sessionId, ...Object.keys(cursors)],
    skipOwnPush,
  );
  const timer = setTimeout(subscription.cancel, LONG_POLL_TIMEOUT_MS);
  const loadCurrentChanges = () =>
    loadChanges(pool, { userId, sessionId, cursors: { ...cursors } });
  try {
    const changes = await loadCurrentChanges();
    if (changes.changedHerdIds.length > 0) return changes;
    // From here the caller is known to be signed in, and a member of every herd in `cursors`.
    const notification = await subscription.notification;
    if (!notification) return changes;
    if (notification.records && followsCursor(notification))
      return buildNotifiedChanges(notification);
    return await loadCurrentChanges();
  } finally {
    clearTimeout(timer);
    subscription.cancel();
  }
}
