import { LockBadge } from './Badge.js';
import { Icon } from './Icon.js';
import { layoutStyles } from './Layout.js';
import { Text } from './Text.js';
import { useColors } from './theme.js';
import { Touchable } from './Touchable.js';
import { useFeatureGate } from './useFeatureGate.js';

export function CheckMark({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={28}
      color={useColors().primary}
    />
  );
}

export function Checkbox({ label, isChecked, onChange, feature }) {
  const gate = useFeatureGate(feature, { label, onPress: () => onChange(!isChecked) });
  return (
    <Touchable
      role="checkbox"
      aria-label={gate.accessibilityLabel}
      aria-checked={isChecked}
      onPress={gate.onPress}
      style={layoutStyles.row}
    >
      <CheckMark isChecked={isChecked} />
      <Text style={layoutStyles.fill}>{label}</Text>
      {gate.isLocked ? <LockBadge feature={feature} /> : null}
    </Touchable>
  );
}
