import { getSireLabel, getTagLabel } from '../../herd/animals.js';
import { listBreedings } from '../../herd/breedings.js';
import { JOB_TYPES } from '../../herd/chute/jobs.js';
import { formatDay } from '../../herd/dates.js';
import { listHealthEvents } from '../../herd/health.js';
import { formatWeight } from '../../herd/numbers.js';
import { describeLockedFeature, hasFeature } from '../../herd/plans.js';
import { normalizeTag } from '../../herd/tags.js';
import { getLotSire } from '../../herd/tank.js';
import { saveBreeding } from '../commands/breedings.js';
import { saveCalf } from '../commands/calvings.js';
import { saveHealthEvent } from '../commands/healthEvents.js';
import { ValidationError } from '../errors.js';
import { savePregnancyCheck } from './pregnancyCheck.js';

/** Asks about a record of the same day that a form or another phone saved. */
function confirmDuplicate(context, { job, animal }, description) {
  context.askConfirmation({
    key: 'duplicate',
    title: `${getTagLabel(animal)} already had ${description}`,
    message: `It is recorded for ${formatDay(job.date)}. Record it a second time?`,
  });
}

async function saveTreatment(context, entry) {
  const { job, animal, recordId } = entry;
  const { product } = job.treatment;
  const isDuplicate = listHealthEvents(context.herd, animal).some(
    (event) =>
      event.id !== recordId &&
      event.date === job.date &&
      normalizeTag(event.product) === normalizeTag(product),
  );
  if (isDuplicate) confirmDuplicate(context, entry, product);
  const values = { ...job.treatment, animalId: animal.id, date: job.date };
  await saveHealthEvent(context, { id: recordId, values });
  return product;
}

async function saveWeighing(context, entry) {
  const { job, animal, value, isReplacement } = entry;
  const { weightField, dateField } = JOB_TYPES[job.type].weighing;
  if (!value?.trim()) throw new ValidationError({ [weightField]: 'Enter the weight' });
  const values = { [weightField]: value, [dateField]: job.date };
  const calf = await saveCalf(context, { id: animal.id, values });
  const weightLabel = formatWeight(calf[weightField]);
  if (animal[weightField] && !isReplacement) {
    context.askConfirmation({
      key: 'replaceWeight',
      title: `${getTagLabel(animal)} was already weighed`,
      message: `Replace ${formatWeight(animal[weightField])} with ${weightLabel}?`,
      confirmLabel: 'Replace the weight',
    });
  }
  if (!job.treatment) return weightLabel;
  if (!hasFeature(context.settings.plan, 'health')) {
    context.addWarning(`Only the weight was saved. ${describeLockedFeature('health')}.`);
    return weightLabel;
  }
  // `saveHealthEvent` starts its own action, so a 403 on it leaves the weight in place.
  return `${weightLabel}, ${await saveTreatment(context, entry)}`;
}

async function saveInsemination(context, entry) {
  const { job, animal, recordId, isWithoutLot } = entry;
  const isDuplicate = listBreedings(context.herd, animal.id).some(
    ({ id, method, date }) => id !== recordId && method === 'ai' && date === job.date,
  );
  if (isDuplicate) confirmDuplicate(context, entry, 'AI');
  const lot = await context.loadRecord(job.service.lotId);
  const values = {
    ...job.service,
    ...(lot && getLotSire(lot)),
    ...(isWithoutLot && { lotId: null }),
    cowId: animal.id,
    method: 'ai',
    date: job.date,
  };
  const breeding = await saveBreeding(context, { id: recordId, values });
  await context.loadRecord(breeding.sireId);
  const sireLabel = getSireLabel(context.herd, breeding);
  return sireLabel ? `Bred to ${sireLabel}` : 'Bred';
}

/**
 * By job type: saves one animal's records through the commands that the forms use, and returns the
 * result as the day's list shows it. `recordId` is the id of the breeding or health event to save.
 */
export const ENTRY_WRITERS = {
  weaning: saveWeighing,
  yearling: saveWeighing,
  pregnancyCheck: savePregnancyCheck,
  ai: saveInsemination,
  treatment: saveTreatment,
};
