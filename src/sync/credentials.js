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
  let credentials = initialCredentials;
  let pendingRefresh = null;

  async function replaceCredentials(signInReply) {
    credentials = await saveCredentials(secureStorage, signInReply);
  }

  async function requestNewTokens() {
    try {
      const reply = await api.refreshTokens({ refreshToken: credentials.refreshToken });
      // The user may have signed out while the request was in flight.
      if (credentials) await replaceCredentials(reply);
    } catch (error) {
      throw error.status === 401 ? createSignInRequiredError() : error;
    }
  }

  function refreshTokens() {
    pendingRefresh ??= requestNewTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function callOnce(name, parameters, signal) {
    if (!credentials) throw createSignInRequiredError();
    return api[name](parameters, { accessToken: credentials.accessToken, signal });
  }

  /** `name` is a function of the API interface. */
  async function callApi(name, parameters, signal) {
    if (credentials && Date.now() > credentials.expiresAt - EXPIRY_MARGIN_MS) await refreshTokens();
    try {
      return await callOnce(name, parameters, signal);
    } catch (error) {
      if (error.status !== 401 || !credentials) throw error;
      await refreshTokens();
      return callOnce(name, parameters, signal);
    }
  }

  async function signOut() {
    const { refreshToken } = credentials;
    credentials = null;
    await secureStorage.removeItem(STORAGE_KEY);
    // Signing out must work offline. An unrevoked token is no longer stored anywhere.
    api.logOut({ refreshToken }).catch(() => {});
  }

  return { callApi, replaceCredentials, signOut };
}
