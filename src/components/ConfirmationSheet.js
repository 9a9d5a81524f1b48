import { useDialogStore } from '../state/dialogs.js';
import { Button } from './Button.js';
import { ScrollBody } from './ScrollBody.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

function getOptionVariant(option, index) {
  if (option.isDestructive) return 'danger';
  return index === 0 ? 'primary' : 'outline';
}

/** Shows the question that `askUser` has put. `App` mounts it once. */
export function ConfirmationSheet() {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;
  const { title, message, options, cancelLabel = 'Cancel', resolve } = dialog;
  return (
    <Sheet title={title} onClose={() => resolve(undefined)}>
      <ScrollBody>
        {message ? <Text>{message}</Text> : null}
        {options.map((option, index) => (
          <Button
            key={option.label}
            label={option.label}
            variant={getOptionVariant(option, index)}
            onPress={() => resolve(option.value)}
          />
        ))}
        <Button label={cancelLabel} variant="plain" onPress={() => resolve(undefined)} />
      </ScrollBody>
    </Sheet>
  );
}
