import { noop } from 'es-toolkit';
import { PULL_PAGE_SIZE } from '../herd/limits.js';
import { getHerdState } from '../store/herds.js';
import { applyPullReply, getStateAfterPage, isRedundantPage } from '../store/syncReplies.js';
import { createBatchLimit } from './batchLimit.js';

// A small first page shows progress at once, and gets through on a weak signal.
const PAGE_SIZES = { min: 20, initial: 500, max: PULL_PAGE_SIZE };

/**
 * Pulls a page at a time, and downloads the next page while it stores one. `finishDownload` must
 * follow a herd's last page, and any failure.
 */
export function createPuller({ store, sendRequest, onProgress }) {
  const { database } = store;
  const pageLimit = createBatchLimit(PAGE_SIZES);
  const progressByHerdId = new Map();
  const prefetchesByHerdId = new Map();

  /** Returns the exchange, with the `herdState` from which its request was built. */
  async function fetchPage(herdState, { skipCount }) {
    const parameters = { since: herdState.cursor, limit: pageLimit.getLimit(), skipCount };
    const exchange = await sendRequest('pullRecords', herdState, parameters).catch((error) => {
      pageLimit.recordFailure();
      throw error;
    });
    pageLimit.recordSuccess(exchange.time - exchange.requestTime);
    return { ...exchange, herdState };
  }

  async function takeNextPage(herdId) {
    const prefetch = prefetchesByHerdId.get(herdId);
    prefetchesByHerdId.delete(herdId);
    if (prefetch) return prefetch;
    const herdState = await database.runRead((sql) => getHerdState(sql, herdId));
    return fetchPage(herdState, { skipCount: progressByHerdId.has(herdId) });
  }

  /** Does nothing while a save waits to be pushed, since the push's reply would void the page. */
  async function prefetchPage(herdState) {
    const storedState = await database.runRead((sql) => getHerdState(sql, herdState.id));
    if (storedState.hasPendingActions) return;
    const prefetch = fetchPage(herdState, { skipCount: true });
    // A failure is thrown when the page is taken.
    prefetch.catch(noop);
    prefetchesByHerdId.set(herdState.id, prefetch);
  }

  async function discardPrefetch(herdId) {
    await prefetchesByHerdId.get(herdId)?.catch(noop);
    prefetchesByHerdId.delete(herdId);
  }

  function recordProgress(herdId, { recordCount, hasMore, remainingCount = 0 }) {
    const previous = progressByHerdId.get(herdId) ?? { receivedCount: 0, totalCount: 0 };
    const receivedCount = previous.receivedCount + recordCount;
    const totalCount = Math.max(previous.totalCount, receivedCount + remainingCount);
    progressByHerdId.set(herdId, { receivedCount, totalCount });
    if (!hasMore) return;
    store.setDownloading(herdId, true);
    onProgress(herdId, { receivedCount, totalCount });
  }

  /** Returns true when another page must be pulled. */
  async function pullPage(herdId) {
    const exchange = await takeNextPage(herdId);
    const { herdState, reply } = exchange;
    if (isRedundantPage(herdState, exchange)) return false;
    if (reply.hasMore) await prefetchPage(getStateAfterPage(herdState, exchange));
    const storedPage = await database.runTransaction(
      (sql) => applyPullReply(sql, herdState, { ...exchange, userId: store.userId }),
      reply.hasMore ? 'bulk' : 'background',
    );
    if (storedPage) recordProgress(herdId, { ...reply, ...storedPage });
    // The next page is valid only on top of this one.
    else await discardPrefetch(herdId);
    return reply.hasMore || !storedPage;
  }

  async function finishDownload(herdId) {
    await discardPrefetch(herdId);
    const hasRecordChanges = progressByHerdId.get(herdId)?.receivedCount > 0;
    progressByHerdId.delete(herdId);
    store.setDownloading(herdId, false);
    onProgress(herdId, null);
    store.notifyListeners({ herdId, hasRecordChanges });
    await database.commitDeferred();
  }

  return { pullPage, finishDownload, isPrefetching: (herdId) => prefetchesByHerdId.has(herdId) };
}
