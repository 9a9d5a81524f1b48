import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { createId } from '../../src/herd/ids.js';
import { deleteBull, linkSireName, saveBull } from '../../src/store/commands/bulls.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { getBullDetail, listTypedSires } from '../../src/store/queries/bulls.js';
import { getRecord } from '../../src/store/queries/records.js';
import {
  buildBreeding,
  buildBull,
  buildCalf,
  buildCow,
  buildStockedLot,
} from '../support/records.js';

const TODAY = '2026-02-08';

function addBull(herd, values, sireName) {
  return herd.runCommand(saveBull, { id: createId(), values, sireName });
}

describe('bull tags', () => {
  test('a bull cannot take the tag of a present cow', async () => {
    const herd = await createLocalHerd({ records: [buildCow('B4')] });
    await assert.rejects(addBull(herd, { tag: ' b4 ' }), /Tag B4 is already used by a cow/);
  });

  test('a cow cannot take the tag of a present bull', async () => {
    const herd = await createLocalHerd({ records: [buildBull('B4')] });
    const input = { id: createId(), values: { tag: 'B4' } };
    await assert.rejects(herd.runCommand(saveCow, input), /Tag B4 is already used by a bull/);
  });

  test('the tag of a sold bull can be reused', async () => {
    const herd = await createLocalHerd({ records: [buildBull('B4', { status: 'sold' })] });
    assert.equal((await addBull(herd, { tag: 'B4' })).result.tag, 'B4');
  });

  test('a sold bull cannot return while his tag is in use', async () => {
    const soldBull = buildBull('B4', { status: 'sold' });
    const herd = await createLocalHerd({ records: [soldBull, buildCow('B4')] });
    const input = { id: soldBull.id, values: { status: 'active' } };
    await assert.rejects(herd.runCommand(saveBull, input), /already used/);
  });
});

describe('the date a bull left', () => {
  const cases = [
    ['defaults to today', {}, { status: 'sold' }, TODAY],
    ['is the entered date', {}, { status: 'dead', statusDate: '2026-01-02' }, '2026-01-02'],
    [
      'is cleared when he returns',
      { status: 'sold', statusDate: TODAY },
      { status: 'active' },
      null,
    ],
  ];
  for (const [title, storedFields, values, expectedDate] of cases) {
    test(title, async () => {
      const bull = buildBull('B4', storedFields);
      const herd = await createLocalHerd({ records: [bull], today: TODAY });
      const { result } = await herd.runCommand(saveBull, { id: bull.id, values });
      assert.equal(result.statusDate, expectedDate);
    });
  }
});

describe('deleteBull', () => {
  const bull = buildBull('B4');

  test('deletes a bull with no calves', async () => {
    const herd = await createLocalHerd({ records: [bull] });
    await herd.runCommand(deleteBull, bull);
    assert.equal(await herd.runQuery(getBullDetail, bull), null);
  });

  test('refuses a bull with calves', async () => {
    const cow = buildCow('101');
    const herd = await createLocalHerd({
      records: [bull, cow, buildCalf(cow, { sireId: bull.id })],
    });
    await assert.rejects(herd.runCommand(deleteBull, bull), /has calves/);
  });
});

describe('linking a typed sire name', () => {
  const bull = buildBull('B4');
  const cow = buildCow('101', { sireName: 'Ridge Line' });
  const calf = buildCalf(cow, { sireName: 'ridge line' });
  const records = [
    bull,
    cow,
    calf,
    buildBreeding(cow, { sireName: 'Ridge Line' }),
    buildBreeding(cow, { sireName: 'North Fork', date: '2024-05-01' }),
    ...buildStockedLot(5, { bullLabel: 'RIDGE LINE' }),
  ];
  const linkInput = { sireName: 'Ridge Line', bullId: bull.id };

  async function listSireCounts(herd) {
    return (await herd.runQuery(listTypedSires)).map((sire) => [sire.name, sire.recordCount]);
  }

  test('spellings that differ only in case count as one name', async () => {
    assert.deepEqual(await listSireCounts(await createLocalHerd({ records })), [
      ['North Fork', 1],
      ['Ridge Line', 4],
    ]);
  });

  test('links the cows, calves, breedings and lots of that name only', async () => {
    const herd = await createLocalHerd({ records });
    await herd.runCommand(linkSireName, linkInput);
    assert.deepEqual(await listSireCounts(herd), [['North Fork', 1]]);
  });

  test('keeps the typed name on the record', async () => {
    const herd = await createLocalHerd({ records });
    await herd.runCommand(linkSireName, linkInput);
    const { sireId, sireName } = await herd.runQuery(getRecord, calf);
    assert.deepEqual([sireId, sireName], [bull.id, 'ridge line']);
  });

  test('a new bull gains the calves in the same save', async () => {
    const herd = await createLocalHerd({ records });
    const { result: newBull } = await addBull(herd, { tag: 'B5' }, 'Ridge Line');
    assert.equal((await herd.runQuery(getBullDetail, newBull)).calfCount, 1);
  });
});

describe('bull commands on each plan', () => {
  const bull = buildBull('B4');
  const commands = [
    ['adding', saveBull, { id: createId(), values: { tag: 'B5' } }],
    ['editing', saveBull, { id: bull.id, values: { name: 'Ridge Line' } }],
    ['deleting', deleteBull, bull],
    ['linking', linkSireName, { sireName: 'Ridge Line', bullId: bull.id }],
  ];
  const records = [bull, buildCow('101', { sireName: 'Ridge Line' })];

  for (const [actionName, command, input] of commands) {
    test(`${actionName} is locked on basic`, async () => {
      const herd = await createLocalHerd({ plan: 'basic', records });
      await assert.rejects(herd.runCommand(command, input), { feature: 'bulls' });
    });

    for (const plan of ['plus', 'premier']) {
      test(`${actionName} changes a record on ${plan}`, async () => {
        const herd = await createLocalHerd({ plan, records });
        assert.equal((await herd.runCommand(command, input)).undoChanges.length, 1);
      });
    }
  }
});
