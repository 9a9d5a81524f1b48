import { createNotMemberError } from '../herds/membership.js';

// Shorter than the idle timeout of common proxies and carrier gateways.
const LONG_POLL_TIMEOUT_MS = 25_000;

async function hasChangesSince(pool, { herdId, userId, since }) {
  const { rows } = await pool.query(
    'SELECT last_receipt FROM herds JOIN members ON herd_id = id WHERE id = $1 AND user_id = $2',
    [herdId, userId],
  );
  if (rows.length === 0) throw createNotMemberError();
  // A lower receipt means a restored server, which the next pull deals with.
  return rows[0].last_receipt !== since;
}

/** Resolves to true once the herd has changed since `query.since`, or to false on timeout. */
export async function waitForChanges(pool, changeFeed, query) {
  await changeFeed.ensureListening();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), LONG_POLL_TIMEOUT_MS);
  try {
    // Subscribed before the check, so that a write between the two is not missed.
    const nextWrite = changeFeed.waitForWrite(query.herdId, controller.signal);
    if (await hasChangesSince(pool, query)) return true;
    await nextWrite;
    return await hasChangesSince(pool, query);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}
