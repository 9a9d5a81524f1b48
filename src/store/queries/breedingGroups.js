import { getSireLabel } from '../../herd/animals.js';
import { compareTags } from '../../herd/tags.js';
import { selectJson } from '../statements.js';
import { requireCompleteCache } from '../incompleteCache.js';
import { listBreedingsById } from './breedings.js';

const GROUPS = `records
  WHERE herd_key = ? AND table_name = 'breedingGroups' AND fields ->> 'deleted' IS NOT TRUE`;

/** A group's breedings. `breeding_summaries` omits deleted ones, and those of a deleted cow. */
export async function loadGroupBreedings(reader, groupId) {
  requireCompleteCache(reader);
  const ids = await selectJson(
    reader.sql,
    `SELECT json_quote(id) AS json FROM breeding_summaries WHERE herd_key = ? AND group_id = ?`,
    [reader.herdKey, groupId],
  );
  return reader.loadRecords(ids);
}

export async function loadDeletedGroupBreedings(reader, groupId) {
  const ids = await selectJson(
    reader.sql,
    `SELECT json_quote(id) AS json FROM records
     WHERE herd_key = ? AND group_id = ? AND fields ->> 'deleted'`,
    [reader.herdKey, groupId],
  );
  return reader.loadRecords(ids);
}

function summarizeGroup(herd, group, cowCount) {
  return { ...group, cowCount, bullLabel: getSireLabel(herd, { sireId: group.bullId }) };
}

export async function hasBreedingGroups({ sql, herdKey }) {
  return Boolean(await sql.getFirstAsync(`SELECT 1 FROM ${GROUPS} LIMIT 1`, [herdKey]));
}

/** Latest start first. */
export async function listBreedingGroups(reader, { limit = -1 } = {}) {
  const rows = await reader.sql.getAllAsync(
    `SELECT id, (
       SELECT count(*) FROM breeding_summaries WHERE herd_key = page.herd_key AND group_id = page.id
     ) AS cowCount
     FROM (
       SELECT herd_key, id FROM ${GROUPS}
       ORDER BY fields ->> 'start' DESC, fields ->> 'name' LIMIT ?
     ) AS page`,
    [reader.herdKey, limit],
  );
  const groups = await reader.loadRecords(rows.map((row) => row.id));
  await reader.loadRecords(groups.map((group) => group.bullId));
  return groups.map((group, index) => summarizeGroup(reader.herd, group, rows[index].cowCount));
}

/** The group with its `breedings` in tag order, or null when it is deleted. */
export async function getBreedingGroup(reader, { id }) {
  const group = await reader.loadRecord(id);
  if (!group || group.deleted) return null;
  await reader.loadRecord(group.bullId);
  const ids = (await loadGroupBreedings(reader, id)).map((breeding) => breeding.id);
  const breedings = await listBreedingsById(reader, ids);
  breedings.sort((first, second) => compareTags(first.cow.tag, second.cow.tag));
  return { ...summarizeGroup(reader.herd, group, breedings.length), breedings };
}

export async function getBreedingGroupFormValues(reader, { id }) {
  const group = await reader.loadRecord(id);
  if (!group) return { start: reader.today, cowIds: [] };
  const breedings = await loadGroupBreedings(reader, id);
  return { ...group, cowIds: breedings.map((breeding) => breeding.cowId) };
}
