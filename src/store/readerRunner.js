import { getHerdState } from './herds.js';
import { IncompleteCacheError } from './incompleteCache.js';
import { countStaleAnimals, expandHerdMark, listStaleIds } from './staleAnimals.js';
import { refreshSummaries } from './summaryCache.js';

// A larger backlog is refreshed in the background.
const MAX_INLINE_REFRESH_COUNT = 250;

/**
 * Runs work with a herd's reader, after refreshing that herd's stale summaries. Where they are too
 * many to wait for, `reader.isCacheComplete` is false: see incompleteCache.js.
 */
export function createReaderRunner({ database, rebuilder, createReaderAtNow }) {
  const refreshesByHerdId = new Map();
  let lastStatusRead = null;

  async function loadStatus(sql, herdId) {
    const [herdState, staleCount] = await Promise.all([
      getHerdState(sql, herdId),
      countStaleAnimals(sql, herdId, MAX_INLINE_REFRESH_COUNT + 1),
    ]);
    return { herdState, staleCount, isStale: staleCount > 0 || herdState.isCacheStale };
  }

  /** As `loadStatus`, but the reads between two transactions share one result. */
  function loadSharedStatus(sql, herdId) {
    const key = `${herdId}:${database.getTransactionCount()}`;
    if (lastStatusRead?.key !== key) lastStatusRead = { key, status: loadStatus(sql, herdId) };
    return lastStatusRead.status.catch((error) => {
      lastStatusRead = null;
      throw error;
    });
  }

  function needsRebuild({ herdState, staleCount }) {
    return staleCount > MAX_INLINE_REFRESH_COUNT || rebuilder.isFirstDownload(herdState);
  }

  /** Runs in a transaction. */
  async function prepareReader(sql, herdId) {
    const status = await loadStatus(sql, herdId);
    const { herdState } = status;
    const isCacheComplete = !needsRebuild(status);
    if (!isCacheComplete) {
      rebuilder.rebuildCache(herdId);
    } else if (status.isStale) {
      await expandHerdMark(sql, herdState);
      const staleIds = await listStaleIds(sql, herdState.key, MAX_INLINE_REFRESH_COUNT);
      await refreshSummaries(createReaderAtNow(sql, herdState), staleIds);
    }
    return { ...createReaderAtNow(sql, herdState), herdState, isCacheComplete };
  }

  /** Returns the result of `work(reader)`, which runs again later if it needs a complete cache. */
  async function runTransaction(herdId, work, modeName) {
    try {
      return await database.runTransaction(
        (sql) => prepareReader(sql, herdId).then(work),
        modeName,
      );
    } catch (error) {
      if (!(error instanceof IncompleteCacheError)) throw error;
      await rebuilder.rebuildCache(herdId);
      return runTransaction(herdId, work, modeName);
    }
  }

  /** The queries of one screen share one refresh. */
  function refreshCache(herdId) {
    if (!refreshesByHerdId.has(herdId)) {
      const refresh = database
        .runTransaction((sql) => prepareReader(sql, herdId), 'cacheRefresh')
        .finally(() => refreshesByHerdId.delete(herdId));
      refreshesByHerdId.set(herdId, refresh);
    }
    return refreshesByHerdId.get(herdId);
  }

  /** Returns the result of `work(reader)`, which must not write records. */
  async function runRead(herdId, work) {
    const attempt = await database.runRead(async (sql) => {
      const status = await loadSharedStatus(sql, herdId);
      if (status.isStale || needsRebuild(status)) return { status };
      const reader = { ...createReaderAtNow(sql, status.herdState), isCacheComplete: true };
      return { result: await work(reader) };
    });
    if (!attempt.status) return attempt.result;
    // With an incomplete cache, `work` may refresh the summaries that it reads.
    if (needsRebuild(attempt.status)) return runTransaction(herdId, work, 'cacheRefresh');
    await refreshCache(herdId);
    return runRead(herdId, work);
  }

  return { runRead, runTransaction };
}
