import { getHerdState } from './herds.js';
import { countStaleAnimals, listStaleIds, listUncachedAdultIds } from './staleAnimals.js';
import { refreshSummaries } from './summaryCache.js';

// A query or a frame waits for at most one batch.
const BATCH_SIZE = 100;
const BATCHES_PER_PROGRESS_REPORT = 8;

/**
 * Refreshes a large backlog of summaries in the background, one transaction for each batch.
 * `onProgress(herdId, { refreshedCount, totalCount })` is called with null once the cache is complete.
 */
export function createCacheRebuilder({ database, createReaderAtNow, onProgress, onError }) {
  const downloadingHerdIds = new Set();
  const rebuildsByHerdId = new Map();
  const pageListenersByHerdId = new Map();

  /** Called after each page of a multi-page pull, and when that pull ends. */
  function setDownloading(herdId, isDownloading) {
    if (isDownloading) downloadingHerdIds.add(herdId);
    else downloadingHerdIds.delete(herdId);
    pageListenersByHerdId.get(herdId)?.();
  }

  function isFirstDownload({ id, syncedAt }) {
    return downloadingHerdIds.has(id) && syncedAt === null;
  }

  async function refreshBatch(sql, herdId) {
    const herdState = await getHerdState(sql, herdId);
    const isDownloading = isFirstDownload(herdState);
    // Later pages invalidate most summaries again, so each cow is summarized once until the last.
    const listIds = isDownloading ? listUncachedAdultIds : listStaleIds;
    const ids = await listIds(sql, herdState.key, BATCH_SIZE);
    if (ids.length > 0) await refreshSummaries(createReaderAtNow(sql, herdState), ids);
    return { isEmpty: ids.length === 0, isDownloading };
  }

  async function runBatches(herdId) {
    let totalCount = 0;

    async function reportProgress() {
      const staleCount = await database.runExclusive((sql) => countStaleAnimals(sql, herdId));
      totalCount = Math.max(totalCount, staleCount);
      onProgress(herdId, { refreshedCount: totalCount - staleCount, totalCount });
    }

    for (let batchIndex = 0; ; batchIndex += 1) {
      if (batchIndex % BATCHES_PER_PROGRESS_REPORT === 0) await reportProgress();
      const nextPage = new Promise((resolve) => pageListenersByHerdId.set(herdId, resolve));
      const batch = await database.runTransaction((sql) => refreshBatch(sql, herdId));
      if (!batch.isEmpty) continue;
      if (!batch.isDownloading) return;
      await reportProgress();
      await nextPage;
    }
  }

  /** Starts the herd's rebuild unless one is running. Resolves once its cache is complete. */
  function rebuildCache(herdId) {
    if (!rebuildsByHerdId.has(herdId)) {
      const rebuild = runBatches(herdId)
        .finally(() => rebuildsByHerdId.delete(herdId))
        .then(() => onProgress(herdId, null));
      // After a failure the last progress stays on screen, and the next query starts again.
      rebuild.catch(onError);
      rebuildsByHerdId.set(herdId, rebuild);
    }
    return rebuildsByHerdId.get(herdId);
  }

  return {
    isDownloading: (herdId) => downloadingHerdIds.has(herdId),
    setDownloading,
    isFirstDownload,
    rebuildCache,
  };
}
