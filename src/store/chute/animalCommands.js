import { getTagLabel } from '../../herd/animals.js';
import { ANIMAL_KINDS } from '../../herd/records.js';
import { saveBull } from '../commands/bulls.js';
import { saveCalf } from '../commands/calvings.js';
import { saveCow } from '../commands/cows.js';
import { ValidationError } from '../errors.js';

/** By animal kind: the table, and the command that the animal's full form also uses. */
export const SAVE_COMMANDS = {
  cow: { table: 'cows', command: saveCow },
  bull: { table: 'bulls', command: saveBull },
  calf: { table: 'calves', command: saveCalf },
};

export async function assignElectronicId(context, { animalId, electronicId }) {
  const animal = await context.loadRecord(animalId);
  if (!animal) throw new ValidationError({ animalId: 'Choose the animal' });
  if (animal.electronicId) {
    context.askConfirmation({
      key: 'replaceElectronicId',
      title: `${getTagLabel(animal)} already has an electronic ID`,
      message: `Replace ${animal.electronicId} with ${electronicId}?`,
      confirmLabel: 'Replace it',
    });
  }
  const { command } = SAVE_COMMANDS[ANIMAL_KINDS[animal.table]];
  return command(context, { id: animalId, values: { electronicId } });
}
