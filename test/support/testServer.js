import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { localReceiptChecker } from '../../dev/localBilling.js';
import { dropDatabase, ensureDatabase } from '../../dev/postgres.js';
import { startSession } from '../../server/accounts/sessions.js';
import { createUser } from '../../server/accounts/users.js';
import { createServer } from '../../server/app.js';
import { runTransaction } from '../../server/database.js';
import { addMember, createHerd } from '../../server/herds/herds.js';
import { setHerdPlan } from '../../server/herds/plans.js';
import { readSettings } from '../../server/settings.js';
import { openHerdWriter } from '../../server/sync/herdWriter.js';
import { createId } from '../../src/herd/ids.js';

export const PASSWORD = 'correct horse battery';

function createSuffix() {
  return randomBytes(6).toString('hex');
}

export function createEmail() {
  return `${createSuffix()}@calfside.test`;
}

/** Returns the code in the text of `mail`, or undefined. */
export function findCode(mail) {
  return mail.text.match(/code is (\d{6})/)?.[1];
}

/**
 * Starts the real server on loopback, on a database of its own, which begins empty or as the SQL
 * dump at `dumpPath`. Mail is collected in `mails`.
 */
export async function startTestServer({ dumpPath, ...serverOptions } = {}) {
  const databaseName = `calfside_test_${createSuffix()}`;
  const environment = {
    DATABASE_URL: await ensureDatabase(databaseName),
    SMTP_URL: 'smtp://127.0.0.1',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
  };
  if (dumpPath) {
    execFileSync('psql', ['--set=ON_ERROR_STOP=1', `--file=${dumpPath}`, environment.DATABASE_URL]);
  }
  const mails = [];
  const server = await createServer({
    mailer: { sendMail: async (mail) => void mails.push(mail) },
    receiptChecker: localReceiptChecker,
    logger: { level: 'error' },
    ...serverOptions,
    settings: { ...readSettings(environment), ...serverOptions.settings },
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const { pool } = server.services;

  function addUser({ name = 'Owner' } = {}) {
    return createUser(pool, { email: createEmail(), name, password: PASSWORD });
  }

  /** Creates a herd, and its owner unless one is given. `records` is `[{ id, table, fields }]`. */
  async function addHerd({ owner: existingOwner, plan = 'premier', settings, records } = {}) {
    const owner = existingOwner ?? (await addUser());
    const herd = await createHerd(pool, owner, {
      id: createId(),
      settings: { name: 'Willow Creek', ...settings },
      plan,
      records,
    });
    return { owner, herd };
  }

  async function addHelper(herd, { name = 'Helper' } = {}) {
    const helper = await addUser({ name });
    await runTransaction(pool, async (client) => {
      const writer = await openHerdWriter(client, herd.id, helper.id);
      await addMember(writer, helper, 'helper');
      await writer.flush();
    });
    return helper;
  }

  /** `route` is such as `GET /herds`. Passing `user` signs that user in for this request. */
  async function sendRequest(route, { user, accessToken, body, headers, remoteAddress } = {}) {
    const [method, path] = route.split(' ');
    const token = user ? (await startSession(server, user)).accessToken : accessToken;
    const response = await server.inject({
      method,
      url: path,
      body,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      remoteAddress,
    });
    return { status: response.statusCode, headers: response.headers, body: response.json() };
  }

  async function stop() {
    await server.close();
    await dropDatabase(databaseName);
  }

  return {
    server,
    url,
    pool,
    environment,
    mails,
    addUser,
    addHerd,
    addHelper,
    setPlan: (herd, plan) => setHerdPlan(pool, { herdId: herd.id, plan }),
    signIn: (user) => startSession(server, user),
    sendRequest,
    findLastMail: (email) => mails.findLast(({ to }) => to === email),
    stop,
  };
}
