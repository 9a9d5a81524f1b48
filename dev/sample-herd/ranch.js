import { hasFeature } from '../../src/herd/plans.js';
import { ANIMAL_KINDS } from '../../src/herd/records.js';
import { createRandom } from './random.js';

export const PASTURES = ['Creek bottom', 'North ridge', 'Home place', 'East section'];

/** The state that the generator's steps share. Records are flat: `{ id, table, ...fields }`. */
export function createRanch({ seed, plan, today }) {
  const random = createRandom(seed);
  const records = [];

  function addRecord(table, day, fields) {
    const record = { id: fields.id ?? random.drawId(day), table, ...fields };
    records.push(record);
    return record;
  }

  function addHealthEvent(animal, date, fields) {
    if (!hasFeature(plan, 'health') || date > today) return;
    addRecord('healthEvents', date, {
      animalId: animal.id,
      animalKind: ANIMAL_KINDS[animal.table],
      date,
      ...fields,
    });
  }

  return {
    random,
    records,
    today,
    // Pounds that each cow or sire adds to a calf's weaning weight.
    merits: new Map(),
    herdSires: [],
    sireCount: 0,
    cowCount: 0,
    hasFeature: (feature) => hasFeature(plan, feature),
    addRecord,
    addHealthEvent,
  };
}
