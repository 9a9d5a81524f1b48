import { noop } from 'es-toolkit';
import { toLocalDay } from '../herd/dates.js';
import { ANIMAL_KINDS } from '../herd/records.js';
import { createCacheRebuilder } from './cacheRebuilder.js';
import { createChangeSet } from './changeSet.js';
import { createCommandContext } from './commandContext.js';
import { createDatabase, runInTransaction } from './database.js';
import { getHerdState } from './herds.js';
import { IncompleteCacheError, requireCompleteCache } from './incompleteCache.js';
import { migrateDatabase } from './migrations.js';
import { enqueueActions } from './outbox.js';
import { createPreferences } from './preferences.js';
import { createReader } from './reader.js';
import { listStaleIds } from './staleAnimals.js';
import { refreshSummaries } from './summaryCache.js';

// A larger backlog is refreshed in the background.
const MAX_INLINE_REFRESH_COUNT = 250;
// More than the animals of any one family.
const MAX_SAVED_REFRESH_COUNT = 50;

/** The records that a command changed, and the animals that it loaded. */
function listSavedIds(herd, changes) {
  const loadedAnimals = Object.keys(ANIMAL_KINDS).flatMap(herd.listRecords);
  return [...changes, ...loadedAnimals].slice(0, MAX_SAVED_REFRESH_COUNT).map(({ id }) => id);
}

/**
 * Opens one user's records on an expo-sqlite `connection`. `getTime` returns epoch milliseconds.
 * `onError` receives the failure of a background rebuild.
 */
export async function openStore(connection, { userId, getTime = Date.now, onError = noop }) {
  const database = await createDatabase(connection);
  await migrateDatabase(database);
  const listeners = new Set();
  const rebuilder = createCacheRebuilder({
    database,
    createReaderAtNow,
    onProgress: (herdId, rebuildProgress) =>
      notifyListeners({ herdId, hasRecordChanges: true, rebuildProgress }),
    onError,
  });
  let revision = 0;
  // Lets a query that directly follows another skip the checks in `prepareHerd`.
  let lastQuery = null;

  function createReaderAtNow(sql, herdState) {
    return createReader(sql, herdState, toLocalDay(new Date(getTime())));
  }

  /** The animals to refresh before the next read, or null when they are too many to wait for. */
  async function listInlineRefreshIds(sql, herdState) {
    if (rebuilder.isFirstDownload(herdState)) return null;
    const staleIds = await listStaleIds(sql, herdState.key, MAX_INLINE_REFRESH_COUNT + 1);
    return staleIds.length > MAX_INLINE_REFRESH_COUNT ? null : staleIds;
  }

  /** Returns `{ herdState, isCacheComplete }`. See incompleteCache.js for the latter. */
  async function prepareHerd(sql, herdId) {
    const followsQuery = lastQuery?.accessCount === database.getAccessCount() - 1;
    if (followsQuery && lastQuery.herdState.id === herdId) {
      return { herdState: lastQuery.herdState, isCacheComplete: true };
    }
    const herdState = await getHerdState(sql, herdId);
    const staleIds = await listInlineRefreshIds(sql, herdState);
    if (staleIds === null) {
      rebuilder.rebuildCache(herdId);
    } else if (staleIds.length > 0) {
      const reader = createReaderAtNow(sql, herdState);
      await runInTransaction(sql, () => refreshSummaries(reader, staleIds));
    }
    return { herdState, isCacheComplete: staleIds !== null };
  }

  /** Runs `work(reader, herdState)` exclusively, and again later if it needs a complete cache. */
  async function runWithReader(herdId, work) {
    try {
      return await database.runInteractive(async (sql) => {
        const { herdState, isCacheComplete } = await prepareHerd(sql, herdId);
        return work({ ...createReaderAtNow(sql, herdState), isCacheComplete }, herdState);
      });
    } catch (error) {
      if (!(error instanceof IncompleteCacheError)) throw error;
      await rebuilder.rebuildCache(herdId);
      return runWithReader(herdId, work);
    }
  }

  /** Returns the result of `query(reader, parameters)`. A query must not write records. */
  function runQuery(herdId, query, parameters) {
    return runWithReader(herdId, (reader, herdState) => {
      if (!reader.isCacheComplete) {
        // The query may refresh the summaries that it reads.
        return runInTransaction(reader.sql, () => query(reader, parameters));
      }
      lastQuery = { herdState, accessCount: database.getAccessCount() };
      return query(reader, parameters);
    });
  }

  /**
   * Refreshes in the command's transaction, which saves a second flush to disk. With a large backlog
   * it refreshes only the command's own animals, so that lists show a save at once.
   */
  async function refreshSavedAnimals({ sql, herd, settings }, changes) {
    const herdState = await getHerdState(sql, settings.id);
    const ids = (await listInlineRefreshIds(sql, herdState)) ?? listSavedIds(herd, changes);
    if (ids.length > 0) await refreshSummaries(createReaderAtNow(sql, herdState), ids);
  }

  async function executeCommand(reader, herdState, { command, input, answers }) {
    const time = getTime();
    const changeSet = createChangeSet(reader.herd);
    const context = createCommandContext({ reader, changeSet, answers, userId, time });
    const result = await command(context, input);
    await enqueueActions(reader.sql, herdState, changeSet.listActions(), time);
    const undoChanges = changeSet.listUndoChanges();
    await refreshSavedAnimals(reader, undoChanges);
    return { result, warnings: context.warnings, undoChanges };
  }

  /**
   * Runs `command(context, input)` and writes its records and outbox entries in one transaction.
   * Returns `{ result, warnings, undoChanges }`. `answers` maps question keys to chosen values.
   */
  async function runCommand(herdId, command, input, answers = {}) {
    const outcome = await runWithReader(herdId, (reader, herdState) =>
      runInTransaction(reader.sql, () =>
        executeCommand(reader, herdState, { command, input, answers }),
      ),
    );
    notifyListeners({ herdId, hasRecordChanges: true, hasNewActions: true });
    return outcome;
  }

  /** `event` is `{ herdId?, hasRecordChanges?, hasNewActions?, rebuildProgress? }`. */
  function notifyListeners(event) {
    if (event.hasRecordChanges) revision += 1;
    for (const listener of [...listeners]) listener(event);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function setDownloading(herdId, isDownloading) {
    const isFirstPage = isDownloading && !rebuilder.isDownloading(herdId);
    rebuilder.setDownloading(herdId, isDownloading);
    lastQuery = null;
    // Open screens query again, which starts the rebuild that lists the cows as they arrive.
    if (isFirstPage) notifyListeners({ herdId, hasRecordChanges: true });
  }

  return {
    userId,
    database,
    preferences: createPreferences(database),
    getTime,
    getRevision: () => revision,
    runQuery,
    runCommand,
    waitForCompleteCache: (herdId) => runQuery(herdId, requireCompleteCache),
    subscribe,
    notifyListeners,
    setDownloading,
  };
}
