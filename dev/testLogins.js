import { createUser, findUserByEmail } from '../server/accounts/users.js';
import { createHerd } from '../server/herds/herds.js';
import { createId } from '../src/herd/ids.js';
import { PLAN_LABELS } from '../src/herd/plans.js';
import { generateHerd } from './sample-herd/generateHerd.js';

export const TEST_PASSWORD = 'calfside-dev';

export const TEST_LOGINS = [
  { email: 'premier@calfside.test', plan: 'premier', herdName: 'Willow Creek', cowCount: 200 },
  { email: 'plus@calfside.test', plan: 'plus', herdName: 'Cedar Bluff', cowCount: 80 },
  { email: 'basic@calfside.test', plan: 'basic', herdName: 'Dry Fork', cowCount: 35 },
];

/** Creates each missing test login with its sample ranch. */
export async function seedTestLogins(pool) {
  for (const { email, plan, herdName, cowCount } of TEST_LOGINS) {
    if (await findUserByEmail(pool, email)) continue;
    const owner = await createUser(pool, {
      email,
      name: `${PLAN_LABELS[plan]} owner`,
      password: TEST_PASSWORD,
    });
    const { settings, records } = generateHerd({ cowCount, plan });
    await createHerd(pool, owner, {
      id: createId(),
      settings: { ...settings, name: herdName },
      plan,
      records,
    });
  }
}
