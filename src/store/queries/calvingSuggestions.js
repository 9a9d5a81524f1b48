import { omit, sortBy } from 'es-toolkit';
import { getBirthCowId, hasDeparted } from '../../herd/animals.js';
import { findMatchingBreeding } from '../../herd/breedings.js';
import { suggestCalfTag } from '../../herd/calfTags.js';
import { isSameCalving, listBorneCalves } from '../../herd/calvings.js';
import { getSeason } from '../../herd/seasons.js';
import { selectJson } from '../statements.js';
import { hasWholeHerd } from '../incompleteCache.js';
import { listCalfSeasons, selectAnimals } from './animals.js';
import { findCowByTag } from './cows.js';

const RECENT_CALF_COUNT = 5;
const UNKNOWN_DONOR_TAG = 'Unknown';
const TWIN_FIELD_NAMES = [
  'damId',
  'recipId',
  'donorTag',
  'birthDate',
  'sireId',
  'sireName',
  'breed',
];
const TAGGED_CALVES_OF_SEASON = "kind = 'calf' AND season = ? AND sort_key <> ''";

/** The season's latest tagged calves, oldest first. */
async function listRecentCalves(reader, season) {
  const calves = await selectAnimals(
    reader,
    `${TAGGED_CALVES_OF_SEASON} ORDER BY birth_date DESC, id DESC LIMIT ?`,
    [season, RECENT_CALF_COUNT],
  );
  return calves.reverse();
}

/** The `reference` of `suggestCalfTag`, or null when the herd has no tagged calf. */
async function loadTagReference(reader, birthSeason) {
  const seasons = sortBy(await listCalfSeasons(reader), [
    (season) => Math.abs(season - birthSeason),
    (season) => season,
  ]);
  for (const season of seasons) {
    const recentCalves = await listRecentCalves(reader, season);
    if (recentCalves.length === 0) continue;
    const tags = await selectJson(
      reader.sql,
      `SELECT json_quote(tag_key) AS json FROM animals WHERE herd_key = ? AND ${TAGGED_CALVES_OF_SEASON}`,
      [reader.herdKey, season],
    );
    return { season, tags, recentCalves };
  }
  return null;
}

function findBreeding(herd, { cowId, birthDate, breedingId }) {
  const ownBreeding = herd.getLiveRecord(breedingId);
  if (ownBreeding && ownBreeding.cowId === cowId) return ownBreeding;
  const twinIds = listBorneCalves(herd, cowId)
    .filter((calf) => isSameCalving(calf.birthDate, birthDate))
    .map((calf) => calf.id);
  return findMatchingBreeding(herd, cowId, birthDate, twinIds);
}

function findGeneticDam(reader, { damId, recipId, donorTag }) {
  const isDamIdGenetic = !donorTag || (damId && recipId);
  return isDamIdGenetic ? reader.loadRecord(damId) : findCowByTag(reader, donorTag);
}

/**
 * What the Calving form fills in for a calf of these cows born on `birthDate`. Returns `{ values,
 * breeding, weighsAtBirth }`, where `breeding` is the source of the sire and the donor.
 */
export async function getCalvingSuggestions(reader, { damId, recipId, birthDate, breedingId }) {
  const { herd, settings } = reader;
  const cowId = getBirthCowId({ damId, recipId });
  const cow = await reader.loadFamily(cowId);
  const match = findBreeding(herd, { cowId, birthDate, breedingId });
  // A recipient's own services say nothing about the sire of an embryo.
  const breeding = recipId && match?.method !== 'embryo' ? undefined : match;
  const donorTag = breeding?.method === 'embryo' ? (breeding.donorTag ?? UNKNOWN_DONOR_TAG) : null;
  const geneticDam = await findGeneticDam(reader, { damId, recipId, donorTag });
  const bull = await reader.loadRecord(breeding?.sireId);
  const season = getSeason(birthDate, settings);
  const reference = await loadTagReference(reader, season);
  return {
    breeding,
    weighsAtBirth: reference?.recentCalves.some((calf) => calf.birthWeight) ?? false,
    values: {
      // The next free tag is unknown until every calf is in the cache.
      tag: hasWholeHerd(reader)
        ? suggestCalfTag({ reference, season, damTag: cow?.tag }, settings)
        : null,
      sireId: breeding?.sireId ?? null,
      sireName: breeding?.sireName ?? null,
      breed: geneticDam?.breed ?? bull?.breed ?? settings.defaultBreed ?? null,
      donorTag,
    },
  };
}

/** The Calving form's initial values: the calf with `id`, or a new one with its suggestions. */
export async function getCalvingFormValues(reader, { id, damId, breedingId, twinOfId }) {
  const calf = await reader.loadFamily(id);
  if (calf) {
    return {
      ...omit(calf, ['status', 'statusDate']),
      isStillborn: calf.status === 'stillborn',
      isPresent: !hasDeparted(calf) && !reader.herd.getLiveRecord(calf.promotedCowId),
    };
  }
  const breeding = await reader.loadRecord(breedingId);
  const twin = await reader.loadRecord(twinOfId);
  const values = {
    damId: breeding?.cowId ?? damId ?? null,
    birthDate: reader.today,
    easeScore: 1,
    isStillborn: false,
    isPresent: true,
    ...(twin && {
      ...Object.fromEntries(TWIN_FIELD_NAMES.map((name) => [name, twin[name] ?? null])),
      isConfirmedTwin: true,
      enteredFieldNames: TWIN_FIELD_NAMES,
    }),
  };
  const suggestions = await getCalvingSuggestions(reader, { ...values, breedingId });
  return { ...suggestions.values, ...values, weighsAtBirth: suggestions.weighsAtBirth };
}
