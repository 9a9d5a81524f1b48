import { MAX_RECORD_CHARACTERS } from '../../src/herd/limits.js';
import { SERVER_HERD_FIELDS } from '../../src/herd/merge.js';
import { describeLockedFeature } from '../../src/herd/plans.js';
import { findFieldErrors, findLockedFeature } from '../../src/herd/validation.js';
import { findDepthError, findSizeError } from '../recordLimits.js';
import { changeSchema } from './syncSchemas.js';

function createRefusal(status, message) {
  return { status, message };
}

/** Returns `{ status, message }` if one of an action's `changes` is malformed, or undefined. */
export function findShapeRefusal(changes) {
  for (const change of changes) {
    const issue = change.isMalformed && changeSchema.safeParse(change).error.issues[0];
    if (issue) return createRefusal('invalid', `${issue.path[0]}: ${issue.message}`);
    const depthError = findDepthError(change.fields);
    if (depthError) return createRefusal('invalid', depthError);
  }
  return undefined;
}

function findPermissionRefusal({ id, table, fields }, { herdId, plan, role }) {
  if (table === 'members') {
    return createRefusal('forbidden', 'The crew cannot be changed by syncing');
  }
  if (table === 'herds') {
    if (id !== herdId || SERVER_HERD_FIELDS.some((fieldName) => fieldName in fields)) {
      return createRefusal('forbidden', 'The plan and the owner cannot be changed by syncing');
    }
    if (role !== 'owner') {
      return createRefusal('forbidden', 'Only the owner can change the herd’s settings');
    }
  }
  const lockedFeature = findLockedFeature(plan, table, fields);
  return lockedFeature && createRefusal('forbidden', describeLockedFeature(lockedFeature));
}

function findContentRefusal({ table, fields, create }, row) {
  if (!create && !row) {
    return createRefusal('missing', 'The record that this changes was never saved');
  }
  if (row && row.table !== table) {
    return createRefusal('invalid', `id belongs to table ${row.table}, not ${table}`);
  }
  const [message] = Object.values(findFieldErrors(table, fields, { isCreate: !row }));
  return message && createRefusal('invalid', message);
}

function findSizeRefusal({ row, body }) {
  // The body holds the fields, so they need measuring only when it is too long.
  const message = body.length > MAX_RECORD_CHARACTERS ? findSizeError(row.fields) : undefined;
  return message && createRefusal('invalid', message);
}

/** Returns `{ status, message }` for the first of a draft's `writes` that is refused, or undefined. */
export function findRefusal(writes, { herdId, plan }, role) {
  for (const write of writes) {
    const refusal =
      findPermissionRefusal(write.change, { herdId, plan, role }) ??
      findContentRefusal(write.change, write.previousRow) ??
      findSizeRefusal(write);
    if (refusal) return refusal;
  }
  return undefined;
}
