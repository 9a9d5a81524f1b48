import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { retry } from 'es-toolkit';
import { buildServer } from '../../server/app.js';
import { runTransaction } from '../../server/database.js';
import { readSettings } from '../../server/settings.js';
import { createEmail, findCode, PASSWORD, startTestServer } from '../support/testServer.js';

const WEBSITE_ORIGIN = 'https://herd.calfside.test';

const logLines = [];
const backend = await startTestServer({
  settings: { allowedOrigins: [WEBSITE_ORIGIN] },
  logger: { level: 'info', stream: { write: (line) => logLines.push(line) } },
});
const { sendRequest, pool } = backend;
after(backend.stop);

test('the health route answers 200 while the database is reachable', async () => {
  const { status, body } = await sendRequest('GET /health');
  assert.deepEqual([status, body], [200, { status: 'ok' }]);
});

test('the health route answers 503 without a database', async (context) => {
  const { settings } = backend.server.services;
  const databaseUrl = settings.databaseUrl.replace('calfside_test_', 'calfside_missing_');
  const server = await buildServer({ settings: { ...settings, databaseUrl } });
  context.after(() => server.close());
  assert.equal((await server.inject('/health')).statusCode, 503);
});

test('only an allowed origin gets the CORS header', async () => {
  const getAllowedOrigin = async (origin) =>
    (await sendRequest('GET /health', { headers: { origin } })).headers[
      'access-control-allow-origin'
    ];
  assert.equal(await getAllowedOrigin(WEBSITE_ORIGIN), WEBSITE_ORIGIN);
  assert.equal(await getAllowedOrigin('https://other.calfside.test'), undefined);
});

test('ALLOWED_ORIGINS is a comma-separated list', () => {
  const environment = {
    ...backend.environment,
    ALLOWED_ORIGINS: 'https://a.test, http://b.test:81',
  };
  assert.deepEqual(readSettings(environment).allowedOrigins, [
    'https://a.test',
    'http://b.test:81',
  ]);
});

for (const [name, value] of Object.entries({
  ALLOWED_ORIGINS: 'https://a.test/path',
  TRUSTED_PROXIES: 'everyone',
  SMTP_URL: 'mail.calfside.test',
  TOKEN_SECRET: 'short',
  PORT: '70000',
})) {
  test(`an invalid ${name} is named in the error`, () => {
    const environment = { ...backend.environment, [name]: value };
    assert.throws(() => readSettings(environment), { message: new RegExp(`^${name} must`) });
  });
}

test('a body over the limit gets a 413 that states the limit', async () => {
  const { status, body } = await sendRequest('POST /auth/login', {
    body: { email: 'x'.repeat(200_000) },
  });
  assert.deepEqual([status, body.message], [413, 'This request can hold at most 131,072 bytes.']);
});

for (const [description, body, headers] of [
  ['malformed JSON', '{"email":'],
  ['JSON that is not an object', 'null'],
  ['a body that is not the gzip it claims to be', '{}', { 'content-encoding': 'gzip' }],
]) {
  test(`${description} gets a 400`, async () => {
    const options = { body, headers: { 'content-type': 'application/json', ...headers } };
    const reply = await sendRequest('POST /auth/login', options);
    assert.deepEqual([reply.status, reply.body.code], [400, 'invalid_request']);
  });
}

test('an unknown route gets a 404 in the API’s error format', async () => {
  const { status, body, headers } = await sendRequest('GET /missing');
  assert.deepEqual([status, body.code, headers['calfside-api']], [404, 'not_found', '1']);
});

test('logs hold no password, hash, code, token or e-mail, even after a database error', async () => {
  const email = createEmail();
  await sendRequest('POST /auth/signup/code', { body: { email } });
  const code = findCode(backend.findLastMail(email));
  const signUp = (name) =>
    sendRequest('POST /auth/signup', { body: { email, name, password: PASSWORD, code } });
  await pool.query("ALTER TABLE users ADD CONSTRAINT injected_fault CHECK (name <> 'Fault')");
  assert.equal((await signUp('Fault')).status, 500);
  const { accessToken, refreshToken } = (await signUp('Owner')).body;
  await sendRequest('GET /herds', { accessToken });
  await sendRequest('POST /auth/refresh', { body: { refreshToken } });

  const log = logLines.join('');
  assert.match(log, /injected_fault/);
  for (const secret of [PASSWORD, '$argon2', `"${code}"`, accessToken, refreshToken, email]) {
    assert.ok(!log.includes(secret), `The log contains ${secret}`);
  }
});

test('a transaction whose connection drops is rolled back, and the server goes on', async () => {
  const user = await backend.addUser();
  const transaction = runTransaction(pool, async (client) => {
    await client.query('DELETE FROM users WHERE id = $1', [user.id]);
    await client.query('SELECT pg_terminate_backend(pg_backend_pid())');
  });
  await assert.rejects(transaction, { code: '57P01' });
  assert.equal((await sendRequest('GET /herds', { user })).status, 200);
});

test('the server reconnects after PostgreSQL has closed all its connections', async () => {
  const { owner } = await backend.addHerd();
  const { accessToken } = await backend.signIn(owner);
  const pollChanges = () => sendRequest('POST /sync/wait', { accessToken, body: { cursors: {} } });
  await pollChanges();
  await pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await retry(async () => assert.equal((await pollChanges()).status, 200), {
    retries: 20,
    delay: 100,
  });
});
