// One long string binds much faster than an array, whose every item pg would escape.

/** `items` have a `body` of JSON text, which holds no raw line feed. */
export function toBodyLines(items) {
  return items.map((item) => item.body).join('\n');
}

/**
 * An SQL set of the items in the array `placeholder`. The subquery hides its length from the planner,
 * which would otherwise plan each call again.
 */
export function unnestArray(placeholder, itemType) {
  return `unnest((SELECT ${placeholder}::${itemType}[]))`;
}

/** An SQL set of the lines in `placeholder`, whose value is from `toBodyLines`. */
export function unnestLines(placeholder) {
  return `unnest(string_to_array((SELECT ${placeholder}::text), E'\\n'))`;
}

/** An array parameter, for UUIDs and numbers only: other values would need quotes. */
export function toArrayLiteral(values) {
  return `{${values.join()}}`;
}
