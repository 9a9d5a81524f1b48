import assert from 'node:assert/strict';
import { uniqBy } from 'es-toolkit';
import { createRandom } from '../../dev/sample-herd/random.js';
import { listRefusedActions } from '../../src/store/refusals.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { assertPulledRowsEqual } from '../support/nodePhone.js';
import { readServerRecords, readServerRows, readServerVerdicts } from '../support/serverHerd.js';
import { createFaultyNetwork } from './faultyNetwork.js';
import { createModel } from './model.js';
import { addMember, STEPS } from './steps.js';
import { createStoppablePhone } from './stoppablePhone.js';
import { createWorkload } from './workload.js';

const STEP_COUNT = 60;

/** A reply with `since` implies the verdicts that it leaves out, all but their receipts. */
async function listAllVerdicts(pool, { herdId, changes, reply }) {
  if (!reply.since) return reply.verdicts;
  const storedVerdicts = await readServerVerdicts(pool, herdId);
  return uniqBy(changes, (change) => change.actionId).map(({ actionId, updatedAt: stamp }) => {
    const { receipt } = storedVerdicts[actionId];
    const listedVerdict = reply.verdicts.find((verdict) => verdict.actionId === actionId);
    return listedVerdict ?? { actionId, status: 'accepted', stamp, receipt };
  });
}

async function createWorld(testServer, seed) {
  const random = createRandom(seed);
  const { owner, herd } = await testServer.addHerd();
  const helpers = await Promise.all([testServer.addHelper(herd), testServer.addHelper(herd)]);
  const model = createModel({
    herdId: herd.id,
    ownerId: owner.id,
    helperIds: helpers.map((helper) => helper.id),
    plan: herd.plan,
  });
  const network = createFaultyNetwork({
    api: createHttpApi(testServer.url),
    random,
    runStep: () => runStep(world),
    async onPush(userId, changes, reply) {
      const verdicts = await listAllVerdicts(testServer.pool, { herdId: herd.id, changes, reply });
      model.recordPush(userId, changes, verdicts);
    },
  });
  const phones = await Promise.all(
    [owner, ...helpers].map(async (user) =>
      createStoppablePhone({
        api: network.createUserApi(user.id),
        signInReply: await testServer.signIn(user),
        herdId: herd.id,
      }),
    ),
  );
  const workload = createWorkload(random, herd.id);
  const world = {
    testServer,
    random,
    herd,
    model,
    network,
    phones,
    workload,
    backups: [],
    stepCount: 0,
  };
  return world;
}

/** Steps nest: the network runs further ones while a step's request is in flight. */
async function runStep(world) {
  if (world.stepCount === STEP_COUNT) return;
  world.stepCount += 1;
  const { random, phones, model } = world;
  const phone = random.drawItem(phones);
  await random.drawItem(STEPS)(world, phone);
  model.checkPhone(phone.user.id, await phone.readRecords());
}

async function syncPhones({ phones }) {
  for (const phone of phones) await phone.runInApp((app) => app.syncHerds());
}

async function clearFaults(world) {
  world.network.setFaulty(false);
  for (const phone of world.phones) {
    await phone.scheduleStop(Infinity);
    await addMember(world, phone);
  }
}

async function checkOutcome({ testServer, herd, model, phones }) {
  const serverRecords = await readServerRecords(testServer.pool, herd.id);
  const serverRows = await readServerRows(testServer.pool, herd.id);
  const refusedActions = [];
  for (const phone of phones) {
    await phone.runInApp(async (app) => {
      assert.equal((await app.countActions()).pendingCount, 0, 'An outbox did not empty');
      assert.deepEqual(await app.readRecords(), serverRecords, 'A phone differs from the server');
      await assertPulledRowsEqual(app, serverRows);
      refusedActions.push(...(await app.runQuery(listRefusedActions)));
    });
  }
  model.checkOutcome(
    serverRecords,
    refusedActions.flatMap((action) => action.changes),
  );
}

/** Runs three phones on a new herd with the faults that `seed` draws. Rejects on any loss. */
export async function runSeed(testServer, seed) {
  const world = await createWorld(testServer, seed);
  try {
    await clearFaults(world);
    world.network.setFaulty(true);
    while (world.stepCount < STEP_COUNT) await runStep(world);
    await clearFaults(world);
    // The first round sends everything, and the second delivers it.
    await syncPhones(world);
    await syncPhones(world);
    await checkOutcome(world);
  } finally {
    for (const phone of world.phones) await phone.close();
  }
}
