import { getSireLabel } from '../animals.js';
import { MATCHING_GESTATION_DAYS } from '../breedings.js';
import { countDaysBetween } from '../dates.js';
import { selectDueSpan } from '../due.js';
import { formatDueSpan } from '../dueLabels.js';
import { omitBlankColumns, orderRows } from './cells.js';
import { defineTextColumn } from './columns.js';

const COLUMNS = [
  defineTextColumn('tag', 'Cow'),
  defineTextColumn('due', 'Due', { isOptional: true }),
  defineTextColumn('sire', 'Bred to', { isOptional: true }),
];

const WRITE_IN_LABELS = ['Born', 'Calf tag', 'Sex', 'Weight', 'Ease', 'Notes'];

/** Many herds record no breedings, so a cow with no due span is listed unless she cannot calve. */
function canCalve({ status, dueSpans, lastCalvingDate }, today) {
  if (dueSpans.length > 0) return true;
  if (status === 'open') return false;
  return !lastCalvingDate || countDaysBetween(lastCalvingDate, today) > MATCHING_GESTATION_DAYS.min;
}

/** The cows still to calve, in tag order. `cows` are the summaries of the cows that are present. */
export function buildPocketList({ herd, cows, today }) {
  const rows = cows
    .filter((cow) => canCalve(cow, today))
    .map((cow) => {
      const span = selectDueSpan(cow.dueSpans, today);
      return {
        id: cow.id,
        tag: cow.tag,
        due: span && formatDueSpan(span, today),
        sire: span && getSireLabel(herd, span),
      };
    });
  return {
    title: 'Pocket calving list',
    herdName: herd.settings.name,
    today,
    columns: omitBlankColumns(COLUMNS, rows),
    writeInLabels: WRITE_IN_LABELS,
    rows: orderRows(rows, ['tag']),
  };
}
