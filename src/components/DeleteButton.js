import { confirmWithUser } from '../state/dialogs.js';
import { useUndoableCommand } from '../state/useUndoableCommand.js';
import { Button } from './Button.js';

/** Asks, runs `command` for the record with `id`, and offers Undo. `noun` is such as "cow 101". */
export function DeleteButton({ noun, message, command, id, onDeleted }) {
  const runCommand = useUndoableCommand();

  async function deleteRecord() {
    const isConfirmed = await confirmWithUser({
      title: `Delete ${noun}?`,
      message: message ?? 'You can bring it back from Deleted records in Settings.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await runCommand(command, { id }, `Deleted ${noun}`, `Restore ${noun}`)) onDeleted();
  }

  return (
    <Button label={`Delete ${noun}`} icon="delete" variant="plainDanger" onPress={deleteRecord} />
  );
}
