import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createImportHerd, importIntoEmptyHerd, listRowNumbers } from '../support/importing.js';

function importCalf(headers, cells) {
  return importIntoEmptyHerd('calves', `Dam,Sex,Born,${headers}\n101,H,3/1/2024,${cells}`);
}

for (const [header, cell, expectedBirthDate] of [
  ['Cow DOB', '2/10/2023', '2023-02-10'],
  ['Age of dam', '2', '2023-03-02'],
  ['Cow DOB', '2/10/2026', undefined],
]) {
  test(`a dam added with "${cell}" under "${header}" has birth date ${expectedBirthDate}`, async () => {
    const herd = await createImportHerd();
    await herd.importCsv('calves', `Cow,${header},Calf DOB,Sex\n101,${cell},3/1/2025,H`);
    const [dam] = await herd.listRecords('cows');
    assert.equal(dam.birthDate, expectedBirthDate);
  });
}

test('a calving list imported as cows gives them none of their calves’ data', async () => {
  const content = 'Cow #,Breed,Calf #,Birth Date,Sex,Sire\n101,Angus,601,3/1/2026,B,Rito';
  const { added } = await importIntoEmptyHerd('cows', content);
  assert.deepEqual(added, [{ tag: '101', breed: 'Angus', status: 'active' }]);
});

for (const totalsRow of ['Average age,9', 'Number of cows,1', 'North Total,1', 'Total open,0']) {
  test(`the row "${totalsRow}" is not a cow`, async () => {
    const { added } = await importIntoEmptyHerd('cows', `Tag,Age\n101,9\n${totalsRow}`);
    assert.deepEqual(added, [{ tag: '101', status: 'active' }]);
  });
}

test('a row is marked where a second list beside the first has an animal', async () => {
  const content = 'Tag,Breed,,Tag,Breed\n1,Angus,,21,Angus\n2,Angus,,,';
  const { marked } = await importIntoEmptyHerd('cows', content);
  assert.deepEqual(listRowNumbers(marked), [2]);
});

test('in a list of sires, Sire Name is the bull’s name', async () => {
  const { added } = await importIntoEmptyHerd('bulls', 'Sire Code,Sire Name\n7AN320,North Fork');
  assert.equal(added[0].name, 'North Fork');
});

test('the fuller of two sire columns is imported', async () => {
  const content = 'Tag,Sire Name,Sire Tag\n1,Tank,B9\n2,,B7';
  const { added } = await importIntoEmptyHerd('cows', content);
  assert.deepEqual(
    added.map((cow) => cow.sireName),
    ['B9', 'B7'],
  );
});

for (const cell of ['3/15', '15-Mar', 'March 15']) {
  test(`a birth date of "${cell}" takes the year of its row`, async () => {
    const content = `Year,Cow,Calving Date,Sex\n2024,101,${cell},B`;
    const { added } = await importIntoEmptyHerd('calves', content);
    assert.equal(added[0].birthDate, '2024-03-15');
  });
}

test('two digits under a year header are a year', async () => {
  const { added } = await importIntoEmptyHerd('cows', 'Tag,Birth Yr\n101,19');
  assert.equal(added[0].birthDate, '2019-01-01');
});

for (const [headers, cells] of [
  ['Age (days),Weight', '365,850'],
  ['400 Day Date,400 Day Wt', '3/1/2025,850'],
  ['yearling_age_d,yearling_wt', '365,850'],
  ['Days to yearling,YW', '365,850'],
]) {
  test(`"${headers}" is a yearling weighing`, async () => {
    const [calf] = (await importCalf(headers, cells)).added;
    assert.deepEqual([calf.yearlingDate, calf.yearlingWeight], ['2025-03-01', 850]);
  });
}

test('a weaning date with the wrong year is marked', async () => {
  const { marked } = await importCalf('Wean date,WW', '10/1/2025,550');
  assert.match(marked[0].reason, /Wean date “10\/1\/2025” makes the calf 579 days old at weaning/);
});

test('sex codes are read by the legend in their header', async () => {
  const content = 'Dam,Born,Sex (1=heifer 2=bull)\n101,3/1/2025,2';
  const { added } = await importIntoEmptyHerd('calves', content);
  assert.equal(added[0].sex, 'bull');
});

test('a sire of 0 is left blank', async () => {
  const { added } = await importCalf('Sire', '0');
  assert.equal(added[0].sireName, undefined);
});

test('a dam of 0 is not added as a cow', async () => {
  const { skipped } = await importIntoEmptyHerd('calves', 'Dam,Sex,Born\n0,H,3/1/2025');
  assert.deepEqual(skipped, [{ row: 2, reason: 'Dam “0” stands for an unknown cow.' }]);
});
