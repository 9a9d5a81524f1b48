import { without } from 'es-toolkit';

const NO_RECORDS = Object.freeze([]);

function addToIndex(index, fieldName, record) {
  const linkedId = record[fieldName];
  if (!linkedId || record.deleted) return;
  if (index.has(linkedId)) index.get(linkedId).push(record);
  else index.set(linkedId, [record]);
}

function removeFromIndex(index, fieldName, record) {
  const linkedId = record?.[fieldName];
  if (index.has(linkedId)) index.set(linkedId, without(index.get(linkedId), record));
}

/**
 * An in-memory index over any subset of a herd's records, which the rules read. A record is
 * `{ id, table, ...fields }`. `settings` holds the fields of the herd's own row.
 */
export function createHerdView(settings, initialRecords = []) {
  const recordsById = new Map();
  // table -> field name -> linked id -> records. Each index is built on first use.
  const linkIndexes = new Map();

  function putRecords(records) {
    for (const record of records) {
      for (const [fieldName, index] of linkIndexes.get(record.table) ?? NO_RECORDS) {
        removeFromIndex(index, fieldName, recordsById.get(record.id));
        addToIndex(index, fieldName, record);
      }
      recordsById.set(record.id, record);
    }
  }

  /** Also returns deleted records, so that links to them still resolve. */
  function getRecord(id) {
    return recordsById.get(id);
  }

  function buildLinkIndex(table, fieldName) {
    const index = new Map();
    for (const record of recordsById.values()) {
      if (record.table === table) addToIndex(index, fieldName, record);
    }
    if (!linkIndexes.has(table)) linkIndexes.set(table, new Map());
    linkIndexes.get(table).set(fieldName, index);
    return index;
  }

  /** Lists the undeleted records of `table` whose `fieldName` is `id`. Do not mutate the result. */
  function listLinked(table, fieldName, id) {
    const index = linkIndexes.get(table)?.get(fieldName) ?? buildLinkIndex(table, fieldName);
    return index.get(id) ?? NO_RECORDS;
  }

  function hasLinkedCalves(cowId) {
    return ['damId', 'recipId', 'fosterId'].some(
      (fieldName) => listLinked('calves', fieldName, cowId).length > 0,
    );
  }

  /** One phone may delete a cow while another records her calf; the calf then keeps her. */
  function isDeleted(record) {
    return Boolean(record.deleted) && !(record.table === 'cows' && hasLinkedCalves(record.id));
  }

  /** Returns the record only if it is loaded and not deleted. */
  function getLiveRecord(id) {
    const record = recordsById.get(id);
    return record && !isDeleted(record) ? record : undefined;
  }

  function listRecords(table) {
    return [...recordsById.values()].filter(
      (record) => record.table === table && !isDeleted(record),
    );
  }

  putRecords(initialRecords);
  return {
    settings,
    putRecords,
    getRecord,
    getLiveRecord,
    listRecords,
    listLinked,
    hasLinkedCalves,
    isDeleted,
  };
}
