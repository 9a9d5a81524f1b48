import { z } from 'zod';

// Each function returns a field description: `{ type, label, schema, ...options }`.
// Options: `isRequired`, `feature` (the plan feature needed to set it), `isPast` (days only).

const MAX_TAG_LENGTH = 40;
export const MAX_TEXT_LENGTH = 120;
export const MAX_NOTES_LENGTH = 4000;
const MAX_WEIGHT = 9999;

export function defineText(label, { maxLength = MAX_TEXT_LENGTH, ...options } = {}) {
  const schema = z
    .string(`${label} must be text`)
    .max(maxLength, `${label} can have at most ${maxLength} characters`);
  return { type: 'text', label, schema, maxLength, ...options };
}

export function defineTag(label, options) {
  return { ...defineText(label, { maxLength: MAX_TAG_LENGTH, ...options }), type: 'tag' };
}

export function defineNotes() {
  return { ...defineText('Notes', { maxLength: MAX_NOTES_LENGTH }), type: 'notes' };
}

export function defineDay(label, options) {
  const schema = z.iso
    .date(`${label} is not a real date`)
    .regex(/^(19|20)/, `${label} must be between 1900 and 2099`);
  return { type: 'day', label, schema, ...options };
}

export function defineInstant(label, options) {
  const schema = z.iso.datetime({ offset: true, error: `${label} is not a real date and time` });
  return { type: 'instant', label, schema, ...options };
}

export function defineInteger(label, { min, max, ...options }) {
  const message = `${label} must be a whole number from ${min} to ${max}`;
  const schema = z.int(message).min(min, message).max(max, message);
  return { type: 'integer', label, schema, min, max, ...options };
}

/** A value outside `likelyRange` is valid, but the user is asked to confirm it. */
export function defineWeight(label, likelyRange) {
  const schema = z
    .number('Weight must be a number')
    .positive('Weight must be greater than 0')
    .max(MAX_WEIGHT, `Weight can be at most ${MAX_WEIGHT} lb`);
  return { type: 'weight', label, schema, likelyRange };
}

export function defineMoney(label) {
  const schema = z
    .number(`${label} must be a number`)
    .nonnegative(`${label} cannot be less than 0`)
    .max(1_000_000, `${label} can be at most 1,000,000`);
  return { type: 'money', label, schema };
}

/** `choices` maps each stored value to the label that users see. */
export function defineChoice(label, choices, options) {
  const message = `${label} must be one of: ${Object.values(choices).join(', ')}`;
  return {
    type: 'choice',
    label,
    schema: z.enum(Object.keys(choices), message),
    choices,
    ...options,
  };
}

/** The id of another record in the same herd. */
export function defineLink(label, options) {
  return { type: 'link', label, schema: z.guid(`${label} is not a record`), ...options };
}

export function defineFlag(label) {
  return { type: 'flag', label, schema: z.boolean(`${label} must be yes or no`) };
}
