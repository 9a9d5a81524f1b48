import { chunk, countBy, omit, partition, uniq } from 'es-toolkit';
import { formatAnimalCount } from '../../herd/animalLists.js';
import { getBirthCowId } from '../../herd/animals.js';
import { createId } from '../../herd/ids.js';
import { planImport } from '../../transfer/import/importPlan.js';
import { findMappingError } from '../../transfer/import/mapping.js';
import { getWriteCount, JSON_LIST } from '../statements.js';
import { ValidationError } from '../errors.js';
import { getImportSnapshot, openImportHistory, openSavedMappings } from '../queries/imports.js';
import { closeMatchingBreedings } from './calvingLinks.js';

// A row creates at most four records, so these rows always fit one action.
const ROWS_PER_ACTION = 50;
const UNDOABLE_IMPORT_COUNT = 10;

/** The links, as `[table, fieldName]`, that keep an imported animal when its import is undone. */
const DEPENDENT_LINKS = [
  ['calves', 'damId'],
  ['calves', 'recipId'],
  ['calves', 'fosterId'],
  ['calves', 'sireId'],
  ['cows', 'sireId'],
  ['cows', 'sourceCalfId'],
  ['breedings', 'cowId'],
  ['breedings', 'sireId'],
  ['breedingGroups', 'bullId'],
  ['semenLots', 'bullId'],
  ['healthEvents', 'animalId'],
];

/** For example `6 calves and 1 cow`. Empty for no records. */
function summarizeRecords(records) {
  const counts = countBy(records, (record) => record.table);
  return ['calves', 'cows', 'bulls']
    .filter((table) => counts[table])
    .map((table) => formatAnimalCount(counts[table], table))
    .join(' and ');
}

function listRowRecords(rows) {
  return rows.flatMap((row) => [...row.missingCows, row.record]);
}

async function closeBreedingsOfCalves(context, calves) {
  for (const cowId of uniq(calves.map(getBirthCowId))) {
    const hasBreedings = context.herd.listLinked('breedings', 'cowId', cowId).length > 0;
    if (hasBreedings) await closeMatchingBreedings(context, cowId);
  }
}

async function linkImportedCalves(context, calves, fileName) {
  // A recipient needs a plan, so a refusal of it must not take the calves with it.
  context.startAction(`Set the recipients from ${fileName}`);
  for (const { id, recipId } of calves) {
    if (recipId) context.writeFields('calves', id, { recipId });
  }
  context.startAction(`Close the breedings of the calves from ${fileName}`);
  await context.loadFamilies(calves.map(getBirthCowId));
  await closeBreedingsOfCalves(context, calves);
}

async function rememberMapping(context, { sheet, table, mapping }) {
  if (!sheet.columns.some((column) => column.header)) return;
  const preference = openSavedMappings(context, sheet);
  const { mappings } = await preference.getValue();
  await preference.setValue({ lastTable: table, mappings: { ...mappings, [table]: mapping } });
}

async function addHistoryEntry(context, fileName, records) {
  const entry = {
    id: createId(),
    fileName,
    day: context.today,
    summary: summarizeRecords(records),
  };
  const history = openImportHistory(context);
  const entries = [
    { ...entry, recordIds: records.map(({ id }) => id) },
    ...(await history.getValue()),
  ];
  await history.setValue(entries.slice(0, UNDOABLE_IMPORT_COUNT));
  return entry;
}

async function getCurrentPlan(context, request, preview) {
  if (preview?.writeCount === (await getWriteCount(context.sql))) return preview.plan;
  return planImport(await getImportSnapshot(context, request), request, createId);
}

/**
 * Adds the rows of a file. `request` is as for `planImport`. `onProgress(stagedRowCount)` is awaited
 * after each action. Returns the `plan` that was applied, and its `historyEntry` if it added a row.
 * `preview`, the request's `plan` with its snapshot's `writeCount`, is applied if nothing has changed.
 */
export async function importRows(context, { fileName, onProgress, preview, ...request }) {
  context.requireFeature('import');
  const mappingError = findMappingError(request.table, request.mapping);
  if (mappingError) throw new ValidationError({ form: mappingError });
  const plan = await getCurrentPlan(context, request, preview);

  let stagedRowCount = 0;
  for (const rows of chunk(plan.addedRows, ROWS_PER_ACTION)) {
    context.startAction(`Import ${fileName}, rows ${rows[0].rowNumber}–${rows.at(-1).rowNumber}`);
    for (const record of listRowRecords(rows)) {
      context.writeFields(record.table, record.id, omit(record, ['id', 'table', 'recipId']));
    }
    stagedRowCount += rows.length;
    await onProgress?.(stagedRowCount);
  }
  if (request.table === 'calves') {
    await linkImportedCalves(
      context,
      plan.addedRows.map((row) => row.record),
      fileName,
    );
  }
  await rememberMapping(context, request);
  if (stagedRowCount === 0) return { plan };
  return {
    plan,
    historyEntry: await addHistoryEntry(context, fileName, listRowRecords(plan.addedRows)),
  };
}

async function loadAnimalsWithDependents(context, ids) {
  const animals = (await context.loadFamilies(ids)).filter((animal) => !animal.deleted);
  const bullIds = animals.filter((animal) => animal.table === 'bulls').map((bull) => bull.id);
  if (bullIds.length > 0) {
    await context.loadWhere(
      `coalesce(fields ->> '$.sireId', fields ->> '$.bullId') IN ${JSON_LIST}`,
      [JSON.stringify(bullIds)],
    );
  }
  return animals;
}

/**
 * Deletes what an import added, except animals that other records have come to depend on. Those stay
 * in the history, so the undo can be repeated. Returns `{ removedSummary, keptSummary }`.
 */
export async function undoImport(context, { importId }) {
  const history = openImportHistory(context);
  const entries = await history.getValue();
  const entry = entries.find(({ id }) => id === importId);
  if (!entry) throw new ValidationError({ form: 'This import has already been undone.' });
  const animals = await loadAnimalsWithDependents(context, entry.recordIds);
  const [calves, adults] = partition(animals, (animal) => animal.table === 'calves');

  context.startAction(`Undo the import of ${entry.fileName}`);
  const removedAnimals = [];
  const keptAnimals = [];
  // Calves go first, which frees the dams that were added for them.
  for (const animal of [...calves, ...adults]) {
    const hasDependents = DEPENDENT_LINKS.some(
      ([table, fieldName]) => context.herd.listLinked(table, fieldName, animal.id).length > 0,
    );
    if (hasDependents) {
      keptAnimals.push(animal);
    } else {
      context.deleteRecord(animal);
      removedAnimals.push(animal);
    }
  }
  await closeBreedingsOfCalves(context, calves);

  entry.summary = summarizeRecords(keptAnimals);
  entry.recordIds = keptAnimals.map(({ id }) => id);
  await history.setValue(entries.filter(({ recordIds }) => recordIds.length > 0));
  return { removedSummary: summarizeRecords(removedAnimals), keptSummary: entry.summary };
}
