import { PULL_PAGE_SIZE } from '../herd/limits.js';
import { getHerdState } from '../store/herds.js';
import { applyPullReply } from '../store/syncReplies.js';
import { createBatchLimit } from './batchLimit.js';

const MIN_PAGE_SIZE = 20;

/** Pulls a page at a time. `finishDownload` must follow a herd's last page, and any failure. */
export function createPuller({ store, sendRequest, onProgress }) {
  const { database } = store;
  const pageLimit = createBatchLimit({ min: MIN_PAGE_SIZE, max: PULL_PAGE_SIZE });
  const receivedCounts = new Map();

  /** Returns true when another page must be pulled. */
  async function pullPage(herdId) {
    const herdState = await database.runExclusive((sql) => getHerdState(sql, herdId));
    const parameters = { since: herdState.cursor, limit: pageLimit.getLimit() };
    const exchange = await sendRequest('pullRecords', herdState, parameters).catch((error) => {
      pageLimit.recordFailure();
      throw error;
    });
    pageLimit.recordSuccess(exchange.time - exchange.requestTime);
    const isApplied = await database.runTransaction((sql) =>
      applyPullReply(sql, herdState, exchange),
    );
    if (!isApplied) return true;

    const { records, hasMore, remainingCount } = exchange.reply;
    const receivedCount = (receivedCounts.get(herdId) ?? 0) + records.length;
    receivedCounts.set(herdId, receivedCount);
    if (hasMore) {
      store.setDownloading(herdId, true);
      onProgress(herdId, { receivedCount, totalCount: receivedCount + remainingCount });
    }
    return hasMore;
  }

  function finishDownload(herdId) {
    const hasRecordChanges = receivedCounts.get(herdId) > 0;
    receivedCounts.delete(herdId);
    store.setDownloading(herdId, false);
    onProgress(herdId, null);
    store.notifyListeners({ herdId, hasRecordChanges });
  }

  return { pullPage, finishDownload };
}
