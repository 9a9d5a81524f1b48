import { undoCommand } from '../store/commands/undo.js';
import { showToast } from './dialogs.js';
import { useButtonCommand } from './useCommand.js';

/**
 * As `useButtonCommand`, with a third argument: the `message` to show, with Undo, when the command
 * has changed something. The optional fourth labels the undo action in the outbox.
 */
export function useUndoableCommand() {
  const runCommand = useButtonCommand();
  return async (command, input, message, undoLabel) => {
    const outcome = await runCommand(command, input);
    if (outcome?.undoChanges.length > 0) {
      const undoInput = { undoChanges: outcome.undoChanges, label: undoLabel };
      showToast(message, { onUndo: () => runCommand(undoCommand, undoInput) });
    }
    return outcome;
  };
}
