import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { createId } from '../../src/herd/ids.js';
import { deleteCow, saveCow } from '../../src/store/commands/cows.js';
import { getAnimal } from '../../src/store/queries/animals.js';
import { buildBull, buildCalf, buildCow, buildRecord } from '../support/records.js';
import { assertFieldErrors, assertQuestion } from './commandAssertions.js';

const TODAY = '2026-03-01';
const cow = buildCow('10A');
const soldCow = buildCow('10A', { status: 'sold', statusDate: '2025-11-01', statusReason: 'Age' });
const DUPLICATE_TAG_ERRORS = { tag: 'Tag 10A is already used by a cow in this herd' };

async function runSaveCow(records, values, id = createId()) {
  const { runCommand } = await createLocalHerd({ records, today: TODAY });
  return (await runCommand(saveCow, { id, values })).result;
}

test('a blank tag is refused', async () => {
  await assertFieldErrors(runSaveCow([], { tag: '  ' }), { tag: 'Tag is required' });
});

test('a duplicate tag is refused, ignoring case and spaces', async () => {
  await assertFieldErrors(runSaveCow([cow], { tag: ' 10a ' }), DUPLICATE_TAG_ERRORS);
});

test('the tag of a bull is refused', async () => {
  await assertFieldErrors(runSaveCow([buildBull('B4')], { tag: 'B4' }), {
    tag: 'Tag B4 is already used by a bull in this herd',
  });
});

test('the tag of a sold cow can be reused', async () => {
  assert.equal((await runSaveCow([soldCow], { tag: '10A' })).tag, '10A');
});

test('a sold cow cannot return while her tag is in use', async () => {
  await assertFieldErrors(
    runSaveCow([cow, soldCow], { status: 'active' }, soldCow.id),
    DUPLICATE_TAG_ERRORS,
  );
});

test('a deleted cow cannot be restored while her tag is in use', async () => {
  const deletedCow = buildCow('10A', { deleted: true });
  await assertFieldErrors(runSaveCow([cow, deletedCow], {}, deletedCow.id), DUPLICATE_TAG_ERRORS);
});

test('a tag that differs only in leading zeros needs confirmation', async () => {
  await assertQuestion(runSaveCow([buildCow('007')], { tag: '7' }), 'There is already a cow 007');
});

test('a future birth date is refused', async () => {
  await assertFieldErrors(runSaveCow([], { tag: '1', birthDate: '2026-03-02' }), {
    birthDate: 'Birth date cannot be in the future',
  });
});

test('a birth date after that of her calf is refused', async () => {
  await assertFieldErrors(runSaveCow([cow, buildCalf(cow)], { birthDate: '2025-06-01' }, cow.id), {
    birthDate: 'She must be born before her calves',
  });
});

test('the departure date defaults to today', async () => {
  assert.equal((await runSaveCow([cow], { status: 'culled' }, cow.id)).statusDate, TODAY);
});

test('an entered departure date is kept', async () => {
  const { statusDate } = await runSaveCow(
    [cow],
    { status: 'sold', statusDate: '2026-01-05' },
    cow.id,
  );
  assert.equal(statusDate, '2026-01-05');
});

test('a returning cow loses her departure date and reason', async () => {
  const { statusDate, statusReason } = await runSaveCow([soldCow], { status: 'open' }, soldCow.id);
  assert.deepEqual([statusDate, statusReason], [null, null]);
});

test('a sale during a withdrawal needs confirmation', async () => {
  const treatment = buildRecord('healthEvents', {
    animalId: cow.id,
    type: 'treatment',
    date: '2026-02-20',
    withdrawalDays: 28,
  });
  await assertQuestion(
    runSaveCow([cow, treatment], { status: 'sold' }, cow.id),
    'Withdrawal until Mar 20, 2026',
  );
});

test('a cow without calves can be deleted', async () => {
  const { runCommand, runQuery } = await createLocalHerd({ records: [cow] });
  await runCommand(deleteCow, { id: cow.id });
  assert.equal(await runQuery(getAnimal, { id: cow.id }), null);
});

for (const fieldName of ['damId', 'recipId', 'fosterId']) {
  test(`a cow that is the ${fieldName} of a calf cannot be deleted`, async () => {
    const records = [cow, soldCow, buildCalf(soldCow, { [fieldName]: cow.id })];
    const { runCommand } = await createLocalHerd({ records });
    await assert.rejects(runCommand(deleteCow, { id: cow.id }), /has calves/);
  });
}
