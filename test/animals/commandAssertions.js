import assert from 'node:assert/strict';

export function assertFieldErrors(commandPromise, fieldErrors) {
  return assert.rejects(commandPromise, { name: 'ValidationError', fieldErrors });
}

export function assertQuestion(commandPromise, expectedTitle) {
  return assert.rejects(commandPromise, (error) => {
    assert.equal(error.question?.title ?? error.message, expectedTitle);
    return error.name === 'AnswerRequiredError';
  });
}

export function assertFeatureLocked(commandPromise, feature) {
  return assert.rejects(commandPromise, { name: 'FeatureLockedError', feature });
}
