/**
 * A failed API call. `message` can be shown to the user.
 *
 * `code` is the server's error code, or `unreachable` when no reply from the API arrived: a network
 * error, a timeout, or a page from a captive portal or proxy. `status` is set only for replies from
 * the API, and `proxyStatus` only for such a page.
 */
export class ApiError extends Error {
  name = 'ApiError';

  constructor({ code, message, status, proxyStatus, fieldErrors, retryAfterMs }) {
    super(message);
    Object.assign(this, { code, status, proxyStatus, fieldErrors, retryAfterMs });
  }
}

export function createUnreachableError({ retryAfterMs, proxyStatus } = {}) {
  const message = 'Calfside could not be reached. Check your signal and try again.';
  return new ApiError({ code: 'unreachable', message, retryAfterMs, proxyStatus });
}
