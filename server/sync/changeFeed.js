import pg from 'pg';
import { CHANGE_CHANNEL } from './herdWriter.js';

/**
 * Wakes long polls when any server process writes, through PostgreSQL's LISTEN. A notification's
 * payload is the id of a herd that was written, or of a user whose membership changed.
 */
export function createChangeFeed(databaseUrl, onError) {
  const listenersById = new Map();
  let connection = null;
  let isClosed = false;

  function notifyListeners(id, isNotified) {
    for (const listener of listenersById.get(id) ?? []) listener(isNotified);
  }

  async function openConnection() {
    const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('notification', ({ payload }) => notifyListeners(payload, true));
    client.on('error', onError);
    client.on('end', () => {
      connection = null;
      for (const id of listenersById.keys()) notifyListeners(id, false);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
    return client;
  }

  /** Connects on first use, and again after the connection was lost. */
  async function ensureListening() {
    if (isClosed) return;
    connection ??= openConnection().catch((error) => {
      connection = null;
      throw error;
    });
    await connection;
  }

  /**
   * `notification` resolves to true when one of `ids` is notified, and to false on `cancel` or when
   * the connection ends. The caller must call `cancel`.
   */
  function subscribe(ids) {
    let listener;
    const notification = new Promise((resolve) => {
      listener = resolve;
    });
    for (const id of ids) listenersById.set(id, (listenersById.get(id) ?? new Set()).add(listener));
    if (isClosed) listener(false);

    function cancel() {
      listener(false);
      for (const id of ids) {
        listenersById.get(id)?.delete(listener);
        if (listenersById.get(id)?.size === 0) listenersById.delete(id);
      }
    }

    return { notification, cancel };
  }

  async function close() {
    isClosed = true;
    const client = await connection?.catch(() => null);
    await client?.end();
  }

  return { ensureListening, subscribe, close, isClosed: () => isClosed };
}
