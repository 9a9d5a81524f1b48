import axios from 'axios';
import { attempt, isUndefined, omitBy } from 'es-toolkit';
import { ApiError, createUnreachableError } from './apiError.js';
import { parsePullPage } from './pullPage.js';
import { encodePushBody } from './requestBody.js';

const REQUEST_TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 600_000;
const SLOW_LINK_BYTES_PER_MS = 2;
// The server sets this on every reply, which tells its replies from a captive portal's.
const API_VERSION_HEADER = 'calfside-api';

/** The header is in seconds or a date, which is compared with the reply's own, not the phone's. */
function getRetryAfterMs({ headers }) {
  const value = headers['retry-after'];
  const delayMs = /^\d+$/.test(value) ? value * 1000 : Date.parse(value) - Date.parse(headers.date);
  return delayMs > 0 ? delayMs : undefined;
}

/** One action cannot be split, so a large one needs the time that a slow link takes to send it. */
function buildPushRequest(body) {
  const { data, headers } = encodePushBody(body);
  const timeout = REQUEST_TIMEOUT_MS + Math.ceil(data.length / SLOW_LINK_BYTES_PER_MS);
  return { method: 'POST', url: '/sync/push', data, headers, timeout };
}

function buildPullRequest(parameters) {
  const query = new URLSearchParams(omitBy(parameters, isUndefined));
  return { url: `/sync/pull?${query}`, parseReply: parsePullPage };
}

/**
 * The sync and login interface over HTTP. Every function takes `(parameters, options)`, where
 * `options` is `{ accessToken, signal }`, and rejects with an `ApiError`.
 */
export function createHttpApi(baseUrl) {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    responseType: 'text',
  });

  async function sendRequest(
    { parseReply = JSON.parse, ...request },
    { accessToken, signal } = {},
  ) {
    const headers = {
      ...request.headers,
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    };
    const response = await client.request({ ...request, headers, signal }).catch(() => {
      throw createUnreachableError();
    });
    const retryAfterMs = getRetryAfterMs(response);
    const { status, data } = response;
    const [parseError, body] = attempt(() => (status < 300 ? parseReply(data) : JSON.parse(data)));
    if (!response.headers[API_VERSION_HEADER] || parseError) {
      throw createUnreachableError({ retryAfterMs, proxyStatus: status });
    }
    if (status < 300) return body;
    throw new ApiError({ ...body, status, retryAfterMs });
  }

  function defineCall(buildRequest) {
    return (parameters, options) => sendRequest(buildRequest(parameters), options);
  }

  function definePost(url) {
    return defineCall((data) => ({ method: 'POST', url, data }));
  }

  function defineHerdPost(path) {
    return defineCall(({ herdId, ...data }) => ({
      method: 'POST',
      url: `/herds/${herdId}/${path}`,
      data,
    }));
  }

  return {
    requestSignUpCode: definePost('/auth/signup/code'),
    signUp: definePost('/auth/signup'),
    logIn: definePost('/auth/login'),
    logOut: definePost('/auth/logout'),
    refreshTokens: definePost('/auth/refresh'),
    requestPasswordResetCode: definePost('/auth/password-reset/code'),
    resetPassword: definePost('/auth/password-reset'),
    changePassword: definePost('/account/password'),
    previewAccountDeletion: defineCall(() => ({ url: '/account/deletion' })),
    deleteAccount: definePost('/account/deletion'),

    listHerds: defineCall(() => ({ url: '/herds' })),
    createHerd: definePost('/herds'),
    openHerdCopy: defineCall((data) => ({
      method: 'POST',
      url: '/herds/copies',
      data,
      timeout: UPLOAD_TIMEOUT_MS,
    })),
    purchasePlan: defineHerdPost('purchases'),
    getCrew: defineCall(({ herdId }) => ({ url: `/herds/${herdId}/crew` })),
    inviteHelper: defineHerdPost('invitations'),
    cancelInvitation: defineCall(({ herdId, invitationId }) => ({
      method: 'DELETE',
      url: `/herds/${herdId}/invitations/${invitationId}`,
    })),
    acceptInvitation: definePost('/invitations/accept'),
    declineInvitation: definePost('/invitations/decline'),
    removeMember: defineCall(({ herdId, userId }) => ({
      method: 'DELETE',
      url: `/herds/${herdId}/members/${userId}`,
    })),
    getRecordHistory: defineCall(({ herdId, recordId }) => ({
      url: `/herds/${herdId}/history/${recordId}`,
    })),

    pushChanges: defineCall(buildPushRequest),
    pullRecords: defineCall(buildPullRequest),
    waitForChanges: definePost('/sync/wait'),
  };
}
