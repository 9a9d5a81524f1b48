import { getBirthCowId, getTagLabel, hasDeparted } from '../../herd/animals.js';
import { canExplainBirth } from '../../herd/breedings.js';
import {
  isSameCalving,
  listBorneCalves,
  listSiblings,
  MIN_CALVING_INTERVAL_DAYS,
} from '../../herd/calvings.js';
import { countDaysBetween, formatDay } from '../../herd/dates.js';
import { getSeason } from '../../herd/seasons.js';
import { getTagSortKey, normalizeTag } from '../../herd/tags.js';
import { parseRecordInput } from '../../herd/validation.js';
import {
  computeAdjustedWeights,
  describeAgeOutOfRange,
  WEANING_AGE_RANGE,
  YEARLING_AGE_RANGE,
} from '../../herd/weights.js';
import { selectAnimals } from '../queries/animals.js';
import { checkWithdrawal } from './animalChecks.js';
import { closeMatchingBreedings, linkBreedingToCalf } from './calvingLinks.js';
import { promoteCalf } from './promotions.js';

const BIRTH_FIELD_NAMES = ['damId', 'recipId', 'birthDate'];

function findCalfOfSameCalving(herd, calf) {
  return listBorneCalves(herd, getBirthCowId(calf)).find(
    (other) => other.id !== calf.id && isSameCalving(other.birthDate, calf.birthDate),
  );
}

function askTwinOrSameCalf(context, otherCalf) {
  const cowTag = context.herd.getRecord(getBirthCowId(otherCalf))?.tag;
  const description = [otherCalf.sex, 'calf', otherCalf.tag].filter(Boolean).join(' ');
  return context.askQuestion({
    key: 'twin',
    title: 'Twin, or the same calf?',
    message: `Cow ${cowTag} already has ${description}, born ${formatDay(otherCalf.birthDate)}.`,
    options: [
      { value: 'twin', label: 'A twin' },
      { value: 'same', label: 'The same calf' },
    ],
  });
}

/** Keeps what the first entry recorded, and adds what only the second one has. */
function fillBlankFields(calf, values) {
  return Object.fromEntries(Object.entries(values).filter(([name]) => calf[name] == null));
}

function checkCalvingInterval(context, calf) {
  const closeSibling = listSiblings(context.herd, calf).find(
    ({ birthDate }) =>
      !isSameCalving(birthDate, calf.birthDate) &&
      Math.abs(countDaysBetween(birthDate, calf.birthDate)) < MIN_CALVING_INTERVAL_DAYS,
  );
  if (!closeSibling) return;
  context.askConfirmation({
    key: 'shortInterval',
    title: 'Too soon for another calving?',
    message: `This cow also calved on ${formatDay(closeSibling.birthDate)}. Check the cow and the date.`,
  });
}

async function checkCalfTag(context, calf) {
  const similarCalves = await selectAnimals(
    context,
    "kind = 'calf' AND season = ? AND sort_key = ? AND id <> ?",
    [getSeason(calf.birthDate, context.settings), getTagSortKey(calf.tag), calf.id],
  );
  if (similarCalves.length === 0) return;
  const { tag, birthDate } =
    similarCalves.find((other) => normalizeTag(other.tag) === normalizeTag(calf.tag)) ??
    similarCalves[0];
  context.askConfirmation({
    key: 'repeatedTag',
    title: `There is already a calf ${tag} this season`,
    message: `It was born ${formatDay(birthDate)}. Use ${calf.tag} for this calf too?`,
  });
}

function warnAboutAges(context, calf, changedFields) {
  const { weaning, yearling } = computeAdjustedWeights(context.herd, calf);
  if ((changedFields.weanDate || changedFields.weanWeight) && weaning?.isInRange === false) {
    context.addWarning(describeAgeOutOfRange(weaning.ageDays, WEANING_AGE_RANGE));
  }
  const hasNewYearling = changedFields.yearlingDate || changedFields.yearlingWeight;
  if (hasNewYearling && yearling?.isInRange === false) {
    context.addWarning(describeAgeOutOfRange(yearling.ageDays, YEARLING_AGE_RANGE));
  }
}

function getStatusDate(calf, today) {
  if (calf.status === 'stillborn') return calf.birthDate;
  return hasDeparted(calf) ? (calf.statusDate ?? today) : null;
}

async function closeOwnBreeding(context, calf, breedingId) {
  context.requireFeature('calvingFromBreeding');
  const breeding = await context.loadRecord(breedingId);
  // The user may have chosen another cow in the prefilled form.
  if (breeding.cowId !== getBirthCowId(calf)) return;
  if (!canExplainBirth(breeding, calf.birthDate)) {
    const dayCount = countDaysBetween(breeding.date, calf.birthDate);
    context.addWarning(`Check the dates: the calf came ${dayCount} days after this breeding`);
  }
  await linkBreedingToCalf(context, breeding, calf.id);
}

async function updateBreedingLinks(context, calf, { previousCalf, breedingId }) {
  for (const breeding of context.herd.listLinked('breedings', 'calfId', calf.id)) {
    context.writeFields('breedings', breeding.id, { calfId: null });
  }
  if (breedingId) await closeOwnBreeding(context, calf, breedingId);
  await closeMatchingBreedings(context, getBirthCowId(calf));
  if (previousCalf) await closeMatchingBreedings(context, getBirthCowId(previousCalf));
}

/**
 * Creates or edits a calf: its birth data, weights, status or foster cow. Returns the calf, which
 * is an existing one when the user answers that this is "the same calf".
 *
 * `breedingId` is the breeding that "Create calving" started from. `promotion` is `{ tag? }` to add
 * the heifer to the cows. `values.isConfirmedTwin` skips the twin question.
 */
export async function saveCalf(context, { id, values, breedingId, promotion }) {
  const fields = parseRecordInput('calves', values);
  await context.loadFamilies([id, fields.damId, fields.recipId]);
  const previousCalf = context.herd.getRecord(id);
  const enteredCalf = { ...previousCalf, ...fields, id };

  const otherCalf = !previousCalf && findCalfOfSameCalving(context.herd, enteredCalf);
  if (otherCalf && !fields.isConfirmedTwin) {
    if (askTwinOrSameCalf(context, otherCalf) === 'same') {
      const addedValues = fillBlankFields(otherCalf, fields);
      return saveCalf(context, { id: otherCalf.id, values: addedValues, breedingId, promotion });
    }
    fields.isConfirmedTwin = true;
  }
  if ('status' in fields || enteredCalf.status === 'stillborn') {
    fields.statusDate = getStatusDate(enteredCalf, context.today);
  }

  context.startAction(`${previousCalf ? 'Edit' : 'Add'} calf ${getTagLabel(enteredCalf)}`);
  const { record: calf, changedFields } = context.saveRecord('calves', id, fields);
  const hasBirthChanged = BIRTH_FIELD_NAMES.some((fieldName) => fieldName in changedFields);
  if (hasBirthChanged) checkCalvingInterval(context, calf);
  if (changedFields.tag) await checkCalfTag(context, calf);
  if (changedFields.status) checkWithdrawal(context, calf);
  warnAboutAges(context, calf, changedFields);
  if (hasBirthChanged || breedingId || 'deleted' in changedFields) {
    await updateBreedingLinks(context, calf, { previousCalf, breedingId });
  }
  context.splitAction(`Set the recipient of calf ${getTagLabel(calf)}`, id, 'recipId');
  if (promotion) await promoteCalf(context, { id, ...promotion });
  return context.herd.getRecord(id);
}

export async function deleteCalf(context, { id }) {
  const calf = await context.loadFamily(id);
  context.startAction(`Delete calf ${getTagLabel(calf)}`);
  // The breeding keeps `calfId`, so that restoring the calf closes it again. A twin takes it over.
  context.deleteRecord(calf);
  await closeMatchingBreedings(context, getBirthCowId(calf));
}
