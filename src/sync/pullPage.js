// A page is a pull's reply with `recordsJson` in place of `records`. SQLite parses that text on its
// own thread, so a download takes no time from the screens.

/** `text` is a pull's reply. Its only array is `records`, and it has no string outside that array. */
export function parsePullPage(text) {
  const start = text.indexOf('[');
  const end = text.lastIndexOf(']') + 1;
  const { records, ...otherFields } = JSON.parse(`${text.slice(0, start)}[]${text.slice(end)}`);
  return { ...otherFields, recordsJson: text.slice(start, end) };
}

/** The page for a reply that is already parsed. */
export function toPullPage({ records, ...otherFields }) {
  return { ...otherFields, recordsJson: JSON.stringify(records) };
}
