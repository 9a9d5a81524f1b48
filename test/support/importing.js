import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { importFile } from '../../dev/importFile.js';
import { createLocalHerd } from '../../dev/localHerd.js';

export const TODAY = '2026-06-01';

export function getFixturePath(fileName) {
  return fileURLToPath(new URL(`../fixtures/import/${fileName}`, import.meta.url));
}

/** A local herd with functions that import into it and read it back. */
export async function createImportHerd(options) {
  const localHerd = await createLocalHerd({ today: TODAY, ...options });
  const importCsv = (table, content, answers) =>
    importFile(localHerd, { table, bytes: Buffer.from(content), ...answers });
  return {
    ...localHerd,
    importCsv,
    importFixture: (table, fileName, answers) =>
      importCsv(table, readFileSync(getFixturePath(fileName)), answers),
    listRecords: (table) => localHerd.runQuery((reader) => reader.loadTable(table)),
  };
}

/** Imports `content` (text or bytes) into an empty herd. */
export async function importIntoEmptyHerd(table, content, answers) {
  return (await createImportHerd()).importCsv(table, content, answers);
}

export function listRowNumbers(entries) {
  return entries.map((entry) => entry.row);
}
