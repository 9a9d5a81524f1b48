import { debounce } from 'es-toolkit';
import { create } from 'zustand';

// Android's limit between the two taps of a double tap.
const DOUBLE_TAP_MS = 300;

export const useDoubleTapStore = create(() => ({ isIgnoringTaps: false }));

const resumeTapsLater = debounce(
  () => useDoubleTapStore.setState({ isIgnoringTaps: false }),
  DOUBLE_TAP_MS,
);

/** For a press that replaces its screen, where a second tap would land on another button. */
export function ignoreSecondTap() {
  useDoubleTapStore.setState({ isIgnoringTaps: true });
  resumeTapsLater();
}
