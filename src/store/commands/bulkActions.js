import { partition } from 'es-toolkit';
import { formatAnimalCount, listAnimalLabels } from '../../herd/animalLists.js';
import { getPasture, getTagLabel, STATUS_LABELS } from '../../herd/animals.js';
import { formatDay } from '../../herd/dates.js';
import { isUnderWithdrawal } from '../../herd/health.js';
import { createId } from '../../herd/ids.js';
import { normalizeTag } from '../../herd/tags.js';
import { parseRecordInput } from '../../herd/validation.js';
import { JSON_LIST, selectJson } from '../statements.js';
import { buildSummaryExpression } from '../summaryCodecs.js';
import { ValidationError } from '../errors.js';
import { requireCompleteCache } from '../incompleteCache.js';
import { listPastures } from '../queries/animals.js';
import { confirmUnknownWithdrawals } from './animalChecks.js';
import { stageHealthEvent } from './healthEvents.js';

// Each command takes the `ids` of animals of one kind, and returns a summary for the user.

/** `animals` holds at least one record, all of one table. */
function formatSelectionCount(animals) {
  return formatAnimalCount(animals.length, animals[0].table);
}

/**
 * Loads the selected animals that are still here, with their dams. Whole families are not loaded:
 * for thousands of cows they would be most of the database.
 */
export async function loadPresentAnimals(context, ids) {
  requireCompleteCache(context);
  const presentIds = await selectJson(
    context.sql,
    `SELECT json_quote(id) AS json FROM animals WHERE herd_key = ? AND id IN ${JSON_LIST} AND is_present`,
    [context.herdKey, JSON.stringify(ids)],
  );
  const animals = await context.loadRecords(presentIds);
  await context.loadRecords(
    animals.flatMap(({ damId, recipId, fosterId }) => [damId, recipId, fosterId]),
  );
  return animals;
}

export async function loadSelectedAnimals(context, ids) {
  const animals = await loadPresentAnimals(context, ids);
  if (animals.length === 0)
    throw new ValidationError({ form: 'None of these animals is still here' });
  return animals;
}

/** A shared date can be invalid for one animal only, so the error has to name it. */
function checkBornBy(animals, fieldName, day) {
  const unbornAnimals = animals.filter(({ birthDate }) => birthDate > day);
  if (unbornAnimals.length === 0) return;
  const tags = listAnimalLabels(unbornAnimals).join(', ');
  throw new ValidationError({ [fieldName]: `Born after this date: ${tags}` });
}

async function confirmWithdrawals(context, animals, { status, statusDate }) {
  confirmUnknownWithdrawals(context, status);
  const withdrawalEndsById = new Map(
    await selectJson(
      context.sql,
      `SELECT json_array(id, ${buildSummaryExpression('withdrawalEnd')}) AS json FROM animals
       WHERE herd_key = ? AND id IN ${JSON_LIST}`,
      [context.herdKey, JSON.stringify(animals.map(({ id }) => id))],
    ),
  );
  const getEnd = (animal) => withdrawalEndsById.get(animal.id);
  const withheldAnimals = animals.filter((animal) => isUnderWithdrawal(getEnd(animal), statusDate));
  if (withheldAnimals.length === 0) return;
  const lines = listAnimalLabels(
    withheldAnimals,
    (animal) => `${getTagLabel(animal)}: until ${formatDay(getEnd(animal))}`,
  );
  context.askConfirmation({
    key: 'withdrawal',
    title: `${formatSelectionCount(withheldAnimals)} under withdrawal`,
    message: ['No animal may go to slaughter before its withdrawal is over.', ...lines].join('\n'),
    confirmLabel: `Mark ${status} anyway`,
  });
}

/** `values` is `{ status, statusDate?, statusReason? }`, where `status` is `sold` or `culled`. */
export async function markAnimalsDeparted(context, { ids, values }) {
  const animals = await loadSelectedAnimals(context, ids);
  const fields = { ...values, statusDate: values.statusDate ?? context.today };
  const summary = `${STATUS_LABELS[values.status]} ${formatSelectionCount(animals)}`;
  checkBornBy(animals, 'statusDate', fields.statusDate);
  await confirmWithdrawals(context, animals, fields);
  context.startAction(summary);
  for (const { table, id } of animals) context.saveRecord(table, id, fields);
  return summary;
}

/** `values` are the fields that the health events share. */
export async function treatAnimals(context, { ids, values }) {
  context.requireFeature('health');
  const animals = await loadSelectedAnimals(context, ids);
  const summary = `Treated ${formatSelectionCount(animals)}`;
  checkBornBy(animals, 'date', values.date);
  context.startAction(summary);
  for (const animal of animals) stageHealthEvent(context, { id: createId(), animal, values });
  return summary;
}

/** A blank `values.pasture` takes the animals out of their pasture. */
export async function moveAnimals(context, { ids, values }) {
  const enteredName = parseRecordInput('cows', values).pasture ?? null;
  const pastures = await listPastures(context);
  const pasture =
    pastures.find((name) => normalizeTag(name) === normalizeTag(enteredName)) ?? enteredName;
  const [animals, nursingCalves] = partition(
    await loadSelectedAnimals(context, ids),
    (animal) => getPasture(context.herd, { ...animal, pasture }) === pasture,
  );
  if (animals.length === 0) {
    throw new ValidationError({
      form: 'Unweaned calves are where their dams are. Move the cows, or wean the calves first.',
    });
  }
  const summary = `Moved ${formatSelectionCount(animals)} to ${pasture ?? 'no pasture'}`;
  context.startAction(summary);
  for (const { table, id } of animals) context.saveRecord(table, id, { pasture });
  if (nursingCalves.length === 0) return summary;
  return `${summary}. Not weaned, so not moved: ${formatSelectionCount(nursingCalves)}`;
}
