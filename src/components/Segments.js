import { View } from 'react-native';
import { Icon } from './Icon.js';
import { useInputStyles } from './inputStyles.js';
import { Text } from './Text.js';
import { createStylesHook, useColors } from './theme.js';
import { Touchable } from './Touchable.js';

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: { flexGrow: 1, justifyContent: 'center', gap: 4, paddingHorizontal: 4 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

/** One-tap choices side by side. `options` is `[{ value, label, icon? }]`. */
export function Segments({ label, options, value, onChange, isInvalid }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.onPrimary : colors.text;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              inputStyles.box,
              styles.segment,
              isSelected && styles.selected,
              isInvalid && inputStyles.invalid,
            ]}
          >
            {option.icon ? <Icon name={option.icon} size={20} color={color} /> : null}
            <Text style={{ color }}>{option.label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
