import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { layoutStyles } from './Layout.js';
import { Text } from './Text.js';
import { SHADOW, SIZES, useColors } from './theme.js';

// Below the header, so that a toast never covers Back.
const HEADER_CLEARANCE = 64;

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 480,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: SIZES.cardRadius,
    ...SHADOW,
  },
  message: { flex: 1, paddingVertical: 10 },
});

function ToastMessage({ tone, icon, text1: message, isVisible, props: { onUndo } }) {
  const { background, text } = useColors().tones[tone];

  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message]);

  function undoAction() {
    Toast.hide();
    onUndo();
  }

  if (!isVisible) return null;
  return (
    <View role="alert" style={[layoutStyles.row, styles.toast, { backgroundColor: background }]}>
      <Icon name={icon} color={text} />
      <Text onPress={Toast.hide} style={[styles.message, { color: text }]}>
        {message}
      </Text>
      {onUndo ? <Button label="Undo" variant="plain" onPress={undoAction} /> : null}
    </View>
  );
}

const TOAST_RENDERERS = {
  success: (toast) => <ToastMessage tone="success" icon="check-circle" {...toast} />,
  warning: (toast) => <ToastMessage tone="warning" icon="alert" {...toast} />,
  error: (toast) => <ToastMessage tone="danger" icon="alert-circle" {...toast} />,
};

/** Shows what `showToast` is given. `App` mounts it once. */
export function Toasts() {
  return <Toast config={TOAST_RENDERERS} topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE} />;
}
