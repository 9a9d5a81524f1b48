import { groupBy, maxBy, sortBy, sumBy } from 'es-toolkit';
import { hasDeparted } from '../../herd/animals.js';
import { normalizeTag } from '../../herd/tags.js';
import { JSON_LIST } from '../statements.js';
import { countAnimals, getAnimal, listAnimals } from './animals.js';

// Matches the partial index `records_by_sire_name`.
const HAS_TYPED_SIRE = `fields ->> '$.sireName' IS NOT NULL AND fields ->> '$.deleted' IS NOT TRUE
  AND fields ->> '$.sireId' IS NULL`;

async function listUnlinkedLots(reader) {
  return (await reader.loadTable('semenLots')).filter((lot) => !lot.bullId);
}

/** Sire names that name no bull record, as `[{ id, name, spellings, recordCount }]`. */
export async function listTypedSires(reader) {
  const recordRows = await reader.sql.getAllAsync(
    `SELECT fields ->> '$.sireName' AS name, count(*) AS recordCount FROM records
     WHERE herd_key = ? AND ${HAS_TYPED_SIRE} GROUP BY name`,
    [reader.herdKey],
  );
  const lots = await listUnlinkedLots(reader);
  const rows = [...recordRows, ...lots.map((lot) => ({ name: lot.bullLabel, recordCount: 1 }))];
  const rowsByKey = groupBy(rows, ({ name }) => `name:${normalizeTag(name)}`);
  const sires = Object.entries(rowsByKey).map(([id, matches]) => ({
    id,
    name: maxBy(matches, (row) => row.recordCount).name,
    spellings: matches.map((row) => row.name),
    recordCount: sumBy(matches, (row) => row.recordCount),
  }));
  return sortBy(sires, ['id']);
}

/** The cows, calves, breedings and lots whose typed sire is `sireName`, ignoring case. */
export async function loadRecordsWithTypedSire(reader, sireName) {
  const sires = await listTypedSires(reader);
  const sire = sires.find(({ name }) => normalizeTag(name) === normalizeTag(sireName));
  if (!sire) return [];
  const records = await reader.loadWhere(
    `${HAS_TYPED_SIRE} AND fields ->> '$.sireName' IN ${JSON_LIST}`,
    [JSON.stringify(sire.spellings)],
  );
  const lots = await listUnlinkedLots(reader);
  return [...records, ...lots.filter((lot) => sire.spellings.includes(lot.bullLabel))];
}

export function countBullCalves(reader, { id }) {
  return countAnimals(reader, { kind: 'calf', sireKey: id });
}

export function listBullCalves(reader, { id, limit }) {
  return listAnimals(reader, { kind: 'calf', sireKey: id, limit });
}

/** Returns null for a deleted bull. */
export async function getBullDetail(reader, { id }) {
  const summary = await getAnimal(reader, { id });
  if (!summary) return null;
  const record = await reader.loadRecord(id);
  return { ...record, ...summary, calfCount: await countBullCalves(reader, { id }) };
}

/** The Bull form's initial values: the bull with `id`, or a new one named `sireName`. */
export async function getBullFormValues(reader, { id, sireName }) {
  const bull = await reader.loadRecord(id);
  const values = bull ?? { name: sireName, breed: reader.settings.defaultBreed };
  return {
    ...values,
    status: bull?.status ?? 'active',
    statusDate: hasDeparted(values) ? values.statusDate : reader.today,
  };
}
