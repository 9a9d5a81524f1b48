import { isPlainObject, mapValues } from 'es-toolkit';

// Comparing a report's thousands of rows would cost more than rendering the visible ones again.
const MAX_COMPARED_LENGTH = 500;

function shareItems(previousItems, items) {
  if (items.length > MAX_COMPARED_LENGTH) return items;
  const getKey = (item, index) => (typeof item?.id === 'string' ? item.id : index);
  const previousByKey = new Map(previousItems.map((item, index) => [getKey(item, index), item]));
  return items.map((item, index) => shareEqualParts(previousByKey.get(getKey(item, index)), item));
}

function shareChildren(previous, next) {
  if (Array.isArray(previous) && Array.isArray(next)) return shareItems(previous, next);
  if (!isPlainObject(previous) || !isPlainObject(next)) return null;
  return mapValues(next, (value, key) => shareEqualParts(previous[key], value));
}

/**
 * Returns a value equal to `next` that reuses each equal part of `previous`, so that React skips
 * the components that show such a part. Array items are matched by `id`, or else by index.
 */
export function shareEqualParts(previous, next) {
  const shared = previous === next ? null : shareChildren(previous, next);
  if (shared === null) return next;
  const keys = Object.keys(shared);
  const isUnchanged =
    keys.length === Object.keys(previous).length &&
    keys.every((key) => key in previous && shared[key] === previous[key]);
  return isUnchanged ? previous : shared;
}
