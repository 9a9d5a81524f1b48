import { getDamTag } from '../../herd/animals.js';
import { isSameCalving, listSiblings, MIN_CALVING_INTERVAL_DAYS } from '../../herd/calvings.js';
import { addDays, countDaysBetween, formatDay } from '../../herd/dates.js';
import { formatCount } from '../../herd/numbers.js';
import { normalizeTag } from '../../herd/tags.js';
import { isWithinRange } from '../../herd/weights.js';
import { resolveCalfCows } from './calfCows.js';
import { buildRecord } from './sharedFields.js';
import { isLostCalfTag } from './statusFields.js';

// More than this means that a wrong column, such as a herd code, is mapped as the dam.
const MAX_CALVES_PER_COW = 100;

// An age outside `plausibleAges` points to a mistyped year, or to the other weighing's column.
const WEIGHINGS = [
  {
    dateName: 'weanDate',
    ageName: 'weanAge',
    label: 'weaning',
    plausibleAges: { min: 30, max: 319 },
  },
  {
    dateName: 'yearlingDate',
    ageName: 'yearlingAge',
    label: 'the yearling weighing',
    plausibleAges: { min: 251, max: 640 },
  },
];

/** Two calves with the same key are duplicates. */
export function getCalfKey(herd, calf) {
  return [
    normalizeTag(getDamTag(herd, calf)),
    calf.birthDate,
    calf.sex,
    normalizeTag(calf.tag),
  ].join('\n');
}

/** An age counted from a partial birth date would give a wrong adjusted weight. */
function getWeighingDate(draft, { dateName, ageName }) {
  const { values, partialDayNames } = draft;
  if (values[dateName] && !partialDayNames.includes('birthDate')) return values[dateName];
  if (values[ageName]) return addDays(values.birthDate, values[ageName]);
  if (values[dateName] && !draft.isSkipped()) {
    draft.skipForCell('birthDate', 'needs a day, to work out the calf’s age when it was weighed');
  }
  return null;
}

function checkWeighingAges(draft, calf) {
  for (const { dateName, ageName, label, plausibleAges } of WEIGHINGS) {
    if (!calf[dateName]) continue;
    const ageDays = countDaysBetween(calf.birthDate, calf[dateName]);
    if (isWithinRange(ageDays, plausibleAges)) continue;
    draft.markCell(
      draft.values[dateName] ? dateName : ageName,
      `makes the calf ${formatCount(ageDays, 'day')} old at ${label}, which is unusual`,
    );
  }
}

function checkDuplicate(draft, calf, { herd, calfIdsByKey, rowNumbersById }) {
  const duplicateId = calfIdsByKey.get(getCalfKey(herd, calf));
  if (!duplicateId) return;
  const original = rowNumbersById.has(duplicateId)
    ? `row ${rowNumbersById.get(duplicateId)}`
    : 'a calf already in the herd';
  draft.skipReasons.push(`A duplicate of ${original}: same dam, birth date, sex and tag.`);
}

/** Two rows of one calving are twins. A match with a saved calf is left for the user to settle. */
function checkSiblings(draft, calf, { herd, rowNumbersById }) {
  const siblings = listSiblings(herd, calf);
  if (siblings.length >= MAX_CALVES_PER_COW) {
    draft.skipReasons.push(
      `This cow already has ${MAX_CALVES_PER_COW} calves. Check which column holds the dam.`,
    );
    return;
  }
  const closeSiblings = siblings.filter(
    ({ birthDate }) =>
      Math.abs(countDaysBetween(birthDate, calf.birthDate)) < MIN_CALVING_INTERVAL_DAYS,
  );
  if (closeSiblings.length === 0) return;
  const twin = closeSiblings.find(({ birthDate }) => isSameCalving(birthDate, calf.birthDate));
  if (twin && rowNumbersById.has(twin.id)) {
    calf.isConfirmedTwin = true;
  } else if (twin) {
    draft.marks.push(
      `This cow already has a calf born ${formatDay(twin.birthDate)}. Leave this row out unless it is a twin.`,
    );
  } else {
    draft.marks.push(
      `This cow also calved on ${formatDay(closeSiblings[0].birthDate)}. Check the cow and the date.`,
    );
  }
}

/** Returns `{ record, missingCows }` for a row of calves. A skipped `draft` has no `record`. */
export function planCalfRow(draft, planner) {
  const { dam, donorTag } = draft.values;
  if (!dam && !donorTag && !draft.isSkipped()) draft.skipReasons.push('No dam.');
  if (draft.isSkipped()) return {};
  const { fields, newCows } = resolveCalfCows(draft, planner);
  if (draft.isSkipped()) return { missingCows: planner.missingDamStatus === 'skip' ? newCows : [] };
  for (const weighing of WEIGHINGS) fields[weighing.dateName] = getWeighingDate(draft, weighing);
  if (isLostCalfTag(draft.values.tag)) fields.tag = null;
  const record = buildRecord(draft, planner, fields);
  draft.checkRecord(planner.herd, record, planner.today);
  checkDuplicate(draft, record, planner);
  if (draft.isSkipped()) return {};
  checkWeighingAges(draft, record);
  checkSiblings(draft, record, planner);
  return draft.isSkipped() ? {} : { record, missingCows: newCows };
}
