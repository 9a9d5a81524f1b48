import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { addDays } from '../../src/herd/dates.js';
import {
  describeEventWithdrawal,
  getLatestWithdrawalEnd,
  isUnderWithdrawal,
} from '../../src/herd/health.js';
import { createId } from '../../src/herd/ids.js';
import { saveBull } from '../../src/store/commands/bulls.js';
import { deleteHealthEvent, saveHealthEvent } from '../../src/store/commands/healthEvents.js';
import { promoteCalf } from '../../src/store/commands/promotions.js';
import { getAnimal } from '../../src/store/queries/animals.js';
import {
  listAnimalHealthEvents,
  listRecentTreatments,
} from '../../src/store/queries/healthEvents.js';
import { buildBull, buildCalf, buildCow, buildHerdView, buildRecord } from '../support/records.js';

const TODAY = '2026-02-08';
const TREATMENT = { date: '2026-02-01', type: 'treatment', product: 'LA-200', withdrawalDays: 28 };
const WITHDRAWAL_END = '2026-03-01';

const cow = buildCow('101');
const bull = buildBull('B4');
const calf = buildCalf(cow, { tag: '501' });

function buildTreatment(animal, fields) {
  return buildRecord('healthEvents', { ...TREATMENT, animalId: animal.id, ...fields });
}

function createHerd(events = [], plan = 'premier') {
  return createLocalHerd({ plan, records: [cow, bull, calf, ...events], today: TODAY });
}

function addEvent(herd, animal, fields) {
  const values = buildTreatment(animal, fields).fields;
  return herd.runCommand(saveHealthEvent, { id: createId(), values });
}

async function getWithdrawalEnd(herd, animal) {
  return (await herd.runQuery(getAnimal, animal)).withdrawalEnd;
}

describe('describeEventWithdrawal', () => {
  const cases = [
    [28, WITHDRAWAL_END, '28 days, ends Mar 1, 2026'],
    [28, '2026-03-02', '28 days, ended Mar 1, 2026'],
    [0, TODAY, 'None'],
    [null, TODAY, 'Not known'],
  ];
  for (const [withdrawalDays, day, expected] of cases) {
    test(`${withdrawalDays} days on ${day} reads "${expected}"`, () => {
      assert.equal(describeEventWithdrawal({ ...TREATMENT, withdrawalDays }, day), expected);
    });
  }
});

test('an animal is under withdrawal exactly when one of its events is', () => {
  const doseArbitrary = fc.record({ ageDays: fc.nat(90), withdrawalDays: fc.option(fc.nat(90)) });
  const property = fc.property(fc.array(doseArbitrary), (doses) => {
    const events = doses.map(({ ageDays, withdrawalDays }) =>
      buildTreatment(cow, { date: addDays(TODAY, -ageDays), withdrawalDays }),
    );
    const expected = doses.some(
      (dose) => dose.withdrawalDays > 0 && dose.withdrawalDays >= dose.ageDays,
    );
    const withdrawalEnd = getLatestWithdrawalEnd(buildHerdView([cow, ...events]), cow);
    assert.equal(isUnderWithdrawal(withdrawalEnd, TODAY), expected);
  });
  fc.assert(property, { seed: 1 });
});

describe('saveHealthEvent', () => {
  for (const [kind, animal] of Object.entries({ cow, bull, calf })) {
    test(`puts a ${kind} under withdrawal`, async () => {
      const herd = await createHerd();
      await addEvent(herd, animal);
      assert.equal(await getWithdrawalEnd(herd, animal), WITHDRAWAL_END);
    });
  }

  const invalidCases = [
    ['no animal', { animalId: null }, /Animal is required/],
    ['a treatment with no product', { product: ' ' }, /Product is required/],
    ['a future date', { date: '2026-02-09' }, /cannot be in the future/],
    ['a date before birth', { date: '2025-02-28' }, /before the animal was born/],
    ['negative withdrawal days', { withdrawalDays: '-1' }, /whole number from 0/],
  ];
  for (const [title, fields, expectedMessage] of invalidCases) {
    test(`refuses ${title}`, async () => {
      await assert.rejects(addEvent(await createHerd(), calf, fields), expectedMessage);
    });
  }

  test('accepts an injury with no product', async () => {
    const { result } = await addEvent(await createHerd(), cow, { type: 'injury', product: '' });
    assert.equal(result.type, 'injury');
  });

  for (const plan of ['basic', 'plus']) {
    test(`is locked on ${plan}`, async () => {
      await assert.rejects(addEvent(await createHerd([], plan), cow), { feature: 'health' });
    });
  }
});

test('deleting the event ends the withdrawal', async () => {
  const event = buildTreatment(cow);
  const herd = await createHerd([event]);
  await herd.runCommand(deleteHealthEvent, event);
  assert.equal(await getWithdrawalEnd(herd, cow), null);
});

test('selling a bull under withdrawal requires confirmation', async () => {
  const herd = await createHerd([buildTreatment(bull)]);
  await assert.rejects(
    herd.runCommand(saveBull, { id: bull.id, values: { status: 'sold' } }),
    ({ question }) => question.title === 'Withdrawal until Mar 1, 2026',
  );
});

test('a promoted heifer keeps her withdrawal', async () => {
  const herd = await createHerd([buildTreatment(calf)]);
  const { result: promotedCow } = await herd.runCommand(promoteCalf, { id: calf.id });
  assert.equal(await getWithdrawalEnd(herd, promotedCow), WITHDRAWAL_END);
});

test('recent treatments hold the latest undeleted dose of each product', async () => {
  const herd = await createHerd([
    buildTreatment(cow, { dose: '40 mL' }),
    buildTreatment(cow, { product: 'Draxxin', dose: '12 mL' }),
    buildTreatment(cow, { dose: '55 mL' }),
    buildTreatment(cow, { dose: '550 mL', deleted: true }),
  ]);
  const treatments = await herd.runQuery(listRecentTreatments);
  assert.deepEqual(
    treatments.map(({ product, dose }) => `${product} ${dose}`),
    ['LA-200 55 mL', 'Draxxin 12 mL'],
  );
});

describe('after a downgrade', () => {
  const event = buildTreatment(cow);

  test('events stay readable with their withdrawal', async () => {
    const herd = await createHerd([event], 'basic');
    const [listedEvent] = await herd.runQuery(listAnimalHealthEvents, { animalId: cow.id });
    assert.equal(listedEvent.isUnderWithdrawal, true);
  });

  test('an event cannot be deleted', async () => {
    const herd = await createHerd([event], 'plus');
    await assert.rejects(herd.runCommand(deleteHealthEvent, event), { feature: 'health' });
  });
});
