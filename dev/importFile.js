import { omit } from 'es-toolkit';
import { getField } from '../src/herd/records.js';
import { importRows } from '../src/store/commands/imports.js';
import { getInitialMapping } from '../src/store/queries/imports.js';
import { listFileNotes } from '../src/transfer/import/previewTable.js';
import { readSheet } from '../src/transfer/import/sheet.js';

/** Replaces ids with tags, and drops the fields that depend on the run. */
function describeRecord(herd, record) {
  const fields = omit(record, ['id', 'table', 'pregnancyStatus', 'pregnancyStatusDate']);
  for (const [name, value] of Object.entries(fields)) {
    if (getField(record.table, name).type === 'link') fields[name] = herd.getRecord(value).tag;
  }
  return { ...fields, status: record.pregnancyStatus ?? record.status };
}

function describeRow({ rowNumber, outcome, messages, missingCows }) {
  const addedCows = outcome === 'added' ? missingCows : [];
  const cowMessages = addedCows.map(({ tag }) => `Cow ${tag} is not in the herd, and is added.`);
  return { row: rowNumber, reason: [...cowMessages, ...messages].join(' ') };
}

/**
 * Imports `bytes` into a herd from `createLocalHerd`, accepting every suggestion that `answers`
 * does not override. Returns `{ added, skipped, marked, notes }`.
 */
export async function importFile(localHerd, { table, bytes, fileName = 'herd.csv', ...answers }) {
  const sheet = readSheet(bytes);
  const initialMapping = await localHerd.runQuery(getInitialMapping, { sheet, table });
  const request = { fileName, sheet, ...initialMapping, ...answers };
  const { plan } = (await localHerd.runCommand(importRows, request)).result;
  return {
    added: plan.addedRows.map(({ record }) => describeRecord(plan.herd, record)),
    skipped: plan.skippedRows.map(describeRow),
    marked: plan.addedRows.map(describeRow).filter(({ reason }) => reason),
    notes: listFileNotes(plan, request),
  };
}
