export function normalizeTag(tag) {
  return (tag ?? '').trim().toLowerCase();
}

/**
 * Returns a string whose binary order is natural order (2, 10, 10A): each digit run loses its
 * leading zeros and gains a length prefix. `7` and `007` therefore share a key.
 */
export function getTagSortKey(tag) {
  return normalizeTag(tag).replace(
    /0*(\d+)/g,
    (match, digits) => String(digits.length).padStart(2, '0') + digits,
  );
}

export function compareText(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function compareTags(firstTag, secondTag) {
  return (
    compareText(getTagSortKey(firstTag), getTagSortKey(secondTag)) ||
    compareText(normalizeTag(firstTag), normalizeTag(secondTag))
  );
}

/** Tag readers and printed tags group the digits with spaces, dots, underscores or dashes. */
export function normalizeElectronicId(electronicId) {
  return normalizeTag(electronicId).replace(/[\s._-]/g, '');
}
