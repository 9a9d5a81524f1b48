import { pick } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { addHerd } from '../store/herds.js';
import { loadCredentials, saveCredentials } from '../sync/credentials.js';
import { getDatabaseName, loadHerdOverview, openAccount } from './account.js';
import { shareEqualParts } from './structuralSharing.js';

const OPEN_HERD_PREFERENCE = 'openHerdId';

const SIGNED_OUT_STATE = {
  status: 'signedOut',
  user: null,
  account: null,
  herds: [],
  herdId: null,
  outboxes: {},
  downloads: {},
  rebuilds: {},
  connection: 'online',
  isSyncing: false,
};

/** The zustand store for who is signed in, which herd is open, its plan, and the sync status. */
export function createSession(services) {
  const session = createStore(() => ({ ...SIGNED_OUT_STATE, status: 'starting' }));
  const { getState, setState } = session;
  let startup = null;

  async function refreshHerds(store) {
    const overview = await loadHerdOverview(store);
    if (getState().account?.store !== store) return;
    // Keeping the same herd object spares every screen a render after each sync.
    setState(shareEqualParts(pick(getState(), ['herds', 'outboxes']), overview));
  }

  function setDownloadProgress(herdId, progress) {
    setState({ downloads: { ...getState().downloads, [herdId]: progress } });
  }

  function setRebuildProgress({ herdId, rebuildProgress }) {
    if (rebuildProgress === undefined) return;
    setState({ rebuilds: { ...getState().rebuilds, [herdId]: rebuildProgress } });
  }

  async function enterAccount(credentials) {
    // Work that is in flight at sign-out ends on a closed database, and must not reach the next user.
    const ignoreAfterSignOut =
      (listener) =>
      (...listenerArguments) =>
        getState().account === account && listener(...listenerArguments);
    const recordError = ignoreAfterSignOut(services.crashReports.recordError);
    const account = await openAccount(services, credentials, {
      onSyncStatus: ignoreAfterSignOut(setState),
      onSyncProgress: ignoreAfterSignOut(setDownloadProgress),
      onError: recordError,
    });
    const { store } = account;
    store.subscribe(ignoreAfterSignOut(setRebuildProgress));
    store.subscribe(ignoreAfterSignOut(() => refreshHerds(store).catch(recordError)));
    services.crashReports.setUserId(credentials.user.id);
    services.files.setUserId(credentials.user.id);
    setState({
      ...(await loadHerdOverview(store)),
      herdId: (await store.preferences.getValue(OPEN_HERD_PREFERENCE)) ?? null,
      status: 'signedIn',
      user: credentials.user,
      account,
    });
  }

  async function restoreAccount() {
    try {
      const credentials = await loadCredentials(services.secureStorage);
      if (credentials) await enterAccount(credentials);
      else setState(SIGNED_OUT_STATE);
    } catch (error) {
      startup = null;
      services.crashReports.recordError(error);
      setState({ status: 'failed' });
    }
  }

  /** Opens the cached sign-in with no network. The app and the background task both call this. */
  function start() {
    startup ??= restoreAccount();
    return startup;
  }

  /** Takes the reply of any call that signs in. The same user keeps the open herd and outbox. */
  async function signIn(signInReply) {
    const { user, account } = getState();
    if (user?.id === signInReply.user.id) {
      await account.client.replaceCredentials(signInReply);
      setState({ connection: 'online' });
      account.scheduler.requestSync();
      return;
    }
    if (account) await signOut();
    await enterAccount(await saveCredentials(services.secureStorage, signInReply));
  }

  /** The user's database stays on the phone with any unsent work. */
  async function signOut() {
    const { client, scheduler, store } = getState().account;
    await client.signOut();
    scheduler.pause();
    setState(SIGNED_OUT_STATE);
    services.crashReports.setUserId('');
    await store.database.close();
  }

  /** Erases the user's database from the phone, but only once the server has confirmed. */
  async function deleteAccount({ password }) {
    const { account, user } = getState();
    await account.client.callApi('deleteAccount', { password });
    await signOut();
    await services.deleteDatabase(getDatabaseName(user.id));
    await services.files.deleteAllSavedFiles();
  }

  /** Pass null to return to the herd picker. */
  async function selectHerd(herdId) {
    await getState().account.store.preferences.setValue(OPEN_HERD_PREFERENCE, herdId);
    setState({ herdId });
  }

  /** Stores and opens a herd that the API has just returned. */
  async function openNewHerd(herd) {
    const { store, scheduler } = getState().account;
    await store.database.runTransaction((sql) => addHerd(sql, herd));
    await refreshHerds(store);
    await selectHerd(herd.id);
    scheduler.requestSync();
  }

  async function syncInBackground() {
    await start();
    await getState().account?.scheduler.requestSync();
  }

  return {
    ...session,
    actions: { start, signIn, signOut, deleteAccount, selectHerd, openNewHerd, syncInBackground },
  };
}
