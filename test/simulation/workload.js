import { uniqBy } from 'es-toolkit';

const ID_DAY = '2025-03-01';
const SHARED_ID_COUNT = 3;

/**
 * Draws what a user saves: `[{ id, table, fields }]`. Every text value is unique, so that the model
 * can tell which write it came from.
 */
export function createWorkload(random, herdId) {
  const drawId = () => random.drawId(ID_DAY);
  // Several phones can create these, as they can a promoted heifer's cow.
  const sharedIds = Array.from({ length: SHARED_ID_COUNT }, drawId);
  const drawnRecords = sharedIds.map((id) => ({ id, table: 'cows' }));
  let valueCount = 0;

  function createValue() {
    valueCount += 1;
    return `v${valueCount}`;
  }

  function drawCreate() {
    const [table, fields] = random.drawItem([
      ['cows', { tag: createValue() }],
      ['calves', { sex: 'heifer', birthDate: ID_DAY, damId: random.drawItem(sharedIds) }],
      ['bulls', { tag: createValue() }],
      ['healthEvents', { type: 'other', date: ID_DAY, animalId: random.drawItem(sharedIds) }],
      ['futureRecords', {}],
    ]);
    return { id: drawId(), table, fields: { ...fields, notes: createValue() } };
  }

  function drawSharedWrite() {
    const fields = { tag: createValue(), [random.drawItem(['notes', 'name'])]: createValue() };
    return { id: random.drawItem(sharedIds), table: 'cows', fields };
  }

  function drawEdit({ id, table }, shownFields) {
    const fields = { [random.drawItem(['notes', 'futureField'])]: createValue() };
    if (random.drawBoolean(0.2)) fields.deleted = !shownFields.deleted;
    if (table === 'calves' && random.drawBoolean(0.3)) fields.recipId = drawId();
    return { id, table, fields };
  }

  function drawChange(shownRecords) {
    const editableRecords = drawnRecords.filter(({ id }) => id in shownRecords);
    if (editableRecords.length > 0 && random.drawBoolean(0.55)) {
      const record = random.drawItem(editableRecords);
      return drawEdit(record, shownRecords[record.id]);
    }
    if (random.drawBoolean(0.1))
      return { id: herdId, table: 'herds', fields: { name: createValue() } };
    if (random.drawBoolean(0.3)) return drawSharedWrite();
    drawnRecords.push(drawCreate());
    return drawnRecords.at(-1);
  }

  /** One action of up to three changes, each to another record. */
  function drawChanges(shownRecords) {
    const changes = Array.from({ length: random.drawInteger(1, 3) }, () =>
      drawChange(shownRecords),
    );
    return uniqBy(changes, (change) => change.id);
  }

  return { drawChanges };
}
