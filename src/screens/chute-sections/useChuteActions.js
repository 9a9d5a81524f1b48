import { useNavigation } from '@react-navigation/native';
import { EMPTY_INPUT, getSelectionInput, isInputEmpty } from '../../herd/chute/entryInput.js';
import { JOB_TYPES } from '../../herd/chute/jobs.js';
import { splitReaderInput } from '../../herd/chute/tagReader.js';
import { normalizeElectronicId } from '../../herd/tags.js';
import { askUser, showToast } from '../../state/dialogs.js';
import { useCommand, useErrorDescriber } from '../../state/useCommand.js';
import { useQueryRunner } from '../../state/useQueryRunner.js';
import { saveChuteEntry } from '../../store/chute/entryCommands.js';
import { findChuteMatches } from '../../store/chute/matching.js';
import { NO_STRAWS_MESSAGE } from '../../store/commands/breedings.js';

const NO_STRAWS_QUESTION = {
  title: NO_STRAWS_MESSAGE,
  message: 'This cow is not saved yet.',
  options: [
    { value: 'changeLot', label: 'Choose another lot' },
    { value: 'correctCount', label: 'Correct the count' },
    { value: 'omitLot', label: 'Save without a lot' },
  ],
};

function describeMissingAnimal({ candidates }) {
  return candidates.length > 1
    ? 'Not saved. Tap the right animal first.'
    : 'Not saved. Check the tag.';
}

/** Each action looks the tag up again, because the card on screen can lag behind the last key. */
export function useChuteActions(job, inputStore) {
  const navigation = useNavigation();
  const runQuery = useQueryRunner();
  const runCommand = useCommand();
  const describeError = useErrorDescriber();
  const { getState: getInput, setState: setInput } = inputStore;
  const { weighing } = JOB_TYPES[job.type];

  function findMatches({ tag, animalId }) {
    return runQuery(findChuteMatches, { text: tag, animalId });
  }

  function selectAnimal(animal) {
    setInput(getSelectionInput(job, animal));
  }

  async function confirmTag() {
    const input = getInput();
    if (isInputEmpty(input)) return;
    // Switching at once sends the keys that arrive during the lookup to the weight.
    if (weighing) setInput({ activeField: 'value' });
    const { animal } = await findMatches(input);
    // Without a match the weight stays active, or its digits would be added to the tag.
    if (animal && getInput().tag === input.tag) selectAnimal(animal);
  }

  /** Puts back an entry that was not saved, unless the next animal's tag has been started. */
  function restoreInput(input, error) {
    if (isInputEmpty(getInput())) setInput({ ...input, error });
    else showToast(`${input.tag}: ${error ?? 'Not saved.'}`, { type: 'error' });
  }

  async function resolveEmptyLot() {
    const answer = await askUser(NO_STRAWS_QUESTION);
    if (answer === 'changeLot') navigation.navigate('ChuteJobForm', { jobType: job.type });
    if (answer === 'correctCount')
      navigation.navigate('LotAdjustForm', { lotId: job.service.lotId });
    return answer;
  }

  async function runSaveCommand(entry) {
    try {
      return await runCommand(saveChuteEntry, entry);
    } catch (error) {
      if (error.fieldErrors?.lotId !== NO_STRAWS_MESSAGE) throw error;
      if ((await resolveEmptyLot()) !== 'omitLot') return undefined;
      return runCommand(saveChuteEntry, { ...entry, isWithoutLot: true });
    }
  }

  async function saveEntry(options) {
    const input = getInput();
    if (isInputEmpty(input)) return;
    // Clearing first makes a double tap harmless and frees the keypad for the next tag.
    setInput(EMPTY_INPUT);
    try {
      const matches = await findMatches(input);
      if (!matches.animal)
        return restoreInput({ ...input, activeField: 'tag' }, describeMissingAnimal(matches));
      const { value, isCorrection } = input;
      const outcome = await runSaveCommand({
        ...options,
        animalId: matches.animal.id,
        value,
        isCorrection,
      });
      if (!outcome) restoreInput(input, null);
    } catch (error) {
      restoreInput(input, describeError(error));
    }
  }

  /** A read must not discard a typed value, nor move it to another animal. */
  async function rejectRead(electronicId) {
    const { animal } = await findMatches(getInput());
    const isRepeatedRead =
      normalizeElectronicId(animal?.electronicId) === normalizeElectronicId(electronicId);
    if (!isRepeatedRead) setInput({ error: 'Save this animal, then read the next tag again.' });
  }

  /** Handles Enter, from a tag reader or a hardware keyboard. */
  function submitField() {
    const { activeField } = getInput();
    const { typedText, electronicId } = splitReaderInput(getInput()[activeField]);
    if (!electronicId) return activeField === 'value' && weighing ? saveEntry() : confirmTag();
    setInput({ [activeField]: typedText });
    const input = getInput();
    if (input.value !== '' && !isInputEmpty(input)) return rejectRead(electronicId);
    setInput({ ...EMPTY_INPUT, tag: electronicId, value: input.value });
    return confirmTag();
  }

  return { selectAnimal, confirmTag, saveEntry, submitField };
}
