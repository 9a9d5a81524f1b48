/** The right-hand side of `column IN …` for one parameter that holds a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/**
 * A table with one column, `value`, for one parameter that holds a JSON array. OFFSET keeps SQLite
 * from flattening the subquery, which would render an item again for each use of `value`.
 */
export const JSON_ITEMS = '(SELECT value FROM json_each(?) LIMIT -1 OFFSET 0)';

/** Two equal results mean that no row was written between the two calls. */
export async function getWriteCount(sql) {
  return (await sql.getFirstAsync('SELECT total_changes() AS writeCount')).writeCount;
}

/**
 * Runs a query that selects one column of JSON text named `json`, and returns the parsed values.
 * One concatenated string crosses to the JavaScript thread much faster than a result set does.
 */
export async function selectJson(sql, query, parameters = []) {
  const row = await sql.getFirstAsync(
    `SELECT '[' || coalesce(group_concat(json), '') || ']' AS items FROM (${query})`,
    parameters,
  );
  return JSON.parse(row.items);
}

/** Inserts `rows`, whose keys are column names, with one statement. */
export async function insertRows(sql, tableName, rows, conflictClause = '') {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  await sql.runAsync(
    `INSERT INTO ${tableName} (${columns})
     SELECT ${columns.map((column, index) => `value ->> '$[${index}]'`)} FROM ${JSON_ITEMS}
     WHERE true ${conflictClause}`,
    [JSON.stringify(rows.map(Object.values))],
  );
}

/** Deletes one herd's rows of `tableName` by id. */
export async function deleteRows(sql, tableName, herdKey, ids) {
  if (ids.length === 0) return;
  await sql.runAsync(`DELETE FROM ${tableName} WHERE herd_key = ? AND id IN ${JSON_LIST}`, [
    herdKey,
    JSON.stringify(ids),
  ]);
}
