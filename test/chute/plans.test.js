import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLANS } from '../../src/herd/plans.js';
import {
  markAnimalsDeparted,
  moveAnimals,
  treatAnimals,
} from '../../src/store/commands/bulkActions.js';
import { promoteHeifers } from '../../src/store/commands/bulkPromotion.js';
import { FeatureLockedError } from '../../src/store/errors.js';
import { createChuteHerd, TODAY, VACCINE } from '../support/chuteHerd.js';
import { buildBull, buildCalf, buildCow } from '../support/records.js';

const cow = buildCow('101');
const bull = buildBull('B1');
const calf = buildCalf(cow, { tag: '501' });

function createJobRunner(jobType, values, animal, input) {
  return async (herd) => {
    await herd.startJob(jobType, values);
    await herd.saveEntry(animal, input);
  };
}

function createBulkRunner(command, animal, values) {
  return (herd) => herd.runCommand(command, { ids: [animal.id], values });
}

const OPERATIONS = [
  ['weaning job', PLANS, createJobRunner('weaning', {}, calf, { value: '548' })],
  ['yearling job', PLANS, createJobRunner('yearling', {}, calf, { value: '800' })],
  ['pregnancy check job', PLANS, createJobRunner('pregnancyCheck', {}, cow, { result: 'open' })],
  ['AI job', PLANS, createJobRunner('ai', {}, cow)],
  ['treatment job', ['premier'], createJobRunner('treatment', VACCINE, cow)],
  [
    'weighing with a treatment',
    ['premier'],
    createJobRunner('weaning', { hasTreatment: true, ...VACCINE }, calf, { value: '548' }),
  ],
  ['selling cows', PLANS, createBulkRunner(markAnimalsDeparted, cow, { status: 'sold' })],
  ['moving cows', PLANS, createBulkRunner(moveAnimals, cow, { pasture: 'North' })],
  [
    'selling bulls',
    ['plus', 'premier'],
    createBulkRunner(markAnimalsDeparted, bull, { status: 'sold' }),
  ],
  ['promoting heifers', ['plus', 'premier'], createBulkRunner(promoteHeifers, calf, {})],
  [
    'treating calves',
    ['premier'],
    createBulkRunner(treatAnimals, calf, { date: TODAY, ...VACCINE }),
  ],
];

for (const [name, allowedPlans, runOperation] of OPERATIONS) {
  for (const plan of PLANS) {
    const isAllowed = allowedPlans.includes(plan);
    test(`${name} is ${isAllowed ? 'allowed' : 'locked'} on ${plan}`, async () => {
      const herd = await createChuteHerd([cow, bull, calf], { plan });
      if (isAllowed) await runOperation(herd);
      else await assert.rejects(runOperation(herd), FeatureLockedError);
      assert.equal((await herd.listChanges()).length > 0, isAllowed);
    });
  }
}
