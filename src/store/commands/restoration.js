import { lowerFirst } from 'es-toolkit';
import { getCowStatus } from '../../herd/cowStatus.js';
import { getRecordTitle } from '../../herd/recordLabels.js';
import { getLotBalance } from '../../herd/tank.js';
import { ValidationError } from '../errors.js';
import { restoreBreedingGroup, saveBreedingGroup } from './breedingGroups.js';
import { saveBreeding } from './breedings.js';
import { saveBull } from './bulls.js';
import { saveCalf } from './calvings.js';
import { saveCow } from './cows.js';
import { saveHealthEvent } from './healthEvents.js';
import { saveHerdSettings } from './herdSettings.js';
import { hasNewOverdraft, saveLot } from './lots.js';

/** A stored `status` of active means only "still here"; `saveCow` would read it as "not pregnant". */
async function restoreCow(context, { id, values }) {
  const cow = await context.loadFamily(id);
  const status = 'status' in values ? getCowStatus(context.herd, { ...cow, ...values }) : null;
  return saveCow(context, { id, values: status ? { ...values, status } : values });
}

function restoreGroup(context, input) {
  const command = context.herd.getRecord(input.id).deleted
    ? restoreBreedingGroup
    : saveBreedingGroup;
  return command(context, input);
}

async function restoreMovement(context, { id, values }) {
  const { herd } = context;
  const lot = herd.getRecord(herd.getRecord(id).lotId);
  await context.loadChildren([lot.id]);
  const previousBalance = getLotBalance(herd, lot.id);
  context.startAction(`Restore an entry of lot ${lot.bullLabel}`);
  const { record } = context.saveRecord('tankMovements', id, values);
  if (hasNewOverdraft(herd, lot.id, previousBalance)) {
    throw new ValidationError({
      form: 'With this entry the lot would go below 0. Correct the count instead.',
    });
  }
  return record;
}

const RESTORE_COMMANDS = {
  herds: saveHerdSettings,
  cows: restoreCow,
  bulls: saveBull,
  calves: saveCalf,
  breedings: saveBreeding,
  breedingGroups: restoreGroup,
  healthEvents: saveHealthEvent,
  semenLots: saveLot,
  tankMovements: restoreMovement,
};

// No screen shows these records while the record that they belong to is deleted.
const PARENT_LINK_NAMES = { breedings: 'cowId', healthEvents: 'animalId', tankMovements: 'lotId' };

/**
 * Puts stored field `values` back on a record of any table, and undeletes it. It runs the table's own
 * command, so every rule, question and side effect of an ordinary save applies.
 */
export async function restoreRecord(context, { id, values = {} }) {
  const { herd } = context;
  const record = await context.loadRecord(id);
  const parent = await context.loadFamily(
    { ...record, ...values }[PARENT_LINK_NAMES[record.table]],
  );
  if (parent && herd.isDeleted(parent)) {
    throw new ValidationError({
      form: `Restore ${lowerFirst(getRecordTitle(herd, parent))} first`,
    });
  }
  return RESTORE_COMMANDS[record.table](context, { id, values });
}
