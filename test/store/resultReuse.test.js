import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { createId } from '../../src/herd/ids.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { importRows } from '../../src/store/commands/imports.js';
import { getImportSnapshot, getInitialMapping } from '../../src/store/queries/imports.js';
import { getReport } from '../../src/store/queries/reports.js';
import { planImport } from '../../src/transfer/import/importPlan.js';
import { readSheet } from '../../src/transfer/import/sheet.js';

function addCow(herd, tag) {
  return herd.runCommand(saveCow, { id: createId(), values: { tag } });
}

/** The input of `importRows` for cows 1 and 2, as the preview screen builds it. */
async function previewImport(herd) {
  const sheet = readSheet(Buffer.from('Tag\n1\n2'));
  const request = { sheet, ...(await herd.runQuery(getInitialMapping, { sheet, table: 'cows' })) };
  const snapshot = await herd.runQuery(getImportSnapshot, request);
  const preview = {
    plan: planImport(snapshot, request, createId),
    writeCount: snapshot.writeCount,
  };
  return { ...request, fileName: 'cows.csv', preview };
}

test('an import applies the previewed plan when nothing has changed', async () => {
  const herd = await createLocalHerd();
  const input = await previewImport(herd);
  const { result } = await herd.runCommand(importRows, input);
  assert.equal(result.plan, input.preview.plan);
});

test('an import skips a tag that was taken after the preview', async () => {
  const herd = await createLocalHerd();
  const input = await previewImport(herd);
  await addCow(herd, '1');
  const { result } = await herd.runCommand(importRows, input);
  assert.deepEqual(
    result.plan.addedRows.map((row) => row.record.tag),
    ['2'],
  );
});

test('a repeated report includes a cow that was added in between', async () => {
  const herd = await createLocalHerd();
  await herd.runQuery(getReport, { type: 'cow-ranking' });
  await addCow(herd, '1');
  const report = await herd.runQuery(getReport, { type: 'cow-ranking' });
  assert.equal(report.tables[0].rows.length, 1);
});
