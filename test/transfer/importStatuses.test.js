import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importIntoEmptyHerd } from '../support/importing.js';

/** Each case is `[headers, cells, expected status, expected date left, whether the row is marked]`. */
const COW_CASES = [
  ['Sale Date,Death Date', ',1/5/2023', 'dead', '2023-01-05', false],
  ['Sale Date,Death Date', '1/5/2023,', 'sold', '2023-01-05', false],
  ['Sold,Culled', ',1/5/2023', 'culled', '2023-01-05', false],
  ['Status,Cull Date,Sale Date', 'Sold,1/5/2023,2/5/2023', 'sold', '2023-02-05', false],
  ['Disposal Date,Disposal Reason', '1/5/2023,Died - lightning', 'dead', '2023-01-05', true],
  ['Disposal Date', '1/5/2023', 'sold', '2023-01-05', true],
  ['Status Date', '1/5/2023', 'active', undefined, true],
  ['Status,Sale Date', 'Active,1/5/2023', 'active', undefined, true],
  ['Status', 'Sold (open)', 'sold', undefined, true],
  ['Preg check,Date Sold', 'Open,1/5/2023', 'sold', '2023-01-05', false],
  ['Sold?', 'Y', 'sold', undefined, false],
  ['Preg?', 'Y', 'pregnant', undefined, false],
  ['Preg?', 'N', 'open', undefined, false],
  ['Active', 'Yes', 'active', undefined, false],
  ['Notes', 'Sold 10/5/24', 'sold', undefined, true],
  ['Notes', 'sold her calf', 'active', undefined, false],
  ['Notes', 'Dead calf 2024', 'active', undefined, false],
  ['Notes', 'cull in fall', 'active', undefined, false],
];

for (const [headers, cells, ...expected] of COW_CASES) {
  test(`a cow with "${cells}" under "${headers}" is ${expected[0]}`, async () => {
    const { added, marked } = await importIntoEmptyHerd('cows', `Tag,${headers}\n101,${cells}`);
    assert.deepEqual([added[0].status, added[0].statusDate, marked.length > 0], expected);
  });
}

async function importCalf(header, cell) {
  const content = `Dam,Sex,Born,${header}\n101,B,3/1/2025,${cell}`;
  return (await importIntoEmptyHerd('calves', content)).added[0];
}

for (const [header, cell, expectedStatus] of [
  ['Notes', 'born dead', 'stillborn'],
  ['Notes', 'Died of scours', 'died'],
  ['Notes', 'dam died', 'alive'],
  ['Stillborn', 'X', 'stillborn'],
  ['Alive?', 'N', 'died'],
  ['Date died', '4/1/2025', 'died'],
]) {
  test(`a calf with "${cell}" under "${header}" has status ${expectedStatus}`, async () => {
    assert.equal((await importCalf(header, cell)).status, expectedStatus);
  });
}

test('DEAD in place of a calf’s tag is its status and not its tag', async () => {
  const { tag, status } = await importCalf('Calf tag', 'DEAD');
  assert.deepEqual({ tag, status }, { tag: undefined, status: 'died' });
});
