import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '../herd/animals.js';
import { getRequiredPlanLabel } from '../herd/plans.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { useColors } from './theme.js';

const STATUS_TONES = {
  active: 'success',
  alive: 'success',
  calved: 'success',
  pregnant: 'info',
  confirmed: 'info',
  open: 'warning',
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: 14,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  label: { fontSize: 14, fontWeight: 'bold' },
});

/** `tone` is `neutral`, `info`, `success`, `warning` or `danger`. */
export function Badge({ label, tone = 'neutral', icon }) {
  const { background, text } = useColors().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon ? <Icon name={icon} size={14} color={text} /> : null}
      <Text maxFontSizeMultiplier={1.4} style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

/** The status of a cow, bull, calf or breeding. */
export function StatusBadge({ status }) {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

export function LockBadge({ feature }) {
  return <Badge icon="lock" label={getRequiredPlanLabel(feature)} />;
}
