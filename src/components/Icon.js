import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColors } from './theme.js';

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 24, color }) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.text} />
  );
}
