import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listAnimals } from '../../src/store/queries/animals.js';
import { createImportHerd, importIntoEmptyHerd, listRowNumbers } from '../support/importing.js';
import { buildBreeding, buildBull, buildCalf, buildCow } from '../support/records.js';

const DAM = buildCow('101', { birthDate: '2019-03-01' });

/** `extraHeaders` follow `Dam,Born,Sex`. */
async function importCalves({ records = [DAM], extraHeaders = '', rows, answers }) {
  const herd = await createImportHerd({ records });
  const result = await herd.importCsv(
    'calves',
    [`Dam,Born,Sex,${extraHeaders}`, ...rows].join('\n'),
    answers,
  );
  return { ...result, herd, calves: await herd.listRecords('calves') };
}

test('a cow with the tag of a bull in the herd is skipped', async () => {
  const herd = await createImportHerd({ records: [buildBull('B1')] });
  const { skipped } = await herd.importCsv('cows', 'Tag\nb1');
  assert.match(skipped[0].reason, /duplicate of a bull already in the herd/);
});

test('a sold cow with no birth date is not added twice', async () => {
  const herd = await createImportHerd();
  await herd.importCsv('cows', 'Tag,Status\n77,Sold\n77,Active');
  await herd.importCsv('cows', 'Tag,Status\n77,Sold\n77,Active');
  assert.equal((await herd.listRecords('cows')).length, 2);
});

test('a tag that differs only in leading zeros is added and marked', async () => {
  const { added, marked } = await importIntoEmptyHerd('cows', 'Tag\n007\n7');
  assert.equal(added.length, 2);
  assert.deepEqual(listRowNumbers(marked), [3]);
});

test('open and bred cows get that status', async () => {
  const herd = await createImportHerd();
  await herd.importCsv('cows', 'Tag,Status\n1,open\n2,Bred');
  const cows = await herd.runQuery(listAnimals, { kind: 'cow' });
  assert.deepEqual(
    cows.map((cow) => cow.status),
    ['open', 'pregnant'],
  );
});

test('a date under "Date sold" makes the cow sold', async () => {
  const { added } = await importIntoEmptyHerd('cows', 'Tag,Date sold\n1,11/20/2024\n2,');
  assert.deepEqual(added, [
    { tag: '1', status: 'sold', statusDate: '2024-11-20' },
    { tag: '2', status: 'active' },
  ]);
});

test('a future birth date is left blank for a cow', async () => {
  const { added, marked } = await importIntoEmptyHerd('cows', 'Tag,DOB\n1,3/4/2031');
  assert.equal(added[0].birthDate, undefined);
  assert.match(marked[0].reason, /DOB “3\/4\/2031”: Birth date cannot be in the future/);
});

test('a pasture takes the letter case that the herd already uses', async () => {
  const herd = await createImportHerd({ records: [buildCow('1', { pasture: 'North' })] });
  assert.equal((await herd.importCsv('cows', 'Tag,Pasture\n2,NORTH')).added[0].pasture, 'North');
});

test('dates that fit either order are read month-first, with a note', async () => {
  const { added, notes } = await importIntoEmptyHerd('cows', 'Tag,DOB\n1,01/03/2019');
  assert.equal(added[0].birthDate, '2019-01-03');
  assert.deepEqual(notes, ['Dates read month first: DOB']);
});

test('a herd code mapped as the dam stops at 100 calves', async () => {
  const rows = Array.from({ length: 102 }, (value, index) => `R4,3/1/2025,H,${index}`);
  const { skipped } = await importCalves({ extraHeaders: 'Tag', rows });
  assert.deepEqual(listRowNumbers(skipped), [102, 103]);
  assert.match(skipped[0].reason, /Check which column holds the dam/);
});

test('an excluded row is not added and frees its tag', async () => {
  const { added } = await importIntoEmptyHerd('cows', 'Tag,Name\n1,Ada\n1,Bea', {
    excludedRowNumbers: [2],
  });
  assert.deepEqual(
    added.map((cow) => cow.name),
    ['Bea'],
  );
});

test('a bad required value skips its calf and adds no dam', async () => {
  const rows = [',3/1/2025,H', '900,,H', '900,3/1/2025,X', '900,3/1/2031,H', '101,3/1/2018,H'];
  const { skipped, herd } = await importCalves({ rows });
  assert.deepEqual(listRowNumbers(skipped), [2, 3, 4, 5, 6]);
  assert.equal((await herd.listRecords('cows')).length, 1);
});

test('a calf is a duplicate only when dam, birth date, sex and tag all match', async () => {
  const rows = [
    '101,3/1/2024,H,101',
    '101,3/1/2025,H,101',
    '101,3/1/2025,H,',
    '101,3/1/2025,H,101',
  ];
  const { skipped } = await importCalves({ extraHeaders: 'Tag', rows });
  assert.deepEqual(listRowNumbers(skipped), [5]);
});

test('a calf born within two days of a saved one is marked and not confirmed as a twin', async () => {
  const { added, marked } = await importCalves({
    records: [DAM, buildCalf(DAM)],
    rows: ['101,3/2/2025,B'],
  });
  assert.equal(added[0].isConfirmedTwin, undefined);
  assert.match(marked[0].reason, /already has a calf born Mar 1, 2025/);
});

test('weighings may be given by age in days', async () => {
  const {
    calves: [calf],
  } = await importCalves({
    extraHeaders: 'Wean age,WW,Yearling age,YW',
    rows: ['101,3/1/2025,H,200,560,365,900'],
  });
  assert.deepEqual([calf.weanDate, calf.yearlingDate], ['2025-09-17', '2026-03-01']);
});

test('a weaning before birth is left blank with its weight', async () => {
  const {
    calves: [calf],
    marked,
  } = await importCalves({ extraHeaders: 'Wean date,WW', rows: ['101,3/1/2025,H,9/17/2024,560'] });
  assert.deepEqual([calf.weanDate, calf.weanWeight], [undefined, undefined]);
  assert.match(marked[0].reason, /Weaning must come after birth.*WW “560”/);
});

test('a column in kilograms is converted, and says so', async () => {
  const { added, notes } = await importCalves({
    extraHeaders: 'BW (kg)',
    rows: ['101,3/14/2025,H,40'],
  });
  assert.equal(added[0].birthWeight, 88.2);
  assert.deepEqual(notes, ['Changed from kilograms to pounds: BW (kg)']);
});

test('an undecidable date column beside a day-first one is asked about too', async () => {
  const { added, notes } = await importCalves({
    extraHeaders: 'Wean date',
    rows: ['101,25/03/2025,H,05/10/2025'],
  });
  assert.equal(added[0].weanDate, '2025-10-05');
  assert.deepEqual(notes, ['Dates read day first: Born, Wean date']);
});

for (const [missingDamStatus, expectedStatuses] of [
  ['active', ['active']],
  ['sold', ['sold']],
  ['skip', []],
]) {
  test(`missingDamStatus ${missingDamStatus} adds ${expectedStatuses.length} dam for two calves`, async () => {
    const { herd } = await importCalves({
      records: [],
      rows: ['9,3/1/2024,H', '9,3/1/2025,B'],
      answers: { missingDamStatus },
    });
    assert.deepEqual(
      (await herd.listRecords('cows')).map((cow) => cow.status),
      expectedStatuses,
    );
  });
}

test('a reused dam tag is resolved by dates', async () => {
  const soldCow = buildCow('77', {
    birthDate: '2009-03-02',
    status: 'sold',
    statusDate: '2019-11-01',
  });
  const youngCow = buildCow('77', { birthDate: '2020-03-09' });
  const { calves, marked } = await importCalves({
    records: [youngCow, soldCow],
    rows: ['77,3/1/2015,H', '77,3/1/2024,H'],
  });
  assert.deepEqual(
    calves.map((calf) => calf.damId),
    [soldCow.id, youngCow.id],
  );
  assert.deepEqual(marked, []);
});

test('a reused dam tag that dates cannot resolve skips the row', async () => {
  const { skipped } = await importCalves({
    records: [buildCow('77', { status: 'sold' }), buildCow('77')],
    rows: ['77,3/1/2024,H'],
  });
  assert.match(skipped[0].reason, /Dam “77” could be any of 2 cows/);
});

test('a dam whose leading zeros were dropped is linked and marked', async () => {
  const { added, marked } = await importCalves({
    records: [buildCow('007')],
    rows: ['7,3/1/2024,H'],
  });
  assert.equal(added[0].damId, '007');
  assert.equal(marked[0].reason, 'Dam “7” is taken to be 007.');
});

test('the outside dam of an embryo calf becomes its donor tag', async () => {
  const {
    calves: [calf],
  } = await importCalves({ extraHeaders: 'Recip', rows: ['D55,3/1/2025,H,101'] });
  assert.deepEqual([calf.damId, calf.donorTag, calf.recipId], [undefined, 'D55', DAM.id]);
});

for (const sire of ['north fork', 'b1', '018800231']) {
  test(`the sire ${sire} links to his bull`, async () => {
    const bull = buildBull('B1', { name: 'North Fork', regNumber: '018800231' });
    const { calves } = await importCalves({
      records: [DAM, bull],
      extraHeaders: 'Sire',
      rows: [`101,3/1/2025,H,${sire}`],
    });
    assert.equal(calves[0].sireId, bull.id);
  });
}

test('a sire that fits two bulls stays a typed name and is marked', async () => {
  const records = [DAM, buildBull('B1', { name: 'Duke' }), buildBull('B2', { name: 'Duke' })];
  const { added, marked } = await importCalves({
    records,
    extraHeaders: 'Sire',
    rows: ['101,3/1/2025,H,Duke'],
  });
  assert.deepEqual([added[0].sireId, added[0].sireName], [undefined, 'Duke']);
  assert.match(marked[0].reason, /could be any of 2 bulls/);
});

test('an imported calf closes only the breeding that explains its birth', async () => {
  const records = [
    DAM,
    buildBreeding(DAM, { date: '2024-05-22' }),
    buildBreeding(DAM, { date: '2025-05-22' }),
  ];
  const { herd, calves } = await importCalves({ records, rows: ['101,3/1/2025,H'] });
  assert.deepEqual(
    (await herd.listRecords('breedings')).map((breeding) => breeding.calfId),
    [calves[0].id, undefined],
  );
});
