import { createLocalHerd } from '../../dev/localHerd.js';
import { saveChuteEntry } from '../../src/store/chute/entryCommands.js';
import { saveChuteJob } from '../../src/store/chute/jobCommands.js';
import { getChuteProgress } from '../../src/store/chute/jobQueries.js';
import { loadPendingBatch } from '../../src/store/outbox.js';
import { getAnimal } from '../../src/store/queries/animals.js';
import { getRecord } from '../../src/store/queries/records.js';

export const TODAY = '2025-09-20';
export const VACCINE = { type: 'vaccination', product: '7-way', dose: '2 mL', withdrawalDays: 21 };

/** A local herd on `TODAY`, with shorthands that take the records of `records.js`. */
export async function createChuteHerd(records, options) {
  const herd = await createLocalHerd({ records, today: TODAY, ...options });
  return {
    ...herd,
    startJob: (jobType, values) =>
      herd.runCommand(saveChuteJob, { jobType, values: { date: TODAY, season: 2025, ...values } }),
    saveEntry: ({ id }, input, answers) =>
      herd.runCommand(saveChuteEntry, { animalId: id, ...input }, answers),
    getProgress: () => herd.runQuery(getChuteProgress),
    getRecord: ({ id }) => herd.runQuery(getRecord, { id }),
    getSummary: ({ id }) => herd.runQuery(getAnimal, { id }),
    listRecords: (table) => herd.runQuery((reader) => reader.loadTable(table)),
    listChanges: () =>
      herd.runQuery(async ({ sql, herdKey }) => (await loadPendingBatch(sql, herdKey)).changes),
    setPlan: (plan) =>
      herd.store.database.runTransaction((sql) =>
        sql.runAsync("UPDATE records SET fields = json_set(fields, '$.plan', ?) WHERE id = ?", [
          plan,
          herd.herdId,
        ]),
      ),
  };
}

/** For `assert.rejects`: the command stopped to ask the question with `key`. */
export function isQuestion(key) {
  return (error) => error.question?.key === key;
}
