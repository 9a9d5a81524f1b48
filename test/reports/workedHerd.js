import { addDays } from '../../src/herd/dates.js';
import { buildBreeding, buildBull, buildCalf, buildCow } from '../support/records.js';

export const SEASON = 2025;
export const TODAY = '2026-04-01';

export const NORTH_FORK = buildBull('B1', { name: 'North Fork' });
const BY_NORTH_FORK = { sireId: NORTH_FORK.id };
const BY_RIDGE_LINE = { sireName: 'Ridge Line' };
const CONFIRMED = { status: 'confirmed', checkDate: '2024-10-01' };

// Due on 2025-03-01. The bull's calves are due from 2025-03-16 to 2025-05-15.
const AI = { method: 'ai', date: '2024-05-22', ...BY_RIDGE_LINE };
const EXPOSURE = {
  method: 'natural',
  date: '2024-06-06',
  exposureEnd: '2024-08-05',
  ...BY_NORTH_FORK,
};

const MATURE = { birthDate: '2019-02-01' };
const [cow1, cow2, cow3, cow4, cow5, cow6, cow7, cow8] = [
  buildCow('1', MATURE),
  buildCow('2', { birthDate: '2023-02-01' }),
  buildCow('3', MATURE),
  buildCow('4', MATURE),
  buildCow('5', MATURE),
  buildCow('6', { ...MATURE, status: 'sold', statusDate: '2024-11-01' }),
  buildCow('7', MATURE),
  buildCow('8', { pregnancyStatus: 'open', pregnancyStatusDate: '2025-10-01' }),
];

function buildWeanedCalf(dam, { weaningAgeDays = 205, ...fields }) {
  const weanDate = addDays(fields.birthDate, weaningAgeDays);
  const yearlingDate = fields.yearlingWeight && addDays(fields.birthDate, 365);
  return buildCalf(dam, { easeScore: 1, weanDate, yearlingDate, ...fields });
}

// Weighings at 205 and 365 days make the adjusted weights equal the actual ones.
// prettier-ignore
const calves = {
  previous: buildCalf(cow1, { tag: '401', birthDate: '2024-02-25' }),
  heifer: buildWeanedCalf(cow1, { tag: '501', birthDate: '2025-03-01', birthWeight: 80, weanWeight: 600, yearlingWeight: 880, ...BY_RIDGE_LINE }),
  youngDam: buildWeanedCalf(cow2, { tag: '502', birthDate: '2025-02-25', birthWeight: 70, weanWeight: 500, yearlingWeight: 720, easeScore: 2, ...BY_RIDGE_LINE }),
  twin: buildWeanedCalf(cow3, { tag: '503', sex: 'steer', birthDate: '2025-03-25', birthWeight: 60, weanWeight: 450, ...BY_NORTH_FORK }),
  otherTwin: buildWeanedCalf(cow3, { tag: '504', sex: 'steer', birthDate: '2025-03-26', birthWeight: 62, weanWeight: 450, ...BY_NORTH_FORK }),
  embryo: buildWeanedCalf(cow1, { tag: '505', recipId: cow4.id, birthDate: '2025-03-03', birthWeight: 78, weanWeight: 550, ...BY_RIDGE_LINE }),
  stillborn: buildCalf(cow5, { sex: 'bull', birthDate: '2025-04-15', status: 'stillborn', easeScore: 5, ...BY_NORTH_FORK }),
  weanedEarly: buildWeanedCalf(cow7, { tag: '507', birthDate: '2025-05-06', birthWeight: 70, weanWeight: 370, weaningAgeDays: 150, ...BY_NORTH_FORK }),
  noBreeding: buildWeanedCalf(cow8, { tag: '508', sex: 'steer', birthDate: '2025-05-27', weanWeight: 600, easeScore: null }),
};

/**
 * Cow 1 has an AI calf and donates an embryo to cow 4. Cow 2 is two years old. Cow 3 misses to AI
 * and has twins by the bull. Cow 5 has a stillbirth, cow 6 is sold open, and cow 7's calf is weaned
 * at 150 days. Cow 8 has no breeding, calves on day 64 and is open now.
 */
export const WORKED_RECORDS = [
  ...[NORTH_FORK, cow1, cow2, cow3, cow4, cow5, cow6, cow7, cow8],
  ...Object.values(calves),
  buildBreeding(cow1, { ...AI, ...CONFIRMED, technician: 'Crew', calfId: calves.heifer.id }),
  buildBreeding(cow1, EXPOSURE),
  buildBreeding(cow2, { ...AI, ...CONFIRMED, technician: 'crew', calfId: calves.youngDam.id }),
  buildBreeding(cow3, { ...AI, technician: 'Vet' }),
  buildBreeding(cow3, { ...EXPOSURE, ...CONFIRMED, calfId: calves.twin.id }),
  buildBreeding(cow4, {
    ...AI,
    method: 'embryo',
    date: '2024-05-29',
    technician: 'Vet',
    calfId: calves.embryo.id,
  }),
  buildBreeding(cow5, { ...EXPOSURE, ...CONFIRMED, calfId: calves.stillborn.id }),
  buildBreeding(cow6, { ...EXPOSURE, status: 'open', checkDate: '2024-10-01' }),
  buildBreeding(cow7, { ...EXPOSURE, calfId: calves.weanedEarly.id }),
];
