import { useCallback } from 'react';
import { AnswerRequiredError, ValidationError } from '../store/errors.js';
import { ApiError } from '../sync/apiError.js';
import { askUser, showToast } from './dialogs.js';
import { useServices } from './services.js';
import { useAccount, useHerd } from './useSession.js';

const UNEXPECTED_ERROR_MESSAGE = 'That did not work, and nothing was changed. Try again.';

/** Returns a function that gives the message to show for an error, and reports unexpected ones. */
export function useErrorDescriber() {
  const { crashReports } = useServices();
  return useCallback(
    (error) => {
      if (error instanceof ValidationError || error instanceof ApiError) return error.message;
      crashReports.recordError(error);
      return UNEXPECTED_ERROR_MESSAGE;
    },
    [crashReports],
  );
}

/**
 * Returns `runCommand(command, input)` for the open herd. It puts the command's questions to the
 * user and shows its warnings. It resolves to the outcome of `store.runCommand`, or to undefined
 * when the user cancels, and rejects with a `ValidationError` when the command refuses.
 */
export function useCommand() {
  const { store } = useAccount();
  const herdId = useHerd().id;

  return useCallback(
    async (command, input) => {
      const answers = {};
      for (;;) {
        try {
          const outcome = await store.runCommand(herdId, command, input, answers);
          if (outcome.warnings.length > 0)
            showToast(outcome.warnings.join('\n'), { type: 'warning' });
          return outcome;
        } catch (error) {
          if (!(error instanceof AnswerRequiredError)) throw error;
          const answer = await askUser(error.question);
          if (answer === undefined) return undefined;
          answers[error.question.key] = answer;
        }
      }
    },
    [store, herdId],
  );
}

/** As `useCommand`, for a button outside a form: a failure is shown as a toast, and never thrown. */
export function useButtonCommand() {
  const runCommand = useCommand();
  const describeError = useErrorDescriber();
  return useCallback(
    (command, input) =>
      runCommand(command, input).catch((error) =>
        showToast(describeError(error), { type: 'error' }),
      ),
    [runCommand, describeError],
  );
}
