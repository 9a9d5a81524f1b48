import { getBirthCowId } from '../../herd/animals.js';
import {
  isSameCalving,
  listBorneCalves,
  listSiblings,
  MIN_CALVING_INTERVAL_DAYS,
} from '../../herd/calvings.js';
import { countDaysBetween, formatDay } from '../../herd/dates.js';
import { getSeason } from '../../herd/seasons.js';
import { getTagSortKey, normalizeTag } from '../../herd/tags.js';
import {
  computeAdjustedWeights,
  describeAgeOutOfRange,
  WEANING_AGE_RANGE,
  YEARLING_AGE_RANGE,
} from '../../herd/weights.js';
import { selectAnimalsByIdentifier } from '../queries/animals.js';

export function findCalfOfSameCalving(herd, calf) {
  return listBorneCalves(herd, getBirthCowId(calf)).find(
    (other) => other.id !== calf.id && isSameCalving(other.birthDate, calf.birthDate),
  );
}

function describeExistingCalf(herd, calf) {
  const cowTag = herd.getRecord(getBirthCowId(calf))?.tag;
  const description = [calf.sex, 'calf', calf.tag].filter(Boolean).join(' ');
  return `Cow ${cowTag} already has ${description}, born ${formatDay(calf.birthDate)}.`;
}

/** For an edit that moves a calf into another's calving. Two saved calves are never merged. */
export function confirmTwins(context, otherCalf) {
  context.askConfirmation({
    key: 'editedTwin',
    title: 'Are they twins?',
    message: describeExistingCalf(context.herd, otherCalf),
    confirmLabel: 'Yes, twins',
  });
}

export function askTwinOrSameCalf(context, otherCalf) {
  return context.askQuestion({
    key: 'twin',
    title: 'Twin, or the same calf?',
    message: describeExistingCalf(context.herd, otherCalf),
    options: [
      { value: 'twin', label: 'A twin' },
      { value: 'same', label: 'The same calf' },
    ],
  });
}

export function checkCalvingInterval(context, calf) {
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

export async function checkCalfTag(context, calf) {
  const similarCalves = await selectAnimalsByIdentifier(
    context,
    { tables: ['calves'], text: calf.tag },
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

export function warnAboutAges(context, calf, changedFields) {
  const { weaning, yearling } = computeAdjustedWeights(context.herd, calf);
  if ((changedFields.weanDate || changedFields.weanWeight) && weaning?.isInRange === false) {
    context.addWarning(describeAgeOutOfRange(weaning.ageDays, WEANING_AGE_RANGE));
  }
  const hasNewYearling = changedFields.yearlingDate || changedFields.yearlingWeight;
  if (hasNewYearling && yearling?.isInRange === false) {
    context.addWarning(describeAgeOutOfRange(yearling.ageDays, YEARLING_AGE_RANGE));
  }
}
