import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { omit, pick } from 'es-toolkit';
import { SERVER_PATH, startServerProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

const SET_PLAN_PATH = fileURLToPath(new URL('../../server/setPlan.js', import.meta.url));

const backend = await startTestServer();
const { sendRequest } = backend;
after(backend.stop);

function runNode(commandArguments, env) {
  return promisify(execFile)(process.execPath, commandArguments, { env });
}

function runSetPlan(...commandArguments) {
  return runNode([SET_PLAN_PATH, ...commandArguments], pick(backend.environment, ['DATABASE_URL']));
}

async function listPlans(user) {
  return (await sendRequest('GET /herds', { user })).body.herds.map(({ plan }) => plan);
}

for (const name of ['DATABASE_URL', 'SMTP_URL', 'TOKEN_SECRET']) {
  test(`the server says that ${name} is missing, and stops`, async () => {
    await assert.rejects(runNode([SERVER_PATH], omit(backend.environment, [name])), {
      code: 1,
      stderr: new RegExp(`^${name} is missing`, 'm'),
    });
  });
}

test('on SIGTERM the server answers an open long poll and exits with code 0', async (context) => {
  const { url, waitForLog, killProcess } = await startServerProcess(backend.environment);
  context.after(() => killProcess());
  const { owner, herd } = await backend.addHerd();
  const { accessToken } = await backend.signIn(owner);
  const { since } = (await sendRequest('GET /sync/pull', { accessToken })).body;
  const longPoll = fetch(`${url}/sync/wait`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ cursors: { [herd.id]: since } }),
  });
  await waitForLog(/sync\/wait/);

  const exitCode = await killProcess('SIGTERM');
  assert.deepEqual(await (await longPoll).json(), { changedHerdIds: [], pages: {} });
  assert.equal(exitCode, 0);
});

test('set-plan changes the plan of an owner’s only herd', async () => {
  const { owner } = await backend.addHerd({ plan: 'basic' });
  const { stdout } = await runSetPlan(owner.email, 'plus');
  assert.match(stdout, /"Willow Creek": basic -> plus/);
  assert.deepEqual(await listPlans(owner), ['plus']);
});

test('set-plan needs a herd id from an owner of several', async () => {
  const { owner } = await backend.addHerd({ plan: 'basic' });
  const { herd } = await backend.addHerd({ owner, plan: 'basic' });
  await assert.rejects(runSetPlan(owner.email, 'plus'), { code: 1, stderr: new RegExp(herd.id) });
  await runSetPlan(owner.email, 'plus', herd.id);
  assert.deepEqual(await listPlans(owner), ['basic', 'plus']);
});

test('set-plan prints its usage for an unknown plan', async () => {
  await assert.rejects(runSetPlan('owner@calfside.test', 'gold'), { code: 1, stderr: /^Usage/ });
});
