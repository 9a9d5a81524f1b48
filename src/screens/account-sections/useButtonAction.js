import { useRef, useState } from 'react';
import { showToast } from '../../state/dialogs.js';
import { useErrorDescriber } from '../../state/useCommand.js';

/** `Button` props that run the async `action` once at a time, and show its failure as a toast. */
export function useButtonAction(action) {
  const describeError = useErrorDescriber();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function onPress() {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action();
    } catch (error) {
      showToast(describeError(error), { type: 'error' });
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, onPress };
}
