// One long string binds much faster than an array, whose every item pg would escape.

/** JSON text holds no raw line feed. */
export function toJsonLines(values) {
  return values.map((value) => JSON.stringify(value)).join('\n');
}

/**
 * An SQL set of the items in the array `placeholder`. The subquery hides its length from the planner,
 * which would otherwise plan each call again.
 */
export function unnestArray(placeholder, itemType) {
  return `unnest((SELECT ${placeholder}::${itemType}[]))`;
}

/** An SQL set of the lines in `placeholder`, whose value is from `toJsonLines`. */
export function unnestLines(placeholder) {
  return `unnest(string_to_array((SELECT ${placeholder}::text), E'\\n'))`;
}

/** An array parameter, for UUIDs and numbers only: other values would need quotes. */
export function toArrayLiteral(values) {
  return `{${values.join()}}`;
}

/** Returns the parsed `body` of each row of `tableName` in the herd whose `idColumn` is in `ids`. */
export async function loadBodies(client, { tableName, idColumn, herdId, ids }) {
  if (ids.length === 0) return [];
  const { rows } = await client.query({
    name: `load-${tableName}`,
    text: `SELECT string_agg(body, ',') AS bodies FROM ${unnestArray('$2', 'uuid')} AS requested (id), LATERAL (
             SELECT body FROM ${tableName} WHERE herd_id = $1 AND ${idColumn} = requested.id LIMIT 1
           ) AS stored`,
    values: [herdId, toArrayLiteral(ids)],
  });
  return JSON.parse(`[${rows[0].bodies ?? ''}]`);
}
