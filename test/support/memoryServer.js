import { groupBy, sortBy } from 'es-toolkit';
import { createId } from '../../src/herd/ids.js';
import { PULL_PAGE_SIZE } from '../../src/herd/limits.js';
import { mergeChange, SERVER_HERD_FIELDS } from '../../src/herd/merge.js';
import { findFieldErrors, findLockedFeature } from '../../src/herd/validation.js';
import { ApiError } from '../../src/sync/apiError.js';
import { toPullPage } from '../../src/sync/pullPage.js';

function createError(status, code) {
  return new ApiError({ status, code, message: code });
}

/** An unsigned JWT, since the app reads the expiry. */
export function createTestToken(userId) {
  const claims = { sub: userId, iat: 0, exp: 3600, jti: createId() };
  return `test.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.test`;
}

function findRefusalStatus(herd, userId, change, row) {
  const { table, fields } = change;
  const { plan, ownerId } = herd.rows[herd.id].fields;
  const hasServerField = SERVER_HERD_FIELDS.some((fieldName) => fieldName in fields);
  if (table === 'herds' && (userId !== ownerId || hasServerField)) return 'forbidden';
  if (table === 'members' || findLockedFeature(plan, table, fields)) return 'forbidden';
  if (!row && !change.create) return 'missing';
  const fieldErrors = findFieldErrors(table, fields, { isCreate: !row });
  return Object.keys(fieldErrors).length > 0 ? 'invalid' : undefined;
}

function getNextReceipt(herd) {
  return Math.max(herd.receipts.at(-1) + 1, Date.now());
}

function writeRow(herd, userId, change, stamp) {
  const { id, table } = change;
  const receipt = getNextReceipt(herd);
  const row = herd.rows[id];
  const lastChange =
    row?.updatedAt >= stamp ? row : { updatedAt: stamp, updatedBy: change.updatedBy ?? userId };
  herd.rows[id] = { ...lastChange, ...mergeChange(row, change, stamp), id, table, receipt };
  herd.receipts.push(receipt);
}

function decideAction(herd, userId, changes) {
  const [{ actionId, updatedAt }] = changes;
  const draft = { id: herd.id, rows: { ...herd.rows }, receipts: [...herd.receipts] };
  const stamp = Math.min(updatedAt, getNextReceipt(herd));
  for (const change of changes) {
    const status = findRefusalStatus(draft, userId, change, draft.rows[change.id]);
    if (status) return { actionId, status, message: status };
    writeRow(draft, userId, change, stamp);
  }
  Object.assign(herd, draft);
  return { actionId, status: 'accepted', stamp, receipt: herd.receipts.at(-1) };
}

/** An in-memory stand-in for the server. `api` has the login and the two sync calls. */
export function createMemoryServer({ password }) {
  const users = [];
  const herds = new Map();
  const userIdsByToken = new Map();

  function addUser() {
    const id = createId();
    users.push({ id, email: `${id}@calfside.test`, name: 'User' });
    return users.at(-1);
  }

  function addHerd({ owner = addUser(), plan = 'premier' } = {}) {
    const id = createId();
    const fields = { name: 'Herd', plan, ownerId: owner.id };
    herds.set(id, { id, memberIds: [owner.id], rows: {}, receipts: [0], verdicts: {} });
    writeRow(herds.get(id), owner.id, { id, table: 'herds', fields, create: true }, Date.now());
    return { owner, herd: { ...fields, id } };
  }

  function addHelper(herd) {
    const helper = addUser();
    herds.get(herd.id).memberIds.push(helper.id);
    return helper;
  }

  function authorizeRequest({ herdId, lastReceipt = 0 }, { accessToken } = {}) {
    const userId = userIdsByToken.get(accessToken);
    if (!userId) throw createError(401, 'unauthorized');
    const ownHerds = [...herds.values()].filter((herd) => herd.memberIds.includes(userId));
    if (!herdId && ownHerds.length > 1) throw createError(400, 'herd_required');
    const herd = ownHerds.find(({ id }) => !herdId || id === herdId);
    if (!herd) throw createError(403, 'not_member');
    if (!herd.receipts.includes(lastReceipt)) throw createError(409, 'reset');
    return { herd, userId };
  }

  async function logIn(credentials) {
    const user = users.find(({ email }) => email === credentials.email);
    if (!user || credentials.password !== password) throw createError(401, 'wrong_password');
    const accessToken = createTestToken(user.id);
    userIdsByToken.set(accessToken, user.id);
    return { user, accessToken, refreshToken: createTestToken(user.id) };
  }

  async function pushChanges(parameters, options) {
    const { herd, userId } = authorizeRequest(parameters, options);
    const actions = Object.entries(groupBy(parameters.changes, (change) => change.actionId));
    for (const [actionId, changes] of actions) {
      herd.verdicts[actionId] ??= decideAction(herd, userId, changes);
    }
    return {
      verdicts: actions.map(([actionId]) => herd.verdicts[actionId]),
      serverTime: Date.now(),
    };
  }

  async function pullRecords(parameters, options) {
    const { herd } = authorizeRequest(parameters, options);
    const { since = 0, limit = PULL_PAGE_SIZE } = parameters;
    const rows = sortBy(Object.values(herd.rows), ['receipt']).filter((row) => row.receipt > since);
    const records = rows.slice(0, limit);
    return toPullPage({
      records,
      since: records.at(-1)?.receipt ?? since,
      hasMore: rows.length > limit,
      lastReceipt: rows.length > limit ? rows.at(-1).receipt : undefined,
      remainingCount: rows.length - records.length,
      serverTime: Date.now(),
    });
  }

  return { api: { logIn, pushChanges, pullRecords }, addUser, addHerd, addHelper };
}
