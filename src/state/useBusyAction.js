import { useRef, useState } from 'react';
import { showToast } from './dialogs.js';
import { ignoreSecondTap } from './doubleTaps.js';
import { useErrorDescriber } from './useCommand.js';

/** Wraps an async `action`: a second call while it runs is ignored, and a failure is a toast. */
export function useBusyAction(action) {
  const describeError = useErrorDescriber();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(...actionArguments) {
    if (isRunning.current) return;
    isRunning.current = true;
    ignoreSecondTap();
    setIsBusy(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showToast(describeError(error), { type: 'error' });
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { runAction, isBusy };
}
