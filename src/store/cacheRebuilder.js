import { getHerdState } from './herds.js';
import {
  countStaleAnimals,
  expandHerdMark,
  listNewerAdults,
  listStaleMarks,
} from './staleAnimals.js';
import { addProvisionalSummaries, refreshSummaries } from './summaryCache.js';

// A query or a frame waits for at most one batch.
const BATCH_SIZE = 50;
const PROVISIONAL_BATCH_SIZE = 500;
const BATCHES_PER_PROGRESS_REPORT = 16;
// Progress makes screens query again, and those queries would restart a failing rebuild endlessly.
const RETRY_DELAY_MS = 1000;

/**
 * Refreshes a large backlog of summaries in the background, a batch at a time.
 * `onProgress(herdId, { refreshedCount, totalCount })` is called with null once the cache is complete.
 */
export function createCacheRebuilder({ database, createReaderAtNow, onProgress, onError }) {
  const downloadingHerdIds = new Set();
  const rebuildsByHerdId = new Map();
  const failuresByHerdId = new Map();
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

  /** Returns the number of marks. */
  async function refreshStaleAnimals(sql, herdState) {
    await expandHerdMark(sql, herdState);
    const marks = await listStaleMarks(sql, herdState.key, BATCH_SIZE);
    if (marks.length > 0) await refreshSummaries(createReaderAtNow(sql, herdState), marks);
    return marks.length;
  }

  async function runBatches(herdId) {
    let totalCount = 0;
    let afterRowid = 0;

    /** Returns how many it found. Full summaries would be wasted, since later pages invalidate them. */
    async function cacheDownloadedAdults(sql, herdState) {
      const page = { afterRowid, limit: PROVISIONAL_BATCH_SIZE };
      const adults = await listNewerAdults(sql, herdState.key, page);
      afterRowid = adults.at(-1)?.rowid ?? afterRowid;
      const adultIds = adults.map(({ id }) => id);
      await addProvisionalSummaries(createReaderAtNow(sql, herdState), adultIds);
      return adults.length;
    }

    async function refreshBatch(sql) {
      const herdState = await getHerdState(sql, herdId);
      const isDownloading = isFirstDownload(herdState);
      const refresh = isDownloading ? cacheDownloadedAdults : refreshStaleAnimals;
      return { isEmpty: (await refresh(sql, herdState)) === 0, isDownloading };
    }

    /** The screens show a download's own progress, so nothing is counted during one. */
    async function countBacklog(sql) {
      const herdState = await getHerdState(sql, herdId);
      if (isFirstDownload(herdState)) return 0;
      await expandHerdMark(sql, herdState);
      return countStaleAnimals(sql, herdState.key);
    }

    async function reportProgress() {
      const staleCount = await database.runTransaction(countBacklog, 'bulk');
      totalCount = Math.max(totalCount, staleCount);
      onProgress(herdId, { refreshedCount: totalCount - staleCount, totalCount });
    }

    // Counting a large backlog takes a while, during which screens must not look final.
    onProgress(herdId, { refreshedCount: 0, totalCount });
    for (let batchIndex = 0; ; batchIndex += 1) {
      if (batchIndex % BATCHES_PER_PROGRESS_REPORT === 0) await reportProgress();
      const nextPage = new Promise((resolve) => pageListenersByHerdId.set(herdId, resolve));
      const batch = await database.runTransaction(refreshBatch, 'bulk');
      if (!batch.isEmpty) continue;
      if (!batch.isDownloading) return;
      await reportProgress();
      await nextPage;
    }
  }

  /** Starts the herd's rebuild unless one is running. Resolves once its cache is complete. */
  function rebuildCache(herdId) {
    const failure = failuresByHerdId.get(herdId);
    if (failure && performance.now() < failure.retryTime) return failure.rebuild;
    if (!rebuildsByHerdId.has(herdId)) {
      const rebuild = runBatches(herdId)
        .finally(database.checkpoint)
        .finally(() => rebuildsByHerdId.delete(herdId))
        .then(() => onProgress(herdId, null));
      // After a failure the last progress stays on screen, and a later query starts again.
      rebuild.catch((error) => {
        failuresByHerdId.set(herdId, { rebuild, retryTime: performance.now() + RETRY_DELAY_MS });
        onError(error);
      });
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
