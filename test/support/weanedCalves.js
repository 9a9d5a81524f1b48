import { addDays } from '../../src/herd/dates.js';
import { buildCalf, buildCow } from './records.js';

export const BIRTH_DATE = '2023-03-01';

/** At the default `ageDays`, the adjusted 205-day weight equals `weanWeight`. */
export function buildWeanedCalf(dam, { ageDays = 205, birthDate = BIRTH_DATE, ...fields }) {
  return buildCalf(dam, {
    birthDate,
    birthWeight: 80,
    weanDate: addDays(birthDate, ageDays),
    ...fields,
  });
}

/** One weaned calf for each entry of `calfFields`, each with a dam of its own. Tags are C1, C2, … */
export function buildCalfCrop(calfFields) {
  const cows = calfFields.map((fields, index) => buildCow(String(101 + index)));
  const calves = calfFields.map((fields, index) =>
    buildWeanedCalf(cows[index], { tag: `C${index + 1}`, ...fields }),
  );
  return { cows, calves, records: [...cows, ...calves] };
}
