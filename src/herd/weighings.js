import { addDays, countDaysBetween } from './dates.js';
import { formatCount } from './numbers.js';
import { isWithinRange, WEANING_AGE_RANGE, YEARLING_AGE_RANGE } from './weights.js';

// A calf that is this far past its suggested date is no longer listed as ready to weigh.
const READY_PERIOD_DAYS = 150;

/** The two weighings. Each key is also the key of its adjusted weight and of its ratio. */
export const WEIGHINGS = {
  weaning: {
    label: 'Weaning',
    adjustedLabel: 'Adjusted 205-day weight',
    dateField: 'weanDate',
    weightField: 'weanWeight',
    ageSetting: 'weaningAgeDays',
    ageRange: WEANING_AGE_RANGE,
  },
  yearling: {
    label: 'Yearling',
    adjustedLabel: 'Adjusted 365-day weight',
    dateField: 'yearlingDate',
    weightField: 'yearlingWeight',
    ageSetting: 'yearlingAgeDays',
    ageRange: YEARLING_AGE_RANGE,
  },
};

export function getSuggestedWeighingDay(calf, weighing, settings) {
  return addDays(calf.birthDate, settings[WEIGHINGS[weighing].ageSetting]);
}

/** The calf's age if it is weighed on `day`, and whether that gives a ratio. Null before its birth. */
export function describeWeighingAge(calf, weighing, day) {
  const ageDays = countDaysBetween(calf.birthDate, day);
  if (ageDays <= 0) return null;
  const { ageRange } = WEIGHINGS[weighing];
  const age = `${formatCount(ageDays, 'day')} old`;
  if (isWithinRange(ageDays, ageRange)) return age;
  return `${age}. A ratio needs ${ageRange.min}–${ageRange.max} days.`;
}

/** The birth dates of the calves that are ready for `weighing` on `today`, both ends included. */
export function getReadyBirthRange(weighing, settings, today) {
  const lastDay = addDays(today, -settings[WEIGHINGS[weighing].ageSetting]);
  return { firstDay: addDays(lastDay, -READY_PERIOD_DAYS), lastDay };
}
