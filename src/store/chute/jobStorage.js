import { selectJson } from '../statements.js';
import { readPreference } from '../preferences.js';

// A job lives in `preferences`, so it stays on this phone and is written in the same transaction as
// its records. Each entry has its own row, which keeps the cost of a save independent of job size.

export function getJobName({ settings }) {
  return `chuteJob:${settings.id}`;
}

export function getJobPrefix(job) {
  return `chute:${job.id}:`;
}

/** The ids of the animals that the job expects. */
export function getRosterName(job) {
  return `${getJobPrefix(job)}roster`;
}

/** What has been typed for the animal in the chute. */
export function getInputName(job) {
  return `${getJobPrefix(job)}input`;
}

export function getEntryName(job, animalId) {
  return `${getJobPrefix(job)}entry:${animalId}`;
}

/** Bounds for `name BETWEEN ? AND ?`. The tilde sorts after every character used in a name. */
export function getPrefixRange(prefix) {
  return [prefix, `${prefix}~`];
}

export async function readJob(reader) {
  return readPreference(reader.sql, getJobName(reader));
}

export function readEntry({ sql }, job, animalId) {
  return readPreference(sql, getEntryName(job, animalId));
}

/** Newest first. */
export function readEntries({ sql }, job, limit) {
  return selectJson(
    sql,
    `SELECT value AS json FROM preferences WHERE name BETWEEN ? AND ?
     ORDER BY value ->> 'sequence' DESC LIMIT ?`,
    [...getPrefixRange(getEntryName(job, '')), limit],
  );
}

export async function countEntries({ sql }, job) {
  const { entryCount } = await sql.getFirstAsync(
    'SELECT count(*) AS entryCount FROM preferences WHERE name BETWEEN ? AND ?',
    getPrefixRange(getEntryName(job, '')),
  );
  return entryCount;
}
