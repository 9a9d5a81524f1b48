import { sortBy, uniqBy } from 'es-toolkit';
import { getSeason } from '../../herd/seasons.js';
import { normalizeTag } from '../../herd/tags.js';
import { getReadyBirthRange, WEIGHINGS } from '../../herd/weighings.js';
import { selectJson } from '../statements.js';
import {
  buildAnimalFilter,
  listAnimals,
  listCalfSeasons,
  listPastures,
  selectAnimals,
} from './animals.js';

/** `buildAnimalFilter` for calves. `readyFor`, a key of `WEIGHINGS`, keeps those due that weighing. */
function buildCalfFilter({ settings, today }, { readyFor, ...filters }) {
  const { where, parameters } = buildAnimalFilter({ ...filters, kind: 'calf' });
  if (!readyFor) return { where, parameters };
  const { firstDay, lastDay } = getReadyBirthRange(readyFor, settings, today);
  const seasons = [firstDay, lastDay].map((day) => getSeason(day, settings));
  return {
    // The season is redundant with the birth date, but precedes it in the index.
    where: `${where} AND status = 'alive' AND season BETWEEN ? AND ?
      AND birth_date BETWEEN ? AND ? AND instr(missing_weights, ?)`,
    parameters: [...parameters, ...seasons, firstDay, lastDay, WEIGHINGS[readyFor].weightField],
  };
}

export function listCalves(reader, { limit = -1, ...filters }) {
  if (!filters.readyFor) return listAnimals(reader, { ...filters, kind: 'calf', limit });
  const { where, parameters } = buildCalfFilter(reader, filters);
  return selectAnimals(reader, `${where} ORDER BY season DESC, sort_key LIMIT ?`, [
    ...parameters,
    limit,
  ]);
}

export async function countCalves(reader, filters) {
  const { where, parameters } = buildCalfFilter(reader, filters);
  const { calfCount } = await reader.sql.getFirstAsync(
    `SELECT count(*) AS calfCount FROM animals WHERE herd_key = ? AND ${where}`,
    [reader.herdKey, ...parameters],
  );
  return calfCount;
}

/** Most used first. `filters` should narrow calves to one season. */
function listBreeds({ sql, herdKey }, filters) {
  const { where, parameters } = buildAnimalFilter(filters);
  return selectJson(
    sql,
    `SELECT json_quote(breed) AS json FROM animals WHERE herd_key = ? AND ${where}
     AND breed IS NOT NULL GROUP BY breed COLLATE NOCASE ORDER BY count(*) DESC`,
    [herdKey, ...parameters],
  );
}

/** The breeds of the calves of `season` (by default the latest), then of the cows and bulls. */
export async function listHerdBreeds(reader, { season }) {
  const calfSeason = season ?? (await listCalfSeasons(reader))[0];
  const breeds = [
    ...(await listBreeds(reader, { kind: 'calf', season: calfSeason })),
    ...(await listBreeds(reader, { kind: 'cow' })),
    ...(await listBreeds(reader, { kind: 'bull' })),
    reader.settings.defaultBreed,
  ];
  return uniqBy(breeds.filter(Boolean), normalizeTag);
}

export async function getCalfFilterChoices(reader, { season }) {
  return {
    seasons: await listCalfSeasons(reader),
    pastures: await listPastures(reader),
    breeds: sortBy(await listHerdBreeds(reader, { season }), [normalizeTag]),
    readyCounts: {
      weaning: await countCalves(reader, { readyFor: 'weaning' }),
      yearling: await countCalves(reader, { readyFor: 'yearling' }),
    },
  };
}
