import { confirmWithUser, showToast } from '../state/dialogs.js';
import { useButtonCommand } from '../state/useCommand.js';
import { undoCommand } from '../store/commands/undo.js';
import { Button } from './Button.js';

/** Asks, runs `command` for the record with `id`, and offers Undo. `noun` is such as "cow 101". */
export function DeleteButton({ noun, message, command, id, onDeleted }) {
  const runCommand = useButtonCommand();

  async function deleteRecord() {
    const isConfirmed = await confirmWithUser({
      title: `Delete ${noun}?`,
      message: message ?? 'You can bring it back from Deleted records in Settings.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const outcome = isConfirmed && (await runCommand(command, { id }));
    if (!outcome) return;
    const undoInput = { undoChanges: outcome.undoChanges, label: `Restore ${noun}` };
    showToast(`Deleted ${noun}`, { onUndo: () => runCommand(undoCommand, undoInput) });
    onDeleted();
  }

  return (
    <Button label={`Delete ${noun}`} icon="delete" variant="plainDanger" onPress={deleteRecord} />
  );
}
