import { Button } from '../../components/Button.js';
import { confirmWithUser, showToast } from '../../state/dialogs.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useCommand } from '../../state/useCommand.js';
import { undoImport } from '../../store/commands/imports.js';

function showOutcome({ removedSummary, keptSummary }) {
  const sentences = [
    `Removed ${removedSummary || 'nothing'}.`,
    keptSummary && `Kept ${keptSummary} that newer records depend on.`,
  ];
  showToast(sentences.filter(Boolean).join(' '), { type: keptSummary ? 'warning' : 'success' });
}

/** `entry` is from `listRecentImports`. */
export function UndoImportButton({ entry, onUndone }) {
  const runCommand = useCommand();
  const { runAction, isBusy } = useBusyAction(async () => {
    const isConfirmed = await confirmWithUser({
      title: 'Undo this import?',
      message: `This removes the ${entry.summary} from ${entry.fileName}. Animals with calves, breedings or health events added since are kept.`,
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { result } = await runCommand(undoImport, { importId: entry.id });
    showOutcome(result);
    onUndone?.();
  });

  return (
    <Button
      label="Undo"
      accessibilityLabel={`Undo ${entry.fileName}`}
      icon="undo"
      variant="outline"
      isBusy={isBusy}
      onPress={runAction}
    />
  );
}
