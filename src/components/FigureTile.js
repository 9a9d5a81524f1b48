import { StyleSheet } from 'react-native';
import { Card } from './Card.js';
import { layoutStyles } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 130,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    padding: 10,
  },
});

/** One figure above its label. Put tiles in a wrapping `Row`. */
export function FigureTile({ label, value, note, onPress }) {
  return (
    <Card testID={`figure-${label}`} onPress={onPress} style={styles.tile}>
      <Text variant="title" style={layoutStyles.centeredText}>
        {value}
      </Text>
      <Text variant="muted" style={layoutStyles.centeredText}>
        {label}
      </Text>
      {note ? (
        <Text variant="caption" style={layoutStyles.centeredText}>
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
