import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import {
  createAuthorizedClient,
  loadCredentials,
  saveCredentials,
} from '../../src/sync/credentials.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { createTestToken } from '../support/memoryServer.js';
import { createMemorySecureStorage } from '../support/nodePhone.js';

const REFRESH_PATH = '/auth/refresh';

function buildSignInReply() {
  return {
    user: { id: 'user' },
    accessToken: createTestToken('user'),
    refreshToken: createTestToken('user'),
  };
}

function buildApiReply(status, body, headers) {
  return {
    status,
    headers: { 'Calfside-Api': '1', 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  };
}

const UNAUTHORIZED_REPLY = buildApiReply(401, { code: 'unauthorized' });

/**
 * A signed-in client of a loopback server that refuses the first access token and accepts any
 * other. `getRefreshReply` answers refreshes; null drops the connection.
 */
async function createClient(
  context,
  getRefreshReply = () => buildApiReply(200, buildSignInReply()),
) {
  const secureStorage = createMemorySecureStorage();
  const credentials = await saveCredentials(secureStorage, buildSignInReply());
  const requestPaths = [];

  function getReply({ url, headers }) {
    if (url === REFRESH_PATH) return getRefreshReply();
    const isExpired = headers.authorization === `Bearer ${credentials.accessToken}`;
    return isExpired ? UNAUTHORIZED_REPLY : buildApiReply(200, { herds: [] });
  }

  const server = createServer(async (request, response) => {
    requestPaths.push(request.url);
    const reply = await getReply(request);
    if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  const api = createHttpApi(`http://127.0.0.1:${server.address().port}`);
  return {
    client: createAuthorizedClient({ api, secureStorage, credentials }),
    secureStorage,
    requestPaths,
  };
}

test('a 401 gets one refresh, and the call is repeated', async (context) => {
  const { client, requestPaths } = await createClient(context);
  assert.deepEqual(await client.callApi('listHerds'), { herds: [] });
  assert.deepEqual(requestPaths, ['/herds', REFRESH_PATH, '/herds']);
});

test('concurrent calls share one refresh', async (context) => {
  const { client, requestPaths } = await createClient(context);
  await Promise.all(Array.from({ length: 5 }, () => client.callApi('listHerds')));
  assert.equal(requestPaths.filter((path) => path === REFRESH_PATH).length, 1);
});

test('after a refused refresh nothing is sent until the next sign-in', async (context) => {
  const { client, requestPaths } = await createClient(context, () => UNAUTHORIZED_REPLY);
  await assert.rejects(client.callApi('listHerds'), { code: 'sign_in_required' });
  await assert.rejects(client.callApi('listHerds'), { code: 'sign_in_required' });
  await client.replaceCredentials(buildSignInReply());
  await client.callApi('listHerds');
  assert.deepEqual(requestPaths, ['/herds', REFRESH_PATH, '/herds']);
});

const TRANSIENT_FAULTS = {
  "a captive portal's 200 page": [{ status: 200, body: '<html>Welcome</html>' }, 'unreachable'],
  "a captive portal's 401": [{ status: 401, body: '{"code":"unauthorized"}' }, 'unreachable'],
  'a truncated reply': [{ ...buildApiReply(200), body: '{"accessToken":' }, 'unreachable'],
  'a dropped connection': [null, 'unreachable'],
  'a 500': [buildApiReply(500, { code: 'server_error' }), 'server_error'],
};

for (const [description, [faultyReply, code]] of Object.entries(TRANSIENT_FAULTS)) {
  test(`${description} during a refresh signs no one out`, async (context) => {
    const replies = [faultyReply, buildApiReply(200, buildSignInReply())];
    const { client } = await createClient(context, () => replies.shift());
    await assert.rejects(client.callApi('listHerds'), { code });
    assert.deepEqual(await client.callApi('listHerds'), { herds: [] });
  });
}

const RETRY_AFTER_HEADERS = {
  seconds: { 'Retry-After': '120' },
  'a date': {
    'Retry-After': 'Sat, 01 Mar 2025 12:02:00 GMT',
    Date: 'Sat, 01 Mar 2025 12:00:00 GMT',
  },
};

for (const [format, headers] of Object.entries(RETRY_AFTER_HEADERS)) {
  test(`a proxy's Retry-After is read as ${format}`, async (context) => {
    const { client } = await createClient(context, () => ({ status: 503, headers }));
    await assert.rejects(client.callApi('listHerds'), { retryAfterMs: 120_000 });
  });
}

test('a refresh in flight does not undo a sign-out', async (context) => {
  const { client, secureStorage } = await createClient(context, async () => {
    await client.signOut();
    return buildApiReply(200, buildSignInReply());
  });
  await assert.rejects(client.callApi('listHerds'), { code: 'sign_in_required' });
  assert.equal(await loadCredentials(secureStorage), null);
});

test('a refused refresh in flight does not undo a newer sign-in', async (context) => {
  const { client } = await createClient(context, async () => {
    await client.replaceCredentials(buildSignInReply());
    return UNAUTHORIZED_REPLY;
  });
  assert.deepEqual(await client.callApi('listHerds'), { herds: [] });
});
