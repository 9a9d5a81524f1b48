import { partition } from 'es-toolkit';
import { getTagLabel } from '../../herd/animals.js';
import { createId } from '../../herd/ids.js';
import { describeLockedFeature, hasFeature } from '../../herd/plans.js';
import { ANIMAL_KINDS } from '../../herd/records.js';
import { undoCommand } from '../commands/undo.js';
import { ValidationError } from '../errors.js';
import { removePreference, writePreference } from '../preferences.js';
import { ENTRY_WRITERS } from './entryRecords.js';
import { getEntryName, getInputName, getJobName, readEntry, readJob } from './jobStorage.js';

/** Reverts one save. A treatment carried by a weighing is reverted in an action of its own. */
async function revertSave(context, job, entry) {
  const label = `Undo the chute entry for ${entry.tag}`;
  const [treatmentChanges, mainChanges] = partition(
    entry.undoChanges,
    ({ table }) => table === 'healthEvents' && job.type !== 'treatment',
  );
  await undoCommand(context, { undoChanges: mainChanges, label });
  if (treatmentChanges.length === 0) return;
  if (hasFeature(context.settings.plan, 'health')) {
    await undoCommand(context, { undoChanges: treatmentChanges, label });
  } else {
    context.addWarning(`The treatment stays. ${describeLockedFeature('health')}.`);
  }
}

async function revertAllSaves(context, job, latestEntry) {
  for (let entry = latestEntry; entry; entry = entry.replacedEntry) {
    await revertSave(context, job, entry);
  }
}

/**
 * Records one animal in the current job. `value` is the typed weight or days pregnant. A pregnancy
 * check also takes `result` (`pregnant` or `open`) and optionally `breedingId`; an AI optionally
 * takes `isWithoutLot`. `isCorrection` replaces the animal's entry without a question.
 */
export async function saveChuteEntry(context, { animalId, isCorrection, ...input }) {
  const { sql, herd } = context;
  const job = await readJob(context);
  await context.loadFamily(animalId);
  if (!herd.getLiveRecord(animalId)) throw new ValidationError({ form: 'This animal was deleted' });
  const tag = getTagLabel(herd.getRecord(animalId));
  const replacedEntry = await readEntry(context, job, animalId);
  if (replacedEntry && !isCorrection) {
    context.askConfirmation({
      key: 'repeatedAnimal',
      title: `${tag} has already come through`,
      message: `The first entry says: ${replacedEntry.description}.`,
      confirmLabel: 'Replace the first entry',
      cancelLabel: 'Keep the first entry',
    });
  }
  // The new result may belong to other breedings than the one it replaces.
  if (job.type === 'pregnancyCheck') await revertAllSaves(context, job, replacedEntry);

  const animal = herd.getRecord(animalId);
  const recordId = replacedEntry?.recordId ?? createId();
  const date = isCorrection && replacedEntry ? replacedEntry.date : job.date;
  const description = await ENTRY_WRITERS[job.type](context, {
    ...input,
    job: { ...job, date },
    animal,
    recordId,
    isReplacement: Boolean(replacedEntry),
  });
  const entry = {
    sequence: job.lastSequence + 1,
    id: animalId,
    kind: ANIMAL_KINDS[animal.table],
    tag,
    date,
    description,
    result: input.result,
    recordId,
    // Shown with the entry, because a toast would cover the next animal's tag.
    warnings: context.warnings.splice(0),
    undoChanges: context.listUndoChanges(),
    replacedEntry,
  };
  await writePreference(sql, getEntryName(job, animalId), entry);
  await writePreference(sql, getJobName(context), { ...job, lastSequence: entry.sequence });
  await removePreference(sql, getInputName(job));
  return entry;
}

/** Reverts the save with `sequence`, which brings back the entry that it replaced, if any. */
export async function undoChuteEntry(context, { animalId, sequence }) {
  const job = await readJob(context);
  const entry = await readEntry(context, job, animalId);
  if (entry?.sequence !== sequence) return;
  await revertSave(context, job, entry);
  const name = getEntryName(job, animalId);
  if (entry.replacedEntry) await writePreference(context.sql, name, entry.replacedEntry);
  else await removePreference(context.sql, name);
}

/** Returns the animal's records to their state before the job. */
export async function removeChuteEntry(context, { animalId }) {
  const job = await readJob(context);
  await revertAllSaves(context, job, await readEntry(context, job, animalId));
  await removePreference(context.sql, getEntryName(job, animalId));
}
