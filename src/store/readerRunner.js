import { getHerdState } from './herds.js';
import { IncompleteCacheError } from './incompleteCache.js';
import { expandHerdMark, hasMoreAnimalsThan, listStaleMarks } from './staleAnimals.js';
import { refreshSummaries } from './summaryCache.js';

// A larger backlog is refreshed in the background.
const MAX_INLINE_REFRESH_COUNT = 250;

/**
 * Runs work with a herd's reader, after refreshing that herd's stale summaries. Where they are too
 * many to wait for, `reader.isCacheComplete` is false: see incompleteCache.js.
 */
export function createReaderRunner({ database, rebuilder, createReaderAtNow }) {
  function isCacheCurrent(herdState) {
    const { isCacheStale, hasStaleAnimals } = herdState;
    return !isCacheStale && !hasStaleAnimals && !rebuilder.isFirstDownload(herdState);
  }

  /** Runs in a transaction. Returns false when the backlog is left to the rebuilder. */
  async function refreshSmallBacklog(sql, herdState) {
    if (isCacheCurrent(herdState)) return true;
    if (rebuilder.isFirstDownload(herdState)) return false;
    if (herdState.isCacheStale) {
      if (await hasMoreAnimalsThan(sql, herdState.key, MAX_INLINE_REFRESH_COUNT)) return false;
      await expandHerdMark(sql, herdState);
    }
    const marks = await listStaleMarks(sql, herdState.key, MAX_INLINE_REFRESH_COUNT + 1);
    if (marks.length > MAX_INLINE_REFRESH_COUNT) return false;
    await refreshSummaries(createReaderAtNow(sql, herdState), marks);
    return true;
  }

  async function prepareReader(sql, herdId) {
    const herdState = await getHerdState(sql, herdId);
    const isCacheComplete = await refreshSmallBacklog(sql, herdState);
    if (!isCacheComplete) rebuilder.rebuildCache(herdId);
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

  /** Returns the result of `work(reader)`, which must not write records. */
  async function runRead(herdId, work) {
    const attempt = await database.runRead(async (sql) => {
      const herdState = await getHerdState(sql, herdId);
      if (!isCacheCurrent(herdState)) return null;
      return {
        result: await work({ ...createReaderAtNow(sql, herdState), isCacheComplete: true }),
      };
    });
    return attempt ? attempt.result : runTransaction(herdId, work, 'cacheRefresh');
  }

  return { runRead, runTransaction, refreshSmallBacklog };
}
