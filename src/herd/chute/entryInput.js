import { JOB_TYPES } from './jobs.js';

/**
 * What has been entered for the animal in the chute. `activeField` is `tag` or `value`, and
 * `animalId` is set once the user has chosen an animal instead of only typing its tag.
 */
export const EMPTY_INPUT = {
  tag: '',
  value: '',
  activeField: 'tag',
  animalId: null,
  isCorrection: false,
  error: null,
};

export function isInputEmpty({ tag, animalId }) {
  return tag.trim() === '' && !animalId;
}

/** A new tag drops the chosen animal. */
export function setFieldText(input, fieldName, text) {
  if (fieldName === 'value') return { ...input, value: text, error: null };
  return { ...EMPTY_INPUT, tag: text, value: input.value };
}

export function typeCharacter(input, character) {
  return setFieldText(input, input.activeField, input[input.activeField] + character);
}

/** Deleting from an empty value returns to the tag. */
export function deleteCharacter(input) {
  const { activeField } = input;
  if (activeField === 'value' && input.value === '')
    return { ...input, activeField: 'tag', error: null };
  return setFieldText(input, activeField, input[activeField].slice(0, -1));
}

/** The input fields that choosing `animal` sets. A weighing goes on to the weight. */
export function getSelectionInput(job, animal) {
  const activeField = JOB_TYPES[job.type].weighing ? 'value' : 'tag';
  return { tag: animal.tag ?? '', animalId: animal.id, activeField, error: null };
}
