import { after, test } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { runSeed } from './runSeed.js';

const SEED_COUNT = 36;

const testServer = await startTestServer();
after(() => testServer.stop());

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three phones with faults lose nothing: seed ${seed}`, () => runSeed(testServer, seed));
}
