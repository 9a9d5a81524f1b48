import { inspectDateOrder } from './dayValues.js';
import { hasKilogramUnit } from './headerKeys.js';
import { IMPORT_TABLES } from './importFields.js';

function isDayFirst({ dayFirstExample, monthFirstExample }) {
  return Boolean(dayFirstExample) && !monthFirstExample;
}

/** Returns `{ example, suggestedOrder }` where the user must confirm a column's date order. */
function findDateQuestion(evidence, hasDayFirstColumn) {
  const example = evidence.ambiguousExample ?? evidence.dayFirstExample;
  if (!example || evidence.monthFirstExample) return undefined;
  if (hasDayFirstColumn) return { example, suggestedOrder: 'dayFirst' };
  // Dates with dots are day-first in much of the world.
  return example.includes('.') ? { example, suggestedOrder: 'monthFirst' } : undefined;
}

/**
 * Describes how each mapped column is read, in field order:
 * `{ table, field, column, isKilograms, dateOrder, isDateOrderAssumed, dateQuestion? }`.
 * `dateOrders` holds the user's answers by field name.
 */
export function listSources({ sheet, table, mapping, dateOrders = {} }) {
  const sources = IMPORT_TABLES[table].fields
    .map((field) => ({ table, field, column: sheet.columns[mapping.indexOf(field.name)] }))
    .filter(({ column }) => column);
  const dateEvidence = sources.map(({ field, column }) =>
    field.type === 'day' ? inspectDateOrder(column.values) : {},
  );
  const hasDayFirstColumn = dateEvidence.some(isDayFirst);
  const hasMonthFirstColumn = dateEvidence.some((evidence) => evidence.monthFirstExample);
  return sources.map((source, index) => {
    const { field, column } = source;
    const dateQuestion = findDateQuestion(dateEvidence[index], hasDayFirstColumn);
    return {
      ...source,
      isKilograms: field.type === 'weight' && hasKilogramUnit(column.header),
      dateOrder:
        (dateQuestion && (dateOrders[field.name] ?? dateQuestion.suggestedOrder)) ?? 'monthFirst',
      dateQuestion,
      isDateOrderAssumed: Boolean(
        dateQuestion || (dateEvidence[index].ambiguousExample && !hasMonthFirstColumn),
      ),
    };
  });
}
