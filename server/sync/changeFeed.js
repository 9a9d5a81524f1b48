import pg from 'pg';
import { CHANGE_CHANNEL, parseNotification } from './notifications.js';

/** Wakes long polls when any server process writes, through PostgreSQL's LISTEN. */
export function createChangeFeed(databaseUrl, onError) {
  const listenersById = new Map();
  let connection = null;
  let isClosed = false;

  function notifyListeners(id, notification) {
    for (const listener of listenersById.get(id) ?? []) listener(notification);
  }

  async function openConnection() {
    const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('notification', ({ payload }) => {
      const notification = parseNotification(payload);
      notifyListeners(notification.id, notification);
    });
    client.on('error', onError);
    client.on('end', () => {
      connection = null;
      for (const id of listenersById.keys()) notifyListeners(id, null);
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
   * `notification` resolves to the first notification for one of `ids` that is not `isSkipped`, and
   * to null on `cancel` or when the connection ends. The caller must call `cancel`.
   */
  function subscribe(ids, isSkipped) {
    let listener;
    const notification = new Promise((resolve) => {
      listener = (candidate) => {
        if (!candidate || !isSkipped(candidate)) resolve(candidate);
      };
    });
    for (const id of ids) listenersById.set(id, (listenersById.get(id) ?? new Set()).add(listener));
    if (isClosed) listener(null);

    function cancel() {
      listener(null);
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
