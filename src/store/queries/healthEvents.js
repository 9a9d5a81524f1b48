import { uniqBy } from 'es-toolkit';
import {
  describeEventWithdrawal,
  getWithdrawalEnd,
  isUnderWithdrawal,
  listHealthEvents,
} from '../../herd/health.js';
import { ANIMAL_KINDS } from '../../herd/records.js';
import { normalizeTag } from '../../herd/tags.js';
import { selectJson } from '../database.js';

// Bounds the scan, yet reaches past one vaccination of the largest herd.
const RECENT_EVENT_COUNT = 6000;

/** Newest first. */
export async function listAnimalHealthEvents(reader, { animalId }) {
  const animal = await reader.loadFamily(animalId);
  if (!animal) return [];
  return listHealthEvents(reader.herd, animal)
    .map((event) => ({
      ...event,
      withdrawalLabel: describeEventWithdrawal(event, reader.today),
      isUnderWithdrawal:
        event.withdrawalDays > 0 && isUnderWithdrawal(getWithdrawalEnd(event), reader.today),
    }))
    .reverse();
}

/** The fields of the latest event for each product, most recently used first. */
export async function listRecentTreatments({ sql, herdKey }) {
  const treatments = await selectJson(
    sql,
    `SELECT fields AS json, max(position) AS latest_position FROM (
       SELECT rowid AS position, fields FROM records
       WHERE herd_key = ? AND table_name = 'healthEvents' ORDER BY rowid DESC LIMIT ?
     ) WHERE fields ->> 'product' IS NOT NULL AND fields ->> 'deleted' IS NOT TRUE
     GROUP BY fields ->> 'product' ORDER BY latest_position DESC`,
    [herdKey, RECENT_EVENT_COUNT],
  );
  return uniqBy(treatments, ({ product }) => normalizeTag(product));
}

/** The Health form's initial values: the event with `id`, or the defaults for a new one. */
export async function getHealthEventFormValues(reader, { id, animalId, animalKind = 'cow' }) {
  const event = await reader.loadRecord(id);
  const animal = await reader.loadRecord(event?.animalId ?? animalId);
  return {
    animalId,
    date: reader.today,
    type: 'treatment',
    ...event,
    animalKind: ANIMAL_KINDS[animal?.table] ?? animalKind,
  };
}
