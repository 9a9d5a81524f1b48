import { Column } from '../../components/Layout.js';
import { Heading, Text } from '../../components/Text.js';
import { createStylesHook, SIZES } from '../../components/theme.js';

const useStyles = createStylesHook((colors) => ({
  panel: { backgroundColor: colors.panel, borderRadius: SIZES.cardRadius, padding: 12 },
}));

/** One entry of Needs attention. `children` are its records and the buttons that settle it. */
export function ConflictPanel({ title, message, children }) {
  return (
    <Column testID="conflict" style={useStyles().panel}>
      <Heading>{title}</Heading>
      <Text>{message}</Text>
      {children}
    </Column>
  );
}
