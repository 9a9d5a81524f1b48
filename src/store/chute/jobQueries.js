import { pick } from 'es-toolkit';
import { getMinWeighingAge, JOB_TYPES } from '../../herd/chute/jobs.js';
import { addDays } from '../../herd/dates.js';
import { hasFeature } from '../../herd/plans.js';
import { getSeason } from '../../herd/seasons.js';
import { requireCompleteCache } from '../incompleteCache.js';
import { readPreference } from '../preferences.js';
import {
  listCalfSeasons,
  listPastures,
  selectAnimals,
  WORKABLE_ANIMALS,
} from '../queries/animals.js';
import { getLot } from '../queries/lots.js';
import {
  countEntries,
  getEntryName,
  getInputName,
  getPrefixRange,
  getRosterName,
  readEntries,
  readJob,
} from './jobStorage.js';

const REMAINING_ANIMALS = `${WORKABLE_ANIMALS}
  AND id IN (SELECT value FROM json_each((SELECT value FROM preferences WHERE name = ?)))
  AND NOT EXISTS (SELECT 1 FROM preferences WHERE name = ? || animals.id)`;

function getRemainingParameters(job) {
  return [getRosterName(job), getEntryName(job, '')];
}

/** The current job and how far it has come. `job` is null when there is none. */
export async function getChuteProgress(reader) {
  const job = await readJob(reader);
  if (!job) return { job: null };
  const { remainingCount } = await reader.sql.getFirstAsync(
    `SELECT count(*) AS remainingCount FROM ${REMAINING_ANIMALS}`,
    [reader.herdKey, ...getRemainingParameters(job)],
  );
  const entryCount = await countEntries(reader, job);
  const [lastEntry] = await readEntries(reader, job, 1);
  return {
    job,
    isDateConfirmed: job.dateConfirmedOn === reader.today,
    entryCount,
    remainingCount,
    totalCount: entryCount + remainingCount,
    lastEntry,
    lot: await getLot(reader, { id: job.service.lotId }),
    savedInput: await readPreference(reader.sql, getInputName(job)),
  };
}

/** The day's list, newest first. An entry's `id` is its animal's. */
export async function listChuteEntries(reader, { limit = -1 } = {}) {
  const job = await readJob(reader);
  return job ? readEntries(reader, job, limit) : [];
}

/** The pregnancy check's running totals, as `{ pregnantCount, openCount }`. */
export async function countCheckResults(reader) {
  const job = await readJob(reader);
  if (!job) return null;
  return reader.sql.getFirstAsync(
    `SELECT count(*) FILTER (WHERE value ->> 'result' = 'pregnant') AS pregnantCount,
       count(*) FILTER (WHERE value ->> 'result' = 'open') AS openCount
     FROM preferences WHERE name BETWEEN ? AND ?`,
    getPrefixRange(getEntryName(job, '')),
  );
}

/** The animals that the job expects and that have not come through, in tag order. */
export async function listRemainingAnimals(reader, { limit = -1 } = {}) {
  const job = await readJob(reader);
  if (!job) return [];
  return selectAnimals(
    reader,
    `rowid IN (SELECT rowid FROM ${REMAINING_ANIMALS} ORDER BY sort_key LIMIT ?) ORDER BY sort_key`,
    [reader.herdKey, ...getRemainingParameters(job), limit],
  );
}

/** The newest season with a calf that is old enough for the weighing and has not had it. */
async function findSeasonToWeigh({ sql, herdKey, today }, jobType) {
  const row = await sql.getFirstAsync(
    `SELECT season FROM animals
     WHERE herd_key = ? AND kind = 'calf' AND status = 'alive' AND birth_date <= ?
       AND instr(missing_weights, ?)
     ORDER BY season DESC LIMIT 1`,
    [herdKey, addDays(today, -getMinWeighingAge(jobType)), JOB_TYPES[jobType].weighing.weightField],
  );
  return row?.season;
}

function toFormValues(job, { plan }) {
  return {
    ...pick(job, ['date', 'pasture', 'season', 'kind']),
    ...job.service,
    ...job.treatment,
    hasTreatment: Boolean(job.treatment) && hasFeature(plan, 'health'),
  };
}

/** The choices and initial values of the form that starts a job or changes the current one. */
export async function getChuteJobForm(reader, { jobType }) {
  requireCompleteCache(reader);
  const job = await readJob(reader);
  const isStarted = job?.type === jobType;
  const calfSeasons = await listCalfSeasons(reader);
  const seasons = calfSeasons.length > 0 ? calfSeasons : [getSeason(reader.today, reader.settings)];
  const seasonToWeigh = JOB_TYPES[jobType].weighing && (await findSeasonToWeigh(reader, jobType));
  const defaultValues = {
    date: reader.today,
    pasture: null,
    kind: null,
    // A calf that missed its weighing years ago must not set the default.
    season: seasons.slice(0, 3).includes(seasonToWeigh) ? seasonToWeigh : seasons[0],
    type: 'vaccination',
  };
  return {
    isStarted,
    seasons,
    pastures: await listPastures(reader),
    initialValues: { ...defaultValues, ...(isStarted && toFormValues(job, reader.settings)) },
  };
}
