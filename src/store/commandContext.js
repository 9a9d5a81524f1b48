import { omit, pickBy } from 'es-toolkit';
import { findConsistencyErrors } from '../herd/consistency.js';
import { hasFeature } from '../herd/plans.js';
import {
  findFieldErrors,
  findLockedFeature,
  findUnlikelyWeights,
  parseRecordInput,
} from '../herd/validation.js';
import { AnswerRequiredError, FeatureLockedError, throwIfInvalid } from './errors.js';

/**
 * What a command receives: the reader, and functions that validate and stage changes. A command
 * loads a record before it changes it; an id that is not in `herd` is created.
 */
export function createCommandContext({ reader, changeSet, answers, userId, time }) {
  const { herd, settings, today } = reader;
  const warnings = [];

  function requireFeature(feature) {
    if (!hasFeature(settings.plan, feature)) throw new FeatureLockedError(feature);
  }

  /** `question` is `{ key, title, message, options: [{ value, label }] }`. Returns a `value`. */
  function askQuestion(question) {
    if (answers[question.key] === undefined) throw new AnswerRequiredError(question);
    return answers[question.key];
  }

  function askConfirmation({ confirmLabel = 'Yes, save it', ...question }) {
    askQuestion({ ...question, options: [{ value: true, label: confirmLabel }] });
  }

  /** Shown after the save, which it does not block. */
  function addWarning(message) {
    warnings.push(message);
  }

  function getChangedFields(id, fields) {
    const record = herd.getRecord(id);
    return pickBy(
      fields,
      (value, name) => value !== undefined && value !== (record?.[name] ?? null),
    );
  }

  /** Stages the fields that differ, checking only the plan. Use it for values that code derives. */
  function writeFields(table, id, fields) {
    const changedFields = getChangedFields(id, fields);
    if (Object.keys(changedFields).length > 0) {
      const lockedFeature = findLockedFeature(settings.plan, table, changedFields);
      if (lockedFeature) throw new FeatureLockedError(lockedFeature);
      changeSet.stageChange(table, id, changedFields);
    }
    return herd.getRecord(id);
  }

  /**
   * Parses, validates and stages what a user entered, and returns `{ record, changedFields }`.
   * Saving a deleted record restores it.
   */
  function saveRecord(table, id, values) {
    const existingRecord = herd.getRecord(id);
    const changedFields = getChangedFields(id, parseRecordInput(table, values));
    if (existingRecord?.deleted) changedFields.deleted = false;

    const fieldErrors = findFieldErrors(table, changedFields, { isCreate: !existingRecord });
    const validFields = omit(changedFields, Object.keys(fieldErrors));
    const consistencyErrors = findConsistencyErrors(
      herd,
      { ...existingRecord, ...validFields, id, table },
      { today, changedFieldNames: existingRecord && Object.keys(changedFields) },
    );
    throwIfInvalid({ ...consistencyErrors, ...fieldErrors });

    const record = writeFields(table, id, changedFields);
    for (const { fieldName, message } of findUnlikelyWeights(table, changedFields)) {
      const key = `unlikely:${fieldName}:${changedFields[fieldName]}`;
      askConfirmation({ key, title: 'Is that right?', message });
    }
    return { record, changedFields };
  }

  function deleteRecord(record) {
    writeFields(record.table, record.id, { deleted: true });
  }

  return {
    ...reader,
    userId,
    time,
    warnings,
    startAction: changeSet.startAction,
    splitAction: changeSet.splitAction,
    listUndoChanges: changeSet.listUndoChanges,
    requireFeature,
    askQuestion,
    askConfirmation,
    addWarning,
    writeFields,
    saveRecord,
    deleteRecord,
  };
}
