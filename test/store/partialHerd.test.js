import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { createId } from '../../src/herd/ids.js';
import { markAnimalsDeparted } from '../../src/store/commands/bulkActions.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { adjustLot } from '../../src/store/commands/lots.js';
import { getImportSnapshot } from '../../src/store/queries/imports.js';
import { getCalvingData, getPocketList, getReport } from '../../src/store/queries/reports.js';
import { buildCow, buildStockedLot } from '../support/records.js';

const cow = buildCow('101');
const [lot, delivery] = buildStockedLot(10);

/** A herd as an interrupted first download leaves it. */
async function createPartialHerd() {
  const herd = await createLocalHerd({ records: [cow, lot, delivery] });
  await herd.store.database.runTransaction((sql) =>
    sql.runAsync('UPDATE herds SET cursor = 1, synced_at = NULL'),
  );
  return herd;
}

function adjustCount(herd, reason) {
  return herd.runCommand(adjustLot, {
    id: createId(),
    lotId: lot.id,
    values: { reason, count: 4 },
  });
}

for (const query of [getReport, getCalvingData, getPocketList, getImportSnapshot]) {
  test(`${query.name} refuses a partly downloaded herd`, async () => {
    const herd = await createPartialHerd();
    await assert.rejects(herd.runQuery(query, {}), { name: 'PartialHerdError' });
  });
}

test('a recount is refused for a partly downloaded herd', async () => {
  await assert.rejects(adjustCount(await createPartialHerd(), 'correction'), {
    name: 'PartialHerdError',
  });
});

test('straws can be received in a partly downloaded herd', async () => {
  assert.equal((await adjustCount(await createPartialHerd(), 'received')).result.delta, 4);
});

for (const command of [saveCow, markAnimalsDeparted]) {
  test(`a sale through ${command.name} asks about withdrawals that may not have arrived`, async () => {
    const herd = await createPartialHerd();
    const values = { status: 'sold', statusDate: '2025-10-01' };
    await assert.rejects(
      herd.runCommand(command, { id: cow.id, ids: [cow.id], values }),
      (error) => error.question.key === 'unknownWithdrawals',
    );
  });
}
