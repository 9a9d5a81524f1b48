import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createLocalHerd } from '../../dev/localHerd.js';
import { ApiError, createUnreachableError } from '../../src/sync/apiError.js';
import { getRetryDelayMs } from '../../src/sync/retryDelay.js';
import { createSyncScheduler } from '../../src/sync/syncScheduler.js';

const TICK_MS = 500;
const MINUTE_MS = 60_000;

/** A scheduler on mock timers, with the least jitter. `syncTimes` is when each sync started. */
async function createScheduler(context, { syncAllHerds, waitForChanges } = {}) {
  const { store, herdId } = await createLocalHerd();
  context.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  context.mock.method(Math, 'random', () => 0);
  const syncTimes = [];
  const reportedErrors = [];
  const status = {};
  const scheduler = createSyncScheduler({
    store,
    client: { callApi: () => waitForChanges?.(herdId) ?? new Promise(() => {}) },
    engine: {
      async syncAllHerds() {
        syncTimes.push(Date.now());
        await syncAllHerds?.(syncTimes.length);
      },
    },
    onStatus: (update) => Object.assign(status, update),
    onError: (error) => reportedErrors.push(error),
  });

  async function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      await flushPromises();
      context.mock.timers.tick(TICK_MS);
    }
    await flushPromises();
  }

  return { scheduler, syncTimes, status, reportedErrors, advanceTime };
}

function failAlways(error) {
  return () => Promise.reject(error);
}

function failOnce(error) {
  return (attempt) => attempt === 1 && Promise.reject(error);
}

test('jitter spreads a delay over its upper half', () => {
  assert.deepEqual([getRetryDelayMs(3, () => 0), getRetryDelayMs(3, () => 1)], [2500, 5000]);
});

test('retries back off to a fixed maximum', async (context) => {
  const { scheduler, syncTimes, advanceTime } = await createScheduler(context, {
    syncAllHerds: failAlways(createUnreachableError()),
  });
  await scheduler.resume();
  await advanceTime(90_000);
  assert.deepEqual(syncTimes, [0, 500, 1500, 4000, 9000, 24_000, 54_000, 84_000]);
});

for (const [connection, error] of [
  ['offline', createUnreachableError()],
  ['failing', new ApiError({ status: 500, code: 'server_error' })],
]) {
  test(`the error ${error.code} shows as ${connection} until a retry succeeds`, async (context) => {
    const { scheduler, status, advanceTime } = await createScheduler(context, {
      syncAllHerds: failOnce(error),
    });
    await scheduler.resume();
    assert.deepEqual(status, { connection, isSyncing: false });
    await advanceTime(TICK_MS);
    assert.equal(status.connection, 'online');
  });
}

test('an error that is not from the API is reported', async (context) => {
  const error = new Error('disk full');
  const { scheduler, reportedErrors } = await createScheduler(context, {
    syncAllHerds: failOnce(error),
  });
  await scheduler.requestSync();
  assert.deepEqual(reportedErrors, [error]);
});

test('Retry-After holds back every trigger', async (context) => {
  const { scheduler, syncTimes, advanceTime } = await createScheduler(context, {
    syncAllHerds: failOnce(new ApiError({ status: 429, retryAfterMs: 30_000 })),
  });
  await scheduler.resume();
  await advanceTime(10_000);
  await scheduler.requestSync();
  scheduler.pause();
  await scheduler.resume();
  await advanceTime(MINUTE_MS);
  assert.deepEqual(syncTimes, [0, 30_500]);
});

test('a Retry-After of days is cut to 15 minutes', async (context) => {
  const { scheduler, syncTimes, advanceTime } = await createScheduler(context, {
    syncAllHerds: failOnce(createUnreachableError({ retryAfterMs: 10_000 * MINUTE_MS })),
  });
  await scheduler.resume();
  await advanceTime(16 * MINUTE_MS);
  assert.deepEqual(syncTimes, [0, 15 * MINUTE_MS + 500]);
});

test('nothing is retried while a sign-in is required', async (context) => {
  const { scheduler, syncTimes, status, advanceTime } = await createScheduler(context, {
    syncAllHerds: failAlways(new ApiError({ code: 'sign_in_required' })),
  });
  await scheduler.resume();
  await advanceTime(5 * MINUTE_MS);
  assert.deepEqual([status.connection, syncTimes], ['signInRequired', [0]]);
});

test('nothing is retried in the background', async (context) => {
  const { scheduler, syncTimes, advanceTime } = await createScheduler(context, {
    syncAllHerds: failAlways(createUnreachableError()),
  });
  await scheduler.resume();
  scheduler.pause();
  await advanceTime(5 * MINUTE_MS);
  assert.deepEqual(syncTimes, [0]);
});

test('requests during a sync cause exactly one more', async (context) => {
  const { scheduler, syncTimes } = await createScheduler(context);
  await Promise.all([scheduler.resume(), scheduler.requestSync(), scheduler.requestSync()]);
  assert.equal(syncTimes.length, 2);
});

for (const [name, pollCount] of [
  ['requestPush', 1],
  ['requestSync', 2],
]) {
  test(`${name} during a long poll leaves the poll count at ${pollCount}`, async (context) => {
    const waitForChanges = context.mock.fn();
    const { scheduler, advanceTime } = await createScheduler(context, { waitForChanges });
    await scheduler.resume();
    await advanceTime(TICK_MS);
    await scheduler[name]();
    await advanceTime(TICK_MS);
    assert.equal(waitForChanges.mock.callCount(), pollCount);
  });
}

const FAULTY_LONG_POLLS = {
  'always fails': failAlways(createUnreachableError()),
  'always ends at once': async () => ({ changedHerdIds: [], pages: {} }),
  'reports a change that no sync finds': async (herdId) => ({
    changedHerdIds: [herdId],
    pages: {},
  }),
};

for (const [description, waitForChanges] of Object.entries(FAULTY_LONG_POLLS)) {
  test(`a long poll that ${description} backs off to periodic syncs`, async (context) => {
    const { scheduler, syncTimes, status, advanceTime } = await createScheduler(context, {
      waitForChanges,
    });
    await scheduler.resume();
    await advanceTime(MINUTE_MS);
    assert.deepEqual(
      syncTimes.filter((time) => time > 0),
      [500, 1500, 4000, 9000, 24_000, 54_000],
    );
    assert.equal(status.connection, 'online');
  });
}
