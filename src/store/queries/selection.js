import { selectJson } from '../database.js';
import { requireCompleteCache } from '../incompleteCache.js';
import { buildAnimalFilter } from './animals.js';

/** The ids of all animals that match `filters`, without reading their summaries. */
export function listAnimalIds(reader, filters) {
  requireCompleteCache(reader);
  const { sql, herdKey } = reader;
  const { where, parameters } = buildAnimalFilter(filters);
  return selectJson(
    sql,
    `SELECT json_quote(id) AS json FROM animals WHERE herd_key = ? AND ${where}`,
    [herdKey, ...parameters],
  );
}
