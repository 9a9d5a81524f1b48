import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createEmail, findCode, PASSWORD, startTestServer } from '../support/testServer.js';

const backend = await startTestServer();
const { sendRequest } = backend;
after(backend.stop);

async function requestCode(email) {
  await sendRequest('POST /auth/signup/code', { body: { email } });
  return findCode(backend.findLastMail(email));
}

function signUp(fields) {
  return sendRequest('POST /auth/signup', {
    body: { name: 'Owner', password: PASSWORD, ...fields },
  });
}

test('a mailed code creates a signed-in account with no herd', async () => {
  const email = createEmail();
  const { body } = await signUp({ email, code: await requestCode(email) });
  const reply = await sendRequest('GET /herds', { accessToken: body.accessToken });
  assert.deepEqual(reply.body, { herds: [], invitations: [] });
});

test('the password is stored as an Argon2id hash', async () => {
  const { id } = await backend.addUser();
  const { rows } = await backend.pool.query('SELECT password_hash FROM users WHERE id = $1', [id]);
  assert.match(rows[0].password_hash, /^\$argon2id\$/);
});

test('a code works once, even for concurrent requests', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  const replies = await Promise.all([signUp({ email, code }), signUp({ email, code })]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400]);
});

test('a code expires after 15 minutes', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await backend.pool.query("UPDATE mail_codes SET expires_at = expires_at - interval '15 minutes'");
  const { body } = await signUp({ email, code });
  assert.deepEqual(body.fieldErrors, { code: 'That code is wrong or has expired' });
});

test('a code is valid only for the address it was sent to', async () => {
  const code = await requestCode(createEmail());
  assert.equal((await signUp({ email: createEmail(), code })).body.code, 'invalid_code');
});

test('an address that has an account is mailed a reminder and no code', async () => {
  const { email } = await backend.addUser();
  assert.equal(await requestCode(email), undefined);
  assert.equal(backend.findLastMail(email).subject, 'You already have a Calfside account');
});

test('invalid fields are each reported, and leave the code valid', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  const { body } = await signUp({ email, code, name: ' ', password: 'short' });
  assert.deepEqual(body.fieldErrors, {
    name: 'Enter your name',
    password: 'Use at least 8 characters',
  });
  assert.equal((await signUp({ email, code })).status, 200);
});

for (const [route, fields] of [
  ['POST /auth/signup/code', {}],
  ['POST /auth/signup', { name: 'Owner', password: PASSWORD, code: '000000' }],
  ['POST /auth/login', { password: 'a wrong password' }],
  ['POST /auth/password-reset/code', {}],
  ['POST /auth/password-reset', { newPassword: PASSWORD, code: '000000' }],
]) {
  test(`${route} answers the same whether or not the address has an account`, async () => {
    const { email } = await backend.addUser();
    const known = await sendRequest(route, { body: { ...fields, email } });
    const unknown = await sendRequest(route, { body: { ...fields, email: createEmail() } });
    assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
  });
}
