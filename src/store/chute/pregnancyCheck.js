import {
  describeBreeding,
  findBreedingByConception,
  listCheckableBreedings,
  listConfirmableBreedings,
} from '../../herd/chute/pregnancyChecks.js';
import { addDays } from '../../herd/dates.js';
import { listDueBreedings } from '../../herd/due.js';
import { createId } from '../../herd/ids.js';
import { findFieldErrors, parseRecordInput } from '../../herd/validation.js';
import { saveBreeding } from '../commands/breedings.js';
import { saveCow } from '../commands/cows.js';
import { throwIfInvalid } from '../errors.js';

/** For a cow with no breeding to carry the result. `saveCow` dates a status by `context.today`. */
function saveCowStatus(context, cow, status, checkDate) {
  return saveCow({ ...context, today: checkDate }, { id: cow.id, values: { status } });
}

async function saveOpenResult(context, cow, checkDate) {
  const { herd } = context;
  const [earliestBreeding, ...laterBreedings] = listCheckableBreedings(herd, cow, checkDate).filter(
    (breeding) => breeding.status !== 'open',
  );
  if (!earliestBreeding) return saveCowStatus(context, cow, 'open', checkDate);
  const values = { status: 'open', checkDate };
  await saveBreeding(context, { id: earliestBreeding.id, values });
  // With an open result on record, only services too recent to detect are still due.
  const dueBreedings = listDueBreedings(herd, cow);
  for (const breeding of laterBreedings) {
    if (breeding.status !== 'confirmed' && dueBreedings.includes(breeding)) {
      context.addWarning(`Too recent to rule out: ${describeBreeding(herd, breeding)}`);
    } else {
      await saveBreeding(context, { id: breeding.id, values });
    }
  }
}

function selectBreedingId(context, breedings, { breedingId, conceptionDay }) {
  if (breedings.length === 1) return breedings[0].id;
  if (breedings.some(({ id }) => id === breedingId)) return breedingId;
  if (conceptionDay) return findBreedingByConception(breedings, conceptionDay).id;
  return context.askQuestion({
    key: 'breeding',
    title: 'Which breeding took?',
    message: 'It sets her due date and the calf’s likely sire.',
    options: breedings.map((breeding) => ({
      value: breeding.id,
      label: describeBreeding(context.herd, breeding),
    })),
  });
}

function savePregnantResult(context, cow, { checkDate, daysPregnant, breedingId }) {
  const values = { status: 'confirmed', checkDate, daysPregnant };
  const conceptionDay = daysPregnant && addDays(checkDate, -daysPregnant);
  const breedings = listConfirmableBreedings(context.herd, cow, checkDate);
  if (breedings.length > 0) {
    const id = selectBreedingId(context, breedings, { breedingId, conceptionDay });
    // Days pregnant count from their own check date, so a recheck without them keeps both.
    const keepsEstimate = !daysPregnant && context.herd.getRecord(id).daysPregnant;
    if (!keepsEstimate) return saveBreeding(context, { id, values });
  }
  if (!conceptionDay) return saveCowStatus(context, cow, 'pregnant', checkDate);
  context.addWarning('She had no breeding, so one was added from the days pregnant');
  return saveBreeding(context, {
    id: createId(),
    values: { ...values, cowId: cow.id, method: 'natural', date: conceptionDay },
  });
}

/** `value` is the optional days pregnant. Returns the result as the day's list shows it. */
export async function savePregnancyCheck(context, { job, animal, result, value, breedingId }) {
  const breedings = listCheckableBreedings(context.herd, animal, job.date);
  await context.loadRecords(breedings.map(({ sireId }) => sireId));
  if (result === 'open') {
    await saveOpenResult(context, animal, job.date);
    return 'Open';
  }
  const { daysPregnant } = parseRecordInput('breedings', { daysPregnant: value });
  throwIfInvalid(findFieldErrors('breedings', { daysPregnant }, { isCreate: false }));
  await savePregnantResult(context, animal, { checkDate: job.date, daysPregnant, breedingId });
  return daysPregnant ? `Pregnant, ${daysPregnant} days` : 'Pregnant';
}
