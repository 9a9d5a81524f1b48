import { ActivityIndicator } from 'react-native';
import { LockBadge } from './Badge.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { createStylesHook, SIZES, useColors } from './theme.js';
import { Touchable } from './Touchable.js';
import { useFeatureGate } from './useFeatureGate.js';

const CONTENT_COLOR_NAMES = {
  primary: 'onPrimary',
  outline: 'primary',
  plain: 'primary',
  danger: 'onDanger',
  plainDanger: 'danger',
};

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: SIZES.touchTarget,
  },
  primary: { backgroundColor: colors.primary, minHeight: 52, paddingHorizontal: 20 },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: colors.danger, minHeight: 52 },
  label: { flexShrink: 1, textAlign: 'center' },
  primaryLabel: { fontSize: 18 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
}));

/** `variant` is `primary`, `outline`, `plain`, `danger` or `plainDanger`. `feature` gates it by plan. */
export function Button({
  label,
  accessibilityLabel,
  icon,
  variant = 'primary',
  feature,
  isBusy,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = useColors()[CONTENT_COLOR_NAMES[variant]];
  const gate = useFeatureGate(feature, { label: accessibilityLabel ?? label, onPress });
  return (
    <Touchable
      aria-label={gate.accessibilityLabel}
      aria-busy={isBusy}
      onPress={gate.onPress}
      style={[styles.pill, styles[variant], style]}
      {...props}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={color} /> : null}
      {icon && !isBusy ? <Icon name={icon} size={20} color={color} /> : null}
      <Text
        variant="strong"
        style={[styles.label, variant === 'primary' && styles.primaryLabel, { color }]}
      >
        {label}
      </Text>
      {gate.isLocked ? <LockBadge feature={feature} /> : null}
    </Touchable>
  );
}

export function IconButton({ icon, label, feature, onPress }) {
  const gate = useFeatureGate(feature, { label, onPress });
  return (
    <Touchable
      aria-label={gate.accessibilityLabel}
      onPress={gate.onPress}
      style={useStyles().iconButton}
    >
      <Icon name={gate.isLocked ? 'lock' : icon} size={26} color={useColors().primary} />
    </Touchable>
  );
}
