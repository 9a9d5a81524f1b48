import { describeLockedFeature } from '../herd/plans.js';

/** A refused command. `message` and the values of `fieldErrors` are shown to the user. */
export class ValidationError extends Error {
  name = 'ValidationError';

  /** `fieldErrors` maps field names to messages; the key `form` belongs to no single field. */
  constructor(fieldErrors) {
    super(Object.values(fieldErrors)[0]);
    this.fieldErrors = fieldErrors;
  }
}

export class FeatureLockedError extends ValidationError {
  name = 'FeatureLockedError';

  constructor(feature) {
    super({ form: describeLockedFeature(feature) });
    this.feature = feature;
  }
}

export class PartialHerdError extends ValidationError {
  name = 'PartialHerdError';

  constructor() {
    super({
      form: 'This needs all of the herd’s records. The rest download when you have a signal.',
    });
  }
}

/** The command saved nothing, and must be run again with an answer under `question.key`. */
export class AnswerRequiredError extends Error {
  name = 'AnswerRequiredError';

  constructor(question) {
    super(`The command requires an answer for question key "${question.key}"`);
    this.question = question;
  }
}

export function throwIfInvalid(fieldErrors) {
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);
}
