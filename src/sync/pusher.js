import { getHerdState } from '../store/herds.js';
import { listPendingChanges } from '../store/outbox.js';
import { applyPushReply } from '../store/pushReplies.js';
import { createBatchLimit } from './batchLimit.js';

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

  async function pushBatch(herdState, changes) {
    const exchange = await sendBatch(herdState, changes);
    if (!exchange) return false;
    const { verdicts, since } = exchange.reply;
    // Without this check the same batch would be sent in an endless loop.
    if (since === undefined && verdicts[0]?.actionId !== changes[0].actionId) {
      throw new Error('The push reply has no verdict for the first action of the batch');
    }
    const isApplied = await database.runTransaction((sql) =>
      applyPushReply(sql, herdState, { ...exchange, changes, userId: store.userId }),
    );
    const isCurrent = isApplied && since !== undefined;
    const hasRecordChanges = isCurrent || verdicts.some(({ status }) => status !== 'accepted');
    store.notifyListeners({ herdId: herdState.id, hasRecordChanges });
    return isCurrent;
  }

  function loadBatch(herdId) {
    return database.runExclusive(async (sql) => {
      const herdState = await getHerdState(sql, herdId);
      const changes = await listPendingChanges(sql, herdState.key, batchLimit.getLimit());
      return { herdState, changes };
    });
  }

  return async function pushOutbox(herdId) {
    let isCurrent = false;
    for (;;) {
      const { herdState, changes } = await loadBatch(herdId);
      if (changes.length === 0) break;
      isCurrent = await pushBatch(herdState, changes);
    }
    // The next sync may take a network without the proxy that set the ceiling.
    batchLimit.clearCeiling();
    return isCurrent;
  };
}
