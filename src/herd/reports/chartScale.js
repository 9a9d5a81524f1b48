// Around a baseline, the axis spans at least this share of it, so that 101 against 100 looks small.
const MIN_BASELINE_SPAN = 0.1;

/**
 * Positions `values` on an axis from 0 to 100 percent. Returns the `baselinePercent`, and for each
 * value an extent `{ startPercent, lengthPercent }` that runs from the baseline to the value.
 */
export function scaleBars(values, baseline = 0) {
  const margin = baseline * MIN_BASELINE_SPAN;
  const plottedValues = values.map((value) => value ?? baseline);
  const min = Math.min(baseline - margin, ...plottedValues);
  const max = Math.max(baseline + margin, ...plottedValues);
  const toPercent = (distance) => (max === min ? 0 : (distance / (max - min)) * 100);
  return {
    baselinePercent: toPercent(baseline - min),
    extents: plottedValues.map((value) => ({
      startPercent: toPercent(Math.min(value, baseline) - min),
      lengthPercent: toPercent(Math.abs(value - baseline)),
    })),
  };
}
