import { Text as NativeText } from 'react-native';
import { createStylesHook, MAX_TEXT_SCALE } from './theme.js';

const useStyles = createStylesHook((colors) => ({
  body: { fontSize: 16, color: colors.text },
  strong: { fontSize: 16, fontWeight: 'bold', color: colors.text },
  muted: { fontSize: 16, color: colors.mutedText },
  caption: { fontSize: 14, color: colors.mutedText },
  error: { fontSize: 16, color: colors.danger },
  heading: { fontSize: 18, fontWeight: 'bold', color: colors.primary },
  tag: { fontSize: 20, fontWeight: 'bold', color: colors.primary },
  title: { fontSize: 24, fontWeight: 'bold', color: colors.primary },
  figure: { fontSize: 32, fontWeight: 'bold', color: colors.primary },
}));

export function Text({ variant = 'body', style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[useStyles()[variant], style]}
      {...props}
    />
  );
}

export function Heading(props) {
  return <Text role="heading" aria-level={2} variant="heading" {...props} />;
}
