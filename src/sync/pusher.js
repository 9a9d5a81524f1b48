import { delay, noop } from 'es-toolkit';
import { getHerdState } from '../store/herds.js';
import { loadPendingBatch } from '../store/outbox.js';
import { applyPushReply, getStateAfterPush } from '../store/pushReplies.js';
import { createBatchLimit } from './batchLimit.js';
import { encodeChanges } from './requestBody.js';

// At the minimum a batch is one action. The maximum finishes on a weak signal.
const BATCH_CHARACTERS = { min: 64, max: 500_000 };

// By HTTP status: what the user sees when the API or a proxy rejects one action's whole request.
const REJECTION_MESSAGES = {
  400: 'The server could not read this change',
  413: 'This change is too large for the server',
};

/**
 * Returns `pushOutbox(herdId)`, which sends a herd's pending actions until none is left. It resolves
 * to true when its last reply showed that there is nothing to pull.
 */
export function createPusher({ store, sendRequest }) {
  const { database } = store;
  const batchLimit = createBatchLimit(BATCH_CHARACTERS);

  /** An empty push must succeed first, which shows that the action itself was the cause. */
  async function refuseAction(herdState, actionId, message) {
    const exchange = await sendRequest('pushChanges', herdState, { changes: [] });
    batchLimit.clearCeiling();
    const verdicts = [{ actionId, status: 'invalid', message }];
    return { ...exchange, reply: { ...exchange.reply, verdicts } };
  }

  /** Returns null when the batch was rejected and a smaller one must be sent. */
  async function sendBatch(herdState, changes) {
    try {
      const exchange = await sendRequest('pushChanges', herdState, {
        changes,
        since: herdState.cursor,
      });
      batchLimit.recordSuccess(exchange.time - exchange.requestTime);
      return exchange;
    } catch (error) {
      const message = REJECTION_MESSAGES[error.status ?? error.proxyStatus];
      if (!message) {
        batchLimit.recordFailure();
        throw error;
      }
      const [{ actionId }] = changes;
      if (changes.at(-1).actionId === actionId) return refuseAction(herdState, actionId, message);
      batchLimit.recordRejection(JSON.stringify(changes).length);
      return null;
    }
  }

  /** Returns false for a reply that is dropped. */
  async function storeReply(herdState, changes, exchange) {
    const { verdicts, since } = exchange.reply;
    // Without this check the same batch would be sent in an endless loop.
    if (since === undefined && verdicts[0]?.actionId !== changes[0].actionId) {
      throw new Error('The push reply has no verdict for the first action of the batch');
    }
    const isApplied = await database.runTransaction(
      (sql) => applyPushReply(sql, herdState, { ...exchange, changes, userId: store.userId }),
      'background',
    );
    const isCurrent = isApplied && since !== undefined;
    const hasRecordChanges = isCurrent || verdicts.some(({ status }) => status !== 'accepted');
    store.notifyListeners({ herdId: herdState.id, hasRecordChanges });
    return isApplied;
  }

  function loadBatch(sql, { key }, sentChanges = []) {
    return loadPendingBatch(sql, key, {
      maxCharacters: batchLimit.getLimit(),
      excludedActionIds: sentChanges.map((change) => change.actionId),
    });
  }

  /** Returns null when no action follows `batch`. */
  async function prepareNextBatch(herdState, batch) {
    if (!batch.hasMore) return null;
    // Lets the request for `batch` leave before compression blocks this thread.
    await delay(0);
    const nextBatch = await database.runRead((sql) => loadBatch(sql, herdState, batch.changes));
    encodeChanges(nextBatch.changes);
    return nextBatch.changes.length > 0 ? nextBatch : null;
  }

  function startPush(herdState, batch) {
    const request = sendBatch(herdState, batch.changes);
    return { herdState, batch, request, requestEnd: request.catch(noop) };
  }

  /**
   * Sends `firstBatch` and those after it, with one request in flight at a time. Each reply is stored
   * while the next batch is sent. Resolves as `pushOutbox` does.
   */
  async function pushBatches(initialState, firstBatch) {
    let push = startPush(initialState, firstBatch);
    try {
      for (;;) {
        const { herdState, batch, request } = push;
        const [exchange, nextBatch] = await Promise.all([
          request,
          prepareNextBatch(herdState, batch),
        ]);
        if (!exchange) return false;
        if (nextBatch) push = startPush(getStateAfterPush(herdState, exchange), nextBatch);
        // The next reply is valid only on top of this one.
        if (!(await storeReply(herdState, batch.changes, exchange))) return false;
        if (!nextBatch) return exchange.reply.since !== undefined;
      }
    } finally {
      await push.requestEnd;
    }
  }

  async function loadFirstBatch(sql, herdId) {
    const herdState = await getHerdState(sql, herdId);
    return { herdState, batch: herdState.hasPendingActions && (await loadBatch(sql, herdState)) };
  }

  return async function pushOutbox(herdId) {
    let isCurrent = false;
    for (;;) {
      const { herdState, batch } = await database.runBackgroundRead((sql) =>
        loadFirstBatch(sql, herdId),
      );
      if (!batch) break;
      isCurrent = await pushBatches(herdState, batch);
    }
    // The next sync may take a network without the proxy that set the ceiling.
    batchLimit.clearCeiling();
    return isCurrent;
  };
}
