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

/** Most used first. Only calves have a `season`. */
function listBreeds({ sql, herdKey }, kind, season = null) {
  return selectJson(
    sql,
    `SELECT json_quote(breed) AS json FROM animals
     WHERE herd_key = ? AND kind = ? AND season IS ? AND breed IS NOT NULL
     GROUP BY breed COLLATE NOCASE ORDER BY count(*) DESC`,
    [herdKey, kind, season],
  );
}

/** The breeds of the calves of `season` (by default the latest), then of the cows and bulls. */
export async function listHerdBreeds(reader, { season }) {
  const calfSeason = season ?? (await listCalfSeasons(reader))[0];
  const breedsByKind = await Promise.all([
    listBreeds(reader, 'calf', calfSeason),
    listBreeds(reader, 'cow'),
    listBreeds(reader, 'bull'),
  ]);
  const breeds = [...breedsByKind.flat(), reader.settings.defaultBreed];
  return uniqBy(breeds.filter(Boolean), normalizeTag);
}

export async function getCalfFilterChoices(reader, { season }) {
  const [seasons, breeds, pastures, weaning, yearling] = await Promise.all([
    listCalfSeasons(reader),
    listHerdBreeds(reader, { season }),
    listPastures(reader),
    countCalves(reader, { readyFor: 'weaning' }),
    countCalves(reader, { readyFor: 'yearling' }),
  ]);
  return {
    seasons,
    pastures,
    breeds: sortBy(breeds, [normalizeTag]),
    readyCounts: { weaning, yearling },
  };
}
