import { noop, once } from 'es-toolkit';
import { toLocalDay } from '../herd/dates.js';
import { ANIMAL_KINDS } from '../herd/records.js';
import { createCacheRebuilder } from './cacheRebuilder.js';
import { createChangeSet } from './changeSet.js';
import { createCommandContext } from './commandContext.js';
import { createDatabase } from './database.js';
import { getHerdState } from './herds.js';
import { requireCompleteCache } from './incompleteCache.js';
import { migrateDatabase } from './migrations.js';
import { enqueueActions } from './outbox.js';
import { createPreferences } from './preferences.js';
import { createReader } from './reader.js';
import { createReaderRunner } from './readerRunner.js';
import { warmUpSave } from './saveWarmUp.js';
import { toFamilyMarks } from './staleAnimals.js';
import { refreshSummaries } from './summaryCache.js';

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
  await migrateDatabase(database, userId);
  const listeners = new Set();
  const rebuilder = createCacheRebuilder({
    database,
    createReaderAtNow,
    onProgress: (herdId, rebuildProgress) =>
      notifyListeners({ herdId, hasRecordChanges: true, rebuildProgress }),
    onError,
  });
  const runner = createReaderRunner({ database, rebuilder, createReaderAtNow });
  let revision = 0;

  function createReaderAtNow(sql, herdState) {
    return createReader(sql, herdState, toLocalDay(new Date(getTime())));
  }

  /** Returns the result of `query(reader, parameters)`. A query must not write records. */
  function runQuery(herdId, query, parameters) {
    return runner.runRead(herdId, (reader) => query(reader, parameters));
  }

  /**
   * Returns false for a large backlog, of which it refreshes only the command's own animals, so that
   * lists show the save.
   */
  async function refreshSavedAnimals({ sql, herd, settings }, changes) {
    const herdState = await getHerdState(sql, settings.id);
    if (await runner.refreshSmallBacklog(sql, herdState)) return true;
    await refreshSummaries(
      createReaderAtNow(sql, herdState),
      toFamilyMarks(listSavedIds(herd, changes)),
    );
    return false;
  }

  async function executeCommand(reader, { command, input, answers }) {
    const time = getTime();
    const changeSet = createChangeSet(reader.herd);
    const context = createCommandContext({ reader, changeSet, answers, userId, time });
    const result = await command(context, input);
    await enqueueActions(reader.sql, reader.herdState, changeSet.listActions(), { time, userId });
    const undoChanges = changeSet.listUndoChanges();
    const isCacheComplete = await refreshSavedAnimals(reader, undoChanges);
    return { result, warnings: context.warnings, undoChanges, isCacheComplete };
  }

  /**
   * Runs `command(context, input)` and writes its records and outbox entries in one transaction.
   * Returns `{ result, warnings, undoChanges, isCacheComplete }`. `answers` maps question keys to
   * chosen values.
   */
  async function runCommand(herdId, command, input, answers = {}) {
    const outcome = await runner.runTransaction(herdId, (reader) =>
      executeCommand(reader, { command, input, answers }),
    );
    notifyListeners({ herdId, hasRecordChanges: true, hasNewActions: true });
    return outcome;
  }

  /** Call it when a save is likely to follow. Only the first call has work to do. */
  const prepareForSave = once((herdId) =>
    runner
      .runTransaction(herdId, (reader) => warmUpSave(reader, userId), 'background')
      .catch(onError),
  );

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
    prepareForSave,
    waitForCompleteCache: (herdId) => runQuery(herdId, requireCompleteCache),
    subscribe,
    notifyListeners,
    setDownloading,
  };
}
