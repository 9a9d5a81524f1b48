import { useState, useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from './theme.js';
import { useBottomClearance } from './useBottomClearance.js';

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((eventName) =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getAndroidKeyboardMetrics() {
  return Platform.OS === 'android' ? Keyboard.metrics() : undefined;
}

/**
 * The height of a keyboard that has been open since before mount, or 0. Android sends no event when
 * only the focus moves, so `KeyboardAvoidingView` does not know of that keyboard.
 */
function useInheritedKeyboardHeight() {
  const metrics = useSyncExternalStore(subscribeToKeyboard, getAndroidKeyboardMetrics);
  const [metricsAtMount] = useState(metrics);
  // `metrics.height` excludes the navigation bar.
  const navigationBarHeight = useSafeAreaInsets().bottom;
  return metrics && metrics === metricsAtMount ? metrics.height + navigationBarHeight : 0;
}

/** Keeps `children` above the keyboard. Android needs it too, because it draws edge to edge. */
export function KeyboardSafeView({ style, children }) {
  // The keyboard may cover the padding that `children` leave for the tab bar or the home indicator.
  const offset = SIZES.gap - useBottomClearance();
  const inheritedOverlap = useInheritedKeyboardHeight() + offset;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} style={style}>
      {children}
      {inheritedOverlap > 0 ? (
        <View testID="keyboard-spacer" style={{ height: inheritedOverlap }} />
      ) : null}
    </KeyboardAvoidingView>
  );
}
