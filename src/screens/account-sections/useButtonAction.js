import { useBusyAction } from '../../state/useBusyAction.js';

/** `useBusyAction` in the form of `Button` props. */
export function useButtonAction(action) {
  const { runAction, isBusy } = useBusyAction(action);
  return { isBusy, onPress: runAction };
}
