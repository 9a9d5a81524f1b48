import { StyleSheet } from 'react-native';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { layoutStyles } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingRight: 0, gap: 0 },
  message: { flex: 1, paddingVertical: 4 },
});

/** What was just saved, with an Undo that does not time out as a toast's does. */
export function UndoRow({ onUndo, children }) {
  return (
    <Card testID="undo-row" aria-live="polite" style={[layoutStyles.row, styles.card]}>
      <Text style={styles.message}>{children}</Text>
      <Button label="Undo" variant="plain" onPress={onUndo} />
    </Card>
  );
}
