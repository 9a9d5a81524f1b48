import { pick } from 'es-toolkit';
import { describeFields, getRecordTitle, listLinkedIds } from '../../herd/recordLabels.js';
import { JSON_LIST, selectJson } from '../statements.js';
import { getLastChange } from './recordHistory.js';

// The tables that can be restored, each with the fields that tell its records apart.
const SUMMARY_FIELD_NAMES = {
  cows: ['name', 'breed', 'birthDate'],
  bulls: ['tag', 'breed', 'birthDate'],
  calves: ['damId', 'sex', 'birthDate'],
  breedings: ['method', 'date', 'sireName', 'sireId', 'groupId'],
  breedingGroups: ['bullId', 'start', 'end'],
  healthEvents: ['date', 'product'],
  semenLots: ['kind', 'canister'],
  tankMovements: ['date', 'reason', 'delta'],
};

// A straw is restored with its breeding, and a breeding with its deleted group. A cow that has a row
// in `animals` is kept by a calf, whatever her flag says.
const DELETED_IDS_QUERY = `
  SELECT json_quote(id) AS json FROM records AS record INDEXED BY records_by_deletion
  WHERE herd_key = ? AND fields ->> '$.deleted' AND table_name IN ${JSON_LIST}
    AND fields ->> '$.breedingId' IS NULL
    AND NOT EXISTS (SELECT 1 FROM animals WHERE herd_key = record.herd_key AND id = record.id)
    AND NOT EXISTS (
      SELECT 1 FROM records
      WHERE herd_key = record.herd_key AND id = record.group_id AND fields ->> '$.deleted'
    )
  ORDER BY updated_at DESC LIMIT ?`;

/** Returns `[{ id, table, title, facts, lastChange }]`, most recently deleted first. */
export async function listDeletedRecords(reader, { userId, limit = -1 }) {
  const { sql, herd, herdKey } = reader;
  const tables = JSON.stringify(Object.keys(SUMMARY_FIELD_NAMES));
  const records = await reader.loadRecords(
    await selectJson(sql, DELETED_IDS_QUERY, [herdKey, tables, limit]),
  );
  await reader.loadRecords(records.flatMap((record) => listLinkedIds(record.table, record)));
  const deletedRecords = [];
  for (const record of records) {
    const { id, table } = record;
    deletedRecords.push({
      id,
      table,
      title: getRecordTitle(herd, record),
      facts: describeFields(herd, table, pick(record, SUMMARY_FIELD_NAMES[table])),
      lastChange: await getLastChange(reader, { recordId: id, userId }),
    });
  }
  return deletedRecords;
}
