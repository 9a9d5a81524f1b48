import { mergeChange, SERVER_HERD_FIELDS } from '../../src/herd/merge.js';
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

/**
 * Returns `{ status, message }` for the first of an action's well-formed `changes` that is refused,
 * or undefined.
 */
export function findRefusal(changes, writer, role) {
  const stagedRows = new Map();
  for (const change of changes) {
    const row = stagedRows.get(change.id) ?? writer.getRow(change.id);
    const refusal =
      findPermissionRefusal(change, { herdId: writer.herdId, plan: writer.plan, role }) ??
      findContentRefusal(change, row);
    if (refusal) return refusal;
    const { fields, stamps } = mergeChange(row, change, writer.getStamp(changes[0].updatedAt));
    const sizeError = findSizeError(fields);
    if (sizeError) return createRefusal('invalid', sizeError);
    stagedRows.set(change.id, { table: change.table, fields, stamps });
  }
  return undefined;
}
