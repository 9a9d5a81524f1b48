import { createId } from '../../src/herd/ids.js';
import { createHttpApi } from '../../src/sync/httpApi.js';

/** One action in wire format, from `[{ id, table, fields, create? }]`. */
export function buildAction(changes, updatedAt = Date.now()) {
  const actionId = createId();
  return changes.map((change) => ({ actionId, updatedAt, ...change }));
}

export function buildCreateAction(...records) {
  return buildAction(records.map((record) => ({ ...record, create: true })));
}

export function buildEditAction({ id, table }, fields, updatedAt) {
  return buildAction([{ id, table, fields }], updatedAt);
}

/** Makes the sync calls directly, with no phone in between. */
export function createSyncClient(api, { accessToken }, herdId) {
  function callApi(name, parameters) {
    return api[name]({ herdId, ...parameters }, { accessToken });
  }

  /** Returns the verdicts. */
  async function pushActions(...actions) {
    return (await callApi('pushChanges', { changes: actions.flat() })).verdicts;
  }

  /** Returns the reply with its `records` parsed. */
  async function pullPage(parameters) {
    const { recordsJson, ...page } = await callApi('pullRecords', parameters);
    return { ...page, records: JSON.parse(recordsJson) };
  }

  async function pullRow(id) {
    return (await pullPage()).records.find((row) => row.id === id);
  }

  return { callApi, pushActions, pullPage, pullRow };
}

export function listStatuses(verdicts) {
  return verdicts.map((verdict) => verdict.status);
}

export async function signInClient(testServer, user, herd) {
  return createSyncClient(createHttpApi(testServer.url), await testServer.signIn(user), herd?.id);
}

/** Creates a herd with the `options` of `addHerd`, and a client for its owner. */
export async function openHerdClient(testServer, options) {
  const { owner, herd } = await testServer.addHerd(options);
  return { owner, herd, client: await signInClient(testServer, owner, herd) };
}
