import { StyleSheet, View } from 'react-native';
import { SIZES } from './theme.js';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SIZES.gap },
  wrap: { flexWrap: 'wrap', alignItems: 'stretch' },
  column: { gap: SIZES.gap },
  centeredText: { textAlign: 'center' },
});

/** With `wraps`, children that do not fit move to the next line. */
export function Row({ wraps, style, ...props }) {
  return <View style={[layoutStyles.row, wraps && layoutStyles.wrap, style]} {...props} />;
}

export function Column({ style, ...props }) {
  return <View style={[layoutStyles.column, style]} {...props} />;
}
