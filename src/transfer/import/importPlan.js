import { uniqBy } from 'es-toolkit';
import { createHerdView } from '../../herd/herdView.js';
import { normalizeTag } from '../../herd/tags.js';
import { planAdultRow } from './adultRows.js';
import { createAnimalIndex } from './animalIndex.js';
import { getCalfKey, planCalfRow } from './calfRows.js';
import { abbreviateCell, createRowDraft } from './rowDraft.js';
import { createSpellingUnifier } from './sharedFields.js';
import { listSources } from './sources.js';

const EXTRA_CELLS_MESSAGE =
  'This row has more values than there are headings, so some may be in the wrong column.';

/** The state that rows share: the herd as it will be once the rows planned so far are added. */
function createPlanner(
  { settings, today, records },
  { table, missingDamStatus = 'active' },
  createId,
) {
  const herd = createHerdView(settings, records);
  const animalIndex = createAnimalIndex([
    ...herd.listRecords('cows'),
    ...herd.listRecords('bulls'),
  ]);
  const calfIdsByKey = new Map(
    herd.listRecords('calves').map((calf) => [getCalfKey(herd, calf), calf.id]),
  );
  const rowNumbersById = new Map();

  function addRecord(record, rowNumber) {
    herd.putRecords([record]);
    rowNumbersById.set(record.id, rowNumber);
    if (record.table === 'calves') calfIdsByKey.set(getCalfKey(herd, record), record.id);
    else animalIndex.addAnimal(record);
  }

  return {
    herd,
    table,
    today,
    missingDamStatus,
    animalIndex,
    calfIdsByKey,
    rowNumbersById,
    createId,
    addRecord,
    unifySpelling: createSpellingUnifier(records),
  };
}

/** Columns that repeat the tag's header, where a sheet has several lists side by side. */
function listRepeatedTagColumns({ sheet, mapping }) {
  const tagHeader = sheet.columns[mapping.indexOf('tag')]?.header;
  return sheet.columns.filter(
    ({ index, header }) => header && header === tagHeader && !mapping[index],
  );
}

function describeRepeatedTags({ cells }, columns) {
  return columns
    .filter(({ index }) => cells[index])
    .map(
      ({ index, label }) =>
        `A second ${abbreviateCell(label)} in this row, “${abbreviateCell(cells[index])}”, is not imported. Give each animal its own row.`,
    );
}

function createPreviewIdFactory() {
  let idCount = 0;
  return () => `preview-${(idCount += 1)}`;
}

/**
 * Decides what each row becomes, and changes nothing. The preview and the command both call this.
 *
 * `snapshot` is `{ settings, today, records }`, the part of the herd that the rows can refer to.
 * `request` is `{ sheet, table, mapping }` and the user's optional answers: `dateOrders`,
 * `excludedRowNumbers` and `missingDamStatus` (`active`, `sold`, or `skip` to add no dams).
 *
 * Each planned row is `{ rowNumber, cells, outcome, messages, record?, missingCows }`, where
 * `outcome` is `added`, `skipped` or `excluded`.
 */
export function planImport(snapshot, request, createId = createPreviewIdFactory()) {
  const { sheet, table } = request;
  const planner = createPlanner(snapshot, request, createId);
  const sources = listSources(request);
  const excludedRowNumbers = new Set(request.excludedRowNumbers);
  const repeatedTagColumns = listRepeatedTagColumns(request);
  const planRecord = table === 'calves' ? planCalfRow : planAdultRow;

  function planRow(row) {
    const draft = createRowDraft(row, sources);
    const { record, missingCows = [] } = planRecord(draft, planner);
    const messages = record ? draft.marks : draft.skipReasons;
    if (row.cells.slice(sheet.columns.length).some(Boolean)) messages.push(EXTRA_CELLS_MESSAGE);
    messages.push(...describeRepeatedTags(row, repeatedTagColumns));
    const plannedRow = { ...row, record, missingCows, messages };
    if (!record) return { ...plannedRow, outcome: 'skipped' };
    if (excludedRowNumbers.has(row.rowNumber)) return { ...plannedRow, outcome: 'excluded' };
    for (const newRecord of [...missingCows, record]) planner.addRecord(newRecord, row.rowNumber);
    return { ...plannedRow, outcome: 'added' };
  }

  const rows = sheet.rows.map(planRow);
  const addedRows = rows.filter((row) => row.outcome === 'added');
  const missingCows = rows
    .filter((row) => row.outcome !== 'excluded')
    .flatMap((row) => row.missingCows);
  return {
    table,
    herd: planner.herd,
    missingDamStatus: planner.missingDamStatus,
    sources,
    rows,
    addedRows,
    markedRows: addedRows.filter((row) => row.messages.length > 0),
    skippedRows: rows.filter((row) => row.outcome !== 'added'),
    missingDamTags: uniqBy(
      missingCows.map((cow) => cow.tag),
      normalizeTag,
    ),
  };
}
