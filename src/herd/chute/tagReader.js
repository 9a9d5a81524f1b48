// An ISO 11784 id: a 3-digit country or manufacturer code, then 12 digits.
const TRAILING_ELECTRONIC_ID = /\d{3}[\s._-]?\d{12}\s*$/;

/**
 * A tag reader appends to whichever field has focus. Splits `text` into what was typed before the
 * read and the `electronicId`, which is null when `text` does not end in one.
 */
export function splitReaderInput(text) {
  const match = TRAILING_ELECTRONIC_ID.exec(text);
  if (!match) return { typedText: text, electronicId: null };
  return { typedText: text.slice(0, match.index), electronicId: match[0].trim() };
}
