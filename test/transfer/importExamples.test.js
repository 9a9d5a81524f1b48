import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keyBy } from 'es-toolkit';
import { listAnimals } from '../../src/store/queries/animals.js';
import { getReport } from '../../src/store/queries/reports.js';
import { writeCsv } from '../../src/transfer/csvWriter.js';
import { createImportHerd, listRowNumbers } from '../support/importing.js';

async function importExample(table, fileName, answers) {
  const herd = await createImportHerd();
  if (table === 'calves') await herd.importFixture('cows', 'cows-one-untagged.csv');
  const result = await herd.importFixture(table, fileName, answers);
  return { ...result, herd, recordsByTag: keyBy(await herd.listRecords(table), ({ tag }) => tag) };
}

test('cows-one-untagged.csv adds 9 cows and skips row 7', async () => {
  const { herd, skipped } = await importExample('cows', 'cows-one-untagged.csv');
  assert.equal((await herd.listRecords('cows')).length, 9);
  assert.deepEqual(skipped, [{ row: 7, reason: 'No tag.' }]);
});

test('cows-excel.csv adds 5 cows and skips the duplicate tag', async () => {
  const { added, skipped } = await importExample('cows', 'cows-excel.csv');
  assert.deepEqual(
    added.map(({ tag, birthDate }) => [tag, birthDate]),
    [
      ['007', '2019-03-04'],
      ['12a', '2014-11-30'],
      ['88', '2021-03-05'],
      ['90', undefined],
      ['91', '2018-01-01'],
    ],
  );
  assert.deepEqual(skipped, [{ row: 7, reason: 'Ear Tag # “12A” is a duplicate of row 5.' }]);
});

test('cows-excel.csv keeps a two-line note and reads "?" as no dam', async () => {
  const { recordsByTag } = await importExample('cows', 'cows-excel.csv');
  assert.equal(recordsByTag['007'].notes, 'Lame, left rear\nwatch her');
  assert.equal(recordsByTag['007'].damTag, undefined);
});

test('cows-excel.csv keeps a formula as text after export', async () => {
  const { recordsByTag } = await importExample('cows', 'cows-excel.csv');
  const table = { columns: [{ key: 'notes', label: 'Notes' }], rows: [recordsByTag[88]] };
  assert.equal(writeCsv(table), 'Notes\r\n"\'=SUM(A1:A2)"\r\n');
});

test('cows-excel.csv marks an impossible date and a year without a day', async () => {
  const { marked } = await importExample('cows', 'cows-excel.csv');
  assert.deepEqual(marked, [
    {
      row: 9,
      reason: 'DOB “2/30/21” is not a real date: February 2021 has no day 30. It is left blank.',
    },
    { row: 10, reason: 'DOB “2018” has no day, and will be saved as Jan 1, 2018.' },
  ]);
});

test('cows-semicolons.csv is read as Windows-1252 with day-first dates', async () => {
  const { added, notes } = await importExample('cows', 'cows-semicolons.csv');
  assert.deepEqual(
    added.map(({ name, birthDate }) => [name, birthDate]),
    [
      ['Niña', '2020-03-04'],
      ['Zoë', '2020-03-25'],
      ['Grandpa’s cow', '2020-04-01'],
    ],
  );
  assert.deepEqual(notes, ['Dates read day first: birth_date']);
});

test('cows-semicolons.csv answered as month-first marks the date that does not fit', async () => {
  const answers = { dateOrders: { birthDate: 'monthFirst' } };
  const { added, marked } = await importExample('cows', 'cows-semicolons.csv', answers);
  assert.deepEqual(
    added.map((cow) => cow.birthDate),
    ['2020-04-03', undefined, '2020-01-04'],
  );
  assert.deepEqual(listRowNumbers(marked), [3]);
});

test('animals-mixed.csv as cows adds both 77s and lists the bull and the steer', async () => {
  const { added, skipped } = await importExample('cows', 'animals-mixed.csv');
  assert.deepEqual(
    added.map(({ tag, status }) => `${tag} ${status}`),
    ['501 active', '77 sold', '77 active'],
  );
  assert.deepEqual(skipped, [
    { row: 5, reason: 'sex “Bull” is not a cow.' },
    { row: 6, reason: 'sex “Steer” is not a cow.' },
  ]);
});

test('animals-mixed.csv marks a damaged electronic ID and does not store it', async () => {
  const { added, marked } = await importExample('cows', 'animals-mixed.csv');
  assert.deepEqual(
    added.map((cow) => cow.electronicId),
    ['982000411220501', undefined, undefined],
  );
  assert.match(marked[0].reason, /“9.82E\+14” is an ID that the spreadsheet has damaged/);
});

test('animals-mixed.csv as bulls adds the one bull', async () => {
  const { recordsByTag } = await importExample('bulls', 'animals-mixed.csv');
  assert.deepEqual(Object.keys(recordsByTag), ['B2']);
});

test('bulls.csv adds 2 bulls and keeps the zero of a registration number', async () => {
  const { added } = await importExample('bulls', 'bulls.csv');
  assert.deepEqual(
    added.map((bull) => bull.regNumber),
    ['018800231', undefined],
  );
});

test('calves.csv gives the 205-day weights 572 and 534, estimated', async () => {
  const { herd } = await importExample('calves', 'calves.csv');
  const [{ rows }] = (await herd.runQuery(getReport, { type: 'calf-crop', season: 2025 })).tables;
  assert.equal(rows.length, 6);
  assert.deepEqual(
    rows.slice(0, 2).map((row) => Math.round(row.adjustedWeaningWeight)),
    [572, 534],
  );
  assert.match(rows[1].remarks, /estimated/);
});

test('calves.csv makes 603 and 604 twins', async () => {
  const { herd } = await importExample('calves', 'calves.csv');
  const calves = await herd.runQuery(listAnimals, { kind: 'calf' });
  assert.deepEqual(
    calves.filter(({ marks }) => marks.includes('twin')).map(({ tag }) => tag),
    ['603', '604'],
  );
});

test('calves.csv adds the missing dam, asks about 1,010 lb and marks a weight of 0', async () => {
  const { herd, marked, recordsByTag } = await importExample('calves', 'calves.csv');
  const addedDam = (await herd.listRecords('cows')).find(({ tag }) => tag === '999');
  assert.equal(recordsByTag[605].damId, addedDam.id);
  assert.deepEqual(listRowNumbers(marked), [6, 7]);
  assert.match(marked[0].reason, /1,010 lb is unusually high. Is that right\?/);
  assert.match(marked[1].reason, /BW “0”: Weight must be greater than 0/);
});

for (const [table, fileName] of [
  ['cows', 'cows-one-untagged.csv'],
  ['cows', 'cows-excel.csv'],
  ['cows', 'animals-mixed.csv'],
  ['bulls', 'bulls.csv'],
  ['calves', 'calves.csv'],
]) {
  test(`a second import of ${fileName} adds nothing`, async () => {
    const { herd } = await importExample(table, fileName);
    assert.deepEqual((await herd.importFixture(table, fileName)).added, []);
  });
}
