import { View } from 'react-native';
import { layoutStyles, Row } from './Layout.js';
import { Text } from './Text.js';
import { createStylesHook, SHADOW, SIZES } from './theme.js';
import { Touchable } from './Touchable.js';

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: SIZES.cardRadius,
    padding: SIZES.cardPadding,
    gap: 4,
    ...SHADOW,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
}));

export function Card({ onPress, style, ...props }) {
  const cardStyle = [useStyles().card, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

/** A card's first line. `children` are badges, shown at its end. */
export function CardTitle({ title, subtitle, children }) {
  return (
    <Row>
      <Text variant="muted" style={layoutStyles.fill}>
        <Text variant="tag">{title}</Text>
        {subtitle ? `  ${subtitle}` : null}
      </Text>
      {children}
    </Row>
  );
}

/** `facts` maps labels to values. A null or undefined value is left out. */
export function Facts({ facts }) {
  const styles = useStyles();
  const entries = Object.entries(facts).filter(([, value]) => value != null);
  if (entries.length === 0) return null;
  return (
    <View style={styles.facts}>
      {entries.map(([label, value]) => (
        <Text key={label} style={layoutStyles.shrink}>
          <Text variant="strong">{label}:</Text> {value}
        </Text>
      ))}
    </View>
  );
}
