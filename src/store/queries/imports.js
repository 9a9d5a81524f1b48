import { omit, uniq } from 'es-toolkit';
import { getField } from '../../herd/records.js';
import { normalizeTag } from '../../herd/tags.js';
import { createAnimalIndex } from '../../transfer/import/animalIndex.js';
import { COW_FIELD_NAMES } from '../../transfer/import/calfCows.js';
import { parseCell } from '../../transfer/import/cellValues.js';
import { suggestMapping, suggestTable } from '../../transfer/import/mapping.js';
import { getWriteCount, JSON_LIST, selectJson } from '../statements.js';
import { requireWholeHerd } from '../incompleteCache.js';
import { readPreference, writePreference } from '../preferences.js';

/** Binds the preference `name` to the transaction of a query or command. */
function openPreference({ sql }, name, defaultValue) {
  return {
    getValue: async () => (await readPreference(sql, name)) ?? defaultValue,
    setValue: (value) => writePreference(sql, name, value),
  };
}

/** Holds `[{ id, fileName, day, summary, recordIds }]`, newest first. */
export function openImportHistory(reader) {
  return openPreference(reader, `imports:${reader.settings.id}`, []);
}

/** Holds `{ lastTable, mappings }` for the headers of `sheet`, with `mappings` keyed by table. */
export function openSavedMappings(reader, sheet) {
  const headers = sheet.columns.map((column) => normalizeTag(column.header));
  return openPreference(reader, `importMapping:${JSON.stringify(headers)}`, { mappings: {} });
}

export async function listRecentImports(reader) {
  return (await openImportHistory(reader).getValue()).map((entry) => omit(entry, ['recordIds']));
}

/**
 * Returns `{ table, mapping }`: as last imported with the same headers, or else as suggested.
 * `table` is the user's choice, and `expectedTable` a hint that the headers may overrule.
 */
export async function getInitialMapping(reader, { sheet, table: chosenTable, expectedTable }) {
  const { lastTable, mappings } = await openSavedMappings(reader, sheet).getValue();
  const table = chosenTable ?? suggestTable(sheet, expectedTable ?? lastTable);
  return { table, mapping: mappings[table] ?? suggestMapping(sheet, table) };
}

/** Loads the calves of the cows that the file names, and the calves of outside donors. */
async function loadRelatedCalves(reader, adults, { sheet, mapping }) {
  const { findMatches } = createAnimalIndex(adults);
  const cowTexts = sheet.columns
    .filter(({ index }) => COW_FIELD_NAMES.includes(mapping[index]))
    .flatMap((column) => column.values);
  const cowIds = uniq(cowTexts)
    .map((text) => parseCell(text, { field: getField('cows', 'tag') }).value)
    .flatMap((tag) => findMatches('cows', tag).animals.map((cow) => cow.id));
  const parameters = [JSON.stringify(cowIds)];
  // The unary plus keeps SQLite on the parent index.
  return [
    ...(await reader.loadWhere(`+table_name = 'calves' AND parent_id IN ${JSON_LIST}`, parameters)),
    ...(await reader.loadWhere(`recipient_id IN ${JSON_LIST}`, parameters)),
    ...(await reader.loadWhere("table_name = 'calves' AND parent_id IS NULL", [])),
  ];
}

/** Loads the part of the herd that `planImport` checks the rows of `request` against. */
export async function getImportSnapshot(reader, request) {
  requireWholeHerd(reader);
  // Reading the two tables in storage order is much faster than finding each id.
  await reader.loadWhere("table_name IN ('cows', 'bulls')", []);
  const adultIds = await selectJson(
    reader.sql,
    "SELECT json_quote(id) AS json FROM animals WHERE herd_key = ? AND kind IN ('cow', 'bull')",
    [reader.herdKey],
  );
  // `animals` also lists a cow whose deletion is overridden by a calf.
  const adults = (await reader.loadRecords(adultIds)).map((adult) => omit(adult, ['deleted']));
  const calves = request.table === 'calves' ? await loadRelatedCalves(reader, adults, request) : [];
  return {
    settings: reader.settings,
    today: reader.today,
    records: [...adults, ...calves],
    writeCount: await getWriteCount(reader.sql),
  };
}
