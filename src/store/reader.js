import { createHerdView } from '../herd/herdView.js';
import { JSON_LIST, selectJson } from './statements.js';

const RECORD_JSON = `'[' || json_quote(id) || ',' || json_quote(table_name) || ',' || fields || ']'`;

/**
 * Loads one herd's records for a query or a command. Every loaded record is added to `herd`, the
 * view that the rules in `src/herd/` read.
 */
export function createReader(sql, herdState, today) {
  const herd = createHerdView(herdState.settings);
  const idsWithLoadedLinks = new Set();

  /** Loads the records that match any of the SQL `conditions`, each of which takes `parameters`. */
  async function loadMatching(conditions, parameters) {
    const rows = await selectJson(
      sql,
      conditions
        .map(
          (where) => `SELECT ${RECORD_JSON} AS json FROM records WHERE herd_key = ? AND ${where}`,
        )
        .join(' UNION ALL '),
      conditions.flatMap(() => [herdState.key, ...parameters]),
    );
    // A record already in the view may hold a command's unsaved changes.
    const newRecords = [];
    const records = rows.map(([id, table, fields]) => {
      const loadedRecord = herd.getRecord(id);
      if (!loadedRecord) newRecords.push(Object.assign(fields, { id, table }));
      return loadedRecord ?? fields;
    });
    herd.putRecords(newRecords);
    return records;
  }

  /** Returns the records that exist, deleted ones included. Null ids are ignored. */
  async function loadRecords(ids) {
    const uniqueIds = [...new Set(ids)].filter(Boolean);
    const missingIds = uniqueIds.filter((id) => !herd.getRecord(id));
    if (missingIds.length > 0) {
      await loadMatching([`id IN ${JSON_LIST}`], [JSON.stringify(missingIds)]);
    }
    return uniqueIds.map(herd.getRecord).filter(Boolean);
  }

  async function loadRecord(id) {
    await loadRecords([id]);
    return herd.getRecord(id);
  }

  /** Returns the undeleted records that match an SQL `condition` on the `records` table. */
  async function loadWhere(condition, parameters) {
    return (await loadMatching([condition], parameters)).filter((record) => !record.deleted);
  }

  function loadTable(table) {
    return loadWhere('table_name = ?', [table]);
  }

  /** A cow's calves and breedings, an animal's health events, or a lot's movements. */
  function loadChildren(parentIds) {
    return loadWhere(`parent_id IN ${JSON_LIST}`, [JSON.stringify(parentIds)]);
  }

  async function loadLinkingRecords(animalIds) {
    const newIds = [...new Set(animalIds)].filter((id) => id && !idsWithLoadedLinks.has(id));
    if (newIds.length === 0) return;
    for (const id of newIds) idsWithLoadedLinks.add(id);
    const columns = ['parent_id', 'recipient_id', 'foster_id'];
    await loadMatching(
      columns.map((column) => `${column} IN ${JSON_LIST}`),
      [JSON.stringify(newIds)],
    );
  }

  /**
   * Loads animals with all that the rules need for them: health events, a cow's calves and
   * breedings, and a calf's cows and siblings. Returns the animals.
   */
  async function loadFamilies(animalIds) {
    const animals = await loadRecords(animalIds);
    const relativeIds = animals.flatMap(listRelativeIds);
    await Promise.all([
      loadRecords(relativeIds),
      loadLinkingRecords([...animalIds, ...relativeIds]),
    ]);
    return animals;
  }

  async function loadFamily(animalId) {
    const [animal] = await loadFamilies([animalId]);
    return animal;
  }

  return {
    sql,
    herd,
    herdKey: herdState.key,
    settings: herdState.settings,
    isPartlyDownloaded: herdState.isPartlyDownloaded,
    today,
    loadRecord,
    loadRecords,
    loadWhere,
    loadTable,
    loadChildren,
    loadFamily,
    loadFamilies,
  };
}

/** A calf's cows, and the other record of a heifer that was added to the cows. */
function listRelativeIds(animal) {
  const { damId, recipId, fosterId, promotedCowId, sourceCalfId } = animal;
  return [damId, recipId, fosterId, promotedCowId, sourceCalfId].filter(Boolean);
}
