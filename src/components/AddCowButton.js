import { createId } from '../herd/ids.js';
import { useButtonCommand } from '../state/useCommand.js';
import { useHerdQuery } from '../state/useHerdQuery.js';
import { useHerd } from '../state/useSession.js';
import { saveCow } from '../store/commands/cows.js';
import { isAdultTagAvailable } from '../store/queries/cows.js';
import { Button } from './Button.js';

/** In a cow picker, adds the cow with `tag`. Renders nothing while a cow or bull here has `tag`. */
export function AddCowButton({ tag, closePicker, onAdded }) {
  const runCommand = useButtonCommand();
  const breed = useHerd().defaultBreed;
  const { data: isTagAvailable, isCurrent } = useHerdQuery(isAdultTagAvailable, { tag });
  if (!isCurrent || !isTagAvailable) return null;

  async function addCow() {
    closePicker();
    const outcome = await runCommand(saveCow, {
      id: createId(),
      values: { tag, breed, status: 'active' },
    });
    if (outcome) onAdded(outcome.result);
  }

  return (
    <Button label={`Add “${tag}” as a new cow`} icon="plus" variant="outline" onPress={addCow} />
  );
}
