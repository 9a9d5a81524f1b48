import { EventEmitter, once } from 'node:events';
import pg from 'pg';
import { CHANGE_CHANNEL } from './herdWriter.js';

/** Wakes long polls when any server process writes to a herd, through PostgreSQL's LISTEN. */
export function createChangeFeed(databaseUrl, onError) {
  const emitter = new EventEmitter().setMaxListeners(0);
  let connection = null;

  function wakeAllWaiters() {
    for (const herdId of emitter.eventNames()) {
      if (herdId !== 'error') emitter.emit(herdId);
    }
  }

  async function openConnection() {
    const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('notification', ({ payload }) => emitter.emit(payload));
    client.on('error', onError);
    client.on('end', () => {
      connection = null;
      wakeAllWaiters();
    });
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
    return client;
  }

  /** Connects on first use, and again after the connection was lost. */
  async function ensureListening() {
    connection ??= openConnection().catch((error) => {
      connection = null;
      throw error;
    });
    await connection;
  }

  /** Resolves on the herd's next write, or when `signal` aborts. */
  async function waitForWrite(herdId, signal) {
    await once(emitter, herdId, { signal }).catch(() => {});
  }

  async function close() {
    const client = await connection;
    await client?.end();
  }

  return { ensureListening, waitForWrite, close };
}
