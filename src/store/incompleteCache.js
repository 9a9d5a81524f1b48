import { getTagSortKey, normalizeElectronicId, normalizeTag } from '../herd/tags.js';
import { PartialHerdError } from './errors.js';
import { JSON_LIST, selectJson } from './statements.js';
import { createReader } from './reader.js';
import { toFamilyMarks } from './staleAnimals.js';
import { refreshSummaries } from './summaryCache.js';

// During a first download or a background rebuild, `reader.isCacheComplete` is false and cached rows
// may be missing or out of date. Every screen then says so. Code whose result must be final either
// waits with `requireCompleteCache`, or updates the rows that it needs with `refreshAnimals`.

export class IncompleteCacheError extends Error {}

/** The store runs the calling query or command again once the cache is complete. */
export function requireCompleteCache(reader) {
  if (!reader.isCacheComplete) throw new IncompleteCacheError('The summary cache is incomplete');
}

/** False also after an interrupted first download, whose complete cache covers part of the herd. */
export function hasWholeHerd(reader) {
  return reader.isCacheComplete && !reader.isPartlyDownloaded;
}

/** As `requireCompleteCache`, for a result that would be wrong for part of a herd. */
export function requireWholeHerd(reader) {
  requireCompleteCache(reader);
  if (reader.isPartlyDownloaded) throw new PartialHerdError();
}

export async function refreshAnimals({ sql, herdKey, settings, today, isCacheComplete }, ids) {
  const animalIds = ids.filter(Boolean);
  if (isCacheComplete || animalIds.length === 0) return;
  // The caller's reader may hold a command's unsaved changes.
  await refreshSummaries(
    createReader(sql, { key: herdKey, settings }, today),
    toFamilyMarks(animalIds),
  );
}

/** Scans the records of `tables` for a tag or an electronic id like `text`, without the cache. */
export async function findIdsByIdentifier({ sql, herdKey }, { tables, text }) {
  // Every match has these digits in this order, so SQL can drop most rows.
  const pattern = `%${[...normalizeTag(text).replace(/[^1-9]/g, '')].join('%')}%`;
  const candidates = await selectJson(
    sql,
    `SELECT json_array(id, fields ->> 'tag', fields ->> 'electronicId') AS json FROM records
     WHERE herd_key = ? AND table_name IN ${JSON_LIST}
       AND json_extract(fields, '$.tag', '$.electronicId') LIKE ?`,
    [herdKey, JSON.stringify(tables), pattern],
  );
  const sortKey = getTagSortKey(text);
  const normalizedId = normalizeElectronicId(text);
  return candidates
    .filter(
      ([, tag, electronicId]) =>
        getTagSortKey(tag) === sortKey ||
        (electronicId && normalizeElectronicId(electronicId) === normalizedId),
    )
    .map(([id]) => id);
}
