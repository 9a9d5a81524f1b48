import { PLANS } from '../src/herd/plans.js';
import { findUserByEmail } from './accounts/users.js';
import { createPool } from './database.js';
import { listHerds } from './herds/herds.js';
import { setHerdPlan } from './herds/plans.js';
import { readDatabaseUrl } from './settings.js';

const USAGE = `Usage: npm run set-plan -- <owner's e-mail> <${PLANS.join('|')}> [herd id]`;

// Quoted as JSON, so that a herd's name cannot send control characters to the terminal.
function describeHerd({ id, name }) {
  return `${id} ${JSON.stringify(name)}`;
}

async function findOwnedHerd(pool, email, herdId) {
  const owner = await findUserByEmail(pool, email.toLowerCase());
  if (!owner) throw new Error(`No account has the e-mail ${email}`);
  const herds = (await listHerds(pool, owner.id)).filter(({ ownerId }) => ownerId === owner.id);
  if (herds.length === 0) throw new Error(`${email} owns no herd`);
  const matches = herds.filter(({ id }) => !herdId || id === herdId);
  if (matches.length === 1) return matches[0];
  throw new Error(['Pass one of these herd ids:', ...herds.map(describeHerd)].join('\n'));
}

async function runCommand([email, plan, herdId]) {
  if (!PLANS.includes(plan)) throw new Error(USAGE);
  const pool = createPool(readDatabaseUrl(process.env), (error) => console.error(error.message));
  try {
    const herd = await findOwnedHerd(pool, email, herdId);
    await setHerdPlan(pool, { herdId: herd.id, plan });
    console.log(`${describeHerd(herd)}: ${herd.plan} -> ${plan}`);
  } finally {
    await pool.end();
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
