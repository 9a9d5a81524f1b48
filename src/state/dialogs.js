import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { ignoreSecondTap } from './doubleTaps.js';

const TOAST_DURATION_MS = { success: 2500, warning: 6000, error: 6000 };
const UNDO_DURATION_MS = 10_000;

export const useDialogStore = create(() => ({ dialog: null, isLatestToastUndoable: false }));

export function cancelQuestion() {
  useDialogStore.getState().dialog?.resolve(undefined);
}

/**
 * Shows the confirmation sheet for `{ title, message, options: [{ value, label, isDestructive }],
 * cancelLabel }`. Resolves to the chosen `value`, or to undefined on cancel.
 */
export function askUser(question) {
  cancelQuestion();
  ignoreSecondTap();
  return new Promise((resolvePromise) => {
    function resolve(value) {
      ignoreSecondTap();
      useDialogStore.setState({ dialog: null });
      resolvePromise(value);
    }
    useDialogStore.setState({ dialog: { ...question, resolve } });
  });
}

export async function confirmWithUser({ confirmLabel, isDestructive, ...question }) {
  const options = [{ value: true, label: confirmLabel, isDestructive }];
  return (await askUser({ ...question, options })) === true;
}

/** `type` is `success`, `warning` or `error`. `onUndo` adds an Undo button. */
export function showToast(message, { type = 'success', onUndo } = {}) {
  const visibilityTime = onUndo ? UNDO_DURATION_MS : TOAST_DURATION_MS[type];
  useDialogStore.setState({ isLatestToastUndoable: Boolean(onUndo) });
  Toast.show({ type, text1: message, visibilityTime, props: { onUndo } });
}

/** Leaves any other toast showing, since a warning often arrives together with a new screen. */
export function hideUndoToast() {
  if (useDialogStore.getState().isLatestToastUndoable) Toast.hide();
}
