import { View } from 'react-native';
import { LockBadge } from './Badge.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { layoutStyles } from './Layout.js';
import { Text } from './Text.js';
import { useFeatureGate } from './useFeatureGate.js';

/** A card that opens another screen or starts an action. `feature` gates it by plan. */
export function LinkRow({ icon, label, detail, feature, onPress }) {
  const gate = useFeatureGate(feature, { label: detail ? `${label}, ${detail}` : label, onPress });
  return (
    <Card aria-label={gate.accessibilityLabel} onPress={gate.onPress} style={layoutStyles.row}>
      <Icon name={icon} />
      <View style={layoutStyles.fill}>
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="muted">{detail}</Text> : null}
      </View>
      {gate.isLocked ? <LockBadge feature={feature} /> : <Icon name="chevron-right" />}
    </Card>
  );
}
