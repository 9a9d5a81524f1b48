import { mean } from 'es-toolkit';

export const NOT_RECORDED = '—';

// Absorbs floating-point error, so that an exact half rounds up in any order of summation.
const ROUNDING_TOLERANCE = 1e-9;

/** Ignores null entries, and returns null when no value remains. */
export function averageRecorded(values) {
  const recordedValues = values.filter((value) => value != null);
  return recordedValues.length === 0 ? null : mean(recordedValues);
}

export function roundNumber(value, decimalCount = 0) {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale + ROUNDING_TOLERANCE) / scale;
}

export function formatNumber(value, decimalCount = 0) {
  if (value == null) return NOT_RECORDED;
  const digits = roundNumber(value, decimalCount).toFixed(decimalCount);
  return digits.replace(/\B(?=(\d{3})+(\.|$))/g, ',');
}

export function formatWeight(weight) {
  return weight == null ? NOT_RECORDED : `${formatNumber(weight)} lb`;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
