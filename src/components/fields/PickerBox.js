import { LockBadge } from '../Badge.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { useInputStyles } from '../inputStyles.js';
import { layoutStyles, Row } from '../Layout.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { useFeatureGate } from '../useFeatureGate.js';

/** The box of a field whose value is chosen in a sheet. `onClear` adds a button that empties it. */
export function PickerBox({ field, title, detail, placeholder, feature, onPress, onClear }) {
  const styles = useInputStyles();
  const gate = useFeatureGate(feature, {
    label: `${field.label}: ${title ?? placeholder}`,
    onPress,
  });
  return (
    <Row>
      <Touchable
        aria-label={gate.accessibilityLabel}
        onPress={gate.onPress}
        style={[layoutStyles.fill, styles.box, field.error && styles.invalid]}
      >
        <Text variant="muted" style={layoutStyles.fill}>
          {title ? <Text variant="strong">{title}</Text> : placeholder}
          {title && detail ? `  ${detail}` : null}
        </Text>
        {gate.isLocked ? <LockBadge feature={feature} /> : <Icon name="chevron-down" />}
      </Touchable>
      {onClear && title && !gate.isLocked ? (
        <IconButton icon="close" label={`Clear ${field.label}`} onPress={onClear} />
      ) : null}
    </Row>
  );
}
