import { parseArgs } from 'node:util';
import { range } from 'es-toolkit';
import { z } from 'zod';
import { startTestServer } from '../support/testServer.js';
import { runSeed } from './runSeed.js';

const CONCURRENCY = 4;

const optionsSchema = z.object({
  seeds: z.coerce.number().int().positive().default(100),
  from: z.coerce.number().int().nonnegative().default(1),
});

function readOptions() {
  try {
    const { values } = parseArgs({
      options: { seeds: { type: 'string' }, from: { type: 'string' } },
    });
    return optionsSchema.parse(values);
  } catch {
    console.error('Usage: npm run simulate -- --seeds <count, 1 or more> --from <first seed>');
    return process.exit(2);
  }
}

const { seeds: seedCount, from: firstSeed } = readOptions();
const lastSeed = firstSeed + seedCount - 1;
const failedSeeds = [];
const queuedSeeds = range(firstSeed, lastSeed + 1);
const testServer = await startTestServer();

async function runQueuedSeeds() {
  while (queuedSeeds.length > 0) {
    const seed = queuedSeeds.shift();
    await runSeed(testServer, seed).catch((error) => {
      failedSeeds.push(seed);
      const description = error.code === 'ERR_ASSERTION' ? error.message : error.stack;
      console.error(`Seed ${seed} failed: ${description}`);
    });
    if (seed % 100 === 0 && seed < lastSeed) console.log(`Finished seed ${seed}`);
  }
}

await Promise.all(Array.from({ length: CONCURRENCY }, runQueuedSeeds));
await testServer.stop();

console.log(
  `Seeds ${firstSeed} to ${lastSeed}: ${seedCount - failedSeeds.length} passed, ${failedSeeds.length} failed`,
);
if (failedSeeds.length > 0) {
  console.log(`Repeat the first failure: npm run simulate -- --seeds 1 --from ${failedSeeds[0]}`);
  process.exitCode = 1;
}
