import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { generateHerd } from '../../dev/sample-herd/generateHerd.js';
import { getDamTag, getSireLabel } from '../../src/herd/animals.js';
import { findFieldErrors } from '../../src/herd/validation.js';
import { listAnimals } from '../../src/store/queries/animals.js';
import { getCalvingData, getReport } from '../../src/store/queries/reports.js';
import { buildCalvingDataCsv, buildReportCsv } from '../../src/transfer/csvWriter.js';
import { createImportHerd, getFixturePath, TODAY } from '../support/importing.js';
import { buildCalf, buildCow } from '../support/records.js';

const SEED = 20260601;
const CALF_FIELD_NAMES = [
  'tag',
  'sex',
  'breed',
  'birthDate',
  'birthWeight',
  'easeScore',
  'weanDate',
  'weanWeight',
  'yearlingDate',
  'yearlingWeight',
  'status',
  'statusDate',
  'electronicId',
  'notes',
];

function createSampleHerd(seed) {
  return createImportHerd(generateHerd({ seed, cowCount: 40, seasonCount: 3, today: TODAY }));
}

function describeCalves(localHerd) {
  return localHerd.runQuery(async ({ herd, loadTable }) => {
    await loadTable('cows');
    await loadTable('bulls');
    const calves = (await loadTable('calves')).map((calf) => ({
      ...pick(calf, CALF_FIELD_NAMES),
      dam: getDamTag(herd, calf),
      sire: getSireLabel(herd, calf),
      recipient: herd.getRecord(calf.recipId)?.tag,
      fosterCow: herd.getRecord(calf.fosterId)?.tag,
    }));
    return sortBy(calves, ['birthDate', 'dam', 'sex', 'tag']);
  });
}

async function describeCows(localHerd) {
  const cows = await localHerd.runQuery(listAnimals, { kind: 'cow', isPresent: true });
  return cows.map((cow) => pick(cow, ['tag', 'birthDate', 'status', 'sireLabel']));
}

async function exportCalves(localHerd) {
  return buildCalvingDataCsv(await localHerd.runQuery(getCalvingData)).content;
}

async function assertCalvesRoundTrip(sourceHerd) {
  const targetHerd = await createImportHerd();
  await targetHerd.importCsv('calves', await exportCalves(sourceHerd));
  assert.deepEqual(await describeCalves(targetHerd), await describeCalves(sourceHerd));
}

function checkProperty(arbitrary, numRuns, predicate) {
  return fc.assert(fc.asyncProperty(arbitrary, predicate), { seed: SEED, numRuns });
}

test('exported calving data imports as the same calves', () =>
  checkProperty(fc.nat(), 8, async (seed) => assertCalvesRoundTrip(await createSampleHerd(seed))));

test('exported calving data adds nothing to its own herd', () =>
  checkProperty(fc.nat(), 4, async (seed) => {
    const herd = await createSampleHerd(seed);
    assert.deepEqual((await herd.importCsv('calves', await exportCalves(herd))).added, []);
  }));

test('an exported cow ranking imports as the same cows', () =>
  checkProperty(fc.nat(), 4, async (seed) => {
    const sourceHerd = await createSampleHerd(seed);
    const report = await sourceHerd.runQuery(getReport, { type: 'cow-ranking' });
    const targetHerd = await createImportHerd();
    await targetHerd.importCsv('cows', buildReportCsv(report, report.tables[0]).content);
    assert.deepEqual(await describeCows(targetHerd), await describeCows(sourceHerd));
  }));

for (const type of ['calf-crop', 'calving']) {
  test(`an exported ${type} report imports every calf, without its computed remarks`, () =>
    checkProperty(fc.nat(), 3, async (seed) => {
      const report = await (
        await createSampleHerd(seed)
      ).runQuery(getReport, { type, season: 2025 });
      const [table] = report.tables;
      const { added } = await (
        await createImportHerd()
      ).importCsv('calves', buildReportCsv(report, table).content);
      const keys = ['tag', 'birthDate', 'birthWeight'];
      const listValues = (calf) => keys.map((key) => calf[key] ?? null);
      assert.deepEqual(added.map(listValues), table.rows.map(listValues));
      assert.ok(added.every(({ notes }, index) => !notes || notes !== table.rows[index].remarks));
    }));
}

test('notes with formulas, quotes, delimiters and accents survive export and import', () => {
  const notesArbitrary = fc
    .string({ unit: fc.constantFrom(...'=+-@",;\t\n a1ñ🐄') })
    .map((text) => `${text}x`.trim());
  return checkProperty(notesArbitrary, 60, async (notes) => {
    const cow = buildCow('101');
    await assertCalvesRoundTrip(
      await createImportHerd({ records: [cow, buildCalf(cow, { status: 'alive', notes })] }),
    );
  });
});

function buildCorruptedFixture(fileName) {
  const original = readFileSync(getFixturePath(fileName));
  const edits = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 12 });
  return edits.map((pairs) => Object.assign(Uint8Array.from(original), Object.fromEntries(pairs)));
}

for (const [table, fileName] of [
  ['cows', 'cows-excel.csv'],
  ['bulls', 'animals-mixed.csv'],
  ['calves', 'calves.csv'],
]) {
  test(`any bytes imported as ${table} are refused, or stored whole and valid`, () =>
    checkProperty(
      fc.oneof(fc.uint8Array({ size: 'medium' }), buildCorruptedFixture(fileName)),
      150,
      async (bytes) => {
        const herd = await createImportHerd();
        const { added } = await herd.importCsv(table, bytes).catch((error) => {
          if (!['ImportFileError', 'ValidationError'].includes(error.name)) throw error;
          return { added: [] };
        });
        const records = await herd.listRecords(table);
        assert.equal(records.length, added.length);
        for (const record of records)
          assert.deepEqual(findFieldErrors(table, record, { isCreate: true }), {});
      },
    ));
}
