import { createLocalHerd } from '../../dev/localHerd.js';
import { getBreedingDisplayStatus } from '../../src/herd/breedings.js';
import { createId } from '../../src/herd/ids.js';
import { saveCalving } from '../../src/store/commands/calfEntries.js';
import { buildCow } from '../support/records.js';

/** The projected calving date of `buildBreeding`'s default service. */
export const TODAY = '2026-02-08';
export const dam = buildCow('101', { birthDate: '2020-03-01', breed: 'Angus', pasture: 'North' });

/** A local herd that holds `dam` and `records`, with shortcuts for the Calving form's command. */
export async function createCalvingHerd(records = [], herdOptions = {}) {
  const localHerd = await createLocalHerd({
    records: [dam, ...records],
    today: TODAY,
    ...herdOptions,
  });
  const { runCommand, runQuery } = localHerd;

  async function addCalf(fields, { answers, breedingId } = {}) {
    const values = { damId: dam.id, tag: '601', sex: 'heifer', birthDate: TODAY, ...fields };
    return (await runCommand(saveCalving, { id: createId(), values, breedingId }, answers)).result;
  }

  async function editCalf({ id }, values, answers) {
    return (await runCommand(saveCalving, { id, values }, answers)).result;
  }

  function getBreedingStatus({ id, fields }) {
    return runQuery(async ({ herd, loadFamily }) => {
      await loadFamily(fields.cowId);
      return getBreedingDisplayStatus(herd, herd.getRecord(id));
    });
  }

  async function listActionLabels() {
    const actions = await runQuery(({ sql }) =>
      sql.getAllAsync('SELECT label FROM outbox ORDER BY sequence'),
    );
    return actions.map(({ label }) => label);
  }

  return { ...localHerd, addCalf, editCalf, getBreedingStatus, listActionLabels };
}
