import { Mutex } from 'async-mutex';
import { jwtDecode } from 'jwt-decode';
import { ApiError } from './apiError.js';

const STORAGE_KEY = 'calfside.credentials';
const EXPIRY_MARGIN_MS = 60_000;

/** Returns `{ user, accessToken, refreshToken, expiresAt }`, or null when signed out. */
export async function loadCredentials(secureStorage) {
  return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? 'null');
}

/** Stores a sign-in reply. The expiry is kept on the phone's clock, which may be wrong by years. */
export async function saveCredentials(secureStorage, { user, accessToken, refreshToken }) {
  const { exp, iat } = jwtDecode(accessToken);
  const expiresAt = Date.now() + (exp - iat) * 1000;
  const credentials = { user, accessToken, refreshToken, expiresAt };
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
  return credentials;
}

function createSignInRequiredError() {
  return new ApiError({ code: 'sign_in_required', message: 'Sign in again to keep syncing.' });
}

/**
 * Makes API calls as one user. A 401 gets one token refresh; if the server refuses that, calls
 * reject with the code `sign_in_required` until `replaceCredentials` is called.
 */
export function createAuthorizedClient({ api, secureStorage, credentials: initialCredentials }) {
  // Orders the writes, so that a refresh in flight cannot undo a sign-out or a newer sign-in.
  const storageMutex = new Mutex();
  let credentials = initialCredentials;
  let refusedCredentials = null;
  let pendingRefresh = null;

  function requireCredentials() {
    if (!credentials || credentials === refusedCredentials) throw createSignInRequiredError();
    return credentials;
  }

  function replaceCredentials(signInReply) {
    return storageMutex.runExclusive(async () => {
      credentials = await saveCredentials(secureStorage, signInReply);
    });
  }

  async function requestNewTokens(expiredCredentials) {
    try {
      const reply = await api.refreshTokens({ refreshToken: expiredCredentials.refreshToken });
      await storageMutex.runExclusive(async () => {
        if (credentials !== expiredCredentials) return;
        credentials = await saveCredentials(secureStorage, reply);
      });
    } catch (error) {
      if (error.status !== 401) throw error;
      refusedCredentials = expiredCredentials;
    }
  }

  /** Concurrent calls share one refresh. Credentials that were replaced meanwhile need none. */
  async function refreshTokens(expiredCredentials) {
    if (requireCredentials() !== expiredCredentials) return;
    pendingRefresh ??= requestNewTokens(expiredCredentials).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  }

  async function callOnce(name, parameters, signal) {
    const { accessToken } = requireCredentials();
    const reply = await api[name](parameters, { accessToken, signal });
    // After a sign-out the database is closed, so the reply cannot be stored.
    if (!credentials) throw createSignInRequiredError();
    return reply;
  }

  /** `name` is a function of the API interface. */
  async function callApi(name, parameters, signal) {
    const usedCredentials = requireCredentials();
    if (Date.now() < usedCredentials.expiresAt - EXPIRY_MARGIN_MS) {
      try {
        return await callOnce(name, parameters, signal);
      } catch (error) {
        if (error.status !== 401) throw error;
      }
    }
    await refreshTokens(usedCredentials);
    return callOnce(name, parameters, signal);
  }

  function signOut() {
    return storageMutex.runExclusive(async () => {
      if (!credentials) return;
      const { refreshToken } = credentials;
      await secureStorage.removeItem(STORAGE_KEY);
      credentials = null;
      // Signing out must work offline. An unrevoked token is no longer stored anywhere.
      api.logOut({ refreshToken }).catch(() => {});
    });
  }

  return { callApi, replaceCredentials, signOut };
}
