import { undoCommand } from '../store/commands/undo.js';
import { showToast } from './dialogs.js';
import { useButtonCommand } from './useCommand.js';

/** As `useButtonCommand`, with a third argument: the `message` to show, with Undo, on success. */
export function useUndoableCommand() {
  const runCommand = useButtonCommand();
  return async (command, input, message) => {
    const outcome = await runCommand(command, input);
    if (outcome) {
      const { undoChanges } = outcome;
      showToast(message, { onUndo: () => runCommand(undoCommand, { undoChanges }) });
    }
    return outcome;
  };
}
