import { getTagLabel } from '../../herd/animals.js';
import { ANIMAL_KINDS } from '../../herd/records.js';
import { ValidationError } from '../errors.js';

const TYPES_WITH_PRODUCT = ['vaccination', 'treatment'];

/** Stages an event within the current action. `animal` and any existing event must be loaded. */
export function stageHealthEvent(context, { id, animal, values }) {
  const { record: event } = context.saveRecord('healthEvents', id, {
    ...values,
    animalId: animal?.id,
    animalKind: ANIMAL_KINDS[animal?.table],
  });
  if (!event.product && TYPES_WITH_PRODUCT.includes(event.type)) {
    throw new ValidationError({ product: 'Product is required' });
  }
  return event;
}

export async function saveHealthEvent(context, { id, values }) {
  context.requireFeature('health');
  const previousEvent = await context.loadRecord(id);
  const animal = await context.loadRecord(values.animalId ?? previousEvent?.animalId);
  context.startAction(`Health event for ${getTagLabel(animal ?? {})}`);
  return stageHealthEvent(context, { id, animal, values });
}

export async function deleteHealthEvent(context, { id }) {
  const event = await context.loadRecord(id);
  const animal = await context.loadRecord(event.animalId);
  context.startAction(`Delete health event for ${getTagLabel(animal ?? {})}`);
  context.deleteRecord(event);
}
