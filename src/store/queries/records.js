/** Returns null when `id` is missing or unknown, which a form treats as a new record. */
export async function getRecord(reader, { id }) {
  return (await reader.loadRecord(id)) ?? null;
}
