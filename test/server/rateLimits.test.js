import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { countBy, range } from 'es-toolkit';
import { createServer } from '../../server/app.js';
import { RATE_LIMITS } from '../../server/rateLimits.js';
import { createEmail, findCode, PASSWORD, startTestServer } from '../support/testServer.js';

const backend = await startTestServer();
const { sendRequest } = backend;
after(backend.stop);

/** Sends `requestCount` concurrent requests, and counts the replies by status. */
async function countStatuses(requestCount, send) {
  return countBy(await Promise.all(range(requestCount).map(send)), ({ status }) => status);
}

function logIn(email, password) {
  return sendRequest('POST /auth/login', { body: { email, password } });
}

function requestCode(email, options) {
  return sendRequest('POST /auth/signup/code', { body: { email }, ...options });
}

test('only 10 concurrent wrong passwords are checked, even for an unknown address', async () => {
  const email = createEmail();
  assert.deepEqual(await countStatuses(15, () => logIn(email, 'wrong')), { 401: 10, 429: 5 });
});

test('successful sign-ins do not count', async () => {
  const { email } = await backend.addUser();
  for (let count = 0; count <= RATE_LIMITS.passwordsByEmail.points; count += 1) {
    assert.equal((await logIn(email, PASSWORD)).status, 200);
  }
});

test('a second server instance shares the limits, and says when to retry', async (context) => {
  const secondServer = await createServer({ settings: backend.server.services.settings });
  context.after(() => secondServer.close());
  const { email } = await backend.addUser();
  await countStatuses(10, () => logIn(email, 'wrong'));
  const response = await secondServer
    .inject()
    .post('/auth/login')
    .body({ email, password: PASSWORD });
  assert.equal(response.statusCode, 429);
  assert.match(response.json().message, /^Too many tries\. Try again in \d+ minutes\.$/);
  assert.match(String(response.headers['retry-after']), /^\d+$/);
});

test('a limit ends when its window has passed', async () => {
  const { email } = await backend.addUser();
  await countStatuses(11, () => logIn(email, 'wrong'));
  await backend.pool.query('UPDATE rate_limits SET expire = expire - 15 * 60 * 1000');
  assert.equal((await logIn(email, PASSWORD)).status, 200);
});

test('after 5 wrong codes the right one is refused too', async () => {
  const email = createEmail();
  await requestCode(email);
  const rightCode = findCode(backend.findLastMail(email));
  const wrongCode = rightCode === '000000' ? '000001' : '000000';
  const signUp = (code) =>
    sendRequest('POST /auth/signup', { body: { email, code, name: 'Owner', password: PASSWORD } });
  assert.deepEqual(await countStatuses(5, () => signUp(wrongCode)), { 400: 5 });
  assert.equal((await signUp(rightCode)).status, 429);
});

test('one address is mailed at most 5 codes an hour', async () => {
  const email = createEmail();
  await countStatuses(7, () => requestCode(email));
  assert.equal(backend.mails.filter(({ to }) => to === email).length, 5);
});

test('an owner sends at most 30 invitations a day', async () => {
  const { owner, herd } = await backend.addHerd();
  const statusCounts = await countStatuses(31, () =>
    sendRequest(`POST /herds/${herd.id}/invitations`, {
      user: owner,
      body: { email: createEmail() },
    }),
  );
  assert.deepEqual(statusCounts, { 200: 30, 429: 1 });
});

// These requests are injected in process: the documentation addresses are only labels.
function requestCodesThrough(remoteAddress) {
  return countStatuses(31, (index) =>
    requestCode(createEmail(), {
      remoteAddress,
      headers: { 'x-forwarded-for': `192.0.2.${index}` },
    }),
  );
}

test('clients behind a trusted proxy are counted separately', async () => {
  assert.deepEqual(await requestCodesThrough('127.0.0.1'), { 200: 31 });
});

test('X-Forwarded-For from an untrusted peer is ignored', async () => {
  assert.deepEqual(await requestCodesThrough('198.51.100.1'), { 200: 30, 429: 1 });
});
