import { listHerdStates } from '../store/herds.js';
import { countActions } from '../store/outbox.js';
import { cacheStatements } from '../store/statementCache.js';
import { openStore } from '../store/store.js';
import { createAuthorizedClient } from '../sync/credentials.js';
import { createSyncEngine } from '../sync/syncEngine.js';
import { createSyncScheduler } from '../sync/syncScheduler.js';

export function getDatabaseName(userId) {
  return `calfside-${userId}.db`;
}

/** Opens what belongs to one signed-in user: their own database, API client and sync. */
export async function openAccount(
  services,
  credentials,
  { onSyncStatus, onSyncProgress, onError },
) {
  const { api, secureStorage } = services;
  const userId = credentials.user.id;
  const connection = cacheStatements(await services.openDatabase(getDatabaseName(userId)));
  const store = await openStore(connection, { userId, onError });
  const client = createAuthorizedClient({ api, secureStorage, credentials });
  const engine = createSyncEngine({ store, client, onProgress: onSyncProgress });
  const scheduler = createSyncScheduler({
    store,
    client,
    engine,
    onStatus: onSyncStatus,
    onError,
  });
  store.subscribe((event) => event.hasNewActions && scheduler.requestPush());
  return { store, client, engine, scheduler };
}

/** Returns each herd's settings, and its outbox counts by herd id. */
export function loadHerdOverview(store) {
  return store.database.runBackgroundRead(async (sql) => {
    const herds = [];
    const outboxes = {};
    for (const herdState of await listHerdStates(sql)) {
      const { id, key, settings, isRemoved, isPartlyDownloaded, syncedAt } = herdState;
      herds.push({ ...settings, isRemoved, isOwner: settings.ownerId === store.userId });
      outboxes[id] = { ...(await countActions(sql, key)), syncedAt, isPartlyDownloaded };
    }
    return { herds, outboxes };
  });
}
