import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deleteExpiredRows } from '../../server/cleanup.js';
import { findCode, PASSWORD, startTestServer } from '../support/testServer.js';

const NEW_PASSWORD = 'a new long password';

const backend = await startTestServer();
const { sendRequest } = backend;
after(backend.stop);

function logIn({ email }, password = PASSWORD) {
  return sendRequest('POST /auth/login', { body: { email, password } });
}

function refreshTokens({ refreshToken }) {
  return sendRequest('POST /auth/refresh', { body: { refreshToken } });
}

async function isSignedIn({ accessToken }) {
  return (await sendRequest('GET /herds', { accessToken })).status === 200;
}

async function signInNewUser() {
  return backend.signIn(await backend.addUser());
}

function changePassword({ accessToken }, password = PASSWORD) {
  const body = { password, newPassword: NEW_PASSWORD };
  return sendRequest('POST /account/password', { accessToken, body });
}

async function requestResetCode({ email }) {
  await sendRequest('POST /auth/password-reset/code', { body: { email } });
  return findCode(backend.findLastMail(email));
}

function resetPassword({ email }, code) {
  return sendRequest('POST /auth/password-reset', {
    body: { email, code, newPassword: NEW_PASSWORD },
  });
}

test('sign-in ignores the case of the e-mail and spaces around it', async () => {
  const user = await backend.addUser();
  const { body } = await logIn({ email: ` ${user.email.toUpperCase()} ` });
  assert.deepEqual(body.user, user);
  assert.ok(await isSignedIn(body));
});

test('an access token expires after an hour', async (context) => {
  const tokens = await signInNewUser();
  const laterTime = Date.now() + 3_601_000;
  context.mock.method(Date, 'now', () => laterTime);
  assert.equal(await isSignedIn(tokens), false);
});

test('neither kind of token passes for the other', async () => {
  const { accessToken, refreshToken } = await signInNewUser();
  assert.equal(await isSignedIn({ accessToken: refreshToken }), false);
  assert.equal((await refreshTokens({ refreshToken: accessToken })).status, 401);
});

test('a refresh token stays valid while its successor is unused', async () => {
  const tokens = await signInNewUser();
  await refreshTokens(tokens);
  const retry = await refreshTokens(tokens);
  assert.ok(await isSignedIn(retry.body));
});

test('a refresh token that is used after its successor ends the whole chain', async () => {
  const first = await signInNewUser();
  const second = (await refreshTokens(first)).body;
  const third = (await refreshTokens(second)).body;
  assert.equal((await refreshTokens(first)).status, 401);
  assert.equal((await refreshTokens(third)).status, 401);
  assert.equal(await isSignedIn(third), false);
});

test('signing out ends only that sign-in', async () => {
  const tokens = await signInNewUser();
  const otherTokens = await backend.signIn(tokens.user);
  await sendRequest('POST /auth/logout', { body: { refreshToken: tokens.refreshToken } });
  assert.deepEqual([await isSignedIn(tokens), await isSignedIn(otherTokens)], [false, true]);
});

for (const [idleInterval, expected] of [
  ['13 months', true],
  ['25 months', false],
]) {
  test(`cleanup ${expected ? 'keeps' : 'ends'} a sign-in unused for ${idleInterval}`, async () => {
    const tokens = await signInNewUser();
    await backend.pool.query('UPDATE sessions SET used_at = now() - $1::interval', [idleInterval]);
    await deleteExpiredRows(backend.pool);
    assert.equal(await isSignedIn(tokens), expected);
  });
}

test('changing the password replaces it', async () => {
  const tokens = await signInNewUser();
  await changePassword(tokens);
  assert.equal((await logIn(tokens.user)).status, 401);
  assert.equal((await logIn(tokens.user, NEW_PASSWORD)).status, 200);
});

test('changing the password ends only the other sign-ins of that user', async () => {
  const tokens = await signInNewUser();
  const allTokens = [tokens, await backend.signIn(tokens.user), await signInNewUser()];
  await changePassword(tokens);
  assert.deepEqual(await Promise.all(allTokens.map(isSignedIn)), [true, false, true]);
});

test('changing the password requires the current one', async () => {
  const tokens = await signInNewUser();
  const { status, body } = await changePassword(tokens, 'a wrong password');
  assert.deepEqual([status, body.fieldErrors], [403, { password: 'That password is not right' }]);
  assert.equal((await logIn(tokens.user)).status, 200);
});

test('a password reset signs in, and ends every earlier sign-in', async () => {
  const tokens = await signInNewUser();
  const { body } = await resetPassword(tokens.user, await requestResetCode(tokens.user));
  assert.deepEqual([await isSignedIn(body), await isSignedIn(tokens)], [true, false]);
});

test('a password reset lifts the lockout from wrong passwords', async () => {
  const user = await backend.addUser();
  await Promise.all(Array.from({ length: 11 }, () => logIn(user, 'a wrong password')));
  await resetPassword(user, await requestResetCode(user));
  assert.equal((await logIn(user, NEW_PASSWORD)).status, 200);
});

test('a password reset code works once', async () => {
  const user = await backend.addUser();
  const code = await requestResetCode(user);
  await resetPassword(user, code);
  assert.equal((await resetPassword(user, code)).body.code, 'invalid_code');
});
