import { PLANS } from '../../src/herd/plans.js';
import { FeatureLockedError } from '../../src/store/errors.js';
import { discardAction, listRefusedActions, retryAction } from '../../src/store/refusals.js';
import { createChangeWatcher } from '../../src/sync/changeWatcher.js';
import { createSyncEngine } from '../../src/sync/syncEngine.js';
import { writeRecords } from '../support/nodePhone.js';
import {
  backUpHerd,
  deleteHelper,
  insertHelper,
  readLastReceipt,
  restoreHerd,
} from '../support/serverHerd.js';

const YEAR_MS = 365 * 86_400_000;
const CLOCK_ERRORS_MS = [0, 60_000, -60_000, 5 * YEAR_MS, -5 * YEAR_MS, -200 * YEAR_MS];
const MAX_STATEMENTS_BEFORE_STOP = 30;
const RETRIED_ERROR_CODES = ['unreachable', 'unauthorized', 'reset'];

// Each step takes the simulation's `world` and a phone drawn at random.

function saveAction({ model, workload }, phone) {
  let shownRecords;
  let changes;

  /** Draws inside the save's transaction, since a reply stored before it can remove a record. */
  async function writeDrawnChanges(context) {
    shownRecords = await phone.readRecords();
    changes = workload.drawChanges(shownRecords);
    await writeRecords(context, changes);
  }

  return phone.runInApp(async (app) => {
    try {
      await app.runCommand(writeDrawnChanges);
      model.recordSave(phone.user.id, changes, shownRecords);
    } catch (error) {
      if (!(error instanceof FeatureLockedError)) throw error;
    }
  });
}

/** Each sync has its own engine, so that two can overlap as the app's and a background task's can. */
function syncPhone(world, phone) {
  return phone.runInApp(async (app) => {
    try {
      await createSyncEngine(app).syncAllHerds();
    } catch (error) {
      if (!RETRIED_ERROR_CODES.includes(error.code)) throw error;
    }
  });
}

function runLongPoll({ testServer, herd }, phone) {
  return phone.runInApp(async (app) => {
    const { cursor, isRemoved } = await app.getHerdState();
    // With nothing to report, the poll would stay open until its timeout.
    if (isRemoved || cursor === (await readLastReceipt(testServer.pool, herd.id))) return;
    const { error } = await createChangeWatcher(app).waitForChanges(new AbortController().signal);
    if (error && !RETRIED_ERROR_CODES.includes(error.code)) throw error;
  });
}

async function saveAndSync(world, phone) {
  await saveAction(world, phone);
  await syncPhone(world, phone);
}

function resolveRefusal({ random, model, herd }, phone) {
  return phone.runInApp(async (app) => {
    const actions = await app.runQuery(listRefusedActions);
    if (actions.length === 0) return;
    const { actionId, changes } = random.drawItem(actions);
    if (random.drawBoolean(0.7)) {
      await retryAction(app.store, { herdId: herd.id, actionId });
    } else {
      await discardAction(app.store, { herdId: herd.id, actionId });
      model.recordDiscard(changes);
    }
  });
}

function scheduleStop({ random }, phone) {
  return phone.scheduleStop(random.drawInteger(0, MAX_STATEMENTS_BEFORE_STOP));
}

function setClock({ random }, phone) {
  phone.setClockError(random.drawItem(CLOCK_ERRORS_MS));
}

function deliverDelayedRequest({ network }) {
  return network.deliverDelayedRequest();
}

async function changePlan({ random, model, testServer, herd }) {
  const plan = random.drawItem(PLANS);
  await testServer.setPlan(herd, plan);
  model.setPlan(plan);
}

export async function addMember({ model, testServer, herd }, phone) {
  if (!model.isMember(phone.user.id)) await insertHelper(testServer.pool, herd.id, phone.user);
  model.addMember(phone.user.id);
  await phone.runInApp((app) => app.engine.refreshHerdList());
}

async function removeMember({ model, testServer, herd }, { user }) {
  if (user.id === herd.ownerId) return;
  await deleteHelper(testServer.pool, herd.id, user);
  model.removeMember(user.id);
}

async function backUpServer({ model, testServer, herd, backups }) {
  backups.push({ rows: await backUpHerd(testServer.pool, herd.id), model: model.createBackup() });
}

async function restoreServer({ random, model, testServer, herd, backups }) {
  if (backups.length === 0) return;
  const backup = random.drawItem(backups);
  await restoreHerd(testServer.pool, herd.id, backup.rows);
  model.restoreBackup(backup.model);
}

const STEP_WEIGHTS = [
  [saveAction, 28],
  [saveAndSync, 20],
  [syncPhone, 14],
  [runLongPoll, 8],
  [resolveRefusal, 8],
  [scheduleStop, 6],
  [setClock, 6],
  [changePlan, 5],
  [deliverDelayedRequest, 3],
  [addMember, 3],
  [removeMember, 2],
  [backUpServer, 3],
  [restoreServer, 2],
];

/** Each step appears as many times as its weight. */
export const STEPS = STEP_WEIGHTS.flatMap(([step, weight]) => Array(weight).fill(step));
