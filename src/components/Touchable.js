import { Pressable, StyleSheet } from 'react-native';
import { SIZES } from './theme.js';

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  dimmed: { opacity: 0.6 },
});

/** The base of every control: a role, a 48 pt target and a pressed state. */
export function Touchable({ role = 'button', style, disabled, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}
