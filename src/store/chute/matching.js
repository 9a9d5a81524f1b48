import { sortBy, uniqBy } from 'es-toolkit';
import { getJobKinds, JOB_TYPES } from '../../herd/chute/jobs.js';
import {
  describePossiblePregnancy,
  describeService,
  listConfirmableBreedings,
} from '../../herd/chute/pregnancyChecks.js';
import { compareTags, getTagSortKey, normalizeTag } from '../../herd/tags.js';
import { JSON_LIST } from '../statements.js';
import { listAnimalsById, selectAnimals } from '../queries/animals.js';
import { listAnimalsByIdentifier } from '../queries/search.js';
import { getRosterName, readEntry, readJob } from './jobStorage.js';

const SUGGESTION_COUNT = 6;
const ZERO_PADDINGS = ['', '0', '00', '000'];

/** A heifer that was added to the cows is still weighed with her calf crop. */
function isEligible(job, animal) {
  const isPromotedInSeason = animal.isPromoted && animal.season === job.season;
  return animal.isPresent || Boolean(JOB_TYPES[job.type].weighing && isPromotedInSeason);
}

/** A heifer may have been given a new tag when she was added to the cows. */
async function listSourceCalves(reader, job, animals) {
  if (!JOB_TYPES[job.type].weighing) return [];
  const cowIds = animals.filter(({ kind }) => kind === 'cow').map(({ id }) => id);
  const ids = (await reader.loadRecords(cowIds)).map((cow) => cow.sourceCalfId).filter(Boolean);
  return ids.length > 0 ? listAnimalsById(reader, { ids }) : [];
}

async function listExactMatches(reader, job, text) {
  const animals = await listAnimalsByIdentifier(reader, { text });
  const sourceCalves = await listSourceCalves(reader, job, animals);
  return uniqBy([...animals, ...sourceCalves], ({ id }) => id).filter(({ kind }) =>
    getJobKinds(job).includes(kind),
  );
}

/** Tags that start with `text`, or that differ from it only in leading zeros. */
async function listSimilarTags(reader, job, text) {
  const tagKey = normalizeTag(text);
  const scope = `+kind IN ${JSON_LIST} AND is_present = 1 ORDER BY tag_key LIMIT ?`;
  const scopeParameters = [JSON.stringify(getJobKinds(job)), SUGGESTION_COUNT];
  const paddedKeys = ZERO_PADDINGS.map((zeros) => tagKey.replace(/^0*/, zeros)).filter(
    (key) => key !== tagKey && getTagSortKey(key) === getTagSortKey(tagKey),
  );
  const paddedMatches = await selectAnimals(reader, `tag_key IN ${JSON_LIST} AND ${scope}`, [
    JSON.stringify(paddedKeys),
    ...scopeParameters,
  ]);
  const prefixMatches = await selectAnimals(reader, `tag_key > ? AND tag_key < ? AND ${scope}`, [
    tagKey,
    `${tagKey}\u{10FFFF}`,
    ...scopeParameters,
  ]);
  const tags = [...paddedMatches, ...prefixMatches].map(({ tag }) => tag);
  return uniqBy(tags, normalizeTag).sort(compareTags);
}

async function listBreedingChoices(reader, job, cowId) {
  if (job.type !== 'pregnancyCheck') return [];
  const cow = await reader.loadFamily(cowId);
  const breedings = listConfirmableBreedings(reader.herd, cow, job.date);
  await reader.loadRecords(breedings.map(({ sireId }) => sireId));
  return breedings.map((breeding) => ({
    id: breeding.id,
    method: breeding.method,
    label: describeService(breeding),
    detail: describePossiblePregnancy(reader.herd, breeding, job.date),
  }));
}

async function addJobDetails(reader, job, animal) {
  const { position } = await reader.sql.getFirstAsync(
    'SELECT instr(value, ?) AS position FROM preferences WHERE name = ?',
    [animal.id, getRosterName(job)],
  );
  return {
    ...animal,
    isOnRoster: position > 0,
    entry: await readEntry(reader, job, animal.id),
    breedings: await listBreedingChoices(reader, job, animal.id),
  };
}

/**
 * Looks up `text`, a tag or an electronic id, for the current job. `animalId` is an explicit choice
 * and replaces the lookup. `animal` is set only when exactly one animal matches in full, so neither
 * a repeated tag nor a prefix selects one.
 */
export async function findChuteMatches(reader, { text, animalId }) {
  const job = await readJob(reader);
  if (!job || (!animalId && !normalizeTag(text))) return { candidates: [], similarTags: [] };
  const matches = animalId
    ? await listAnimalsById(reader, { ids: [animalId] })
    : await listExactMatches(reader, job, text);
  const candidates = [];
  for (const match of matches) {
    if (animalId || isEligible(job, match))
      candidates.push(await addJobDetails(reader, job, match));
  }
  return {
    text,
    animal: candidates.length === 1 ? candidates[0] : undefined,
    candidates: sortBy(candidates, [
      ({ isOnRoster }) => !isOnRoster,
      ({ entry }) => Boolean(entry),
      ({ season }) => -(season ?? Infinity),
    ]),
    departedAnimal: matches.find((match) => !match.isPresent && !match.isPromoted),
    similarTags: animalId ? [] : await listSimilarTags(reader, job, text),
  };
}
