import { keyBy } from 'es-toolkit';
import { getSireLabel } from '../../herd/animals.js';
import { countCowsByDay, listMonthDays } from '../../herd/calvingCalendar.js';
import { addDays, countDaysBetween } from '../../herd/dates.js';
import { DUE_SOON_DAYS, HEAT_WATCH_DAYS, MAX_OVERDUE_DAYS, selectDueSpan } from '../../herd/due.js';
import { describeDueStatus, formatDueSpan } from '../../herd/dueLabels.js';
import { selectJson } from '../statements.js';
import { buildAnimalFilter, selectAnimals, selectAnimalsById } from './animals.js';

// One row for each cow that is due. Its parameters are the herd's key and today.
const CURRENT_SPANS = 'due_spans WHERE herd_key = ? AND ? BETWEEN current_from AND current_until';

/** Returns the `due` of each of `cows`, which are summaries, or null for a cow that is not due. */
export async function describeDueCows({ herd, today, loadRecords }, cows) {
  const spans = cows.map((cow) => selectDueSpan(cow.dueSpans, today));
  await loadRecords(spans.map((span) => span?.sireId));
  return spans.map((span) =>
    span
      ? {
          ...span,
          ...describeDueStatus(span, today),
          daysLabel: formatDueSpan(span, today),
          sireLabel: getSireLabel(herd, span),
        }
      : null,
  );
}

/** Returns cow summaries with `due` added. `clauses` is the SQL that follows `CURRENT_SPANS`. */
async function selectDueCows(reader, clauses, parameters) {
  const { sql, herdKey, today } = reader;
  const ids = await selectJson(
    sql,
    `SELECT json_quote(cow_id) AS json FROM ${CURRENT_SPANS} ${clauses}`,
    [herdKey, today, ...parameters],
  );
  const cowsById = keyBy(await selectAnimalsById(reader, ids), (cow) => cow.id);
  const cows = ids.map((id) => cowsById[id]);
  const dueStatuses = await describeDueCows(reader, cows);
  return cows.map((cow, index) => ({ ...cow, due: dueStatuses[index] }));
}

/** Overdue cows first, then by the next day on which each may calve. Long overdue cows come last. */
export function listDueCows(reader, { search, limit = -1 } = {}) {
  const { herdKey, today } = reader;
  const order = `ORDER BY last_day < ?, min(last_day, max(first_day, ?)), last_day, sort_key LIMIT ?`;
  const orderParameters = [addDays(today, -MAX_OVERDUE_DAYS), today, limit];
  if (!search) return selectDueCows(reader, order, orderParameters);
  const { where, parameters } = buildAnimalFilter({ kind: 'cow', search });
  return selectDueCows(
    reader,
    `AND cow_id IN (SELECT id FROM animals WHERE herd_key = ? AND ${where}) ${order}`,
    [herdKey, ...parameters, ...orderParameters],
  );
}

/** Cows that may calve within the next 30 days, which includes those that are overdue. */
export async function countCowsDueSoon({ sql, herdKey, today }) {
  const { cowCount } = await sql.getFirstAsync(
    `SELECT count(*) AS cowCount FROM ${CURRENT_SPANS} AND first_day <= ? AND last_day >= ?`,
    [herdKey, today, addDays(today, DUE_SOON_DAYS), addDays(today, -MAX_OVERDUE_DAYS)],
  );
  return cowCount;
}

export async function getDueListCounts(reader) {
  const { cowCount } = await reader.sql.getFirstAsync(
    `SELECT count(*) AS cowCount FROM ${CURRENT_SPANS}`,
    [reader.herdKey, reader.today],
  );
  return { cowCount, dueSoonCount: await countCowsDueSoon(reader) };
}

/** Cows whose span includes `day`. Those projected for that day come first. */
export function listCowsDueOn(reader, { day, limit = -1 }) {
  return selectDueCows(
    reader,
    'AND ? BETWEEN first_day AND last_day ORDER BY last_day, sort_key LIMIT ?',
    [day, limit],
  );
}

/** The result of `countCowsByDay` for `month` (`YYYY-MM`). */
export async function getCalendarMonth({ sql, herdKey, today }, { month }) {
  const days = listMonthDays(month);
  const spans = await sql.getAllAsync(
    `SELECT first_day AS firstDay, last_day AS lastDay, count(*) AS cowCount FROM ${CURRENT_SPANS}
     AND first_day <= ? AND last_day >= ? GROUP BY first_day, last_day`,
    [herdKey, today, days.at(-1), days[0]],
  );
  return countCowsByDay(spans, days);
}

/** Cows bred by AI 18–24 days ago and not checked since, with `daysSinceAi` added. */
export async function listHeatWatchCows(reader, { limit = -1 } = {}) {
  const { today } = reader;
  const cows = await selectAnimals(
    reader,
    'pending_ai_day BETWEEN ? AND ? ORDER BY pending_ai_day, sort_key LIMIT ?',
    [addDays(today, -HEAT_WATCH_DAYS.max), addDays(today, -HEAT_WATCH_DAYS.min), limit],
  );
  return cows.map((cow) => ({ ...cow, daysSinceAi: countDaysBetween(cow.pendingAiDay, today) }));
}
