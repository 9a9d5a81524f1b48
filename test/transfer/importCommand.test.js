import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { isCalved } from '../../src/herd/breedings.js';
import { undoImport } from '../../src/store/commands/imports.js';
import { listRecentImports } from '../../src/store/queries/imports.js';
import { createImportHerd, getFixturePath } from '../support/importing.js';
import { buildBreeding, buildCow } from '../support/records.js';

const LARGE_CSV = ['Tag', ...range(120)].join('\n');
const CALF_CSV = 'Dam,Born,Sex,Sire\n101,3/1/2025,H,B1';

function listActionSizes(herd) {
  return herd.runQuery(async ({ sql }) => {
    const rows = await sql.getAllAsync(
      'SELECT count(*) AS changeCount FROM outbox_changes GROUP BY sequence',
    );
    return rows.map((row) => row.changeCount);
  });
}

async function undoOldestImport(herd) {
  const entries = await herd.runQuery(listRecentImports);
  return (await herd.runCommand(undoImport, { importId: entries.at(-1).id })).result;
}

function runScript(...scriptArguments) {
  return spawnSync(process.execPath, ['dev/import.js', ...scriptArguments], { encoding: 'utf8' });
}

test('import is locked on Basic', async () => {
  const herd = await createImportHerd({ plan: 'basic' });
  await assert.rejects(herd.importCsv('cows', 'Tag\n1'), { name: 'FeatureLockedError' });
});

for (const plan of ['plus', 'premier']) {
  test(`cows, bulls and calves import on ${plan}`, async () => {
    const herd = await createImportHerd({ plan });
    await herd.importCsv('bulls', 'Tag\nB1');
    await herd.importCsv('cows', 'Tag\n101');
    await herd.importCsv('calves', CALF_CSV);
    const entries = await herd.runQuery(listRecentImports);
    assert.deepEqual(
      entries.map((entry) => entry.summary),
      ['1 calf', '1 cow', '1 bull'],
    );
  });
}

test('an import is queued as small actions', async () => {
  const herd = await createImportHerd();
  await herd.importCsv('cows', LARGE_CSV);
  assert.deepEqual(await listActionSizes(herd), [50, 50, 20]);
});

test('an import reports its progress', async () => {
  const herd = await createImportHerd();
  const rowCounts = [];
  await herd.importCsv('cows', LARGE_CSV, { onProgress: (rowCount) => rowCounts.push(rowCount) });
  assert.deepEqual(rowCounts, [50, 100, 120]);
});

test('a storage failure on the last row leaves no record, action or history entry', async () => {
  const herd = await createImportHerd();
  await herd.store.database.runTransaction((sql) =>
    sql.execAsync(`CREATE TRIGGER fail_insert BEFORE INSERT ON records
      WHEN NEW.fields ->> '$.tag' = '119' BEGIN SELECT RAISE(FAIL, 'disk full'); END`),
  );
  await assert.rejects(herd.importCsv('cows', LARGE_CSV), /disk full/);
  assert.deepEqual(await herd.listRecords('cows'), []);
  assert.deepEqual(await listActionSizes(herd), []);
  assert.deepEqual(await herd.runQuery(listRecentImports), []);
});

test('the same headers get the same mapping next time', async () => {
  const herd = await createImportHerd();
  await herd.importCsv('cows', 'Called,Yellow\nAda,1', { mapping: ['name', 'tag'] });
  const { added } = await herd.importCsv('cows', 'CALLED,YELLOW\nBea,2');
  assert.deepEqual(added, [{ tag: '2', name: 'Bea', status: 'active' }]);
});

test('undo removes the calves and the dams that were added for them', async () => {
  const herd = await createImportHerd();
  await herd.importCsv('calves', CALF_CSV);
  assert.deepEqual(await undoOldestImport(herd), {
    removedSummary: '1 calf and 1 cow',
    keptSummary: '',
  });
  assert.deepEqual(await herd.listRecords('cows'), []);
  assert.deepEqual(await herd.runQuery(listRecentImports), []);
});

test('undo reopens the breeding that the import closed', async () => {
  const cow = buildCow('101');
  const breeding = buildBreeding(cow, { date: '2024-05-22' });
  const herd = await createImportHerd({ records: [cow, breeding] });
  await herd.importCsv('calves', CALF_CSV);
  await undoOldestImport(herd);
  const isBreedingCalved = await herd.runQuery(async (reader) => {
    await reader.loadFamily(cow.id);
    return isCalved(reader.herd, reader.herd.getRecord(breeding.id));
  });
  assert.equal(isBreedingCalved, false);
});

for (const [table, tag] of [
  ['cows', '101'],
  ['bulls', 'B1'],
]) {
  test(`undo keeps ${table} that have had a calf since`, async () => {
    const herd = await createImportHerd();
    await herd.importCsv(table, `Tag\n${tag}\n555`);
    await herd.importCsv('calves', CALF_CSV);
    await undoOldestImport(herd);
    assert.deepEqual(
      (await herd.listRecords(table)).map((animal) => animal.tag),
      [tag],
    );
  });
}

test('a file can be imported again after its undo', async () => {
  const herd = await createImportHerd();
  const firstResult = await herd.importCsv('calves', CALF_CSV);
  await undoOldestImport(herd);
  assert.deepEqual(await herd.importCsv('calves', CALF_CSV), firstResult);
});

const FILE_ARGUMENTS = [
  `cows=${getFixturePath('cows-one-untagged.csv')}`,
  `calves=${getFixturePath('calves.csv')}`,
];

test('dev/import.js prints the same line of JSON for each file on every run', () => {
  const { stdout } = runScript(...FILE_ARGUMENTS);
  const results = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.deepEqual(
    results.map(({ added }) => added.length),
    [9, 6],
  );
  assert.equal(runScript(...FILE_ARGUMENTS).stdout, stdout);
});

test('dev/import.js prints only the report with --report', () => {
  const { stdout } = runScript(...FILE_ARGUMENTS, '--report', 'calf-crop', '--season', '2025');
  assert.match(stdout, /^Calf tag,.*\r\n601,.*,572,/);
});

test('dev/import.js exits 1 with the user’s message for a refused file', () => {
  const { status, stderr } = runScript('cows=package.json');
  assert.equal(status, 1);
  assert.match(stderr, /This is not a CSV file/);
});
