import { StyleSheet, View } from 'react-native';
import { useDoubleTapStore } from '../state/doubleTaps.js';

/** Covers its parent just after `ignoreSecondTap`. A modal needs its own, since it lies over the app. */
export function TapBlocker() {
  const isIgnoringTaps = useDoubleTapStore((state) => state.isIgnoringTaps);
  // React Native creates no native view for an empty one that is collapsable.
  return isIgnoringTaps ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
