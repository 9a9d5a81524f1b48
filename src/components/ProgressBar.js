import { View } from 'react-native';
import { createStylesHook } from './theme.js';

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.panel, overflow: 'hidden' },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
}));

export function ProgressBar({ label, value, total }) {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(Math.round((value / total) * 100), 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}
