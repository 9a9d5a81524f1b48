import { describeLockedFeature } from '../../src/herd/plans.js';
import { findFieldErrors, findLockedFeature } from '../../src/herd/validation.js';
import { ID_PATTERN } from '../schemas.js';

const NAME_PATTERN = /^[a-zA-Z][a-zA-Z0-9_]{0,62}$/;
const SERVER_HERD_FIELDS = ['plan', 'ownerId', 'createdAt', 'deleted'];

function refuse(status, message) {
  return { status, message };
}

function findShapeRefusal({ id, table, fields }) {
  if (!ID_PATTERN.test(id)) return refuse('invalid', 'id must be a lower-case UUID');
  if (![table, ...Object.keys(fields)].every((name) => NAME_PATTERN.test(name))) {
    return refuse('invalid', 'table and field names must be identifiers');
  }
  return undefined;
}

function findPermissionRefusal({ id, table, fields }, { herdId, plan, role }) {
  if (table === 'members') return refuse('forbidden', 'The crew cannot be changed by syncing');
  if (table === 'herds') {
    if (id !== herdId || SERVER_HERD_FIELDS.some((fieldName) => fieldName in fields)) {
      return refuse('forbidden', 'The plan and the owner cannot be changed by syncing');
    }
    if (role !== 'owner')
      return refuse('forbidden', 'Only the owner can change the herd’s settings');
  }
  const lockedFeature = findLockedFeature(plan, table, fields);
  return lockedFeature && refuse('forbidden', describeLockedFeature(lockedFeature));
}

function findContentRefusal({ table, fields, create }, existingTable) {
  if (!create && !existingTable)
    return refuse('missing', 'The record that this changes was never saved');
  if (existingTable && existingTable !== table) {
    return refuse('invalid', `id belongs to table ${existingTable}, not ${table}`);
  }
  const [message] = Object.values(findFieldErrors(table, fields, { isCreate: create }));
  return message && refuse('invalid', message);
}

/** Returns `{ status, message }` for the first change of an action that is refused, or undefined. */
export function findRefusal(changes, writer, role) {
  const createdTables = new Map();
  for (const change of changes) {
    const existingTable = writer.getRow(change.id)?.table ?? createdTables.get(change.id);
    const refusal =
      findShapeRefusal(change) ??
      findPermissionRefusal(change, { herdId: writer.herdId, plan: writer.plan, role }) ??
      findContentRefusal(change, existingTable);
    if (refusal) return refusal;
    createdTables.set(change.id, change.table);
  }
  return undefined;
}
