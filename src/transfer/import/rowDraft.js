import { findConsistencyErrors } from '../../herd/consistency.js';
import { getField } from '../../herd/records.js';
import { findUnlikelyWeights, findValueError } from '../../herd/validation.js';
import { parseCell } from './cellValues.js';

const MAX_QUOTED_LENGTH = 40;
const CHOICE_TYPES = ['choice', 'animalKind'];

export function abbreviateCell(text) {
  const line = text.replace(/\s+/g, ' ');
  return line.length > MAX_QUOTED_LENGTH ? `${line.slice(0, MAX_QUOTED_LENGTH)}…` : line;
}

/**
 * Parses one row into `values` by field name, and collects what is wrong with it: `skipReasons`
 * keep the row out, and `marks` are shown while the row is still added.
 */
export function createRowDraft({ rowNumber, cells }, sources) {
  const values = {};
  const partialDayNames = [];
  const skipReasons = [];
  const marks = [];

  function getColumn(fieldName) {
    return sources.find(({ field }) => field.name === fieldName)?.column;
  }

  function getCell(fieldName) {
    return cells[getColumn(fieldName)?.index];
  }

  /** Names the column and quotes the cell: `DOB “2/30/21”`. */
  function describeCell(fieldName) {
    const { label, index } = getColumn(fieldName);
    return `${abbreviateCell(label)} “${abbreviateCell(cells[index])}”`;
  }

  /** Prefixes a rule's `message` with its cell, unless the value was derived from another cell. */
  function describeViolation(fieldName, message) {
    return getCell(fieldName) ? `${describeCell(fieldName)}: ${message}` : message;
  }

  function rejectValue(isRequired, message) {
    if (isRequired) skipReasons.push(`${message}.`);
    else marks.push(`${message}. It is left blank.`);
  }

  function readCell(source) {
    const { field, column } = source;
    const { value, error, warning, isPartial } = parseCell(
      cells[column.index] ?? '',
      field.name === 'birthDate' ? { ...source, rowYear: getCell('birthYear') } : source,
    );
    const isRequired = field.isRequired || field.name === 'dam';
    const ruleError =
      value != null && !CHOICE_TYPES.includes(field.type) && findValueError(field, value);
    if (error) rejectValue(isRequired, `${describeCell(field.name)} ${error}`);
    else if (ruleError) rejectValue(isRequired, describeViolation(field.name, ruleError));
    else if (value != null) {
      values[field.name] = value;
      if (warning) marks.push(`${describeCell(field.name)} ${warning}.`);
      if (isPartial) partialDayNames.push(field.name);
    } else if (field.isRequired) skipReasons.push(`No ${field.label.toLowerCase()}.`);
  }

  /** Applies the herd's rules to `record`, and deletes each optional field that violates one. */
  function checkRecord(herd, record, today) {
    while (skipReasons.length === 0) {
      // Only rules on fields that the row has apply, so a calf's tag may be blank.
      const changedFieldNames = Object.keys(record);
      const [violation] = Object.entries(
        findConsistencyErrors(herd, record, { today, changedFieldNames }),
      );
      if (!violation) break;
      const [fieldName, message] = violation;
      rejectValue(
        getField(record.table, fieldName).isRequired,
        describeViolation(fieldName, message),
      );
      delete record[fieldName];
      if (fieldName === 'status') delete record.statusDate;
    }
    for (const { fieldName, message } of findUnlikelyWeights(record.table, record)) {
      marks.push(`${describeViolation(fieldName, message)} Is that right?`);
    }
  }

  sources.forEach(readCell);
  return {
    rowNumber,
    values,
    partialDayNames,
    skipReasons,
    marks,
    getColumn,
    checkRecord,
    isSkipped: () => skipReasons.length > 0,
    skipForCell: (fieldName, message) => skipReasons.push(`${describeCell(fieldName)} ${message}.`),
    markCell: (fieldName, message) => marks.push(`${describeCell(fieldName)} ${message}.`),
  };
}
