import { selectJson } from '../statements.js';
import { requireCompleteCache } from '../incompleteCache.js';
import { buildAnimalFilter, WORKABLE_ANIMALS } from './animals.js';

/** The ids of all animals that match `filters`, without reading their summaries. */
export function listAnimalIds(reader, filters) {
  requireCompleteCache(reader);
  const { sql, herdKey } = reader;
  const { where, parameters } = buildAnimalFilter(filters);
  const animals = filters.isPresent ? WORKABLE_ANIMALS : 'animals WHERE herd_key = ?';
  return selectJson(sql, `SELECT json_quote(id) AS json FROM ${animals} AND ${where}`, [
    herdKey,
    ...parameters,
  ]);
}
