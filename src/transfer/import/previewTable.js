import { getDamTag, getSireLabel, STATUS_LABELS } from '../../herd/animals.js';
import { formatNumber } from '../../herd/numbers.js';
import { getChoiceLabel, getField } from '../../herd/records.js';
import { formatCell } from '../../herd/reports/cells.js';
import { abbreviateCell } from './rowDraft.js';

const COLUMN_TYPES = { weight: 'number', integer: 'number' };
const MAX_LISTED_ITEMS = 8;

const VALUE_GETTERS = {
  dam: getDamTag,
  sire: getSireLabel,
  status: (herd, record) => STATUS_LABELS[record.pregnancyStatus ?? record.status],
  sex: (herd, record) => getChoiceLabel('calves', 'sex', record.sex),
};

export function describeOutcome({ outcome, messages }) {
  if (outcome === 'skipped') return { label: 'Skipped', tone: 'danger' };
  if (outcome === 'excluded') return { label: 'Left out', tone: 'danger' };
  return messages.length > 0 ? { label: 'Check', tone: 'warning' } : { label: 'Add' };
}

/** The value as it will be saved. A skipped row, or a field that is not stored, shows the cell. */
function getPreviewValue(plan, { record, cells }, { field, column }) {
  const cell = cells[column.index] || null;
  if (!record) return cell;
  const value = VALUE_GETTERS[field.name]?.(plan.herd, record) ?? record[field.name];
  if (value == null) return getField(plan.table, field.name) ? null : cell;
  return field.type === 'day' ? formatCell(field, value) : value;
}

/** Returns the `columns` and `rows` of the preview, for the `Table` component. */
export function buildPreviewTable(plan) {
  const sources = plan.sources.filter(({ column }) => column.values.length > 0);
  const columns = [
    { key: 'id', label: 'Row', type: 'number' },
    { key: 'outcome', label: 'Result' },
    ...sources.map(({ field }) => ({
      key: field.name,
      label: field.label,
      type: COLUMN_TYPES[field.type],
    })),
  ];
  const rows = plan.rows.map((row) => {
    const { label, tone } = describeOutcome(row);
    const tableRow = { id: row.rowNumber, outcome: label, tone };
    for (const source of sources) {
      const value = getPreviewValue(plan, row, source);
      tableRow[source.field.name] = typeof value === 'string' ? abbreviateCell(value) : value;
    }
    return tableRow;
  });
  return { columns, rows };
}

/** The first cells of a row, by which the user recognises it. */
export function summarizeRow({ cells }) {
  return abbreviateCell(cells.filter(Boolean).slice(0, 2).join(', '));
}

export function abbreviateList(items) {
  const hiddenCount = items.length - MAX_LISTED_ITEMS;
  return (
    items.slice(0, MAX_LISTED_ITEMS).join(', ') +
    (hiddenCount > 0 ? ` and ${formatNumber(hiddenCount)} more` : '')
  );
}

/** What the import does with whole rows and columns, beyond the messages of each row. */
export function listFileNotes(plan, { sheet, mapping }) {
  const getLabel = (column) => abbreviateCell(column.label);
  const unusedColumns = sheet.columns.filter(
    ({ index, values }) => !mapping[index] && values.length > 0,
  );
  const listLabels = (isMatch) =>
    plan.sources.filter(isMatch).map(({ column }) => getLabel(column));
  const listDateLabels = (dateOrder) =>
    listLabels((source) => source.isDateOrderAssumed && source.dateOrder === dateOrder);
  return [
    ['Dates read month first', listDateLabels('monthFirst')],
    ['Dates read day first', listDateLabels('dayFirst')],
    ['Changed from kilograms to pounds', listLabels((source) => source.isKilograms)],
    ['Columns not imported', unusedColumns.map(getLabel)],
    ['Rows passed over as totals or headings', sheet.annotationRowNumbers],
  ]
    .filter(([, items]) => items.length > 0)
    .map(([title, items]) => `${title}: ${abbreviateList(items)}`);
}
