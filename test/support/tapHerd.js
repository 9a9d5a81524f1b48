import { expect } from '@playwright/test';
import { buildPastVaccination, getDayBefore } from './browserChute.js';
import { buildBreeding, buildCalf, buildCow, buildStockedLot } from './records.js';

const CALF_AGE_DAYS = 200;
const birthDate = getDayBefore(CALF_AGE_DAYS);
const [dueCow, bredCow, ...dams] = ['101', '102', '103', '104'].map((tag) => buildCow(tag));

/**
 * The herd on which taps are counted. Cow 101 is due, 102 has had AI and then the bull, and 103 and
 * 104 have this season's calves, 503 and 504. Calf 403 is last season's.
 */
export const TAP_HERD = {
  settings: { seasonStartMonth: Number(birthDate.slice(5, 7)) },
  records: [
    dueCow,
    bredCow,
    ...dams,
    buildBreeding(dueCow, { date: getDayBefore(280), sireName: 'Ridge Line' }),
    buildBreeding(bredCow, { date: getDayBefore(140), sireName: 'Ridge Line' }),
    buildBreeding(bredCow, {
      method: 'natural',
      date: getDayBefore(130),
      exposureEnd: getDayBefore(70),
    }),
    buildCalf(dams[0], { tag: '403', birthDate: getDayBefore(CALF_AGE_DAYS + 365) }),
    buildCalf(dams[0], { tag: '503', birthDate, birthWeight: 80 }),
    buildCalf(dams[1], { tag: '504', birthDate, birthWeight: 75 }),
    buildPastVaccination(dueCow),
    ...buildStockedLot(10),
  ],
};

/** Types into `field`. The tap counter adds a tap unless the app has focused the field itself. */
export async function typeText(field, text) {
  await expect(field).toBeVisible();
  await field.pressSequentially(text);
}
