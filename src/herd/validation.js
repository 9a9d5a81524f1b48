import { memoize } from 'es-toolkit';
import { hasFeature } from './plans.js';
import { getField, getRecordType } from './records.js';

const NUMERIC_TYPES = new Set(['integer', 'weight', 'money']);
const TYPED_NUMBER = /^-?((\d{1,3}(,\d{3})+|\d+)\.?\d*|\.\d+)$/;
// In some regions the decimal pad has only a comma. Three digits after one are a thousands group.
const DECIMAL_COMMA_NUMBER = /^-?\d+,\d{1,2}$/;
// In Unicode mode the surrogate range matches lone surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Converts typed text to the stored value. Unparsable text is returned for the schema to reject. */
export function parseFieldInput(field, input) {
  if (typeof input !== 'string') return input ?? null;
  const text = input.replace(UNSTORABLE_CHARACTERS, '').trim();
  if (text === '') return null;
  if (!NUMERIC_TYPES.has(field.type)) return text;
  if (DECIMAL_COMMA_NUMBER.test(text)) return Number(text.replace(',', '.'));
  return TYPED_NUMBER.test(text) ? Number(text.replaceAll(',', '')) : text;
}

/** Parses the entries of `inputs` that are fields of `table`, and drops the others. */
export function parseRecordInput(table, inputs) {
  const fields = {};
  for (const [fieldName, input] of Object.entries(inputs)) {
    const field = getField(table, fieldName);
    if (field && input !== undefined) fields[fieldName] = parseFieldInput(field, input);
  }
  return fields;
}

/** Returns the user-facing message for an invalid `value`, or undefined. */
export function findValueError(field, value) {
  if (value == null || (value === '' && field.isRequired)) {
    return field.isRequired ? `${field.label} is required` : undefined;
  }
  return field.schema.safeParse(value).error?.issues[0].message;
}

const listFieldEntries = memoize((recordType) => Object.entries(recordType?.fields ?? {}));

/**
 * Validates each field on its own, and returns messages by field name. This is all that the server
 * can check: rules across fields or records may fail only because of another phone's edit.
 * Unknown tables and fields pass, because they come from a newer app version.
 */
export function findFieldErrors(table, fields, { isCreate }) {
  const errors = {};
  for (const [fieldName, field] of listFieldEntries(getRecordType(table))) {
    const value = fields[fieldName];
    if (value === undefined && !(isCreate && field.isRequired)) continue;
    const message = findValueError(field, value);
    if (message) errors[fieldName] = message;
  }
  return errors;
}

/** Returns the feature that writing `fields` needs and `plan` lacks, or undefined. */
export function findLockedFeature(plan, table, fields) {
  const fieldFeatures = Object.keys(fields)
    .filter((fieldName) => fields[fieldName] != null)
    .map((fieldName) => getField(table, fieldName)?.feature);
  return [getRecordType(table)?.feature, ...fieldFeatures].find(
    (feature) => feature && !hasFeature(plan, feature),
  );
}

/** Returns a question for each weight in `fields` that is outside its field's `likelyRange`. */
export function findUnlikelyWeights(table, fields) {
  return Object.entries(fields).flatMap(([fieldName, value]) => {
    const field = getField(table, fieldName);
    if (!field?.likelyRange || value == null) return [];
    const [min, max] = field.likelyRange;
    if (value >= min && value <= max) return [];
    const weight = `${value.toLocaleString('en-US')} lb`;
    const direction = value > max ? 'high' : 'low';
    const message = `A ${field.label.toLowerCase()} of ${weight} is unusually ${direction}.`;
    return [{ fieldName, message }];
  });
}
