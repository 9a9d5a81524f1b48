import assert from 'node:assert/strict';

// The expected behaviour of sync. It imports nothing from the app or the server, and sees only what
// users saved and which verdicts the server gave. A write is one value given to one field.

const PLAN_RANKS = { basic: 0, plus: 1, premier: 2 };
const TABLE_RANKS = { bulls: 1, healthEvents: 2 };

function getRequiredRank({ table, fields }) {
  return TABLE_RANKS[table] ?? (fields.recipId ? 1 : 0);
}

function listWrites(changes) {
  return changes.flatMap(({ id, fields, create }) =>
    Object.entries(fields).map(([fieldName, value]) => ({ id, fieldName, value, create })),
  );
}

function isSameField(write, other) {
  return write.id === other.id && write.fieldName === other.fieldName;
}

function findWrite(writes, write) {
  return writes.find((other) => isSameField(write, other) && write.value === other.value);
}

function describeWrite({ id, fieldName, value }) {
  return `${fieldName} = ${value} of record ${id}`;
}

export function createModel({ herdId, ownerId, helperIds, plan }) {
  // What a restore takes back.
  let server = {
    plan,
    memberIds: new Set([ownerId, ...helperIds]),
    recordIds: new Set([herdId]),
    verdicts: new Map(),
  };
  const savedWrites = [];
  const acceptedWrites = [];
  const discardedWrites = [];
  const refusedRecordIds = new Set();
  let hasRestored = false;

  function getExpectedStatus(userId, changes) {
    for (const change of changes) {
      if (change.id === herdId && userId !== ownerId) return 'forbidden';
      if (getRequiredRank(change) > PLAN_RANKS[server.plan]) return 'forbidden';
      if (!change.create && !server.recordIds.has(change.id)) return 'missing';
    }
    return 'accepted';
  }

  function recordVerdict(userId, changes, { status, stamp, receipt }) {
    // A row sent back after a restore is no new write, and needs no plan if it changes nothing.
    const isRestoredRow = Boolean(changes[0].stamps);
    if (!(isRestoredRow && status === 'accepted')) {
      assert.equal(status, getExpectedStatus(userId, changes), `Unexpected verdict ${status}`);
    }
    const recordIds = status === 'accepted' ? server.recordIds : refusedRecordIds;
    for (const { id } of changes) recordIds.add(id);
    if (status !== 'accepted' || isRestoredRow) return;
    const firstReceipt = receipt - changes.length + 1;
    assert.equal(stamp, Math.min(changes[0].updatedAt, firstReceipt), 'Unexpected stamp');
    for (const write of listWrites(changes)) {
      acceptedWrites.push({ ...write, stamp: write.create ? 0 : stamp });
    }
  }

  function recordPush(userId, changes, verdicts) {
    assert.ok(server.memberIds.has(userId), 'The server took a push from a removed member');
    for (const verdict of verdicts) {
      const { actionId } = verdict;
      if (server.verdicts.has(actionId)) {
        assert.deepEqual(verdict, server.verdicts.get(actionId), 'A repeat got another verdict');
      } else {
        const actionChanges = changes.filter((change) => change.actionId === actionId);
        recordVerdict(userId, actionChanges, verdict);
        server.verdicts.set(actionId, verdict);
      }
    }
  }

  /** `shownRecords` is what the phone showed just before the save. */
  function recordSave(userId, changes, shownRecords) {
    for (const write of listWrites(changes)) {
      const shownValue = shownRecords[write.id]?.[write.fieldName];
      // Only text values are unique, and so identify the write that they came from.
      const replacedValue = typeof shownValue === 'string' ? shownValue : undefined;
      savedWrites.push({ ...write, userId, replacedValue });
    }
  }

  /** A saved write may give way to a later one, but never to the one that it replaced. */
  function checkPhone(userId, shownRecords) {
    for (const write of savedWrites) {
      if (write.userId !== userId || refusedRecordIds.has(write.id)) continue;
      const shownValue = shownRecords[write.id]?.[write.fieldName];
      const isReverted = shownValue === write.replacedValue && !isRestamped(write, shownValue);
      assert.ok(shownValue !== undefined && !isReverted, `Not shown: ${describeWrite(write)}`);
    }
  }

  /** After a restore, a write whose first verdict was lost can be accepted at a later stamp. */
  function isRestamped(field, value) {
    const writes = acceptedWrites.filter(
      (write) => isSameField(write, field) && write.value === value,
    );
    return new Set(writes.map((write) => write.stamp)).size > 1;
  }

  function isRefused(write, listedWrites) {
    const isRecordDiscarded = discardedWrites.some(({ id, create }) => create && id === write.id);
    return isRecordDiscarded || Boolean(findWrite([...listedWrites, ...discardedWrites], write));
  }

  function checkSavedWrite(write, listedWrites) {
    const acceptedWrite = findWrite(acceptedWrites, write);
    assert.ok(
      acceptedWrite || isRefused(write, listedWrites),
      `Never sent: ${describeWrite(write)}`,
    );
    const replacedWrite = findWrite(acceptedWrites, { ...write, value: write.replacedValue });
    if (!replacedWrite || refusedRecordIds.has(write.id)) return;
    const message = `Stamped before the value that it replaced: ${describeWrite(write)}`;
    assert.ok(acceptedWrite.stamp > replacedWrite.stamp, message);
  }

  /** The greatest stamp wins. Of equal stamps the first to arrive wins, which a restore reopens. */
  function checkField(field, serverRecords, listedWrites) {
    const writes = acceptedWrites.filter((write) => isSameField(write, field));
    const greatestStamp = Math.max(...writes.map((write) => write.stamp));
    const latestWrites = writes.filter((write) => write.stamp === greatestStamp);
    const serverValue = serverRecords[field.id]?.[field.fieldName];
    const isKept = hasRestored
      ? latestWrites.some((write) => write.value === serverValue || isRefused(write, listedWrites))
      : latestWrites[0].value === serverValue;
    assert.ok(isKept, `Lost: ${describeWrite(latestWrites[0])}; the server has ${serverValue}`);
  }

  /** `listedChanges` are the changes of every action that a phone lists as refused. */
  function checkOutcome(serverRecords, listedChanges) {
    const listedWrites = listWrites(listedChanges);
    for (const write of savedWrites) checkSavedWrite(write, listedWrites);
    for (const write of acceptedWrites) checkField(write, serverRecords, listedWrites);
    for (const write of savedWrites.filter((saved) => !findWrite(acceptedWrites, saved))) {
      const serverValue = serverRecords[write.id]?.[write.fieldName];
      assert.notEqual(serverValue, write.value, `Refused but stored: ${describeWrite(write)}`);
    }
  }

  return {
    recordSave,
    recordPush,
    recordDiscard: (changes) => discardedWrites.push(...listWrites(changes)),
    setPlan: (newPlan) => Object.assign(server, { plan: newPlan }),
    isMember: (userId) => server.memberIds.has(userId),
    addMember: (userId) => server.memberIds.add(userId),
    removeMember: (userId) => server.memberIds.delete(userId),
    createBackup: () => structuredClone(server),
    restoreBackup(backup) {
      server = structuredClone(backup);
      hasRestored = true;
    },
    checkPhone,
    checkOutcome,
  };
}
