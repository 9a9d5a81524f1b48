import { countDaysBetween } from '../dates.js';
import { formatNumber } from '../numbers.js';
import { WEIGHINGS } from '../weighings.js';
import { isWithinRange } from '../weights.js';

/** `valueLabel` names the number that is typed for each animal, where the job has one. */
export const JOB_TYPES = {
  weaning: {
    label: 'Weaning weights',
    kinds: ['calf'],
    valueLabel: 'Weight (lb)',
    weighing: WEIGHINGS.weaning,
  },
  yearling: {
    label: 'Yearling weights',
    kinds: ['calf'],
    valueLabel: 'Weight (lb)',
    weighing: WEIGHINGS.yearling,
  },
  pregnancyCheck: { label: 'Pregnancy check', kinds: ['cow'], valueLabel: 'Days pregnant' },
  ai: { label: 'AI', kinds: ['cow'] },
  treatment: { label: 'Treatment', kinds: ['cow', 'calf', 'bull'], feature: 'health' },
};

export const TREATMENT_FIELD_NAMES = ['type', 'product', 'dose', 'route', 'withdrawalDays'];

// Early weaning brings a weighing this far ahead of the age range that gets a ratio.
const EARLY_WEIGHING_DAYS = 70;

export function getJobKinds(job) {
  return job.kind ? [job.kind] : JOB_TYPES[job.type].kinds;
}

export function getMinWeighingAge(jobType) {
  return JOB_TYPES[jobType].weighing.ageRange.min - EARLY_WEIGHING_DAYS;
}

/** The calf's age on the job's date, and whether a weight at that age gets a ratio. */
export function getWeighingAge(job, calf) {
  const { ageRange } = JOB_TYPES[job.type].weighing;
  const ageDays = countDaysBetween(calf.birthDate, job.date);
  return { ageDays, isInRange: isWithinRange(ageDays, ageRange) };
}

export function describeProgress({ entryCount, totalCount }) {
  return `${formatNumber(entryCount)} of ${formatNumber(totalCount)}`;
}
