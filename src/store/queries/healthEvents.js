import { uniqBy } from 'es-toolkit';
import {
  describeEventWithdrawal,
  getWithdrawalEnd,
  isUnderWithdrawal,
  listHealthEvents,
} from '../../herd/health.js';
import { normalizeTag } from '../../herd/tags.js';
import { selectJson } from '../statements.js';
import { getAnimal } from './animals.js';

// These match the partial index `health_events_by_product`. The rows take the herd's key.
const PRODUCT = "fields ->> '$.product'";
const EVENTS_BY_PRODUCT = `records INDEXED BY health_events_by_product
  WHERE herd_key = ? AND table_name = 'healthEvents' AND fields ->> '$.deleted' IS NOT TRUE`;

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
  // Seeks from one product to the next, where GROUP BY would read every event.
  const treatments = await selectJson(
    sql,
    `WITH RECURSIVE products (name) AS (
       SELECT '' UNION ALL
       SELECT (SELECT ${PRODUCT} FROM ${EVENTS_BY_PRODUCT} AND ${PRODUCT} > name ORDER BY 1 LIMIT 1)
       FROM products WHERE name IS NOT NULL
     )
     SELECT fields AS json FROM records WHERE rowid IN (
       SELECT (SELECT max(rowid) FROM ${EVENTS_BY_PRODUCT} AND ${PRODUCT} = name) FROM products
     ) ORDER BY rowid DESC`,
    [herdKey, herdKey],
  );
  return uniqBy(treatments, ({ product }) => normalizeTag(product));
}

/** The Health form's initial values: the event with `id`, or the defaults for a new one. */
export async function getHealthEventFormValues(reader, { id, animalId, animalKind = 'cow' }) {
  const event = await reader.loadRecord(id);
  // The form's fields repeat both queries, and then find their statements in the read cache.
  const [animal] = await Promise.all([
    getAnimal(reader, { id: event?.animalId ?? animalId }),
    listRecentTreatments(reader),
  ]);
  return {
    animalId,
    date: reader.today,
    type: 'treatment',
    ...event,
    animalKind: animal?.kind ?? event?.animalKind ?? animalKind,
  };
}
