import { toLocalDay } from '../herd/dates.js';
import { createChangeSet } from './changeSet.js';
import { createCommandContext } from './commandContext.js';
import { createDatabase } from './database.js';
import { getHerdState } from './herds.js';
import { migrateDatabase } from './migrations.js';
import { enqueueActions } from './outbox.js';
import { createPreferences } from './preferences.js';
import { createReader } from './reader.js';
import { listStaleIds, refreshSummaries } from './summaryCache.js';

/** Opens one user's records on an expo-sqlite `connection`. `getTime` returns epoch milliseconds. */
export async function openStore(connection, { userId, getTime = Date.now }) {
  const database = await createDatabase(connection);
  await migrateDatabase(database);
  const listeners = new Set();
  const downloadingHerdIds = new Set();
  let revision = 0;

  function createReaderAtNow(sql, herdState) {
    return createReader(sql, herdState, toLocalDay(new Date(getTime())));
  }

  /**
   * Runs `work(sql, herdState)` once the summary cache is current, releasing the database between
   * refresh batches. During a multi-page pull it refreshes one batch only, since the next page
   * would invalidate the rest again.
   */
  async function runWithCurrentSummaries(herdId, work) {
    for (;;) {
      const outcome = await database.runTransaction(async (sql) => {
        const herdState = await getHerdState(sql, herdId);
        const staleIds = await listStaleIds(sql, herdState.key);
        if (staleIds.length > 0) {
          await refreshSummaries(createReaderAtNow(sql, herdState), staleIds);
          if (!downloadingHerdIds.has(herdId)) return { isDone: false };
        }
        return { isDone: true, value: await work(sql, herdState) };
      });
      if (outcome.isDone) return outcome.value;
    }
  }

  /** Returns the result of `query(reader, parameters)`. */
  function runQuery(herdId, query, parameters) {
    return runWithCurrentSummaries(herdId, (sql, herdState) =>
      query(createReaderAtNow(sql, herdState), parameters),
    );
  }

  /**
   * Runs `command(context, input)` and writes its records and outbox entries in one transaction.
   * Returns `{ result, warnings, undoChanges }`. `answers` maps question keys to chosen values.
   */
  async function runCommand(herdId, command, input, answers = {}) {
    const outcome = await runWithCurrentSummaries(herdId, async (sql, herdState) => {
      const time = getTime();
      const reader = createReaderAtNow(sql, herdState);
      const changeSet = createChangeSet(reader.herd);
      const context = createCommandContext({ reader, changeSet, answers, userId, time });
      const result = await command(context, input);
      await enqueueActions(sql, herdState, changeSet.listActions(), time);
      return { result, warnings: context.warnings, undoChanges: changeSet.listUndoChanges() };
    });
    notifyListeners({ herdId, hasRecordChanges: true, hasNewActions: true });
    return outcome;
  }

  /** `event` is `{ herdId?, hasRecordChanges?, hasNewActions? }`. */
  function notifyListeners(event) {
    if (event.hasRecordChanges) revision += 1;
    for (const listener of [...listeners]) listener(event);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function setDownloading(herdId, isDownloading) {
    if (isDownloading) downloadingHerdIds.add(herdId);
    else downloadingHerdIds.delete(herdId);
  }

  return {
    userId,
    database,
    preferences: createPreferences(database),
    getTime,
    getRevision: () => revision,
    runQuery,
    runCommand,
    subscribe,
    notifyListeners,
    setDownloading,
  };
}
